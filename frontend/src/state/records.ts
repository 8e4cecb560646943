import {
  COLLECTION_NAMES,
  collections,
  type CollectionName,
  type RecordOf,
  type Records,
} from '@chalkpack/schemas/records/collections';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

export interface AnyRecord {
  id: string;
}

export interface Change {
  collection: CollectionName;
  put: readonly AnyRecord[];
  remove: readonly string[];
}

export const NO_RECORDS = Object.fromEntries(
  COLLECTION_NAMES.map((name) => [name, []]),
) as unknown as Records;

/**
 * Adds records, or replaces those with the same ids. Throws on a record that breaks its schema,
 * because the next launch could not read it.
 */
export function put<Name extends CollectionName>(
  collection: Name,
  records: RecordOf<Name> | readonly RecordOf<Name>[],
): Change {
  const checked = [records].flat().map((record) => collections[collection].parse(record));
  return { collection, put: checked, remove: [] };
}

export function remove(collection: CollectionName, ids: string | readonly string[]): Change {
  return { collection, put: [], remove: [ids].flat() };
}

/** Applies changes together: they reach the disk in one transaction, or not at all. */
export const commit = createAction('records/commit', (...changes: Change[]) => ({
  payload: changes,
}));

/** Swaps whole collections for ones that were already checked. */
export const replaceCollections = createAction<Partial<Records>>('records/replace');

export function recordsReducer(records: Records = NO_RECORDS, action: UnknownAction): Records {
  if (replaceCollections.match(action)) return { ...records, ...action.payload };
  if (!commit.match(action)) return records;
  return action.payload.reduce(
    (next, change) => ({ ...next, [change.collection]: applied(next[change.collection], change) }),
    records,
  );
}

/** A replaced record keeps its place, and new ones go last. */
function applied(list: readonly AnyRecord[], change: Change): readonly AnyRecord[] {
  if (change.put.length + change.remove.length === 0) return list;
  const incoming = new Map<string, AnyRecord | null>(change.remove.map((id) => [id, null]));
  for (const record of change.put) incoming.set(record.id, record);
  const next: AnyRecord[] = [];
  for (const record of list) {
    const replacement = incoming.get(record.id);
    if (replacement !== undefined) incoming.delete(record.id);
    if (replacement !== null) next.push(replacement ?? record);
  }
  for (const record of incoming.values()) if (record) next.push(record);
  return next;
}
