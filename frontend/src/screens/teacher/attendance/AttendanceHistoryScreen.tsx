import { plural } from '@chalkpack/core/text/amounts';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Wrap } from '../../../components/layout';
import { List } from '../../../components/List';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Segments } from '../../../components/Segments';
import { Text } from '../../../components/Text';
import { useAppDispatch, useAppSelector, useRecord } from '../../../hooks/store';
import { exportAttendance, saveAttendance } from '../../../state/teacher/attendance';
import { selectRegisters } from '../../../state/teacher/selectors';
import { space } from '../../../theme/measures';
import { DayInput } from '../DayInput';
import { useClassTitle, useStudents, type ClassScreenProps } from '../hooks';
import { DayRow } from './DayRow';
import { TotalsRow } from './TotalsRow';

const VIEWS = [
  { value: 'dates', label: 'By date' },
  { value: 'students', label: 'By student' },
] as const;

export function AttendanceHistoryScreen({ route }: ClassScreenProps): ReactNode {
  const { classId } = route.params;
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const schoolClass = useRecord('classes', classId);
  const heading = { title: 'Attendance history', subtitle: useClassTitle(classId) };
  const students = useStudents(classId);
  // Marks made on the screen above this one must not wait for these totals.
  const all = useDeferredValue(useAppSelector((state) => selectRegisters(state, classId)));
  const [view, setView] = useState<'dates' | 'students'>('dates');
  const [range, setRange] = useState<{ from?: string; to?: string }>({});
  const { from = all[0]?.date ?? '', to = all.at(-1)?.date ?? '' } = range;
  const registers = useMemo(
    () => all.filter(({ date }) => from <= date && date <= to),
    [all, from, to],
  );

  if (!schoolClass || all.length === 0) {
    return (
      <Screen {...heading}>
        <EmptyState
          emoji="🗓️"
          title="No attendance yet"
          detail="Each day that you record appears here, with totals for every student."
          action={{ label: 'Take attendance', onPress: () => navigate('Attendance', { classId }) }}
        />
      </Screen>
    );
  }

  const unfinished = registers.filter(({ isComplete }) => !isComplete);
  const finishAll = (): Promise<unknown> =>
    Promise.all(unfinished.map(({ date }) => dispatch(saveAttendance(classId, date))));
  const header = (
    <>
      <Wrap>
        <RangeEnd label="From" day={from} onChange={(day) => setRange({ ...range, from: day })} />
        <RangeEnd label="To" day={to} onChange={(day) => setRange({ ...range, to: day })} />
      </Wrap>
      {unfinished.length > 0 && (
        <Notice
          kind="caution"
          message={`${plural(unfinished.length, 'day is', 'days are')} unfinished`}
          detail="Only the marks that you tapped count so far."
          actions={[{ label: 'Mark the rest present', onPress: finishAll }]}
        />
      )}
    </>
  );
  return (
    <Screen
      {...heading}
      scroll={false}
      footer={
        <Button
          icon="share-outline"
          label="Export CSV"
          disabled={registers.length === 0}
          onPress={() => dispatch(exportAttendance(schoolClass, registers))}
        />
      }
    >
      <Segments label="Show" options={VIEWS} value={view} onChange={setView} />
      {view === 'students' && registers.length > 0 ? (
        <List
          key="students"
          header={header}
          inView={9}
          items={students}
          keyOf={({ id }) => id}
          row={(student) => <TotalsRow student={student} registers={registers} />}
        />
      ) : (
        <List
          key="dates"
          header={header}
          inView={9}
          items={registers.toReversed()}
          keyOf={({ id }) => id}
          row={(register) => <DayRow register={register} />}
          empty={
            <EmptyState
              emoji="🔎"
              title="Nothing on these dates"
              detail="Choose an earlier start or a later end."
              action={{ label: 'Show every day', onPress: () => setRange({}) }}
            />
          }
        />
      )}
    </Screen>
  );
}

function RangeEnd(props: Parameters<typeof DayInput>[0]): ReactNode {
  return (
    <View style={styles.rangeEnd}>
      <Text aria-hidden size="small" bold tone="soft">
        {props.label}
      </Text>
      <DayInput {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ rangeEnd: { flexGrow: 1, gap: space.xs } });
