import type { SqlValue } from '@chalkpack/core/ports';
import type { Builder } from '../sqlite';

const BATCH = 5000;

/** Makes a table and fills it. Rows cross into SQLite as JSON, which is far quicker than one by one. */
export function writeTable(db: Builder, name: string, shape: string, rows: SqlValue[][]): void {
  db.exec(`CREATE TABLE ${name} ${shape}`);
  const columns = rows[0]?.map((_, at) => `value ->> ${at}`).join();
  for (let start = 0; start < rows.length; start += BATCH) {
    db.run(`INSERT INTO ${name} SELECT ${columns} FROM jsonb_each(CAST(? AS TEXT))`, [
      new TextEncoder().encode(JSON.stringify(rows.slice(start, start + BATCH))),
    ]);
  }
}
