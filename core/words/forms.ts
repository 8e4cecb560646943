import type { SqlReader } from '../ports';

export interface WordForm {
  form: string;
  base: string;
  /** 1 when people who type the form mostly mean the base ("ate"), 0 when not ("building"). */
  leads: number;
}

/** The words that these keys are forms of, commonest first. */
export function findBases(db: SqlReader, keys: readonly string[]): Promise<WordForm[]> {
  return db.all<WordForm>(
    `SELECT f.form, f.base, f.leads FROM word_forms f
     WHERE f.form IN (SELECT value FROM json_each(?)) ORDER BY f.place`,
    [JSON.stringify(keys)],
  );
}
