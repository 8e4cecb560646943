import Decimal from 'decimal.js';

import { toSuperscript } from './scripts';

export interface Rounded {
  readonly text: string;
  /** No digit was dropped, so it follows = rather than ≈. */
  readonly isComplete: boolean;
}

const SMALLEST_PLAIN_EXPONENT = -7;

function write(value: Decimal, plainUpTo: number): string {
  if (value.e >= SMALLEST_PLAIN_EXPONENT && value.e < plainUpTo)
    return value.toFixed().replace('-', '−');
  return value
    .toExponential()
    .replace(/e\+?(.*)/, (_, exponent: string) => ` × 10${toSuperscript(exponent)}`)
    .replace('-', '−');
}

/** Writes the evaluator's digits for a person, cut to the given number of significant digits. */
export function roundToDigits(digits: string, significant: number): Rounded {
  const value = new Decimal(digits).toSignificantDigits(significant, Decimal.ROUND_HALF_UP);
  return { text: write(value, significant), isComplete: value.eq(digits) };
}

/**
 * Four decimal places, as homework usually asks, and more where that would leave too few digits.
 * Short digits are given whole, unless they only look short because they were rounded.
 */
export function roundForHomework(digits: string, isExact = true): Rounded {
  const value = new Decimal(digits);
  if (isExact && (value.precision() <= 10 || (value.isInteger() && value.e < 15))) {
    return { text: write(value, 15), isComplete: true };
  }
  const { text, isComplete } = roundToDigits(digits, value.e >= 12 ? 6 : Math.max(value.e + 5, 4));
  return { text, isComplete: isComplete && isExact };
}

/** `= 0.5` or `≈ 3.9894`. */
export function withRelation({ text, isComplete }: Rounded): string {
  return `${isComplete ? '=' : '≈'} ${text}`;
}
