import type { SqlReader } from '../ports';
import { splitList } from './entry';
import { findBases } from './forms';
import { shareFound, toTerms, totalWeight, type Term } from './idiomMatch';
import { searchKey, wordKey } from './key';
import { suggestSpellings, unknownWords } from './speller';

/** The share of a search's words that an idiom must have. */
const ENOUGH = 0.65;

export interface Idiom {
  id: number;
  phrase: string;
  meaning: string;
  example: string;
  /** What it is about. Idioms that mean nearly the same share a group. */
  groups: string[];
}

/** The words by which an idiom is found. */
export interface IdiomTerms {
  wordings: Term[][];
  meaning: Term[];
}

type IdiomRow = Omit<Idiom, 'groups'> & { topics: string };

interface Match {
  idiom: Idiom;
  /** The share of the search that is in the phrase. */
  typed: number;
  /** The share of the phrase that is in the search. */
  whole: number;
  /** The share of the search that is in the meaning. */
  meant: number;
}

const COLUMNS = 'id, phrase, meaning, example, topics';

function toIdiom({ id, phrase, meaning, example, topics }: IdiomRow): Idiom {
  return { id, phrase, meaning, example, groups: splitList(topics) };
}

/** Idioms by their words, whole, in part or inflected, and then by their meaning. */
export async function searchIdioms(db: SqlReader, text: string): Promise<Idiom[]> {
  const key = searchKey(text);
  const found = rank(await matchIdioms(db, key, true));
  if (found.length > 0) return found;
  const corrected = await correct(db, key);
  return corrected === key ? [] : rank(await matchIdioms(db, corrected, true));
}

/** The idiom that this text is, give or take small words and inflection. */
export async function lookUpIdiom(db: SqlReader, text: string): Promise<Idiom | null> {
  const key = wordKey(text);
  if (!key.includes(' ')) return null;
  const matches = await matchIdioms(db, key, false);
  return rank(matches.filter(({ typed, whole }) => typed >= 0.75 && whole >= 0.75))[0] ?? null;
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
      typed >= ENOUGH || whole === 1 ? 2 * typed + whole : 0,
      meant >= ENOUGH ? 2 * meant : 0,
    );
  return matches
    .filter((match) => score(match) > 0)
    .sort((a, b) => score(b) - score(a))
    .map(({ idiom }) => idiom);
}

/** With `unfinished`, the last word may be only the start of one. */
async function matchIdioms(db: SqlReader, key: string, unfinished: boolean): Promise<Match[]> {
  const forms = await findBases(db, key.split(' '));
  const search = toTerms(key, (word) =>
    forms.filter(({ form }) => form === word).map(({ base }) => base),
  );
  const heaviest = Math.max(...search.map(({ weight }) => weight));
  const clues = search.filter(({ weight }) => weight === heaviest).flatMap(({ stems }) => stems);
  const rows = await db.all<IdiomRow & { terms: string }>(
    `SELECT ${COLUMNS}, terms FROM idioms
     WHERE EXISTS (SELECT 1 FROM json_each(?) WHERE instr(terms, '"' || value))`,
    [JSON.stringify(clues)],
  );
  const last = search.at(-1);
  const isStart = unfinished && last && (await unknownWords(db, [last.word])).length > 0;

  return rows.map((row) => {
    const { wordings, meaning } = JSON.parse(row.terms) as IdiomTerms;
    const [best] = wordings
      .map((wording) => {
        const finished = isStart && wording.find(({ word }) => word.startsWith(last.word));
        const terms = finished ? [...search.slice(0, -1), finished] : search;
        const typed = shareFound(terms, wording);
        // One word of a long search does not make a whole idiom.
        const telling = totalWeight(wording) >= 2 || typed >= 0.5;
        return { typed, whole: telling ? shareFound(wording, terms) : 0 };
      })
      .sort((a, b) => b.typed + b.whole - a.typed - a.whole);
    return { idiom: toIdiom(row), ...best!, meant: shareFound(search, meaning) };
  });
}

async function correct(db: SqlReader, key: string): Promise<string> {
  const words = key.split(' ');
  const unknown = await unknownWords(db, words);
  const corrected = words.map(async (word) =>
    unknown.includes(word) ? ((await suggestSpellings(db, word, 1))[0] ?? word) : word,
  );
  return wordKey((await Promise.all(corrected)).join(' '));
}
