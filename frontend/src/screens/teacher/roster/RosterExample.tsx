import type { ReactNode } from 'react';
import { Section } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { SheetGrid } from './SheetGrid';

const EXAMPLE = [
  ['first_name', 'last_name', 'student_no'],
  ['Nia', 'Abara', '0042'],
  ['Leo', 'Bianchi', '0043'],
].map((cells, index) => ({ number: index + 1, cells }));

export function RosterExample(): ReactNode {
  return (
    <Section title="What a roster looks like">
      <SheetGrid label="An example roster" rows={EXAMPLE} columns={[0, 1, 2]} />
      <Text tone="soft">
        Choose a CSV or Excel (.xlsx) file, just as the office sent it. Headers such as “Surname”
        work too, and the student number is optional.
      </Text>
      <Text tone="soft">You will see a preview first. Only names and numbers are kept.</Text>
    </Section>
  );
}
