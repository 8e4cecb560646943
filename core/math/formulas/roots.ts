import Decimal from 'decimal.js';

import { asMathError } from '../errors';
import { evaluate } from '../evaluate/evaluate';
import { compile } from '../graph/compile';
import { digitsExpr } from '../literal';
import { roundForHomework, type Rounded } from '../print/digits';
import { binary, type Equation, type Expr } from '../tree';
import { countVariable, substitute } from '../walk';
import { holds, isDefined, isolate, type Known } from './isolate';
import { findAllRoots } from './newton';
import { tidy } from './tidy';

export interface FormulaRoot {
  readonly digits: string;
  readonly rounded: Rounded;
  /** The formula with the blank value alone on one side. Null where Newton's method found it. */
  readonly rearranged: Expr | null;
}

/** As many digits as Newton's tolerance vouches for. */
const NEWTON_DIGITS = 11;
/** A formula that holds for three of these holds for no end of values. */
const PROBES = ['1', '2', '3', '4', '5', '6'];

function byNewton({ left, right }: Equation, name: string, known: Known): FormulaRoot[] {
  const gap = substitute(binary('-', left, right), known);
  const quick = compile(gap, 'DEG');
  const exact = (x: number): number => {
    try {
      return Number(evaluate(substitute(gap, new Map([[name, digitsExpr(String(x))]])), 'DEG'));
    } catch (error) {
      return asMathError(error).kind === 'undefined' ? NaN : quick(x);
    }
  };
  return findAllRoots({ quick, exact }).map((root) => {
    const digits = new Decimal(root).toSignificantDigits(NEWTON_DIGITS).toString();
    return {
      digits,
      rounded: roundForHomework(digits, exact(Number(digits)) === 0),
      rearranged: null,
    };
  });
}

/** Every real value of `name` that fits, in ascending order, or 'many' if the known values leave it open. */
export function rootsOf(equation: Equation, name: string, known: Known): FormulaRoot[] | 'many' {
  const fits = (value: Expr): boolean => holds(equation, new Map([...known, [name, value]]));
  const facing =
    countVariable(equation.left, name) > 0
      ? equation
      : { left: equation.right, right: equation.left };
  if (PROBES.filter((probe) => fits(digitsExpr(probe))).length >= 3) return 'many';

  const roots = isolate(facing, name, known).flatMap((branch) => {
    if (branch.left.type !== 'variable') return byNewton(branch, name, known);
    const value = substitute(branch.right, known);
    // Undoing a division can give a value that makes the formula's own denominator zero.
    if (!isDefined(equation, new Map([...known, [name, value]]))) return [];
    const digits = evaluate(value, 'DEG');
    return [{ digits, rounded: roundForHomework(digits), rearranged: tidy(branch.right) }];
  });
  return roots
    .filter((root, index) => roots.findIndex(({ digits }) => digits === root.digits) === index)
    .sort((a, b) => new Decimal(a.digits).comparedTo(b.digits));
}
