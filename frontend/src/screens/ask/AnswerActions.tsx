import type { Lead } from '@chalkpack/core/answer/answer';
import { answerNote } from '@chalkpack/core/cite/answerNote';
import type { AskEntry } from '@chalkpack/schemas/records/ask';
import { useMemo, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Wrap } from '../../components/layout';
import type { Onward } from '../../state/ask/askQuestion';
import { KeepActions } from '../shared/KeepActions';

interface Props {
  entry: AskEntry;
  onward?: Onward;
  onLevel: (lead: Lead) => void;
}

export function AnswerActions({ entry, onward, onLevel }: Props): ReactNode {
  const note = useMemo(() => answerNote(entry), [entry]);
  const { simpler, deeper } = onward ?? {};
  return (
    <Wrap>
      <KeepActions {...note} source="answer" spoken={entry.answer} />
      {(simpler ?? deeper) && (
        <Wrap style={{ width: '100%' }}>
          {simpler && (
            <Button
              grow
              kind="tonal"
              icon="happy-outline"
              label="Simpler"
              onPress={() => onLevel(simpler)}
            />
          )}
          {deeper && (
            <Button
              grow
              kind="tonal"
              icon="telescope-outline"
              label="Deeper"
              onPress={() => onLevel(deeper)}
            />
          )}
        </Wrap>
      )}
    </Wrap>
  );
}
