export const STORAGE_FULL = 'Storage full.';

/** A failure that we foresaw. Its message is written for the user. */
export class Refusal extends Error {}

/** SQLite, Android, iOS and browsers each have their own words for a full disk, and no shared code. */
export function isStorageFull(error: unknown): boolean {
  return /storage full|disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|quota/i.test(
    String(error),
  );
}

/** What to tell the user about any failure. */
export function explain(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return isStorageFull(error) ? STORAGE_FULL : 'Something went wrong. Please try again.';
}
