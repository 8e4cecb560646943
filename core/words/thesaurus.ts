import type { Entry, Sense } from './entry';

const MOST_SIMILAR = 8;

/** The senses that have any word to offer. */
export function thesaurusSenses({ senses }: Entry): Sense[] {
  return senses.filter(
    (one) => one.synonyms.length + one.opposites.length + one.related.length > 0,
  );
}

/** A few synonyms of a word's main meanings. */
export function similarWords({ senses }: Entry): string[] {
  const plain = senses.filter(({ modelWritten }) => modelWritten);
  const main = plain.length > 0 ? plain : senses.slice(0, 3);
  return [...new Set(main.flatMap(({ synonyms }) => synonyms))].slice(0, MOST_SIMILAR);
}
