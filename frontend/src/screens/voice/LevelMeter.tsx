import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../components/layout';
import { corner, space } from '../../theme/measures';
import { useLook } from '../../theme/theme';

const BAR = { width: 5, tallest: 64 };

export function LevelMeter({ levels }: { levels: readonly number[] }): ReactNode {
  const backgroundColor = useLook().colors.accent;
  return (
    <Panel
      accessible
      role="progressbar"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * (levels.at(-1) ?? 0))}
      ground="accentTint"
      style={styles.meter}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor, height: Math.max(BAR.width, level * BAR.tallest) },
          ]}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: BAR.tallest + 2 * space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: 0,
  },
  bar: { width: BAR.width, borderRadius: corner.pill },
});
