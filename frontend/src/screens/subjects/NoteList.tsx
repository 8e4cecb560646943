import type { Note } from '@chalkpack/schemas/records/notes';
import type { ReactNode } from 'react';
import { List } from '../../components/List';
import { SwipeGroup } from '../../components/SwipeRow';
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
  const { dialog, ...actions } = useNoteActions();
  return (
    <SwipeGroup>
      <List
        inView={7}
        items={notes}
        keyOf={({ id }) => id}
        header={header}
        empty={empty}
        row={(note) => <NoteRow note={note} query={query} {...actions} />}
      />
      {dialog}
    </SwipeGroup>
  );
}
