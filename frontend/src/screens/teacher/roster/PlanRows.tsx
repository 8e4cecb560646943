import { fullName, listedName } from '@chalkpack/core/classroom/names';
import type { Entry } from '@chalkpack/core/roster/entries';
import type { ImportPlan, Skip } from '@chalkpack/core/roster/plan';
import { headline } from '@chalkpack/core/text/cut';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Section, Wrap } from '../../../components/layout';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { space } from '../../../theme/measures';

interface Props extends ImportPlan {
  header: ReactNode;
  onAddAnyway: (entry: Entry) => void;
}

type Item = Skip | { entry: Entry };

const sectionOf = (item: Item): string => ('reason' in item ? 'Skipped' : 'To add');

/** The skipped rows come first, because they are the ones to check. */
export function PlanRows({ header, added, skipped, onAddAnyway }: Props): ReactNode {
  return (
    <List<Item>
      header={header}
      items={[...skipped, ...added.map((entry) => ({ entry }))]}
      keyOf={({ entry }) => String(entry.row)}
      sections={{ keyOf: sectionOf, heading: (first) => <Section title={sectionOf(first)} /> }}
      row={(item) =>
        'reason' in item ? (
          <SkippedRow {...item} onAddAnyway={onAddAnyway} />
        ) : (
          <Row title={listedName(item.entry)} badge={item.entry.studentNo ?? undefined} />
        )
      }
    />
  );
}

function SkippedRow({
  entry,
  reason,
  isNamesake,
  onAddAnyway,
}: Skip & Pick<Props, 'onAddAnyway'>): ReactNode {
  const name = headline(fullName(entry), 60);
  return (
    <>
      <Row title={name ? `Row ${entry.row}: ${name}` : `Row ${entry.row}`} detail={reason} />
      {isNamesake && (
        <Wrap style={styles.offer}>
          <Chip
            label="Add anyway"
            aria-label={`Add anyway: ${name}, row ${entry.row}`}
            onPress={() => onAddAnyway(entry)}
          />
        </Wrap>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
