import { SPARE_BYTES } from '@chalkpack/core/install/install';
import { STALL_MS } from '@chalkpack/core/install/stall';
import { PART_SIZE } from '@chalkpack/test/fakes/packServer';
import { seededRandom } from '@chalkpack/test/fakes/random';
import { fakeServices } from '@chalkpack/test/fakes/services';
import { openStore } from '../../store';
import {
  checkPack,
  downloadPack,
  pauseDownloads,
  removePackFile,
  resumeDownloads,
} from '../install';

/** Noise, so that gzip leaves it six parts long. */
function noise(seed, length = 5.5 * PART_SIZE) {
  const random = seededRandom(seed);
  return Uint8Array.from({ length }, () => random() * 256);
}

const LIBRARY = noise(1);
let services, server, store, manifest, running;

async function launch() {
  running?.abort();
  running = new AbortController();
  store = await openStore({ ...services }, running.signal);
}

beforeEach(async () => {
  services = fakeServices();
  server = services.packSource;
  manifest = await server.publish({ 'library.db': LIBRARY });
  await launch();
});
afterEach(() => {
  running.abort();
  jest.useRealTimers();
});

const install = (...names) => store.dispatch(downloadPack(names.length ? names : ['library.db']));
const problem = () => store.getState().download.problem;
const partsAsked = () => server.requests.splice(0).map(({ start }) => start / PART_SIZE + 1);
const installed = (name = 'library.db') =>
  services.disk.contents.get(
    store.getState().records.packFiles.find(({ id }) => id === name)?.path,
  );
const stallAt = (stuck) =>
  new Promise((reached) => {
    server.fault = (part) => (part === stuck ? (reached(), 'stall') : undefined);
  });

test('installs the pack with the screen kept on, and leaves nothing else behind', async () => {
  const awake = [];
  server.fault = () => void awake.push(services.wakeLocks.size);
  await install();
  expect(installed()).toEqual(LIBRARY);
  expect(store.getState().records.settings[0].packVersion).toBe(manifest.version);
  expect(services.disk.contents.size).toBe(1);
  expect([...awake, services.wakeLocks.size]).toEqual([1, 1, 1, 1, 1, 1, 0]);
});

test('with nothing waiting, a launch makes no request', async () => {
  await store.dispatch(resumeDownloads());
  expect(server.manifestRequests).toBe(0);
});

test.each([
  ['error 500', 'could not get the pack'],
  ['changed byte', 'damaged'],
])('after a lasting %s, Retry goes on from that part', async (fault, message) => {
  server.fault = (part) => (part === 3 ? fault : undefined);
  await install();
  expect(problem()).toContain(message);
  expect(installed()).toBeUndefined();

  partsAsked();
  server.fault = () => undefined;
  await store.dispatch(resumeDownloads());
  expect(partsAsked()).toEqual([3, 4, 5, 6]);
  expect(installed()).toEqual(LIBRARY);
});

test('a passing fault needs no Retry', async () => {
  const faults = ['changed byte', 'error 500'];
  server.fault = () => faults.pop();
  await install();
  expect(installed()).toEqual(LIBRARY);
});

test('a stall ends in a message', async () => {
  jest.useFakeTimers();
  server.fault = () => 'stall';
  const installing = install();
  await jest.advanceTimersByTimeAsync(4 * STALL_MS);
  await installing;
  expect(problem()).toContain('stopped moving');
});

test.each([
  ['cleanly', (bytes) => bytes, [4, 5, 6]],
  ['in the middle of a write', (bytes) => Uint8Array.of(...bytes, 1, 2, 3), [4, 5, 6]],
  ['before part 3 reached the disk', (bytes) => bytes.fill(0, 2500), [3, 4, 5, 6]],
])('killed %s after part 3, the next launch fetches only the rest', async (_name, leave, rest) => {
  const stuck = stallAt(4);
  install();
  await stuck;
  const killed = store;
  await launch();
  killed.dispatch(pauseDownloads());
  await new Promise((resolve) => setTimeout(resolve));
  for (const [path, bytes] of services.disk.contents)
    services.disk.contents.set(path, leave(bytes));

  partsAsked();
  server.fault = () => undefined;
  await store.dispatch(resumeDownloads());
  expect(partsAsked()).toEqual(rest);
  expect(installed()).toEqual(LIBRARY);
});

test('with too little room, it says so before fetching anything', async () => {
  services.disk.capacity = SPARE_BYTES + manifest.size;
  await install();
  expect(problem()).toBe('Storage full.');
  expect(partsAsked()).toEqual([]);
});

