import { fullName } from '@chalkpack/core/classroom/names';
import { STATUSES, type Status, type Student } from '@chalkpack/schemas/records/teacher';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Wrap } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { markAttendance } from '../../../state/teacher/attendance';
import { selectRoll } from '../../../state/teacher/selectors';
import { corner, space, touch } from '../../../theme/measures';
import { useLook, useTextZoom } from '../../../theme/theme';
import { STATUS_LOOKS } from './statusLooks';

/** With less room than this for the name, the marks move to a line of their own. */
const NAME_WIDTH = 104;

interface Props {
  student: Student;
  date: string;
  status: Status | undefined;
}

export const MarkRow = memo(function MarkRow({ student, date, status }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { colors } = useLook();
  const tiebreak = useAppSelector((state) => selectRoll(state, student.classId)).tiebreak(student);
  const name = fullName(student) + tiebreak;
  return (
    <Wrap style={styles.row}>
      <View style={[styles.name, { flexBasis: NAME_WIDTH * useTextZoom() }]}>
        <Text bold>{student.lastName}</Text>
        <Text size="small" tone="soft">
          {student.firstName + tiebreak}
          {!status && ' · joined later'}
        </Text>
      </View>
      <View role="radiogroup" aria-label={name} style={styles.marks}>
        {STATUSES.map((choice) => {
          const { icon, fill } = STATUS_LOOKS[choice];
          const chosen = choice === status;
          return (
            <Touchable
              key={choice}
              role="radio"
              aria-label={`${name}: ${choice}`}
              aria-checked={chosen}
              onPress={() =>
                dispatch(markAttendance(student.classId, date, { [student.id]: choice }))
              }
              style={[styles.mark, { backgroundColor: colors[chosen ? fill : 'raised'] }]}
            >
              <Icon name={icon} size={20} tone={chosen ? 'onFill' : 'soft'} />
            </Touchable>
          );
        })}
      </View>
    </Wrap>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.sm },
  name: { flexGrow: 1000, flexShrink: 1 },
  marks: { flexDirection: 'row', flexGrow: 1, gap: space.xs },
  mark: {
    flexGrow: 1,
    width: touch.min,
    height: touch.min,
    borderRadius: corner.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
