import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Wrap } from '../../../components/layout';

interface Props {
  classId: string;
  /** Makes importing the screen's main action. */
  urgent?: boolean;
}

/** The two ways to put students in a class. */
export function AddStudents({ classId, urgent }: Props): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Wrap>
      <Button
        grow
        kind={urgent ? 'primary' : 'tonal'}
        icon="download-outline"
        label="Import a roster"
        onPress={() => navigate('RosterImport', { classId })}
      />
      <Button
        grow
        kind="tonal"
        icon="person-add-outline"
        label="Add a student"
        onPress={() => navigate('StudentForm', { classId })}
      />
    </Wrap>
  );
}

export function NoStudents({ classId }: { classId: string }): ReactNode {
  return (
    <>
      <EmptyState
        emoji="🪑"
        title="No students yet"
        detail="Import the class list, or type the names."
      />
      <AddStudents classId={classId} urgent />
    </>
  );
}
