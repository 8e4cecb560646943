import { fakeLibrary } from '@chalkpack/test/fakes/library';
import { pickedFile } from '@chalkpack/test/fakes/services';
import { press, renderApp, stored, type } from '@chalkpack/test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareBackup } from '../state/backup';
import { saveClass } from '../state/teacher/classes';

const pack = fakeLibrary();

const openTab = (name: string) => act(async () => fireEvent.press(screen.getByLabelText(name)));

/** A busy phone hands over both events before it draws again. */
const twice = (event: () => void) => act(async () => [event(), event()]);

async function pressTwice(name: string) {
  const control = await screen.findByRole('button', { name });
  await twice(() => fireEvent.press(control));
}

const expectStored = (services, records: object) =>
  waitFor(async () => expect(await stored(services)).toMatchObject(records), { timeout: 5000 });

test('a double tap saves an answer once', async () => {
  const services = await renderApp({ pack });
  await press('What is photosynthesis?');
  await press('Save');
  await pressTwice('Science');
  await expectStored(services, { notes: [{ title: 'What is photosynthesis?' }] });
});

test('a double tap, or Enter twice, adds each student once', async () => {
  const services = await renderApp({ settings: { lastTab: 'MoreTab', teacherMode: true } });
  services.pickFile = async () =>
    pickedFile('class.csv', Buffer.from('first_name,last_name\nAda,Eze\nAda,Eze'));
  await press('Teacher Tools');
  await press('Add a class');
  await type('Class name', 'Biology');
  await pressTwice('Save class');

  await press('Import a roster');
  await press('Choose a file');
  await pressTwice('Add 1 student');
  await pressTwice(/^Add.* anyway/);
  await pressTwice('Done');

  await press('Add a student');
  await type('First name', 'Bo');
  await type('Last name', 'Chen');
  const last = screen.getByLabelText(/^Student number/);
  await twice(() => fireEvent(last, 'submitEditing'));
  await expectStored(services, {
    classes: [{ name: 'Biology' }],
    students: ['Ada', 'Ada', 'Bo'].map((firstName) => ({ firstName })),
  });
});

test('a key counts both of two quick taps', async () => {
  await renderApp({ settings: { lastTab: 'MathTab' } });
  await press(/^Calculator/);
  await pressTwice('7');
  expect(screen.getByLabelText('Calculation')).toHaveDisplayValue('77');
});

test('a restore closes a form in another tab, whose class the backup does not have', async () => {
  const services = await renderApp({
    settings: { lastTab: 'MoreTab', teacherMode: true },
    async prepare({ dispatch }, { newId }) {
      await dispatch(shareBackup());
      dispatch(saveClass({ id: newId(), name: 'Biology', section: '' }));
    },
  });
  services.pickFile = async () => pickedFile('backup.zip', services.outbox.files[0].bytes);
  for (const name of ['Teacher Tools', /^Biology/, 'Add a student']) await press(name);
  await type('First name', 'Bo');

  await openTab('Ask');
  for (const name of ['Open Settings', 'Restore a backup', 'Restore']) await press(name);
  await screen.findByText('Your backup is restored');

  await openTab('More');
  expect(screen.queryByLabelText('First name')).not.toBeOnTheScreen();
  await press('Teacher Tools');
  expect(await screen.findByText('No classes yet')).toBeOnTheScreen();
});

test('a pack that arrives does not send an answered question again', async () => {
  const services = await renderApp({ settings: { onlineAnswers: true } });
  services.disk.pack = pack;
  await services.packSource.publish({ 'library.db': new Uint8Array(9) });
  await type('Your question', 'What is photosynthesis?');
  await press('Send question');
  await screen.findByText(/This answer came from the service/);

  await openTab('More');
  for (const name of [/^Settings/, /^Knowledge pack/, /^Download/]) await press(name);
  await screen.findByText('You have the newest pack.');
  await openTab('Ask');
  expect(await screen.findByText(/This answer came from the service/)).toBeOnTheScreen();
  expect(services.answerRequests).toHaveLength(1);
});
