import type { ManifestFile } from '@chalkpack/schemas/manifest';

export const PACK_FOLDER = 'pack';

/** Where a reply lands before it is checked. */
export const INCOMING = `${PACK_FOLDER}/incoming`;

/** Files are named by hash, never by anything else that a server says. */
export function wholePath(file: Pick<ManifestFile, 'sha256'>): string {
  return `${PACK_FOLDER}/${file.sha256}`;
}

/** Holds the checked parts so far, in order, so its length is the record of progress. */
export function partialPath(file: Pick<ManifestFile, 'sha256'>): string {
  return `${wholePath(file)}.partial`;
}
