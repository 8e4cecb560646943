import type { ByteRange } from '@chalkpack/core/ports';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import type { AppFiles } from '../services';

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
  return at(file, FileMode.ReadOnly, start, (handle) => handle.readBytes(end - start));
}

export const files: AppFiles = {
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  read: async (path, range) => (range ? readPart(fileAt(path), range) : fileAt(path).bytes()),
  async write(path, bytes, offset) {
    const file = placeFor(path);
    if (offset === undefined || !file.exists) file.write(bytes);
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
