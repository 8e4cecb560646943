import { plainText } from '@chalkpack/core/library/passage';
import { wordsOf } from '@chalkpack/core/library/terms';
import { splitSentences } from '@chalkpack/core/text/sentences';
import type { Draft } from '../draft';

/** A passage cut into words. */
export interface Reading {
  draft: Draft;
  names: string[][];
  asked: string[][];
  sentences: { text: string; words: string[] }[];
  context: string[];
  isQualified: boolean;
}

export function read(draft: Draft): Reading {
  const [, name, qualifier = ''] = /^(.*?)(?: \((.*)\))?(?:, part \d+)?$/.exec(draft.title)!;
  const bold = /\*\*(.+?)\*\*/.exec(draft.body)?.slice(1) ?? [];
  return {
    draft,
    isQualified: qualifier !== '',
    names: [name!, ...draft.otherNames, ...bold].map(wordsOf).filter((words) => words.length > 0),
    asked: draft.questions.map(wordsOf),
    sentences: splitSentences(plainText(draft.body)).map((text) => ({
      text,
      words: wordsOf(text),
    })),
    context: wordsOf(
      draft.kind === 'article' ? qualifier : `${qualifier} ${draft.unit} ${draft.subject}`,
    ),
  };
}
