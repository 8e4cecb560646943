import { classTitle } from '@chalkpack/core/classroom/names';
import { plural } from '@chalkpack/core/text/amounts';
import type { SchoolClass } from '@chalkpack/schemas/records/teacher';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DeleteDialog } from '../../../components/Dialog';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import type { AppState } from '../../../state/store';
import { deleteClass } from '../../../state/teacher/classes';
import {
  selectGroupSets,
  selectLessonPlans,
  selectRegisters,
  selectStudents,
} from '../../../state/teacher/selectors';

interface Props {
  schoolClass: SchoolClass;
  onClose: () => void;
}

export function DeleteClassDialog({ schoolClass, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (
    <DeleteDialog
      title={`Delete ${classTitle(schoolClass)}?`}
      message={useAppSelector((state) => whatGoes(state, schoolClass.id))}
      onClose={onClose}
      onDelete={() => {
        navigation.goBack();
        dispatch(deleteClass(schoolClass.id));
      }}
    />
  );
}

function whatGoes(state: AppState, classId: string): string {
  const counted = (items: readonly unknown[], one: string, many?: string): string[] =>
    items.length > 0 ? [plural(items.length, one, many)] : [];
  const parts = [
    ...counted(selectStudents(state, classId), 'student'),
    ...counted(selectRegisters(state, classId), 'day of attendance', 'days of attendance'),
    ...counted(selectGroupSets(state, classId), 'set of groups', 'sets of groups'),
    ...counted(selectLessonPlans(state, classId), 'lesson plan'),
  ];
  const last = parts.pop();
  if (!last) return 'There is nothing in this class.';
  const list = parts.length > 0 ? `${parts.join(', ')} and ${last}` : last;
  return `This also deletes its ${list}. You cannot undo this.`;
}
