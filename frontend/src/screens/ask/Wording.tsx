import { answerNote } from '@chalkpack/core/cite/answerNote';
import type { AskEntry } from '@chalkpack/schemas/records/ask';
import { BAND_NAMES } from '@chalkpack/schemas/school';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useLook } from '../../theme/theme';

/** Shown while the answer service or the phone's model is at work. */
export function Working({ onStop }: { onStop: () => void }): ReactNode {
  const doing = 'Wording it for your grade…';
  return (
    <Wrap>
      <ActivityIndicator aria-label={doing} color={useLook().colors.accent} />
      <Text aria-hidden size="small" tone="soft" style={{ flex: 1 }}>
        {doing}
      </Text>
      <Button kind="plain" icon="stop-circle-outline" label="Stop" onPress={onStop} />
    </Wrap>
  );
}

/** Nothing is sent by itself: the user picks who gets the report, in the share sheet. */
export function ReportButton({ entry }: { entry: AskEntry }): ReactNode {
  const { shareText } = useServices();

  function report(): Promise<void> {
    const { title, body } = answerNote(entry);
    const heading = `This Chalkpack answer looks wrong (${entry.mode}, ${BAND_NAMES[entry.gradeBand].long}).`;
    return shareText([heading, title, body].join('\n\n'));
  }

  return <Button kind="plain" icon="flag-outline" label="Report this answer" onPress={report} />;
}
