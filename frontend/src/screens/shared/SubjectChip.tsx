import { useState, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { ChoiceDialog } from '../../components/Dialog';
import { useAppSelector } from '../../hooks/store';
import { selectSubjects } from '../../state/subjects';
import { SubjectGlyph } from './SubjectGlyph';

interface Props {
  subjectId: string | null;
  /** What choosing no subject is called here. */
  none: string;
  onChange: (subjectId: string | null) => void;
}

/** Shows an optional subject, and opens the list to choose another. */
export function SubjectChip({ subjectId, none, onChange }: Props): ReactNode {
  const subjects = useAppSelector(selectSubjects);
  const [open, setOpen] = useState(false);
  const chosen = subjects.find(({ id }) => id === subjectId);
  const label = chosen?.name ?? none;
  return (
    <>
      <Chip
        label={label}
        aria-label={`Subject: ${label}`}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          title="Choose a subject"
          onClose={() => setOpen(false)}
          choices={[
            { title: none, selected: !chosen, onPress: () => onChange(null) },
            ...subjects.map((subject) => ({
              title: subject.name,
              leading: <SubjectGlyph subject={subject.libraryKey} />,
              selected: subject === chosen,
              onPress: () => onChange(subject.id),
            })),
          ]}
        />
      )}
    </>
  );
}
