import { explain } from '@chalkpack/core/refusal';
import { plural } from '@chalkpack/core/text/amounts';
import { momentLabel } from '@chalkpack/core/text/days';
import { use, useState, type ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { Group } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { Unavailable } from '../../components/Touchable';
import { CloseScreens } from '../../hooks/closeScreens';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { restoreBackup, type CheckedBackup, type UserRecords } from '../../state/backup';

/** The collections that people would know a backup by. */
const COUNTED: [keyof UserRecords, one: string, many?: string][] = [
  ['subjects', 'subject'],
  ['notes', 'note'],
  ['attachments', 'attached file'],
  ['plannerItems', 'planner item'],
  ['askEntries', 'question'],
  ['starredWords', 'starred word'],
  ['shareCards', 'card'],
  ['classes', 'class', 'classes'],
  ['students', 'student'],
  ['registers', 'day of attendance', 'days of attendance'],
  ['lessonPlans', 'lesson plan'],
];

function summary(records: UserRecords): string {
  const counts = COUNTED.filter(([name]) => name === 'notes' || records[name].length > 0);
  return counts.map(([name, one, many]) => plural(records[name].length, one, many)).join(', ');
}

interface Props {
  backup: CheckedBackup;
  onClose: () => void;
}

export function RestoreDialog({ backup, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const closeScreens = use(CloseScreens);
  const [here] = useState(useAppSelector(({ records }) => summary(records)));
  const [restoring, setRestoring] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function restore(): Promise<void> {
    setRestoring(true);
    setProblem(null);
    try {
      await dispatch(restoreBackup(backup));
      // An editor left open in any tab would write its old text over what was restored.
      closeScreens();
      showToast('Your backup is restored');
    } catch (error) {
      setProblem(explain(error));
      setRestoring(false);
    }
  }

  return (
    <Unavailable value={restoring}>
      <Dialog
        title={restoring ? 'Restoring…' : problem ? 'Nothing was changed' : 'Restore this backup?'}
        onClose={() => restoring || onClose()}
        action={{ label: 'Restore', danger: true, onPress: restore }}
      >
        {problem && <Notice kind="error" message={problem} />}
        <Text>
          All your work and settings on this phone will be replaced. You cannot undo this.
        </Text>
        <Text tone="soft">Made on {momentLabel(backup.createdAt)}.</Text>
        <Group>
          <Row title="In the backup" detail={summary(backup.records)} />
          <Row title="On this phone now" detail={here} />
        </Group>
      </Dialog>
    </Unavailable>
  );
}
