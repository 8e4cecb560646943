import { explain } from '@chalkpack/core/refusal';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ProblemDialog } from '../../components/Dialog';
import { Glyph } from '../../components/Icon';
import { Group, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { checkBackup, shareBackup, type CheckedBackup } from '../../state/backup';
import { RestoreDialog } from './RestoreDialog';

const JOBS = {
  backUp: { title: 'Back up my work', busy: 'Making your backup…', failed: 'No backup was made' },
  restore: {
    title: 'Restore a backup',
    busy: 'Checking the file…',
    failed: 'Nothing was changed',
  },
};
type Job = keyof typeof JOBS;

export function BackupSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const services = useServices();
  const [running, setRunning] = useState<Job | null>(null);
  const [problem, setProblem] = useState<{ title: string; message: string } | null>(null);
  const [backup, setBackup] = useState<CheckedBackup | null>(null);

  async function choose(): Promise<void> {
    const file = await services.pickFile();
    if (file) setBackup(await dispatch(checkBackup(file)));
  }

  async function run(job: Job): Promise<void> {
    setRunning(job);
    setProblem(null);
    await (job === 'backUp' ? dispatch(shareBackup()) : choose()).catch((error: unknown) =>
      setProblem({ title: JOBS[job].failed, message: explain(error) }),
    );
    setRunning(null);
  }

  function row(job: Job, leading: ReactNode): ReactNode {
    const { title, busy } = JOBS[job];
    return (
      <Row
        title={running === job ? busy : title}
        leading={leading}
        mark={running === job ? <ActivityIndicator aria-hidden /> : undefined}
        disabled={running !== null && running !== job}
        onPress={() => run(job)}
      />
    );
  }

  return (
    <Section title="Your work">
      <Group>
        {row('backUp', <Glyph icon="archive-outline" ground="mint" />)}
        {row('restore', <Glyph icon="refresh-outline" ground="peach" />)}
      </Group>
      <Text size="small" tone="soft">
        This phone has the only copy of your work. Keep backups somewhere private: anyone who has
        the file can read it.
      </Text>
      {problem && <ProblemDialog {...problem} onClose={() => setProblem(null)} />}
      {backup && <RestoreDialog backup={backup} onClose={() => setBackup(null)} />}
    </Section>
  );
}
