import { Refusal } from '@chalkpack/core/refusal';
import { BACKUP_INDEX, BACKUP_RECORDS } from '@chalkpack/schemas/backup';
import { pickedFile } from '@chalkpack/test/fakes/services';
import { addScan, openPhone } from '@chalkpack/test/fixtures/study/phone';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { hash } from 'node:crypto';
import { checkBackup } from '../backup';
import { commit, put } from '../records';
import { changeSettings } from '../settings';

/** With the marks that end a file in a zip, as any photo may have. */
const PICTURE = 'cell PK\x07\x08 PK\x03\x04 PK\x05\x06 wall';
let old;
let zip;
let phone;

beforeAll(async () => {
  old = await openPhone();
  old.dispatch(changeSettings({ theme: 'dark', packVersion: 'old', setupSeen: false }));
  old.dispatch(commit(put('packRequests', { id: 'library.db' })));
  await addScan(old, old.services, PICTURE);
  zip = await old.backUp();
});
beforeEach(async () => {
  phone = await openPhone();
  phone.dispatch(changeSettings({ setupSeen: true }));
  await addScan(phone, phone.services, 'mine');
});
afterEach(() => phone.kill());

/** The backup with a change, and a checksum that agrees with its records. */
function edited(change) {
  const files = unzipSync(zip);
  const [index, records] = [BACKUP_INDEX, BACKUP_RECORDS].map((name) =>
    JSON.parse(strFromU8(files[name])),
  );
  change({ index, records, files, picture: records.attachments[0].localPath });
  files[BACKUP_RECORDS] = strToU8(JSON.stringify(records));
  index.files[BACKUP_RECORDS] = hash('sha256', files[BACKUP_RECORDS]);
  return zipSync({ ...files, [BACKUP_INDEX]: strToU8(JSON.stringify(index)) });
}

function claimingToUnpackTo(size) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf(BACKUP_RECORDS) - 22);
  return bytes;
}

test('another phone gets all the work, and keeps what is its own', async () => {
  const { installId } = phone.records().settings[0];
  await phone.restore(zip);
  const restored = (await openPhone(phone.services)).records();
  const { subjects, notes } = old.records();
  expect(restored).toMatchObject({
    subjects,
    notes,
    packRequests: [],
    settings: [{ theme: 'dark', installId, packVersion: null, setupSeen: true }],
  });
  expect(strFromU8(await phone.services.files.read(restored.attachments[0].localPath))).toBe(
    PICTURE,
  );
});

test('restored records are in the backup’s order at the next launch too', async () => {
  await phone.restore(edited(({ records }) => records.subjects.reverse().splice(2, 1)));
  await phone.restore(zip);
  expect((await openPhone(phone.services)).records().subjects).toEqual(old.records().subjects);
});

test('a backup still opens after being unzipped and zipped again', async () => {
  await phone.restore(
    zipSync({ __MACOSX: { [`._${BACKUP_INDEX}`]: strToU8('x') }, copy: unzipSync(zip) }),
  );
  expect(phone.records().notes).toEqual(old.records().notes);
});

test('a lost file does not stop the rest from being backed up', async () => {
  phone.services.disk.contents.clear();
  await phone.restore(await phone.backUp());
  expect(phone.records().notes).toMatchObject([{ title: 'mine' }]);
});

test.each([
  ['an empty file', () => new Uint8Array(), 'not a Chalkpack backup'],
  ['a text file', () => strToU8('first_name,last_name\n'.repeat(9)), 'not a Chalkpack backup'],
  ['another zip', () => zipSync({ 'notes.txt': strToU8('hi') }), 'not a Chalkpack backup'],
  ['half a backup', () => zip.slice(0, zip.length / 2), 'damaged'],
  ['a changed picture', () => edited(({ files, picture }) => files[picture][0]++), 'damaged'],
  ['a missing picture', () => edited(({ files, picture }) => delete files[picture]), 'damaged'],
  ['a bad record', () => edited(({ records }) => (records.notes[0].body = 7)), 'damaged'],
  ['no settings', () => edited(({ records }) => delete records.settings), 'damaged'],
  [
    'a path out of its folder',
    () => edited(({ records }) => (records.attachments[0].localPath = 'attachments/../records.db')),
    'damaged',
  ],
  [
    'a newer format',
    () => edited(({ index }) => Object.assign(index, { format: 99, createdAt: 0 })),
    'newer Chalkpack',
  ],
  ['a file that unpacks to 1 GB', () => claimingToUnpackTo(1e9), 'too big'],
])('%s is refused, and nothing changes', async (_name, make, message) => {
  const before = phone.records();
  await expect(phone.restore(make())).rejects.toThrow(message);
  expect(phone.records()).toBe(before);
  expect(phone.services.disk.contents.size).toBe(1);
});

test('an oversized file is refused unread', async () => {
  const file = { size: 3e9, readPart: jest.fn() };
  await expect(phone.dispatch(checkBackup(file))).rejects.toThrow('too big');
  expect(file.readPart).not.toHaveBeenCalled();
});

test('a changed byte is either refused or harmless', async () => {
  const check = (bytes) => phone.dispatch(checkBackup(pickedFile('backup.zip', bytes)));
  const { records } = await check(zip);
  await fc.assert(
    fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (place, byte) => {
      const outcome = await check(zip.with(place, byte)).catch((error) => error);
      if (outcome instanceof Refusal) return;
      expect(outcome.records).toEqual(records);
      expect(strFromU8(await outcome.files.get(records.attachments[0].localPath).read())).toBe(
        PICTURE,
      );
    }),
    { seed: 4, numRuns: 400 },
  );
});

test('on a full disk neither a backup nor a restore leaves anything behind', async () => {
  const { disk } = phone.services;
  disk.capacity = disk.used + 100;
  await expect(phone.backUp()).rejects.toThrow('no space');
  disk.capacity = disk.used + 5;
  await expect(phone.restore(zip)).rejects.toThrow('Storage full.');
  expect(disk.contents.size).toBe(1);
  expect(phone.records().notes).toMatchObject([{ title: 'mine' }]);
});
