import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function MathScreen(): ReactNode {
  return (
    <Screen kind="tab" title="Math">
      {null}
    </Screen>
  );
}
