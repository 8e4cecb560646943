import type Fraction from 'fraction.js';

import { evaluateExactly } from '../evaluate/evaluate';
import { isNegative, toDecimalText } from '../evaluate/rational';
import { decimalExpr, fractionExpr, literalOf } from '../literal';
import { toText, type Line } from '../print/typeset';
import type { Step } from '../solver/solution';
import { decimalForm, valueOf } from '../solver/value';
import { binary, number, unary, variable, type Expr } from '../tree';
import type { Unit } from './catalog';

/** A fraction with a larger denominator tells a reader less than its decimal does. */
const LARGEST_SHOWN_DENOMINATOR = 100n;

export interface Worked {
  /** The whole calculation, with nothing rounded. */
  readonly expr: Expr;
  readonly steps: readonly Step[];
}

/** Amounts and factors are all rational, and far below the size at which exact work stops. */
export function exactly(expr: Expr): Fraction {
  return evaluateExactly(expr, 'DEG')!;
}

function mixedExpr(value: Fraction): Expr {
  const { n, d } = value;
  if (n < d) return fractionExpr(value);
  const mixed: Expr = { type: 'mixed', whole: `${n / d}`, top: `${n % d}`, bottom: `${d}` };
  return isNegative(value) ? unary('negate', mixed) : mixed;
}

/** `300`, `1 2/3 ≈ 1.6667` or `≈ 3.1069`. An exact one follows `equals`. */
function resultLine(expr: Expr, equals = ' = '): Line {
  const exact = exactly(expr);
  const decimal = decimalForm(valueOf(expr, 'DEG'));
  if (decimal.startsWith('=')) return [equals, decimalExpr(exact)];
  if (exact.d <= LARGEST_SHOWN_DENOMINATOR && toDecimalText(exact) === null)
    return [equals, mixedExpr(exact), ` ${decimal}`];
  return [equals ? ` ${decimal}` : decimal];
}

export function nameAfter(amount: Expr, { one, many }: Unit): string {
  const value = exactly(amount);
  return ` ${value.equals(1) || (literalOf(amount)?.isFraction && value.lt(1)) ? one : many}`;
}

/** The result with its unit, and with its thousands marked so that it can be read out. */
export function answerLine(expr: Expr, unit: Unit): Line {
  const marked = resultLine(expr, '').map((piece) =>
    typeof piece === 'string' || piece.type === 'number'
      ? toText([piece]).replace(/(?<![.\d])\d{4,}/, (whole) =>
          whole.replace(/\B(?=(?:\d{3})+$)/g, ','),
        )
      : piece,
  );
  return [...marked, nameAfter(expr, unit)];
}

function calculation(reason: string, expr: Expr): Step {
  return { reason, line: [expr, ...resultLine(expr)] };
}

function byFactor(amount: Expr, from: Unit, to: Unit): Worked {
  const ratio = from.size.div(to.size);
  const ends = (value: Fraction): boolean => toDecimalText(value) !== null;
  // A book gives 1 inch = 2.54 cm, which is exact, and never the endless decimal for 1 cm.
  const divides = ends(ratio.inverse()) && (ratio.lt(1) || !ends(ratio));
  const [whole, part] = divides ? [to, from] : [from, to];
  const factor = decimalExpr(divides ? ratio.inverse() : ratio);
  const expr = binary(divides ? '÷' : '*', amount, factor);
  const fact = {
    reason: 'Compare the two units',
    line: [`1 ${whole.one}`, ' = ', factor, nameAfter(factor, part)],
  };
  const reason = `${divides ? 'Divide' : 'Multiply'} to change ${from.many} to ${to.many}`;
  const isFact = !divides && exactly(amount).equals(1);
  return { expr, steps: isFact ? [fact] : [fact, calculation(reason, expr)] };
}

function byFormula(amount: Expr, from: Unit, to: Unit): Worked {
  const [freezing, perDegree, kelvins] = [number(32), number('1.8'), number('273.15')];
  const formula = (reading: Expr): Expr => {
    let celsius = reading;
    if (from.one === '°F') celsius = binary('÷', binary('-', reading, freezing), perDegree);
    if (from.one === 'K') celsius = binary('-', reading, kelvins);
    if (to.one === '°F') return binary('+', binary('*', celsius, perDegree), freezing);
    return to.one === 'K' ? binary('+', celsius, kelvins) : celsius;
  };
  const expr = formula(amount);
  const rule = { reason: 'Use the formula', line: [to.one, ' = ', formula(variable(from.one))] };
  return { expr, steps: [rule, calculation('Put in the temperature', expr)] };
}

/** Converts each measure, and adds them up if there are several. */
export function workOut(measures: readonly { amount: Expr; unit: Unit }[], to: Unit): Worked {
  const change = to.quantity === 'temperature' ? byFormula : byFactor;
  const parts = measures.map(({ amount, unit }) =>
    unit.one === to.one ? { expr: amount, steps: [] } : change(amount, unit, to),
  );
  if (parts.length === 1) return parts[0]!;
  const expr = parts
    .map((part) => decimalExpr(exactly(part.expr)))
    .reduce((sum, part) => binary('+', sum, part));
  return {
    expr,
    steps: [...parts.flatMap(({ steps }) => steps), calculation('Add the parts', expr)],
  };
}
