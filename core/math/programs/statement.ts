import type { Expr } from '../tree';

export const MAX_PROGRAM_LINES = 200;
export const MAX_PROGRAM_STEPS = 10_000;
export const STEP_LIMIT_REACHED = 'Step limit reached.';

export interface Comparison {
  readonly left: Expr;
  readonly right: Expr;
  /** The signs of left − right for which it is true. */
  readonly signs: readonly number[];
}

/** True when all the comparisons of any one list are. */
export type Condition = readonly (readonly Comparison[])[];

export type Statement =
  | { readonly type: 'input'; readonly names: readonly string[]; readonly prompt: string | null }
  | { readonly type: 'let'; readonly name: string; readonly value: Expr }
  | { readonly type: 'if'; readonly condition: Condition; readonly then: Statement }
  | { readonly type: 'goto'; readonly line: number }
  | { readonly type: 'print'; readonly items: readonly (Expr | string)[] }
  | { readonly type: 'end' };

export interface Program {
  readonly kind: 'program';
  /** One for each line. Null where the line is blank, a comment or a label. */
  readonly statements: readonly (Statement | null)[];
}

export interface ProgramError {
  readonly kind: 'error';
  /** Counted from 1. */
  readonly line: number;
  readonly message: string;
}

export function errorOnLine(line: number, problem: string): ProgramError {
  return { kind: 'error', line, message: `Line ${line}: ${problem}` };
}
