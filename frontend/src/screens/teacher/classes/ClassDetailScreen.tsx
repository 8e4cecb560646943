import { classTitle, listedName } from '@chalkpack/core/classroom/names';
import { plural } from '@chalkpack/core/text/amounts';
import type { SchoolClass } from '@chalkpack/schemas/records/teacher';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../../components/Button';
import { Glyph } from '../../../components/Icon';
import { Group, Section } from '../../../components/layout';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/toast';
import { useAppDispatch, useRecord } from '../../../hooks/store';
import { makeActive } from '../../../state/teacher/classes';
import { useStudents, type ClassScreenProps } from '../hooks';
import { AddStudents, NoStudents } from './AddStudents';
import { DeleteClassDialog } from './DeleteClassDialog';

export function ClassDetailScreen({ route }: ClassScreenProps): ReactNode {
  const { classId } = route.params;
  const { navigate } = useNavigation();
  const schoolClass = useRecord('classes', classId);
  const students = useStudents(classId);
  const [deleting, setDeleting] = useState(false);
  if (!schoolClass) return <Screen>{null}</Screen>;

  const header =
    students.length === 0 ? (
      <>
        <NoStudents classId={classId} />
        <ClassTools schoolClass={schoolClass} hasStudents={false} />
      </>
    ) : (
      <>
        <Button
          icon="checkmark-done"
          label="Take attendance"
          onPress={() => navigate('Attendance', { classId })}
        />
        <ClassTools schoolClass={schoolClass} hasStudents />
        <Section title={plural(students.length, 'student')}>
          <AddStudents classId={classId} />
        </Section>
      </>
    );
  return (
    <Screen
      title={classTitle(schoolClass)}
      subtitle={schoolClass.isActive ? 'Active class' : undefined}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label="Edit class"
            onPress={() => navigate('ClassForm', { classId })}
          />
          <IconButton icon="trash-outline" label="Delete class" onPress={() => setDeleting(true)} />
        </>
      }
    >
      <List
        header={header}
        inView={6}
        items={students}
        keyOf={({ id }) => id}
        row={(student) => (
          <Row
            title={listedName(student)}
            badge={student.studentNo ?? undefined}
            onPress={() => navigate('StudentForm', { classId, studentId: student.id })}
          />
        )}
      />
      {deleting && (
        <DeleteClassDialog schoolClass={schoolClass} onClose={() => setDeleting(false)} />
      )}
    </Screen>
  );
}

function ClassTools({
  schoolClass,
  hasStudents,
}: {
  schoolClass: SchoolClass;
  hasStudents: boolean;
}): ReactNode {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const params = { classId: schoolClass.id };

  function activate(): void {
    dispatch(makeActive(schoolClass.id));
    showToast(`${classTitle(schoolClass)} is now your active class.`);
  }

  return (
    <Group>
      {hasStudents && (
        <Row
          title="Attendance history"
          leading={<Glyph icon="calendar-outline" ground="mint" />}
          onPress={() => navigate('AttendanceHistory', params)}
        />
      )}
      {hasStudents && (
        <Row
          title="Make groups"
          leading={<Glyph icon="shuffle" ground="lilac" />}
          onPress={() => navigate('Groups', params)}
        />
      )}
      <Row
        title="Lesson plans"
        leading={<Glyph icon="reader-outline" ground="peach" />}
        onPress={() => navigate('LessonPlans', params)}
      />
      {!schoolClass.isActive && (
        <Row
          title="Make this the active class"
          leading={<Glyph icon="star-outline" ground="sky" />}
          mark={null}
          onPress={activate}
        />
      )}
    </Group>
  );
}
