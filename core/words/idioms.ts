import type { SqlReader } from '../ports';
import { splitList } from './entry';
import { findBases } from './forms';
import { fitOf, toTerms, totalWeight, type Fit, type IdiomTerms, type Term } from './idiomMatch';
import { searchKey, wordKey } from './key';
import { suggestSpellings, unknownWords } from './speller';

/** The share of a search's words that an idiom's phrase, or else its meaning, must have. */
const ENOUGH = { typed: 0.65, meant: 0.75 };
const MOST_CORRECTED = 3;

export interface Idiom {
  id: number;
  phrase: string;
  meaning: string;
  example: string;
  /** What it is about. Idioms that mean nearly the same share a group. */
  groups: string[];
  /** The usual wording, which the example uses, when a search found another one. */
  sameAs?: string;
}

type IdiomRow = Omit<Idiom, 'groups'> & { topics: string };

type Match = Fit & { idiom: Idiom };

const COLUMNS = 'id, phrase, meaning, example, topics';

function toIdiom({ id, phrase, meaning, example, topics }: IdiomRow): Idiom {
  return { id, phrase, meaning, example, groups: splitList(topics) };
}

/** Idioms by their words, whole, in part or inflected, and then by their meaning. */
export async function searchIdioms(db: SqlReader, text: string): Promise<Idiom[]> {
  const key = searchKey(text);
  const words = key.split(' ');
  const unknown = await unknownWords(db, words);
  const unfinished = words.length > 1 || unknown.length > 0;
  const found = rank(await matchIdioms(db, await readTerms(db, key), unfinished));
  if (found.length > 0 || unknown.length === 0 || unknown.length > MOST_CORRECTED) return found;

  const corrected = await Promise.all(
    words.map(async (word) =>
      unknown.includes(word) ? ((await suggestSpellings(db, word, 1))[0] ?? word) : word,
    ),
  );
  return rank(await matchIdioms(db, await readTerms(db, wordKey(corrected.join(' '))), false));
}

/** The idiom that this text is, give or take small words and inflection. */
export async function lookUpIdiom(db: SqlReader, text: string): Promise<Idiom | null> {
  const search = await readTerms(db, wordKey(text));
  const weight = totalWeight(search);
  // "A pickle" is a thing to eat, however close it comes to "in a pickle".
  if (weight <= 1) return null;
  // The fewer the words, the closer they must be: "hard rock" is not "hard as a rock".
  const isClose = ({ typed, whole, unbroken }: Match): boolean =>
    typed >= 0.75 && whole >= (weight < 2 ? 1 : 0.75) && (unbroken || weight >= 3);
  return rank((await matchIdioms(db, search, false)).filter(isClose))[0] ?? null;
}

/** What an idiom is sorted by: its words, without a first "a" or "the". */
export function idiomOrder(phrase: string): string {
  return wordKey(phrase).replace(/^(an?|the) /, '');
}

/** Idioms from A to Z: all of them, or those of one group. */
export async function browseIdioms(
  db: SqlReader,
  group: string | null,
  limit: number,
): Promise<{ idioms: Idiom[]; count: number }> {
  const rows = await db.all<IdiomRow & { count: number }>(
    `SELECT ${COLUMNS}, count(*) OVER () AS count FROM idioms
     WHERE ?1 IS NULL OR instr('|' || topics || '|', '|' || ?1 || '|') ORDER BY id LIMIT ?2`,
    [group, limit],
  );
  return { idioms: rows.map(toIdiom), count: rows[0]?.count ?? 0 };
}

export async function readIdioms(db: SqlReader, ids: number[]): Promise<Idiom[]> {
  const rows = await db.all<IdiomRow>(
    `SELECT ${COLUMNS} FROM idioms WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return rows.map(toIdiom).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

function rank(matches: Match[]): Idiom[] {
  const score = ({ typed, whole, meant }: Match): number =>
    Math.max(
      typed >= ENOUGH.typed || whole === 1 ? 2 * typed + whole : 0,
      meant >= ENOUGH.meant ? 2 * meant : 0,
    );
  return matches
    .filter((match) => score(match) > 0)
    .sort((a, b) => score(b) - score(a))
    .map(({ idiom }) => idiom);
}

async function readTerms(db: SqlReader, key: string): Promise<Term[]> {
  const forms = await findBases(db, key.split(' '));
  return toTerms(key, (word) => forms.filter(({ form }) => form === word).map(({ base }) => base));
}

async function matchIdioms(db: SqlReader, search: Term[], unfinished: boolean): Promise<Match[]> {
  const heaviest = Math.max(...search.map(({ weight }) => weight));
  const clues = search.filter(({ weight }) => weight === heaviest).flatMap(({ stems }) => stems);
  const rows = await db.all<IdiomRow & { terms: string }>(
    `SELECT ${COLUMNS}, terms FROM idioms
     WHERE EXISTS (SELECT 1 FROM json_each(?) WHERE instr(terms, '"' || value))`,
    [JSON.stringify(clues)],
  );
  return rows.map((row) => {
    const fit = fitOf(search, JSON.parse(row.terms) as IdiomTerms, unfinished);
    const sameAs = fit.phrase === row.phrase ? undefined : row.phrase;
    return { ...fit, idiom: { ...toIdiom(row), phrase: fit.phrase, sameAs } };
  });
}
