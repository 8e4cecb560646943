import { shortOfTen, type Trick } from './trick';

export const ADDING: Trick[] = [
  {
    id: 'make-ten',
    title: 'Make ten',
    emoji: '🙌',
    tip: 'Fill the first number up to 10, then add what is left.',
    why: 'You only move a few from one pile to the other, so the total stays the same. And 10 is easy to add to.',
    ask: '+',
    example: [8, 5],
    draw(between) {
      const a = between(6, 9);
      return [a, between(11 - a, a)];
    },
    work(a, b, step) {
      const needed = step(`See what ${a} needs to make 10`, 10, '−', a);
      const left = step('Take that from the other number', b, '−', needed);
      step('Add what is left to 10', 10, '+', left);
    },
  },
  {
    id: 'near-doubles',
    title: 'Near doubles',
    emoji: '🍒',
    tip: 'When two numbers are next to each other, double the smaller one and add 1.',
    why: 'The bigger number is just the smaller one with 1 extra.',
    ask: '+',
    example: [6, 7],
    draw(between) {
      const small = between(2, 12);
      return between(0, 1) ? [small, small + 1] : [small + 1, small];
    },
    work(a, b, step) {
      const small = Math.min(a, b);
      const double = step('Double the smaller number', small, '+', small);
      step('Add 1 more', double, '+', 1);
    },
  },
  {
    id: 'add-nine',
    title: 'Add 9',
    emoji: '🎈',
    tip: 'Add 10, then take 1 away.',
    why: '9 is 1 less than 10, so adding 10 goes 1 too far.',
    ask: '+',
    example: [47, 9],
    draw: (between) => [between(1, 8) * 10 + between(2, 9), 9],
    work(a, _nine, step) {
      const over = step('Add 10', a, '+', 10);
      step('Take 1 away', over, '−', 1);
    },
  },
  {
    id: 'tens-then-ones',
    title: 'Tens, then ones',
    emoji: '🧱',
    tip: 'Add the tens. Add the ones. Then put the two together.',
    why: 'You can add the parts of numbers in any order and get the same total.',
    ask: '+',
    example: [46, 37],
    draw: (between) => [between(1, 6) * 10 + between(1, 7), between(1, 5) * 10 + between(1, 7)],
    work(a, b, step) {
      const tens = step('Add the tens', a - (a % 10), '+', b - (b % 10));
      const ones = step('Add the ones', a % 10, '+', b % 10);
      step('Put them together', tens, '+', ones);
    },
  },
  {
    id: 'round-and-give-back',
    title: 'Round up, give back',
    emoji: '🎁',
    tip: 'When a number ends in 8 or 9, add the next ten instead. Then give back the extra.',
    why: 'A round number is easy to add. Taking off the extra undoes the rounding.',
    ask: '+',
    example: [56, 38],
    draw: (between) => [between(2, 8) * 10 + between(3, 7), between(1, 6) * 10 + between(8, 9)],
    work(a, b, step) {
      const round = step(`Round ${b} up`, b, '+', shortOfTen(b));
      const over = step('Add the round number', a, '+', round);
      step('Give back the extra', over, '−', shortOfTen(b));
    },
  },
  {
    id: 'pair-the-ends',
    title: 'Pair the ends',
    emoji: '🌈',
    tip: 'To add a run of numbers, add the first and the last. Multiply by the number of pairs.',
    why: 'As you move in from both ends, one number goes up by 1 and the other goes down by 1. So every pair has the same total.',
    ask: (first, last) => ({
      prompt: `${first} + ${first + 1} + … + ${last}`,
      answer: (last * (last + 1)) / 2,
    }),
    example: [1, 100],
    draw: (between) => [1, between(3, 20) * 2],
    work(first, last, step) {
      const pair = step('Add the first and the last', first, '+', last);
      const pairs = step('Count the pairs', last, '÷', 2);
      step('Multiply', pair, '×', pairs);
    },
  },
];
