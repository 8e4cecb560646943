import { newTask } from '@chalkpack/core/planner/times';
import { focusMinutes, hoursAndMinutes, loggedIn } from '@chalkpack/core/timer/log';
import { clockFace, msLeft } from '@chalkpack/core/timer/session';
import { collections } from '@chalkpack/schemas/records/collections';
import { addScan, openPhone } from '@chalkpack/test/fixtures/study/phone';
import { syncAlerts } from '../alerts';
import { removeUnusedFiles, sweepAttachments } from '../attachmentFiles';
import { recordCrash, reportText } from '../crashes';
import { deleteNotes, dropIfBlank, writeNote } from '../notes';
import { commit, put } from '../records';
import { changeSettings } from '../settings';
import {
  addSubject,
  adoptStrayNotes,
  deleteSubject,
  moveSubject,
  renameSubject,
  selectSubjects,
} from '../subjects';
import { pauseTimer, resetTimer, selectTimer, settleTimer, setUpTimer, startTimer } from '../timer';

const START = new Date(2027, 0, 8, 16);
let phone;
let math;

beforeEach(async () => {
  phone = await openPhone();
  math = phone.records().subjects[0];
  atMinute(0);
});
afterEach(() => phone.kill());

function atMinute(minute, thunk) {
  phone.services.now = () => new Date(START.getTime() + minute * 60_000);
  if (thunk) phone.dispatch(thunk);
}

async function relaunch(damage = '') {
  await phone.saved();
  phone.kill();
  phone.services.disk.records.exec(damage);
  phone = await openPhone(phone.services);
}

describe('subjects', () => {
  test('names are unique ignoring case and outer spaces, but not accents', () => {
    expect(() => phone.dispatch(renameSubject(math, '  SCIENCE '))).toThrow('already have');
    phone.dispatch(renameSubject(math, 'MATH'));
    for (const name of ['Año', ' an\u0303o', 'Ano']) phone.dispatch(addSubject(name));
    phone.dispatch(moveSubject(7, 1));
    expect(
      selectSubjects(phone.getState())
        .map(({ name }) => name)
        .join(),
    ).toBe('MATH,Ano,English,Science,Social Studies,Languages,Arts,Año');
  });

  test('deleting one takes its notes, and leaves other records with no subject', async () => {
    await addScan(phone, phone.services, 'worksheet');
    const task = { ...newTask(phone.services.newId(), START), title: 'Sums', subjectId: math.id };
    phone.dispatch(commit(put('plannerItems', task)));
    phone.dispatch(setUpTimer({ subjectId: math.id }));
    phone.dispatch(deleteSubject(math.id));
    await relaunch();
    expect(JSON.stringify(phone.records())).not.toContain(math.id);
    expect(phone.records()).toMatchObject({
      notes: [],
      attachments: [],
      plannerItems: [{ title: 'Sums' }],
    });
  });

  test('only a note needs a subject', () => {
    const needing = Object.entries(collections).filter(
      ([, { shape }]) => shape?.subjectId?.safeParse(null).success === false,
    );
    expect(needing.map(([name]) => name)).toEqual(['notes']);
  });

  test('notes and files outlive damage to the records that lead to them', async () => {
    const { localPath } = await addScan(phone, phone.services, 'worksheet');
    await relaunch(
      `UPDATE records SET json = '{' WHERE id = '${math.id}' OR collection = 'attachments'`,
    );
    phone.dispatch(adoptStrayNotes());
    await phone.dispatch(sweepAttachments());
    const { subjects, notes } = phone.records();
    expect(subjects.at(-1)).toMatchObject({ id: notes[0].subjectId, name: 'Recovered notes' });
    expect(phone.services.disk.contents.has(localPath)).toBe(true);
  });
});

