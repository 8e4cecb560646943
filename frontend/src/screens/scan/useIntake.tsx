import { explain } from '@chalkpack/core/refusal';
import type { IncomingFile } from '@chalkpack/core/scan/intake';
import type { ScanDraft } from '@chalkpack/schemas/records/scan';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ProblemDialog } from '../../components/Dialog';
import { useAppDispatch } from '../../hooks/store';
import { startDraft } from '../../state/scanDrafts';
import type { Destination } from './destinations';

interface Intake {
  /** Opens a photo or a file for review. Null is a picker that the user backed out of. */
  take: (file: IncomingFile | null, source: ScanDraft['source']) => Promise<void>;
  busy: boolean;
  /** The dialog that says why a file was turned away. */
  refusal: ReactNode;
}

export function useIntake(sendTo: Destination | undefined): Intake {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [problem, setProblem] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  return {
    busy,
    async take(file, source) {
      if (!file) return;
      setBusy(true);
      try {
        navigation.navigate('ScanReview', { id: await dispatch(startDraft(file, source)), sendTo });
      } catch (error) {
        setProblem(explain(error));
      }
      setBusy(false);
    },
    refusal: problem !== null && (
      <ProblemDialog
        title="Could not add that"
        message={problem}
        onClose={() => setProblem(null)}
      />
    ),
  };
}
