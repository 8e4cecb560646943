import type { SqlDatabase } from '@chalkpack/core/ports';
import type { Records } from '@chalkpack/schemas/records/collections';
import pLimit from 'p-limit';
import { NO_RECORDS } from '../records';
import { changedRows } from './changedRows';
import type { Loaded } from './load';

const RETRY_MS = 2000;

/** Resolves once these records, or later ones, are on disk. After a rejection it keeps trying. */
export type Save = (records: Records) => Promise<void>;

/** `report` hears of every write: the error, or null when it worked. */
export function createWriter(
  db: SqlDatabase,
  loaded: Loaded,
  abandoned: AbortSignal | undefined,
  report: (error: unknown) => void,
): Save {
  const oneAtATime = pLimit(1);
  let rebuild = loaded.rebuild;
  let committed = rebuild.length > 0 ? NO_RECORDS : loaded.records;
  let latest = loaded.records;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function writeLatest(): Promise<void> {
    clearTimeout(retry);
    if (abandoned?.aborted) throw new Error('This store was abandoned.');
    const writing = latest;
    const statements = [...rebuild, ...changedRows(committed, writing)];
    try {
      if (statements.length > 0) await db.transaction(statements);
    } catch (error) {
      retry = setTimeout(() => oneAtATime(writeLatest).catch(() => {}), RETRY_MS);
      report(error);
      throw error;
    }
    committed = writing;
    rebuild = [];
    report(null);
  }

  abandoned?.addEventListener('abort', () => clearTimeout(retry));
  return (records) => {
    latest = records;
    return oneAtATime(writeLatest);
  };
}
