import { ticksOf } from '@chalkpack/core/math/graph/ticks';
import { clamp, toPixel, type Size, type Viewport } from '@chalkpack/core/math/graph/viewport';
import type { ReactNode } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { useLook, useTextZoom } from '../../../theme/theme';

/** The grid and both axes. When an axis is out of view, its numbers stay at the nearest edge. */
export function Axes({ view, size }: { view: Viewport; size: Size }): ReactNode {
  const { colors } = useLook();
  const font = 12 * Math.min(useTextZoom(), 1.5);
  const widthOf = (label: string): number => label.length * font * 0.6;
  const widest = (ticks: { label: string }[]): number =>
    Math.max(...ticks.map(({ label }) => widthOf(label)));

  const origin = toPixel(view, size, { x: 0, y: 0 });
  const gap = font * 2.6;
  const xs = ticksOf(view, size, 'x', Math.max(gap, widest(ticksOf(view, size, 'x', gap)) + font));
  const ys = ticksOf(view, size, 'y', gap);
  const grid = [
    ...xs.map(({ pixel }) => `M${pixel} 0V${size.height}`),
    ...ys.map(({ pixel }) => `M0 ${pixel}H${size.width}`),
  ];
  const row = clamp(origin.y + font + 3, font * 2.5, size.height - 6);
  const column = clamp(origin.x + 5, font * 1.5, size.width - widest(ys) - 5);
  const fits = (pixel: number, margin: number, length: number): boolean =>
    pixel > margin && pixel < length - margin;

  return (
    <>
      <Path d={grid.join('')} stroke={colors.line} />
      <Path
        d={`M${clamp(origin.x, -5, size.width + 5)} 0V${size.height}M0 ${clamp(origin.y, -5, size.height + 5)}H${size.width}`}
        stroke={colors.edge}
      />
      <G fill={colors.soft} fontSize={font} fontFamily="sans-serif">
        {xs
          .filter(
            ({ value, pixel, label }) => value !== 0 && fits(pixel, widthOf(label) / 2, size.width),
          )
          .map(({ value, pixel, label }) => (
            <Text key={value} x={pixel} y={row} textAnchor="middle">
              {label}
            </Text>
          ))}
        {ys
          .filter(({ value, pixel }) => value !== 0 && fits(pixel, font / 2, size.height))
          .map(({ value, pixel, label }) => (
            <Text key={value} x={column} y={pixel + font / 3}>
              {label}
            </Text>
          ))}
        <Text x={size.width - font} y={row - font - 9} fontStyle="italic">
          x
        </Text>
        <Text x={column - font - 5} y={font + 2} fontStyle="italic">
          y
        </Text>
      </G>
    </>
  );
}
