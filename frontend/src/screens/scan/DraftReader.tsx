import { explain } from '@chalkpack/core/refusal';
import type { PageProgress } from '@chalkpack/core/scan/pdf';
import type { ScanDraft } from '@chalkpack/schemas/records/scan';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Panel } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Placeholder, ProgressPill } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../hooks/store';
import { discardDraft } from '../../state/scanDrafts';
import { readDraft } from '../../state/scanReading';
import { DraftPicture } from './DraftPicture';

/** Shown while a draft's file is read. Leaving cancels the reading and drops the draft. */
export function DraftReader({ draft }: { draft: ScanDraft }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [progress, setProgress] = useState<PageProgress>();
  const [problem, setProblem] = useState<string>();
  const leave = (): void => navigation.goBack();

  useEffect(() => {
    const cancel = new AbortController();
    dispatch(readDraft(draft, { cancel: cancel.signal, onPage: setProgress })).catch(
      (error: unknown) => cancel.signal.aborted || setProblem(explain(error)),
    );
    return () => cancel.abort();
  }, [dispatch, draft]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(discardDraft(draft.id))),
    [navigation, dispatch, draft.id],
  );

  if (problem) {
    return (
      <Screen title="Could not read it">
        <Notice
          kind="error"
          message={problem}
          actions={[{ label: 'Try another', onPress: leave }]}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Reading…" footer={<Button kind="grey" label="Cancel" onPress={leave} />}>
      <DraftPicture draft={draft} />
      {progress ? (
        <Panel>
          <Text bold>
            Page {progress.page} of {progress.count}
          </Text>
          <ProgressPill label="Pages read" fraction={(progress.page - 0.5) / progress.count} />
        </Panel>
      ) : (
        <Placeholder label="Reading the text" />
      )}
      <Text size="small" tone="soft" center>
        This happens on your phone. Nothing is sent anywhere.
      </Text>
    </Screen>
  );
}
