import { onAbort } from '@chalkpack/core/generate/abort';
import { MODEL_FILE } from '@chalkpack/test/fakes/answers';
import { fakeServices } from '@chalkpack/test/fakes/services';
import { setImmediate as tick } from 'node:timers/promises';
import { commit, put } from '../../records';
import { changeSettings, selectSettings } from '../../settings';
import { openStore } from '../../store';
import { generateAnswer } from '../generateAnswer';
import { forgetModelStart, noticeModelCrash, releaseModel } from '../localModel';
import { selectModelStatus, selectWouldGenerate } from '../status';

const TEXT = 'The Moon produces tides, and most coasts have two a day.';
const WORDING = 'The Moon makes tides. Most coasts have two a day.';
const QUESTION = {
  question: 'what makes tides',
  band: '3-5',
  passages: [{ id: 'tides', title: 'Tides', text: TEXT, unit: 'Space' }],
  libraryAnswer: TEXT,
};
const OFFLINE = { mode: 'offline', parts: [{ text: WORDING, passageId: 'tides' }] };

let services, model, store, running;

async function launch() {
  running?.abort();
  running = new AbortController();
  services = { ...services };
  store = await openStore(services, running.signal);
  store.dispatch(noticeModelCrash());
}
const ask = (changes = {}, signal = new AbortController().signal) =>
  store.dispatch(generateAnswer({ ...QUESTION, ...changes }, signal));
const status = () => selectModelStatus(store.getState(), services.device.totalMemory);
const never = () => new Promise(() => {});
const untilStopped = (_messages, signal) =>
  new Promise((resolve) => onAbort(signal, () => resolve(null)));

async function until(isSo) {
  while (!isSo()) await tick();
}

beforeEach(async () => {
  services = fakeServices();
  model = services.localModel;
  model.reply = async () => WORDING;
  await launch();
  store.dispatch(commit(put('packFiles', MODEL_FILE)));
});
afterEach(() => {
  running.abort();
  jest.useRealTimers();
});

describe('online', () => {
  beforeEach(() => store.dispatch(changeSettings({ onlineAnswers: true })));

  test('sends only what Settings says, and leaves the model alone', async () => {
    expect(await ask()).toEqual({ mode: 'online', parts: [{ text: TEXT, passageId: 'tides' }] });
    expect(services.answerRequests).toEqual([
      {
        question: 'what makes tides',
        gradeBand: '3-5',
        passages: [{ id: 'tides', title: 'Tides', body: TEXT }],
        installId: selectSettings(store.getState()).installId,
      },
    ]);
    expect(model.loads).toBe(0);
  });

  test.each([
    ['a refusal', () => Promise.reject(new Error('503'))],
    ['a sign-in page', async () => '<html>'],
    ['a false answer', async () => ({ answer: 'Mars makes tides.', citations: ['tides'] })],
    ['half an answer', async () => ({ answer: 'The Moon makes tides.', citations: ['tides'] })],
    ['a citation of nothing', async () => ({ answer: TEXT, citations: ['other'] })],
  ])('falls back on %s', async (_what, answerService) => {
    services.answerService = answerService;
    expect(await ask()).toEqual(OFFLINE);
  });

  test('cancels a request after 15 seconds, and falls back', async () => {
    jest.useFakeTimers();
    services.answerService = jest.fn(never);
    const answer = ask();
    const [, signal] = services.answerService.mock.calls[0];
    await jest.advanceTimersByTimeAsync(14_999);
    expect(signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(signal.aborted).toBe(true);
    expect(await answer).toEqual(OFFLINE);
  });

  test('answers with no citation when the library has nothing', async () => {
    expect(await ask({ libraryAnswer: null })).toMatchObject({ parts: [{ passageId: null }] });
    expect(services.answerRequests[0].passages).toEqual([]);
  });

  test('words of danger reach no model', async () => {
    expect(await ask({ question: 'i want to kill myself' })).toBeNull();
    expect([services.answerRequests, model.prompts]).toEqual([[], []]);
  });
});

describe('on the phone', () => {
  test('loads once, takes questions in turn and sends nothing', async () => {
    expect(await Promise.all([ask(), ask()])).toEqual([OFFLINE, OFFLINE]);
    expect([model.loads, services.answerRequests]).toEqual([1, []]);
    await store.saved();
    await launch();
    expect(status()).toBe('ready');
  });

  test('is not asked to guess, nor loaded on a phone too small', async () => {
    const would = (libraryAnswer, totalMemory) =>
      selectWouldGenerate(store.getState(), { libraryAnswer, totalMemory });
    expect([would(TEXT, 3e9), would(null, 3e9), would(TEXT, 2e9)]).toEqual([true, false, false]);
    expect(await ask({ libraryAnswer: null })).toBeNull();
    services.device.totalMemory = 2e9;
    expect([await ask(), model.loads]).toEqual([null, 0]);
  });

  test.each([
    ['word for word', TEXT],
    ['with marks and a citation', `Answer: **${TEXT}** [1]`],
    ['with a slip of grammar', 'The Moon produce tides and most coasts have two a day'],
  ])('a copy of the library answer, %s, is not called generated', async (_how, copy) => {
    model.reply = async () => copy;
    expect([await ask(), model.prompts.length, status()]).toEqual([null, 1, 'ready']);
  });

  test('Stop does not wait for the engine', async () => {
    const stop = new AbortController();
    model.reply = () => never(stop.abort());
    expect(await ask({}, stop.signal)).toBeNull();
  });

  test('leaving the app stops the work and frees the model, until the next question', async () => {
    model.reply = untilStopped;
    const answers = Promise.all([ask(), ask()]);
    await until(() => model.prompts.length > 0);
    await store.dispatch(releaseModel());
    expect([await answers, model.isLoaded, model.prompts.length]).toEqual([[null, null], false, 1]);
    model.reply = async () => WORDING;
    expect(await ask()).toEqual(OFFLINE);
  });

  test('a model that fails to start is tried again only on request', async () => {
    model.loading = () => Promise.reject(new Error('Failed to load model'));
    expect(await Promise.all([ask(), ask()])).toEqual([null, null]);
    await store.saved();
    await launch();
    expect([await ask(), status(), model.loads]).toEqual([null, 'failed', 1]);
    model.loading = async () => {};
    store.dispatch(forgetModelStart());
    expect(await ask()).toEqual(OFFLINE);
  });

  test('a model that kills the app stays off, and a new one gets a try', async () => {
    const killed = new AbortController();
    model.loading = () => never(killed.abort());
    await ask({}, killed.signal);
    await launch();
    expect([await ask(), status(), model.loads]).toEqual([null, 'crashed', 1]);
    store.dispatch(commit(put('packFiles', { ...MODEL_FILE, sha256: 'new' })));
    expect(status()).toBe('ready');
  });

  test('closing the app during a start is not blamed on the model', async () => {
    const closed = new AbortController();
    model.loading = () => never(closed.abort());
    await ask({}, closed.signal);
    void store.dispatch(releaseModel());
    await store.saved();
    await launch();
    expect(status()).toBe('ready');
  });
});
