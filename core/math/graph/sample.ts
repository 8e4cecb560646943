import type { Curve } from './compile';
import type { Plot } from './plot';
import { lastInside, lowestPoint } from './search';
import { toPixel, type Point, type Size, type Viewport } from './viewport';

/** An unbroken run of the curve, in pixels. */
export type Stroke = Point[];

const PIXELS_PER_SAMPLE = 1.5;
/** How far past the top and bottom a stroke goes, so that its end is out of sight. */
const OVERSHOOT = 2000;
const CLOSER_LOOKS = 13;
const SETTLED_PIXELS = 0.05;

/** Multiples of the step, so the same points are used while panning and the curve doesn't shimmer. */
function gridOf({ center, span }: Viewport, { width }: Size): number[] {
  const step = (span.x * PIXELS_PER_SAMPLE) / width;
  const first = Math.floor((center.x - span.x / 2) / step) - 1;
  return Array.from(
    { length: Math.ceil(width / PIXELS_PER_SAMPLE) + 4 },
    (_, index) => (first + index) * step,
  );
}

function touchesOfZero(divisor: Curve, grid: readonly number[]): number[] {
  const size: Curve = (x) => Math.abs(divisor(x));
  const values = grid.map(divisor);
  const touches: number[] = [];
  for (let index = 2; index < grid.length; index++) {
    const before = values[index - 2] ?? NaN;
    const after = values[index] ?? NaN;
    const middle = Math.abs(values[index - 1] ?? NaN);
    if (!(before * after > 0 && middle < Math.abs(before) && middle <= Math.abs(after))) continue;
    const x = lowestPoint(size, grid[index - 2] ?? NaN, grid[index] ?? NaN);
    // Rounding leaves x² − 2x + 1 a hair above zero at its lowest.
    if (
      size(x) <= 1e-12 * Math.abs(before + after) ||
      size(x) <= Math.min(middle / 2, 1e-14 * (1 + x * x))
    )
      touches.push(x);
  }
  return touches;
}

/** Samples a curve for one frame. It is cut at every pole, jump and edge of its domain, and nowhere else. */
export function sample(plot: Plot, view: Viewport, size: Size): Stroke[] {
  const pixelOf = (x: number, y: number): Point => {
    const pixel = toPixel(view, size, { x, y });
    return Math.abs(pixel.y) <= OVERSHOOT
      ? pixel
      : { x: pixel.x, y: Math.sign(pixel.y) * OVERSHOOT };
  };

  /** Points ever nearer the break that lies toward `outside`, until the curve settles or leaves. */
  const approach = (inside: number, outside: number): Point[] => {
    const stretch = plot.stretchAt(inside);
    const edge = lastInside(
      (x) => plot.stretchAt(x) === stretch && Number.isFinite(plot.at(x)),
      inside,
      outside,
    );
    const points: Point[] = [];
    let last = { y: pixelOf(inside, plot.at(inside)).y, move: 0 };
    for (let look = 1; look <= CLOSER_LOOKS; look++) {
      const x = edge + (inside - edge) / 10 ** look;
      const point = pixelOf(x, plot.at(x));
      const move = Math.abs(point.y - last.y);
      if (Number.isNaN(move)) break;
      points.push(point);
      if (move < SETTLED_PIXELS && move < last.move / 2) break;
      last = { y: point.y, move };
    }
    return points;
  };

  const grid = gridOf(view, size);
  const touches = new Set(plot.divisors.flatMap((divisor) => touchesOfZero(divisor, grid)));
  const strokes: Stroke[] = [];
  let stroke: Stroke = [];
  let lastX = NaN;
  let lastStretch = NaN;
  for (const x of touches.size > 0 ? [...grid, ...touches].sort((a, b) => a - b) : grid) {
    const y = touches.has(x) ? NaN : plot.at(x);
    const stretch = Number.isFinite(y) ? plot.stretchAt(x) : NaN;
    if (stretch !== lastStretch && !Number.isNaN(lastStretch)) stroke.push(...approach(lastX, x));
    if (!Number.isNaN(stretch)) {
      if (stretch !== lastStretch) {
        stroke = Number.isNaN(lastX) ? [] : approach(x, lastX).reverse();
        strokes.push(stroke);
      }
      stroke.push(pixelOf(x, y));
    }
    lastX = x;
    lastStretch = stretch;
  }
  return strokes;
}

/** An SVG path, with one `M` for each stroke. */
export function pathOf(strokes: readonly Stroke[]): string {
  const short = (value: number): number => Math.round(value * 10) / 10;
  return strokes
    .map((stroke) => `M${stroke.map(({ x, y }) => `${short(x)} ${short(y)}`).join('L')}`)
    .join('');
}
