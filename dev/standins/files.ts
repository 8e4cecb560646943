import type { AppFiles } from '@chalkpack/frontend/src/services/services';
import { inWorker } from './storageWorker';

type MovableFile = FileSystemFileHandle & {
  move(name: string): Promise<void>;
  remove(): Promise<void>;
};

async function folderAt(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function handleAt(path: string, create = false): Promise<MovableFile> {
  const names = path.split('/');
  const name = names.pop()!;
  return (await folderAt(names, create)).getFileHandle(name, { create }) as Promise<MovableFile>;
}

export async function blobAt(path: string): Promise<File> {
  return (await handleAt(path)).getFile();
}

function whenMissing<Value>(value: Value): (error: DOMException) => Value {
  return (error) => {
    if (error.name !== 'NotFoundError') throw error;
    return value;
  };
}

export const files: AppFiles = {
  size: (path) => blobAt(path).then(({ size }) => size, whenMissing(null)),
  async read(path, range) {
    return new Uint8Array(await (await blobAt(path)).slice(range?.start, range?.end).arrayBuffer());
  },
  write: async (path, bytes, offset) =>
    inWorker('write', await handleAt(path, true), bytes, offset),
  rename: async (from, to) => (await handleAt(from)).move(to.split('/').pop()!),
  remove: (path) => handleAt(path).then((handle) => handle.remove(), whenMissing(undefined)),
  async list(folder) {
    const names = await folderAt(folder.split('/'), false).then(
      (handle) => Array.fromAsync(handle.keys()),
      whenMissing([]),
    );
    return names.map((name) => `${folder}/${name}`);
  },
  async freeSpace() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
  uri: async (path) => URL.createObjectURL(await blobAt(path)),
};
