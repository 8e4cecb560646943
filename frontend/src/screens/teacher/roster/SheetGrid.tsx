import { textAt, type TableRow } from '@chalkpack/core/roster/table';
import { columnLetters } from '@chalkpack/core/roster/xlsx/columns';
import { headline } from '@chalkpack/core/text/cut';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Group } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/measures';
import { useLook } from '../../../theme/theme';

const CELL_LENGTH = 28;

interface Props {
  label: string;
  rows: readonly TableRow[];
  columns: readonly number[];
}

/** A few rows as a spreadsheet shows them. It scrolls sideways. */
export function SheetGrid({ label, rows, columns }: Props): ReactNode {
  return (
    <Group>
      <ScrollView
        horizontal
        role="group"
        aria-label={label}
        tabIndex={0}
        contentContainerStyle={styles.grow}
      >
        <Column isMargin heading="" cells={rows.map(({ number }) => String(number))} />
        {columns.map((column) => (
          <Column
            key={column}
            heading={columnLetters(column)}
            cells={rows.map((row) => headline(textAt(row, column), CELL_LENGTH))}
          />
        ))}
      </ScrollView>
    </Group>
  );
}

function Column({
  heading,
  cells,
  isMargin,
}: {
  heading: string;
  cells: string[];
  isMargin?: boolean;
}): ReactNode {
  const { colors } = useLook();
  return (
    <View style={!isMargin && styles.grow}>
      {[heading, ...cells].map((text, index) => {
        const isLabel = isMargin || index === 0;
        return (
          <View
            key={index}
            style={[
              styles.cell,
              { borderColor: colors.line },
              isLabel && { backgroundColor: colors.mint },
            ]}
          >
            <Text size="small" bold={isLabel} tone={isLabel ? 'good' : 'text'} numberOfLines={1}>
              {text || '\u00a0'}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  cell: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
});
