import type { AngleMode } from '../angle';
import { digitsExpr, fractionExpr } from '../literal';
import {
  binary,
  INVERSE_TRIG_FUNCTIONS,
  isUnary,
  number,
  TRIG_FUNCTIONS,
  unary,
  type Expr,
} from '../tree';
import { mapChildren, partsOf } from '../walk';
import { evaluateUnrounded } from './evaluate';
import { isExact } from './reals';
import { toKeptDigits } from './rounding';

/** Bounds on what is kept, so that a loop costs the same on every turn. */
const MOST_PARTS = 16;
const LARGEST_DENOMINATOR = 10n ** 120n;

const HALF_TURN: Record<AngleMode, Expr> = {
  DEG: number(180),
  GRAD: number(200),
  RAD: { type: 'constant', name: 'π' },
};

/** Writes the angle unit into the expression, so that it keeps its value when the mode changes. */
export function pinAngles(expr: Expr, mode: AngleMode): Expr {
  const pinned = mapChildren(expr, (child) => pinAngles(child, mode));
  if (pinned.type !== 'unary') return pinned;
  const unit = binary('/', unary('°', number(180)), HALF_TURN[mode]);
  if (isUnary(pinned, ...TRIG_FUNCTIONS))
    return unary(pinned.op, binary('*', pinned.operand, unit));
  return isUnary(pinned, '°', ...INVERSE_TRIG_FUNCTIONS) ? binary('/', pinned, unit) : pinned;
}

/**
 * What Ans or a program's variable holds. A short irrational stays an expression, so that the
 * square of a stored √2 is exactly 2.
 */
export function remember(expr: Expr, mode: AngleMode): Expr {
  const real = evaluateUnrounded(expr, mode);
  if (isExact(real) && real.d < LARGEST_DENOMINATOR) return fractionExpr(real);
  if (!isExact(real) && partsOf(expr).length <= MOST_PARTS) return expr;
  return digitsExpr(toKeptDigits(real));
}
