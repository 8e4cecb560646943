import type { Note } from '@chalkpack/schemas/records/notes';
import type { ReactNode } from 'react';
import { List } from '../../components/List';
import { SwipeGroup, SwipeRow } from '../../components/SwipeRow';
import { NoteRow } from './NoteRow';
import { useNoteActions } from './useNoteActions';

interface Props {
  notes: readonly Note[];
  /** The search that found them. */
  query?: string;
  header: ReactNode;
  empty: ReactNode;
}

export function NoteList({ notes, query, header, empty }: Props): ReactNode {
  const { askToMove, deleteWithUndo, dialog } = useNoteActions();
  return (
    <SwipeGroup>
      <List
        items={notes}
        keyOf={({ id }) => id}
        header={header}
        empty={empty}
        row={(note) => (
          <SwipeRow
            action={{
              label: 'Move',
              icon: 'folder-open-outline',
              onPress: () => askToMove([note.id], note.subjectId),
            }}
            onDelete={() => deleteWithUndo([note.id])}
          >
            <NoteRow note={note} query={query} />
          </SwipeRow>
        )}
      />
      {dialog}
    </SwipeGroup>
  );
}
