import { countWords, splitSentences } from '../text/sentences';
import type { Query } from './query';
import { coverage, type Match } from './ranking/match';

export const ANSWER_WORDS = 90;

/** How much more of the question a later sentence must hold than the opening, to lead the answer. */
const WORTH_SKIPPING = 0.2;
const HOLDS_DETAIL = 0.75;
const CUE_BONUS = 0.25;

const LEANS_ON_LAST = /^(?:It|Its|They|Their|He|His|She|Her|This|That|These|Those|Then|So|But|Both|Each|Others?|Such|There|Next|Finally|Instead|However|The (?:other|rest|same|result))\b/;

/** The sentence to begin with: the first, unless a later one holds the detail that was asked for. */
export function leadingSentence(query: Query, { sentences, topic }: Match): number {
  const wantsFigure = query.kind === 'when' || query.kind === 'amount';
  const scores = sentences.map(
    ({ credits, hasCue }) => coverage(query, credits, topic) - (wantsFigure && !hasCue ? CUE_BONUS : 0),
  );
  const best = Math.max(...scores);
  return best >= HOLDS_DETAIL ? scores.findIndex((score) => score > best - WORTH_SKIPPING) : 0;
}

/** Neighbouring sentences from number `lead` on, starting earlier if that one cannot stand alone. */
export function extract(text: string, lead = 0, mostWords = ANSWER_WORDS): string {
  const sentences = splitSentences(text);
  const wordsIn = (from: number, to: number): number => countWords(sentences.slice(from, to).join(' '));
  let start = lead;
  let end = sentences.length;
  while (start > 0 && LEANS_ON_LAST.test(sentences[start]!) && wordsIn(start - 1, lead + 1) <= mostWords) start--;
  while (end > lead + 1 && wordsIn(start, end) > mostWords) end--;
  return sentences.slice(start, end).join(' ');
}
