import { shortOfTen, type Trick } from './trick';

export const SUBTRACTING: Trick[] = [
  {
    id: 'take-nine',
    title: 'Take away 9',
    emoji: '🍪',
    tip: 'Take away 10, then put 1 back.',
    why: '9 is 1 less than 10, so taking 10 takes 1 too many.',
    ask: '−',
    example: [53, 9],
    draw: (between) => [between(1, 9) * 10 + between(1, 8), 9],
    work(a, _nine, step) {
      const under = step('Take away 10', a, '−', 10);
      step('Put 1 back', under, '+', 1);
    },
  },
  {
    id: 'count-up',
    title: 'Count up',
    emoji: '🐸',
    tip: 'Hop from the smaller number to the next ten, then on to the bigger number. Add your hops.',
    why: 'Subtracting finds the gap between two numbers. You can measure a gap from either end.',
    ask: '−',
    example: [83, 76],
    draw(between) {
      const ten = between(2, 9) * 10;
      return [ten + between(1, 8), ten - between(1, 6)];
    },
    work(a, b, step) {
      const ten = b + shortOfTen(b);
      const first = step(`Hop from ${b} to ${ten}`, ten, '−', b);
      const second = step(`Hop from ${ten} to ${a}`, a, '−', ten);
      step('Add the hops', first, '+', second);
    },
  },
  {
    id: 'slide-both',
    title: 'Slide both numbers',
    emoji: '🛷',
    tip: 'Add the same amount to both numbers, so that you take away a round one.',
    why: 'When both numbers slide up by the same amount, the gap between them does not change.',
    ask: '−',
    example: [62, 29],
    draw: (between) => [between(5, 9) * 10 + between(1, 6), between(1, 3) * 10 + between(7, 9)],
    work(a, b, step) {
      const round = step(`Slide ${b} up to a ten`, b, '+', shortOfTen(b));
      const slid = step(`Slide ${a} just as far`, a, '+', shortOfTen(b));
      step('Subtract', slid, '−', round);
    },
  },
  {
    id: 'from-a-thousand',
    title: 'Take from 1000',
    emoji: '🏰',
    tip: 'Take the number from 999, one digit at a time. Then add 1.',
    why: 'No digit is bigger than 9, so you never have to borrow. And 1000 is just 1 more than 999.',
    ask: '−',
    example: [1000, 647],
    draw: (between) => [1000, between(11, 89) * 10 + between(1, 9)],
    work(_thousand, b, step) {
      const under = step('Take each digit from 9', 999, '−', b);
      step('Add 1', under, '+', 1);
    },
  },
];
