import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function WordsScreen(): ReactNode {
  return (
    <Screen kind="tab" title="Words">
      {null}
    </Screen>
  );
}
