import { completeWord, findEntry, lookUp } from '@chalkpack/core/words/dictionary';
import { wordKey } from '@chalkpack/core/words/key';
import { isPlayable } from '@chalkpack/core/words/puzzle';
import { suggestSpellings, unknownWords } from '@chalkpack/core/words/speller';
import { wordsAsText } from '@chalkpack/core/words/text';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { asDatabase, openBuilder } from '../../sqlite';
import { readContent } from '../content';
import { keptWords } from '../headwords';
import { readSources } from '../packages';
import { writeWordTables } from '../tables';

const cases = readFileSync('test/fixtures/words/lookups.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
const sources = readSources(resolve('pack'));

// Only the senses of these words are built, since all of WordNet takes too long for a test.
const wanted = new Set([
  ...cases.flatMap(({ query, headword }) => [wordKey(query), headword]),
  ...'saw see turkey calendar calender cocaine shit ship ass physics physic bank say'.split(' '),
  'give up',
]);
for (const { synonyms } of sources.plain.filter(({ word }) => wanted.has(word))) {
  for (const word of synonyms) wanted.add(word);
}
const builder = openBuilder();
writeWordTables(builder, {
  ...sources,
  synsets: sources.synsets.filter(({ words }) => words.some((word) => wanted.has(wordKey(word)))),
});
const db = asDatabase(builder);
afterAll(() => db.close());

test.each(cases)('$kind: $query', async ({ mode, query, any, none, headword }) => {
  const result = await wordsAsText(db, { mode, query });
  const isShown = (part) => result.text.toLowerCase().includes(part);
  expect(any.filter(isShown)).not.toEqual([]);
  expect(none.filter(isShown)).toEqual([]);
  if (headword) expect(result.headword.toLowerCase()).toBe(headword);
});

test('our own meaning comes first, and then the commonest', async () => {
  const mouse = await findEntry(db, 'mouse');
  expect(mouse.senses[0].modelWritten).toBe(true);
  expect(mouse.senses.find((sense) => !sense.modelWritten).definition).toMatch(/rodents/);
  expect((await findEntry(db, 'bank')).senses[0].definition).toMatch(/^Sloping land/);
});

test('a name keeps its capital', async () => {
  const { word, senses } = await findEntry(db, 'TURKEY');
  expect(word).toBe('turkey');
  expect(senses.find(({ definition }) => /republic/.test(definition)).spelling).toBe('Turkey');
});

test('a form that is also a word shows both, unless nobody would mean the base', async () => {
  expect(await lookUp(db, 'saw')).toMatchObject({ entry: { word: 'see' }, also: { word: 'saw' } });
  expect(await lookUp(db, 'physics')).toMatchObject({ how: 'exact', others: [] });
  expect((await findEntry(db, 'gave up')).word).toBe('give up');
});

test('a rare word offers the everyday one that it may be a slip for', async () => {
  expect(await lookUp(db, 'calender')).toMatchObject({ how: 'exact', others: ['calendar'] });
});

describe('screening', () => {
  const { screening, synsets } = sources;
  const byId = new Map(synsets.map((synset) => [synset.id, synset]));

  test('every line names a sense, word or example that WordNet has', () => {
    const ids = [...screening.removed, ...screening.reworded.keys()];
    expect(ids.filter((id) => !byId.has(id))).toEqual([]);
    const lists = [...screening.sensitive, ...screening.removedWords];
    expect(
      lists.filter(([id, words]) => !words.every((word) => byId.get(id)?.words.includes(word))),
    ).toEqual([]);
    expect(
      screening.removedExamples.filter(({ id, text }) => !byId.get(id)?.examples.includes(text)),
    ).toEqual([]);
  });

  test('no sense in all of WordNet keeps a slur, an obscenity or a street name', () => {
    const unfit =
      /\(ethnic slur\)|offensive (term|name)|obscene terms|street names? for|vulgar slang|fuck|\bshit\b|\bcunt|\bwhore/i;
    const kept = synsets.filter((synset) => {
      const words = keptWords(synset, sources);
      const definition = screening.reworded.get(synset.id) ?? synset.definition;
      return words.length > 0 && unfit.test(`${words.join()} ${definition}`);
    });
    expect(kept.map(({ id }) => id)).toEqual([]);
  });

  test('no sense in all of WordNet keeps a sexual or demeaning example', () => {
    const unfit =
      /pa?edophil|porn|brothel|\bstrips in\b|\bhis advances|\bsemen\b|\bwhore|\bsexy|dizzy blonde|\bqueer|exposed himself|necking|voyeur|one-night stand|\bsissies/i;
    const removed = new Set(screening.removedExamples.map(({ id, text }) => id + text));
    const kept = synsets
      .filter(({ id }) => !screening.removed.has(id) && !screening.sensitive.has(id))
      .flatMap(({ id, examples }) =>
        examples.filter(
          (text) =>
            unfit.test(text) &&
            !removed.has(id + text) &&
            !screening.removedWords.get(id)?.some((word) => text.includes(word)),
        ),
      );
    expect(kept).toEqual([]);
  });

  test('a factual word on an adult topic can be looked up but is never offered', async () => {
    expect((await findEntry(db, 'cocaine')).senses).toMatchObject([{ synonyms: [], related: [] }]);
    expect(await completeWord(db, 'coca')).toEqual([]);
    expect(await suggestSpellings(db, 'cocane')).not.toContain('cocaine');
    expect(await isPlayable(db, 'cocaine')).toBe(false);
    expect(await isPlayable(db, 'asses')).toBe(false);
  });

  test('an obscenity is neither shown nor corrected to an innocent word', async () => {
    expect(await lookUp(db, 'shit')).toEqual({ entry: null, how: 'none', others: [] });
    expect(await unknownWords(db, ['shits'])).toEqual([]);
  });
});

test('a faulty line in our own files is named', () => {
  const folder = mkdtempSync(join(tmpdir(), 'chalkpack-'));
  cpSync('pack/content/words', folder, { recursive: true });
  writeFileSync(
    join(folder, 'entries/3-5.txt'),
    '\uFEFF# Notes\r\ncat | animal | a pet | A cat.\r\n',
  );
  expect(() => readContent(folder)).toThrow(/entries\/3-5.txt, line 2 should be: word \| part/);
  rmSync(folder, { recursive: true });
});
