import type { SqlReader } from '../ports';

export interface WordCredit {
  name: string;
  /** What the pack takes from it. */
  use: string;
  licence: string;
  /** The licence in full. */
  text: string;
}

export function wordCredits(db: SqlReader): Promise<WordCredit[]> {
  return db.all<WordCredit>('SELECT name, use, licence, text FROM word_credits ORDER BY rowid');
}
