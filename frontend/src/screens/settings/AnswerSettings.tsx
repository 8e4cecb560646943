import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Glyph } from '../../components/Icon';
import { Group, Section } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector, useSetting } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { forgetModelStart } from '../../state/model/localModel';
import { selectModelStatus, type ModelStatus } from '../../state/model/status';
import { changeSettings } from '../../state/settings';

const STATUSES: Record<ModelStatus, { detail: string; trouble?: string }> = {
  ready: { detail: 'Ready. It rewords answers on this phone.' },
  missing: { detail: 'Not installed. Ask works without it.' },
  tooBig: { detail: 'Off. This phone has too little memory for it.' },
  failed: { detail: 'Off', trouble: 'The answer model could not start.' },
  crashed: { detail: 'Off', trouble: 'Chalkpack closed while the answer model was starting.' },
};

export function AnswerSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { totalMemory } = useServices().device;
  const status = useAppSelector((state) => selectModelStatus(state, totalMemory));
  const { detail, trouble } = STATUSES[status];
  return (
    <Section title="Answers">
      <Group>
        <SwitchRow
          title="Online answers"
          detail="Sends your question, your grade, the library passages and a random ID to the Chalkpack server. Your notes are never sent."
          value={useSetting('onlineAnswers')}
          onChange={(onlineAnswers) => dispatch(changeSettings({ onlineAnswers }))}
        />
        <Row
          title="Answer model"
          detail={detail}
          leading={<Glyph icon="sparkles-outline" ground="lilac" />}
          onPress={() => navigation.navigate('Pack')}
        />
      </Group>
      {!!trouble && (
        <Notice
          kind="caution"
          message={trouble}
          detail="Ask still answers from the library. Closing other apps may help."
          actions={[{ label: 'Turn it back on', onPress: () => dispatch(forgetModelStart()) }]}
        />
      )}
    </Section>
  );
}
