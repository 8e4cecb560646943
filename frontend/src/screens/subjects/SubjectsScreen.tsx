import { prepareSearch, searchNotes } from '@chalkpack/core/notes/search';
import { plural } from '@chalkpack/core/text/amounts';
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/TextField';
import { useAppSelector, useSelectorInView } from '../../hooks/store';
import type { AppState } from '../../state/store';
import { NoteList } from './NoteList';
import { SubjectList } from './SubjectList';
import { SubjectNameDialog } from './SubjectNameDialog';

export function SubjectsScreen(): ReactNode {
  const totals = useAppSelector(
    ({ records: { subjects, notes } }) =>
      `${plural(subjects.length, 'subject')} · ${plural(notes.length, 'note')}`,
  );
  const store = useStore<AppState>();
  const [adding, setAdding] = useState(false);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const add = useLatestCallback(() => setAdding(true));
  return (
    <Screen
      kind="tab"
      title="Subjects"
      subtitle={totals}
      scroll={false}
      add={query ? undefined : { label: 'Add subject', onPress: add }}
    >
      <SearchField
        label="Search your notes"
        value={typed}
        onChangeText={setTyped}
        onFocus={() => void prepareSearch(store.getState().records.notes)}
      />
      {query ? <Matches query={query} /> : <SubjectList onAdd={add} />}
      {adding && <SubjectNameDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}

const Matches = memo(function Matches({ query }: { query: string }): ReactNode {
  const notes = useSelectorInView((state) => state.records.notes);
  const found = useMemo(() => searchNotes(notes, query), [notes, query]);
  return (
    <NoteList
      notes={found}
      query={query}
      header={found.length > 0 && <Section title={`${plural(found.length, 'note')} found`} />}
      empty={
        <EmptyState
          emoji="🔍"
          title="No notes found"
          detail="Check the spelling, or try fewer words."
        />
      }
    />
  );
});
