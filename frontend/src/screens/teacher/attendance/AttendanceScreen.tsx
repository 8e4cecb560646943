import { statusOn, tally } from '@chalkpack/core/classroom/attendance';
import { dayLabel } from '@chalkpack/core/text/days';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { DeleteDialog } from '../../../components/Dialog';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/toast';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { clearAttendance, saveAttendance } from '../../../state/teacher/attendance';
import { selectRegister } from '../../../state/teacher/selectors';
import { NoStudents } from '../classes/AddStudents';
import { DayInput } from '../DayInput';
import { useClassTitle, useStudents, useToday, type ClassScreenProps } from '../hooks';
import { MarkRow } from './MarkRow';
import { TallyLine } from './TallyLine';

export function AttendanceScreen({ route }: ClassScreenProps<{ date?: string }>): ReactNode {
  const { classId } = route.params;
  const dispatch = useAppDispatch();
  const heading = { title: 'Attendance', subtitle: useClassTitle(classId) };
  const students = useStudents(classId);
  const today = useToday();
  const [chosenDate, setChosenDate] = useState(route.params.date);
  const date = chosenDate ?? today;
  const register = useAppSelector((state) => selectRegister(state, classId, date));
  const statuses = students.map((student) => statusOn(date, student, register));
  const [clearing, setClearing] = useState(false);

  async function save(): Promise<void> {
    await dispatch(saveAttendance(classId, date));
    showToast(`Attendance saved for ${date === today ? 'today' : dayLabel(date)}.`);
  }

  if (students.length === 0) {
    return (
      <Screen {...heading}>
        <NoStudents classId={classId} />
      </Screen>
    );
  }
  return (
    <Screen
      {...heading}
      scroll={false}
      actions={<DayInput label="Date" day={date} onChange={setChosenDate} />}
      footer={
        <Button
          label="Save attendance"
          {...(register?.isComplete && { kind: 'tonal', icon: 'checkmark-circle' })}
          disabled={!statuses.some(Boolean)}
          onPress={save}
        />
      }
    >
      <TallyLine counts={tally(statuses)} />
      <List
        inView={10}
        items={students}
        keyOf={({ id }) => id}
        row={(student, index) => <MarkRow student={student} date={date} status={statuses[index]} />}
        footer={
          register && (
            <Button kind="plainDanger" label="Clear this day" onPress={() => setClearing(true)} />
          )
        }
      />
      {clearing && (
        <DeleteDialog
          title="Clear this day?"
          message={`Every mark for ${dayLabel(date)} will be deleted, and the day will not count in the totals.`}
          label="Clear"
          onClose={() => setClearing(false)}
          onDelete={() => dispatch(clearAttendance(classId, date))}
        />
      )}
    </Screen>
  );
}
