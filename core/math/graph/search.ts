import type { Curve } from './compile';

const GOLDEN = (Math.sqrt(5) - 1) / 2;
const NARROWINGS = 70;
const HALVINGS = 44;

/** The bottom of the one dip between two points, by golden-section search. */
export function lowestPoint(f: Curve, from: number, to: number): number {
  let [low, high] = [from, to];
  for (let step = 0; step < NARROWINGS; step++) {
    const reach = (high - low) * GOLDEN;
    if (f(high - reach) < f(low + reach)) high = low + reach;
    else low = high - reach;
  }
  return (low + high) / 2;
}

/** The last point on the way from `inside` to `outside` at which `isInside` still holds. */
export function lastInside(
  isInside: (x: number) => boolean,
  inside: number,
  outside: number,
): number {
  let near = inside;
  let far = outside;
  for (let step = 0; step < HALVINGS; step++) {
    const middle = (near + far) / 2;
    if (isInside(middle)) near = middle;
    else far = middle;
  }
  return near;
}
