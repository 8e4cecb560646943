import { glossKey } from '@chalkpack/core/library/glosses';
import { languagesIn } from '@chalkpack/core/library/languages';
import type { Reading } from './reading';

/** A word or phrase and its translation, as one sentence of a lesson gives them. */
export interface Gloss {
  language: string;
  english: string;
  foreign: string;
  sentence: number;
}

const PAIRS = [
  /(?:^|(?<="))(?<english>[^"]+?),? (?:is|are) "(?<foreign>[^"]+)(?=")/g,
  /^To (?:say|ask) (?<english>[^"]+?), (?:use|say|ask) "(?<foreign>[^"]+)"/g,
  /"(?<foreign>[^\s"][^"]*)"(?: means|,? meaning|,? which means) "?(?<english>[^".;:]+)/g,
  /"(?<foreign>[^\s"][^"]*)" \((?<english>to [^)]+)\)/g,
  /^(?<foreign>[^"]+?) (?:is [^"]*?\p{Lu}\w+ [^"]*?(?:for|meaning)|means) "(?<english>[^"]+)"/gu,
];

const FRAME =
  /^[\s,;]*(?:(?:and|but|while) (?=\S))?(?:in \p{Lu}\w+, )?(?:(?:the )?(?:\w+ )?word for )?|,? in (?:Spanish|French|German)\b|,? (?:and|while|as in) $/giu;

/** "Sofa, or couch" and "Thirty (30)" are two ways each to say one thing. */
function alternatives(english: string): string[] {
  const phrase = english.replace(FRAME, '');
  // 'The plural is "gatos"' describes a word and does not translate it.
  if (/^the (?!.*, )/i.test(phrase)) return [];
  return [phrase, ...phrase.split(/,? or |[()]|, (?=.* or )/)];
}

function onlyLanguage(words: string[]): string | undefined {
  const [language, another] = languagesIn(words);
  return another ? undefined : language;
}

export function findGlosses({ draft, names, context, sentences }: Reading): Gloss[] {
  if (draft.subject !== 'languages' || draft.kind === 'article') return [];
  const ofPassage =
    onlyLanguage(names[0] ?? []) ??
    onlyLanguage([...context, ...sentences.flatMap(({ words }) => words)]);
  return sentences.flatMap(({ text, words }, sentence) => {
    const language = languagesIn(words).length > 0 ? onlyLanguage(words) : ofPassage;
    if (!language) return [];
    return PAIRS.flatMap((pattern) => [...text.matchAll(pattern)]).flatMap(({ groups }) => {
      const foreign = glossKey('foreign', groups!.foreign!);
      const keys = new Set(
        alternatives(groups!.english!).map((english) => glossKey('english', english)),
      );
      return [...keys].filter(Boolean).map((english) => ({ language, english, foreign, sentence }));
    });
  });
}
