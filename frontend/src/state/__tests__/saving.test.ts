import { asDatabase } from '@chalkpack/pack/sqlite';
import { fakeServices } from '@chalkpack/test/fakes/services';
import { saveAsNotes } from '../notes';
import { commit, put, remove } from '../records';
import { loadRecords } from '../saving/load';
import { createWriter } from '../saving/writer';
import { openStore } from '../store';

let launches;
beforeEach(() => (launches = new AbortController()));
afterEach(() => {
  launches.abort();
  jest.useRealTimers();
});

const launch = (services) => openStore(services, launches.signal);
const rows = (services) => services.disk.records.all('SELECT * FROM records ORDER BY rowid');
const bodies = (store) => store.getState().records.notes.map((note) => note.body);
const addNote = (store, body) =>
  store.dispatch(
    saveAsNotes(store.getState().records.subjects[0].id, { title: 'Note', body, source: 'typed' }),
  );

async function phoneWithNotes(...texts) {
  const services = fakeServices();
  const first = new AbortController();
  const store = await openStore(services, first.signal);
  for (const text of texts) addNote(store, text);
  await store.saved();
  first.abort();
  return services;
}

test('the six subjects are made once, and stay gone when deleted', async () => {
  const services = await phoneWithNotes();
  const store = await launch(services);
  const { subjects, settings } = store.getState().records;
  expect(subjects.map(({ name }) => name)).toEqual([
    'Math',
    'English',
    'Science',
    'Social Studies',
    'Languages',
    'Arts',
  ]);

  store.dispatch(
    commit(
      remove(
        'subjects',
        subjects.map(({ id }) => id),
      ),
    ),
  );
  await store.saved();

  expect((await launch(services)).getState().records).toMatchObject({ subjects: [], settings });
});

test('an edit saves by itself, and writes only its own row', async () => {
  const services = await phoneWithNotes('one', 'two', 'three');
  const store = await launch(services);
  const written = new Promise((resolve) => (services.disk.beforeWrite = resolve));

  store.dispatch(commit(put('notes', { ...store.getState().records.notes[1], body: '2' })));

  expect(await written).toHaveLength(1);
  expect(bodies(await launch(services))).toEqual(['one', '2', 'three']);
});

test('a record that the next launch could not read is refused at once', async () => {
  const store = await launch(await phoneWithNotes('one'));
  const [note] = store.getState().records.notes;
  expect(() => put('notes', { ...note, body: 'x'.repeat(20_001) })).toThrow('20,000');
  expect(put('notes', { ...note, body: '👩‍👩‍👧'.repeat(20_000) }).put).toHaveLength(1);
});

test('a long text becomes several notes, with nothing lost', async () => {
  const store = await launch(fakeServices());
  const text = 'Sixteen letters '.repeat(3000);
  expect(addNote(store, text).map(({ title }) => title)).toEqual([
    'Note (1 of 3)',
    'Note (2 of 3)',
    'Note (3 of 3)',
  ]);
  expect(bodies(store).join('')).toBe(text);
});

test.each([
  [
    'a failed read',
    (disk) => (disk.beforeRead = () => Promise.reject(new Error('disk I/O error'))),
    'disk I/O',
  ],
  ['a newer format', (disk) => disk.records.exec('PRAGMA user_version = 99'), 'newer Chalkpack'],
  [
    'a lost format version',
    (disk) => disk.records.exec('PRAGMA user_version = 0'),
    'no format version',
  ],
])('%s stops the launch and overwrites nothing', async (_name, damage, message) => {
  const services = await phoneWithNotes('keep me');
  const before = rows(services);
  damage(services.disk);
  await expect(launch(services)).rejects.toThrow(message);
  expect(rows(services)).toEqual(before);
});

test('bad records are kept apart, and the others open', async () => {
  const services = await phoneWithNotes('good', 'torn', 'odd');
  services.disk.records.exec(`
    UPDATE records SET json = '{"body":"torn' WHERE json LIKE '%"torn"%';
    UPDATE records SET json = '{"body":"odd"}' WHERE json LIKE '%"odd"%';
    UPDATE records SET json = '7' WHERE collection = 'settings'`);

  await (await launch(services)).saved();
  const store = await launch(services);

  expect(bodies(store)).toEqual(['good']);
  expect(store.getState().records.subjects).toHaveLength(6);
  expect(store.getState().saving.setAside).toBe(3);
  expect(
    services.disk.records.all('SELECT json FROM set_aside ORDER BY json').map(({ json }) => json),
  ).toEqual(['7', '{"body":"odd"}', '{"body":"torn']);
});

test('a migration runs once, and a failed one changes nothing', async () => {
  const services = await phoneWithNotes('hi');
  const db = asDatabase(services.disk.records);
  const before = rows(services);
  const failing = () => JSON.parse('{');
  await expect(loadRecords(db, [failing])).rejects.toThrow();
  expect(rows(services)).toEqual(before);

  const exclaim = (raw) => ({
    ...raw,
    notes: raw.notes.map((note) => ({ ...note, body: `${note.body}!` })),
  });
  const loaded = await loadRecords(db, [exclaim]);
  await createWriter(db, loaded, launches.signal, () => {})(loaded.records);

  expect((await loadRecords(db, [exclaim])).records.notes[0].body).toBe('hi!');
});

test('a full disk is reported, and the save goes through by itself once there is room', async () => {
  const services = await phoneWithNotes();
  const store = await launch(services);
  jest.useFakeTimers();
  services.disk.records.exec('PRAGMA max_page_count = 1');
  addNote(store, 'x'.repeat(20_000));

  await expect(store.saved()).rejects.toThrow('full');
  expect(store.getState().saving.problem).toBe('full');

  await jest.advanceTimersByTimeAsync(5000);
  services.disk.records.exec('PRAGMA max_page_count = 1000');
  await jest.advanceTimersByTimeAsync(2000);
  expect(store.getState().saving.problem).toBeNull();
  expect(bodies(await launch(services))).toHaveLength(1);
});
