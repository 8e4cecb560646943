import { roundToDigits } from '../print/digits';
import { fromPixel, toPixel, type Size, type Viewport } from './viewport';

export interface Tick {
  readonly value: number;
  readonly pixel: number;
  readonly label: string;
}

/** The smallest of 1, 2 or 5 times a power of ten that is at least `least`. */
export function roundStep(least: number): number {
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((multiple) => multiple * power >= least) ?? 10);
}

/** A multiple of a step without the noise of doubles: 3 × 0.1 is 0.3. */
export function multipleOf(step: number, count: number): number {
  return Number((step * count).toPrecision(15));
}

export function labelOf(value: number): string {
  return roundToDigits(String(value), 15).text;
}

/** Round numbers along one axis, at least `gap` pixels apart. */
export function ticksOf(view: Viewport, size: Size, axis: 'x' | 'y', gap: number): Tick[] {
  const step = roundStep((view.span[axis] * gap) / size.width);
  const first = Math.ceil(fromPixel(view, size, { x: 0, y: size.height })[axis] / step);
  const last = Math.floor(fromPixel(view, size, { x: size.width, y: 0 })[axis] / step);
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const value = multipleOf(step, first + index);
    return {
      value,
      pixel: toPixel(view, size, { x: value, y: value })[axis],
      label: labelOf(value),
    };
  });
}

/** What is in view, for a screen reader. */
export function describeView(view: Viewport, size: Size): string {
  const low = fromPixel(view, size, { x: 0, y: size.height });
  const high = fromPixel(view, size, { x: size.width, y: 0 });
  const range = (axis: 'x' | 'y'): string => {
    const step = roundStep(view.span[axis] / 200);
    const [from, to] = [low, high].map((corner) =>
      labelOf(multipleOf(step, Math.round(corner[axis] / step))),
    );
    return `${axis} from ${from} to ${to}`;
  };
  return `Graph, ${range('x')}, ${range('y')}`;
}
