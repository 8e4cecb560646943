import type { AngleMode } from '../angle';
import { asMathError, UNDEFINED } from '../errors';
import { compareValues, evaluate } from '../evaluate/evaluate';
import { remember } from '../evaluate/remember';
import { roundToDigits } from '../print/digits';
import type { Expr } from '../tree';
import { substitute } from '../walk';
import {
  errorOnLine,
  MAX_PROGRAM_STEPS,
  type Condition,
  type Program,
  type ProgramError,
  type Statement,
} from './statement';

export type RunEvent =
  /** Given before every statement, so that the caller can pause or stop a long run. */
  | { readonly type: 'step' }
  | { readonly type: 'print'; readonly text: string }
  /** The run goes on when it is given the value, through `next`. */
  | { readonly type: 'input'; readonly prompt: string };

export type RunEnd =
  { readonly kind: 'done' } | { readonly kind: 'stepLimit'; readonly line: number } | ProgramError;

export type Run<Result = RunEnd> = Generator<RunEvent, Result, Expr | undefined>;

interface Memory {
  readonly values: Map<string, Expr>;
  readonly mode: AngleMode;
}

const PRINTED_DIGITS = 12;

function isTrue(condition: Condition, { values, mode }: Memory): boolean {
  return condition.some((all) =>
    all.every(({ left, right, signs }) =>
      signs.includes(compareValues(substitute(left, values), substitute(right, values), mode)),
    ),
  );
}

function printed(item: Expr | string, { values, mode }: Memory): string {
  if (typeof item === 'string') return item;
  const digits = evaluate(substitute(item, values), mode);
  return roundToDigits(digits, /^-?\d+$/.test(digits) ? digits.length : PRINTED_DIGITS).text;
}

/** Gives the line to jump to, or null to go on to the next. */
function* execute(statement: Statement, memory: Memory): Run<number | null> {
  const { values, mode } = memory;
  switch (statement.type) {
    case 'input':
      for (const name of statement.names) {
        const value = yield { type: 'input', prompt: statement.prompt || name };
        if (value) values.set(name, remember(value, mode));
      }
      return null;
    case 'let':
      values.set(statement.name, remember(substitute(statement.value, values), mode));
      return null;
    case 'if':
      return isTrue(statement.condition, memory) ? yield* execute(statement.then, memory) : null;
    case 'print':
      yield { type: 'print', text: statement.items.map((item) => printed(item, memory)).join(' ') };
      return null;
    case 'goto':
      return statement.line;
    case 'end':
      return Infinity;
  }
}

export function* runProgram({ statements }: Program, mode: AngleMode): Run {
  const memory: Memory = { values: new Map(), mode };
  let line = 1;
  let steps = 0;
  try {
    while (line <= statements.length) {
      const statement = statements[line - 1];
      if (statement && ++steps > MAX_PROGRAM_STEPS) return { kind: 'stepLimit', line };
      if (statement) yield { type: 'step' };
      line = (statement && (yield* execute(statement, memory))) ?? line + 1;
    }
    return { kind: 'done' };
  } catch (error) {
    const { kind, message } = asMathError(error);
    return errorOnLine(line, kind === 'undefined' ? `${UNDEFINED}. ${message}` : message);
  }
}
