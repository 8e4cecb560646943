import type { ReactNode } from 'react';
import { ChoiceChip } from '../../components/ChoiceChip';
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
  return (
    <ChoiceChip
      label="Subject"
      title="Choose a subject"
      options={[
        { value: null, label: none },
        ...subjects.map(({ id, name, libraryKey }) => ({
          value: id,
          label: name,
          leading: <SubjectGlyph subject={libraryKey} />,
        })),
      ]}
      value={subjectId}
      onChange={onChange}
    />
  );
}
