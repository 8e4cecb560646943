import { plural } from '@chalkpack/core/text/amounts';
import { splitText } from '@chalkpack/core/text/cut';
import { NOTE_BODY_LIMIT, type Note, type Subject } from '@chalkpack/schemas/records/notes';
import { useMemo, type ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast';
import { useAppDispatch } from '../../hooks/store';
import { saveAsNotes, type NoteDraft } from '../../state/notes';
import { SubjectPicker } from '../subjects/SubjectPicker';

interface Props {
  draft: NoteDraft;
  onClose: () => void;
  /** Whatever this commits at once reaches the disk together with the notes. */
  onSaved?: (notes: Note[]) => void;
}

/** Asks which subject a text belongs in, and saves it there. */
export function SaveToSubject({ draft, onClose, onSaved }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const count = useMemo(() => splitText(draft.body, NOTE_BODY_LIMIT).length, [draft.body]);

  function save(subject: Subject): void {
    const notes = dispatch(saveAsNotes(subject.id, draft));
    onSaved?.(notes);
    showToast(`Saved to ${subject.name}`);
  }

  return (
    <SubjectPicker title="Save to which subject?" onClose={onClose} onPick={save}>
      {count > 1 && (
        <Notice
          message={`This is too long for one note, so it will be ${plural(count, 'note')}.`}
        />
      )}
    </SubjectPicker>
  );
}
