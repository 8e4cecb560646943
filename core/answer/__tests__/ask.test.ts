import { fakeLibrary } from '@chalkpack/test/fakes/library';
import fc from 'fast-check';
import { countWords } from '../../text/sentences';
import { answerText, citationsOf, NEEDS_PACK, NOT_FROM_LIBRARY } from '../answer';
import { answerFrom, ask } from '../ask';
import { extract, spanFor } from '../extract';
import { findInLibrary } from '../find';

const PLACES = `---
subject: social-studies
grade: 3-5
unit: Places and people
kind: entry
---
## Georgia
**Georgia** is a country in Asia. The capital of Georgia is Tbilisi.
## Georgia (US state)
**Georgia** is a state in the South. The capital of Georgia is Atlanta.
## Lakes of Wales
Wales has many lakes among its hills. Bala holds the most water.
## Elizabeth I
**Elizabeth I** was queen of England from 1558 to 1603. She was the last Tudor queen of England.
`;

const db = fakeLibrary([PLACES]);
const answerTo = (question, band = '6-8') => ask(db, { question, band });
const textOf = async (question, band?) => answerText(await answerTo(question, band));

test('answers from the passage for the student’s band, cited first among at most five', async () => {
  const answer = await answerTo('What is photosynthesis?');
  expect(answer).toMatchObject({ kind: 'library', forOlderReaders: false });
  expect(citationsOf(answer)).toEqual(['chalkpack/science/6-8/photosynthesis']);
  expect(answer.passages[0].id).toBe(citationsOf(answer)[0]);
  expect(answer.passages.length).toBeLessThanOrEqual(5);
  expect(answerText(answer)).toMatch(/^Photosynthesis is the process/);
});

test('takes the nearest band when its own has nothing, and says that it is for older readers', async () => {
  const { passages, forOlderReaders } = await answerTo('what is photosynthesis', 'K-2');
  expect([passages[0].grade, forOlderReaders]).toEqual(['3-5', true]);
});

test('Simpler and Deeper lead to the same topic in the neighbouring bands', async () => {
  const question = { question: 'what is photosynthesis', band: '6-8' };
  const { simpler, deeper } = await ask(db, question);
  expect([simpler.grade, deeper.grade]).toEqual(['3-5', '9-12']);
  const simple = await answerFrom(db, simpler.id, question);
  expect(simple).toMatchObject({ kind: 'library', simpler: null, deeper: { grade: '6-8' } });
  expect((await answerFrom(db, 'gone', question)).kind).toBe('none');
});

test('offers follow-up questions on other topics', async () => {
  const { leads } = await answerTo('what is mitosis');
  expect(leads.map(({ title }) => title)).toContain('Meiosis');
});

test.each([
  ['can u tell me what photosynthesis is plz', 'Photosynthesis'],
  ['wut is fotosinthesis', 'Photosynthesis'],
  ['i have a test tomorrow on mitosis', 'Mitosis'],
  ['my teacher talked all day today and i got lost. what is gravity?', 'Gravity'],
  ['what caused ww1', 'Causes of World War I'],
  ['🌋 VOLCANOES 🌋', 'Volcanoes'],
  ['what does density mean', 'Density'],
])('understands "%s"', async (question, title) => {
  const { kind, passages } = await answerTo(question);
  expect([kind, passages[0].title]).toEqual(['library', title]);
});

test('leads with the detail that was asked for', async () => {
  expect(await textOf('what do ribosomes do')).toMatch(/^[^.]*ibosomes/);
  expect(await textOf('how do you say green in spanish')).toMatch(/^Green is "verde"/);
  expect(await textOf('Which Spanish word means green?')).toMatch(/^Green is "verde"/);
  expect(await textOf('what does verde mean')).toMatch(/^Green is "verde"/);
  expect(await textOf('whats green and yellow in french')).toMatch(/"vert"[^]*"jaune"/);
});

test('keeps the opening when a detail is true only of what the title names', async () => {
  const { query, ranked } = await findInLibrary(db, {
    question: 'which lake holds the most water',
    band: '3-5',
  });
  const { match } = ranked.find(({ id }) => id.endsWith('lakes-of-wales'));
  expect(spanFor(query, match)).toEqual({ start: 0, detail: 1 });
});

