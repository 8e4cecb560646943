import Fraction from 'fraction.js';

import { fromDecimalText, isNegative, isWhole, toDecimalText, topOf } from './evaluate/rational';
import { binary, isBinary, isUnary, number, unary, type Expr } from './tree';

/** A number as it is written: 3, −0.5 or 6/8. `top` and `bottom` are not reduced. */
export interface Literal {
  readonly value: Fraction;
  readonly top: bigint;
  readonly bottom: bigint;
  readonly isFraction: boolean;
}

/** Past this many zeros, a number is easier to read as a power of ten. */
const MOST_ZEROS = 12;

function negated(literal: Literal | null): Literal | null {
  if (!literal || literal.top <= 0n) return null;
  return { ...literal, value: literal.value.neg(), top: -literal.top };
}

/** Null for anything that still has work in it, such as −(−3) or 1.5/2. */
export function literalOf(expr: Expr): Literal | null {
  if (expr.type === 'number') {
    const value = fromDecimalText(expr.text);
    return value && { value, top: value.n, bottom: value.d, isFraction: false };
  }
  if (isUnary(expr, 'negate')) return negated(literalOf(expr.operand));
  if (!isBinary(expr, '/') || expr.right.type !== 'number') return null;
  const [top, bottom] = [wholeOf(expr.left), wholeOf(expr.right)];
  if (top === null || !bottom) return null;
  return { value: new Fraction(top, bottom), top, bottom, isFraction: true };
}

/** The value of a whole number that is written as one. */
export function wholeOf(expr: Expr): bigint | null {
  const literal = expr.type === 'binary' ? null : literalOf(expr);
  return literal && !literal.isFraction && isWhole(literal.value) ? literal.top : null;
}

export function wholeExpr(value: bigint): Expr {
  return value < 0n ? unary('negate', number(-value)) : number(value);
}

/** Writes top over bottom without reducing, with any minus sign in front. */
export function overExpr(top: bigint, bottom: bigint): Expr {
  if (top < 0n) return unary('negate', overExpr(-top, bottom));
  return bottom === 1n ? number(top) : binary('/', number(top), number(bottom));
}

export function fractionExpr(value: Fraction): Expr {
  return overExpr(topOf(value), value.d);
}

function shortened(text: string): string {
  const digits = text.replace('.', '');
  const first = digits.search(/[1-9]/);
  const significant = digits.slice(first).replace(/0+$/, '');
  if (digits.length - significant.length <= MOST_ZEROS) return text;
  const exponent = (text.includes('.') ? text.indexOf('.') : text.length) - first - 1;
  return `${significant.replace(/^(\d)(?=\d)/, '$1.')}e${exponent}`;
}

/** Writes a decimal where the digits end, and a fraction where they don't. */
export function decimalExpr(value: Fraction): Expr {
  const text = toDecimalText(value);
  if (text === null) return fractionExpr(value);
  const size = number(text.length > MOST_ZEROS ? shortened(text) : text);
  return isNegative(value) ? unary('negate', size) : size;
}

export function isDecimalNumber(expr: Expr): boolean {
  return expr.type === 'number' && /[.e]/.test(expr.text);
}

/** The expression for digits that may start with a minus sign, such as a result. */
export function digitsExpr(digits: string): Expr {
  return digits.startsWith('-') ? unary('negate', number(digits.slice(1))) : number(digits);
}
