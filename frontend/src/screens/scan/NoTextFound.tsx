import { NO_TEXT_FOUND } from '@chalkpack/core/scan/picture';
import type { ScanDraft } from '@chalkpack/schemas/records/scan';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/store';
import { discardDraft } from '../../state/scanDrafts';
import { DraftPicture } from './DraftPicture';
import { SaveDraftButton } from './SaveDraftButton';

export function NoTextFound({
  draft,
  onType,
}: {
  draft: ScanDraft;
  onType: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function retake(): Promise<void> {
    navigation.goBack();
    return dispatch(discardDraft(draft.id));
  }

  return (
    <Screen title="Check the text">
      <DraftPicture draft={draft} />
      <Notice
        kind="caution"
        message={NO_TEXT_FOUND}
        actions={[
          { label: draft.kind === 'image' ? 'Retake' : 'Try another', onPress: retake },
          { label: 'Type it', onPress: onType },
        ]}
      />
      <SaveDraftButton
        draft={draft}
        kind="tonal"
        label={`Save the ${draft.kind === 'image' ? 'picture' : 'file'} as a note`}
      />
    </Screen>
  );
}
