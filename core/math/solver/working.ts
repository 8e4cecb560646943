import type { AngleMode } from '../angle';
import { toText, type Line } from '../print/typeset';
import type { Equation, Expr } from '../tree';
import { arithmeticSteps } from './arithmetic/order';
import type { Step } from './solution';
import { termsOf, type Term } from './terms';

/** `x = 2 or x = 3` */
export function equationsLine(equations: readonly Equation[]): Line {
  return equations.flatMap(({ left, right }, index) => [
    ...(index > 0 ? [' or '] : []),
    left,
    ' = ',
    right,
  ]);
}

function termText({ negative, expr }: Term): string {
  return `${negative ? '−' : ''}${toText([expr])}`;
}

function newTerms(side: Expr | string, before: Expr | string | undefined): Expr[] {
  if (typeof side === 'string' || side === before) return [];
  const old = typeof before === 'object' ? termsOf(before).map(termText) : [];
  const terms = termsOf(side);
  const fresh = terms.filter((term) => !old.includes(termText(term)));
  return fresh.length === terms.length ? [side] : fresh.map(({ expr }) => expr);
}

/** The steps of one solution, as they are written down. */
export class Working {
  readonly steps: Step[] = [];
  readonly mode: AngleMode;
  private readonly problem: Line;

  constructor(problem: Line, mode: AngleMode) {
    this.problem = problem;
    this.mode = mode;
  }

  /** Writes a line, and marks the terms that the line above does not have in that place. */
  write(reason: string, line: Line): void {
    const above = this.steps.at(-1)?.line ?? this.problem;
    this.steps.push({
      reason,
      line,
      changed: line.flatMap((side, index) => newTerms(side, above[index])),
    });
  }

  writeEquation(reason: string, equation: Equation): Equation {
    this.write(reason, equationsLine([equation]));
    return equation;
  }

  /** Writes out the arithmetic in an expression. `toLine` puts it in its place on each line. */
  simplify(start: Expr, toLine: (expr: Expr) => Line = (expr) => [expr]): Expr {
    let result = start;
    for (const { reason, expr, changed } of arithmeticSteps(start, this.mode)) {
      this.steps.push({ reason, line: toLine(expr), changed: [changed] });
      result = expr;
    }
    return result;
  }

  simplifySides(equation: Equation): Equation {
    const left = this.simplify(equation.left, (side) => [side, ' = ', equation.right]);
    return { left, right: this.simplify(equation.right, (side) => [left, ' = ', side]) };
  }
}
