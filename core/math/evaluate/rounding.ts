import Decimal from 'decimal.js';
import type Fraction from 'fraction.js';

import { fromDecimalText, isNegative, toDecimalText, topOf } from './rational';
import { isExact, type Estimate, type Real, type Reals } from './reals';

export const SIGNIFICANT_DIGITS = 30;

const Shown = Decimal.clone({
  precision: SIGNIFICANT_DIGITS,
  rounding: Decimal.ROUND_HALF_UP,
  toExpNeg: -8,
  toExpPos: SIGNIFICANT_DIGITS,
});
const Kept = Decimal.clone({ precision: 45 });
/** Most answers are whole or have a few decimal places, and need no rounding. */
const SHORT = { numerator: 10n ** 23n, denominator: 10n ** 7n };
const LARGEST_GUESSED_DENOMINATOR = 10_000n;

function trustedPart({ value, digits }: Estimate): Decimal {
  return value.toSignificantDigits(Math.floor(digits) - 2);
}

function fractionToDigits(value: Fraction): string {
  const isShort = value.n < SHORT.numerator && SHORT.denominator % value.d === 0n;
  if (isShort) return `${isNegative(value) ? '-' : ''}${toDecimalText(value)}`;
  return Shown.div(String(topOf(value)), String(value.d)).toString();
}

export function toDigits(reals: Reals, real: Real): string {
  if (isExact(real)) return fractionToDigits(real);
  const trusted = trustedPart(real);
  // What looks like an exact half may lie just under it, further out than we have looked so far.
  const looksHalfway =
    trusted.precision() === SIGNIFICANT_DIGITS + 1 && trusted.toExponential().includes('5e');
  const isUnder =
    looksHalfway &&
    reals.compare(real, { value: trusted, digits: reals.Decimal.precision }) === -trusted.s;
  const rounding = isUnder ? Decimal.ROUND_DOWN : Decimal.ROUND_HALF_UP;
  return new Shown(trusted).toSignificantDigits(SIGNIFICANT_DIGITS, rounding).toString();
}

/** More digits than are shown, for a value that later work starts from. */
export function toKeptDigits(real: Real): string {
  const value = isExact(real)
    ? Kept.div(String(topOf(real)), String(real.d))
    : new Kept(trustedPart(real));
  return value.toSignificantDigits().toExponential();
}

function guessFraction(estimate: Estimate): Fraction | null {
  const trusted = trustedPart(estimate);
  const decimal = fromDecimalText(trusted.toExponential());
  if (trusted.precision() <= SIGNIFICANT_DIGITS) return decimal;
  if (Math.abs(trusted.e) > 6) return null;
  const simple = fromDecimalText(trusted.toExponential(16))?.simplify(1e-9);
  return simple && simple.d <= LARGEST_GUESSED_DENOMINATOR ? simple : null;
}

/** Finds the fraction that an estimate equals, as log(8)/log(2) equals 3. The guess is checked with more digits. */
export function recognise(reals: Reals, real: Real): Fraction | null {
  if (isExact(real)) return real;
  const guess = guessFraction(real);
  return guess && reals.compare(real, guess) === 0 ? guess : null;
}
