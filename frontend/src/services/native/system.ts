import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';
import type { SystemServices } from '../services';
import { fileAt, readPart, readWhole, writeWhole } from './files';

const SHARED = 'Shared';

/** The pickers, the camera and sharing leave copies in the cache, and one may be a class list. */
export function clearCachedCopies(): void {
  for (const name of ['Camera', 'DocumentPicker', 'ImagePicker', SHARED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** llama.rn has no 32-bit build, so such a phone has no memory that a model could use. */
function memoryForModel(): number | null {
  const is32Bit = Device.supportedCpuArchitectures?.every((abi) => /^(armeabi|x86$)/.test(abi));
  return is32Bit ? 0 : Device.totalMemory;
}

export const systemServices: SystemServices = {
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>),
  newId: randomUUID,
  now: () => new Date(),
  random: Math.random,
  device: {
    model: Device.modelName ?? 'Unknown phone',
    system: `${Device.osName} ${Device.osVersion}`,
    appVersion: Constants.expoConfig?.version ?? '',
    totalMemory: memoryForModel(),
  },
  async pickFile() {
    // Android gives one kind of file several types, and a filter would grey some out.
    const [asset] = (await getDocumentAsync({ type: '*/*' })).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      size: file.size,
      uri: asset.uri,
      read: async () => readWhole(file),
      readPart: async (range) => readPart(file, range),
    };
  },
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, SHARED, name);
    file.create({ intermediates: true, overwrite: true });
    writeWhole(file, bytes);
    await shareAsync(file.uri, { mimeType });
  },
  shareStoredFile: (path, mimeType) => shareAsync(fileAt(path).uri, { mimeType }),
  shareText: async (message) => void (await Share.share({ message })),
  copyText: async (text) => void (await setStringAsync(text)),
  openLink: async (url) => void (await openBrowserAsync(url)),
  openSystemSettings: () => Linking.openSettings(),
  keepAwake() {
    const tag = randomUUID();
    // Both reject while Android has no activity, when there is no screen to keep on.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  },
};
