import { isNegative, isWhole, isZero } from '../../evaluate/rational';
import { opposite } from '../../invert';
import { fractionExpr } from '../../literal';
import { binary, number, unary, type Expr } from '../../tree';
import { show, type Operation, type Rewrite } from './rewrite';

const MOST_FACTORS_SHOWN = 8n;
const LARGEST_NAMED_ROOT = 12n;

/** `4 × 4 × 4`, where that is short enough to help. */
export function repeated(factor: Expr, count: bigint): string | undefined {
  if (count > MOST_FACTORS_SHOWN || count < 2n) return undefined;
  const text = factor.type === 'number' ? show(factor) : `(${show(factor)})`;
  return Array.from({ length: Number(count) }, () => text).join(' × ');
}

function rootExpr(base: Expr, index: bigint): Expr {
  if (index === 2n) return unary('sqrt', base);
  return index === 3n ? unary('cbrt', base) : binary('root', base, number(index));
}

/** `result` is null when the power is irrational or too long to write out. */
export function powerRewrites({ expr, a, b }: Operation, result: Expr | null): Rewrite[] {
  const exponent = b.value;
  if (isZero(exponent))
    return [{ action: 'Any number but 0 to the power of 0 is 1', expr: number(1) }];
  const isPowerOfTen = a.value.equals(10n) && isWhole(exponent);
  if (!result && exponent.d !== 2n) return [];

  if (isNegative(exponent) && !isPowerOfTen) {
    const positive = opposite(expr.right);
    if (a.isFraction) {
      return [
        {
          action: 'A negative power flips the fraction',
          expr: binary('^', fractionExpr(a.value.inverse()), positive),
        },
      ];
    }
    return [
      {
        action: 'A negative power means one over the power',
        expr: binary('/', number(1), binary('^', expr.left, positive)),
      },
    ];
  }
  if (!isWhole(exponent) && exponent.d <= LARGEST_NAMED_ROOT) {
    const root = rootExpr(expr.left, exponent.d);
    const action = `A power of ${show(expr.right)} means ${exponent.n === 1n ? 'a root' : 'a root, then a power'}`;
    return [{ action, expr: exponent.n === 1n ? root : binary('^', root, number(exponent.n)) }];
  }
  const how =
    isWhole(exponent) && !isNegative(exponent) ? repeated(expr.left, exponent.n) : undefined;
  return result ? [{ action: 'Work out the power', how, expr: result }] : [];
}
