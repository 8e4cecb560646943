import type { ScanDraft } from '@chalkpack/schemas/records/scan';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useAppDispatch } from '../../hooks/store';
import { asNoteDraft, attachDraft, copyToAttachments } from '../../state/scanDrafts';
import { SaveToSubject } from '../shared/SaveToSubject';

interface Props {
  draft: ScanDraft;
  label: string;
  kind: 'primary' | 'tonal';
}

export function SaveDraftButton({ draft, ...look }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        {...look}
        icon="bookmark-outline"
        onPress={() => dispatch(copyToAttachments(draft)).then(() => setChoosing(true))}
      />
      {choosing && (
        <SaveToSubject
          draft={asNoteDraft(draft)}
          onClose={() => setChoosing(false)}
          onSaved={([first]) => {
            void dispatch(attachDraft(draft, first!.id));
            navigation.goBack();
          }}
        />
      )}
    </>
  );
}
