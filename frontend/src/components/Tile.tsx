import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space } from '../theme/measures';
import type { Ground } from '../theme/palettes';
import { useLook, useTextZoom } from '../theme/theme';
import { Emoji } from './Icon';
import { Text } from './Text';
import { Touchable, type OnPress } from './Touchable';

/** Lays tiles out in columns, fewer of them as the text grows. */
export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

interface TileProps {
  emoji: string;
  title: string;
  detail?: string;
  ground: Ground;
  disabled?: boolean;
  onPress: OnPress;
}

/** Past this, a phone has room for one column, so a tile lays its parts side by side. */
const WIDE_ZOOM = 1.3;

export function Tile({ emoji, title, detail, ground, ...rest }: TileProps): ReactNode {
  const zoom = useTextZoom();
  const look = { backgroundColor: useLook().colors[ground], minWidth: 128 * zoom };
  return (
    <Touchable {...rest} style={[styles.tile, look, zoom > WIDE_ZOOM && styles.wide]}>
      <Emoji size={30}>{emoji}</Emoji>
      <View style={styles.words}>
        <Text bold>{title}</Text>
        {!!detail && (
          <Text size="small" tone="soft">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface FigureProps {
  figure: string | number;
  label: string;
  ground: Ground;
}

export function FigureTile({ figure, label, ground }: FigureProps): ReactNode {
  const zoom = useTextZoom();
  const look = { backgroundColor: useLook().colors[ground], minWidth: 104 * zoom };
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${figure}`}
      style={[styles.tile, styles.figure, look, zoom > WIDE_ZOOM && styles.wide]}
    >
      <Text size="display">{figure}</Text>
      <Text size="small" tone="soft" style={styles.words}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexBasis: '40%', padding: 14, gap: 2, borderRadius: corner.xl },
  figure: { flexBasis: '26%' },
  wide: { minWidth: 280, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexShrink: 1, gap: 2 },
});
