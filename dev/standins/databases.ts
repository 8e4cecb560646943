import type { SqlDatabase } from '@chalkpack/core/ports';
import { Refusal } from '@chalkpack/core/refusal';
import type { Databases } from '@chalkpack/frontend/src/services/services';
import { blobAt } from './files';
import { inWorker } from './storageWorker';

/** Long enough for the page before a reload to let go. */
const HANDOVER_MS = 3000;

let isOnlyTab = false;

/** SQLite's file pool serves one tab. The lock is held until this one closes. */
function becomeOnlyTab(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('chalkpack-records', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        isOnlyTab = true;
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new Refusal('Chalkpack is open in another tab. Close that one first.')));
  });
}

function database(id: number): SqlDatabase {
  return {
    all: (sql, params) => inWorker('all', id, sql, params),
    transaction: (statements) => inWorker('transaction', id, statements),
    close: () => inWorker('close', id),
  };
}

export const databases: Databases = {
  async openRecords() {
    if (!isOnlyTab) await becomeOnlyTab();
    return database(await inWorker('openRecords'));
  },
  exportRecords: () => inWorker('exportRecords'),
  openPack: async (path) => database(await inWorker('openPack', await blobAt(path))),
};
