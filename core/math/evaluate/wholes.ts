import Fraction from 'fraction.js';

import { noValue, outOfRange } from '../errors';
import { HALF, isWhole, ONE, topOf, ZERO } from './rational';
import {
  absolute,
  isExact,
  MAX_PRECISION,
  negate,
  NeedsMoreDigits,
  signOf,
  type Real,
  type Reals,
} from './reals';

/** The longest product that a cheap phone gets through without a pause. */
const MAX_FACTORS = 5000n;

export function floor(reals: Reals, x: Real): Fraction {
  if (isExact(x)) return x.floor();
  if (x.value.e > MAX_PRECISION) throw outOfRange();
  if (x.value.e + 2 > x.digits) throw new NeedsMoreDigits();
  const nearest = new Fraction(BigInt(x.value.round().toFixed()));
  return reals.compare(x, nearest) < 0 ? nearest.sub(ONE) : nearest;
}

export function ceiling(reals: Reals, x: Real): Real {
  return floor(reals, negate(x)).neg();
}

/** Halves go away from zero, as taught in school. */
export function round(reals: Reals, x: Real): Real {
  const size = floor(reals, reals.add(absolute(x), HALF));
  return signOf(x) < 0 ? size.neg() : size;
}

export function modulo(reals: Reals, a: Real, b: Real): Real {
  return reals.subtract(a, reals.multiply(b, floor(reals, reals.divide(a, b))));
}

/** The whole number that a value equals, even one reached by way of roots, or else null. */
export function asWhole(reals: Reals, x: Real): bigint | null {
  if (isExact(x)) return isWhole(x) ? topOf(x) : null;
  const below = floor(reals, x);
  return reals.compare(x, below) === 0 ? topOf(below) : null;
}

function asCount(reals: Reals, x: Real, what: string): bigint {
  const count = asWhole(reals, x);
  if (count === null || count < 0n) throw noValue(`${what} works only on whole numbers from 0 up.`);
  return count;
}

/** `from` × (`from` − 1) × …, with `count` factors. */
function fallingProduct(reals: Reals, from: bigint, count: bigint): Real {
  if (count > MAX_FACTORS) throw outOfRange();
  let product: Real = ONE;
  for (let taken = 0n; taken < count; taken++) {
    product = reals.multiply(product, new Fraction(from - taken));
  }
  return product;
}

export function factorial(reals: Reals, x: Real): Real {
  const n = asCount(reals, x, 'A factorial');
  return fallingProduct(reals, n, n);
}

export function permutations(reals: Reals, total: Real, chosen: Real): Real {
  const [n, r] = [asCount(reals, total, 'nPr'), asCount(reals, chosen, 'nPr')];
  return r > n ? ZERO : fallingProduct(reals, n, r);
}

export function combinations(reals: Reals, total: Real, chosen: Real): Real {
  const [n, r] = [asCount(reals, total, 'nCr'), asCount(reals, chosen, 'nCr')];
  if (r > n) return ZERO;
  const fewer = r < n - r ? r : n - r;
  return reals.divide(fallingProduct(reals, n, fewer), fallingProduct(reals, fewer, fewer));
}

export function common(reals: Reals, op: 'gcd' | 'lcm', a: Real, b: Real): Real {
  return new Fraction(asCount(reals, absolute(a), op))[op](asCount(reals, absolute(b), op));
}
