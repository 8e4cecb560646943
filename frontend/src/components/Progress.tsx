import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { corner, space } from '../theme/measures';
import { useLook } from '../theme/theme';
import { Panel } from './layout';

/** A pill that fills as `fraction` goes from 0 to 1. */
export function ProgressPill({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const { colors } = useLook();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.pill, { backgroundColor: colors.line }]}
    >
      <View style={[styles.pill, { width: `${percent}%`, backgroundColor: colors.accentFill }]} />
    </View>
  );
}

/** Shows that a long wait is not a freeze. */
const PULSE = {
  animationName: { to: { opacity: 0.3 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Grey lines that hold the place of content on its way. */
export function Placeholder({ label = 'Loading' }: { label?: string }): ReactNode {
  const backgroundColor = useLook().colors.line;
  const motion = !useReducedMotion() && PULSE;
  return (
    <Panel accessible role="progressbar" aria-label={label}>
      <Animated.View style={[styles.lines, motion]}>
        {(['45%', '100%', '80%'] as const).map((width) => (
          <View key={width} style={[styles.line, { width, backgroundColor }]} />
        ))}
      </Animated.View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  pill: { height: space.sm, borderRadius: corner.pill, overflow: 'hidden' },
  lines: { gap: space.md },
  line: { height: space.lg, borderRadius: corner.sm },
});
