import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function SubjectsScreen(): ReactNode {
  return (
    <Screen kind="tab" title="Subjects">
      {null}
    </Screen>
  );
}
