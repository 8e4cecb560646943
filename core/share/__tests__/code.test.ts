import { QR_LIMIT } from '@chalkpack/schemas/qr';
import { countCharacters } from '@chalkpack/schemas/text';
import fc from 'fast-check';
import { deflateRawSync, deflateSync, gzipSync, inflateSync } from 'node:zlib';
import { firstCharacters } from '../../text/cut';
import { cardCode, noteCode, readCode } from '../code';

const RUNS = { seed: 1, numRuns: 60 };
const CARD = {
  id: '3f2b8c1e-5d4a-4e6f-9a7b-1c2d3e4f5a6b',
  nickname: 'Zoë 🦊',
  grade: '7',
  subjects: ['Math', '理科'],
  favourite: 'Math',
  about: 'أحب الكواكب',
  colour: '#6D28D9',
};
const NOTE = { t: 'note', v: 1, d: { title: 'Cells', body: '2*3*4 <b>' } };

const forged = (value, compress = deflateSync) =>
  compress(JSON.stringify(value)).toString('base64');
const text = (minLength, maxLength) =>
  fc.string({ unit: 'grapheme', minLength, maxLength, size: 'max' });

test('a code is the JSON payload, compressed and in base64', () => {
  const json = inflateSync(Buffer.from(noteCode(NOTE.d).code, 'base64')).toString();
  expect(JSON.parse(json)).toEqual(NOTE);
});

test.each([deflateSync, deflateRawSync, gzipSync])('reads any deflate wrapper (%#)', (compress) => {
  expect(readCode(forged(NOTE, compress))).toEqual(NOTE);
});

test('a short note in any script comes back whole', () => {
  fc.assert(
    fc.property(text(0, 30), text(0, 150), (title, start) => {
      const body = `${start}👨‍👩‍👧 🇮🇳 नमस्ते\n"\\`;
      expect(readCode(noteCode({ title, body }).code).d).toEqual({ title, body });
    }),
    RUNS,
  );
});

test('a long note fills its code, and no character is cut in half', () => {
  fc.assert(
    fc.property(text(900, 1500), (body) => {
      const { code, kept } = noteCode({ title: 'Long', body });
      expect(code.length).toBeLessThanOrEqual(QR_LIMIT);
      expect(code.length).toBeGreaterThan(QR_LIMIT - 150);
      expect(kept).toBe(firstCharacters(body, countCharacters(kept)));
      expect(readCode(code).d.body).toBe(kept);
    }),
    { ...RUNS, numRuns: 10 },
  );
});

test.each([
  ['an overlong title and body', 'T'.repeat(200), 'a'.repeat(200_000)],
  ['a body that inflates far', '', '👨‍👩‍👧‍👦'.repeat(6000)],
  [
    'a title of piled accents',
    `a${fc
      .sample(fc.integer({ min: 0x300, max: 0x36f }), { seed: 1, numRuns: 4000 })
      .map((mark) => String.fromCharCode(mark))
      .join('')}`,
    'body',
  ],
])('%s still gives a code that can be read', (_, title, body) => {
  const { code, kept } = noteCode({ title, body });
  expect(kept).not.toBe('');
  expect(readCode(code).d.body).toBe(kept);
});

test('a long note is cut between words', () => {
  const numbers = Array.from({ length: 3000 }, (_, index) => `${7919 * index}`);
  const kept = noteCode({ title: '', body: numbers.join(' ') }).kept.split(' ');
  expect(kept).toEqual(numbers.slice(0, kept.length));
});

test('a card carries only what is for sharing, in either direction', () => {
  expect(
    inflateSync(Buffer.from(cardCode({ ...CARD, isMine: true }), 'base64')).toString(),
  ).not.toContain('isMine');
  const d = { ...CARD, id: CARD.id.toUpperCase(), isMine: true };
  expect(readCode(forged({ t: 'card', v: 1, d })).d).toEqual(CARD);
});

test.each([
  ['nothing', ''],
  ['a link', 'https://example.com/'],
  ['plain JSON', JSON.stringify(NOTE)],
  ['a cut code', forged(NOTE).slice(0, 40)],
  ['another version', forged({ ...NOTE, v: 2 })],
  ['another type', forged({ ...NOTE, t: 'plan' })],
  ['a body over the limit', forged({ ...NOTE, d: { title: '', body: 'a'.repeat(20_001) } })],
  ['a payload that inflates past the cap', forged({ ...NOTE, pad: ' '.repeat(1e6) })],
  [
    'the same, padded after valid JSON',
    deflateSync(JSON.stringify(NOTE) + ' '.repeat(1e6)).toString('base64'),
  ],
])('refuses %s', (_, code) => {
  expect(readCode(code)).toBeNull();
});

test.each([
  { id: 'settings' },
  { nickname: ' ' },
  { nickname: 'n'.repeat(31) },
  { grade: '13' },
  { subjects: 'Math' },
  { subjects: Array(13).fill('Math') },
  { favourite: 5 },
  { about: 'a'.repeat(201) },
  { colour: 'url(x)' },
])('refuses a card with a bad field (%#)', (field) => {
  expect(readCode(forged({ t: 'card', v: 1, d: { ...CARD, ...field } }))).toBeNull();
});

test('random bytes are refused', () => {
  fc.assert(
    fc.property(fc.base64String({ maxLength: QR_LIMIT, size: 'max' }), (code) => {
      expect(readCode(code)).toBeNull();
    }),
    { ...RUNS, numRuns: 300 },
  );
});
