import { NEEDS_PASSWORD } from '@chalkpack/core/scan/pdf';
import { fakeServices, pickedFile } from '@chalkpack/test/fakes/services';
import { launch, press, renderApp, stored, type } from '@chalkpack/test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';
import { commit, put } from '../../../state/records';

const PDF = pickedFile('sheet.pdf', Buffer.from('%PDF-1.7'));

async function openScan(services = fakeServices()) {
  await renderApp({ services, settings: { lastTab: 'MoreTab' } });
  await press('Scan and import');
  return services;
}

const filesOf = (services) => [...services.disk.contents.keys()];

test('a photo outlasts a kill and a full disk, then becomes a note with its picture', async () => {
  const services = await openScan();
  services.scene.text = 'Cell walls\nPlants have then.';
  await press('Take photo');
  await type('Text', 'Cell walls\nPlants have them.');
  await waitFor(async () =>
    expect((await stored(services)).scanDrafts[0].parts[0]).toMatch('them'),
  );
  screen.unmount();

  await launch(services);
  await press('Scan and import');
  await press(/^Cell walls/);
  services.disk.capacity = services.disk.used;
  await press('Save as a note');
  await screen.findByText('Storage full.');
  services.disk.capacity = Infinity;
  await press('Save as a note');
  await press('Science');

  await waitFor(() => expect(filesOf(services)).toEqual([expect.stringMatching(/^attachments/)]));
  const { notes, attachments, scanDrafts } = await stored(services);
  expect(notes).toMatchObject([
    { title: 'Cell walls', body: 'Cell walls\nPlants have them.', source: 'scan' },
  ]);
  expect(attachments).toMatchObject([
    { noteId: notes[0].id, kind: 'image', localPath: filesOf(services)[0] },
  ]);
  expect(scanDrafts).toEqual([]);
});

test('a picture with no text is kept, and a long file becomes several notes', async () => {
  const services = await openScan();
  await press(/^Choose a photo/);
  await screen.findByText('No text found — try better light');
  expect(filesOf(services)).toHaveLength(1);
  await press('Retake');

  const text = 'word '.repeat(5000).trim();
  services.pickFile = async () => pickedFile('long.txt', Buffer.from(text));
  await press(/^Choose a file/);
  await press('Increase part');
  await type('Text', 'The end.');
  await press('Save as a note');
  await screen.findByText(/it will be 2 notes/);
  await press('English');
  await waitFor(async () => {
    expect((await stored(services)).notes.map(({ body }) => body)).toEqual([
      text.slice(0, 20_000),
      'The end.',
    ]);
  });
});

test('a cancelled or refused file leaves nothing behind', async () => {
  const services = await openScan();
  services.pickFile = async () => PDF;
  services.scene.pdfPages = ['', '', ''];
  let finishPage;
  services.textRecognizer.recognize = jest.fn(
    () => new Promise((resolve) => (finishPage = resolve)),
  );
  await press(/^Choose a file/);
  await screen.findByText('Page 1 of 3');
  await press('Cancel');
  await act(async () => finishPage([]));
  expect(services.textRecognizer.recognize).toHaveBeenCalledTimes(1);

  services.openPdf = () => Promise.reject(new Error(NEEDS_PASSWORD));
  await press(/^Choose a file/);
  await screen.findByText(/locked with a password/);
  await press('Try another');

  services.pickPhoto = async () => ({ ...PDF, name: 'huge.jpg', size: 25e6 });
  await press(/^Choose a photo/);
  await screen.findByText(/over 20 MB/);
  await waitFor(() => expect(filesOf(services)).toEqual([]));
  expect((await stored(services)).scanDrafts).toEqual([]);
  expect(services.wakeLocks.size).toBe(0);
});

test('the camera on Ask fills the field with one corrected question of a worksheet', async () => {
  const services = await renderApp();
  services.scene.text = 'Quiz\n1. What is a cell?\n2. What is an atorn?';
  await press('Scan a question');
  await press('Take photo');
  await press(/^Question 2/);
  await type('Question text', 'What is an atom?');
  await press('Send to Ask');
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('What is an atom?');
  await waitFor(async () =>
    expect((await stored(services)).scanDrafts[0].parts[0]).toMatch('2. What is an atom?'),
  );
});

test('voice fills the field only when it hears words, and a denied input hides until it is allowed', async () => {
  const voice = { id: 'voice.bin', sha256: 'test', path: 'pack/voice', size: 1 };
  const services = await renderApp({
    prepare: (store) => store.dispatch(commit(put('packFiles', voice))),
  });
  const { speechInput, microphonePermission } = services;

  microphonePermission.agrees = false;
  await press('Ask by voice');
  await act(async () => microphonePermission.set('askable'));
  expect(screen.queryByLabelText('Ask by voice')).toBeNull();
  await press('Open settings');
  expect(services.outbox.links).toEqual(['app-settings:']);
  await act(async () => microphonePermission.set('granted'));

  await press('Ask by voice');
  await press('Cancel');
  expect(speechInput.recording).toBe(false);

  await press('Ask by voice');
  await act(async () => speechInput.hear(0.001, 1));
  await press('Done');
  await screen.findByText('No words heard');
  expect(speechInput.transcribed).toEqual([]);
  await press('Try again');
  await act(async () => speechInput.say(' Why is the sky blue?'));
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Why is the sky blue?');
  expect([speechInput.recording, microphonePermission.prompts]).toEqual([false, 1]);
});

test('without its model, voice offers the pack and asks for no permission', async () => {
  const services = await renderApp();
  await press('Ask by voice');
  await press('Get voice');
  await screen.findByText('Knowledge pack');
  expect(services.microphonePermission.prompts).toBe(0);
});
