import { ONE } from '../../evaluate/rational';
import { literalOf, wholeOf } from '../../literal';
import { toText } from '../../print/typeset';
import { binary, isBinary, sideBySide, type Equation, type Expr } from '../../tree';
import { hasVariable, somePart } from '../../walk';
import { isSum, joinTerms, termsOf, type Term } from '../terms';
import { polynomialExpr, type Algebra } from './monomials';
import { commonMultiple, divided, minus, times, UNIT, type Polynomial } from './polynomial';
import { beyondSolver, polynomialOf, ratioOf, unknownDivisors } from './ratio';

/** A term as something without denominators over a polynomial. */
interface Split extends Term {
  readonly bottom: Polynomial;
}

export function hasDivision(expr: Expr): boolean {
  return somePart(expr, (part) => isBinary(part, '/', '÷'));
}

/** A product as it would be written by hand: 5x, 6(x − 3) or 15 × 2. */
function productExpr(a: Expr, b: Expr): Expr {
  if (wholeOf(a) === 1n) return b;
  if (wholeOf(b) === 1n) return a;
  if ((hasVariable(a) && !hasVariable(b)) || (isSum(a) && hasVariable(a) && !isSum(b)))
    return productExpr(b, a);
  return isSum(b) || (literalOf(a) && b.type === 'variable') ? sideBySide(a, b) : binary('*', a, b);
}

/** Null unless each side is one fraction with no further fraction inside it. */
export function crossMultiply({ work }: Algebra, { left, right }: Equation): Equation | null {
  if (!isBinary(left, '/', '÷') || !isBinary(right, '/', '÷')) return null;
  if ([left.left, left.right, right.left, right.right].some(hasDivision)) return null;
  return work.writeEquation('Cross-multiply: each numerator times the other denominator', {
    left: productExpr(left.left, right.right),
    right: productExpr(left.right, right.left),
  });
}

function split(algebra: Algebra, { negative, expr }: Term): Split {
  const { mode } = algebra.work;
  if (isBinary(expr, '/', '÷') && !hasDivision(expr.left) && !hasDivision(expr.right)) {
    return { negative, expr: expr.left, bottom: polynomialOf(expr.right, mode) };
  }
  if (!hasDivision(expr)) return { negative, expr, bottom: UNIT };
  const found = ratioOf(expr, mode);
  if (!found) throw beyondSolver();
  const common = [found.top.reduce((multiple, { d }) => multiple.lcm(d), ONE)];
  return {
    negative,
    expr: polynomialExpr(algebra, times(found.top, common)),
    bottom: times(found.bottom, common),
  };
}

function multiplied(algebra: Algebra, { negative, expr, bottom }: Split, common: Polynomial): Term {
  const { quotient } = divided(common, bottom);
  if (somePart(expr, isSum) || isSum(polynomialExpr(algebra, quotient))) {
    return { negative, expr: productExpr(polynomialExpr(algebra, quotient), expr) };
  }
  return {
    negative,
    expr: polynomialExpr(algebra, times(quotient, polynomialOf(expr, algebra.work.mode))),
  };
}

/** Multiplies every term by the lowest common denominator. */
export function clearDenominators(algebra: Algebra, equation: Equation): Equation {
  const splitSide = (side: Expr): Split[] => termsOf(side).map((term) => split(algebra, term));
  const [left, right] = [splitSide(equation.left), splitSide(equation.right)];
  const common = [...left, ...right].map(({ bottom }) => bottom).reduce(commonMultiple);
  const isOne = minus(common, UNIT).length === 0;
  if (isOne && [equation.left, equation.right].flatMap(unknownDivisors).length === 0)
    return equation;

  const cleared = (terms: readonly Split[]): Expr =>
    joinTerms(terms.map((term) => multiplied(algebra, term, common)));
  const reason = `Multiply every term by ${toText([polynomialExpr(algebra, common)])} to clear the fractions`;
  return algebra.work.writeEquation(isOne ? 'Simplify each term' : reason, {
    left: cleared(left),
    right: cleared(right),
  });
}
