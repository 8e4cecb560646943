import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function PracticeScreen(): ReactNode {
  return <Screen title="Practice">{null}</Screen>;
}
