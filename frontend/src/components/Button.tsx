import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corner, space, touch } from '../theme/measures';
import type { Palette, Tone } from '../theme/palettes';
import { useLook } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Kind = 'primary' | 'tonal' | 'plain' | 'danger' | 'plainDanger' | 'grey' | 'raised' | 'bare';

const KINDS: Record<Kind, { fill?: keyof Palette; tone: Tone }> = {
  primary: { fill: 'accentFill', tone: 'onFill' },
  tonal: { fill: 'accentTint', tone: 'accent' },
  plain: { tone: 'accent' },
  danger: { fill: 'badFill', tone: 'onFill' },
  plainDanger: { tone: 'bad' },
  grey: { fill: 'card', tone: 'text' },
  raised: { fill: 'raised', tone: 'text' },
  bare: { tone: 'text' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  kind?: Kind;
  /** Shares the spare width of a `Wrap` with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'primary',
  grow,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const { fill, tone } = KINDS[kind];
  const { colors } = useLook();
  return (
    <Touchable
      {...rest}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, grow && styles.grow, style]}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text bold center tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Omit<ButtonProps, 'grow'> & { icon: IconName };

/** A round button with only an icon. `label` is what a screen reader says. */
export function IconButton({
  label,
  icon,
  kind = 'bare',
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const { fill, tone } = KINDS[kind];
  const { colors } = useLook();
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.round, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touch.roomy,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  round: {
    width: touch.min,
    height: touch.min,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