test('the disk fills midway; room for only the remainder is then enough', async () => {
  server.fault = (part) => void (part === 5 && (services.disk.capacity = 0));
  await install();
  expect(problem()).toBe('Storage full.');

  server.fault = () => undefined;
  services.disk.capacity = SPARE_BYTES + manifest.size + LIBRARY.length;
  await store.dispatch(resumeDownloads());
  expect(installed()).toEqual(LIBRARY);
});

test('a server that ignores Range is asked once', async () => {
  server.fault = () => 'ignores range';
  await install();
  expect(partsAsked()).toEqual([1]);
  expect(installed()).toEqual(LIBRARY);
});

test('a version that changes midway installs as the new one, unmixed', async () => {
  let newer;
  server.fault = async (part) => {
    if (part === 3) newer ??= await server.publish({ 'library.db': noise(2) });
  };
  await install();
  expect(installed()).toEqual(noise(2));
  expect(store.getState().records.settings[0].packVersion).toBe(newer.version);
  expect(services.disk.contents.size).toBe(1);
});

test.each([
  ['a Wi-Fi login page', () => '<html>Sign in</html>', 'sign in'],
  [
    'a name that climbs out',
    (good) => ({ ...good, files: [...good.files, { ...good.files[0], name: '../records.db' }] }),
    'faulty',
  ],
  [
    'an address on the phone',
    (good) => ({ ...good, files: [{ ...good.files[0], url: 'file:///records.db' }] }),
    'faulty',
  ],
  ['a newer format', () => ({ format: 2 }), 'Update the app'],
  ['an older format', (good) => ({ ...good, format: 0 }), 'too old'],
])('%s is refused, and no file is written', async (_name, spoil, message) => {
  const reply = spoil(manifest);
  server.manifestText = typeof reply === 'string' ? reply : JSON.stringify(reply);
  await install();
  expect(problem()).toContain(message);
  expect(services.disk.contents.size).toBe(0);
});

test('a manifest with only names, addresses and hashes installs', async () => {
  const [{ url, sha256 }] = (await server.publish({ 'voice.bin': LIBRARY })).files;
  server.manifestText = JSON.stringify({
    version: '2024.1',
    size: LIBRARY.length,
    files: [{ name: 'library.db', url, sha256 }],
  });
  await install();
  expect(installed()).toEqual(LIBRARY);
});

test('a failed re-download leaves the old pack, and one that works replaces it', async () => {
  await install();
  await server.publish({ 'library.db': noise(2) });
  server.fault = (part) => (part === 6 ? 'changed byte' : undefined);
  await install();
  expect(installed()).toEqual(LIBRARY);

  server.fault = () => undefined;
  await install();
  expect([...services.disk.contents.values()]).toEqual([noise(2)]);
});

test('the library is in use while the rest arrives, and a model too large for the phone is left out', async () => {
  await server.publish(
    { 'model.gguf': noise(3), 'voice.bin': noise(4, 8000), 'library.db': LIBRARY },
    6e9,
  );
  const stuck = stallAt(8);
  const installing = install('model.gguf', 'voice.bin', 'library.db');
  await stuck;
  expect(installed()).toEqual(LIBRARY);

  store.dispatch(pauseDownloads());
  await installing;
  expect(store.getState().download).toMatchObject({ phase: 'idle', problem: null });

  server.fault = () => undefined;
  await install('model.gguf', 'voice.bin');
  expect(installed('voice.bin')).toEqual(noise(4, 8000));
  expect(installed('model.gguf')).toBeUndefined();

  await store.dispatch(removePackFile('voice.bin'));
  expect(services.disk.contents.size).toBe(1);
});

test('a check offers again an extra whose file was cut short or removed', async () => {
  const files = { 'library.db': LIBRARY, 'voice.bin': noise(2, 99), 'model.gguf': noise(3, 99) };
  await server.publish(files);
  await install(...Object.keys(files));
  const [, voice, model] = store.getState().records.packFiles;
  const afterCheck = async () => {
    await store.dispatch(checkPack());
    return store.getState().records.packFiles.map(({ id }) => id);
  };

  await services.files.write(model.path, new Uint8Array(9));
  expect(await afterCheck()).toEqual(['library.db', 'voice.bin']);
  await services.files.remove(voice.path);
  expect(await afterCheck()).toEqual(['library.db']);
});
