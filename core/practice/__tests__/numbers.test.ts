import { OPERATIONS } from '@chalkpack/schemas/records/practice';
import { GRADE_BANDS } from '@chalkpack/schemas/school';
import { seededRandom } from '@chalkpack/test/fakes/random';
import fc from 'fast-check';
import { dealFacts, gridFacts, RANGE_TOPS, statOf, sumQuestion, withAnswer } from '../facts';
import { easiestWay, moveText, play, tableOf, wholeWay } from '../make24/moves';
import { dealPuzzles } from '../make24/puzzles';
import { accuracyOf, starsFor } from '../progress';
import { markTurn, nextTurn, scoreOf, startRound } from '../round';
import { spoken } from '../spoken';
import { trickById, TRICKS } from '../tricks/catalog';
import { dealExercises, exerciseOf } from '../tricks/trick';

const forSeeds = (numRuns, check) =>
  fc.assert(
    fc.property(fc.nat(), (seed) => check(seededRandom(seed))),
    { seed: 24, numRuns },
  );

/** Works a sum out from the text that a student sees, with none of the code under test. */
function valueOf(text) {
  const last = /… \+ (\d+)/.exec(text)?.[1];
  if (last) return Array.from({ length: Number(last) }).reduce((sum, _, n) => sum + n + 1, 0);
  const signs = { '−': '-', '×': '*', '÷': '/', '²': '**2', '% of': '/100*' };
  const value = Function(`return ${text.replace(/[−×÷²]|% of/g, (sign) => signs[sign])}`)();
  return Number(value.toFixed(9));
}

describe('a round', () => {
  test('gives a miss one second try, after two other cards', () => {
    let round = startRound([...'abcde'], 4);
    const seen = [];
    for (; round.turns[round.at]; round = nextTurn(round)) {
      const { item } = round.turns[round.at];
      seen.push(item);
      round = markTurn(round, item !== 'b', true);
    }
    expect(seen.join('')).toBe('abcdbe');
    expect(scoreOf(round)).toEqual({ attempts: 6, correct: 4 });
    expect(round).toMatchObject({ streak: 1, bestStreak: 5 });
  });

  test('takes one answer for a card, and does not count a card passed over', () => {
    const marked = markTurn(nextTurn(startRound([1, 2])), true);
    expect(scoreOf(markTurn(marked, false))).toEqual({ attempts: 1, correct: 1 });
  });

  test('only a clean sheet is 100%, and any round earns a star', () => {
    const tallies = [0, 200, 299, 300].map((correct) => ({ attempts: 300, correct }));
    expect(tallies.map(accuracyOf)).toEqual(['0%', '67%', '99%', '100%']);
    expect(tallies.map(starsFor)).toEqual([1, 2, 3, 3]);
  });

  test('signs are spoken as words', () => {
    expect(spoken('35² − 8 ÷ 2')).toBe('35 squared minus 8 divided by 2');
    expect(spoken('1 + 2 + … + 10')).toBe('1 plus 2 and so on up to 10');
  });
});

describe('flashcards', () => {
  const drills = OPERATIONS.flatMap((op) => RANGE_TOPS.map((top) => ({ op, top })));
  const first = (right) => ({ right, secondTry: false });

  test.each(drills)('$op up to $top deals ten different facts with whole answers', (drill) => {
    forSeeds(15, (random) => {
      const deck = dealFacts(drill, statOf([], drill.op), random);
      const cards = deck.map(([a, b]) => sumQuestion(a, drill.op, b));
      expect(new Set(deck.map(String)).size).toBe(10);
      expect(deck.flat().filter((number) => number < 0 || number > drill.top)).toEqual([]);
      expect(
        cards.filter(({ prompt, answer }) => !/^\d+$/.test(answer) || answer !== valueOf(prompt)),
      ).toEqual([]);
    });
  });

  test('a miss opens the next deck of its range, even after a right second try', () => {
    let stat = withAnswer(statOf([], '×'), [7, 8], first(false));
    stat = withAnswer(stat, [70, 8], first(false));
    stat = withAnswer(stat, [7, 8], { right: true, secondTry: true });
    const deck = dealFacts({ op: '×', top: 12 }, stat, seededRandom(1));
    expect(deck[0]).toEqual([7, 8]);
    expect(deck).not.toContainEqual([70, 8]);
    expect(withAnswer(stat, [7, 8], first(true))).toMatchObject({
      attempts: 4,
      correct: 2,
      bestStreak: 2,
      known: [[7, 8]],
      missed: [[70, 8]],
    });
  });

  test('right answers fill the whole grid before any fact is dealt twice', () => {
    let stat = statOf([], '÷');
    const random = seededRandom(2);
    while (stat.attempts < gridFacts('÷').length) {
      for (const pair of dealFacts({ op: '÷', top: 12 }, stat, random))
        stat = withAnswer(stat, pair, first(true));
    }
    expect(stat.known).toHaveLength(gridFacts('÷').length);
  });
});

