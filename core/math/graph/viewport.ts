export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The part of the plane in view: its centre, and how many units would fit across the width on each axis. */
export interface Viewport {
  readonly center: Point;
  readonly span: Point;
}

export const HOME_VIEW: Viewport = { center: { x: 0, y: 0 }, span: { x: 11, y: 11 } };
/** A wave in degrees or gradians is hundreds of units long and only two high. */
export const WAVE_VIEW: Viewport = { center: { x: 0, y: 0 }, span: { x: 880, y: 5.5 } };

/** Past these, doubles no longer place a curve within a pixel. */
const SPANS = { least: 1e-4, most: 1e6 };
const FURTHEST = 1e7;

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function toPixel({ center, span }: Viewport, { width, height }: Size, point: Point): Point {
  return {
    x: width / 2 + ((point.x - center.x) * width) / span.x,
    y: height / 2 - ((point.y - center.y) * width) / span.y,
  };
}

export function fromPixel(
  { center, span }: Viewport,
  { width, height }: Size,
  pixel: Point,
): Point {
  return {
    x: center.x + ((pixel.x - width / 2) * span.x) / width,
    y: center.y - ((pixel.y - height / 2) * span.y) / width,
  };
}

/** Drags the plane by some pixels. */
export function panned(view: Viewport, size: Size, by: Point): Viewport {
  const { x, y } = fromPixel(view, size, { x: size.width / 2 - by.x, y: size.height / 2 - by.y });
  return {
    span: view.span,
    center: { x: clamp(x, -FURTHEST, FURTHEST), y: clamp(y, -FURTHEST, FURTHEST) },
  };
}

/** Zooms about the centre. A factor over 1 zooms in. */
export function zoomed({ center, span }: Viewport, factor: number): Viewport {
  const x = clamp(span.x / factor, SPANS.least, SPANS.most);
  return { center, span: { x, y: (span.y * x) / span.x } };
}

/** Zooms so that what is under the fingers stays there. */
export function pinched(view: Viewport, size: Size, factor: number, focus: Point): Viewport {
  const next = zoomed(view, factor);
  const moved = toPixel(next, size, fromPixel(view, size, focus));
  return panned(next, size, { x: focus.x - moved.x, y: focus.y - moved.y });
}

/** Slides sideways just far enough to keep x well in view. */
export function including({ center, span }: Viewport, x: number): Viewport {
  const reach = span.x * 0.45;
  return { span, center: { x: clamp(center.x, x - reach, x + reach), y: center.y } };
}
