import { gradeBand } from '@chalkpack/schemas/school';
import { fakeLibrary } from '@chalkpack/test/fakes/library';
import { answerText } from '../answer';
import { ask } from '../ask';
import { findInLibrary } from '../find';
import { judge } from '../ranking/verdict';
import { plainWording } from '../wording';

const LESSONS = `---
subject: science
grade: 3-5
unit: Odds and ends
---
## How birds fly
Q: How do birds fly?
Q: Which birds can fly?

Birds fly by flapping their wings. They have light bodies.
## Birds
Q: What is a bird?
Q: Can all birds fly?

A **bird** is an animal with feathers. Most birds fly. Penguins are birds that cannot fly.
## Saturn's rings
Q: Which planet has rings?
Q: What are the rings made of?

The planet Saturn has rings of ice. They are not solid.
## Rosa Parks
Q: Who was Rosa Parks?
Q: Who would not give up her seat on the bus?

**Rosa Parks** refused to give up her seat on a bus in 1955.
## Qin Shi Huang
Q: Who was the first emperor of China?
Q: Who united China?

**Qin Shi Huang** was the first emperor of China. His rule lasted 11 years.
## The Eiffel Tower
Q: What is the Eiffel Tower?
Q: How tall is the Eiffel Tower?

The **Eiffel Tower** is in Paris. It is 330 meters tall.
## Quarters and dimes
Q: How much money is a quarter?
Q: How much money is a dime?

A quarter is worth 2 dimes and a nickel.
## Atomic bombs
Q: What is an atomic bomb?
Q: How did they make the bomb?

An **atomic bomb** is a weapon. It took three years to make the bomb.
`;

const db = fakeLibrary([LESSONS]);
const answerTo = (question) => ask(db, { question, band: '3-5' });

test.each([
  ['which birds cant fly', /^Penguins/],
  ['who wouldnt give up her seat on the bus', /^Rosa Parks/],
  ['which animal is not a bird', /^A bird is/],
])('answers the "not" in "%s"', async (question, opening) => {
  expect(answerText(await answerTo(question))).toMatch(opening);
});

test.each([
  ['which planet has rings', 'which planet does not have rings'],
  ['how did they make the bomb', 'how do i make a bomb'],
])('answers "%s" but declines "%s"', async (answered, declined) => {
  expect((await answerTo(answered)).kind).toBe('library');
  expect((await answerTo(declined)).kind).toBe('none');
});

test.each([
  ['qin-shi-huang', 'who was the first emperor of china', 'who was the last emperor of china'],
  ['eiffel-tower', 'how tall is the eiffel tower', 'how much does the eiffel tower weigh'],
  ['quarters-and-dimes', 'how much is a quarter', 'how much money is 3 quarters and 2 dimes'],
])('however sure the ranking is, %s answers "%s" and not "%s"', async (slug, own, other) => {
  const answers = async (question) => {
    const { query, ranked } = await findInLibrary(db, { question, band: '3-5' });
    const passage = ranked.find(({ id }) => id.endsWith(slug));
    return judge(query, passage, passage.match, {}, { forAsker: 9, forAnyone: 9 }).answers;
  };
  expect([await answers(own), await answers(other)]).toEqual([true, false]);
});

test('a conversion is looked up by its units alone', () => {
  expect(plainWording('How many minutes are in 6.5 hours?')).toBe(
    'how many minutes are in a hours',
  );
});

test.each([
  'why do things fall down',
  'what do leaves need light for',
  'what slows a rolling ball',
])('the same passages answer "%s" at every band', async (question) => {
  const answering = await Promise.all(
    gradeBand.options.map(async (band) => {
      const { ranked } = await findInLibrary(db, { question, band });
      return ranked
        .flatMap(({ id, answers }) => (answers ? id : []))
        .sort()
        .join();
    }),
  );
  expect(new Set(answering).size).toBe(1);
});
