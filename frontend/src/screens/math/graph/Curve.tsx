import type { Plot } from '@chalkpack/core/math/graph/plot';
import { pathOf, sample } from '@chalkpack/core/math/graph/sample';
import type { Point, Size, Viewport } from '@chalkpack/core/math/graph/viewport';
import { memo, type ReactNode } from 'react';
import { Circle, Path, Text } from 'react-native-svg';
import { useCurveColor } from '../../../theme/curves';
import { useLook } from '../../../theme/theme';

export const TAG_RADIUS = 10;

/** A curve's number, on the curve and beside its expression, so colour is not all that links them. */
export function CurveTag({ index, at }: { index: number; at: Point }): ReactNode {
  return (
    <>
      <Circle cx={at.x} cy={at.y} r={TAG_RADIUS} fill={useCurveColor(index)} />
      <Text
        x={at.x}
        y={at.y + 4}
        textAnchor="middle"
        fontSize={12}
        fontWeight="700"
        fontFamily="sans-serif"
        fill={useLook().colors.page}
      >
        {index + 1}
      </Text>
    </>
  );
}

interface Props {
  index: number;
  plot: Plot;
  view: Viewport;
  size: Size;
  tagged: boolean;
}

export const Curve = memo(function Curve({ index, plot, view, size, tagged }: Props): ReactNode {
  const strokes = sample(plot, view, size);
  // Each tag keeps its own distance from the edge, in case two curves run together.
  const margin = TAG_RADIUS * (2 + index * 2.2);
  const tagAt = strokes
    .flat()
    .findLast(({ x, y }) => x < size.width - margin && y > margin && y < size.height - margin);
  return (
    <>
      <Path
        testID={`curve-${index + 1}`}
        d={pathOf(strokes)}
        fill="none"
        stroke={useCurveColor(index)}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {tagged && tagAt && <CurveTag index={index} at={tagAt} />}
    </>
  );
});
