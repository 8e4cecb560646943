import { dayTally, describeTally } from '@chalkpack/core/classroom/attendance';
import { dayLabel } from '@chalkpack/core/text/days';
import type { Register } from '@chalkpack/schemas/records/teacher';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Row } from '../../../components/Row';

export const DayRow = memo(function DayRow({ register }: { register: Register }): ReactNode {
  const { navigate } = useNavigation();
  const { classId, date, isComplete } = register;
  return (
    <Row
      title={dayLabel(date)}
      detail={describeTally(dayTally(register))}
      badge={isComplete ? undefined : 'Unfinished'}
      onPress={() => navigate('Attendance', { classId, date })}
    />
  );
});
