import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function AskScreen(_props: StaticScreenProps<{ question?: string } | undefined>): ReactNode {
  return (
    <Screen kind="tab" title="Ask">
      {null}
    </Screen>
  );
}
