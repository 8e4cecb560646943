import { STORAGE_FULL } from '@chalkpack/core/refusal';

/** What to do about a message that does not say so itself. */
export function adviceFor(message?: string): string | undefined {
  return message === STORAGE_FULL ? 'Delete some videos or apps, then try again.' : undefined;
}
