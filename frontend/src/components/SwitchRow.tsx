import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner } from '../theme/measures';
import { useLook } from '../theme/theme';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'leading' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const { colors } = useLook();
  const track = (
    <View
      style={[
        styles.track,
        { backgroundColor: value ? colors.accentFill : colors.edge },
        value && styles.on,
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
    </View>
  );
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      mark={track}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: corner.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: corner.pill },
});
