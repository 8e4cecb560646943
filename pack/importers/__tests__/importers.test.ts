import { ask } from '@chalkpack/core/answer/ask';
import { countWords } from '@chalkpack/core/text/sentences';
import { addSampleWords } from '@chalkpack/test/fakes/words';
import { strToU8, zipSync } from 'fflate';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { CHALKPACK, SCHOOL } from '../../library/authors';
import { writeLibrary } from '../../library/tables';
import { asDatabase, openBuilder } from '../../sqlite';
import { importFactbook } from '../factbook';
import { importLessons } from '../lessons';
import { subjectGuesser } from '../subjects';
import { importWikipedia } from '../wikipedia';

const scratch = mkdtempSync(join(tmpdir(), 'chalkpack-'));
afterAll(() => rmSync(scratch, { recursive: true }));

function folderOf(files) {
  const folder = mkdtempSync(join(scratch, 'source-'));
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), text);
  }
  return folder;
}

function zipOf(files) {
  const zip = zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, text]) => [name, Uint8Array.from(strToU8(text))]),
    ),
  );
  return join(folderOf({ 'source.zip': zip }), 'source.zip');
}

const doc = (id, title, ...paragraphs) =>
  `<doc id="${id}" url="https://simple.wikipedia.org/wiki?curid=${id}" title="${title}">\n${title}\n\n${paragraphs.join('\n')}\n</doc>\n`;

const WIKIPEDIA = {
  LICENSE: 'An extract of March 2020.',
  'AA/wiki_00': [
    doc(
      1,
      'Okapi',
      'The okapi () is a shy animal of the forest. It is  long. Its speed is formula_1 at most. There are three kinds:',
      'Okapis eat leaves (up to  a day) from trees. The picture shows one of them.',
      'Okapis are so stupid. Bob wrote this lol.',
    ),
    doc(2, 'Photosynthesis', 'Photosynthesis is the process by which plants make food.'),
    doc(3, 'Poker', 'Poker is a card game for money.'),
    doc(4, 'Beer', 'Beer is a drink made from grain.'),
    doc(
      5,
      'Zeus',
      'Zeus ruled the sky in old Greek stories. '.repeat(13),
      'In many of the old Greek stories, Zeus seduced a woman while in disguise.',
    ),
  ].join(''),
};

const FACTBOOK = {
  'europe/zz.json': JSON.stringify({
    Introduction: {
      Background: { text: '<p>Zedland was settled by sailors.</p><p>It became free in 1901.</p>' },
    },
    Geography: { Area: { 'total ': { text: '120 sq km' } } },
    'People and Society': { Languages: { Languages: { text: 'Zed 90%<br><b>note:</b> a guess' } } },
    Government: {
      'Country name': {
        'conventional short form': { text: 'Zedland' },
        'conventional long form': { text: 'none' },
      },
      Capital: { name: { text: 'San Jos&eacute;; note - it may move' } },
    },
  }),
  'world/xx.json': '{}',
};

const lessons = importLessons('test/fixtures/library/lessons', CHALKPACK);
const RULES = {
  titles: new Set(['Okapi', 'Photosynthesis', 'Zeus']),
  matureTitles: new Set(['Beer']),
  subjectOf: subjectGuesser(lessons),
};

describe.each([
  ['folder', folderOf],
  ['zip', zipOf],
])('from a %s', (_, source) => {
  test('Wikipedia gives only allowed titles and sound sentences, with credit', () => {
    const [beer, okapi, photosynthesis, ...zeus] = importWikipedia(source(WIKIPEDIA), RULES);
    expect(okapi).toMatchObject({
      id: 'wikipedia/1/1',
      body: 'The okapi is a shy animal of the forest.\n\nOkapis eat leaves from trees.',
      mature: false,
      source: { licence: 'CC BY-SA 3.0', url: 'https://simple.wikipedia.org/wiki?curid=1' },
    });
    expect(okapi.source.name).toMatch(/Okapi.*Simple English Wikipedia \(March 2020\)/);
    expect([beer.mature, photosynthesis.subject]).toEqual([true, 'science']);
    expect(zeus.map(({ title, body }) => [title, countWords(body)])).toEqual([
      ['Zeus', 104],
      ['Zeus, part 2', 14],
    ]);
  });

  test('the Factbook gives sentences without markup or notes', () => {
    expect(importFactbook(source(FACTBOOK)).map(({ title, body }) => [title, body])).toEqual([
      ['Zedland', 'The capital of Zedland is San José. The total area of Zedland is 120 sq km.'],
      ['People of Zedland', 'The languages spoken in Zedland are Zed 90%.'],
      ['History of Zedland', 'Zedland was settled by sailors.\n\nIt became free in 1901.'],
    ]);
  });

  test('a school’s lessons are read from any depth, and every bad file is named', () => {
    const good = `---\nsubject: arts\ngrade: 3-5\nunit: Ours\nkind: entry\n---\n## Song\n${'We sing it each day. '.repeat(5)}`;
    const files = { 'music/SONG.MD': good, 'README.md': 'Notes', '__MACOSX/._a.md': '?' };
    expect(importLessons(source(files), SCHOOL)).toMatchObject([{ id: 'school/arts/entry/song' }]);
    expect(() => importLessons(source({ 'a.md': '?', 'b.md': '?' }), SCHOOL)).toThrow(
      /a\.md:1: .*\n.*b\.md:1: /,
    );
  });
});

test('a wrong source is refused by name', () => {
  const other = folderOf({ 'notes.doc': 'text', 'ab.json': '{' });
  expect(() => importLessons(join(other, 'missing'), SCHOOL)).toThrow('There is no file or folder');
  expect(() => importLessons(join(other, 'notes.doc'), SCHOOL)).toThrow(
    'neither a folder nor a zip',
  );
  expect(() => importLessons(other, SCHOOL)).toThrow('holds no lesson files');
  expect(() => importWikipedia(other, RULES)).toThrow('holds no allowed articles');
  expect(() => importFactbook(other)).toThrow('ab.json is not JSON');
  expect(() => importFactbook(folderOf(WIKIPEDIA))).toThrow('holds no Factbook profiles');
});

test('a school’s lesson comes before ours, and ours before outside text, whose mature parts are kept back', async () => {
  const builder = openBuilder();
  addSampleWords(builder);
  const school = `---\nsubject: science\ngrade: 6-8\nunit: Forces\n---\n## Gravity\nQ: What is gravity?\nQ: Why do things fall?\n${'Gravity is a pull between masses. '.repeat(7)}`;
  writeLibrary(builder, [
    ...importLessons(folderOf({ 'forces.md': school }), SCHOOL),
    ...lessons,
    ...importWikipedia(folderOf(WIKIPEDIA), RULES),
    ...importFactbook(folderOf(FACTBOOK)),
  ]);
  const answer = (question, band = '6-8') => ask(asDatabase(builder), { question, band });
  const cited = async (question) => (await answer(question)).parts[0].citation;
  expect(await cited('what is photosynthesis')).toBe('chalkpack/science/6-8/photosynthesis');
  expect(await cited('what is gravity')).toBe('school/science/6-8/gravity');
  expect(await cited('what is an okapi')).toBe('wikipedia/1/1');
  expect(await cited('what is the capital of zedland')).toBe('factbook/zz/facts/1');
  expect((await answer('who was zeus', '3-5')).passages.map(({ title }) => title)).toEqual([
    'Zeus',
  ]);
});
