import { dueOn, whenDue } from '@chalkpack/core/practice/review/queue';
import { plural } from '@chalkpack/core/text/amounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Emoji } from '../../components/Icon';
import { Panel, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAppSelector, useSelectorInView } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectReviewItems } from '../../state/practice/review';
import { corner, space } from '../../theme/measures';
import { ACTIVITIES } from '../../tools/registry';

export function ReviewPanel(): ReactNode {
  const { navigate } = useNavigation();
  const { emoji, ground, detail, options } = ACTIVITIES.review;
  const about = useAppSelector(detail);
  const items = useSelectorInView(selectReviewItems);
  const today = useNow(null);
  const due = dueOn(items, today).length;
  const [title, line] = !items[0]
    ? ['Daily review', about]
    : due > 0
      ? [`${plural(due, 'card')} to review`, 'A few minutes now helps you remember longer.']
      : ['All caught up', `Your next review is ${whenDue(items[0], today)}.`];
  return (
    <Panel ground={ground} style={styles.panel}>
      <View style={styles.head}>
        <Emoji size={30}>{emoji}</Emoji>
        <Text role="heading" aria-level={2} size="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text tone="soft">{line}</Text>
      {items.length > 0 && (
        <Wrap>
          {due > 0 && (
            <Button
              grow
              label="Start review"
              onPress={() => navigate('Round', { id: 'review', options })}
            />
          )}
          <Button grow kind="raised" label="See all cards" onPress={() => navigate('ReviewList')} />
        </Wrap>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: corner.xl },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: -space.sm },
  title: { flex: 1 },
});
