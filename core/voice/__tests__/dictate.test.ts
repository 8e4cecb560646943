import { seededRandom } from '@chalkpack/test/fakes/random';
import { readFileSync } from 'node:fs';
import { dictate } from '../dictate';
import { SPEECH_RATE, toSpeechPcm } from '../sound';
import { spokenWords } from '../transcript';

function voice(name) {
  const wav = readFileSync(`${__dirname}/../../../test/fixtures/scans/question-${name}.wav`);
  const data = wav.subarray(wav.indexOf('data') + 8);
  return Float32Array.from(
    { length: data.length / 2 },
    (_, at) => data.readInt16LE(2 * at) / 2 ** 15,
  );
}

/** Plays `sampleAt` to the microphone for as long as it is on. */
async function listenTo(sampleAt) {
  let played = 0;
  const speech = {
    async record(onSound) {
      let next = setImmediate(function play() {
        const samples = new Float32Array(1600).map(() => sampleAt(played++));
        next = setImmediate(play);
        onSound({ samples, rate: SPEECH_RATE });
      });
      return async () => clearImmediate(next);
    },
    transcribe: async () => ' Heard it. ',
  };
  const { signal } = new AbortController();
  const text = await dictate(speech, {
    finish: signal,
    cancel: signal,
    onLevel() {},
    onTranscribing() {},
  });
  return { text, seconds: played / SPEECH_RATE };
}

const random = seededRandom(1);
const hiss = (volume) => volume * (2 * random() - 1);

test.each([
  ['photosynthesis', 1, 0.0005],
  ['times-table', 0.05, 0.0005],
  ['seasons', 1, 0.02],
])('hears all of "%s" at volume %d over noise of %d, then stops', async (name, volume, noise) => {
  const samples = voice(name);
  const { text, seconds } = await listenTo((at) => volume * (samples[at] ?? 0) + hiss(noise));
  expect(text).toBe('Heard it.');
  expect(seconds - samples.length / SPEECH_RATE).toBeGreaterThan(0);
  expect(seconds - samples.length / SPEECH_RATE).toBeLessThan(2);
});

const tone = (pitch, at, rate = SPEECH_RATE) => Math.sin((2 * Math.PI * pitch * at) / rate);

test.each([
  ['under an engine that is louder', 0.2, 0.5, (at) => 0.1 * tone(45, at) + hiss(0.002)],
  ['when it starts at the last moment', 1, 6.85, () => hiss(0.0005)],
  ['in a murmur', 0.015, 0.5, () => hiss(0.0002)],
])('hears all of a question %s', async (_, volume, start, noise) => {
  const samples = voice('seasons');
  const said = samples.subarray(samples.findIndex((sample) => sample > 0.1));
  const { text, seconds } = await listenTo(
    (at) => volume * (said[at - start * SPEECH_RATE] ?? 0) + noise(at),
  );
  expect(text).toBe('Heard it.');
  expect(seconds - start - said.length / SPEECH_RATE).toBeGreaterThan(0);
});

test.each([
  ['silence', () => 0],
  ['a loud fan', () => hiss(0.2)],
  ['a fan, once the microphone has woken', (at) => (at < SPEECH_RATE ? 0 : hiss(0.2))],
  ['knocks', (at) => hiss(at % 8000 < 500 ? 0.5 : 0.001)],
])('%s gives no words', async (_, sampleAt) => {
  expect(await listenTo(sampleAt)).toEqual({ text: '', seconds: 7 });
});

test('endless talk stops at 30 seconds', async () => {
  const samples = voice('seasons');
  expect((await listenTo((at) => samples[at % samples.length])).seconds).toBe(30);
});

test.each([8000, 16_000, 44_100, 48_000])(
  'a tone recorded at %d keeps its pitch and length',
  (rate) => {
    const samples = new Float32Array(rate / 2).map(
      (_, at) => 0.1 * Math.cos((2 * Math.PI * 440 * at) / rate),
    );
    const pcm = toSpeechPcm([
      { samples, rate },
      { samples, rate },
    ]);
    expect(pcm).toHaveLength(SPEECH_RATE);
    expect(pcm.filter((sample, at) => sample >= 0 && pcm[at - 1] < 0)).toHaveLength(440);
    expect(Math.max(...pcm)).toBeGreaterThan(32_000);
  },
);

test('a rate that does not divide evenly adds no buzz', () => {
  const samples = new Float32Array(4410).map((_, at) => tone(2000, at, 44_100));
  const pcm = toSpeechPcm([{ samples, rate: 44_100 }]);
  // The tone repeats every 8 samples.
  const drifts = Array.from(pcm.subarray(8), (sample, at) => Math.abs(sample - pcm[at]));
  expect(Math.max(...drifts) / 0x7fff).toBeLessThan(0.03);
});

test.each([
  [' [BLANK_AUDIO]', ''],
  ['(wind blowing) *coughs* ♪ la la ♪', ''],
  [' Thank you for watching!', ''],
  [' you', ''],
  ['(door closes) What is f(x) when x is 2*3*4?', 'What is f(x) when x is 2*3*4?'],
  ['Thank you in French', 'Thank you in French'],
  ['Sound', 'Sound'],
  ["What's 8? Take away 3.", "What's 8 take away 3."],
  ['What is 2.5 times... 1,200?', 'What is 2.5 times 1,200?'],
  ['What is 3 plus 4, times 2?', 'What is 3 plus 4, times 2?'],
  ['Sam ran 3 times. How far is that?', 'Sam ran 3 times. How far is that?'],
])('takes "%s" as "%s"', (transcript, words) => {
  expect(spokenWords(transcript)).toBe(words);
});
