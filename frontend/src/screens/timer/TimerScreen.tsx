import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function TimerScreen(): ReactNode {
  return <Screen title="Timer">{null}</Screen>;
}
