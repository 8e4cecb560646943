import { stemmer } from 'stemmer';

/** Words that change with the speaker: "pull my leg", "pulling her leg". */
const STAND_IN =
  /^(a|an|the|i|me|my|you|your|he|him|his|she|her|it|its|we|us|our|they|them|their|one's|someone|somebody|something|oneself|[a-z]+sel(f|ves)|be|am|is|are|was|were|been|being)('(s|m|re|ve|ll|d))?$/;
const SMALL =
  /^(and|as|at|by|do|does|don't|for|from|get|got|had|has|have|in|into|of|on|or|so|that|this|to|very|what|when|who|with)$/;

/** One word of a phrase. */
export interface Term {
  word: string;
  /** The stems of the word and of its base words, so that "broke" meets "breaking". */
  stems: string[];
  weight: number;
}

export function toTerms(key: string, basesOf: (word: string) => string[]): Term[] {
  return key
    .split(' ')
    .filter((word) => word !== '' && !STAND_IN.test(word))
    .map((word) => ({
      word,
      stems: [...new Set([word.replaceAll("'", ''), ...basesOf(word)].map(stemmer))],
      weight: SMALL.test(word) ? 0.25 : 1,
    }));
}

/** The share of `terms`, by weight, that `others` has too. */
export function shareFound(terms: Term[], others: Term[]): number {
  const stems = new Set(others.flatMap((term) => term.stems));
  const found = terms.filter((term) => term.stems.some((stem) => stems.has(stem)));
  return found.length === 0 ? 0 : totalWeight(found) / totalWeight(terms);
}

export function totalWeight(terms: Term[]): number {
  return terms.reduce((sum, { weight }) => sum + weight, 0);
}
