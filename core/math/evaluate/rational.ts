import Fraction from 'fraction.js';

/** Past this many digits exact work gets slow on a phone, and nears the largest BigInt that Hermes allows. */
export const MAX_EXACT_DIGITS = 2600;
const EXACT_LIMIT = 10n ** BigInt(MAX_EXACT_DIGITS);

export const ZERO = new Fraction(0n);
export const ONE = new Fraction(1n);
export const TWO = new Fraction(2n);
export const HALF = new Fraction(1n, 2n);
export const HUNDRED = new Fraction(100n);

export function isWhole(value: Fraction): boolean {
  return value.d === 1n;
}

export function isZero(value: Fraction): boolean {
  return value.n === 0n;
}

export function isNegative(value: Fraction): boolean {
  return value.s < 0n;
}

/** The numerator, with the fraction's sign. */
export function topOf(value: Fraction): bigint {
  return value.s * value.n;
}

export function fitsExactly(value: Fraction): boolean {
  return value.n < EXACT_LIMIT && value.d < EXACT_LIMIT;
}

/** The length of the longer of numerator and denominator. */
export function digitCount(value: Fraction): number {
  return String(value.n > value.d ? value.n : value.d).length;
}

/** Reads the text of a number. Null when its exponent is too large to hold exactly. */
export function fromDecimalText(text: string): Fraction | null {
  const mark = text.indexOf('e');
  const digits = mark < 0 ? text : text.slice(0, mark);
  const point = digits.indexOf('.');
  if (mark < 0 && point < 0) return new Fraction(BigInt(text));

  const places = point < 0 ? 0 : digits.length - point - 1;
  const shift = (mark < 0 ? 0 : Number(text.slice(mark + 1))) - places;
  const whole = BigInt(digits.replace('.', ''));
  if (whole === 0n) return ZERO;
  if (Math.abs(shift) + digits.length > MAX_EXACT_DIGITS) return null;
  const scale = 10n ** BigInt(Math.abs(shift));
  return shift < 0 ? new Fraction(whole, scale) : new Fraction(whole * scale);
}

/** Every digit of the value's size as a decimal, or null when the digits never end. */
export function toDecimalText(value: Fraction): string | null {
  if (isWhole(value)) return String(value.n);
  // A denominator has fewer factors of 2 or of 5 than it has bits.
  const places = value.d.toString(2).length;
  const scale = 10n ** BigInt(places);
  if (scale % value.d !== 0n) return null;
  const digits = String(value.n * (scale / value.d)).padStart(places + 1, '0');
  let end = digits.length;
  while (digits[end - 1] === '0') end -= 1;
  return `${digits.slice(0, -places)}.${digits.slice(-places, end)}`;
}

function wholeRoot(value: bigint, index: bigint): bigint | null {
  const guess = Math.round(Number(value) ** (1 / Number(index)));
  return Number.isSafeInteger(guess) && BigInt(guess) ** index === value ? BigInt(guess) : null;
}

/** The root of the value's size, if it is rational. fraction.js would factorise, and hang on a large prime. */
export function exactRoot(value: Fraction, index: bigint): Fraction | null {
  if (index > 1000n) return null;
  const top = wholeRoot(value.n, index);
  const bottom = top === null ? null : wholeRoot(value.d, index);
  return top === null || bottom === null ? null : new Fraction(top, bottom);
}
