import { wholeOf } from '../../literal';
import { toText, type Line } from '../../print/typeset';
import { isBinary, isUnary, type Expr } from '../../tree';
import { mapChildren, somePart } from '../../walk';
import { isSum, joinTerms, termsOf, type Term } from '../terms';
import {
  isMonomial,
  monomialsIn,
  monomialTerm,
  polynomialExpr,
  type Algebra,
  type Monomial,
} from './monomials';
import { polynomialOf } from './ratio';

/** More products than this no longer fit on a line, so like terms are combined as they come. */
const MOST_PRODUCTS = 9;

function negated(monomials: readonly Monomial[]): Monomial[] {
  return monomials.map(({ coefficient, degree }) => ({ coefficient: coefficient.neg(), degree }));
}

/** Every term of the expansion, with like terms not yet combined. */
function multipliedOut(algebra: Algebra, expr: Expr): Monomial[] {
  if (isUnary(expr, 'negate')) return negated(multipliedOut(algebra, expr.operand));
  if (isBinary(expr, '+', '-', '*') || (isBinary(expr, '^') && wholeOf(expr.right) === 2n)) {
    const left = multipliedOut(algebra, expr.left);
    const right = expr.op === '^' ? left : multipliedOut(algebra, expr.right);
    if (expr.op === '+' || expr.op === '-')
      return [...left, ...(expr.op === '+' ? right : negated(right))];
    if (left.length * right.length <= MOST_PRODUCTS) {
      return left.flatMap((a) =>
        right.map((b) => ({
          coefficient: a.coefficient.mul(b.coefficient),
          degree: a.degree + b.degree,
        })),
      );
    }
  }
  return monomialsIn(polynomialOf(expr, algebra.work.mode));
}

function isExpanded(expr: Expr): boolean {
  return termsOf(expr).every((term) => isMonomial(term.expr));
}

function expandInnerSums(algebra: Algebra, expr: Expr): Expr {
  return isSum(expr)
    ? expandOnce(algebra, expr)
    : mapChildren(expr, (child) => expandInnerSums(algebra, child));
}

function expandTerm(algebra: Algebra, term: Term): Term[] {
  if (isMonomial(term.expr)) return [term];
  const inner = expandInnerSums(algebra, term.expr);
  if (inner !== term.expr) return [{ ...term, expr: inner }];
  const monomials = multipliedOut(algebra, term.expr);
  return (term.negative ? negated(monomials) : monomials).map((monomial) =>
    monomialTerm(algebra, monomial),
  );
}

/** Opens the innermost brackets of each term. */
function expandOnce(algebra: Algebra, expr: Expr): Expr {
  return isExpanded(expr)
    ? expr
    : joinTerms(termsOf(expr).flatMap((term) => expandTerm(algebra, term)));
}

function reasonToExpand(sides: readonly Expr[]): string {
  const open = sides.flatMap(termsOf).filter((term) => somePart(term.expr, isSum));
  if (open.length === 0) return 'Simplify each term';
  if (!open.every((term) => isSum(term.expr) && isExpanded(term.expr)))
    return 'Multiply out the parentheses';
  return open.some((term) => term.negative)
    ? 'A minus before parentheses changes every sign inside'
    : 'Take away the parentheses';
}

function combined(algebra: Algebra, side: Expr): Expr {
  const p = polynomialOf(side, algebra.work.mode);
  const expr = polynomialExpr(algebra, p);
  return termsOf(side).length === monomialsIn(p).length || toText([expr]) === toText([side])
    ? side
    : expr;
}

/** Writes the steps that bring each side to a sum of unlike terms. */
export function expandAndCombine(algebra: Algebra, start: readonly Expr[]): readonly Expr[] {
  const toLine = (exprs: readonly Expr[]): Line =>
    exprs.flatMap((side, index) => (index > 0 ? [' = ', side] : [side]));
  let sides = start;
  while (!sides.every(isExpanded)) {
    const reason = reasonToExpand(sides);
    sides = sides.map((side) => expandOnce(algebra, side));
    algebra.work.write(reason, toLine(sides));
  }
  const simplest = sides.map((side) => combined(algebra, side));
  if (simplest.some((side) => !sides.includes(side)))
    algebra.work.write('Combine the like terms', toLine(simplest));
  return simplest;
}
