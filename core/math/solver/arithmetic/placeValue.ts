import { overExpr, wholeOf } from '../../literal';
import { binary, isBinary, number, type Expr } from '../../tree';
import type { Rewrite } from './rewrite';

/** Up to here a child knows the fact by heart, and splitting it would only be in the way. */
const TIMES_TABLES = 12n;
const MOST_PARTS = 4;

/** 964 is 900, 60 and 4. */
function byPlace(value: bigint): bigint[] {
  const digits = [...String(value)];
  return digits
    .map((digit, index) => BigInt(digit) * 10n ** BigInt(digits.length - index - 1))
    .filter((part) => part > 0n);
}

function isWorthSplitting(parts: readonly bigint[]): boolean {
  return parts.length > 1 && parts.length <= MOST_PARTS;
}

function added(parts: readonly Expr[]): Expr {
  return parts.reduce((sum, part) => binary('+', sum, part));
}

/** When the whole problem is one operation on big whole numbers, its method is the lesson. */
export function splitByPlaceValue(expr: Expr): Rewrite | null {
  if (!isBinary(expr, '+', '-', '*', '÷')) return null;
  const [a, b] = [wholeOf(expr.left) ?? 0n, wholeOf(expr.right) ?? 0n];
  if (a < 2n || b < 2n || String(a * b).length > 14) return null;

  if (expr.op === '÷') {
    const parts =
      a % b === 0n && a / b > TIMES_TABLES ? byPlace(a / b).map((part) => part * b) : [];
    if (!isWorthSplitting(parts)) return null;
    const action = `Split ${a} into ${parts.join(' + ')}, which are easy to divide by ${b}`;
    return { action, expr: added(parts.map((part) => binary('÷', number(part), number(b)))) };
  }

  const { op } = expr;
  const [kept, split] = op === '*' && b < 10n ? [b, a] : [a, b];
  const parts = byPlace(split);
  if (!isWorthSplitting(parts) || (a <= TIMES_TABLES && b <= TIMES_TABLES)) return null;
  const action = `Split ${split} into ${parts.join(' + ')}`;
  if (op === '*') {
    return {
      action: `${action}, and multiply each part by ${kept}`,
      expr: added(parts.map((part) => binary('*', number(kept), number(part)))),
    };
  }
  if (a < 10n || (op === '-' && a < b)) return null;
  return {
    action: `${action}, and ${op === '+' ? 'add' : 'subtract'} one part at a time`,
    expr: parts.reduce<Expr>((rest, part) => binary(op, rest, number(part)), expr.left),
  };
}

/** A decimal by itself has nothing to work out but the fraction that it stands for. */
export function decimalAsFraction(expr: Expr): Rewrite | null {
  const [, whole, places] = (expr.type === 'number' && /^(\d+)\.(\d+)$/.exec(expr.text)) || [];
  if (!whole || !places) return null;
  const bottom = 10n ** BigInt(places.length);
  return {
    action: `Write the digits over ${bottom}`,
    expr: overExpr(BigInt(whole + places), bottom),
  };
}
