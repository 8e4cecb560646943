import { asDatabase, openBuilder } from '@chalkpack/pack/sqlite';
import { GRADE_BANDS } from '@chalkpack/schemas/school';
import { seededRandom } from '@chalkpack/test/fakes/random';
import { addSampleWords } from '@chalkpack/test/fakes/words';
import fc from 'fast-check';
import { Refusal } from '../../refusal';
import { completeWord, findEntry, lookUp } from '../dictionary';
import { drawIdioms, drawWords } from '../draw';
import { browseIdioms, lookUpIdiom, searchIdioms } from '../idioms';
import { wordKey } from '../key';
import { solvePuzzle } from '../puzzle';
import { searchSayings } from '../sayings';
import { unknownWords } from '../speller';

const builder = openBuilder();
addSampleWords(builder);
const db = asDatabase(builder);
afterAll(() => db.close());

const solve = (pattern, letters = '', limit = 5000) => solvePuzzle(db, { pattern, letters }, limit);
const phrases = async (text) => (await searchIdioms(db, text)).map(({ phrase }) => phrase);

describe('dictionary', () => {
  test.each([
    ['“Happy!”', 'happy', 'exact'],
    ["'happy'", 'happy', 'exact'],
    ['hap\u00adpy', 'happy', 'exact'],
    ['we´re', "we're", 'exact'],
    ['were', 'be', 'form'],
    ['hoping', 'hope', 'form'],
    ['hopping', 'hop', 'form'],
    ['dog’s', 'dog', 'form'],
    ['prime numbers', 'prime number', 'form'],
    ['dont', "don't", 'spelling'],
    ['goed', 'go', 'spelling'],
    ['laf', 'laugh', 'spelling'],
    ['nife', 'knife', 'spelling'],
  ])('%s finds %s', async (typed, word, how) => {
    expect(await lookUp(db, typed)).toMatchObject({ entry: { word }, how });
  });

  test.each(['', '?!', '🙂', 'xqzzvwk', '12345', '水'])('%j finds nothing', async (typed) => {
    expect((await lookUp(db, typed)).entry).toBeNull();
  });

  test('findEntry never guesses', async () => {
    expect(await findEntry(db, 'becuz')).toBeNull();
  });

  test('completes the start of a word', async () => {
    expect(await completeWord(db, 'Reluc')).toEqual(['reluctant']);
    expect(await completeWord(db, '%')).toEqual([]);
  });

  test('tells many unknown words from real ones at once', async () => {
    expect(await unknownWords(db, ['Why', 'plnts', 'plants', 'earth’s', 'Grean'])).toEqual([
      'plnts',
      'Grean',
    ]);
  });

  test('refuses a pasted page', async () => {
    await expect(lookUp(db, 'word '.repeat(1000))).rejects.toThrow(/too long/);
  });

  test('any text has a stable key, and gives a result or a refusal', async () => {
    const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
    const refusalOnly = (error) => expect(error).toBeInstanceOf(Refusal);
    await fc.assert(
      fc.asyncProperty(text, async (typed) => {
        expect(wordKey(wordKey(typed))).toBe(wordKey(typed));
        await lookUp(db, typed);
        await searchSayings(db, typed);
        await solve(typed).catch(refusalOnly);
        await solve('???', typed).catch(refusalOnly);
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

describe('idioms', () => {
  test.each([
    ['he let the cat out of the bag yesterday', 'let the cat out of the bag'],
    ['spill the b', 'spill the beans'],
    ['peice of cake', 'a piece of cake'],
    ['hit the sack', 'hit the sack'],
    ['pulled her leg', "pull someone's leg"],
    ['very rarely', 'once in a blue moon'],
  ])('%s finds %s', async (typed, phrase) => {
    expect((await phrases(typed))[0]).toBe(phrase);
  });

  test('a phrase that is no idiom falls back on the dictionary', async () => {
    expect(await searchSayings(db, 'solar system')).toMatchObject({
      idioms: [],
      entry: { word: 'solar system' },
    });
  });

  test('a strict look-up takes a whole idiom only', async () => {
    expect((await lookUpIdiom(db, 'broke the ice')).phrase).toBe('break the ice');
    expect((await lookUpIdiom(db, 'as hard as a rock')).phrase).toBe('hard as a rock');
    expect((await lookUpIdiom(db, 'to be in a pickle')).phrase).toBe('in a pickle');
    for (const text of ['a pickle', 'the moon', 'the', 'very easy', 'hard rock', 'fire ball']) {
      expect(await lookUpIdiom(db, text)).toBeNull();
    }
  });

  test('there are at least 600, and none twice', async () => {
    const { idioms, count } = await browseIdioms(db, null, 5000);
    expect(count).toBeGreaterThanOrEqual(600);
    expect(new Set(idioms.map(({ phrase }) => phrase)).size).toBe(count);
    expect(idioms.filter(({ groups }) => groups.length === 0)).toEqual([]);
  });

  test('no two idioms of a draw share a group', async () => {
    const drawn = await drawIdioms(db, seededRandom(1), 60);
    const groups = drawn.flatMap((idiom) => idiom.groups);
    expect(drawn).toHaveLength(60);
    expect(new Set(groups).size).toBe(groups.length);
  });
});

describe('puzzles', () => {
  const everyWord = builder.all('SELECT word FROM word_puzzles').map(({ word }) => word);

  function fits(word, pattern, letters) {
    const left = [...letters];
    const take = (letter) => left.includes(letter) && left.splice(left.indexOf(letter), 1);
    return (
      word.length === pattern.length &&
      [...word].every((letter, at) =>
        pattern[at] === '?' ? !letters || take(letter) || take('?') : pattern[at] === letter,
      )
    );
  }

  test('agrees with trying every word', async () => {
    const puzzle = fc.record({
      word: fc.constantFrom(...everyWord),
      mask: fc.nat(),
      spare: fc.option(fc.stringMatching(/^[aeinrst?]{0,5}$/)),
    });
    await fc.assert(
      fc.asyncProperty(puzzle, async ({ word, mask, spare }) => {
        const isBlank = (_, at) => ((mask | 1) >> at) & 1;
        const pattern = [...word]
          .map((letter, at) => (isBlank(letter, at) ? '?' : letter))
          .join('');
        const letters = spare === null ? '' : [...word].filter(isBlank).join('') + spare;
        const expected = everyWord.filter((one) => fits(one, pattern, letters));
        const { words, count } = await solve(pattern, letters);
        expect(words.sort()).toEqual(expected.sort());
        expect(count).toBe(expected.length);
      }),
      { seed: 1, numRuns: 150 },
    );
  });

  test('each letter fills one blank', async () => {
    expect((await solve('b??k', 'oac')).words).toEqual(['back']);
    expect((await solve('B _ _ K', 'O, O')).words).toEqual(['book']);
  });

  test('letters alone, in either box, give anagrams and shorter words', async () => {
    const answer = await solve('', 'netsil');
    expect([...answer.words].sort()).toEqual(['listen', 'silent']);
    expect(answer.shorter.words).toContain('nest');
    expect(await solve('netsil')).toEqual(answer);
  });

  test('counts past the limit', async () => {
    const { words, count } = await solve('?????', '', 10);
    expect(words).toHaveLength(10);
    expect(count).toBe(everyWord.filter((word) => word.length === 5).length);
  });

  test.each([
    ['c4t', '', /only letters/],
    ['?'.repeat(31), '', /at most 30/],
    ['cat', 'abc', /Put a \?/],
    ['c???', 'a', /3 blanks, but you have only 1 letter\./],
  ])('refuses %s with %j', async (pattern, letters, message) => {
    await expect(solve(pattern, letters)).rejects.toThrow(message);
  });
});

test.each(GRADE_BANDS)('draws different words with fair clues for %s', async (band) => {
  const draw = { band, count: 30, minLength: 5, maxLength: 5 };
  const drawn = await drawWords(db, seededRandom(1), draw);
  expect(new Set(drawn.map(({ word }) => word)).size).toBe(30);
  for (const { word, meaning } of drawn) {
    expect(word).toMatch(/^[a-z]{5}$/);
    expect(meaning.toLowerCase()).not.toContain(word);
  }
});
