import { lowestPoint } from '../graph/search';
import type { Curve } from '../graph/compile';

const MAX_STEPS = 100;
const TOLERANCE = 1e-10;
const SLOPE_STEP = 1e-7;

/** From −10⁶⁰ to 10⁶⁰, five to each power of ten. The odd offset keeps it off round answers. */
function grid(): number[] {
  const sizes = Array.from({ length: 601 }, (_, index) => 10 ** ((index - 300.37) / 5));
  return [...sizes.map((size) => -size).reverse(), 0, ...sizes];
}

/** One function, two ways: quick in doubles to look for roots, and exact to be sure of them. */
export interface Residual {
  readonly quick: Curve;
  readonly exact: Curve;
}

/** Newton's method, kept between two points of opposite sign so that it cannot run away. */
function newton(f: Curve, from: number, to: number): number | null {
  const [atFrom, atTo] = [f(from), f(to)];
  if (!(Math.sign(atFrom) * Math.sign(atTo) < 0)) return null;
  let [low, high, x] = [from, to, (from + to) / 2];
  let lastMove = to - from;
  for (let step = 0; step < MAX_STEPS; step++) {
    const y = f(x);
    if (y === 0) return x;
    if (Math.sign(y) === Math.sign(atFrom)) low = x;
    else high = x;
    const move = (y * x * SLOPE_STEP) / (f(x * (1 + SLOPE_STEP)) - y);
    // At a pole the sign changes too, but the values grow.
    if (Math.abs(move) <= TOLERANCE * Math.abs(x))
      return Math.abs(y) <= Math.abs(atFrom - atTo) ? x - move : null;
    const isUseful = x - move > low && x - move < high && Math.abs(move) < lastMove / 2;
    const next = isUseful ? x - move : (low + high) / 2;
    lastMove = Math.abs(next - x);
    x = next;
  }
  return null;
}

/** Where the curve turns back between grid points, it may touch zero or cross it twice. */
function rootsAtTurn({ quick, exact }: Residual, from: number, to: number): (number | null)[] {
  const side = Math.sign(quick(from));
  const rough = lowestPoint((x) => side * quick(x), from, to);
  const depth = Math.abs(quick(from)) + Math.abs(quick(to));
  if (side * quick(rough) > depth * TOLERANCE) return [];
  const reach = (to - from) * SLOPE_STEP;
  const turn = newton((x) => exact(x + reach) - exact(x - reach), from, to) ?? rough;
  if (Math.abs(exact(turn)) <= depth * TOLERANCE ** 2) return [turn];
  return [newton(exact, from, turn), newton(exact, turn, to)];
}

/** Every real root, so that "No real solution." is said only when there is none. */
export function findAllRoots(residual: Residual): number[] {
  const points = grid()
    .map((x) => ({ x, y: residual.quick(x) }))
    .filter(({ y }) => y !== 0 && !Number.isNaN(y));
  const found = points.flatMap((point, index) => {
    const [before, after] = [points[index - 1], points[index + 1]];
    if (!after) return [];
    if (point.y > 0 !== after.y > 0) return [newton(residual.exact, point.x, after.x)];
    const turns =
      before &&
      before.y > 0 === point.y > 0 &&
      Math.abs(point.y) < Math.min(Math.abs(before.y), Math.abs(after.y));
    return turns ? rootsAtTurn(residual, before.x, after.x) : [];
  });
  return [...(residual.exact(0) === 0 ? [0] : []), ...found.filter((root) => root !== null)];
}
