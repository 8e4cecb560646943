import { NO_REAL_SOLUTION, unlessUndefined } from '../../errors';
import { compareValues } from '../../evaluate/evaluate';
import { toText } from '../../print/typeset';
import { number, variable, type Equation, type Expr } from '../../tree';
import { substitute } from '../../walk';
import type { Outcome, Value } from '../solution';
import { valueOf } from '../value';
import { equationsLine, Working } from '../working';
import { solveEquation } from './equation';
import type { Algebra } from './monomials';
import { beyondSolver, unknownDivisors } from './ratio';
import { withoutRepeats } from './undo';

function ascending({ work: { mode } }: Algebra, values: readonly Expr[]): Value[] {
  return withoutRepeats(values, mode)
    .sort((a, b) => compareValues(a, b, mode))
    .map((expr) => valueOf(expr, mode));
}

/** Every root goes back into the problem as it was set, so a slip in a step can never become an answer. */
function isRoot(
  { work: { mode }, unknown }: Algebra,
  { left, right }: Equation,
  value: Expr,
): boolean {
  const values = new Map([[unknown, value]]);
  const gap = unlessUndefined(() =>
    compareValues(substitute(left, values), substitute(right, values), mode),
  );
  if (gap) throw beyondSolver();
  return gap !== null;
}

function zerosOfDivisors(algebra: Algebra, { left, right }: Equation): Expr[] {
  const unwritten = { ...algebra, work: new Working([], algebra.work.mode) };
  return [left, right].flatMap(unknownDivisors).flatMap((divisor) => {
    const zeros = solveEquation(unwritten, { left: divisor, right: number(0) });
    if (zeros === 'all') throw beyondSolver();
    return zeros;
  });
}

export function findRoots(algebra: Algebra, equation: Equation): Outcome {
  const { work, unknown } = algebra;
  const candidates = solveEquation(algebra, equation);
  if (candidates === 'all') {
    return {
      kind: 'identity',
      unknown,
      except: ascending(algebra, zerosOfDivisors(algebra, equation)),
    };
  }
  const roots = candidates.filter((value) => isRoot(algebra, equation, value));
  if (roots.length < candidates.length) {
    const ruledOut = candidates
      .filter((value) => !roots.includes(value))
      .map((value) => toText([value]));
    const kept = equationsLine(roots.map((right) => ({ left: variable(unknown), right })));
    work.write(
      `Rule out ${ruledOut.join(' and ')}, which would make a denominator zero`,
      roots.length > 0 ? kept : [NO_REAL_SOLUTION],
    );
  }
  return { kind: 'roots', unknown, roots: ascending(algebra, roots) };
}
