import type { SqlReader } from '../ports';

export interface Traits {
  /** How much it says of a question's topic: its rarity, times how often answers repeat it. */
  weight: number;
  /** The share of its passages that dwell on it, and the share that give it a capital. */
  topical: number;
  proper: number;
}

/** What the library knows of a stem. */
export interface Known extends Traits {
  stem: string;
  /** What it is indexed as. "Wrote" and "write" share a term, as do "big" and "large". */
  term: string;
  /** Its commonest spelling. */
  word: string;
  /** How many lessons and entries hold it, and how many passages of outside text. */
  lessons: number;
  articles: number;
  /** Terms from the same root, and terms that mean nearly the same, with spaces between. */
  kin: string;
  near: string;
}

export async function lookUpStems(db: SqlReader, stems: string[]): Promise<Map<string, Known>> {
  const rows = await db.all<Known>(
    `SELECT stem, term, word, weight, topical, proper, lessons, articles, kin, near
     FROM vocabulary WHERE stem IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(stems)],
  );
  return new Map(rows.map((row) => [row.stem, row]));
}

export function splitTerms(terms: string): string[] {
  return terms === '' ? [] : terms.split(' ');
}

/** An FTS5 expression. Terms hold only letters and digits, so the quotes keep them from being syntax. */
export function matchAny(terms: string[]): string {
  return `(${terms.map((term) => `"${term}"`).join(' OR ')})`;
}
