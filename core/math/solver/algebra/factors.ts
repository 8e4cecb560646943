import { NO_REAL_SOLUTION } from '../../errors';
import { evaluateSign } from '../../evaluate/evaluate';
import { wholeOf } from '../../literal';
import { isBinary, isUnary, number, variable, type Equation, type Expr } from '../../tree';
import { countVariable, hasVariable } from '../../walk';
import { equationsLine, Working } from '../working';
import type { Algebra } from './monomials';
import { degreeOf } from './polynomial';
import { polynomialOf } from './ratio';
import { solveByUndoing, withoutRepeats } from './undo';

function factorsOf(expr: Expr): Expr[] {
  if (isUnary(expr, 'negate')) return factorsOf(expr.operand);
  return isBinary(expr, '*') ? [...factorsOf(expr.left), ...factorsOf(expr.right)] : [expr];
}

/** Solves a product of simple factors that equals zero. Null for any other equation. */
export function solveByFactors(algebra: Algebra, { left, right }: Equation): Expr[] | null {
  const { work, unknown } = algebra;
  const [product, other] = hasVariable(left) ? [left, right] : [right, left];
  const all = wholeOf(other) === 0n ? factorsOf(product) : [];
  const isSimple = (factor: Expr): boolean =>
    hasVariable(factor)
      ? countVariable(factor, unknown) === 1 && degreeOf(polynomialOf(factor, work.mode)) > 0
      : evaluateSign(factor, work.mode) !== 0;
  const equations = all.filter(hasVariable).map((factor) => ({ left: factor, right: number(0) }));
  if (equations.length < 2 || !all.every(isSimple)) return null;

  work.write('A product is zero only when one of its factors is zero', equationsLine(equations));
  const unwritten = { ...algebra, work: new Working([], work.mode) };
  const roots = withoutRepeats(
    equations.flatMap((equation) => solveByUndoing(unwritten, equation)),
    work.mode,
  );
  const solved = equationsLine(roots.map((root) => ({ left: variable(unknown), right: root })));
  work.write('Solve each one', roots.length > 0 ? solved : [NO_REAL_SOLUTION]);
  return roots;
}
