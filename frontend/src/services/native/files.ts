import type { ByteRange } from '@chalkpack/core/ports';
import { Refusal, STORAGE_FULL } from '@chalkpack/core/refusal';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import type { AppFiles } from '../services';

/** Android copies a read twice on Java's heap, which a cheap phone caps near 128 MB. */
const PIECE_BYTES = 4 * 2 ** 20;

export function fileAt(path: string): File {
  return new File(Paths.document, path);
}

/** The file, with its folder made. */
export function placeFor(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function at<Result>(
  file: File,
  mode: FileMode,
  offset: number,
  act: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return act(handle);
  } finally {
    handle.close();
  }
}

export function readPart(file: File, { start, end }: ByteRange): Uint8Array {
  return at(file, FileMode.ReadOnly, start, (handle) => {
    const bytes = new Uint8Array(Math.max(0, Math.min(end, file.size) - start));
    for (let done = 0; done < bytes.length; done += PIECE_BYTES)
      bytes.set(handle.readBytes(Math.min(PIECE_BYTES, bytes.length - done)), done);
    return bytes;
  });
}

export function readWhole(file: File): Uint8Array {
  return readPart(file, { start: 0, end: Infinity });
}

export function writeWhole(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  // Android writes what fits on the disk, and says nothing of the rest.
  if (file.size < bytes.length) {
    file.delete();
    throw new Refusal(STORAGE_FULL);
  }
}

export const files: AppFiles = {
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  read: async (path, range) => (range ? readPart(fileAt(path), range) : readWhole(fileAt(path))),
  async write(path, bytes, offset) {
    const file = placeFor(path);
    if (offset === undefined || !file.exists) writeWhole(file, bytes);
    else at(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes));
  },
  rename: (from, to) => fileAt(from).move(fileAt(to), { overwrite: true }),
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
  },
  freeSpace: async () => Paths.availableDiskSpace ?? null,
  uri: async (path) => fileAt(path).uri,
};
