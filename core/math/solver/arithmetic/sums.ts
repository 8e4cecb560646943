import Fraction from 'fraction.js';

import { isNegative } from '../../evaluate/rational';
import { opposite } from '../../invert';
import { decimalExpr, overExpr } from '../../literal';
import {
  decimalsToFractions,
  isDecimal,
  lowestTerms,
  show,
  type Operation,
  type Rewrite,
} from './rewrite';

function withoutDoubleSign({ expr }: Operation): Rewrite {
  const adds = expr.op === '+';
  return {
    action: adds
      ? 'Adding a negative is the same as subtracting'
      : 'Subtracting a negative is the same as adding',
    expr: { ...expr, op: adds ? '-' : '+', right: opposite(expr.right) },
  };
}

function sumOfDecimals({ expr, a, b }: Operation): Rewrite {
  const adds = expr.op === '+';
  const [left, right] = [show(expr.left), show(expr.right)];
  const result = adds ? a.value.add(b.value) : a.value.sub(b.value);
  const rewrite = {
    action: adds ? `Add ${left} and ${right}` : `Subtract ${right} from ${left}`,
    expr: decimalExpr(result),
  };
  if (isNegative(a.value) || isNegative(result)) {
    return {
      ...rewrite,
      how: `move ${right} to the ${adds ? 'right' : 'left'} on the number line`,
    };
  }
  return isDecimal(a) || isDecimal(b) ? { ...rewrite, how: 'line up the decimal points' } : rewrite;
}

function sumOfFractions(operation: Operation): Rewrite[] {
  const { expr, a, b } = operation;
  const adds = expr.op === '+';
  const bottom = new Fraction(a.bottom).lcm(b.bottom).n;
  const [first, second] = [(a.top * bottom) / a.bottom, (b.top * bottom) / b.bottom];
  const result = overExpr(adds ? first + second : first - second, bottom);
  const alike = { ...expr, left: overExpr(first, bottom), right: overExpr(second, bottom) };
  return [
    ...decimalsToFractions(operation),
    ...(a.bottom === b.bottom
      ? []
      : [{ action: `Give both the denominator ${bottom}`, expr: alike }]),
    { action: adds ? 'Add the numerators' : 'Subtract the numerators', expr: result },
    ...lowestTerms(result),
  ];
}

export function sumRewrites(operation: Operation): Rewrite[] {
  const { a, b } = operation;
  if (isNegative(b.value)) return [withoutDoubleSign(operation)];
  return a.isFraction || b.isFraction ? sumOfFractions(operation) : [sumOfDecimals(operation)];
}
