import type { AngleMode } from '../../angle';
import { evaluate } from '../../evaluate/evaluate';
import { parseExpression } from '../../parse/parse';
import { BINARY_FUNCTIONS, UNARY_FUNCTIONS } from '../../tree';
import { readPlot, type Plot } from '../plot';
import { pathOf, sample } from '../sample';
import { ticksOf } from '../ticks';
import { readOff, traceNear } from '../trace';
import { fromPixel, HOME_VIEW, panned, pinched, toPixel, zoomed, type Viewport } from '../viewport';

const SIZE = { width: 360, height: 400 };
const SPANS = [1e-4, 0.013, 1, 11, 97, 5000, 1e6];

function plot(text: string, mode: AngleMode = 'RAD'): Plot {
  const result = readPlot(text, mode);
  if (result.kind === 'refused') throw new Error(result.message);
  return result;
}

/** Views at every zoom, both centred on x and a little off it. */
function viewsAround(x: number): Viewport[] {
  return SPANS.flatMap((span) =>
    [0, 0.1234].map((shift) => ({
      center: { x: x + span * shift, y: 0 },
      span: { x: span, y: span },
    })),
  );
}

test.each([
  ['1/x', 0],
  ['1/x^2', 0],
  ['x^-2', 0],
  ['1/(x - 0.3)^2', 0.3],
  ['1/(x^2 - 2x + 1)', 1],
  ['tan(x)', Math.PI / 2],
  ['floor(x)', 2],
])('%s has a gap at every zoom', (text, pole) => {
  for (const view of viewsAround(pole)) {
    const { x } = toPixel(view, SIZE, { x: pole, y: 0 });
    const strokes = sample(plot(text), view, SIZE);
    expect(strokes.length).toBeGreaterThan(1);
    expect(
      strokes.filter(
        (stroke) => stroke.some((p) => p.x < x - 0.1) && stroke.some((p) => p.x > x + 0.1),
      ),
    ).toEqual([]);
  }
});

test('1/x runs off the top and the bottom at every zoom', () => {
  for (const view of viewsAround(0)) {
    const heights = sample(plot('1/x'), view, SIZE)
      .flat()
      .map(({ y }) => y);
    expect(Math.min(...heights)).toBeLessThan(0);
    expect(Math.max(...heights)).toBeGreaterThan(SIZE.height);
  }
});

test.each(['y = 1000000x', 'f(x) = x^3', 'cbrt(x)', '1/(x^2 + 1)', 'atan(1000x)', '|x|'])(
  '%s has no gap',
  (text) => {
    for (const view of viewsAround(0)) expect(sample(plot(text), view, SIZE)).toHaveLength(1);
  },
);

test.each([
  ['sqrt(x)', 0],
  ['sqrt(x - 0.3)', 0.3],
])('%s reaches the axis', (text, x) => {
  for (const view of viewsAround(x)) {
    const start = sample(plot(text), view, SIZE)[0]?.[0];
    const origin = toPixel(view, SIZE, { x, y: 0 });
    expect(start?.x).toBeCloseTo(origin.x, 0);
    expect(start?.y).toBeCloseTo(origin.y, 0);
  }
});

test.each([
  ...UNARY_FUNCTIONS.map((name) => `${name}(x/${name === 'acosh' ? 4 : 8})`),
  ...BINARY_FUNCTIONS.map((name) => `${name}(x, 4)`),
  ...['(-x)^(2/3)', 'x! + x% + 1½', 'log2(x) ÷ e', 'sin(x°)'],
])('the curve of %s agrees with the calculator', (text) => {
  const exact = evaluate(parseExpression(text.replace(/\bx\b/g, '6')), 'GRAD');
  expect(plot(text, 'GRAD').at(6)).toBeCloseTo(Number(exact), 10);
});

test('an equation that is not solved for y gets advice', () => {
  expect(readPlot('x + y = 3', 'RAD')).toMatchObject({
    message: 'Put y alone on the left, as in y = 2x + 1.',
  });
});

test('a path lifts the pen between strokes', () => {
  expect(pathOf(sample(plot('1/x'), HOME_VIEW, SIZE)).match(/M/g)).toHaveLength(2);
});

test('axis labels are round numbers', () => {
  const labels = ticksOf(zoomed(HOME_VIEW, 16), SIZE, 'x', 50).map(({ label }) => label);
  expect(labels).toEqual(['−0.3', '−0.2', '−0.1', '0', '0.1', '0.2', '0.3']);
});

test('dragging and pinching keep the plane under the finger', () => {
  const finger = { x: 50, y: 80 };
  const under = fromPixel(HOME_VIEW, SIZE, finger);
  expect(toPixel(panned(HOME_VIEW, SIZE, { x: 10, y: 20 }), SIZE, under).y).toBeCloseTo(100);
  expect(toPixel(pinched(HOME_VIEW, SIZE, 3, finger), SIZE, under).x).toBeCloseTo(50);
});

test('a tap traces the nearest curve at a round x, and reads it exactly', () => {
  const tap = toPixel(HOME_VIEW, SIZE, { x: 2.03, y: 1.05 });
  expect(traceNear([plot('-x'), null, plot('x^2 - 3')], HOME_VIEW, SIZE, tap)).toEqual({
    index: 2,
    x: 2,
  });
  expect(readOff(plot('sin(x)', 'DEG'), 180)).toEqual({ y: 0, label: '(180, 0)' });
  expect(readOff(plot('tan(x)', 'DEG'), 90)).toEqual({ y: null, label: '(90, Undefined)' });
});
