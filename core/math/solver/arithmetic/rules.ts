import type Fraction from 'fraction.js';

import { ANGLE_UNITS, type AngleMode } from '../../angle';
import { evaluateExactly } from '../../evaluate/evaluate';
import {
  decimalExpr,
  fractionExpr,
  isDecimalNumber,
  literalOf,
  overExpr,
  wholeOf,
} from '../../literal';
import {
  INVERSE_TRIG_FUNCTIONS,
  isBinary,
  isUnary,
  TRIG_FUNCTIONS,
  type Expr,
  type MixedExpr,
  type UnaryExpr,
} from '../../tree';
import { somePart } from '../../walk';
import { irrationalRewrites } from './irrationals';
import { powerRewrites, repeated } from './powers';
import { productRewrites, quotientRewrites } from './products';
import { show, type Operation, type Rewrite } from './rewrite';
import { sumRewrites } from './sums';

/** A longer number is left as it stands, such as 100!, and given as a decimal at the end. */
const LONGEST_WRITTEN_NUMBER = 64;

function improperFraction({ whole, top, bottom }: MixedExpr): Rewrite {
  const numerator = BigInt(whole) * BigInt(bottom) + BigInt(top);
  return {
    action: 'Write the mixed number as a fraction',
    how: `${whole} × ${bottom} + ${top} is ${numerator}`,
    expr: overExpr(numerator, BigInt(bottom)),
  };
}

function countdown(from: bigint): string {
  if (from === 0n) return '0! is 1';
  if (from > 8n) return `${from} × ${from - 1n} × … × 1`;
  return Array.from({ length: Number(from) }, (_, index) => Number(from) - index).join(' × ');
}

function describeUnary(expr: UnaryExpr, result: Expr, mode: AngleMode): Omit<Rewrite, 'expr'> {
  const inner = show(expr.operand);
  switch (expr.op) {
    case 'negate':
      return { action: `The opposite of ${inner} is ${show(result)}` };
    case '%':
      return { action: 'Percent means out of 100', how: `divide ${inner} by 100` };
    case 'abs':
      return { action: 'Take the absolute value', how: `how far ${inner} is from 0` };
    case 'sqrt':
      return { action: 'Take the square root', how: `${repeated(result, 2n)} is ${inner}` };
    case 'cbrt':
      return { action: 'Take the cube root', how: `${repeated(result, 3n)} is ${inner}` };
    case '!': {
      const from = wholeOf(expr.operand);
      return { action: 'Work out the factorial', how: from === null ? undefined : countdown(from) };
    }
    default: {
      const usesAngle =
        isUnary(expr, ...TRIG_FUNCTIONS, ...INVERSE_TRIG_FUNCTIONS) && !inner.includes('°');
      return { action: `Work out ${show(expr)}${usesAngle ? `, in ${ANGLE_UNITS[mode]}` : ''}` };
    }
  }
}

function operationOf(expr: Expr): Operation | null {
  if (expr.type !== 'binary') return null;
  const [a, b] = [literalOf(expr.left), literalOf(expr.right)];
  return a && b && { expr, a, b };
}

/** Decimals, percents and powers of ten give decimals. Everything else gives a fraction. */
function written(value: Fraction, source: Expr): Expr | null {
  const isPowerOfTen = isBinary(source, '^') && wholeOf(source.left) === 10n;
  const asDecimal =
    value.d === 1n || isPowerOfTen || isUnary(source, '%') || somePart(source, isDecimalNumber);
  const expr = asDecimal ? decimalExpr(value) : fractionExpr(value);
  return somePart(
    expr,
    (part) => part.type === 'number' && part.text.length > LONGEST_WRITTEN_NUMBER,
  )
    ? null
    : expr;
}

/** How a teacher would work one operation whose own parts are finished. Empty if it is finished too. */
export function rewritesFor(expr: Expr, mode: AngleMode): Rewrite[] {
  if (expr.type === 'number' || expr.type === 'constant' || isUnary(expr, '°')) return [];
  const exact = evaluateExactly(expr, mode);
  if (expr.type === 'mixed') return [improperFraction(expr)];

  const result = exact && written(exact, expr);
  const operation = operationOf(expr);
  if (operation?.expr.op === '^') return powerRewrites(operation, result);
  if (!result) return exact ? [] : irrationalRewrites(expr, mode);
  if (expr.type === 'unary') return [{ ...describeUnary(expr, result, mode), expr: result }];

  if (operation && isBinary(expr, '+', '-')) return sumRewrites(operation);
  if (operation && isBinary(expr, '*')) return productRewrites(operation);
  if (operation && isBinary(expr, '/', '÷')) return quotientRewrites(operation);
  const byRoots = irrationalRewrites(expr, mode);
  return byRoots.length > 0 ? byRoots : [{ action: `Work out ${show(expr)}`, expr: result }];
}
