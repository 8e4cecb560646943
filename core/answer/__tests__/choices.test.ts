import { fakeLibrary } from '@chalkpack/test/fakes/library';
import fc from 'fast-check';
import { answerText } from '../answer';
import { ask } from '../ask';
import { sharedBy, splitChoices } from '../choices';

const LESSONS = `---
subject: science
grade: 3-5
unit: Kinds of animals
---
## Reptiles
Q: What is a reptile?
Q: Which animals are reptiles?

A **reptile** is an animal with dry scales. Snakes, turtles and lizards are reptiles. A newt is not a reptile. A newt has wet skin.
## Iguanas
Q: What is an iguana?
Q: Where do iguanas live?

An **iguana** is a large green reptile. It lives in warm forests.
## Herons
Q: What is a heron?
Q: What do herons eat?

A **heron** is a bird that eats reptiles and fish. It has long legs.
`;

const db = fakeLibrary([LESSONS]);
const textOf = async (question) => answerText(await ask(db, { question, band: '3-5' }));

test.each([
  'Which is red? A) Mars B) the Moon C) Venus',
  '7. Which is red?\n(a) Mars\n(b) the Moon\n(c) Venus\n(d) none of the above',
  '1. Which is red? 1. Mars 2. the Moon 3. Venus',
  'Which is red? A: Mars B: the Moon C: Venus',
  'Which is red? A Mars B the Moon C Venus',
  'Which is red?\r\nMars\r\nthe Moon\r\nVenus',
  'Which is red? Mars, the Moon, or Venus?',
])('finds the choices in %j', (question) => {
  expect(splitChoices(question)).toEqual({
    stem: 'Which is red?',
    choices: ['Mars', 'the Moon', 'Venus'],
  });
});

test.each([
  'what are vitamins A, B and C for',
  'what is the mean of these: 3, 5, 7, 9',
  'when do i use accept or except',
  'which birds do not fly',
])('"%s" is no test question', (question) => {
  const split = splitChoices(question);
  expect([split.choices, sharedBy(split)]).toEqual([[], null]);
});

test.each([
  ['Which of these is a reptile? A) newt B) turtle C) trout', /^A reptile is.*turtles/],
  ['Which of these is a reptile? A) newt B) heron C) iguana', /^An iguana is/],
  ['Which is NOT a reptile? A) snake B) trout C) lizard', /^A reptile is/],
  ['All of these are reptiles except: a. turtle b. snake c. robin', /^A reptile is/],
  ['What is 3 + 4? a) 5 b) 7 c) 9', /Answer: 7$/],
])('answers %j', async (question, answer) => {
  expect(await textOf(question)).toMatch(answer);
});

test.each([
  'Which of these is a reptile? A) newt B) heron C) gecko',
  'Which is NOT a reptile? A) snake B) gecko C) robin D) skink',
  'Which of the following is not a reptile?',
  'All of the following are reptiles except',
])('declines %j, since no lesson settles it', async (question) => {
  expect(await textOf(question)).toBe('Not from library.');
});

test('hundreds of blank lines are no choices', () => {
  expect(splitChoices(`Why?${' \n'.repeat(700)}How?`).choices).toEqual([]);
});

test('no mix of labels and words breaks it', async () => {
  const pieces =
    'Which of these is a |not |reptile|?|:|\n| A) | B) | C) |, | or | except|(|"'.split('|');
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...pieces), { size: 'medium' }), async (some) => {
      expect(await textOf(`${some.join('')}?`)).not.toBe('');
    }),
    { seed: 1 },
  );
});
