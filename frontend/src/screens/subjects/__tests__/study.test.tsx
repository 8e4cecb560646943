import { fakeServices, pickedFile } from '@chalkpack/test/fakes/services';
import { addScan } from '@chalkpack/test/fixtures/study/phone';
import { press, renderApp, stored, type } from '@chalkpack/test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

const friday = (hour, minute = 0) => new Date(2027, 0, 8, hour, minute);
const pick = (label, date) =>
  act(async () => fireEvent(screen.getByLabelText(label), 'pick', date));
const expectStored = (services, records) =>
  waitFor(async () => expect(await stored(services)).toMatchObject(records));
const expectAlerts = ({ alerts }, times) =>
  waitFor(() => expect([...alerts.waiting.values()].map(({ at }) => at)).toEqual(times));

function open(lastTab, { prepare, ...changes } = {}) {
  const services = Object.assign(fakeServices(), { now: () => friday(12) }, changes);
  return renderApp({ services, settings: { lastTab }, prepare });
}

test('subjects are added, moved, renamed and deleted with buttons alone', async () => {
  const services = await open('SubjectsTab');
  await press('Add subject');
  await type('Subject name', ' math ');
  await press('Save');
  await screen.findByText('You already have a subject with that name.');
  await type('Subject name', 'Drama');
  await press('Save');
  await press('Options for Drama');
  await press('Move to top');
  await press(/^Drama/);
  await press('Options for Drama');
  await press('Rename');
  await type('Subject name', 'Theatre');
  await press('Save');
  await expectStored(services, { subjects: { 6: { name: 'Theatre', position: 0 } } });

  await press('Options for Theatre');
  await press('Delete');
  await press('Delete');
  await screen.findByText('6 subjects · 0 notes');
});

test('a note is saved on leaving the app or the screen, and can be moved and found', async () => {
  const services = await open('SubjectsTab');
  await press('Science');
  await press('New note');
  await type('Title', 'Primes');
  await type('Note', 'Two');
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, hear]) => hear('background')),
  );
  expect((await stored(services)).notes).toMatchObject([{ title: 'Primes', body: 'Two' }]);

  await press('Move from Science');
  await press('New subject');
  await type('Subject name', 'Numbers');
  await press('Save');
  await type('Note', 'Two, three');
  await type('Note', 'Two, three, five');
  await press('Back');
  await screen.findByRole('button', { name: 'Write a note' });
  await press('Back');
  await type('Search your notes', 'FIVE');
  await screen.findByText('Numbers · Edited today');
});

test('Undo brings back an imported note with its picture, which goes once Undo has passed', async () => {
  const services = await open('SubjectsTab', {
    prepare: (store, phone) => addScan(store, phone, 'Worksheet'),
  });
  await press('1 note');
  await press('Imported 1', 'radio');
  await press(/^Worksheet/);
  await press('Delete note');
  await expectStored(services, { notes: [], attachments: [] });
  await press('Undo');
  await press(/^Worksheet/);
  await press(/^Picture/);
  await press('Share');
  expect(Buffer.from(services.outbox.files[0].bytes).toString()).toBe('Worksheet');

  await press('Back');
  await press('Delete note');
  await waitFor(() => expect(services.disk.contents.size).toBe(0));
});

test('a block is planned with a reminder, starts the timer, and takes its reminder when it goes', async () => {
  const services = await open('MoreTab');
  await press(/^Planner/);
  await press('Add to planner');
  await press('Study block', 'radio');
  await type('Title', 'Fractions');
  await pick('End time', friday(15));
  await screen.findByText(/The end must come after the start/);
  await pick('Start time', friday(14, 50));
  await press(/^Subject:/);
  await press('Science');
  await press(/^Reminder:/);
  await press('10 minutes before');
  await press('Back');
  await press('Keep editing');
  await press('Save');
  await expectAlerts(services, [friday(14, 40)]);

  await press('Start timer for Fractions');
  await expectAlerts(services, [friday(14, 40), friday(12, 10), friday(12, 15)]);
  services.now = () => friday(12, 11);
  await screen.findByText('1 focus period · 10 min');
  await press('Reset');
  await press('Increase focus');
  await screen.findByLabelText('Ready, 15:00 left');

  await press('Back');
  await press(/^Fractions/);
  await press('Delete');
  await act(async () => fireEvent.press(screen.getByText('Delete')));
  await screen.findByText('Nothing planned');
  await expectAlerts(services, []);
});

test('a restore says what is wrong with a file, or what is in it', async () => {
  const services = await open('MoreTab', {
    pickFile: async () => pickedFile('a.txt', Buffer.from('hello')),
  });
  await press(/^Settings/);
  await press('Back up my work');
  await press('Restore a backup');
  await screen.findByText(/not a Chalkpack backup/);
  await press('OK');

  await press('Dark', 'radio');
  await expectStored(services, { settings: [{ theme: 'dark' }] });
  const [{ name, bytes }] = services.outbox.files;
  expect(name).toBe('chalkpack-backup-2027-01-08.zip');
  services.pickFile = async () => pickedFile(name, bytes);
  await press('Restore a backup');
  expect(await screen.findAllByText('6 subjects, 0 notes')).toHaveLength(2);
  await press('Restore');
  await expectStored(services, { settings: [{ theme: 'system' }] });
});

test('a broken screen leaves the others usable, and its report can be read and shared', async () => {
  const services = await open('MoreTab', {
    DateTimeInput() {
      throw new RangeError('my diary');
    },
  });
  await press(/^Settings/);
  await press(/^Crash reports/, 'switch');
  await act(() => services.throwUncaught(new TypeError('my diary')));
  await press('Back');
  await press(/^Planner/);
  await press('Add to planner');
  await screen.findByText('This screen stopped working');
  await press('Back');
  await press('Back');

  await press(/^Settings/);
  await press('2 reports');
  await press(/RangeError/);
  await press('Share report');
  expect(services.outbox.texts[0]).toMatch(
    /Test phone, Android 14.*RangeError on the PlannerItem screen/s,
  );
  expect(services.outbox.texts[0]).not.toContain('diary');
  await press('Back');
  await press('Delete all');
  await press('Delete');
  await screen.findByText('No crash reports');
});
