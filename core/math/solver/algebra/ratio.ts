import type { AngleMode } from '../../angle';
import { noValue, refused, type MathError } from '../../errors';
import { evaluateExactly } from '../../evaluate/evaluate';
import { isWhole, ONE, ZERO } from '../../evaluate/rational';
import { isBinary, isUnary, type BinaryExpr, type Expr } from '../../tree';
import { hasVariable, partsOf } from '../../walk';
import {
  coefficientOf,
  degreeOf,
  minus,
  plus,
  polynomial,
  scaled,
  times,
  UNIT,
  type Polynomial,
} from './polynomial';

/** One polynomial in the unknown over another. */
export interface Ratio {
  readonly top: Polynomial;
  readonly bottom: Polynomial;
}

const HIGHEST_DEGREE = 12;

export function beyondSolver(): MathError {
  return refused(
    'I can’t solve this kind yet, only linear and quadratic equations and proportions. Try it in Graph.',
  );
}

function ratio(top: Polynomial, bottom: Polynomial): Ratio | null {
  if (bottom.length === 0) throw noValue('Nothing can be divided by zero.');
  if (Math.max(degreeOf(top), degreeOf(bottom)) > HIGHEST_DEGREE) return null;
  if (bottom === UNIT || bottom.length > 1) return { top, bottom };
  return { top: scaled(top, coefficientOf(bottom, 0).inverse()), bottom: UNIT };
}

function product(a: Ratio | null, b: Ratio | null): Ratio | null {
  return a && b && ratio(times(a.top, b.top), times(a.bottom, b.bottom));
}

function ratioOfBinary({ op, left, right }: BinaryExpr, mode: AngleMode): Ratio | null {
  const [a, b] = [ratioOf(left, mode), ratioOf(right, mode)];
  if (!a || !b) return null;
  if (op === '+' || op === '-') {
    return ratio(
      (op === '+' ? plus : minus)(times(a.top, b.bottom), times(b.top, a.bottom)),
      times(a.bottom, b.bottom),
    );
  }
  if (op === '*') return product(a, b);
  if (op === '/' || op === '÷') return product(a, { top: b.bottom, bottom: b.top });
  const count = coefficientOf(b.top, 0);
  if (
    op !== '^' ||
    hasVariable(right) ||
    !isWhole(count) ||
    count.lt(ONE) ||
    count.gt(HIGHEST_DEGREE)
  )
    return null;
  return Array.from({ length: Number(count.n) }, (): Ratio | null => a).reduce(product);
}

/** Null unless the expression is built from the unknown and rational numbers by + − × ÷ and whole powers. */
export function ratioOf(expr: Expr, mode: AngleMode): Ratio | null {
  if (expr.type === 'variable') return { top: [ZERO, ONE], bottom: UNIT };
  if (!hasVariable(expr)) {
    const value = evaluateExactly(expr, mode);
    return value && { top: polynomial([value]), bottom: UNIT };
  }
  if (expr.type === 'binary') return ratioOfBinary(expr, mode);
  if (!isUnary(expr, 'negate', '%')) return null;
  return product(ratioOf(expr.operand, mode), {
    top: [expr.op === '%' ? ONE.div(100n) : ONE.neg()],
    bottom: UNIT,
  });
}

export function polynomialOf(expr: Expr, mode: AngleMode): Polynomial {
  const found = ratioOf(expr, mode);
  if (found?.bottom !== UNIT) throw beyondSolver();
  return found.top;
}

/** The denominators that have the unknown in them. */
export function unknownDivisors(expr: Expr): Expr[] {
  return partsOf(expr).flatMap((part) =>
    isBinary(part, '/', '÷') && hasVariable(part.right) ? [part.right] : [],
  );
}
