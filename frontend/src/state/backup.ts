import { BadBackup, readBackup, type Backup } from '@chalkpack/core/backup/read';
import { writeBackup } from '@chalkpack/core/backup/write';
import type { ZipSource } from '@chalkpack/core/backup/zipEntries';
import { Refusal, STORAGE_FULL } from '@chalkpack/core/refusal';
import { dayOf } from '@chalkpack/core/text/days';
import { userCollections, type Records } from '@chalkpack/schemas/records/collections';
import { removeUnusedFiles } from './attachmentFiles';
import { replaceCollections } from './records';
import { formatVersion, upgrade } from './saving/format';
import { selectSettings } from './settings';
import type { Thunk } from './store';

const FOLDER = 'backup';

export type UserRecords = Pick<Records, keyof typeof userCollections>;

export interface CheckedBackup extends Pick<Backup, 'createdAt' | 'files'> {
  records: UserRecords;
}

function userRecords(records: Records): UserRecords {
  const own = Object.entries(records).filter(([name]) => Object.hasOwn(userCollections, name));
  return Object.fromEntries(own) as UserRecords;
}

/** The app that a backup is shared with may go on reading it, so it is cleared only later. */
export function clearSharedBackups(): Thunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { files } }) => {
    for (const path of await files.list(FOLDER)) await files.remove(path);
  };
}

export function shareBackup(): Thunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const now = services.now();
    const records = userRecords(getState().records);
    const target = `${FOLDER}/chalkpack-backup-${dayOf(now)}.zip`;
    await dispatch(clearSharedBackups());
    try {
      await writeBackup(services, target, {
        format: formatVersion(),
        createdAt: now.toISOString(),
        records,
        paths: records.attachments.map(({ localPath }) => localPath),
      });
    } catch (error) {
      await dispatch(clearSharedBackups());
      throw error;
    }
    await services.shareStoredFile(target, 'application/zip');
  };
}

/** Checks the whole file, down to each record, and changes nothing. */
export function checkBackup(file: ZipSource): Thunk<Promise<CheckedBackup>> {
  return async (_dispatch, _getState, { services }) => {
    const backup = await readBackup(services, file, formatVersion());
    const { records, unreadable } = upgrade(backup.records, backup.format);
    if (unreadable.length > 0 || records.settings.length === 0) throw new BadBackup('damaged');
    return { ...backup, records: userRecords(records) };
  };
}

/**
 * Replaces all of the user's work, or none of it. The files go in first, under new names, so the
 * one transaction that swaps the records is the only step that changes what the user has.
 */
export function restoreBackup({ records, files }: CheckedBackup): Thunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const needed = [...files.values()].reduce((sum, { size }) => sum + size, 0);
    if (needed > ((await services.files.freeSpace()) ?? Infinity)) throw new Refusal(STORAGE_FULL);

    const newPaths = new Map<string, string>();
    try {
      for (const { localPath } of records.attachments) {
        const file = files.get(localPath);
        if (!file || newPaths.has(localPath)) continue;
        const path = `attachments/${services.newId()}${/\.\w+$/.exec(localPath)?.[0] ?? ''}`;
        newPaths.set(localPath, path);
        await services.files.write(path, await file.read());
      }
      const attachments = records.attachments.map((attachment) => ({
        ...attachment,
        localPath: newPaths.get(attachment.localPath) ?? attachment.localPath,
      }));
      await dispatch(swapRecords({ ...records, attachments }));
    } catch (error) {
      await dispatch(removeUnusedFiles([...newPaths.values()])).catch(() => {});
      throw error;
    }
  };
}

function swapRecords(records: UserRecords): Thunk<Promise<void>> {
  return async (dispatch, getState, { saved }) => {
    const before = userRecords(getState().records);
    const { installId, packVersion, setupSeen, lastTab } = selectSettings(getState());
    const settings = [{ ...records.settings[0]!, installId, packVersion, setupSeen, lastTab }];
    dispatch(replaceCollections({ ...records, settings }));
    try {
      await saved();
    } catch (error) {
      dispatch(replaceCollections(before));
      throw error;
    }
  };
}
