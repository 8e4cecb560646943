import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, touch } from '../theme/measures';
import type { Ground, Tone } from '../theme/palettes';
import { useLook, useTextZoom } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** Drawn after the label. */
  icon?: IconName;
  /** Makes it a choice that is on or off. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, ...rest }: ChipProps): ReactNode {
  const { colors } = useLook();
  const tone = selected ? 'onFill' : 'accent';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...rest}
      style={[
        styles.pill,
        styles.chip,
        { backgroundColor: selected ? colors.accentFill : colors.accentTint },
      ]}
    >
      {selected && <Icon name="checkmark" size={16} tone={tone} />}
      <Text size="small" bold tone={tone} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} tone={tone} />}
    </Touchable>
  );
}

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  ground?: Ground;
}

/** A small label that cannot be pressed. */
export function Badge({
  label,
  icon,
  tone = 'accent',
  ground = 'accentTint',
}: BadgeProps): ReactNode {
  return (
    <View style={[styles.pill, styles.badge, { backgroundColor: useLook().colors[ground] }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text size="label" bold tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** The round number of a step, a sense or a source. */
export function NumberDot({ value }: { value: number }): ReactNode {
  const size = 24 * useTextZoom();
  const backgroundColor = useLook().colors.accentTint;
  return (
    <View style={[styles.pill, { minWidth: size, height: size, backgroundColor }]}>
      <Text size="label" bold tone="accent">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: corner.xl + space.xs,
  },
  chip: {
    minHeight: touch.min,
    minWidth: touch.min,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
  },
  badge: { paddingHorizontal: 10, paddingVertical: space.xs },
  label: { flexShrink: 1 },
});
