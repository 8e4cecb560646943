import { version } from '@chalkpack/frontend/package.json';
import { showToast } from '@chalkpack/frontend/src/components/toast';
import type {
  PickedDocument,
  Speaker,
  SharedFile,
  SystemServices,
} from '@chalkpack/frontend/src/services/services';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { files } from './files';

/** `accept` is as in a file input. */
export function chooseFile(accept = ''): Promise<PickedDocument | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files![0]!;
      resolve({
        name: file.name,
        size: file.size,
        uri: URL.createObjectURL(file),
        read: () => file.bytes(),
        readPart: ({ start, end }) => file.slice(start, end).bytes(),
      });
    };
    input.click();
  });
}

/** A download stands in for the share sheet. */
async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(
    new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }),
  );
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export const systemServices: SystemServices = {
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>),
  newId: randomUUID,
  now: () => new Date(),
  random: () => Math.random(),
  device: {
    model: 'Browser',
    system: Device.osName ?? 'Unknown system',
    appVersion: version,
    totalMemory: Device.totalMemory,
  },
  pickFile: () => chooseFile(),
  shareFile,
  shareStoredFile: async (path, mimeType) =>
    shareFile({ name: path.split('/').pop()!, mimeType, bytes: await files.read(path) }),
  shareText: (text) =>
    shareFile({
      name: 'chalkpack.txt',
      mimeType: 'text/plain',
      bytes: new TextEncoder().encode(text),
    }),
  copyText: (text) => navigator.clipboard.writeText(text),
  openLink: async (url) => void window.open(url, '_blank', 'noopener'),
  openSystemSettings: async () =>
    showToast('In a browser, use the site settings beside the address.'),
  keepAwake() {
    // A hidden page is refused the lock.
    const lock = navigator.wakeLock.request().catch(() => null);
    return () => void lock.then((held) => held?.release());
  },
};

export const speaker: Speaker = {
  speak: (text) =>
    new Promise((resolve, reject) => {
      // A browser's other voices send the text to a server.
      const voice = speechSynthesis
        .getVoices()
        .find(({ localService, lang }) => localService && lang.startsWith('en'));
      if (!voice) return reject(new Error('This browser has no local English voice.'));
      const done = (): void => resolve();
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(text), { voice, onend: done, onerror: done }),
      );
    }),
  stop: () => speechSynthesis.cancel(),
};

// The first call only starts loading the list.
speechSynthesis.getVoices();
