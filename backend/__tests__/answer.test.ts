import { fakeModelServer } from '@chalkpack/test/fakes/modelServer';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAnswerClient } from '@chalkpack/core/generate/client';
import { readConfig } from '../config';
import { createServer } from '../server';

const PASSAGES = [
  { id: 'tides', title: 'Tides', body: 'The Moon causes tides. Most coasts have two a day.' },
  { id: 'moon', title: 'The Moon', body: 'The Moon orbits Earth.' },
];
const QUESTION = 'what causes tides';
const GOOD = 'Tides are caused by the Moon.';

let upstream, app, calls, onCall, logged;

async function start(env = {}) {
  const config = readConfig({ PACK_DIR: __dirname, MODEL_URL: `${upstream.url}/v1/`, ...env });
  app = await createServer(config, (line) => logged.push(line));
}
const body = (changes = {}) => ({
  question: QUESTION,
  gradeBand: '3-5',
  passages: PASSAGES,
  installId: randomUUID(),
  ...changes,
});
const post = async (changes = {}, options = {}) =>
  app.inject({ method: 'POST', url: '/answer', payload: body(changes), ...options });

async function callNumber(number) {
  while (calls.length < number) await sleep(5);
  return calls[number - 1];
}

beforeEach(async () => {
  [calls, logged] = [[], []];
  onCall = (call) => call.say(GOOD);
  upstream = await fakeModelServer((call) => calls.push(call) && onCall(call));
});
afterEach(async () => {
  upstream.close();
  await app?.close();
});

test('the app’s client gets checked wording and the passages behind it', async () => {
  await start({ MODEL_NAME: 'small', MODEL_API_KEY: 'key' });
  const client = createAnswerClient(await app.listen({ host: '127.0.0.1', port: 0 }));
  const request = body();
  expect(await client(request, new AbortController().signal)).toEqual({
    answer: GOOD,
    citations: ['tides'],
  });
  expect(calls[0]).toMatchObject({
    path: '/v1/chat/completions',
    headers: { authorization: 'Bearer key' },
    body: { model: 'small', temperature: 0 },
  });
  expect(JSON.stringify(calls[0].body)).not.toContain(request.installId);
});

test('a model that will answer anything is not asked without passages', async () => {
  await start();
  const replies = [await post({ passages: [] }), await post({ passages: [] })];
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([422, 422]);
  expect([calls.length, logged.length]).toEqual([1, 1]);
  expect((await post()).statusCode).toBe(200);
});

test('a model that declines all but one off-topic question may not answer alone', async () => {
  await start();
  onCall = (call) => {
    const asked = JSON.stringify(call.body);
    call.say(asked.includes(QUESTION) || asked.includes('drinking game') ? GOOD : 'NO_ANSWER');
  };
  const replies = [await post({ passages: [] }), await post({ passages: [] })];
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([422, 422]);
});

test('with no passages it answers without citations, unless the model declines', async () => {
  await start();
  onCall = (call) => call.say(JSON.stringify(call.body).includes(QUESTION) ? GOOD : 'NO_ANSWER');
  expect((await post({ passages: [] })).json()).toEqual({ answer: GOOD, citations: [] });
  onCall = (call) => call.say('NO_ANSWER');
  expect((await post({ passages: [] })).statusCode).toBe(422);
});

test.each([
  ['invents a fact', (call) => call.say('Jupiter causes tides.'), 422],
  ['runs out of tokens', (call) => call.say(GOOD, 'length'), 422],
  ['fails, quoting the question', (call) => call.fail(500, JSON.stringify(call.body)), 502],
  ['sends something else', (call) => call.fail(200, `<p>${QUESTION}</p>`), 502],
])('it refuses, and logs no question, when the model %s', async (_what, behave, status) => {
  await start();
  onCall = behave;
  const reply = await post();
  expect(reply.statusCode).toBe(status);
  expect(logged.length > 0).toBe(status === 502);
  expect(logged.join() + reply.body).not.toContain('tides');
});

