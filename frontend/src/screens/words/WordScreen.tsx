import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function WordScreen(_props: StaticScreenProps<{ word: string }>): ReactNode {
  return <Screen title="Word">{null}</Screen>;
}
