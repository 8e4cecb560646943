import type { PackFileName } from '@chalkpack/schemas/manifest';
import type { PackFile } from '@chalkpack/schemas/records/pack';
import type { Files } from '../ports';
import { Refusal, STORAGE_FULL } from '../refusal';
import { fetchFile, soundLength, type FetchTools } from './fetchFile';
import type { OfferedFile } from './manifest';
import { INCOMING, PACK_FOLDER, partialPath, wholePath } from './paths';
import { gunzipFile } from './unpack';

/** Room for the part on its way in, and for the user's notes afterwards. */
export const SPARE_BYTES = 8 * 1024 * 1024;

export interface InstallProgress {
  phase: 'downloading' | 'unpacking';
  file: PackFileName;
  doneBytes: number;
  totalBytes: number;
}

export interface InstallEvents {
  onProgress: (progress: InstallProgress) => void;
  /** A file is whole. The next waits until this has switched to it. */
  onInstalled: (file: PackFile) => Promise<void>;
  stop: AbortSignal;
}

/** Installs files one at a time, going on from whatever an earlier run left. */
export async function installFiles(
  tools: FetchTools,
  wanted: OfferedFile[],
  { onProgress, onInstalled, stop }: InstallEvents,
): Promise<void> {
  const { files } = tools;
  const totalBytes = wanted.reduce((sum, file) => sum + file.size, 0);
  let before = 0;
  for (const file of wanted) {
    const { name, sha256, credit, unpackedSize } = file;
    const onBytes = (bytes: number): void =>
      onProgress({ phase: 'downloading', file: name, doneBytes: before + bytes, totalBytes });
    try {
      const have = await soundLength(tools, file);
      await needRoom(files, file.size - have + (unpackedSize ?? 0));
      onBytes(have);
      await fetchFile(tools, file, have, { onBytes, stop });
      if (unpackedSize === undefined) {
        await files.rename(partialPath(file), wholePath(file));
      } else {
        await gunzipFile(files, partialPath(file), INCOMING, (fraction) =>
          onProgress({
            phase: 'unpacking',
            file: name,
            doneBytes: fraction * unpackedSize,
            totalBytes: unpackedSize,
          }),
        );
        await files.rename(INCOMING, wholePath(file));
        await files.remove(partialPath(file));
      }
    } catch (error) {
      // A phone's download errors do not say when the disk is the cause.
      await needRoom(files, -SPARE_BYTES / 2);
      throw error;
    } finally {
      await files.remove(INCOMING);
    }
    const path = wholePath(file);
    await onInstalled({ id: name, sha256, path, size: (await files.size(path)) ?? 0, credit });
    before += file.size;
  }
}

async function needRoom(files: Files, bytes: number): Promise<void> {
  if (bytes + SPARE_BYTES > ((await files.freeSpace()) ?? Infinity))
    throw new Refusal(STORAGE_FULL);
}

/** Deletes every pack file that is neither in use nor the start of one still on offer. */
export async function sweepPack(
  files: Files,
  installed: readonly PackFile[],
  offered: readonly OfferedFile[],
): Promise<void> {
  const keep = new Set([...installed.map(({ path }) => path), ...offered.map(partialPath)]);
  for (const path of await files.list(PACK_FOLDER)) if (!keep.has(path)) await files.remove(path);
}
