import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { unzipSync, ZipPassThrough } from 'fflate';
import { MAX_UNZIPPED_BYTES, tooBigUnzipped } from '../limits';
import { tagsNamed } from './xml';

/** A pointer from one part of a workbook to another. */
export interface Link {
  id: string;
  /** Such as "worksheet" or "styles". */
  kind: string;
  path: string;
}

/** A record in a zip's central directory. */
const ENTRY = { signature: 0x02014b50, checksumAt: 16, length: 46 };

/** The zip around a workbook. Only the parts that are asked for are unzipped. */
export class Archive {
  private readonly bytes: Uint8Array;
  private unzipped = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  /** Empty when there is no such part. */
  read(path: string | undefined): string {
    const parts = unzipSync(this.bytes, {
      filter: ({ name, size, originalSize }) => {
        if (resolve('', name).toLowerCase() !== path?.toLowerCase()) return false;
        this.unzipped += Math.max(size, originalSize);
        if (this.unzipped > MAX_UNZIPPED_BYTES) throw tooBigUnzipped();
        return true;
      },
    });
    const [part] = Object.values(parts);
    if (!part) return '';
    if (!this.listsChecksumOf(part)) throw new Error(`${path} fails its checksum.`);
    return legacyHookDecode(part);
  }

  /** fflate checks none, so one bad byte could change a name unnoticed. */
  private listsChecksumOf(part: Uint8Array): boolean {
    const summer = new ZipPassThrough('');
    summer.ondata = () => {};
    summer.push(part, true);
    const zip = new DataView(this.bytes.buffer, this.bytes.byteOffset, this.bytes.length);
    for (let at = zip.byteLength - ENTRY.length; at >= 0; at--) {
      if (zip.getUint32(at, true) !== ENTRY.signature) continue;
      if (zip.getUint32(at + ENTRY.checksumAt, true) === summer.crc >>> 0) return true;
    }
    return false;
  }

  /** The links of the part at `path` or, given '', of the archive itself. */
  linksFrom(path: string): Link[] {
    const folder = path.slice(0, path.lastIndexOf('/') + 1);
    const xml = this.read(`${folder}_rels/${path.slice(folder.length)}.rels`);
    return tagsNamed('Relationship', xml).map(({ Id = '', Type = '', Target = '' }) => ({
      id: Id,
      kind: Type.slice(Type.lastIndexOf('/') + 1),
      path: resolve(folder, Target),
    }));
  }
}

function resolve(folder: string, target: string): string {
  const steps: string[] = [];
  for (const step of (target.startsWith('/') ? target : folder + target).split(/[/\\]/)) {
    if (step === '..') steps.pop();
    else if (step !== '' && step !== '.') steps.push(step);
  }
  return steps.join('/');
}
