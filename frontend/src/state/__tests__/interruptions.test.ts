import { randomInt, shuffled } from '@chalkpack/core/random';
import { seededRandom } from '@chalkpack/test/fakes/random';
import { addScan, openPhone } from '@chalkpack/test/fixtures/study/phone';
import { sweepAttachments } from '../attachmentFiles';
import { deleteNotes, writeNote } from '../notes';
import { addSubject, deleteSubject, moveSubject } from '../subjects';
import { setUpTimer, startTimer } from '../timer';

let backup;
beforeAll(async () => {
  const other = await openPhone();
  for (const text of ['first scan', 'second scan']) await addScan(other, other.services, text);
  backup = await other.backUp();
});

const firstSubject = (phone) => phone.records().subjects[0].id;
const STEPS = [
  (phone) => phone.dispatch(addSubject('Music')),
  (phone) => phone.dispatch(moveSubject(3, 0)),
  (phone) => phone.dispatch(deleteSubject(firstSubject(phone))),
  (phone) =>
    phone.dispatch(
      writeNote([], firstSubject(phone), { title: 'Long', body: 'word '.repeat(4100) }),
    ),
  (phone) => phone.dispatch(deleteNotes([phone.records().notes[0]?.id])),
  (phone) => phone.dispatch(setUpTimer({ subjectId: firstSubject(phone) })),
  (phone) => phone.dispatch(startTimer()),
  (phone) => addScan(phone, phone.services, 'a worksheet'),
  (phone) => phone.restore(backup),
];

/** Breaks off, part of the way through, each write of which `isBroken` says so. */
function breakWrites({ disk, files }, random, isBroken) {
  const { write, remove } = files;
  const failure = () => Promise.reject(new Error('disk I/O error'));
  disk.beforeWrite = (statements) => {
    if (isBroken()) statements.splice(randomInt(random, 0, statements.length), 0, { sql: 'CUT' });
  };
  files.write = (path, bytes) =>
    isBroken() ? write(path, bytes.slice(0, 3)).then(failure) : write(path, bytes);
  files.remove = (path) => (isBroken() ? failure() : remove(path));
}

/** Takes the steps in a seeded order, reopens, and checks. Gives the number of writes tried. */
async function liveAndReopen(seed, { brokenWrite, dies }) {
  const random = seededRandom(seed);
  const phone = await openPhone();
  await addScan(phone, phone.services, 'an old photo');
  await phone.saved();
  let writes = 0;
  breakWrites(
    phone.services,
    random,
    () => ++writes === brokenWrite || (dies && writes > brokenWrite),
  );

  // The last state that was reported as saved, and each one since.
  let allowed = [phone.records()];
  for (const step of shuffled(random, STEPS)) {
    try {
      await step(phone);
      await phone.dispatch(sweepAttachments());
      await phone.saved();
      allowed = [phone.records()];
    } catch (error) {
      expect(String(error)).toMatch(/disk I\/O|CUT/);
      allowed.push(phone.records());
      if (dies) break;
    }
  }
  phone.kill();

  const reopened = await openPhone(phone.services);
  reopened.kill();
  expect(allowed).toContainEqual(reopened.records());
  for (const { localPath, extractedText } of reopened.records().attachments) {
    expect(Buffer.from(await phone.services.files.read(localPath)).toString()).toBe(extractedText);
  }
  phone.services.disk.records.close();
  return writes;
}

describe.each([1, 2, 3, 4])('seed %i', (seed) => {
  test.each([
    ['fails once', false],
    ['is cut off', true],
  ])('whichever write %s, the app reopens to a whole state', async (_name, dies) => {
    const writes = await liveAndReopen(seed, { brokenWrite: Infinity });
    expect(writes).toBeGreaterThan(STEPS.length);
    for (let brokenWrite = 1; brokenWrite <= writes; brokenWrite++) {
      await liveAndReopen(seed, { brokenWrite, dies });
    }
  });
});
