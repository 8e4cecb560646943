import {
  attendanceOf,
  describeTally,
  percentAttended,
  studentTally,
} from '@chalkpack/core/classroom/attendance';
import { fullName, listedName } from '@chalkpack/core/classroom/names';
import { dayLabel } from '@chalkpack/core/text/days';
import type { Register, Student } from '@chalkpack/schemas/records/teacher';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { ChoiceDialog } from '../../../components/Dialog';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useAppSelector } from '../../../hooks/store';
import { selectRoll } from '../../../state/teacher/selectors';
import { STATUS_LOOKS } from './statusLooks';
import { TallyLine } from './TallyLine';

interface Props {
  student: Student;
  registers: readonly Register[];
}

/** A student's totals. It opens the days on which they were not simply present. */
export const TotalsRow = memo(function TotalsRow({ student, registers }: Props): ReactNode {
  const { navigate } = useNavigation();
  const [open, setOpen] = useState(false);
  const tiebreak = useAppSelector((state) => selectRoll(state, student.classId)).tiebreak(student);
  const counts = studentTally(student.id, registers);
  const percent = percentAttended(counts);
  return (
    <>
      <Row
        title={listedName(student) + tiebreak}
        detail={describeTally(counts)}
        badge={percent === null ? undefined : `${percent}%`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          title={fullName(student) + tiebreak}
          closeLabel="Close"
          onClose={() => setOpen(false)}
          choices={attendanceOf(student.id, registers)
            .filter(({ status }) => status !== 'present')
            .reverse()
            .map(({ classId, date, status }) => {
              const { label, icon, tone } = STATUS_LOOKS[status];
              return {
                title: dayLabel(date),
                detail: label,
                leading: <Icon name={icon} tone={tone} />,
                onPress: () => navigate('Attendance', { classId, date }),
              };
            })}
        >
          <TallyLine counts={counts} />
        </ChoiceDialog>
      )}
    </>
  );
});
