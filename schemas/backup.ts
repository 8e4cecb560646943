import { z } from 'zod';
import { instant } from './records/fields';

export const BACKUP_INDEX = 'chalkpack-backup.json';
export const BACKUP_RECORDS = 'chalkpack-records.json';

/** One file at a time is held in memory. The other two keep a backup an ordinary, 32-bit zip. */
export const BACKUP_LIMITS = { bytes: 2e9, fileBytes: 128e6, files: 60_000 };

/** The part of the index that no later format may change. */
export const backupStamp = z.object({ app: z.literal('chalkpack'), format: z.int().min(1) });

export const backupIndex = backupStamp.extend({
  createdAt: instant,
  /** The SHA-256 of every other file in the zip, by its path. */
  files: z.record(z.string(), z.hash('sha256')),
});
export type BackupIndex = z.infer<typeof backupIndex>;

/** By collection. Each record is checked later, once it has been brought up to date. */
export const backupRecords = z.record(z.string(), z.array(z.unknown()));
