import type { Trick } from './trick';

export const SQUARES: Trick[] = [
  {
    id: 'either-side',
    title: 'Either side of a ten',
    emoji: '🦋',
    tip: 'When two numbers are just as far below and above a ten, square the ten. Then take away the square of the distance.',
    why: '(n − d) × (n + d) = n² − d², because the two middle terms cancel.',
    ask: '×',
    example: [28, 32],
    draw(between) {
      const [ten, distance] = [between(2, 9) * 10, between(1, 4)];
      return [ten - distance, ten + distance];
    },
    work(a, b, step) {
      const [ten, distance] = [(a + b) / 2, (b - a) / 2];
      const big = step('Square the ten in the middle', ten, '×', ten);
      const small = step('Square the distance from it', distance, '×', distance);
      step('Subtract', big, '−', small);
    },
  },
  {
    id: 'just-under-a-hundred',
    title: 'Just under 100',
    emoji: '💯',
    tip: 'Find each number’s gap to 100. Take one gap from the other number to get the hundreds. Multiply the gaps to get the rest.',
    why: 'With gaps a and b, (100 − a) × (100 − b) = 100 × (100 − a − b) + a × b.',
    ask: '×',
    example: [97, 94],
    draw: (between) => [between(91, 99), between(91, 99)],
    work(a, b, step) {
      const first = step('Find the first gap', 100, '−', a);
      const second = step('Find the second gap', 100, '−', b);
      const hundreds = step(`Take the second gap from ${a}`, a, '−', second);
      const rest = step('Multiply the gaps', first, '×', second);
      step(`Add that to ${hundreds} hundreds`, hundreds * 100, '+', rest);
    },
  },
  {
    id: 'square-ending-in-five',
    title: 'Square a number ending in 5',
    emoji: '🚀',
    tip: 'Multiply the part before the 5 by the next number up. Then write 25 on the end.',
    why: '(10n + 5)² = 100 × n × (n + 1) + 25, so the answer always ends in 25.',
    ask: (a) => ({ prompt: `${a}²`, answer: a * a }),
    example: [35, 35],
    draw(between) {
      const number = between(1, 14) * 10 + 5;
      return [number, number];
    },
    work(a, _same, step) {
      const front = (a - 5) / 10;
      const hundreds = step(`Multiply ${front} by the next number`, front, '×', front + 1);
      step('Write 25 on the end', hundreds * 100, '+', 25);
    },
  },
];
