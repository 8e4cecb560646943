import { isSmall, stemOf, wordsOf } from '../library/terms';
import { lookUpStems, type Known } from '../library/vocabulary';
import type { SqlReader } from '../ports';
import { respell as byEar } from '../words/respell';
import { slipCost } from '../words/slips';
import { soundKeys, suggestSpellings, unknownWords } from '../words/speller';
import { soundAlikes } from './soundAlikes';

const MOST_RESPELLED = 3;

/** Added to a spelling's cost for each of the first places down the speller's list. */
const PLACE_COST = 0.15;

/** Spellings that cost no more than this above the best are tried as well. */
const CLOSE_CALL = 0.75;

/** The cost of keeping a word that only outside text has: it may be a rare name, or a slip there too. */
const AS_TYPED = 0.5;

/** The cost of a word that is written as it sounds, as "nite" is. */
const BY_EAR = 0.7;

/** A short word that is the whole topic may be an acronym: "NLA" is not the Nile. */
const ALONE = { letters: 3, slips: 0.3 };

/** The rest of a question must weigh this much to overrule a real word, and be no longer than this. */
const CONTEXT = { leastWeight: 2.5, mostWords: 5 };

export interface Spelling {
  word: string;
  /** Missing for a small word. */
  known?: Known;
  /** About the number of slips. */
  cost: number;
}

function slips(typed: string, word: string): number {
  const soundsSame = byEar(typed) === byEar(word) && !isSmall(word);
  return Math.min(slipCost(typed, word), soundsSame ? BY_EAR : Infinity);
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
  const words = [
    ...new Set([
      ...suggested.map((word) => wordsOf(word).join('')),
      ...alike,
      ...soundAlikes(typed),
      typed,
    ]),
  ];
  const vocabulary = await lookUpStems(db, words.map(stemOf));
  const guesses = words
    .filter((word) => word !== typed || vocabulary.get(stemOf(typed))?.articles)
    .map((word, place) => ({
      word,
      known: isSmall(word) ? undefined : vocabulary.get(stemOf(word)),
      cost: word === typed ? AS_TYPED : slips(typed, word) + PLACE_COST * Math.min(place, 2),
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

/**
 * Lets the rest of a question choose a spelling: a lesson asks why cats "purr", and none why they
 * "per". A real word gives way only if no lesson at all has it beside the others.
 */
async function fitToContext(
  db: SqlReader,
  guesses: Spelling[],
  others: Known[],
  realWord?: string,
): Promise<Spelling | undefined> {
  const weight = others.reduce((sum, other) => sum + other.weight, 0);
  if (others.length > CONTEXT.mostWords || weight <= (realWord ? CONTEXT.leastWeight : 0)) return;
  const beside = (term = ''): string =>
    [term, ...others.map((other) => other.term)].map((each) => `"${each}"`).join(' AND ');
  const [first] = await db.all<{ place: number }>(
    `SELECT key AS place FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM lesson_index WHERE lesson_index MATCH value) LIMIT 1`,
    [
      JSON.stringify([
        beside(realWord),
        ...guesses.map(({ known }) => `{names asked}: (${beside(known?.term)})`),
      ]),
    ],
  );
  return first && guesses[first.place - 1];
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
  // A real word is not respelled: "alkyne" is no slip for "alkene", though the library may lack it.
  const misspelt = doubtful.length > 0 ? await unknownWords(db, doubtful) : [];
  const spellings = await Promise.all(
    misspelt.slice(0, MOST_RESPELLED).map((word) => respell(db, word)),
  );
  const isSafe = (typed: string, { word }: Spelling): boolean =>
    words.length > 1 || typed.length > ALONE.letters || slips(typed, word) <= ALONE.slips;
  const found = new Map(
    misspelt.map((word, at) => [word, spellings[at]?.filter((guess) => isSafe(word, guess)) ?? []]),
  );

  const knownAs = (word: string): Known | undefined =>
    found.get(word)?.[0]?.known ?? vocabulary.get(stemOf(word));
  for (const word of new Set(words)) {
    const realWord = found.has(word) ? undefined : (knownAs(word)?.term ?? word);
    const guesses =
      found.get(word) ??
      soundAlikes(word)
        .map((alike) => ({ word: alike, known: knownAs(alike), cost: AS_TYPED }))
        .filter(({ known }) => known?.lessons && known.term !== realWord);
    if (guesses.length < (realWord ? 1 : 2) || !guesses[0]!.known) continue;
    const others = words.flatMap((other) => (other === word ? [] : (knownAs(other) ?? [])));
    const fitting = await fitToContext(db, guesses, others, realWord);
    if (fitting) found.set(word, [fitting]);
  }
  return found;
}
