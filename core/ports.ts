export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

export interface SqlReader {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface SqlDatabase extends SqlReader {
  /** Runs every statement or none. */
  transaction(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

/** `end` is the first byte left out. */
export interface ByteRange {
  start: number;
  end: number;
}

/** The app's private folder. Paths are relative to it, and writing makes missing folders. */
export interface Files {
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  read(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Replaces the whole file or, given an `offset` no further than its end, writes from there. */
  write(path: string, bytes: Uint8Array, offset?: number): Promise<void>;
  /** Replaces any file at `to`, which is in the same folder. */
  rename(from: string, to: string): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(path: string): Promise<void>;
  /** The paths of a folder's files; none when there is no such folder. */
  list(folder: string): Promise<string[]>;
  /** In bytes; null when the system will not say. */
  freeSpace(): Promise<number | null>;
}

/** Gives a number from 0 up to, but never, 1. */
export type Random = () => number;
