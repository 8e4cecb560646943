import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/measures';
import { useTextZoom } from '../theme/theme';
import { IconButton } from './Button';
import { Wrap } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

/** A row for a `Group` that sets a number with − and +. */
export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
}: Props): ReactNode {
  const minWidth = Math.max(64, 52 * useTextZoom());
  const name = label.toLowerCase();
  return (
    <Wrap style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.controls}>
        <IconButton
          kind="raised"
          icon="remove"
          label={`Decrease ${name}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text bold center aria-live="polite" style={{ minWidth }}>
          {format(value)}
        </Text>
        <IconButton
          kind="raised"
          icon="add"
          label={`Increase ${name}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
