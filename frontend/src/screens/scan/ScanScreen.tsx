import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function ScanScreen(
  _props: StaticScreenProps<{ sendTo?: 'Ask' | 'Solver' } | undefined>,
): ReactNode {
  return <Screen title="Scan">{null}</Screen>;
}