test('compares with one passage for each side', async () => {
  const { parts, passages } = await answerTo('difference between an aardvark and a pangolin');
  expect(passages.slice(0, 2).map(({ title }) => title)).toEqual(['Aardvark', 'Pangolin']);
  expect(parts.map(({ citation }) => citation)).toEqual(passages.slice(0, 2).map(({ id }) => id));
});

test('answers for both when a name could mean two things', async () => {
  const text = await textOf('what is the capital of georgia');
  expect([text.includes('Tbilisi'), text.includes('Atlanta')]).toEqual([true, true]);
});

test.each([
  'whats for lunch today',
  'when is my photosynthesis test',
  'flarn the wibble',
  'how do you say green in german',
  'how do you say screwdriver in spanish',
  'who is the queen of england',
  'mitosis vs snorkeling',
  'what caused world war 2',
  '😀',
])('declines "%s"', async (question) => {
  const answer = await answerTo(question);
  expect([answer.kind, answerText(answer), citationsOf(answer)]).toEqual([
    'none',
    NOT_FROM_LIBRARY,
    [],
  ]);
});

test('offers the nearest topics when it declines', async () => {
  const { leads } = await answerTo('mitosis vs snorkeling');
  expect(leads[0].title).toBe('Mitosis');
});

test.each(['what is puberty', 'what was the holocaust'])(
  'keeps "%s" from grades K to 5',
  async (question) => {
    const { passages } = await answerTo(question, '6-8');
    expect(await answerTo(question, '3-5')).toMatchObject({
      kind: 'none',
      passages: [],
      leads: [],
    });
    expect((await answerFrom(db, passages[0].id, { question, band: 'K-2' })).kind).toBe('none');
  },
);

test('hands math to the solver, with or without a pack', async () => {
  const answer = await answerTo('solve 2x + 3 = 11');
  expect([answer.kind, answer.lookup]).toEqual(['math', 'solve 2x + 3 = 11']);
  expect(answerText(answer)).toContain('x = 4');
  expect(citationsOf(await answerTo('1/5 + 2/5', '3-5'))[0]).toContain('adding-fractions');
  expect(answerText(await ask(null, { question: 'what is 12 times 7', band: '3-5' }))).toContain(
    '84',
  );
});

test('hands a word or idiom that no lesson teaches to the dictionary', async () => {
  expect(await answerTo('what does reluctant mean')).toMatchObject({
    kind: 'word',
    lookup: 'reluctant',
  });
  expect(await answerTo('define reluctent')).toMatchObject({ kind: 'word', lookup: 'reluctant' });
  expect(await textOf('what does piece of cake mean')).toMatch(/easy/);
});

test('asks for a pack, and for a question', async () => {
  expect(answerText(await ask(null, { question: 'what is a noun', band: '3-5' }))).toBe(NEEDS_PACK);
  await expect(answerTo('  ')).rejects.toThrow('Type a question first.');
});

test('no text breaks it, and none takes many queries', async () => {
  const pieces = [
    '"',
    "'",
    '*',
    '(',
    ')',
    ':',
    '^',
    '-',
    ' AND ',
    ' NEAR ',
    ' vs ',
    ' in spanish',
    'names:',
    '\0',
    '\ud83d',
    '水',
    'constructor ',
    'gravity ',
    'the ',
  ];
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(fc.constantFrom(...pieces)).map((some) => some.join('')),
  );
  await fc.assert(
    fc.asyncProperty(text, fc.constantFrom(1, 2000), async (piece, times) => {
      let queries = 0;
      const counting = { all: (sql, params) => (queries++, db.all(sql, params)) };
      const { parts } = await ask(counting, {
        question: `${piece.repeat(times).slice(0, 20_000)}?`,
        band: '6-8',
      });
      expect(parts[0].text).not.toBe('');
      expect(queries).toBeLessThan(40);
    }),
    { seed: 1, numRuns: 120 },
  );
});

test('an extract is neighbouring sentences of at most 90 words that reach the detail', () => {
  const sentences = Array.from(
    { length: 13 },
    (_, at) => `Sentence ${at} has just ten words from start to end.`,
  );
  const text = extract(sentences.join(' '), { start: 0, detail: 11 });
  expect([text, countWords(text)]).toEqual([sentences.slice(3, 12).join(' '), 90]);
  expect(extract('Cats purr. Dogs bark. They also dig.', { start: 2, detail: 2 })).toBe(
    'Dogs bark. They also dig.',
  );
});
