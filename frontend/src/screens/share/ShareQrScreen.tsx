import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function ShareQrScreen(
  _props: StaticScreenProps<{ title: string; body: string }>,
): ReactNode {
  return <Screen title="ShareQr">{null}</Screen>;
}
