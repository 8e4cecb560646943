import { fakeLibrary } from '@chalkpack/test/fakes/library';
import { understand } from '../query';
import { weighTogether } from '../ranking/agreement';
import { rank } from '../ranking/rank';
import { plainWording } from '../wording';

const SCIENCE = `---
subject: science
grade: K-2
unit: Animals
---
## Why cats purr
Q: Why do cats purr?
Q: What is a purr?

Cats purr when they feel calm. They may purr 25 times per second.
## Why squirrels bury nuts
Q: Why do squirrels bury nuts?
Q: Where do squirrels hide food?

Squirrels bury nuts to eat in winter.
## Jays
Q: Why do jays bury seeds?
Q: What do jays eat?

A **jay** may eat a berry now, and bury seeds for later.
`;

const PHONICS = `---
subject: english
grade: K-2
unit: Phonics
---
## The ow sound
Q: What sound does ow make?
Q: How do I read ow?

OW makes the sound in "cow".
`;

const db = fakeLibrary([SCIENCE, PHONICS]);
const queryFor = (question) => understand(db, plainWording(question));

test.each([
  ['why do cats pur', 'why do cats purr'],
  ['why do squirrels berry nuts', 'why do squirrels bury nuts'],
  ['What is the CTA?', 'what is the cta'],
  ['which berry do jays eat', 'which berry do jays eat'],
])('reads "%s" as "%s"', async (typed, meant) => {
  expect((await queryFor(typed)).text).toBe(meant);
});

test.each([
  ['what sound does ow make', true],
  ['what sound does a cow make', false],
  ['what does a cow say', false],
  ['what sound does the letter m make', false],
  ['what sound does long a make', false],
])('whether the lesson on OW may answer "%s" is %s', async (question, expected) => {
  const ranked = await rank(db, await queryFor(question), { band: 'K-2' });
  expect(ranked.find(({ id }) => id.endsWith('the-ow-sound')).mayAnswer).toBe(expected);
});

test('"which gas" is matched by any gas that the question does not name', async () => {
  const [gas] = (await queryFor('which gas is made with oxygen')).terms;
  expect([gas.credits.has('nitrogen'), gas.members.includes('oxygen')]).toEqual([true, false]);
});

describe('a passage that fits a description', () => {
  const passage = (name, text, odds) => ({
    match: { names: [{ terms: [name] }], sentences: [{ terms: text.split(' ') }] },
    odds,
    forAnyone: odds,
  });
  const weigh = (...passages) => [
    ...weighTogether({ given: new Set(['cell']) }, passages).values(),
  ];

  test('keeps its odds when alone, and loses them to equal rivals', () => {
    const rivals = ['squid', 'octopus', 'cuttlefish', 'nautilus'].map((one) =>
      passage(one, one, 3),
    );
    expect(weigh(rivals[0])[0]).toBeCloseTo(3);
    expect(Math.max(...weigh(...rivals))).toBeLessThan(-0.4);
  });

  test('is passed by one that also names what the others answer', () => {
    const [first, second] = weigh(
      passage('cell', 'cell', 3),
      passage('transport', 'transport osmosis', 2.8),
      passage('osmosis', 'osmosis', 2.6),
    );
    expect(second).toBeGreaterThan(first);
  });
});
