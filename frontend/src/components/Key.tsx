import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, touch } from '../theme/measures';
import type { Ground } from '../theme/palettes';
import { useLook, useTextZoom } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const MARGIN = 3;

export interface KeyProps extends Omit<TouchableProps, 'children'> {
  face?: string;
  icon?: IconName;
  ground?: Ground;
  /** Filled with the accent colour. */
  lit?: boolean;
  /** The size of the face as drawn, whatever the text size. */
  points?: number;
}

/** A digit, sign or letter. The gap between keys is inside their targets, so no tap falls between. */
export function Key(props: KeyProps): ReactNode {
  const { face, icon, ground = 'card', lit, points = 26, style, ...rest } = props;
  const backgroundColor = useLook().colors[lit ? 'accentFill' : ground];
  const size = points / useTextZoom();
  const tone = lit ? 'onFill' : ground === 'accentTint' ? 'accent' : 'text';
  return (
    <Touchable {...rest} style={[styles.target, style]}>
      <View style={[styles.cap, { backgroundColor }]}>
        {icon ? (
          <Icon name={icon} size={points} tone={tone} />
        ) : (
          <Text size={size} bold tone={tone}>
            {face}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Keys of equal width, side by side. */
export function KeyRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: touch.min,
    minWidth: touch.min,
    padding: MARGIN,
    userSelect: 'none',
  },
  cap: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: corner.md },
  row: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center', marginHorizontal: -MARGIN },
});
