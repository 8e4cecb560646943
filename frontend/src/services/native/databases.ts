import type { SqlDatabase } from '@chalkpack/core/ports';
import type { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Databases } from '../services';
import { fileAt } from './files';

const RECORDS = 'records.db';

async function open(file: File): Promise<SqlDatabase> {
  const db = await openDatabaseAsync(
    file.name,
    // The default close also finalizes FTS5's own statements, which is a use-after-free.
    { finalizeUnusedStatementsBeforeClosing: false, useNewConnection: true },
    file.parentDirectory.uri,
  );
  return {
    all: (sql, params = []) => db.getAllAsync(sql, params),
    async transaction(statements) {
      try {
        await db.execAsync('BEGIN');
        for (const { sql, params = [] } of statements) await db.runAsync(sql, params);
        await db.execAsync('COMMIT');
      } catch (error) {
        // On a full disk SQLite has rolled back by itself, and withTransactionAsync would report
        // its own failed ROLLBACK in place of the cause.
        if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
        throw error;
      }
    },
    close: () => db.closeAsync(),
  };
}

export const databases: Databases = {
  openRecords: () => open(fileAt(RECORDS)),
  exportRecords: () => fileAt(RECORDS).bytes(),
  openPack: (path) => open(fileAt(path)),
};
