import {
  BACKUP_INDEX,
  BACKUP_LIMITS,
  BACKUP_RECORDS,
  type BackupIndex,
} from '@chalkpack/schemas/backup';
import { toHex } from '@exodus/bytes/hex.js';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Files } from '../ports';
import { Refusal } from '../refusal';

export interface BackupTools {
  files: Files;
  sha256: (bytes: Uint8Array) => Promise<ArrayBuffer>;
}

interface Contents extends Pick<BackupIndex, 'format' | 'createdAt'> {
  records: object;
  /** The files that the records refer to. One that has gone missing is left out. */
  paths: readonly string[];
}

export async function checksum({ sha256 }: BackupTools, bytes: Uint8Array): Promise<string> {
  return toHex(new Uint8Array(await sha256(bytes)));
}

/** Writes the zip to `target`, holding one file in memory at a time. */
export async function writeBackup(
  tools: BackupTools,
  target: string,
  { records, paths, ...stamp }: Contents,
): Promise<void> {
  const { files } = tools;
  const index: BackupIndex = { app: 'chalkpack', ...stamp, files: {} };
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  let written = 0;
  let count = 0;

  async function flush(): Promise<void> {
    for (const chunk of chunks.splice(0)) {
      await files.write(target, chunk, written === 0 ? undefined : written);
      written += chunk.length;
    }
    if (written > BACKUP_LIMITS.bytes) throw tooMuch();
  }

  async function add(entry: ZipPassThrough | ZipDeflate, bytes: Uint8Array): Promise<void> {
    if (bytes.length > BACKUP_LIMITS.fileBytes || ++count > BACKUP_LIMITS.files) throw tooMuch();
    index.files[entry.filename] = await checksum(tools, bytes);
    zip.add(entry);
    entry.push(bytes, true);
    await flush();
  }

  await add(new ZipDeflate(BACKUP_RECORDS, { level: 1 }), strToU8(JSON.stringify(records)));
  for (const path of new Set(paths)) {
    // Photos and PDFs are compressed already.
    if ((await files.size(path)) !== null)
      await add(new ZipPassThrough(path), await files.read(path));
  }
  await add(new ZipDeflate(BACKUP_INDEX), strToU8(JSON.stringify(index)));
  zip.end();
  await flush();
}

/** A backup that a restore would refuse is worse than none. */
function tooMuch(): Refusal {
  return new Refusal('There is too much for one backup. Delete some large notes and try again.');
}
