import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { corner, space, touch } from '../../theme/measures';
import type { Ground } from '../../theme/palettes';
import { useLook, useTextZoom } from '../../theme/theme';

interface Props extends Omit<TouchableProps, 'children'> {
  face?: string;
  icon?: IconName;
  ground?: Ground;
  /** Filled with the accent colour. */
  lit?: boolean;
  /** Large already, so it does not grow with the text size. */
  points?: number;
}

/** A big digit, sign or letter to tap. */
export function Key({
  face,
  icon,
  ground = 'card',
  lit,
  points = 26,
  style,
  ...rest
}: Props): ReactNode {
  const backgroundColor = useLook().colors[lit ? 'accentFill' : ground];
  const size = points / useTextZoom();
  const tone = lit ? 'onFill' : 'text';
  return (
    <Touchable {...rest} style={[styles.key, { backgroundColor }, style]}>
      {icon ? (
        <Icon name={icon} size={points} tone={tone} />
      ) : (
        <Text size={size} bold tone={tone}>
          {face}
        </Text>
      )}
    </Touchable>
  );
}

/** Keys of equal width, side by side. */
export function KeyRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: touch.min,
    userSelect: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.lg,
  },
  row: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center', gap: space.sm },
});
