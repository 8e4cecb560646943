import type { AngleMode } from '../angle';
import { refused, toRefused, type Refused } from '../errors';
import { parseExpression } from '../parse/parse';
import { binary, isBinary, isUnary, TRIG_FUNCTIONS, unary, type Expr } from '../tree';
import { hasVariable, partsOf, somePart } from '../walk';
import { compile, RADIANS, type Curve } from './compile';
import { HOME_VIEW, WAVE_VIEW, type Viewport } from './viewport';

export const GRAPH_VARIABLE = 'x';

/** An expression made ready to draw. Its breaks come from the tree, never from how steep it looks. */
export interface Plot {
  readonly kind: 'plot';
  readonly expr: Expr;
  readonly mode: AngleMode;
  readonly at: Curve;
  /** Gives one number all along an unbroken stretch, and another across a pole or a jump. */
  readonly stretchAt: Curve;
  /** The curve also breaks where one of these touches zero without crossing it, as in 1/x². */
  readonly divisors: readonly Curve[];
}

const NAME_OF_CURVE = /^\s*(?:y\d?|[a-z]\s*\(\s*x\s*\))\s*=|=\s*y\s*$/i;

function divisorIn(part: Expr, mode: AngleMode): Expr[] {
  if (isBinary(part, '/', '÷')) return [part.right];
  if (isUnary(part, 'ln', 'log')) return [part.operand];
  const isReciprocal =
    isBinary(part, '^') && !hasVariable(part.right) && compile(part.right, mode)(0) < 0;
  return (isReciprocal || isBinary(part, 'logBase')) && part.type === 'binary' ? [part.left] : [];
}

/** Counts the poles or jumps of one part that lie before x. */
function counterIn(part: Expr, mode: AngleMode): Curve[] {
  if (isUnary(part, 'floor', 'ceil', 'round')) return [compile(part, mode)];
  if (isBinary(part, 'mod'))
    return [compile(unary('floor', binary('/', part.left, part.right)), mode)];
  if (!isUnary(part, 'tan', 'sec', 'cot', 'csc')) return [];
  const angle = compile(part.operand, mode);
  const halfTurns = RADIANS[mode] / Math.PI;
  const offset = part.op === 'tan' || part.op === 'sec' ? 0.5 : 0;
  return [(x) => Math.floor(angle(x) * halfTurns + offset)];
}

function plotOf(expr: Expr, mode: AngleMode): Plot {
  const parts = partsOf(expr).filter(hasVariable);
  const divisors = parts
    .flatMap((part) => divisorIn(part, mode))
    .filter(hasVariable)
    .map((divisor) => compile(divisor, mode));
  const counters = [
    ...parts.flatMap((part) => counterIn(part, mode)),
    ...divisors.map(
      (divisor): Curve =>
        (x) =>
          Math.sign(divisor(x)),
    ),
  ];
  // An irrational weight keeps a change in one counter from hiding a change in another.
  const stretchAt = counters.reduce<Curve>(
    (sum, counter) => (x) => sum(x) * Math.LOG2E + counter(x),
    () => 0,
  );
  return { kind: 'plot', expr, mode, at: compile(expr, mode), stretchAt, divisors };
}

/** Reads an expression in x. `y =` or `f(x) =` before it is optional. */
export function readPlot(text: string, mode: AngleMode): Plot | Refused {
  try {
    const body = text.replace(NAME_OF_CURVE, (name) => ' '.repeat(name.length));
    const equals = body.indexOf('=');
    if (equals >= 0)
      throw refused('Put y alone on the left, as in y = 2x + 1.', { start: 0, end: equals });
    return plotOf(parseExpression(body, [GRAPH_VARIABLE]), mode);
  } catch (error) {
    return toRefused(error);
  }
}

/** Where the graph opens, and where Reset goes. */
export function homeViewOf(plots: readonly (Plot | null)[]): Viewport {
  const isWave = (part: Expr): boolean => isUnary(part, ...TRIG_FUNCTIONS) && hasVariable(part);
  return plots.some((plot) => plot && plot.mode !== 'RAD' && somePart(plot.expr, isWave))
    ? WAVE_VIEW
    : HOME_VIEW;
}
