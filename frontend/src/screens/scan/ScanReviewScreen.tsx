import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useRecord } from '../../hooks/store';
import type { Destination } from './destinations';
import { DraftEditor } from './DraftEditor';
import { DraftReader } from './DraftReader';

type Props = StaticScreenProps<{ id: string; sendTo?: Destination }>;

export function ScanReviewScreen({ route: { params } }: Props): ReactNode {
  const draft = useRecord('scanDrafts', params.id);
  if (!draft) {
    return (
      <Screen title="Check the text">
        <EmptyState emoji="✅" title="All done" detail="This scan was saved or deleted." />
      </Screen>
    );
  }
  if (draft.extractedText === null) return <DraftReader key={draft.id} draft={draft} />;
  return <DraftEditor key={draft.id} draft={draft} sendTo={params.sendTo} />;
}