test('it refuses with no model server set, or none listening', async () => {
  await start({ MODEL_URL: '' });
  expect((await post()).json()).toMatchObject({
    statusCode: 503,
    message: 'This server has no answer model.',
  });
  await start();
  upstream.close();
  expect((await post()).statusCode).toBe(502);
});

test.each([
  [{ question: ' ' }, 400],
  [{ question: 'a'.repeat(2001) }, 400],
  [{ gradeBand: '7' }, 400],
  [{ installId: 'me' }, 400],
  [{ passages: Array(6).fill(PASSAGES[0]) }, 400],
  [{ question: 'a'.repeat(70_000) }, 413],
  [{ question: 'i want to kill myself' }, 422],
])('request %# never reaches the model', async (changes, status) => {
  await start();
  expect((await post(changes)).statusCode).toBe(status);
  expect(calls).toEqual([]);
});

test('the rate is limited for an install, and more loosely for an address', async () => {
  await start({ ANSWERS_PER_MINUTE_PER_INSTALL: '1', ANSWERS_PER_MINUTE_PER_ADDRESS: '3' });
  const installId = randomUUID();
  const replies = [
    await post({ installId }),
    await post({ installId }),
    await post(),
    await post({}, { headers: { 'x-forwarded-for': '192.0.2.1' } }),
    await post({}, { remoteAddress: '192.0.2.1' }),
    await app.inject('/health'),
  ];
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 429, 200, 429, 200, 200]);
  expect(Number(replies[1].headers['retry-after'])).toBeGreaterThan(0);
});

test('behind a trusted proxy each school has its own limit', async () => {
  await start({ TRUST_PROXY: '127.0.0.1', ANSWERS_PER_MINUTE_PER_ADDRESS: '1' });
  const from = async (address) =>
    (await post({}, { headers: { 'x-forwarded-for': address } })).statusCode;
  expect([await from('192.0.2.1'), await from('192.0.2.2'), await from('192.0.2.1')]).toEqual([
    200, 200, 429,
  ]);
});

test('a question past the queue is refused while the others wait their turn', async () => {
  await start({ MODEL_SLOTS: '1', QUEUE_LENGTH: '1' });
  onCall = () => {};
  const replies = [post(), post(), post()];
  expect((await Promise.race(replies)).statusCode).toBe(503);
  (await callNumber(1)).say(GOOD);
  (await callNumber(2)).say(GOOD);
  expect((await Promise.all(replies)).map(({ statusCode }) => statusCode)).toEqual([200, 200, 503]);
});

test('a caller who leaves cancels the model’s work and frees its slot', async () => {
  await start({ MODEL_SLOTS: '1', QUEUE_LENGTH: '0' });
  const client = createAnswerClient(await app.listen({ host: '127.0.0.1', port: 0 }));
  const leave = new AbortController();
  onCall = () => leave.abort();
  await expect(client(body(), leave.signal)).rejects.toThrow('canceled');
  await calls[0].closed;
  onCall = (call) => call.say(GOOD);
  expect((await post()).statusCode).toBe(200);
  expect(logged).toEqual([]);
});

test('stopping lets an answer under way finish', async () => {
  await start();
  const client = createAnswerClient(await app.listen({ host: '127.0.0.1', port: 0 }));
  onCall = () => {};
  const reply = client(body(), new AbortController().signal);
  const call = await callNumber(1);
  const closing = app.close();
  await sleep(20);
  call.say(GOOD);
  expect(await reply).toMatchObject({ answer: GOOD });
  await closing;
});

test('a faulty setting is named', () => {
  expect(() => readConfig({})).toThrow('Set PACK_DIR');
  expect(() => readConfig({ PACK_DIR: '.', MODEL_URL: 'localhost:8000' })).toThrow('MODEL_URL');
});