describe('notes', () => {
  test('a long paste runs on into more notes, which go again when it is shortened', () => {
    const write = (ids, body) => phone.dispatch(writeNote(ids, math.id, { title: 'Essay', body }));
    const ids = write([phone.services.newId()], 'word '.repeat(9000));
    expect(write(ids, 'word '.repeat(9001))).toEqual(ids);
    expect(phone.records().notes).toHaveLength(3);
    write(ids, 'short');
    expect(phone.records().notes).toMatchObject([{ id: ids[0], title: 'Essay', body: 'short' }]);
  });

  test('a blank note is dropped, unless it holds a picture', async () => {
    const { noteId } = await addScan(phone, phone.services, '');
    const [blank] = phone.dispatch(writeNote([], math.id, { title: '', body: ' \n' }));
    for (const id of [noteId, blank]) phone.dispatch(dropIfBlank(id));
    expect(phone.records().notes).toMatchObject([{ id: noteId }]);
  });

  test('a file goes only once its deletion is saved and not undone', async () => {
    const { disk } = phone.services;
    const { noteId, localPath } = await addScan(phone, phone.services, 'worksheet');
    const undo = phone.dispatch(deleteNotes([noteId]));
    const removing = phone.dispatch(removeUnusedFiles([localPath]));
    undo();
    await removing;
    await phone.saved();

    disk.beforeWrite = () => Promise.reject(new Error('disk I/O error'));
    phone.dispatch(deleteNotes([noteId]));
    await expect(phone.dispatch(removeUnusedFiles([localPath]))).rejects.toThrow('disk I/O');
    expect(disk.contents.size).toBe(1);

    disk.beforeWrite = () => {};
    await relaunch();
    await phone.dispatch(sweepAttachments());
    expect(disk.contents.size).toBe(0);
  });
});

describe('timer', () => {
  const logged = () => loggedIn(phone.records().timerSessions, START, 1);
  function face() {
    const timer = selectTimer(phone.getState());
    return `${timer.state} ${clockFace(msLeft(timer, phone.services.now()))}`;
  }
  async function alertMinutes() {
    await phone.dispatch(syncAlerts());
    return [...phone.services.alerts.waiting.values()].map(({ at }) => (at - START) / 60_000);
  }
  beforeEach(() => {
    phone.dispatch(setUpTimer({ subjectId: math.id, focusMin: 5, breakMin: 2 }));
    phone.dispatch(startTimer());
  });

  test('killed at minute 2 of 5, it logs one period however often it is reopened', async () => {
    for (const [minute, expected] of [
      [2, 'running 3:00'],
      [6, 'break 1:00'],
      [6, 'break 1:00'],
      [5000, 'done 0:00'],
    ]) {
      await relaunch();
      atMinute(minute, settleTimer());
      expect(face()).toBe(expected);
    }
    const completedAt = new Date(2027, 0, 8, 16, 5).toISOString();
    expect(logged()).toMatchObject([{ subjectId: math.id, completedAt }]);
  });

  test('a pause holds the time left, and the alerts follow', async () => {
    await phone.services.alerts.ask();
    expect(await alertMinutes()).toEqual([5, 7]);
    atMinute(1.5, pauseTimer());
    expect(await alertMinutes()).toEqual([]);
    atMinute(100, settleTimer());
    expect(face()).toBe('paused 3:30');
    atMinute(100, startTimer());
    atMinute(101, startTimer());
    expect(await alertMinutes()).toEqual([103.5, 105.5]);
    atMinute(102, resetTimer());
    expect([face(), logged(), await alertMinutes()]).toEqual(['idle 5:00', [], []]);
  });

  test('a tap that comes just after the end does not lose the period', () => {
    atMinute(5, pauseTimer());
    expect(face()).toBe('break 2:00');
    atMinute(10, setUpTimer({ focusMin: 60 }));
    atMinute(10, startTimer());
    atMinute(70, resetTimer());
    expect([face(), hoursAndMinutes(focusMinutes(logged()))]).toEqual(['idle 60:00', '1 h 5 min']);
  });

  test('setting the clock back never leaves more than a whole period', () => {
    atMinute(-60, settleTimer());
    atMinute(-59, settleTimer());
    expect(face()).toBe('running 4:00');
  });
});

test('crash reports are opt-in, hold no user text, and stop at 20', async () => {
  const error = new TypeError('Cannot read "my secret\n    at secret (secret.txt:1:2)\n"');
  error.stack = `TypeError: ${error.message}
    at NoteRow (address at /data/secret/index.android.bundle:1:234)
    at http://localhost:8081/index.bundle?platform=web&root=a/secret:5:6
    at map (native)`;
  await phone.dispatch(recordCrash(error, 'Note'));
  expect(phone.records().crashReports).toEqual([]);

  phone.dispatch(changeSettings({ crashReports: true }));
  for (let count = 0; count < 25; count++) await phone.dispatch(recordCrash('secret', null));
  await phone.dispatch(recordCrash(error, 'Note'));
  const reports = phone.records().crashReports;
  expect(reports).toHaveLength(20);
  expect(JSON.stringify(reports)).not.toContain('secret');
  expect(reportText(reports.at(-1))).toContain(
    'TypeError on the Note screen\nat NoteRow (index.android.bundle:1:234)\nat anonymous (index.bundle:5:6)',
  );
});
