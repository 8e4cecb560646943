import type { CrashReport } from '@chalkpack/schemas/records/crashes';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Panel } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { reportText } from '../../state/crashes';

type Props = StaticScreenProps<{ report: CrashReport }>;

export function CrashReportScreen({ route }: Props): ReactNode {
  const { shareText } = useServices();
  const text = reportText(route.params.report);
  return (
    <Screen
      title="Crash report"
      footer={<Button icon="share-outline" label="Share report" onPress={() => shareText(text)} />}
    >
      <Text tone="soft">This is the whole report. Nothing that you wrote is in it.</Text>
      <Panel>
        <Text selectable size="small">
          {text}
        </Text>
      </Panel>
    </Screen>
  );
}
