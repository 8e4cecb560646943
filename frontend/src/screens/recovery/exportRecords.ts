import type { Services } from '../../services/services';

/** Shares the records file as it is, so that someone can mend it. */
export async function exportRecords({ databases, shareFile }: Services): Promise<void> {
  const bytes = await databases.exportRecords();
  await shareFile({ name: 'chalkpack-records.db', mimeType: 'application/vnd.sqlite3', bytes });
}
