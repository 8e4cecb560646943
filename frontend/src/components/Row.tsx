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
  const style = [styles.main, !!before && styles.tightLeft, !!after && styles.tightRight];
  const content = (
    <>
      {leading}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text bold={!!detail} tone={tone}>
            {title}
          </Text>
          {!!detail && (
            <Text size="small" tone="soft" numberOfLines={detailLines}>
              {detail}
            </Text>
          )}
        </View>
        {!!badge && <Badge label={badge} />}
      </View>
      {mark === undefined ? chevron : mark}
    </>
  );
  return (
    <View style={styles.row}>
      {!!before && <View style={[styles.controls, styles.first]}>{before}</View>}
      {onPress ? (
        <Touchable {...rest} onPress={onPress} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {!!after && <View style={[styles.controls, styles.last]}>{after}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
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
