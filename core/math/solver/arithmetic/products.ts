import type Fraction from 'fraction.js';

import { isNegative, isWhole, isZero, toDecimalText } from '../../evaluate/rational';
import { decimalExpr, fractionExpr, overExpr } from '../../literal';
import { binary } from '../../tree';
import {
  decimalsToFractions,
  isDecimal,
  lowestTerms,
  show,
  type Operation,
  type Rewrite,
} from './rewrite';

/** With more places than this, the number was written as a power of ten and nobody counts them. */
const MOST_COUNTED_PLACES = 8;

function placesOf(value: Fraction): number {
  return toDecimalText(value)?.split('.')[1]?.length ?? 0;
}

function places(count: number): string {
  return count === 1 ? '1 place' : `${count} places`;
}

function signRule({ a, b }: Operation): string | undefined {
  if (isZero(a.value) || isZero(b.value)) return undefined;
  if (isNegative(a.value) && isNegative(b.value)) return 'two negatives make a positive';
  return isNegative(a.value) || isNegative(b.value) ? 'different signs make a negative' : undefined;
}

function pointRule({ a, b }: Operation): string | undefined {
  const count = placesOf(a.value) + placesOf(b.value);
  if (count === 0 || count > MOST_COUNTED_PLACES) return undefined;
  const digitsOf = (value: Fraction): bigint => value.mul(10n ** BigInt(placesOf(value))).n;
  const [first, second] = [digitsOf(a.value), digitsOf(b.value)];
  return `${first} × ${second} is ${first * second}, then move the point ${places(count)} left`;
}

export function productRewrites(operation: Operation): Rewrite[] {
  const { expr, a, b } = operation;
  if (!a.isFraction && !b.isFraction) {
    const action = `Multiply ${show(expr.left)} by ${show(expr.right)}`;
    return [
      {
        action,
        how: signRule(operation) ?? pointRule(operation),
        expr: decimalExpr(a.value.mul(b.value)),
      },
    ];
  }
  const result = overExpr(a.top * b.top, a.bottom * b.bottom);
  const hasWhole = a.bottom === 1n || b.bottom === 1n;
  const how = hasWhole
    ? 'the whole number times the numerator'
    : 'numerator times numerator, denominator times denominator';
  return [
    ...decimalsToFractions(operation),
    { action: 'Multiply', how, expr: result },
    ...lowestTerms(result),
  ];
}

function movePoints({ expr, a, b }: Operation, count: number): Rewrite {
  const scale = 10n ** BigInt(count);
  return {
    action: `Move both decimal points ${places(count)} right`,
    expr: {
      ...expr,
      op: '÷',
      left: decimalExpr(a.value.mul(scale)),
      right: decimalExpr(b.value.mul(scale)),
    },
  };
}

export function quotientRewrites(operation: Operation): Rewrite[] {
  const { expr, a, b } = operation;
  const sign = isNegative(b.value) ? -1n : 1n;
  if (a.isFraction || b.isFraction) {
    const flipped = overExpr(sign * b.bottom, sign * b.top);
    const action = `To divide by ${show(expr.right)}, multiply by its reciprocal`;
    return [
      ...decimalsToFractions(operation),
      { action, expr: binary('*', overExpr(a.top, a.bottom), flipped) },
    ];
  }

  const result = a.value.div(b.value);
  const ends = toDecimalText(result) !== null;
  const count = ends ? placesOf(b.value) : Math.max(placesOf(a.value), placesOf(b.value));
  if (count > 0 && count <= MOST_COUNTED_PLACES) return [movePoints(operation, count)];
  if (!ends && count === 0 && expr.op === '÷') {
    const fraction = overExpr(sign * a.top, sign * b.top);
    return [
      { action: 'Write the division as a fraction', expr: fraction },
      ...lowestTerms(fraction),
    ];
  }
  const staysFraction = expr.op === '/' && !isDecimal(a) && !isDecimal(b);
  const hasRemainder =
    !staysFraction && !isWhole(result) && isWhole(a.value) && isWhole(b.value) && a.top > b.top;
  return [
    {
      action: `Divide ${show(expr.left)} by ${show(expr.right)}`,
      how:
        signRule(operation) ??
        (hasRemainder ? `${a.top / b.top} remainder ${a.top % b.top}` : undefined),
      expr: staysFraction ? fractionExpr(result) : decimalExpr(result),
    },
  ];
}
