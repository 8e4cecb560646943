import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/measures';
import { NumberDot } from './Chip';
import { Text } from './Text';

interface Props extends Omit<ViewProps, 'style'> {
  number: number;
  reason: string;
}

/** One numbered step of working, for a `Group`: why it is taken, above what it gives. */
export function StepRow({ number, reason, children, ...rest }: Props): ReactNode {
  return (
    <View {...rest} style={styles.step}>
      <NumberDot value={number} />
      <View style={styles.body}>
        <Text size="small" tone="soft">
          {reason}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  body: { flex: 1, gap: space.xs, paddingTop: 2 },
});
