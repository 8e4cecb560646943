import { NO_REAL_SOLUTION } from '../../errors';
import { isNegative, ZERO } from '../../evaluate/rational';
import { toText } from '../../print/typeset';
import { binary, number, type Equation, type Expr } from '../../tree';
import { countVariable, hasVariable } from '../../walk';
import { equationsLine } from '../working';
import { clearDenominators, crossMultiply, hasDivision } from './denominators';
import { expandAndCombine } from './expand';
import { solveByFactors } from './factors';
import { monomialsIn, monomialTerm, polynomialExpr, type Algebra } from './monomials';
import { coefficientOf, degreeOf, minus, scaled, UNIT, type Polynomial } from './polynomial';
import { solveQuadratic } from './quadratic';
import { beyondSolver, polynomialOf, ratioOf, unknownDivisors } from './ratio';
import { solveByUndoing } from './undo';

/** What the steps arrive at. A value that makes a denominator zero is still to be ruled out. */
export type Candidates = readonly Expr[] | 'all';

function difference({ left, right }: Equation): Expr {
  return binary('-', left, right);
}

/** Takes the unknown off the side that has less of it, one power at a time. */
function gatherUnknown(
  algebra: Algebra,
  equation: Equation,
  start: readonly [Polynomial, Polynomial],
): Equation {
  let [left, right] = start;
  const gap = minus(left, right);
  const leading = degreeOf(gap) > 0 ? coefficientOf(gap, degreeOf(gap)) : ZERO;
  let result = equation;
  for (const monomial of monomialsIn(isNegative(leading) ? left : right).filter(
    ({ degree }) => degree > 0,
  )) {
    const moved = scaled(UNIT, monomial.coefficient, monomial.degree);
    [left, right] = [minus(left, moved), minus(right, moved)];
    const { negative, expr } = monomialTerm(algebra, monomial);
    const reason = negative
      ? `Add ${toText([expr])} to both sides`
      : `Subtract ${toText([expr])} from both sides`;
    result = algebra.work.writeEquation(reason, {
      left: polynomialExpr(algebra, left),
      right: polynomialExpr(algebra, right),
    });
  }
  return result;
}

function solveInStandardForm(algebra: Algebra, equation: Equation, gap: Polynomial): Candidates {
  if (degreeOf(gap) > 2) throw beyondSolver();
  const p = hasVariable(equation.left) ? gap : minus([], gap);
  const standard = { left: polynomialExpr(algebra, p), right: number(0) };
  if (toText(equationsLine([standard])) !== toText(equationsLine([equation]))) {
    algebra.work.writeEquation('Put every term on the left, highest power first', standard);
  }
  return solveQuadratic(algebra, p);
}

function solvePolynomial(algebra: Algebra, start: Equation): Candidates {
  const { work, unknown } = algebra;
  const [left = start.left, right = start.right] = expandAndCombine(algebra, [
    start.left,
    start.right,
  ]);
  const sides = [polynomialOf(left, work.mode), polynomialOf(right, work.mode)] as const;
  const gap = minus(...sides);
  if (monomialsIn(gap).filter(({ degree }) => degree > 0).length > 1) {
    return solveInStandardForm(algebra, { left, right }, gap);
  }
  const gathered =
    hasVariable(left) && hasVariable(right)
      ? gatherUnknown(algebra, { left, right }, sides)
      : { left, right };
  if (degreeOf(gap) > 0) return solveByUndoing(algebra, gathered);
  if (degreeOf(gap) === 0) {
    work.write(`That is false whatever ${unknown} is`, [NO_REAL_SOLUTION]);
    return [];
  }
  work.write(`That is true whatever ${unknown} is`, ['The two sides are always equal.']);
  return 'all';
}

/** Picks the method that a teacher would, and writes its steps. */
export function solveEquation(algebra: Algebra, problem: Equation): Candidates {
  const { work, unknown } = algebra;
  const ratio = ratioOf(difference(problem), work.mode);
  const isInOnePlace = countVariable(difference(problem), unknown) === 1;
  const crossed = ratio && crossMultiply(algebra, problem);
  if (crossed) return solvePolynomial(algebra, work.simplifySides(crossed));

  const equation = work.simplifySides(problem);
  if (!ratio) {
    if (!isInOnePlace) throw beyondSolver();
    return solveByUndoing(algebra, equation);
  }
  if (unknownDivisors(difference(equation)).length === 0) {
    if (isInOnePlace && degreeOf(ratio.top) > 0) return solveByUndoing(algebra, equation);
    const roots = solveByFactors(algebra, equation);
    if (roots) return roots;
  }
  return solvePolynomial(
    algebra,
    hasDivision(difference(equation)) ? clearDenominators(algebra, equation) : equation,
  );
}
