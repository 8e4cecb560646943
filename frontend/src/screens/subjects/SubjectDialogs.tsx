import { plural } from '@chalkpack/core/text/amounts';
import type { Subject } from '@chalkpack/schemas/records/notes';
import type { ReactNode } from 'react';
import { ChoiceDialog, DeleteDialog, type Choice } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { deleteSubject, selectNoteCounts } from '../../state/subjects';
import { SubjectNameDialog } from './SubjectNameDialog';

export type SubjectStep = 'menu' | 'rename' | 'delete';

interface Props {
  subject: Subject;
  step: SubjectStep;
  /** Null closes the dialog. */
  onStep: (step: SubjectStep | null) => void;
  /** More for the menu, between Rename and Delete. */
  choices?: readonly Choice[];
  onDeleted?: () => void;
}

/** A subject's menu, and the dialogs that it leads to. */
export function SubjectDialogs(props: Props): ReactNode {
  const { subject, step, onStep, choices = [], onDeleted } = props;
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectNoteCounts).get(subject.id);
  const close = (): void => onStep(null);

  if (step === 'rename') return <SubjectNameDialog subject={subject} onClose={close} />;
  if (step === 'delete') {
    return (
      <DeleteDialog
        title={`Delete ${subject.name}?`}
        message={
          count
            ? `Its ${plural(count, 'note')} will be deleted too. You cannot undo this.`
            : 'It has no notes.'
        }
        onClose={close}
        onDelete={() => {
          dispatch(deleteSubject(subject.id));
          onDeleted?.();
        }}
      />
    );
  }
  return (
    <ChoiceDialog
      title={subject.name}
      onClose={close}
      choices={[
        {
          title: 'Rename',
          leading: <Icon name="pencil-outline" />,
          onPress: () => onStep('rename'),
        },
        ...choices,
        {
          title: 'Delete',
          tone: 'bad',
          leading: <Icon name="trash-outline" tone="bad" />,
          onPress: () => onStep('delete'),
        },
      ]}
    />
  );
}
