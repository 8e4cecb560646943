import { classTitle } from '@chalkpack/core/classroom/names';
import { plural } from '@chalkpack/core/text/amounts';
import type { SchoolClass } from '@chalkpack/schemas/records/teacher';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Glyph } from '../../components/Icon';
import { Group, Section, Wrap } from '../../components/layout';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { FigureTile, Tiles } from '../../components/Tile';
import { useAppSelector, useRecords } from '../../hooks/store';
import { selectOverallPercent } from '../../state/teacher/selectors';
import { space } from '../../theme/measures';
import { useStudents } from './hooks';

export function TeacherHomeScreen(): ReactNode {
  const { navigate } = useNavigation();
  const classes = useRecords('classes');
  const students = useRecords('students');
  const active = classes.find(({ isActive }) => isActive);
  const others = classes.filter((one) => one !== active);
  const add = { label: 'Add a class', onPress: () => navigate('ClassForm', {}) };

  if (classes.length === 0) {
    return (
      <Screen title="Teacher Tools">
        <EmptyState
          emoji="🏫"
          title="No classes yet"
          detail="Add a class to take attendance, make groups and plan lessons."
          action={add}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Teacher Tools" add={add}>
      <Tiles>
        <FigureTile
          figure={classes.length}
          label={classes.length === 1 ? 'Class' : 'Classes'}
          ground="sky"
        />
        <FigureTile
          figure={students.length}
          label={students.length === 1 ? 'Student' : 'Students'}
          ground="lilac"
        />
        <AttendanceTile />
      </Tiles>
      {active && <ActiveClass schoolClass={active} />}
      {others.length > 0 && (
        <Section title="Other classes">
          <Group>
            {others.map((one) => (
              <ClassRow key={one.id} schoolClass={one} />
            ))}
          </Group>
        </Section>
      )}
    </Screen>
  );
}

function AttendanceTile(): ReactNode {
  const percent = useAppSelector(selectOverallPercent);
  return percent !== null && <FigureTile figure={`${percent}%`} label="Attendance" ground="mint" />;
}

function ClassRow({ schoolClass }: { schoolClass: SchoolClass }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Row
      title={classTitle(schoolClass)}
      detail={plural(useStudents(schoolClass.id).length, 'student')}
      leading={schoolClass.isActive && <Glyph emoji="🍎" ground="mint" />}
      onPress={() => navigate('ClassDetail', { classId: schoolClass.id })}
    />
  );
}

function ActiveClass({ schoolClass }: { schoolClass: SchoolClass }): ReactNode {
  const { navigate } = useNavigation();
  const params = { classId: schoolClass.id };
  return (
    <Section title="Active class">
      <Group>
        <View>
          <ClassRow schoolClass={schoolClass} />
          <View style={styles.actions}>
            <Button
              icon="checkmark-done"
              label="Take attendance"
              onPress={() => navigate('Attendance', params)}
            />
            <Wrap>
              <Button
                grow
                kind="tonal"
                icon="shuffle"
                label="Groups"
                onPress={() => navigate('Groups', params)}
              />
              <Button
                grow
                kind="tonal"
                icon="reader-outline"
                label="Lesson plans"
                onPress={() => navigate('LessonPlans', params)}
              />
            </Wrap>
          </View>
        </View>
      </Group>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm, padding: space.lg, paddingTop: 0 },
});
