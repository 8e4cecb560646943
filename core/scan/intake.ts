import type { Attachment } from '@chalkpack/schemas/records/notes';
import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Refusal } from '../refusal';

type Kind = Attachment['kind'];

/** A photo or a picked file, not yet loaded. */
export interface IncomingFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

interface Format {
  kind: Kind;
  extension: string;
}

const LIMITS: Record<Kind, { megabytes: number; noun: string }> = {
  image: { megabytes: 20, noun: 'picture' },
  pdf: { megabytes: 100, noun: 'file' },
  text: { megabytes: 1, noun: 'text file' },
};

const FORMATS: readonly (Format & { start: RegExp })[] = [
  { kind: 'pdf', extension: 'pdf', start: /^%PDF-/ },
  { kind: 'image', extension: 'jpg', start: /^\xFF\xD8\xFF/ },
  { kind: 'image', extension: 'png', start: /^\x89PNG/ },
  { kind: 'image', extension: 'gif', start: /^GIF8[79]a/ },
  { kind: 'image', extension: 'bmp', start: /^BM.{4}\0{4}/s },
  { kind: 'image', extension: 'webp', start: /^RIFF.{4}WEBP/s },
  { kind: 'image', extension: 'avif', start: /^.{4}ftypavif/s },
  { kind: 'image', extension: 'heic', start: /^.{4}ftyp(?:hei[cx]|mif1)/s },
];

/** Loads a file that we can read and that is within its limit, and refuses any other. */
export async function admit(file: IncomingFile): Promise<Format & { bytes: Uint8Array }> {
  const ending = file.name.toLowerCase().replace(/\.jpeg$/, '.jpg');
  const named = FORMATS.find(({ extension }) => ending.endsWith(`.${extension}`));
  if (file.size === 0) throw new Refusal('This file is empty. Choose another one.');
  checkSize(file.size, named?.kind ?? 'pdf');

  const bytes = await file.read();
  const head = bytes.subarray(0, 1024);
  // Contents come before the name. A file that only claims a format is later found to be damaged.
  const { kind, extension } =
    FORMATS.find(({ start }) => start.test(isomorphicDecode(head))) ?? named ?? asText(head);
  checkSize(bytes.length, kind);
  return { kind, extension, bytes };
}

function checkSize(size: number, kind: Kind): void {
  const { megabytes, noun } = LIMITS[kind];
  if (size > megabytes * 2 ** 20)
    throw new Refusal(`This ${noun} is over ${megabytes} MB. Choose a smaller one.`);
}

function asText(head: Uint8Array): Format {
  if (/[\0-\x08]|^\{\\rtf/.test(legacyHookDecode(head))) {
    throw new Refusal(
      'Chalkpack reads pictures, PDFs and plain text files. Save this as a PDF, then try again.',
    );
  }
  return { kind: 'text', extension: 'txt' };
}

export function readTextFile(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes);
  if (text.includes('\uFFFD')) {
    throw new Refusal(
      'Some letters in this file cannot be read. Save it as UTF-8 text, then try again.',
    );
  }
  return text.replace(/\r\n?/g, '\n').trimEnd();
}
