import type { SqlReader, SqlStatement } from '@chalkpack/core/ports';
import type { Records } from '@chalkpack/schemas/records/collections';
import { NO_RECORDS } from '../records';
import { formatVersion, NewerFormat, upgrade, type Migration, type Unreadable } from './format';

export interface Loaded {
  records: Records;
  /** No launch has saved anything yet. */
  isNew: boolean;
  /** How many unreadable records the file keeps apart from the others. */
  setAside: number;
  /** When not empty, the first save runs these and then writes every record. */
  rebuild: SqlStatement[];
}

const ROWS_PER_READ = 1000;

const CREATE_TABLES: SqlStatement[] = [
  { sql: 'CREATE TABLE records (collection TEXT, id TEXT, json TEXT, UNIQUE (collection, id))' },
  { sql: 'CREATE TABLE set_aside (collection TEXT, json TEXT, format INTEGER)' },
];

/** Reads, migrates and checks the records file. It never writes, so a failure loses nothing. */
export async function loadRecords(
  db: SqlReader,
  migrations?: readonly Migration[],
): Promise<Loaded> {
  const current = formatVersion(migrations);
  const stamp = { sql: `PRAGMA user_version = ${current}` };
  const [file] = await db.all<{ version: number; tables: number }>(
    'SELECT user_version AS version, (SELECT count(*) FROM sqlite_schema) AS tables FROM pragma_user_version',
  );
  if (file?.tables === 0 && file.version === 0) {
    return { records: NO_RECORDS, isNew: true, setAside: 0, rebuild: [...CREATE_TABLES, stamp] };
  }
  if (!file || file.version < 1) throw new Error('The records file has no format version.');
  // A newer format may have other tables.
  if (file.version > current) throw new NewerFormat();

  const { raw, broken } = await readRows(db);
  const { records, unreadable } = upgrade(Object.fromEntries(raw), file.version, {
    migrations,
    areTidy: file.version === current,
  });
  const [earlier] = await db.all<{ count: number }>('SELECT count(*) AS count FROM set_aside');
  const keep = [...broken, ...unreadable].map(({ collection, json }) => ({
    sql: 'INSERT INTO set_aside VALUES (?, ?, ?)',
    params: [collection, json, file.version],
  }));
  const isCurrent = file.version === current && keep.length === 0;
  return {
    records,
    isNew: false,
    setAside: (earlier?.count ?? 0) + keep.length,
    rebuild: isCurrent ? [] : [...keep, { sql: 'DELETE FROM records' }, stamp],
  };
}

/** In batches: the whole file is never in memory as text, and SQLite reads on while we parse. */
async function readRows(
  db: SqlReader,
): Promise<{ raw: Map<string, unknown[]>; broken: Unreadable[] }> {
  const rowsAfter = (place: number): Promise<({ place: number } & Unreadable)[]> =>
    db.all(
      'SELECT rowid AS place, collection, json FROM records WHERE rowid > ? ORDER BY rowid LIMIT ?',
      [place, ROWS_PER_READ],
    );
  const raw = new Map<string, unknown[]>();
  const broken: Unreadable[] = [];
  let rows = await rowsAfter(0);
  while (rows.length > 0) {
    const next = rowsAfter(rows.at(-1)!.place);
    for (const row of rows) {
      const list = raw.get(row.collection) ?? [];
      raw.set(row.collection, list);
      try {
        list.push(JSON.parse(row.json));
      } catch {
        broken.push(row);
      }
    }
    rows = await next;
  }
  return { raw, broken };
}
