import type { IncomingFile } from '@chalkpack/core/scan/intake';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** A photo in the cache. It is deleted once read, or it would outlive its note. */
export function cachedPhoto(uri: string): IncomingFile {
  const file = new File(uri);
  return {
    name: file.name,
    size: file.size,
    read: () => file.bytes().finally(() => file.delete()),
  };
}

/** The system's picker needs no permission. */
export async function pickPhoto(): Promise<IncomingFile | null> {
  const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  return asset ? cachedPhoto(asset.uri) : null;
}
