import { unlessUndefined } from '../errors';
import { compareValues, evaluateSign } from '../evaluate/evaluate';
import { invert, type Inverse } from '../invert';
import { binary, isUnary, number, unary, type Equation, type Expr } from '../tree';
import { replacePart, substitute } from '../walk';

export type Known = ReadonlyMap<string, Expr>;

function signOf(expr: Expr, known: Known): number | null {
  return unlessUndefined(() => evaluateSign(substitute(expr, known), 'DEG'));
}

/** Every angle in the catalog is within a half turn, where only the sine takes a value twice. */
function invertAngle(
  left: Expr,
  right: Expr,
): Pick<Inverse, 'inner' | 'values' | 'whyNone'> | null {
  if (!isUnary(left, 'sin', 'cos', 'tan')) return null;
  const angle = unary(`a${left.op}`, right);
  return {
    inner: left.operand,
    values: left.op === 'sin' ? [angle, binary('-', number(180), angle)] : [angle],
  };
}

/**
 * Undoes the operations round `name`, which is in `left`, as far as they go. Each result is one
 * branch that the known values allow. Its left side is `name` alone, unless that comes twice.
 */
export function isolate({ left, right }: Equation, name: string, known: Known): Equation[] {
  if (signOf(right, known) === null) return [];
  const inverse =
    invertAngle(left, right) ?? invert(left, right, name, (expr) => signOf(expr, known) === -1);
  if (!inverse) return [{ left, right }];

  return inverse.values
    .filter(
      (value) =>
        !inverse.whyNone || holds({ left: replacePart(left, inverse.inner, value), right }, known),
    )
    .flatMap((value) => isolate({ left: inverse.inner, right: value }, name, known));
}

export function holds({ left, right }: Equation, known: Known): boolean {
  return (
    unlessUndefined(() =>
      compareValues(substitute(left, known), substitute(right, known), 'DEG'),
    ) === 0
  );
}

export function isDefined({ left, right }: Equation, known: Known): boolean {
  return signOf(left, known) !== null && signOf(right, known) !== null;
}
