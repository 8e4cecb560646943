import { stemmer } from 'stemmer';

/** Words that change with the speaker: "pull my leg", "pulling her leg". */
const STAND_IN =
  /^(a|an|the|i|me|my|you|your|he|him|his|she|her|it|its|we|us|our|they|them|their|one's|someone|somebody|something|oneself|[a-z]+sel(f|ves)|be|am|is|are|was|were|been|being)('(s|m|re|ve|ll|d))?$/;
const SMALL =
  /^(and|as|at|by|do|does|don't|for|from|get|got|had|has|have|in|into|of|on|or|so|that|this|to|very|what|when|who|with)$/;

/** A word of an idiom's group counts a little less than a word of its meaning. */
const TOPIC_SHARE = 0.9;

/** One word of a phrase. */
export interface Term {
  word: string;
  /** The stems of the word and of its base words, so that "broke" meets "breaking". */
  stems: string[];
  weight: number;
}

/** The words by which an idiom is found. */
export interface IdiomTerms {
  wordings: { phrase: string; terms: Term[] }[];
  meaning: Term[];
  groups: Term[];
}

/** How well an idiom fits a search. */
export interface Fit {
  /** The wording that fits best. */
  phrase: string;
  /** The share of the search that is in the phrase. */
  typed: number;
  /** The share of the phrase that is in the search. */
  whole: number;
  /** The share of the search that is in the meaning. */
  meant: number;
  /** Whether the search, without small words at its ends, is one unbroken run of the phrase. */
  unbroken: boolean;
}

export function toTerms(key: string, basesOf: (word: string) => string[]): Term[] {
  return key
    .split(' ')
    .filter((word) => word !== '' && !STAND_IN.test(word))
    .map((word) => ({
      word,
      stems: [...new Set([word.replaceAll("'", ''), ...basesOf(word)].map(stem))],
      weight: SMALL.test(word) ? 0.25 : 1,
    }));
}

/** With `unfinished`, the search's last word may be only the start of one. */
export function fitOf(search: Term[], idiom: IdiomTerms, unfinished: boolean): Fit {
  const { wordings, meaning, groups } = idiom;
  const last = search.at(-1)!;
  const fits = wordings.map(({ phrase, terms }) => {
    const finished =
      unfinished &&
      shareFound([last], terms) === 0 &&
      terms.find(({ word }) => word.startsWith(last.word));
    const sought = finished ? [...search.slice(0, -1), finished] : search;
    const typed = shareFound(sought, terms);
    // One word of a long search does not make a whole idiom.
    const telling = totalWeight(terms) >= 2 || typed > 0.5;
    const whole = telling ? shareFound(terms, sought) : 0;
    return { phrase, typed, whole, unbroken: isRunOf(sought, terms) };
  });
  const [best] = fits.sort((a, b) => b.typed + b.whole - a.typed - a.whole);
  const onTopic = TOPIC_SHARE * shareFound(search, [...meaning, ...groups]);
  return { ...best!, meant: Math.max(shareFound(search, meaning), onTopic) };
}

function isRunOf(search: Term[], terms: Term[]): boolean {
  const weights = search.map(({ weight }) => weight);
  const run = search.slice(weights.indexOf(1), weights.lastIndexOf(1) + 1);
  return terms.some((_, start) =>
    run.every(({ stems }, at) => terms[start + at]?.stems.some((one) => stems.includes(one))),
  );
}

/** Short words are left alone, or "one" would meet "on". */
function stem(word: string): string {
  return word.length > 3 ? stemmer(word) : word;
}

/** The share of `terms`, by weight, that `others` has too. */
function shareFound(terms: Term[], others: Term[]): number {
  const stems = new Set(others.flatMap((term) => term.stems));
  const found = terms.filter((term) => term.stems.some((one) => stems.has(one)));
  return found.length === 0 ? 0 : totalWeight(found) / totalWeight(terms);
}

export function totalWeight(terms: Term[]): number {
  return terms.reduce((sum, { weight }) => sum + weight, 0);
}
