import { useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { showToast } from '../../components/toast';
import { useAppDispatch } from '../../hooks/store';
import { deleteNotes, moveNotes } from '../../state/notes';
import { adoptStrayNotes } from '../../state/subjects';
import { SubjectPicker } from './SubjectPicker';

export interface NoteActions {
  askToMove: (ids: readonly string[], fromSubjectId: string) => void;
  deleteWithUndo: (ids: readonly string[]) => void;
  /** For the caller to draw. */
  dialog: ReactNode;
}

/** Moving and deleting, the same from a list as from the editor. */
export function useNoteActions(): NoteActions {
  const dispatch = useAppDispatch();
  const [moving, setMoving] = useState<{ ids: readonly string[]; from: string } | null>(null);
  return {
    askToMove: useLatestCallback((ids, from) => setMoving({ ids, from })),
    deleteWithUndo: useLatestCallback((ids) => {
      const undo = dispatch(deleteNotes(ids));
      showToast('Note deleted', {
        label: 'Undo',
        onPress() {
          undo();
          // Its subject may have been deleted since.
          dispatch(adoptStrayNotes());
        },
      });
    }),
    dialog: moving && (
      <SubjectPicker
        title="Move to which subject?"
        selectedId={moving.from}
        onClose={() => setMoving(null)}
        onPick={({ id, name }) => {
          if (id === moving.from) return;
          dispatch(moveNotes(moving.ids, id));
          showToast(`Moved to ${name}`);
        }}
      />
    ),
  };
}
