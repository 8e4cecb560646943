import type Fraction from 'fraction.js';

import { outOfRange } from '../../errors';
import { fitsExactly, isZero, ONE, ZERO } from '../../evaluate/rational';

/** Coefficients from the constant upward. The last is never zero, so zero itself is empty. */
export type Polynomial = readonly Fraction[];

export const UNIT: Polynomial = [ONE];

export function polynomial(coefficients: readonly Fraction[]): Polynomial {
  if (!coefficients.every(fitsExactly)) throw outOfRange();
  return coefficients.slice(
    0,
    coefficients.findLastIndex((coefficient) => !isZero(coefficient)) + 1,
  );
}

/** −1 for zero. */
export function degreeOf(p: Polynomial): number {
  return p.length - 1;
}

export function coefficientOf(p: Polynomial, degree: number): Fraction {
  return p[degree] ?? ZERO;
}

export function plus(p: Polynomial, q: Polynomial): Polynomial {
  const length = Math.max(p.length, q.length);
  return polynomial(
    Array.from({ length }, (_, degree) => coefficientOf(p, degree).add(coefficientOf(q, degree))),
  );
}

export function scaled(p: Polynomial, factor: Fraction, raisedBy = 0): Polynomial {
  return polynomial([
    ...Array.from({ length: raisedBy }, () => ZERO),
    ...p.map((coefficient) => coefficient.mul(factor)),
  ]);
}

export function minus(p: Polynomial, q: Polynomial): Polynomial {
  return plus(p, scaled(q, ONE.neg()));
}

export function times(p: Polynomial, q: Polynomial): Polynomial {
  if (p === UNIT || q === UNIT) return p === UNIT ? q : p;
  return p.reduce<Polynomial>(
    (sum, coefficient, degree) => plus(sum, scaled(q, coefficient, degree)),
    [],
  );
}

export function divided(
  p: Polynomial,
  q: Polynomial,
): { quotient: Polynomial; remainder: Polynomial } {
  let [quotient, remainder]: [Polynomial, Polynomial] = [[], p];
  while (remainder.length >= q.length) {
    const raisedBy = remainder.length - q.length;
    const factor = coefficientOf(remainder, degreeOf(remainder)).div(coefficientOf(q, degreeOf(q)));
    quotient = plus(quotient, scaled(UNIT, factor, raisedBy));
    remainder = minus(remainder, scaled(q, factor, raisedBy));
  }
  return { quotient, remainder };
}

/** Dividing by this leaves whole coefficients with no common factor, the highest of them positive. */
export function contentOf(p: Polynomial): Fraction {
  const size = p.reduce((common, coefficient) => common.gcd(coefficient), ZERO);
  return size.mul(coefficientOf(p, degreeOf(p)).s);
}

function primitive(p: Polynomial): Polynomial {
  return scaled(p, contentOf(p).inverse());
}

function commonFactor(p: Polynomial, q: Polynomial): Polynomial {
  return q.length === 0 ? p : commonFactor(q, divided(p, q).remainder);
}

export function commonMultiple(p: Polynomial, q: Polynomial): Polynomial {
  const { quotient } = divided(times(p, q), commonFactor(p, q));
  return scaled(primitive(quotient), contentOf(p).lcm(contentOf(q)));
}
