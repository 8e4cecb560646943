import type { SqlDatabase, SqlValue } from '@chalkpack/core/ports';
import sqlite from 'node-sqlite3-wasm';

/** SQLite's own, synchronous interface, for building. */
export type Builder = sqlite.Database;

export function openBuilder(path = ':memory:'): Builder {
  return new sqlite.Database(path);
}

/** The same database behind the interface that the app uses. */
export function asDatabase(db: Builder): SqlDatabase {
  return {
    all: async <Row>(sql: string, params?: SqlValue[]) => db.all(sql, params) as Row[],
    async transaction(statements) {
      try {
        db.exec('BEGIN');
        for (const { sql, params } of statements) db.run(sql, params);
        db.exec('COMMIT');
      } finally {
        if (db.inTransaction) db.exec('ROLLBACK');
      }
    },
    close: async () => db.close(),
  };
}
