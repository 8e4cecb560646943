import { fullName } from '@chalkpack/core/classroom/names';
import { Roll } from '@chalkpack/core/classroom/roll';
import { plural } from '@chalkpack/core/text/amounts';
import type { StudentDetails } from '@chalkpack/schemas/records/teacher';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { FormField } from '../../../components/FormField';
import { Wrap } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAppDispatch, useRecord } from '../../../hooks/store';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { addStudents, editStudent } from '../../../state/teacher/students';
import { useClassTitle, useStudents, type ClassScreenProps } from '../hooks';
import { RemoveStudent } from './RemoveStudent';
import { fieldsOf, studentForm } from './studentForm';

const TYPING = { autoCorrect: false, autoComplete: 'off', submitBehavior: 'submit' } as const;
const NAME = { ...TYPING, autoCapitalize: 'words', returnKeyType: 'next' } as const;

export function StudentFormScreen({ route }: ClassScreenProps<{ studentId?: string }>): ReactNode {
  const { classId, studentId } = route.params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const editing = useRecord('students', studentId);
  const students = useStudents(classId);
  const classmates = new Roll(students.filter(({ id }) => id !== studentId));
  const [namesake, setNamesake] = useState<StudentDetails | null>(null);
  const [lastAdded, setLastAdded] = useState<string | null>(null);
  const { control, handleSubmit, reset, setFocus, formState } = useForm({
    resolver: zodResolver(studentForm(classmates)),
    defaultValues: fieldsOf(editing),
  });
  const { question, leave } = useLeaveGuard(formState.isDirty);

  function store(details: StudentDetails): void {
    setNamesake(null);
    if (editing) {
      dispatch(editStudent(editing, details));
      return leave();
    }
    dispatch(addStudents(classId, [details]));
    setLastAdded(fullName(details));
    setFocus('firstName');
    reset(undefined, { keepFieldsRef: true });
  }

  const check = handleSubmit((details) => {
    const isNewName = !editing || fullName(editing) !== fullName(details);
    if (isNewName && classmates.hasNameOf(details)) setNamesake(details);
    else store(details);
  });
  // A double tap's second half meets the emptied form, which is nobody's mistake.
  const submit = (): unknown => (formState.isDirty || !lastAdded) && check();

  return (
    <Screen
      title={studentId ? 'Edit student' : 'Add students'}
      subtitle={useClassTitle(classId)}
      footer={
        <Wrap>
          {!studentId && (
            <Button grow kind="grey" label="Done" onPress={() => navigation.goBack()} />
          )}
          <Button grow label={studentId ? 'Save student' : 'Add student'} onPress={submit} />
        </Wrap>
      }
    >
      <FormField
        {...NAME}
        control={control}
        name="firstName"
        label="First name"
        autoFocus={!studentId}
        onSubmitEditing={() => setFocus('lastName')}
      />
      <FormField
        {...NAME}
        control={control}
        name="lastName"
        label="Last name"
        onSubmitEditing={() => setFocus('studentNo')}
      />
      <FormField
        {...TYPING}
        control={control}
        name="studentNo"
        label="Student number (optional)"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      {lastAdded && (
        <Notice
          kind="good"
          message={`Added ${lastAdded}.`}
          detail={`The class has ${plural(students.length, 'student')}.`}
        />
      )}
      {editing && <RemoveStudent student={editing} onRemoved={leave} />}
      {namesake && (
        <Dialog
          title="Two with the same name?"
          onClose={() => setNamesake(null)}
          action={{ label: editing ? 'Save anyway' : 'Add anyway', onPress: () => store(namesake) }}
        >
          <Text tone="soft">
            {fullName(namesake)} is already in this class. Student numbers will help you tell them
            apart.
          </Text>
        </Dialog>
      )}
      {question}
    </Screen>
  );
}
