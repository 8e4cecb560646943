import { isSmall, stemOf, wordsOf } from '../library/terms';
import { lookUpStems, type Known } from '../library/vocabulary';
import type { SqlReader } from '../ports';
import { slipCost } from '../words/slips';
import { soundKeys, suggestSpellings, unknownWords } from '../words/speller';

const MOST_RESPELLED = 3;

/** Added to a spelling's cost for each of the first places down the speller's list. */
const PLACE_COST = 0.15;

/** Spellings that cost no more than this above the best are tried as well. */
const CLOSE_CALL = 0.6;

/** A real word that the library lacks ("valance electrons") is changed only by one slight slip. */
const SLIGHT = 0.6;

export interface Spelling {
  word: string;
  /** Missing for a small word. */
  known?: Known;
  /** About the number of slips. */
  cost: number;
}

/** The library's own words that sound or start the same. The dictionary lacks many of its names. */
async function libraryWordsLike(db: SqlReader, typed: string): Promise<string[]> {
  const [sound = '', other = sound] = soundKeys(typed);
  const rows = await db.all<{ word: string; sound: string }>(
    `SELECT word, sound FROM vocabulary
     WHERE (sound IN (?1, ?2, ?1 || 'S', rtrim(?1, 'S')) OR word BETWEEN ?3 AND ?3 || '~')
       AND lessons > 0 AND abs(length(word) - ?4) < 3
     ORDER BY sound IN (?1, ?2) DESC, lessons DESC LIMIT 20`,
    [sound, other, typed.slice(0, 4), typed.length],
  );
  return rows.filter((row) => row.sound === sound || slipCost(typed, row.word) <= typed.length / 6).map(({ word }) => word);
}

/** What a word may have been meant as, among the words that the library uses, likeliest first. */
async function respell(db: SqlReader, typed: string, isReal: boolean): Promise<Spelling[]> {
  const [suggested, alike] = await Promise.all([isReal ? [] : suggestSpellings(db, typed), libraryWordsLike(db, typed)]);
  const guesses = [...new Set([...suggested.map((word) => wordsOf(word).join('')), ...alike])]
    .map((word, place) => ({ word, cost: slipCost(typed, word) + (isReal ? 0 : PLACE_COST * Math.min(place, 2)) }))
    .sort((a, b) => a.cost - b.cost)
    .filter(({ cost }, _, [best]) => cost <= (isReal ? SLIGHT : Math.min(best!.cost + CLOSE_CALL, 1 + typed.length / 6)));
  if (guesses.length === 0) return [];
  const vocabulary = await lookUpStems(db, guesses.map(({ word }) => stemOf(word)));
  return guesses
    .map((guess) => ({ ...guess, known: isSmall(guess.word) ? undefined : vocabulary.get(stemOf(guess.word)) }))
    .filter(({ word, known }) => isSmall(word) || (known && known.lessons + known.articles > 0));
}

/** The misspelt ones among a question's telling words, each with what it may have meant, if anything. */
export async function findMisspelt(db: SqlReader, words: string[], vocabulary: Map<string, Known>): Promise<Map<string, Spelling[]>> {
  const doubtful = [...new Set(words)].filter((word) => {
    const { lessons = 0, articles = 0 } = vocabulary.get(stemOf(word)) ?? {};
    return lessons === 0 && articles < 3 && /^[a-z]{3,30}$/.test(word);
  });
  const unreal = doubtful.length > 0 ? await unknownWords(db, doubtful) : [];
  // A real word is kept when it is the whole topic, and in a long question, which was copied from print.
  const mayHideSlip = words.length > 1 && words.length < 6;
  const suspects = doubtful.filter((word) => unreal.includes(word) || (mayHideSlip && word.length > 4));
  const misspelt = new Map(unreal.map((word): [string, Spelling[]] => [word, []]));
  for (const word of suspects.slice(0, MOST_RESPELLED)) {
    const spellings = await respell(db, word, !unreal.includes(word));
    if (spellings.length > 0) misspelt.set(word, spellings);
  }
  return misspelt;
}
