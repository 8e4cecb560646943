import type { SqlStatement } from '@chalkpack/core/ports';
import { COLLECTION_NAMES, type Records } from '@chalkpack/schemas/records/collections';
import type { AnyRecord } from '../records';

const UPSERT =
  'INSERT INTO records VALUES (?, ?, ?) ON CONFLICT (collection, id) DO UPDATE SET json = excluded.json';
const DELETE = 'DELETE FROM records WHERE collection = ? AND id = ?';

/** The statements that turn a file holding `before` into one holding `after`, in the same order. */
export function changedRows(before: Records, after: Records): SqlStatement[] {
  return COLLECTION_NAMES.filter((name) => before[name] !== after[name]).flatMap((name) => {
    const { deleted, written } = differences(before[name], after[name]);
    return [
      ...deleted.map((id) => ({ sql: DELETE, params: [name, id] })),
      ...written.map((one) => ({ sql: UPSERT, params: [name, one.id, JSON.stringify(one)] })),
    ];
  });
}

/**
 * An updated row keeps its place and a new one goes last, as records do. So a record that has moved,
 * as in a restore, is deleted and written again.
 */
function differences(
  before: readonly AnyRecord[],
  after: readonly AnyRecord[],
): { deleted: string[]; written: AnyRecord[] } {
  const deleted: string[] = [];
  const updated: AnyRecord[] = [];
  let kept = 0;
  for (const old of before) {
    const record = after[kept];
    if (record === old) kept++;
    else if (record?.id === old.id) updated.push(after[kept++]!);
    else deleted.push(old.id);
  }
  return { deleted, written: updated.concat(after.slice(kept)) };
}
