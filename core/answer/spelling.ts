import { isSmall, stemOf, wordsOf } from '../library/terms';
import { lookUpStems, type Known } from '../library/vocabulary';
import type { SqlReader } from '../ports';
import { slipCost } from '../words/slips';
import { soundKeys, suggestSpellings, unknownWords } from '../words/speller';

const MOST_RESPELLED = 3;

/** Added to a spelling's cost for each of the first places down the speller's list. */
const PLACE_COST = 0.15;

/** Spellings that cost no more than this above the best are tried as well. */
const CLOSE_CALL = 0.75;

/** The cost of keeping a word that only outside text has: it may be a rare name, or a slip there too. */
const AS_TYPED = 0.5;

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
  return rows
    .filter((row) => row.sound === sound || slipCost(typed, row.word) <= typed.length / 6)
    .map(({ word }) => word);
}

/** What a word may have been meant as, among the words that the library uses, likeliest first. */
async function respell(db: SqlReader, typed: string): Promise<Spelling[]> {
  const [suggested, alike] = await Promise.all([
    suggestSpellings(db, typed),
    libraryWordsLike(db, typed),
  ]);
  const words = [...new Set([...suggested.map((word) => wordsOf(word).join('')), ...alike, typed])];
  const vocabulary = await lookUpStems(db, words.map(stemOf));
  const guesses = words
    .filter((word) => word !== typed || vocabulary.get(stemOf(typed))?.articles)
    .map((word, place) => ({
      word,
      known: isSmall(word) ? undefined : vocabulary.get(stemOf(word)),
      cost: word === typed ? AS_TYPED : slipCost(typed, word) + PLACE_COST * Math.min(place, 2),
    }));
  const most = Math.min(...guesses.map(({ cost }) => cost + CLOSE_CALL), 1.2 + typed.length / 6);
  const doubt = ({ cost, known }: Spelling): number =>
    cost + (known?.lessons === 0 ? CLOSE_CALL : 0);
  return guesses
    .filter(
      ({ word, known, cost }) =>
        cost <= most && (known ? known.lessons + known.articles > 0 : isSmall(word)),
    )
    .sort((a, b) => doubt(a) - doubt(b));
}

/** The misspelt ones among these words, each with what it may have meant, if anything. */
export async function findMisspelt(
  db: SqlReader,
  words: string[],
  vocabulary: Map<string, Known>,
): Promise<Map<string, Spelling[]>> {
  const doubtful = [...new Set(words)].filter((word) => {
    const { lessons = 0, articles = 0 } = vocabulary.get(stemOf(word)) ?? {};
    return lessons === 0 && articles < 3 && /^[a-z]{3,30}$/.test(word);
  });
  // A real word is never changed: "alkyne" is not a slip for "alkene", though the library may lack it.
  const misspelt = doubtful.length > 0 ? await unknownWords(db, doubtful) : [];
  const spellings = await Promise.all(
    misspelt.slice(0, MOST_RESPELLED).map((word) => respell(db, word)),
  );
  return new Map(misspelt.map((word, at) => [word, spellings[at] ?? []]));
}
