import type {
  DateTimeInputProps,
  PickedDocument,
  Services,
  SharedFile,
} from '@chalkpack/frontend/src/services/services';
import { hash, randomUUID } from 'node:crypto';
import { createElement, type ReactNode } from 'react';
import { fakeAlertServices } from './alerts';
import { fakeAnswerServices } from './answers';
import { fakeCaptureServices } from './capture';
import { FakeDisk } from './disk';
import { BACKEND_URL, FakePackServer } from './packServer';
import { seededRandom } from './random';
import { fakeVoiceServices } from './voice';

/** What the app has handed to the system, in order. */
interface Outbox {
  files: SharedFile[];
  texts: string[];
  copied: string[];
  spoken: string[];
  links: string[];
}

export type FakeServices = Services &
  ReturnType<typeof fakeAlertServices> &
  ReturnType<typeof fakeAnswerServices> &
  ReturnType<typeof fakeCaptureServices> &
  ReturnType<typeof fakeVoiceServices> & {
    disk: FakeDisk;
    packSource: FakePackServer;
    outbox: Outbox;
    /** One member for each holder that keeps the screen on. */
    wakeLocks: Set<object>;
  };

/** Set it with `fireEvent(input, 'pick', date)`. */
function DateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactNode {
  return createElement('View', { accessibilityLabel: label, value, onPick: onChange });
}

export function pickedFile(name: string, bytes: Uint8Array): PickedDocument {
  return {
    name,
    size: bytes.length,
    uri: `file:///picked/${name}`,
    read: async () => bytes,
    readPart: async ({ start, end }) => bytes.slice(start, end),
  };
}

/** A whole phone. Assign to any member, such as `now` or `pickFile`, to change what it does. */
export function fakeServices(): FakeServices {
  const disk = new FakeDisk();
  const outbox: Outbox = { files: [], texts: [], copied: [], spoken: [], links: [] };
  const wakeLocks = new Set<object>();
  return {
    disk,
    outbox,
    wakeLocks,
    backendUrl: BACKEND_URL,
    databases: disk.databases,
    files: disk.files,
    packSource: new FakePackServer(disk.files),
    sha256: async (bytes) => Uint8Array.from(hash('sha256', bytes, 'buffer')).buffer,
    newId: () => randomUUID(),
    now: () => new Date(),
    random: seededRandom(1),
    device: { model: 'Test phone', system: 'Android 14', appVersion: '1.0.0', totalMemory: 4e9 },
    speaker: { speak: async (text) => void outbox.spoken.push(text), stop() {} },
    pickFile: async () => null,
    shareFile: async (file) => void outbox.files.push(file),
    async shareStoredFile(path, mimeType) {
      const bytes = await disk.files.read(path);
      outbox.files.push({ name: path.split('/').pop()!, mimeType, bytes });
    },
    shareText: async (text) => void outbox.texts.push(text),
    copyText: async (text) => void outbox.copied.push(text),
    openLink: async (url) => void outbox.links.push(url),
    openSystemSettings: async () => void outbox.links.push('app-settings:'),
    keepAwake() {
      const lock = {};
      wakeLocks.add(lock);
      return () => void wakeLocks.delete(lock);
    },
    DateTimeInput,
    ...fakeAlertServices(),
    ...fakeAnswerServices(),
    ...fakeCaptureServices(),
    ...fakeVoiceServices(),
  };
}
