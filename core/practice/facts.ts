import type {
  FlashcardStat,
  Operands,
  Operation,
  SumQuestion,
} from '@chalkpack/schemas/records/practice';
import type { Random } from '../ports';
import { randomInt, shuffled } from '../random';
import type { Mark } from './round';

export const GRID_TOP = 12;
export const RANGE_TOPS = [GRID_TOP, 100] as const;
const DECK_SIZE = 10;
const MISSES_PER_DECK = 4;

export interface Drill {
  op: Operation;
  /** Neither number on a card is larger. */
  top: (typeof RANGE_TOPS)[number];
}

export function compute(a: number, op: Operation, b: number): number {
  return { '+': a + b, '−': a - b, '×': a * b, '÷': a / b }[op];
}

export function sumQuestion(a: number, op: Operation, b: number): SumQuestion {
  return { kind: 'sum', prompt: `${a} ${op} ${b}`, answer: compute(a, op, b) };
}

/** A fact's answer is a whole number, zero or more. */
function isFact(op: Operation, [a, b]: Operands): boolean {
  const answer = compute(a, op, b);
  return Number.isInteger(answer) && answer >= 0;
}

/** Every fact with both numbers up to 12. */
export function gridFacts(op: Operation): Operands[] {
  const numbers = Array.from({ length: GRID_TOP + 1 }, (_, number) => number);
  const pairs = numbers.flatMap((a) => numbers.map((b): Operands => [a, b]));
  return pairs.filter((pair) => isFact(op, pair));
}

/** A quick test of whether a pair is one of `pairs`. */
export function among(pairs: readonly Operands[]): (pair: Operands) => boolean {
  const keys = new Set(pairs.map(String));
  return (pair) => keys.has(String(pair));
}

/** `count` different results of `draw`, none of them one of `taken`. */
export function drawDistinct(count: number, taken: Operands[], draw: () => Operands): Operands[] {
  const pairs = [...taken];
  while (pairs.length < taken.length + count) {
    const pair = draw();
    if (!among(pairs)(pair)) pairs.push(pair);
  }
  return pairs.slice(taken.length);
}

function drawFact({ op, top }: Drill, random: Random): Operands {
  if (op === '÷') {
    // Drawn evenly, most divisions would be by 1, by the number itself, or of 0.
    const divisor = randomInt(random, 2, GRID_TOP);
    return [divisor * randomInt(random, 0, Math.floor(top / divisor)), divisor];
  }
  const [a, b] = [randomInt(random, 0, top), randomInt(random, 0, top)];
  return isFact(op, [a, b]) ? [a, b] : [b, a];
}

/** Earlier misses come first, then facts that are not yet known. */
export function dealFacts(drill: Drill, stat: FlashcardStat, random: Random): Operands[] {
  const inRange = stat.missed.filter((pair) => Math.max(...pair) <= drill.top);
  const misses = shuffled(random, inRange).slice(0, MISSES_PER_DECK);
  const room = DECK_SIZE - misses.length;
  if (drill.top > GRID_TOP) {
    return [...misses, ...drawDistinct(room, misses, () => drawFact(drill, random))];
  }
  const [dealt, known] = [among(misses), among(stat.known)];
  const others = shuffled(random, gridFacts(drill.op)).filter((pair) => !dealt(pair));
  const newFirst = [...others.filter((pair) => !known(pair)), ...others.filter(known)];
  return [...misses, ...newFirst.slice(0, room)];
}

export function statOf(stats: readonly FlashcardStat[], op: Operation): FlashcardStat {
  const untried = { attempts: 0, correct: 0, bestStreak: 0, streak: 0, known: [], missed: [] };
  return stats.find((stat) => stat.op === op) ?? { id: op, op, ...untried };
}

/** A second try counts in the score, but only a first try shows that a fact is known. */
export function withAnswer(
  stat: FlashcardStat,
  pair: Operands,
  { right, secondTry }: Mark,
): FlashcardStat {
  const streak = right ? stat.streak + 1 : 0;
  const filed = (pairs: Operands[], belongs: boolean): Operands[] => [
    ...pairs.filter((other) => String(other) !== String(pair)),
    ...(belongs ? [pair] : []),
  ];
  return {
    ...stat,
    attempts: stat.attempts + 1,
    correct: stat.correct + Number(right),
    streak,
    bestStreak: Math.max(stat.bestStreak, streak),
    ...(!secondTry && {
      known: filed(stat.known, right && Math.max(...pair) <= GRID_TOP),
      missed: filed(stat.missed, !right),
    }),
  };
}
