import type { Subject } from '@chalkpack/schemas/records/notes';
import { useState, type ReactNode } from 'react';
import { ChoiceDialog } from '../../components/Dialog';
import { Glyph } from '../../components/Icon';
import { Group } from '../../components/layout';
import { Row } from '../../components/Row';
import { useAppSelector } from '../../hooks/store';
import { selectSubjects } from '../../state/subjects';
import { SubjectGlyph } from '../shared/SubjectGlyph';
import { SubjectNameDialog } from './SubjectNameDialog';

interface Props {
  title: string;
  selectedId?: string;
  onClose: () => void;
  onPick: (subject: Subject) => void;
  children?: ReactNode;
}

/** Asks for a subject, which can be made on the spot. */
export function SubjectPicker({ title, selectedId, onClose, onPick, children }: Props): ReactNode {
  const subjects = useAppSelector(selectSubjects);
  const [adding, setAdding] = useState(false);
  if (adding) {
    return (
      <SubjectNameDialog
        onClose={() => setAdding(false)}
        onAdded={(subject) => {
          onClose();
          onPick(subject);
        }}
      />
    );
  }
  return (
    <ChoiceDialog
      title={title}
      onClose={onClose}
      choices={subjects.map((subject) => ({
        title: subject.name,
        leading: <SubjectGlyph subject={subject.libraryKey} />,
        selected: subject.id === selectedId,
        onPress: () => onPick(subject),
      }))}
    >
      {children}
      <Group>
        <Row
          title="New subject"
          tone="accent"
          leading={<Glyph icon="add" ground="raised" />}
          mark={null}
          onPress={() => setAdding(true)}
        />
      </Group>
    </ChoiceDialog>
  );
}
