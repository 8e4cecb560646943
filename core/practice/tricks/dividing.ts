import type { Trick } from './trick';

const percentOf: Trick['ask'] = (percent, whole) => ({
  prompt: `${percent}% of ${whole}`,
  answer: (percent * whole) / 100,
});

export const DIVIDING: Trick[] = [
  {
    id: 'divide-by-four',
    title: 'Divide by 4',
    emoji: '🍕',
    tip: 'Take half, then take half again.',
    why: 'Half of a half is a quarter.',
    ask: '÷',
    example: [92, 4],
    draw: (between) => [between(11, 48) * 4, 4],
    work(a, _four, step) {
      const half = step('Take half', a, '÷', 2);
      step('Take half again', half, '÷', 2);
    },
  },
  {
    id: 'divide-by-five',
    title: 'Divide by 5',
    emoji: '⭐',
    tip: 'Double the number, then divide by 10.',
    why: 'Sharing twice as much among twice as many gives everyone the same share.',
    ask: '÷',
    example: [135, 5],
    draw: (between) => [between(13, 69) * 5, 5],
    work(a, _five, step) {
      const double = step('Double it', a, '×', 2);
      step('Divide by 10', double, '÷', 10);
    },
  },
  {
    id: 'fifteen-percent',
    title: 'Find 15%',
    emoji: '🧾',
    tip: 'Find 10%, then add half of that.',
    why: '15% is 10% and 5% together, and 5% is half of 10%.',
    ask: percentOf,
    example: [15, 80],
    draw: (between) => [15, between(1, 24) * 20],
    work(_fifteen, whole, step) {
      const tenth = step('Find 10%', whole, '÷', 10);
      const half = step('Halve that to get 5%', tenth, '÷', 2);
      step('Add the two', tenth, '+', half);
    },
  },
  {
    id: 'flip-the-percent',
    title: 'Flip the percent',
    emoji: '🥞',
    tip: 'Swap the two numbers when that makes the percent an easy one.',
    why: 'Either way, you multiply the two numbers and divide by 100. The order makes no difference.',
    ask: percentOf,
    example: [16, 25],
    draw: (between) => [between(2, 24) * 4, between(1, 2) * 25],
    work(percent, whole, step) {
      const parts = step(
        `Flip it to ${whole}% of ${percent}. See how many ${whole}s make 100`,
        100,
        '÷',
        whole,
      );
      step(`So split ${percent} into ${parts} equal parts`, percent, '÷', parts);
    },
  },
];
