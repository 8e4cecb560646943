import { cueFor, CUES, type Card, type Phrase } from '@chalkpack/core/library/card';
import { withoutFrame } from '@chalkpack/core/library/frame';
import { kindOf, type QuestionKind } from '@chalkpack/core/library/questionKind';
import { isSmall, keyOf, wordsOf } from '@chalkpack/core/library/terms';
import type { Lexicon } from './lexicon';
import type { Reading } from './reading';

/** "A nucleus is …", "… called a nucleus", "… is the nucleus." */
const EXPLAINED = [
  /^(?:(?:an?|the) )?(\w+(?: \w+){0,2}?) (?:is|are|was|were|means?)\b/,
  /\b(?:called|known as|named) (?:(?:an?|the|its) )?(\w+(?: \w+)?)/,
  /\b(?:is|are) (?:an?|the|its) (\w+(?: \w+)?)$/,
  /^(?:an?|the) (\w+(?: \w+)??) \w+s\b/,
  /\b(?:called|known as|named) (?:(?:an?|the|its) )?(\w+)/,
  /^(?:in |during )(\w{6,})/,
];

/** Each item of a title such as "Mean, median and mode", and a person's last name. */
function shortNames({ draft, sentences }: Reading): string[][] {
  const isPerson =
    /^(?:\p{Lu}\S+ ){1,3}\p{Lu}\S+$/u.test(draft.title) &&
    sentences.some(({ text }) => /^(?:He|She|His|Her) /.test(text));
  const surname = isPerson ? draft.title.split(' ').slice(-1) : [];
  return [...draft.title.replace(/, part \d+$/, '').split(/,? and |, /), ...surname].map(wordsOf);
}

function subjectsOf(sentence: string): string[] {
  const clauses = sentence.matchAll(
    /(?:^|[,;:] )(?:(?:and|but|while|in|during) )?(?:(?:an?|the) )?(\w+)(?:, [^,]+ | [^,;:]+ )/gi,
  );
  return [...clauses].map(([, subject]) => subject!.toLowerCase());
}

function cuesIn(sentence: string): string[] {
  return Object.entries(CUES)
    .filter(([, pattern]) => pattern.test(sentence))
    .map(([kind]) => cueFor(kind as QuestionKind));
}

export function makeCard(
  reading: Reading,
  lexicon: Lexicon,
  weightOf: (term: string) => number,
): Card {
  const telling = (words: string[]): string[] =>
    lexicon.sentenceTerms(words).filter((term) => !isSmall(term));
  const phrase = (words: string[]): Phrase => {
    const terms = lexicon.phraseTerms(words);
    const weighed = new Set(terms.every(isSmall) ? terms : terms.filter((term) => !isSmall(term)));
    const weight = [...weighed].reduce((sum, term) => sum + weightOf(term), 0);
    return { terms: terms.join(' '), weight: Number(weight.toFixed(2)) };
  };
  const explained = reading.sentences.flatMap(({ words }) => {
    const sentence = words.join(' ');
    return EXPLAINED.map((pattern) => pattern.exec(sentence)?.[1]!.split(' ') ?? []);
  });
  const defined = [...reading.names, ...shortNames(reading), ...explained].filter(
    (words) => !words.every(isSmall),
  );
  return {
    names: [...new Map(reading.names.map(phrase).map((name) => [name.terms, name])).values()],
    asked: reading.asked.map((words) => ({ ...phrase(withoutFrame(words)), kind: kindOf(words) })),
    sentences: reading.sentences.map(({ text, words }) =>
      [...telling(words), ...cuesIn(text)].join(' '),
    ),
    explains: [...new Set(explained.flatMap(telling))].join(' '),
    subjects: [...new Set(reading.sentences.flatMap(({ text }) => telling(subjectsOf(text))))].join(
      ' ',
    ),
    defines: [...new Set(defined.map((words) => keyOf(lexicon.phraseTerms(words))))].join(' '),
    hasNamesake: (reading.isQualified && reading.draft.kind !== 'article') || undefined,
    gerunds: telling(reading.names.flat().filter((word) => /ings?$/.test(word))).join(' '),
    context: telling(reading.context).join(' '),
  };
}
