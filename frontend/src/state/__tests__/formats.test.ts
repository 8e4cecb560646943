import { COLLECTION_NAMES, userCollections } from '@chalkpack/schemas/records/collections';
import { formatFolder, openPhoneInFormat } from '@chalkpack/test/fixtures/study/formats';
import { openPhone } from '@chalkpack/test/fixtures/study/phone';
import { readFileSync } from 'node:fs';
import { formatVersion, upgrade } from '../saving/format';

const VERSIONS = Array.from({ length: formatVersion() }, (_, index) => index + 1);

async function restoredFrom(version) {
  const phone = await openPhone();
  await phone.restore(readFileSync(`${formatFolder(version)}/backup.zip`));
  return phone;
}

test.each(VERSIONS)('a records file in format %i opens with nothing set aside', async (version) => {
  const phone = await openPhoneInFormat(version);
  await phone.saved();
  expect(phone.services.disk.records.all('SELECT * FROM set_aside')).toEqual([]);
  expect(phone.records().notes).toMatchObject([{ title: 'Leaves 🌿' }]);
});

test.each(VERSIONS)('a backup in format %i restores, with its file', async (version) => {
  const phone = await restoredFrom(version);
  const bytes = await phone.services.files.read(phone.records().attachments[0].localPath);
  expect(Buffer.from(bytes).toString()).toBe('Leaves take in CO₂.');
});

test('the newest fixtures hold a record of every collection', async () => {
  const emptyIn = (phone, names) => names.filter((name) => phone.records()[name].length === 0);
  expect(emptyIn(await openPhoneInFormat(formatVersion()), COLLECTION_NAMES)).toEqual([]);
  expect(emptyIn(await restoredFrom(formatVersion()), Object.keys(userCollections))).toEqual([]);
});

test('records from outside are tidied, and the app’s own are still checked', async () => {
  const [math] = (await openPhone()).records().subjects;
  const outside = { subjects: [{ ...math, name: ' Math ', extra: 1 }] };
  expect(upgrade(outside, formatVersion()).records.subjects).toEqual([math]);

  const own = { subjects: [{ ...math, position: 'first' }, math, math] };
  const { records, unreadable } = upgrade(own, formatVersion(), { areTidy: true });
  expect([records.subjects, unreadable.length]).toEqual([[math], 2]);
});
