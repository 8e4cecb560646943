import type { Trick } from './trick';

export const MULTIPLYING: Trick[] = [
  {
    id: 'times-four',
    title: 'Times 4',
    emoji: '🍀',
    tip: 'Double the number, then double it again.',
    why: '4 is 2 × 2, so two doubles make four of the number.',
    ask: '×',
    example: [16, 4],
    draw: (between) => [between(6, 45), 4],
    work(a, _four, step) {
      const double = step('Double it', a, '×', 2);
      step('Double it again', double, '×', 2);
    },
  },
  {
    id: 'times-five',
    title: 'Times 5',
    emoji: '✋',
    tip: 'Multiply by 10, then take half.',
    why: '5 is half of 10, so five of something is half as much as ten of it.',
    ask: '×',
    example: [28, 5],
    draw: (between) => [between(12, 68), 5],
    work(a, _five, step) {
      const tenfold = step('Multiply by 10', a, '×', 10);
      step('Take half', tenfold, '÷', 2);
    },
  },
  {
    id: 'times-nine',
    title: 'Times 9',
    emoji: '🐱',
    tip: 'Multiply by 10, then take the number away once.',
    why: 'Nine groups are ten groups with one group taken away.',
    ask: '×',
    example: [14, 9],
    draw: (between) => [between(3, 35), 9],
    work(a, _nine, step) {
      const tenfold = step('Multiply by 10', a, '×', 10);
      step(`Take away one ${a}`, tenfold, '−', a);
    },
  },
  {
    id: 'times-eleven',
    title: 'Times 11',
    emoji: '🥪',
    tip: 'Pull the two digits apart and put their sum in the middle. If the sum is 10 or more, carry the 1.',
    why: 'Times 11 is times 10 plus times 1. When you add those, the two digits meet in the tens place.',
    ask: '×',
    example: [35, 11],
    draw: (between) => [between(1, 8) * 10 + between(1, 7), 11],
    work(a, _eleven, step) {
      const [first, last] = [Math.floor(a / 10), a % 10];
      const middle = step('Add the two digits', first, '+', last);
      const carry = middle > 9 ? ', and carry the 1' : '';
      step(`Put that between ${first} and ${last}${carry}`, first * 100 + last, '+', middle * 10);
    },
  },
  {
    id: 'times-fifteen',
    title: 'Times 15',
    emoji: '⏰',
    tip: 'Multiply by 10, then add half of that.',
    why: '15 is 10 + 5, and five of something is half as much as ten of it.',
    ask: '×',
    example: [24, 15],
    draw: (between) => [between(3, 24) * 2, 15],
    work(a, _fifteen, step) {
      const tenfold = step('Multiply by 10', a, '×', 10);
      const half = step('Find half of that', tenfold, '÷', 2);
      step('Add the two', tenfold, '+', half);
    },
  },
  {
    id: 'times-twenty-five',
    title: 'Times 25',
    emoji: '💰',
    tip: 'Divide by 4, then multiply by 100.',
    why: 'Every four 25s make 100, just as four quarters make a dollar.',
    ask: '×',
    example: [36, 25],
    draw: (between) => [between(2, 24) * 4, 25],
    work(a, _twentyFive, step) {
      const fours = step('Divide by 4', a, '÷', 4);
      step('Multiply by 100', fours, '×', 100);
    },
  },
  {
    id: 'halve-and-double',
    title: 'Halve and double',
    emoji: '🍉',
    tip: 'When one number is even and the other ends in 5, halve the even one and double the other.',
    why: 'Half as many groups, each twice as big, hold the same amount.',
    ask: '×',
    example: [14, 35],
    draw: (between) => [between(3, 9) * 2, between(1, 4) * 10 + 5],
    work(a, b, step) {
      const half = step(`Halve ${a}`, a, '÷', 2);
      const double = step(`Double ${b}`, b, '×', 2);
      step('Multiply', half, '×', double);
    },
  },
];
