import { SUBJECT_NAME_LIMIT, type Subject } from '@chalkpack/schemas/records/notes';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Dialog } from '../../components/Dialog';
import { FormField } from '../../components/FormField';
import { useAppDispatch, useRecords } from '../../hooks/store';
import { addSubject, renameSubject, subjectName } from '../../state/subjects';

interface Props {
  /** The one to rename. Without it, a subject is added. */
  subject?: Subject;
  onClose: () => void;
  onAdded?: (subject: Subject) => void;
}

export function SubjectNameDialog({ subject, onClose, onAdded }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: subjectName(useRecords('subjects'), subject?.id) })),
    defaultValues: { name: subject?.name ?? '' },
  });

  const save = handleSubmit(({ name }) => {
    onClose();
    if (subject) return dispatch(renameSubject(subject, name));
    const added = dispatch(addSubject(name));
    onAdded?.(added);
  });

  return (
    <Dialog
      title={subject ? 'Rename subject' : 'New subject'}
      onClose={onClose}
      action={{ label: 'Save', onPress: save }}
    >
      <FormField
        control={control}
        name="name"
        label="Subject name"
        limit={SUBJECT_NAME_LIMIT}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void save()}
      />
    </Dialog>
  );
}
