import { momentLabel } from '@chalkpack/core/text/days';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../../components/Button';
import { DeleteDialog } from '../../../components/Dialog';
import { Screen } from '../../../components/Screen';
import { useAppDispatch, useRecord } from '../../../hooks/store';
import { useServices } from '../../../hooks/useServices';
import { deleteGroupSet } from '../../../state/teacher/groupSets';
import type { ClassScreenProps } from '../hooks';
import { GroupCards } from './GroupCards';
import { useGroupNames } from './useGroupNames';

export function SavedGroupsScreen({ route }: ClassScreenProps<{ id: string }>): ReactNode {
  const { classId, id } = route.params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { shareText } = useServices();
  const set = useRecord('groupSets', id);
  const groups = useGroupNames(classId, set?.groups);
  const [deleting, setDeleting] = useState(false);
  const text = groups
    .map((names, index) => [`Group ${index + 1}`, ...names].join('\n'))
    .join('\n\n');
  return (
    <Screen
      title="Saved groups"
      subtitle={set && momentLabel(set.createdAt)}
      actions={
        <IconButton
          icon="trash-outline"
          label="Delete these groups"
          onPress={() => setDeleting(true)}
        />
      }
      footer={
        <Button
          kind="tonal"
          icon="share-outline"
          label="Share as text"
          onPress={() => shareText(text)}
        />
      }
    >
      <GroupCards groups={groups} />
      {deleting && (
        <DeleteDialog
          title="Delete these groups?"
          message="Only this set of groups goes. The students stay in the class."
          onClose={() => setDeleting(false)}
          onDelete={() => {
            navigation.goBack();
            dispatch(deleteGroupSet(id));
          }}
        />
      )}
    </Screen>
  );
}
