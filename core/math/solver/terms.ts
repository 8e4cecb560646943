import { opposite } from '../invert';
import { binary, isBinary, number, type Expr } from '../tree';

/** One of the things added in a sum, with the sign that stands before it. */
export interface Term {
  readonly negative: boolean;
  readonly expr: Expr;
}

export function isSum(expr: Expr): boolean {
  return isBinary(expr, '+', '-');
}

export function termsOf(expr: Expr): Term[] {
  if (!isBinary(expr, '+', '-')) return [{ negative: false, expr }];
  return [...termsOf(expr.left), { negative: expr.op === '-', expr: expr.right }];
}

export function joinTerms([first, ...rest]: readonly Term[]): Expr {
  if (!first) return number(0);
  const start = first.negative ? opposite(first.expr) : first.expr;
  return rest.reduce((sum, { negative, expr }) => binary(negative ? '-' : '+', sum, expr), start);
}
