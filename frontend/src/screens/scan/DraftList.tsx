import { headline } from '@chalkpack/core/text/cut';
import { momentLabel } from '@chalkpack/core/text/days';
import type { ScanDraft } from '@chalkpack/schemas/records/scan';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { DeleteDialog } from '../../components/Dialog';
import { Group, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { useAppDispatch, useRecords } from '../../hooks/store';
import { discardDraft, draftTitle } from '../../state/scanDrafts';
import type { Destination } from './destinations';

const nameOf = (draft: ScanDraft): string => headline(draftTitle(draft), 40);

interface Props {
  sendTo?: Destination;
  /** A new draft is about to open, and its row would only make the page jump. */
  adding: boolean;
}

export function DraftList({ sendTo, adding }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const drafts = useRecords('scanDrafts').filter(
    ({ extractedText }) => !adding || extractedText !== null,
  );
  const [doomed, setDoomed] = useState<ScanDraft | null>(null);
  if (drafts.length === 0) return null;
  return (
    <Section title="Not saved yet">
      <Group>
        {drafts.toReversed().map((draft) => (
          <Row
            key={draft.id}
            title={nameOf(draft)}
            detail={momentLabel(draft.createdAt)}
            onPress={() => navigation.navigate('ScanReview', { id: draft.id, sendTo })}
            after={
              <IconButton
                icon="trash-outline"
                label={`Delete ${nameOf(draft)}`}
                onPress={() => setDoomed(draft)}
              />
            }
          />
        ))}
      </Group>
      {doomed && (
        <DeleteDialog
          title={`Delete “${nameOf(doomed)}”?`}
          message={`Its text and Chalkpack’s copy of the ${doomed.kind === 'image' ? 'picture' : 'file'} will be gone.`}
          onClose={() => setDoomed(null)}
          onDelete={() => dispatch(discardDraft(doomed.id))}
        />
      )}
    </Section>
  );
}
