import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/measures';
import type { Tone } from '../theme/palettes';
import { Badge } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type OnPress, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: ReactNode;
  detail?: ReactNode;
  /** Cuts a long detail off after this many lines. */
  detailLines?: number;
  tone?: Tone;
  /** Decoration before the title, such as a `Glyph`. */
  leading?: ReactNode;
  badge?: string;
  /** Decoration at the end. A row that can be pressed has a chevron unless this is given. */
  mark?: ReactNode;
  /** Controls of their own, before and after the part that `onPress` covers. */
  before?: ReactNode;
  after?: ReactNode;
  onPress?: OnPress;
}

export function Row(props: RowProps): ReactNode {
  const {
    title,
    detail,
    detailLines,
    tone,
    leading,
    badge,
    mark,
    before,
    after,
    onPress,
    ...rest
  } = props;
  const chevron = onPress && !after && <Icon name="chevron-forward" size={18} tone="soft" />;
  // Most rows have no controls and no badge, and are drawn without the views that those need.
  const isPlain = before === undefined && after === undefined;
  const style = [
    styles.main,
    !isPlain && styles.fill,
    !!before && styles.tightLeft,
    !!after && styles.tightRight,
  ];
  const words = (
    <View style={badge ? styles.words : styles.fill}>
      <Text bold={!!detail} tone={tone}>
        {title}
      </Text>
      {!!detail && (
        <Text size="small" tone="soft" numberOfLines={detailLines}>
          {detail}
        </Text>
      )}
    </View>
  );
  const content = (
    <>
      {leading}
      {badge ? (
        <View style={styles.middle}>
          {words}
          <Badge label={badge} />
        </View>
      ) : (
        words
      )}
      {mark === undefined ? chevron : mark}
    </>
  );
  const main = onPress ? (
    <Touchable {...rest} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (isPlain) return main;
  return (
    <View style={styles.row}>
      {!!before && <View style={[styles.controls, styles.first]}>{before}</View>}
      {main}
      {!!after && <View style={[styles.controls, styles.last]}>{after}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  main: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  tightLeft: { paddingLeft: space.xs },
  tightRight: { paddingRight: space.xs },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  words: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center' },
  first: { paddingLeft: space.xs },
  last: { paddingRight: space.sm },
});
