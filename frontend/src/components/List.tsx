import { use, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { corner, space } from '../theme/measures';
import { useLook } from '../theme/theme';
import { Divider } from './layout';
import { EndPadding } from './Screen';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  row: (item: Item, index: number) => ReactNode;
  /** Starts a new card, under `heading`, wherever `keyOf` differs from the row before. */
  sections?: { keyOf: (item: Item) => string; heading: (first: Item) => ReactNode };
  /** How many rows a large phone has room for. The first frame waits for these alone. */
  inView?: number;
  /** These scroll with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onEndReached?: () => void;
}

/** Rows that look like a `Group`, drawn only as they come into view. For `<Screen scroll={false}>`. */
export function List<Item>(props: Props<Item>): ReactNode {
  const { items, keyOf, row, sections, inView = 12, header, footer, empty, onEndReached } = props;
  const backgroundColor = useLook().colors.card;
  const paddingBottom = use(EndPadding);
  const together = (a: Item, b: Item | undefined): boolean =>
    b !== undefined && sections?.keyOf(a) === sections?.keyOf(b);

  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      tabIndex={0}
      initialNumToRender={inView}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={<View>{empty}</View>}
      renderItem={({ item, index }) => {
        const first = !together(item, items[index - 1]);
        const last = !together(item, items[index + 1]);
        return (
          <>
            {first && sections && (
              <View style={[styles.heading, index > 0 && styles.later]}>
                {sections.heading(item)}
              </View>
            )}
            <View
              style={[styles.cell, { backgroundColor }, first && styles.first, last && styles.last]}
            >
              {!first && <Divider />}
              {row(item, index)}
            </View>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg },
  header: { gap: space.md, marginBottom: space.md },
  footer: { gap: space.md, marginTop: space.md },
  heading: { marginBottom: space.sm },
  later: { marginTop: space.md },
  cell: { overflow: 'hidden' },
  first: { borderTopLeftRadius: corner.lg, borderTopRightRadius: corner.lg },
  last: { borderBottomLeftRadius: corner.lg, borderBottomRightRadius: corner.lg },
});
