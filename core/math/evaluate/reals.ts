import type Decimal from 'decimal.js';
import Fraction from 'fraction.js';

import { noValue, outOfRange } from '../errors';
import { digitCount, fitsExactly, isZero, topOf, ZERO } from './rational';

/** A value that is not zero, of which the first `digits` significant digits can be trusted. */
export interface Estimate {
  readonly value: Decimal;
  readonly digits: number;
}

/** Exact for as long as the work stays rational. */
export type Real = Fraction | Estimate;

/** Thrown when too many digits have cancelled, so the work must start again with more. */
export class NeedsMoreDigits extends Error {}

/** Thirty to show, and a margin so that they round correctly. */
const MIN_DIGITS = 38;
/** decimal.js holds 1,025 digits of π, and a sine uses twice the working precision. */
export const MAX_PRECISION = 480;
export const MAX_EXPONENT = 999_999_999;

const CONSTANTS = new Map<string, Decimal>();

export function isExact(real: Real): real is Fraction {
  return real instanceof Fraction;
}

export function signOf(real: Real): number {
  if (!isExact(real)) return real.value.s;
  return isZero(real) ? 0 : Number(real.s);
}

export function negate(real: Real): Real {
  return isExact(real) ? real.neg() : { value: real.value.neg(), digits: real.digits };
}

export function absolute(real: Real): Real {
  return signOf(real) < 0 ? negate(real) : real;
}

/** log₁₀ of the size, also for numbers far outside the range of a double. */
function magnitude(value: Decimal): number {
  if (value.isZero()) return -Infinity;
  const [first = 1, second = 0] = value.d;
  return value.e + Math.log10(first + second / 1e7) - (String(first).length - 1);
}

/** The digits left when two errors, each given as trusted digits, add up. */
function together(a: number, b: number): number {
  return Math.min(a, b) - Math.log10(1 + 10 ** -Math.abs(a - b));
}

/** Arithmetic for one attempt at one precision, which counts the digits that each step loses. */
export class Reals {
  readonly Decimal: Decimal.Constructor;
  private readonly precision: number;
  /** The most digits or the largest exponent met. A true difference can hide a few times this deep. */
  private spread = 0;

  constructor(decimal: Decimal.Constructor) {
    this.Decimal = decimal;
    this.precision = decimal.precision;
  }

  estimate(real: Real): Estimate {
    if (!isExact(real)) return real;
    this.widen(digitCount(real));
    return {
      value: this.Decimal.div(String(topOf(real)), String(real.d)),
      digits: this.precision - 1,
    };
  }

  widen(spread: number): void {
    this.spread = Math.max(this.spread, spread);
  }

  /** Accepts a computed value, finds that it is really zero, or asks for more digits. */
  settle(value: Decimal, trusted: number): Real {
    if (!value.isFinite() || Math.abs(value.e) > MAX_EXPONENT) throw outOfRange();
    const digits = value.isZero() ? 0 : together(trusted, this.precision - 1);
    if (digits >= MIN_DIGITS) {
      this.widen(Math.abs(value.e));
      return { value, digits };
    }
    const depthForZero =
      this.precision === MAX_PRECISION ? 40 + 2 * this.spread : 70 + 4 * this.spread;
    if (digits < 1 && this.precision >= depthForZero) return ZERO;
    throw new NeedsMoreDigits();
  }

  /** `slope` gives log₁₀ of the function's steepness, by which the input's error grows. */
  through(
    real: Real,
    apply: (x: Decimal) => Decimal,
    slope: (x: number, y: number) => number,
  ): Real {
    const { value, digits } = this.estimate(real);
    const result = apply(value);
    const [x, y] = [magnitude(value), magnitude(result)];
    return this.settle(result, digits + y - x - slope(x, y));
  }

  constant(name: 'π' | 'e'): Real {
    const key = `${name}${this.precision}`;
    const value =
      CONSTANTS.get(key) ?? (name === 'π' ? this.Decimal.acos(-1) : this.Decimal.exp(1));
    CONSTANTS.set(key, value);
    return { value, digits: this.precision - 1 };
  }

  add(a: Real, b: Real): Real {
    if (isExact(a) && isExact(b)) return this.keep(a.add(b));
    if (signOf(a) === 0) return b;
    if (signOf(b) === 0) return a;
    const [x, y] = [this.estimate(a), this.estimate(b)];
    const sum = x.value.plus(y.value);
    return this.settle(
      sum,
      magnitude(sum) + together(x.digits - magnitude(x.value), y.digits - magnitude(y.value)),
    );
  }

  subtract(a: Real, b: Real): Real {
    return this.add(a, negate(b));
  }

  multiply(a: Real, b: Real): Real {
    if (isExact(a) && isExact(b)) return this.keep(a.mul(b));
    if (signOf(a) === 0 || signOf(b) === 0) return ZERO;
    const [x, y] = [this.estimate(a), this.estimate(b)];
    return this.settle(x.value.times(y.value), together(x.digits, y.digits));
  }

  divide(a: Real, b: Real): Real {
    if (signOf(b) === 0) throw noValue('Nothing can be divided by zero.');
    if (isExact(a) && isExact(b)) return this.keep(a.div(b));
    if (signOf(a) === 0) return ZERO;
    const [x, y] = [this.estimate(a), this.estimate(b)];
    return this.settle(x.value.div(y.value), together(x.digits, y.digits));
  }

  compare(a: Real, b: Real): number {
    return isExact(a) && isExact(b) ? a.compare(b) : signOf(this.subtract(a, b));
  }

  private keep(value: Fraction): Real {
    return fitsExactly(value) ? value : this.estimate(value);
  }
}
