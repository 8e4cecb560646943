import { entryIn } from '@chalkpack/core/roster/entries';
import type { Field } from '@chalkpack/core/roster/headers';
import { columnsOf, type Layout } from '@chalkpack/core/roster/layout';
import { textAt, type Table } from '@chalkpack/core/roster/table';
import { columnLetters } from '@chalkpack/core/roster/xlsx/columns';
import { headline } from '@chalkpack/core/text/cut';
import { useMemo, useState, type ReactNode } from 'react';
import { ChoiceDialog } from '../../../components/Dialog';
import { Group, Section } from '../../../components/layout';
import { Row } from '../../../components/Row';
import { Segments } from '../../../components/Segments';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { SheetGrid } from './SheetGrid';

const NAME_FORMS = [
  { value: 'apart', label: 'Two columns' },
  { value: 'lastFirst', label: 'Last, First' },
  { value: 'firstLast', label: 'First Last' },
] as const;

const ROWS_SHOWN = 3;
const SAMPLE_LENGTH = 40;

interface Props {
  table: Table;
  layout: Layout;
  onChange: (layout: Layout) => void;
}

export function ColumnPicker({ table, layout, onChange }: Props): ReactNode {
  const columns = useMemo(() => columnsOf(table), [table]);
  const [choosing, setChoosing] = useState<Field | null>(null);
  const firstRow = table.rows[layout.start]!;
  const { firstName, lastName } = entryIn(firstRow, layout);
  const top = Math.max(0, layout.start - 1);
  const isApart = layout.names === 'apart';
  const labels = {
    firstName: 'First name',
    lastName: isApart ? 'Last name' : 'Full name',
    studentNo: 'Student number',
  };

  const sample = (text: string): string => headline(text, SAMPLE_LENGTH) || 'empty';
  const describe = (column: number | null): string =>
    column === null
      ? 'None'
      : `Column ${columnLetters(column)}: ${sample(textAt(firstRow, column))}`;
  const fieldRow = (field: Field): ReactNode => (
    <Row
      title={labels[field]}
      detail={describe(layout[field])}
      onPress={() => setChoosing(field)}
    />
  );

  return (
    <>
      <SheetGrid
        label="The top of your file"
        rows={table.rows.slice(top, top + ROWS_SHOWN)}
        columns={columns}
      />
      <Section title="How the names are written">
        <Segments
          label="How the names are written"
          options={NAME_FORMS}
          value={layout.names}
          onChange={(names) => onChange({ ...layout, names })}
        />
        <Group>
          {isApart && fieldRow('firstName')}
          {fieldRow('lastName')}
          {fieldRow('studentNo')}
          <Stepper
            label="First student’s row"
            value={layout.start}
            min={0}
            max={table.rows.length - 1}
            format={() => String(firstRow.number)}
            onChange={(start) => onChange({ ...layout, start })}
          />
        </Group>
      </Section>
      <Text size="small" tone="soft" aria-live="polite">
        In row {firstRow.number}, the first name is{' '}
        <Text bold tone="text">
          {sample(firstName)}
        </Text>{' '}
        and the last name is{' '}
        <Text bold tone="text">
          {sample(lastName)}
        </Text>
        .
      </Text>
      {choosing && (
        <ChoiceDialog
          title={labels[choosing]}
          onClose={() => setChoosing(null)}
          choices={(choosing === 'studentNo' ? [null, ...columns] : columns).map((column) => ({
            title: describe(column),
            selected: column === layout[choosing],
            onPress: () => onChange({ ...layout, [choosing]: column }),
          }))}
        />
      )}
    </>
  );
}
