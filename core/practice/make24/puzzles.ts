import { OPERATIONS, type Operation } from '@chalkpack/schemas/records/practice';
import type { GradeBand } from '@chalkpack/schemas/school';
import type { Random } from '../../ports';
import { randomInt, shuffled } from '../../random';
import { easiestWay, tableOf, TARGET, wholeWay } from './moves';

export interface Puzzle {
  numbers: number[];
  operations: readonly Operation[];
  solution: string[];
}

interface Level {
  top: number;
  operations: readonly Operation[];
  /** Whether a puzzle may be solvable by adding and subtracting alone. */
  plainSums: boolean;
  /** How many of a round's puzzles, the last ones, are built on a fraction. */
  withFractions: number;
}

const PUZZLES_PER_ROUND = 5;

const SUMS = ['+', '−'] as const;

const LEVELS: Record<GradeBand, Level> = {
  'K-2': { top: 10, operations: SUMS, plainSums: true, withFractions: 0 },
  '3-5': { top: 8, operations: OPERATIONS, plainSums: true, withFractions: 0 },
  '6-8': { top: 10, operations: OPERATIONS, plainSums: false, withFractions: 0 },
  '9-12': { top: 13, operations: OPERATIONS, plainSums: false, withFractions: 1 },
  college: { top: 13, operations: OPERATIONS, plainSums: false, withFractions: 2 },
};

/** Chance alone rarely deals these, so work back from a × (b − c/d) or a ÷ (b − c/d). */
function aroundFraction(draw: () => number, top: number): number[] {
  for (;;) {
    const [b, c, d] = [draw(), draw(), draw()];
    const numerator = Math.abs(b * d - c);
    const a = [(TARGET * d) / numerator, (TARGET * numerator) / d].find(
      (number) => Number.isInteger(number) && number <= top,
    );
    if (a && c % d !== 0) return [a, b, c, d];
  }
}

/** Different puzzles, each dealt only once it has been solved. */
export function dealPuzzles(band: GradeBand, random: Random): Puzzle[] {
  const { top, operations, plainSums, withFractions } = LEVELS[band];
  const draw = (): number => randomInt(random, 1, top);
  const puzzles = new Map<string, Puzzle>();
  while (puzzles.size < PUZZLES_PER_ROUND) {
    const hard = puzzles.size >= PUZZLES_PER_ROUND - withFractions;
    const numbers = hard
      ? shuffled(random, aroundFraction(draw, top))
      : Array.from({ length: 4 }, draw);
    if (!plainSums && wholeWay(tableOf(numbers), SUMS)) continue;
    const solution = (hard ? easiestWay : wholeWay)(tableOf(numbers), operations);
    if (solution) puzzles.set(String([...numbers].sort()), { numbers, operations, solution });
  }
  return [...puzzles.values()];
}
