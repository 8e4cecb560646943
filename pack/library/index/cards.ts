import { cueFor, CUES, type Card, type Phrase } from '@chalkpack/core/library/card';
import { kindOf, type QuestionKind } from '@chalkpack/core/library/questionKind';
import { isSmall } from '@chalkpack/core/library/terms';
import type { Lexicon } from './lexicon';
import type { Reading } from './reading';

/** "A nucleus is …", "… called a nucleus", "… is the nucleus." */
const EXPLAINED = [
  /^(?:(?:an?|the) )?(\w+(?: \w+){0,2}?) (?:is|are|was|were|means?)\b/,
  /\b(?:called|known as|named) (?:(?:an?|the|its) )?(\w+(?: \w+)?)/,
  /\b(?:is|are) (?:an?|the|its) (\w+(?: \w+)?)$/,
  /^(?:an?|the) (\w+(?: \w+)??) \w+s\b/,
];

function cuesIn(sentence: string): string[] {
  return Object.entries(CUES)
    .filter(([, pattern]) => pattern.test(sentence))
    .map(([kind]) => cueFor(kind as QuestionKind));
}

export function makeCard(reading: Reading, lexicon: Lexicon, weightOf: (term: string) => number): Card {
  const telling = (words: string[]): string[] => lexicon.sentenceTerms(words).filter((term) => !isSmall(term));
  const phrase = (words: string[]): Phrase => {
    const terms = lexicon.phraseTerms(words);
    const weighed = new Set(terms.every(isSmall) ? terms : terms.filter((term) => !isSmall(term)));
    const weight = [...weighed].reduce((sum, term) => sum + weightOf(term), 0);
    return { terms: terms.join(' '), weight: Number(weight.toFixed(2)) };
  };
  const explained = reading.sentences.flatMap(({ words }) => {
    const sentence = words.join(' ');
    return EXPLAINED.flatMap((pattern) => telling(pattern.exec(sentence)?.[1]!.split(' ') ?? []));
  });
  return {
    names: [...new Map(reading.names.map(phrase).map((name) => [name.terms, name])).values()],
    asked: reading.asked.map((words) => ({ ...phrase(words), kind: kindOf(words) })),
    sentences: reading.sentences.map(({ text, words }) => [...telling(words), ...cuesIn(text)].join(' ')),
    explains: [...new Set(explained)].join(' '),
    context: telling(reading.context).join(' '),
  };
}