describe('tricks', () => {
  test('there are at least 20, each with an id of its own', () => {
    expect(new Set(TRICKS.map(({ id }) => id)).size).toBe(TRICKS.length);
    expect(TRICKS.length).toBeGreaterThanOrEqual(20);
  });

  test.each(TRICKS)(
    '$title: ten fresh exercises, which true steps in whole numbers solve',
    (trick) => {
      forSeeds(25, (random) => {
        const exercises = [exerciseOf(trick, trick.example), ...dealExercises(trick, random)];
        const unsound = exercises.filter(({ prompt, answer, steps }) => {
          const sides = steps.map(({ sum }) => sum.split(' = '));
          const allTrue = sides.every(
            ([sum, result]) => /^[1-9]\d*$/.test(result) && valueOf(sum) === Number(result),
          );
          return !allTrue || answer !== valueOf(prompt) || answer !== Number(sides.at(-1)[1]);
        });
        expect(unsound).toEqual([]);
        expect(new Set(exercises.map(({ prompt }) => prompt)).size).toBe(11);
      });
    },
  );

  test('times 11 speaks of a carry only when there is one', () => {
    const lastStep = (number) =>
      exerciseOf(trickById('times-eleven'), [number, 11]).steps.at(-1).say;
    expect(lastStep(35)).toBe('Put that between 3 and 5');
    expect(lastStep(85)).toBe('Put that between 8 and 5, and carry the 1');
  });
});

describe('Make 24', () => {
  test.each(GRADE_BANDS)('each puzzle for %s has a way that uses every number once', (band) => {
    forSeeds(6, (random) => {
      const puzzles = dealPuzzles(band, random);
      expect(puzzles).toHaveLength(5);
      for (const { numbers, solution } of puzzles) {
        const left = [...numbers];
        for (const step of solution) {
          const [a, , b] = step.split(' ');
          for (const used of [a, b].map(valueOf)) {
            expect(left).toContain(used);
            left.splice(left.indexOf(used), 1);
          }
          left.push(valueOf(step.split(' = ')[0]));
        }
        expect(left).toEqual([24]);
      }
    });
  });

  test('the youngest only add and subtract, and fractions wait for high school', () => {
    forSeeds(6, (random) => {
      const steps = (band) =>
        dealPuzzles(band, random)
          .flatMap(({ solution }) => solution)
          .join();
      expect(steps('K-2')).not.toMatch(/[×÷/]|= −/);
      expect(steps('6-8')).not.toMatch(/\/|= −/);
    });
  });

  test('fractions are exact', () => {
    const table = tableOf([3, 3, 8, 8]);
    expect(wholeWay(table, OPERATIONS)).toBeNull();
    expect(easiestWay(table, OPERATIONS)).toEqual([
      '8 ÷ 3 = 8/3',
      '3 − (8/3) = 1/3',
      '8 ÷ (1/3) = 24',
    ]);
  });

  test('a dead end has no hint, zero divides nothing, and a result may be below zero', () => {
    expect(easiestWay(tableOf([1, 1, 1, 1]), OPERATIONS)).toBeNull();
    expect(play(tableOf([5, 0]), { from: 0, op: '÷', to: 1 })).toBeNull();
    expect(moveText(tableOf([2, -5]), { from: 0, op: '×', to: 1 })).toBe('2 × (−5) = −10');
  });
});
