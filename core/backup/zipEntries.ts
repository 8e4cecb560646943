import { inflateSync, strFromU8 } from 'fflate';
import type { ByteRange } from '../ports';

export interface ZipSource {
  size: number;
  readPart(range: ByteRange): Promise<Uint8Array>;
}

export interface ZipEntry {
  /** Once unpacked. `read` never gives more than this. */
  size: number;
  packedSize: number;
  read(): Promise<Uint8Array>;
}

const END = { signature: 0x06054b50, length: 22, longestComment: 0xffff };
const DIRECTORY_HEADER = 46;
const LOCAL_HEADER = 30;
const LONGEST_DIRECTORY = 16e6;

/**
 * A zip's files by name, each read only when asked for. Throws if its directory is broken.
 * fflate reads a directory only with the whole zip in memory, and its streaming reader guesses
 * where a file ends from marker bytes that a photo can also hold.
 */
export async function zipEntries(zip: ZipSource): Promise<Map<string, ZipEntry>> {
  const tailLength = Math.min(zip.size, END.length + END.longestComment);
  const tail = await part(zip, zip.size - tailLength, tailLength);
  let end = tailLength - END.length;
  while (tail.u32(end) !== END.signature) end--;
  const length = tail.u32(end + 12);
  if (length > LONGEST_DIRECTORY) throw new RangeError('The zip directory is too long.');
  const { bytes, u16, u32 } = await part(zip, tail.u32(end + 16), length);

  const entries = new Map<string, ZipEntry>();
  for (let at = 0; at < length;) {
    const isStored = u16(at + 10) === 0;
    const packedSize = u32(at + 20);
    const size = isStored ? packedSize : u32(at + 24);
    const headerAt = u32(at + 42);
    const nameEnd = at + DIRECTORY_HEADER + u16(at + 28);
    entries.set(strFromU8(bytes.subarray(at + DIRECTORY_HEADER, nameEnd)), {
      size,
      packedSize,
      async read() {
        const header = await part(zip, headerAt, LOCAL_HEADER);
        const start = headerAt + LOCAL_HEADER + header.u16(26) + header.u16(28);
        const packed = (await part(zip, start, packedSize)).bytes;
        return isStored ? packed : inflateSync(packed, { out: new Uint8Array(size) });
      },
    });
    at = nameEnd + u16(at + 30) + u16(at + 32);
  }
  return entries;
}

/** This can be told even of a zip whose end is lost. */
export async function firstEntryIs(zip: ZipSource, name: string): Promise<boolean> {
  const first = await part(zip, LOCAL_HEADER, name.length).catch(() => null);
  return first !== null && strFromU8(first.bytes, true) === name;
}

interface Part {
  bytes: Uint8Array;
  u16: (at: number) => number;
  u32: (at: number) => number;
}

async function part(zip: ZipSource, start: number, length: number): Promise<Part> {
  if (start + length > zip.size) throw new RangeError('The zip is cut short.');
  const bytes = await zip.readPart({ start, end: start + length });
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return { bytes, u16: (at) => view.getUint16(at, true), u32: (at) => view.getUint32(at, true) };
}
