import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLook, useTextZoom } from '../../theme/theme';

/** The thickness of every line in drawn math. */
export const RULE = 1.5;

const SIGNS = {
  '√': { path: 'M0 6.2L2.5 5.6L5.5 9.4L10 0.1', width: 0.6 },
  '(': { path: 'M8 0.3Q-2 5 8 9.7', width: 0.4 },
  ')': { path: 'M2 0.3Q12 5 2 9.7', width: 0.4 },
};

/** A sign that stretches to the height of what is beside it. */
export function TallSign({ sign, size }: { sign: keyof typeof SIGNS; size: number }): ReactNode {
  const { path, width } = SIGNS[sign];
  return (
    <View style={{ width: width * size * useTextZoom() }}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 10 10"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={path}
          fill="none"
          stroke={useLook().colors.text}
          strokeWidth={RULE}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}
