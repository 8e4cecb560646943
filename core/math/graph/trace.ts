import { asMathError, UNDEFINED } from '../errors';
import { evaluate } from '../evaluate/evaluate';
import { digitsExpr } from '../literal';
import { roundForHomework } from '../print/digits';
import { substitute } from '../walk';
import { GRAPH_VARIABLE, type Plot } from './plot';
import { sample } from './sample';
import { labelOf, multipleOf, roundStep } from './ticks';
import { fromPixel, type Point, type Size, type Viewport } from './viewport';

/** A place on one of the curves. */
export interface Trace {
  readonly index: number;
  readonly x: number;
}

/** A finger is wider than this, so x snaps to a round number about this many pixels from the last. */
const SNAP_PIXELS = 5;

/** The round x that is `steps` snaps away from `x`. */
export function snapped(view: Viewport, size: Size, x: number, steps = 0): number {
  const step = roundStep((view.span.x * SNAP_PIXELS) / size.width);
  return multipleOf(step, Math.round(x / step) + steps);
}

/** The place nearest a tap, on any of the curves. An entry is null where there is nothing to draw. */
export function traceNear(
  plots: readonly (Plot | null)[],
  view: Viewport,
  size: Size,
  tap: Point,
): Trace | null {
  let nearest: { index: number; distance: number; pixel: Point } | null = null;
  for (const [index, plot] of plots.entries()) {
    for (const pixel of plot ? sample(plot, view, size).flat() : []) {
      const distance = Math.hypot(pixel.x - tap.x, pixel.y - tap.y);
      if (!nearest || distance < nearest.distance) nearest = { index, distance, pixel };
    }
  }
  return (
    nearest && {
      index: nearest.index,
      x: snapped(view, size, fromPixel(view, size, nearest.pixel).x),
    }
  );
}

function exactHeight({ expr, mode }: Plot, x: number): string | null {
  try {
    return evaluate(substitute(expr, new Map([[GRAPH_VARIABLE, digitsExpr(String(x))]])), mode);
  } catch (error) {
    asMathError(error);
    return null;
  }
}

/** A number that a student reads off is worked out exactly, not in the doubles that drew the curve. */
export function readOff(plot: Plot, x: number): { y: number | null; label: string } {
  const digits = exactHeight(plot, x);
  const height = digits === null ? UNDEFINED : roundForHomework(digits).text;
  return {
    y: digits === null ? null : Number(digits),
    label: `(${labelOf(x)}, ${height})`,
  };
}
