import { attendanceOf } from '@chalkpack/core/classroom/attendance';
import { fullName } from '@chalkpack/core/classroom/names';
import { plural } from '@chalkpack/core/text/amounts';
import type { Student } from '@chalkpack/schemas/records/teacher';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { DeleteDialog } from '../../../components/Dialog';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { selectRegisters } from '../../../state/teacher/selectors';
import { removeStudent } from '../../../state/teacher/students';

interface Props {
  student: Student;
  onRemoved: () => void;
}

export function RemoveStudent({ student, onRemoved }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const registers = useAppSelector((state) => selectRegisters(state, student.classId));
  const days = attendanceOf(student.id, registers).length;
  const attendance =
    days > 0
      ? ` Their ${plural(days, 'day')} of attendance will be deleted, so export first if you need the record.`
      : '';
  return (
    <>
      <Button
        kind="plainDanger"
        icon="person-remove-outline"
        label="Remove from class"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <DeleteDialog
          title={`Remove ${fullName(student)}?`}
          message={`They will leave the class and its saved groups.${attendance}`}
          label="Remove"
          onClose={() => setAsking(false)}
          onDelete={() => {
            dispatch(removeStudent(student));
            onRemoved();
          }}
        />
      )}
    </>
  );
}
