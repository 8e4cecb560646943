import { countCharacters } from '@chalkpack/schemas/text';
import fc from 'fast-check';
import { noteName, typedParts } from '../parts';
import { excerpt, prepareSearch, searchNotes } from '../search';

const notes = [
  ['Cells', 'Plants have a cell wall.'],
  ['Français', 'L’école est fermée.\u00a0Très bien'],
  ['Sums', '2*3*4 = 24 (c) [x]'],
  ['Walls', 'A CELL in a castle'],
  ['', '光合作用需要阳光'],
].map(([title, body], day) => ({ title, body, updatedAt: `2027-01-0${day + 1}` }));

test.each([
  ['cell', ['Cells', 'Walls']],
  ['  wall   CELL ', ['Walls', 'Cells']],
  ["l'ecole FRANCAIS", ['Français']],
  ['TRÈS', ['Français']],
  ['2*3 [x', ['Sums']],
  ['.*', []],
  ['阳光', ['']],
])('searching for %j', async (query, titles) => {
  const unseen = notes.map((note) => ({ ...note }));
  const found = () => searchNotes(unseen, query).map(({ title }) => title);
  expect(found()).toEqual(titles);
  await prepareSearch(unseen);
  expect(found()).toEqual(titles);
});

test('a search is whole before and after its preparation ends', async () => {
  const many = Array.from({ length: 600 }, () => ({ title: '', body: 'École' }));
  const preparing = prepareSearch(many);
  expect(searchNotes(many, 'ecole')).toHaveLength(600);
  await preparing;
  expect(searchNotes(many, 'ecole')).toHaveLength(600);
});

test('a note is found by its own text, in any script', () => {
  const finds = (body) => searchNotes([{ title: '', body }], body).length === 1;
  expect(
    fc.check(fc.property(fc.string({ unit: 'grapheme' }), finds), { seed: 4 }).counterexample,
  ).toBeNull();
});

test('an excerpt starts just before the match, in the note’s own spelling', () => {
  const words = excerpt('one two three four five\n\nsix École eight', 'ecole');
  expect(words.map(({ word, matches }) => (matches ? `<${word}>` : word)).join(' ')).toBe(
    '… four five six <École> eight',
  );
});

test('typed text past either limit is all kept', () => {
  const title = '👩‍👩‍👧'.repeat(81);
  const body = '🇧🇩'.repeat(20_001);
  const parts = typedParts({ title, body });
  expect(parts.map((part) => part.body).join('')).toBe(`${title}\n\n${body}`);
  expect(parts.map((part) => countCharacters(part.title))).toEqual([80, 80]);
});

test('a note with no title goes by its first line', () => {
  expect(noteName({ title: '', body: '\n  Buy glue\nand tape' })).toBe('Buy glue');
  expect(noteName({ title: '', body: ' ' })).toBe('Untitled note');
  expect(typedParts({ title: '', body: `Poem\n${'la '.repeat(7000)}` })[1].title).toBe(
    'Poem (2 of 2)',
  );
});
