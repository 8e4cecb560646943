import type Fraction from 'fraction.js';

import { isNegative, isZero, ONE } from '../../evaluate/rational';
import { decimalExpr, fractionExpr, literalOf } from '../../literal';
import { binary, isBinary, isUnary, number, sideBySide, variable, type Expr } from '../../tree';
import { joinTerms, type Term } from '../terms';
import type { Working } from '../working';
import type { Polynomial } from './polynomial';

/** What every step of algebra needs to know about the problem. */
export interface Algebra {
  readonly work: Working;
  readonly unknown: string;
  /** The problem was set in decimals, so its steps are too. */
  readonly inDecimals: boolean;
}

export interface Monomial {
  readonly coefficient: Fraction;
  readonly degree: number;
}

/** Highest power first. */
export function monomialsIn(p: Polynomial): Monomial[] {
  return p
    .map((coefficient, degree) => ({ coefficient, degree }))
    .filter(({ coefficient }) => !isZero(coefficient))
    .reverse();
}

export function numberExpr({ inDecimals }: Algebra, value: Fraction): Expr {
  return inDecimals ? decimalExpr(value) : fractionExpr(value);
}

export function monomialTerm(algebra: Algebra, { coefficient, degree }: Monomial): Term {
  const negative = isNegative(coefficient);
  const size = numberExpr(algebra, coefficient.abs());
  if (degree === 0) return { negative, expr: size };
  const power =
    degree === 1
      ? variable(algebra.unknown)
      : binary('^', variable(algebra.unknown), number(degree));
  return { negative, expr: coefficient.abs().equals(ONE) ? power : sideBySide(size, power) };
}

export function polynomialExpr(algebra: Algebra, p: Polynomial): Expr {
  return joinTerms(monomialsIn(p).map((monomial) => monomialTerm(algebra, monomial)));
}

function isPowerOfUnknown(expr: Expr): boolean {
  return expr.type === 'variable' || (isBinary(expr, '^') && expr.left.type === 'variable');
}

/** Whether it is written as simply as one term can be: 7, −x or 3x². */
export function isMonomial(expr: Expr): boolean {
  if (literalOf(expr) || isPowerOfUnknown(expr)) return true;
  if (isUnary(expr, 'negate')) return isPowerOfUnknown(expr.operand);
  return isBinary(expr, '*') && literalOf(expr.left) !== null && isPowerOfUnknown(expr.right);
}
