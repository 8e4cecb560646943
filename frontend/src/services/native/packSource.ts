import { fetchText, type PackSource } from '@chalkpack/core/install/source';
import { File } from 'expo-file-system';
import { files, placeFor } from './files';

export const packSource: PackSource = {
  text: fetchText,
  async download({ url, path, headers, signal, onProgress }) {
    await files.remove(path);
    const task = File.createDownloadTask(url, placeFor(path), {
      headers,
      signal,
      // iOS delays each new background task, and a file has many parts.
      sessionType: 'foreground',
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    await task.downloadAsync().finally(() => task.release());
  },
};
