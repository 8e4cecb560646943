import type { Operands, Operation, SumQuestion } from '@chalkpack/schemas/records/practice';
import type { Random } from '../../ports';
import { randomInt } from '../../random';
import { compute, drawDistinct, sumQuestion } from '../facts';

export const EXERCISES_PER_TRICK = 10;
/** This many right in one round, and the trick is learned. */
export const LEARNED_AT = 8;

export interface Step {
  say: string;
  /** Such as "8 + 2 = 10". */
  sum: string;
}

/** Writes a step down, and gives its result for the next one. */
type TakeStep = (say: string, a: number, op: Operation, b: number) => number;

export interface Trick {
  /** Scores are saved under it. */
  id: string;
  title: string;
  emoji: string;
  tip: string;
  why: string;
  /** The sign between the two numbers, or else how to put the question. */
  ask: Operation | ((a: number, b: number) => Omit<SumQuestion, 'kind'>);
  example: Operands;
  /** Numbers that the trick fits. `between` includes both of its ends. */
  draw(between: (min: number, max: number) => number): Operands;
  work(a: number, b: number, step: TakeStep): void;
}

export interface Exercise extends SumQuestion {
  steps: Step[];
}

export function exerciseOf({ ask, work }: Trick, [a, b]: Operands): Exercise {
  const steps: Step[] = [];
  work(a, b, (say, left, op, right) => {
    const result = compute(left, op, right);
    steps.push({ say, sum: `${left} ${op} ${right} = ${result}` });
    return result;
  });
  return { ...(typeof ask === 'string' ? sumQuestion(a, ask, b) : ask(a, b)), kind: 'sum', steps };
}

/** All different, and none of them the worked example. */
export function dealExercises(trick: Trick, random: Random): Exercise[] {
  const draw = (): Operands => trick.draw((min, max) => randomInt(random, min, max));
  const pairs = drawDistinct(EXERCISES_PER_TRICK, [trick.example], draw);
  return pairs.map((pair) => exerciseOf(trick, pair));
}

/** How far a number is below the next ten. */
export function shortOfTen(number: number): number {
  return 10 - (number % 10);
}
