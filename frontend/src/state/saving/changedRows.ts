import type { SqlStatement } from '@chalkpack/core/ports';
import { COLLECTION_NAMES, type Records } from '@chalkpack/schemas/records/collections';
import type { AnyRecord } from '../records';

const UPSERT =
  'INSERT INTO records VALUES (?, ?, ?) ON CONFLICT (collection, id) DO UPDATE SET json = excluded.json';
const DELETE = 'DELETE FROM records WHERE collection = ? AND id = ?';

/** The statements that turn a file holding `before` into one holding `after`. */
export function changedRows(before: Records, after: Records): SqlStatement[] {
  return COLLECTION_NAMES.filter((name) => before[name] !== after[name]).flatMap((name) => {
    const [was, is] = withoutSharedEnds(before[name], after[name]);
    const gone = new Map(was.map((record) => [record.id, record]));
    const statements: SqlStatement[] = [];
    for (const record of is) {
      if (gone.get(record.id) !== record) {
        statements.push({ sql: UPSERT, params: [name, record.id, JSON.stringify(record)] });
      }
      gone.delete(record.id);
    }
    for (const id of gone.keys()) statements.push({ sql: DELETE, params: [name, id] });
    return statements;
  });
}

/** Most saves touch one record, so this leaves almost nothing to compare. */
function withoutSharedEnds(
  a: readonly AnyRecord[],
  b: readonly AnyRecord[],
): [AnyRecord[], AnyRecord[]] {
  const shorter = Math.min(a.length, b.length);
  let head = 0;
  while (head < shorter && a[head] === b[head]) head++;
  let tail = 0;
  while (head + tail < shorter && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail++;
  return [a.slice(head, a.length - tail), b.slice(head, b.length - tail)];
}
