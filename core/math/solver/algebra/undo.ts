import type { AngleMode } from '../../angle';
import { NO_REAL_SOLUTION, unlessUndefined } from '../../errors';
import { compareValues, evaluateSign } from '../../evaluate/evaluate';
import { invert, type Inverse } from '../../invert';
import { isBinary, number, unary, type Equation, type Expr } from '../../tree';
import { hasVariable, replacePart } from '../../walk';
import { arithmeticSteps, simplified } from '../arithmetic/order';
import { equationsLine } from '../working';
import type { Algebra } from './monomials';
import { beyondSolver } from './ratio';

export function withoutRepeats(values: readonly Expr[], mode: AngleMode): Expr[] {
  return values.filter((value, index) =>
    values.slice(0, index).every((earlier) => compareValues(earlier, value, mode) !== 0),
  );
}

/** 0 × x and 1ˣ have one value whatever x is, so there is no way back to x. */
function losesUnknown(expr: Expr, mode: AngleMode): boolean {
  if (!isBinary(expr, '*', '/', '÷', '^', 'root')) return false;
  const isBase = expr.op === '^' && !hasVariable(expr.left);
  const other = hasVariable(expr.left) ? expr.right : expr.left;
  return (
    evaluateSign(other, mode) === 0 ||
    (isBase && compareValues(unary('abs', other), number(1), mode) === 0)
  );
}

function undoOnce({ work: { mode }, unknown }: Algebra, left: Expr, right: Expr): Inverse {
  const inverse = losesUnknown(left, mode)
    ? null
    : invert(left, right, unknown, (expr) => evaluateSign(expr, mode) < 0);
  if (!inverse) throw beyondSolver();
  const holds = (value: Expr): boolean =>
    unlessUndefined(() => compareValues(replacePart(left, inverse.inner, value), right, mode)) ===
    0;
  return inverse.whyNone ? { ...inverse, values: inverse.values.filter(holds) } : inverse;
}

/** Arithmetic of one step is done in the head. Anything longer is written out. */
function writeUndone(
  { work }: Algebra,
  reason: string,
  left: Expr,
  values: readonly Expr[],
): Expr[] {
  const [only] = values;
  if (only && values.length === 1) {
    const [first, second] = arithmeticSteps(only, work.mode);
    const { right } = work.writeEquation(reason, {
      left,
      right: second ? only : (first?.expr ?? only),
    });
    return [second ? work.simplify(right, (side) => [left, ' = ', side]) : right];
  }
  const rights = withoutRepeats(
    values.map((value) => simplified(value, work.mode)),
    work.mode,
  );
  work.write(reason, equationsLine(rights.map((right) => ({ left, right }))));
  return rights;
}

/** Solves an equation that has the unknown in one place, by undoing what was done to it. */
export function solveByUndoing(algebra: Algebra, equation: Equation): Expr[] {
  const { work, unknown } = algebra;
  const start = hasVariable(equation.left)
    ? equation
    : work.writeEquation(`Swap the sides to put ${unknown} on the left`, {
        left: equation.right,
        right: equation.left,
      });
  let { left } = start;
  let rights = [start.right];
  while (left.type !== 'variable') {
    const outer = left;
    const inverses = rights.map((right) => undoOnce(algebra, outer, right));
    const values = inverses.flatMap((inverse) => inverse.values);
    const [first] = inverses;
    if (!first || values.length === 0) {
      work.write(first?.whyNone ?? '', [NO_REAL_SOLUTION]);
      return [];
    }
    left = first.inner;
    rights = writeUndone(algebra, first.reason, left, values);
  }
  return rights;
}
