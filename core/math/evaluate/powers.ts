import Fraction from 'fraction.js';

import { noValue, outOfRange } from '../errors';
import { digitCount, exactRoot, isWhole, MAX_EXACT_DIGITS, ONE, topOf, ZERO } from './rational';
import { absolute, isExact, MAX_EXPONENT, negate, signOf, type Real, type Reals } from './reals';
import { asWhole } from './wholes';

/** Up to here decimal.js raises by repeated squaring, which is quick and loses little. */
const MAX_SQUARING = 1_000_000_000n;

export function exponential(reals: Reals, x: Real): Real {
  if (signOf(x) === 0) return ONE;
  // Checked first, because decimal.js would grind on a huge power.
  if (
    reals
      .estimate(x)
      .value.abs()
      .gt(MAX_EXPONENT * Math.LN10)
  )
    throw outOfRange();
  return reals.through(
    x,
    (value) => value.exp(),
    (_, result) => result,
  );
}

export function naturalLog(reals: Reals, x: Real): Real {
  if (signOf(x) <= 0) throw noValue('Only numbers above zero have a logarithm.');
  if (reals.compare(x, ONE) === 0) return ZERO;
  return reals.through(
    x,
    (value) => value.ln(),
    (input) => -input,
  );
}

export function logarithm(reals: Reals, x: Real, base: Real): Real {
  return reals.divide(naturalLog(reals, x), naturalLog(reals, base));
}

function staysExact(base: Fraction, exponent: Fraction): boolean {
  const size = Math.log10(Number(base.n > base.d ? base.n : base.d));
  return Math.min(size, digitCount(base)) * Number(exponent.n) < MAX_EXACT_DIGITS;
}

function powerOfPositive(reals: Reals, base: Real, exponent: Real): Real {
  if (isExact(exponent) && exponent.n <= MAX_SQUARING) {
    const times = topOf(exponent);
    if (isWhole(exponent)) {
      if (isExact(base) && staysExact(base, exponent)) return base.pow(times);
      const { value, digits } = reals.estimate(base);
      const result = value.pow(Number(times));
      if (result.isZero()) throw outOfRange();
      return reals.settle(result, digits - Math.log10(Number(exponent.n)));
    }
    const root = simpleRoot(reals, base, exponent.d);
    if (root) return times === 1n ? root : powerOfPositive(reals, root, new Fraction(times));
  }
  return exponential(reals, reals.multiply(exponent, naturalLog(reals, base)));
}

function simpleRoot(reals: Reals, base: Real, index: bigint): Real | null {
  const exact = isExact(base) ? exactRoot(base, index) : null;
  if (exact || index > 3n) return exact;
  const { value, digits } = reals.estimate(base);
  return reals.settle(index === 2n ? value.sqrt() : value.cbrt(), digits);
}

/** A negative number has real odd roots, so (−8)^(1/3) is −2, the same as its cube root. */
function isOddPower(reals: Reals, exponent: Real): boolean {
  if (isExact(exponent) && exponent.d % 2n === 1n) return exponent.n % 2n === 1n;
  const whole = asWhole(reals, exponent);
  if (whole !== null) return whole % 2n !== 0n;
  const isSquareRoot = isExact(exponent) && exponent.d === 2n;
  throw noValue(
    isSquareRoot
      ? 'A negative number has no real square root.'
      : 'A negative number has no real value to that power.',
  );
}

export function power(reals: Reals, base: Real, exponent: Real): Real {
  if (signOf(base) === 0) {
    if (signOf(exponent) === 0) throw noValue('Zero to the power of zero has no agreed value.');
    return signOf(exponent) > 0 ? ZERO : reals.divide(ONE, ZERO);
  }
  if (signOf(exponent) === 0) return ONE;
  const flips = signOf(base) < 0 && isOddPower(reals, exponent);
  const size = powerOfPositive(reals, absolute(base), exponent);
  return flips ? negate(size) : size;
}
