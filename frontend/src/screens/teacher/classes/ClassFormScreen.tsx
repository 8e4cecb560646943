import { CLASS_NAME_LIMIT, schoolClass, SECTION_LIMIT } from '@chalkpack/schemas/records/teacher';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { Screen } from '../../../components/Screen';
import { useAppDispatch, useRecord } from '../../../hooks/store';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServices } from '../../../hooks/useServices';
import { saveClass } from '../../../state/teacher/classes';

export function ClassFormScreen({ route }: StaticScreenProps<{ classId?: string }>): ReactNode {
  const dispatch = useAppDispatch();
  const { newId } = useServices();
  const [id] = useState(() => route.params.classId ?? newId());
  const editing = useRecord('classes', route.params.classId);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(schoolClass.pick({ name: true, section: true })),
    defaultValues: { name: editing?.name ?? '', section: editing?.section ?? '' },
  });
  const { question, leave } = useLeaveGuard(formState.isDirty);

  const save = handleSubmit((details) => {
    dispatch(saveClass({ id, ...details }));
    leave(editing ? undefined : StackActions.replace('ClassDetail', { classId: id }));
  });

  return (
    <Screen
      title={editing ? 'Edit class' : 'New class'}
      footer={<Button label="Save class" onPress={save} />}
    >
      <FormField
        control={control}
        name="name"
        label="Class name"
        placeholder="Science 7"
        limit={CLASS_NAME_LIMIT}
        autoFocus
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('section')}
      />
      <FormField
        control={control}
        name="section"
        label="Section (optional)"
        placeholder="B"
        limit={SECTION_LIMIT}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      {question}
    </Screen>
  );
}
