import type { AngleMode } from '../angle';
import { evaluate, evaluateExactly } from '../evaluate/evaluate';
import { fromDecimalText, isNegative, isWhole } from '../evaluate/rational';
import { fractionExpr, literalOf } from '../literal';
import { roundForHomework, withRelation } from '../print/digits';
import type { Line } from '../print/typeset';
import { unary, type Expr } from '../tree';
import type { Value } from './solution';

/** A decimal is also given as a fraction only where that is one a person would use. */
const LARGEST_OFFERED_DENOMINATOR = 10n;

export function valueOf(expr: Expr, mode: AngleMode): Value {
  return { expr, exact: evaluateExactly(expr, mode), digits: evaluate(expr, mode) };
}

/** `= 0.75` or `≈ 1.8333`. Thirty digits that end in zeros may still have more behind them. */
export function decimalForm({ exact, digits }: Value): string {
  const isExact = exact !== null && fromDecimalText(digits)?.equals(exact) === true;
  return withRelation(roundForHomework(digits, isExact));
}

/** The exact answer first, then the other ways to write it: 11/6 = 1 5/6 ≈ 1.8333. */
export function valueForms(value: Value): Line {
  const { expr, exact } = value;
  const literal = literalOf(expr);
  if (!exact || !literal) return [expr, ` ${decimalForm(value)}`];
  if (isWhole(exact)) return [expr];
  if (!literal.isFraction)
    return exact.d <= LARGEST_OFFERED_DENOMINATOR ? [expr, ' = ', fractionExpr(exact)] : [expr];
  if (exact.n < exact.d) return [fractionExpr(exact), ` ${decimalForm(value)}`];
  const mixed: Expr = {
    type: 'mixed',
    whole: String(exact.n / exact.d),
    top: String(exact.n % exact.d),
    bottom: String(exact.d),
  };
  return [
    fractionExpr(exact),
    ' = ',
    isNegative(exact) ? unary('negate', mixed) : mixed,
    ` ${decimalForm(value)}`,
  ];
}
