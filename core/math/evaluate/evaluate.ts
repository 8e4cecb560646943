import Decimal from 'decimal.js';
import type Fraction from 'fraction.js';

import type { AngleMode } from '../angle';
import { outOfRange, refused } from '../errors';
import type { Expr } from '../tree';
import { BINARY_OPERATIONS, UNARY_OPERATIONS } from './operations';
import { fromDecimalText } from './rational';
import { MAX_PRECISION, NeedsMoreDigits, Reals, signOf, type Real } from './reals';
import { recognise, toDigits } from './rounding';

/** Nearly everything is settled by the first. The rest are for digits that cancel. */
const PRECISIONS = [45, 100, 220, MAX_PRECISION].map((precision) => Decimal.clone({ precision }));

function withEnoughDigits<T>(work: (reals: Reals) => T): T {
  for (const decimal of PRECISIONS) {
    try {
      return work(new Reals(decimal));
    } catch (error) {
      if (!(error instanceof NeedsMoreDigits)) throw error;
    }
  }
  throw refused('That needs more digits than I can keep, so I can’t be sure of the answer.');
}

function readNumber(reals: Reals, text: string): Real {
  const exact = fromDecimalText(text);
  if (exact) return exact;
  const value = new reals.Decimal(text).toSignificantDigits();
  if (value.isZero()) throw outOfRange();
  return reals.settle(value, reals.Decimal.precision);
}

function valueOf(reals: Reals, expr: Expr, mode: AngleMode): Real {
  switch (expr.type) {
    case 'number':
      return readNumber(reals, expr.text);
    case 'mixed': {
      const part = reals.divide(readNumber(reals, expr.top), readNumber(reals, expr.bottom));
      return reals.add(readNumber(reals, expr.whole), part);
    }
    case 'constant':
      return reals.constant(expr.name);
    case 'variable':
      throw refused(`“${expr.name}” has no value yet.`);
    case 'unary':
      return UNARY_OPERATIONS[expr.op](reals, valueOf(reals, expr.operand, mode), mode);
    case 'binary':
      return BINARY_OPERATIONS[expr.op](
        reals,
        valueOf(reals, expr.left, mode),
        valueOf(reals, expr.right, mode),
      );
  }
}

/** The true value rounded once to 30 significant digits, as plain or e-notation text. */
export function evaluate(expr: Expr, mode: AngleMode): string {
  return withEnoughDigits((reals) => toDigits(reals, valueOf(reals, expr, mode)));
}

/** The value as it stands after the work: a fraction, or an estimate good to more than 30 digits. */
export function evaluateUnrounded(expr: Expr, mode: AngleMode): Real {
  return withEnoughDigits((reals) => valueOf(reals, expr, mode));
}

/** The value as a fraction, also when it was reached by way of roots or logs. Null if irrational. */
export function evaluateExactly(expr: Expr, mode: AngleMode): Fraction | null {
  return withEnoughDigits((reals) => recognise(reals, valueOf(reals, expr, mode)));
}

/** −1, 0 or 1. */
export function evaluateSign(expr: Expr, mode: AngleMode): number {
  return signOf(evaluateUnrounded(expr, mode));
}

/** −1, 0 or 1, as `a` is less than, equal to or greater than `b`. */
export function compareValues(a: Expr, b: Expr, mode: AngleMode): number {
  return withEnoughDigits((reals) =>
    reals.compare(valueOf(reals, a, mode), valueOf(reals, b, mode)),
  );
}
