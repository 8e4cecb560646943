import { isSmall, stemOf, wordsOf } from '../library/terms';
import { lookUpStems, type Known } from '../library/vocabulary';
import type { SqlReader } from '../ports';
import { slipCost } from '../words/slips';
import { soundKeys, suggestSpellings } from '../words/speller';

/** Added to a spelling's cost for each place down the speller's list. */
const PLACE_COST = 0.15;

/** Spellings that cost no more than this above the best are tried as well. */
const CLOSE_CALL = 0.6;

export interface Spelling {
  word: string;
  /** Missing for a small word. */
  known?: Known;
  /** About the number of slips. */
  cost: number;
}

/**
 * What a word may have been meant as, among the words that the library uses, likeliest first. The
 * dictionary's speller is joined by the library's own names and terms that sound the same.
 */
export async function respell(db: SqlReader, typed: string): Promise<Spelling[]> {
  const [suggested, alike] = await Promise.all([suggestSpellings(db, typed), soundAlikes(db, typed)]);
  const words = [...new Set([...suggested.map((word) => wordsOf(word).join(' ')), ...alike])];
  const vocabulary = await lookUpStems(db, words.map(stemOf));
  const spellings = words
    .map((word, place) => ({
      word,
      known: vocabulary.get(stemOf(word)),
      cost: slipCost(typed, word) + PLACE_COST * Math.min(place, 2),
    }))
    .sort((a, b) => a.cost - b.cost);
  return spellings.filter(
    ({ word, known, cost }) =>
      cost <= Math.min(spellings[0]!.cost + CLOSE_CALL, 1 + typed.length / 6) &&
      (isSmall(word) || (known && known.lessons + known.articles > 0)),
  );
}

export async function soundAlikes(db: SqlReader, typed: string): Promise<string[]> {
  const [sound = '', other = sound] = soundKeys(typed);
  const rows = await db.all<{ word: string }>(
    `SELECT word FROM vocabulary WHERE sound IN (?1, ?2, ?1 || 'S', rtrim(?1, 'S'))
     AND abs(length(word) - ?3) < 4 ORDER BY lessons DESC LIMIT 12`,
    [sound, other, typed.length],
  );
  return rows.map(({ word }) => word);
}
