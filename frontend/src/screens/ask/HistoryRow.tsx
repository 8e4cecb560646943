import { headline } from '@chalkpack/core/text/cut';
import { dayHeading } from '@chalkpack/core/text/days';
import type { AskEntry } from '@chalkpack/schemas/records/ask';
import { BAND_NAMES } from '@chalkpack/schemas/school';
import { memo, type ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Row';
import { showToast } from '../../components/toast';
import { useAppDispatch } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { forgetAnswers } from '../../state/ask/history';

export const HistoryRow = memo(function HistoryRow({
  entry,
  onOpen,
}: {
  entry: AskEntry;
  onOpen: (entry: AskEntry) => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { now } = useServices();
  const question = headline(entry.question, 80);
  return (
    <Row
      title={question}
      detail={`${dayHeading(new Date(entry.createdAt), now())} · ${BAND_NAMES[entry.gradeBand].long}`}
      onPress={() => onOpen(entry)}
      after={
        <IconButton
          icon="trash-outline"
          label={`Delete ${question}`}
          onPress={() =>
            showToast('Question deleted', {
              label: 'Undo',
              onPress: dispatch(forgetAnswers([entry])),
            })
          }
        />
      }
    />
  );
});
