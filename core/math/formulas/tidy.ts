import { wholeOf } from '../literal';
import { binary, isBinary, isUnary, number, sideBySide, unary, type Expr } from '../tree';
import { mapChildren } from '../walk';

interface Factors {
  readonly top: readonly Expr[];
  readonly bottom: readonly Expr[];
  readonly sign: number;
}

function factorsOf(expr: Expr): Factors {
  if (isUnary(expr, 'negate') && !isBinary(expr.operand, '-')) {
    const factors = factorsOf(expr.operand);
    return { ...factors, sign: -factors.sign };
  }
  if (!isBinary(expr, '*', '/'))
    return { top: wholeOf(expr) === 1n ? [] : [tidy(expr)], bottom: [], sign: 1 };
  const [a, b] = [factorsOf(expr.left), factorsOf(expr.right)];
  const [top, bottom] = expr.op === '*' ? [b.top, b.bottom] : [b.bottom, b.top];
  return { top: [...a.top, ...top], bottom: [...a.bottom, ...bottom], sign: a.sign * b.sign };
}

/** Numbers, then π, then letters, then brackets. */
function placeOf(factor: Expr): number {
  const place = ['number', 'constant', 'variable'].indexOf(
    (isBinary(factor, '^') ? factor.left : factor).type,
  );
  return place < 0 || (isBinary(factor, '^') && factor.right.type !== 'number') ? 3 : place;
}

/** Side by side, `m ΔT` and `6 × 10²³ n` would run together. */
function needsSign(factor: Expr): boolean {
  if (isBinary(factor, '*')) return !factor.implied;
  if (factor.type === 'variable') return /^.[A-Za-z]/.test(factor.name);
  return factor.type === 'number'
    ? factor.text.includes('e')
    : isBinary(factor, '^') && factor.left.type === 'number';
}

function productOf(factors: readonly Expr[]): Expr {
  const [first = number(1), ...rest] = [...factors].sort((a, b) => placeOf(a) - placeOf(b));
  return rest.reduce(
    (left, right) =>
      needsSign(left) || needsSign(right) ? binary('*', left, right) : sideBySide(left, right),
    first,
  );
}

function quotientOf({ top, bottom, sign }: Factors): Expr {
  const above = productOf(top);
  const over = (expr: Expr): Expr =>
    bottom.length > 0 ? binary('/', expr, productOf(bottom)) : expr;
  if (sign > 0) return over(above);
  return isBinary(above, '-')
    ? over(binary('-', above.right, above.left))
    : unary('negate', over(above));
}

/** Undoing one operation at a time gives `V × 3 / h / π`. A textbook prints `3V/(πh)`. */
export function tidy(expr: Expr): Expr {
  if (isUnary(expr, 'negate') && isBinary(expr.operand, '-')) {
    return tidy(binary('-', expr.operand.right, expr.operand.left));
  }
  if (isBinary(expr, '-') && isUnary(expr.right, 'negate'))
    return tidy(binary('+', expr.left, expr.right.operand));
  if (isBinary(expr, '-') && wholeOf(expr.left) === 0n) return unary('negate', tidy(expr.right));
  if (isBinary(expr, '*', '/')) return quotientOf(factorsOf(expr));
  return mapChildren(expr.type === 'binary' ? binary(expr.op, expr.left, expr.right) : expr, tidy);
}
