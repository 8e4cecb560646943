import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function SolverScreen(_props: StaticScreenProps<{ input?: string } | undefined>): ReactNode {
  return <Screen title="Solver">{null}</Screen>;
}
