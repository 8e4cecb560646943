import type { SqlDatabase, SqlStatement } from '@chalkpack/core/ports';
import type { AppFiles, Databases } from '@chalkpack/frontend/src/services/services';
import { asDatabase, openBuilder, type Builder } from '@chalkpack/pack/sqlite';

/** A phone's storage, in memory. It outlives any one launch of the app. */
export class FakeDisk {
  readonly contents = new Map<string, Uint8Array>();
  /** The records file: real SQLite, for a test to read or damage. */
  readonly records: Builder = openBuilder();
  /** What any pack file opens as. */
  pack: SqlDatabase = asDatabase(openBuilder());
  capacity = Infinity;
  /** Runs before each read and write of the records. Throw or wait in it. */
  beforeRead: () => unknown = () => {};
  beforeWrite: (statements: SqlStatement[]) => unknown = () => {};

  get used(): number {
    return [...this.contents.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  }

  private existing(path: string): Uint8Array {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes;
  }

  readonly files: AppFiles = {
    size: async (path) => this.contents.get(path)?.length ?? null,
    read: async (path, range) => this.existing(path).slice(range?.start, range?.end),
    write: async (path, bytes, offset) => {
      const old = this.contents.get(path) ?? new Uint8Array();
      const next = new Uint8Array(
        offset === undefined ? bytes.length : Math.max(old.length, offset + bytes.length),
      );
      if (this.used - old.length + next.length > this.capacity)
        throw new Error('ENOSPC: no space left on device');
      if (offset !== undefined) next.set(old);
      next.set(bytes, offset);
      this.contents.set(path, next);
    },
    rename: async (from, to) => {
      this.contents.set(to, this.existing(from));
      this.contents.delete(from);
    },
    remove: async (path) => void this.contents.delete(path),
    list: async (folder) =>
      [...this.contents.keys()].filter((path) => path.startsWith(`${folder}/`)),
    freeSpace: async () => this.capacity - this.used,
    uri: async (path) => `file:///app/${path}`,
  };

  readonly databases: Databases = {
    openRecords: async () => {
      const db = asDatabase(this.records);
      return {
        all: async (sql, params) => {
          await this.beforeRead();
          return db.all(sql, params);
        },
        transaction: async (statements) => {
          await this.beforeWrite(statements);
          return db.transaction(statements);
        },
        close: async () => {},
      };
    },
    exportRecords: async () =>
      Buffer.from(JSON.stringify(this.records.all('SELECT * FROM records'))),
    openPack: async () => ({ ...this.pack, close: async () => {} }),
  };
}
