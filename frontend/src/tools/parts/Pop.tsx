import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { MOTION_MS } from '../../theme/measures';

const POP = {
  from: { opacity: 0, transform: [{ scale: 0.8 }] },
  '70%': { opacity: 1, transform: [{ scale: 1.04 }] },
  to: { opacity: 1, transform: [{ scale: 1 }] },
};

/** Springs into view when it is mounted, after `order` others have. */
export function Pop({ order = 0, style, ...rest }: ViewProps & { order?: number }): ReactNode {
  const motion = {
    animationName: POP,
    animationDuration: 1.5 * MOTION_MS,
    animationDelay: order * MOTION_MS,
    animationFillMode: 'backwards',
  } as const;
  return <Animated.View {...rest} style={[style, !useReducedMotion() && motion]} />;
}
