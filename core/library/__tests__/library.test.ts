import { fakeLibrary } from '@chalkpack/test/fakes/library';
import fc from 'fast-check';
import { countPassages, listPassages, listUnits, passageAfter } from '../browse';
import { getPassage } from '../passage';
import { searchLibrary } from '../search';
import { stemOf, wordsOf } from '../terms';

const CAFE = `---
subject: languages
grade: 6-8
unit: In town
---
## Ordering a drink
Q: How do I order?
Many visitors to Paris like to rest their feet in the afternoon and watch the people who go by. They sit at a **café** and pay 2*3 euros.
`;

const db = fakeLibrary([CAFE]);
const PAGE = { offset: 0, limit: 20 };
const search = (query, shelf = {}) => searchLibrary(db, query, { reader: '6-8', ...shelf }, PAGE);
const marked = ({ text, ranges }) => ranges.map(({ start, end }) => text.slice(start, end));

test('a passage has Markdown, plain text and its source', async () => {
  const passage = await getPassage(db, 'chalkpack/languages/6-8/ordering-a-drink', 'K-2');
  expect(passage.body).toContain('**café** and pay 2\\*3');
  expect(passage.text).toContain('a café and pay 2*3');
  expect(passage.source.name).toContain('model-written');
});

test('counts, units and pages agree', async () => {
  const shelf = { reader: '6-8', subject: 'science', grade: '6-8' };
  const [{ count }] = await countPassages(db, shelf);
  const all = await listPassages(db, shelf, PAGE);
  expect(all).toHaveLength(count);
  expect((await listUnits(db, shelf)).reduce((sum, unit) => sum + unit.count, 0)).toBe(count);
  expect(await listPassages(db, shelf, { offset: 2, limit: 3 })).toEqual(all.slice(2, 5));
});

test('each passage leads to the next of its unit, and the last to none', async () => {
  const [unit] = await listUnits(db, { reader: '6-8', subject: 'science', grade: '6-8' });
  const all = await listPassages(db, { ...unit, reader: '6-8' }, PAGE);
  const next = await Promise.all(all.map((passage) => passageAfter(db, passage, '6-8')));
  expect(next).toEqual([...all.slice(1), undefined]);
});

test('a young reader meets no mature passage by browsing, searching or its id', async () => {
  const shelf = { reader: '3-5', subject: 'science', grade: '6-8' };
  const [{ passage }] = await search('puberty');
  expect((await listPassages(db, shelf, PAGE)).map(({ id }) => id)).not.toContain(passage.id);
  expect(await search('puberty', { reader: '3-5' })).toEqual([]);
  expect(await getPassage(db, passage.id, '3-5')).toBeNull();
});

test('an exact title comes first, in the reader’s band', async () => {
  const hits = await search('MITOCHONDRIA', { reader: '9-12' });
  expect(hits.length).toBeGreaterThan(2);
  expect(hits[0].passage).toMatchObject({ title: 'Mitochondria', grade: '9-12' });
  expect(marked(hits[0].title)).toEqual(['Mitochondria']);
});

test.each([
  ['cafe', 'café'],
  ['visitor', 'visitors'],
  ['paris foot', 'Paris'],
  ['afterno', 'afternoon'],
])('"%s" finds and marks "%s"', async (query, word) => {
  const [{ excerpt }] = await search(query, { subject: 'languages', grade: '6-8' });
  expect(marked(excerpt)[0]).toBe(word);
});

test('no query breaks the search', async () => {
  const queries = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('"', 'a AND', 'NEAR(', 'words:*', 'x '.repeat(10_000)),
  );
  await fc.assert(
    fc.asyncProperty(queries, async (query) => Array.isArray(await search(query))),
    { seed: 1 },
  );
});

test.each([
  'evaporate evaporates evaporated evaporating',
  'leaf leaves',
  'gas gases',
  'virus viruses',
  'use uses used using',
  'community communities',
  'discover discovered',
  'multiply multiplied multiplying',
  'volcano volcanoes',
  'cause causes caused',
])('"%s" share a stem', (words) => {
  expect(new Set(words.split(' ').map(stemOf)).size).toBe(1);
});

test.each([
  'capital capitalism',
  'organ organism organic',
  'universe university',
  'general generator generate',
])('"%s" keep apart', (words) => {
  expect(new Set(words.split(' ').map(stemOf)).size).toBe(words.split(' ').length);
});

test('different ways to write one thing give the same words', () => {
  expect(wordsOf('WWII, the U.S., H₂O and 1,000')).toEqual(
    wordsOf('Second World War the USA h2o and 1000'),
  );
});
