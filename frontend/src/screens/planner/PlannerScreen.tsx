import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function PlannerScreen(): ReactNode {
  return <Screen title="Planner">{null}</Screen>;
}
