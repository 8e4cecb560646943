import {
  BACKUP_INDEX,
  BACKUP_LIMITS,
  BACKUP_RECORDS,
  backupIndex,
  backupRecords,
  backupStamp,
} from '@chalkpack/schemas/backup';
import { strFromU8 } from 'fflate';
import { Refusal } from '../refusal';
import { checksum, type BackupTools } from './write';
import { firstEntryIs, zipEntries, type ZipEntry, type ZipSource } from './zipEntries';

const PROBLEMS = {
  foreign: 'This is not a Chalkpack backup. Look for a file whose name starts “chalkpack-backup”.',
  damaged: 'This backup is damaged. Copy it to the phone again, or try another one.',
  oversized: 'This file is too big to be a Chalkpack backup. Choose another one.',
  newer: 'This backup was made by a newer Chalkpack. Update the app to restore it.',
};

export class BadBackup extends Refusal {
  constructor(problem: keyof typeof PROBLEMS) {
    super(PROBLEMS[problem]);
  }
}

export interface Backup {
  format: number;
  createdAt: string;
  records: Record<string, unknown[]>;
  /** By path. Each read checks the file again. */
  files: Map<string, ZipEntry>;
}

/** Checks every file in a backup against its index, and writes nothing. */
export async function readBackup(
  tools: BackupTools,
  zip: ZipSource,
  newestFormat: number,
): Promise<Backup> {
  if (zip.size > BACKUP_LIMITS.bytes) throw new BadBackup('oversized');
  const entries = await zipEntries(zip).catch(() => new Map<string, ZipEntry>());
  const indexPath = [...entries.keys()].find((path) => path.split('/').pop() === BACKUP_INDEX);
  if (indexPath === undefined) {
    throw new BadBackup((await firstEntryIs(zip, BACKUP_RECORDS)) ? 'damaged' : 'foreign');
  }
  // A backup that was unzipped on a computer and zipped again has gained a folder.
  const folder = indexPath.slice(0, -BACKUP_INDEX.length);
  let unpacked = 0;

  function entryAt(path: string): ZipEntry {
    const entry = entries.get(folder + path);
    if (!entry || entry.packedSize > zip.size) throw new BadBackup('damaged');
    unpacked += entry.size;
    const tooBig = Math.max(entry.size, entry.packedSize) > BACKUP_LIMITS.fileBytes;
    // Of an honest backup, only the records grow when unpacked.
    if (tooBig || unpacked > BACKUP_LIMITS.bytes + BACKUP_LIMITS.fileBytes) {
      throw new BadBackup('oversized');
    }
    return entry;
  }

  try {
    const stated = await jsonIn(entryAt(BACKUP_INDEX));
    if (backupStamp.parse(stated).format > newestFormat) throw new BadBackup('newer');
    const { format, createdAt, files: hashes } = backupIndex.parse(stated);
    const files = new Map(
      Object.entries(hashes).map(([path, hash]) => [path, checked(tools, entryAt(path), hash)]),
    );
    const records = backupRecords.parse(await jsonIn(files.get(BACKUP_RECORDS)!));
    files.delete(BACKUP_RECORDS);
    for (const file of files.values()) await file.read();
    return { format, createdAt, records, files };
  } catch (error) {
    throw error instanceof BadBackup ? error : new BadBackup('damaged');
  }
}

function checked(tools: BackupTools, entry: ZipEntry, hash: string): ZipEntry {
  async function read(): Promise<Uint8Array> {
    const bytes = await entry.read();
    if ((await checksum(tools, bytes)) !== hash) throw new BadBackup('damaged');
    return bytes;
  }
  return { ...entry, read };
}

async function jsonIn(entry: ZipEntry): Promise<unknown> {
  return JSON.parse(strFromU8(await entry.read()));
}
