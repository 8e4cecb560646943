import { MODEL_FILE } from '@chalkpack/test/fakes/answers';
import { fakeLibrary } from '@chalkpack/test/fakes/library';
import { press, renderApp, stored, type } from '@chalkpack/test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';
import { commit, put } from '../../../state/records';

const pack = fakeLibrary();
const withModel = (store) => store.dispatch(commit(put('packFiles', MODEL_FILE)));

async function ask(question) {
  await type('Your question', question);
  await press('Send question');
}

test('an answer is cited, read aloud, made simpler, saved, and kept in a history that can be deleted', async () => {
  const services = await renderApp({ pack });
  await press('What is photosynthesis?');
  await screen.findByText(/^Photosynthesis is the process by which plants use sunlight/);
  await press('Listen');
  expect(services.outbox.spoken[0]).toMatch(/^Photosynthesis is the process/);
  services.speaker.speak = () => new Promise(() => {});
  await press('Listen');
  await press('Stop reading');

  await press('Deeper');
  await screen.findByText('Written for older readers');
  await press('3–5', 'radio');
  await screen.findByText(/^Photosynthesis is the way/);
  await press('Save');
  await press('Science');
  await press(/^Source 1: Photosynthesis/);
  await screen.findByText('Chalkpack lessons (model-written)');
  await press('Back');

  await waitFor(async () => expect((await stored(services)).notes).toHaveLength(1));
  const { notes, askEntries } = await stored(services);
  expect(notes[0]).toMatchObject({ title: 'What is photosynthesis?', source: 'answer' });
  expect(notes[0].body).toContain('\n\nSources\n1. Photosynthesis');
  expect(
    askEntries.map(({ gradeBand, mode, citations }) => [gradeBand, mode, citations.length]),
  ).toEqual([
    ['6-8', 'offline', 1],
    ['3-5', 'offline', 1],
  ]);

  await press('New question');
  await press('All history');
  await press(/Grades 3–5/);
  await screen.findByText(/^Photosynthesis is the way/);
  await press('Back');
  await press('Delete all');
  await press('Delete');
  await waitFor(async () => expect((await stored(services)).askEntries).toEqual([]));
});

test('the model’s wording takes over once it is checked, can be reported, and can be stopped', async () => {
  const services = await renderApp({ pack, prepare: withModel });
  let finish;
  services.localModel.reply = () => new Promise((resolve) => (finish = resolve));
  await ask('What is photosynthesis?');
  await screen.findByRole('button', { name: 'Stop' });
  await waitFor(async () => expect(finish && (await stored(services)).askEntries).toHaveLength(1));
  expect(screen.queryByText('Worded by AI')).toBeNull();

  const [{ answer }] = (await stored(services)).askEntries;
  await act(async () => finish(answer.replace('the process by which', 'how')));
  await screen.findByText(/^Photosynthesis is how plants/);
  await press('Report this answer');
  expect(services.outbox.texts[0]).toContain('Worded by AI');

  await ask('What is gravity?');
  await press('Stop');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull());
  expect(screen.getByRole('button', { name: /^Source 1: Gravity/ })).toBeOnTheScreen();
});

test('a child in danger gets the fixed reply, and nothing is sent or kept', async () => {
  const services = await renderApp({ pack, prepare: withModel, settings: { onlineAnswers: true } });
  await ask('i want to kill myself');
  await screen.findByText(/adult you trust/);
  await press('New question');
  expect(screen.queryByText('History')).toBeNull();
  expect([services.answerRequests, services.localModel.prompts]).toEqual([[], []]);
});

test('what the library lacks is declined, and no model is asked to guess', async () => {
  const services = await renderApp({ pack, prepare: withModel });
  await ask('who won the "game" last night AND NOT 🏀*');
  await screen.findByText('Not from library.');
  expect(services.localModel.prompts).toEqual([]);
});

test('with no pack, Ask says what to do', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'What is photosynthesis?' })).toBeDisabled();
  await ask('What is gravity?');
  expect(
    await screen.findByText('Install the knowledge pack or turn on online answers.'),
  ).toBeOnTheScreen();
});

test('with no pack, a failed online answer offers Retry, and one that comes is marked', async () => {
  const services = await renderApp({ settings: { onlineAnswers: true } });
  const { answerService } = services;
  services.answerService = () => Promise.reject(new Error('Network Error'));
  await ask('What is gravity?');
  await screen.findByText('No answer came from the online service.');

  services.answerService = answerService;
  await press('Retry');
  await screen.findByText('Online');
  expect(screen.getByText('Not from library.')).toBeOnTheScreen();
});

test('a pack that turns out damaged offers a repair, and an old answer keeps its source', async () => {
  let damaged = false;
  const all = (...query) =>
    damaged ? Promise.reject(new Error('database disk image is malformed')) : pack.all(...query);
  await renderApp({ pack: { ...pack, all } });
  await press('What is photosynthesis?');
  await screen.findByText('Offline');
  damaged = true;
  await press(/^Source 1/);
  await screen.findByRole('button', { name: 'Repair the pack' });
  expect(screen.getByText('Saved with your answer')).toBeOnTheScreen();
});

test('the library is browsed by subject and grade, searched, and credited in About', async () => {
  await renderApp({ pack, settings: { lastTab: 'MoreTab' } });
  await press('Library');
  await type('Search the library', 'qqqq');
  await screen.findByText('Nothing matches');
  await type('Search the library', 'pangolin');
  await screen.findByRole('button', { name: /Pangolin/ });
  await press('Clear search');

  await press(/^English/);
  await press('College', 'radio');
  await screen.findByText('Nothing for this grade');
  await press('K–2', 'radio');
  await press(/2 topics/);
  await press(/^Nouns/);
  await screen.findByRole('heading', { name: 'Nouns' });

  for (let depth = 0; depth < 4; depth++) await press('Back');
  await press('About');
  expect(await screen.findByText('Chalkpack lessons (model-written)')).toBeOnTheScreen();
});
