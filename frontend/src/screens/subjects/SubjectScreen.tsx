import { newestFirst } from '@chalkpack/core/notes/search';
import type { Note } from '@chalkpack/schemas/records/notes';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useRecord, useSelectorInView } from '../../hooks/store';
import { NoteList } from './NoteList';
import { SubjectDialogs, type SubjectStep } from './SubjectDialogs';
import { SubjectGone } from './SubjectGone';

const IMPORTED: readonly Note['source'][] = ['scan', 'import', 'qr'];

export function SubjectScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const navigation = useNavigation();
  const subject = useRecord('subjects', id);
  const everyNote = useSelectorInView((state) => state.records.notes);
  const notes = useMemo(() => {
    const all = newestFirst(everyNote.filter(({ subjectId }) => subjectId === id));
    return { all, imported: all.filter(({ source }) => IMPORTED.includes(source)) };
  }, [everyNote, id]);
  const [view, setView] = useState<keyof typeof notes>('all');
  const [step, setStep] = useState<SubjectStep | null>(null);
  const write = (): void => navigation.navigate('Note', { subjectId: id });

  if (!subject) return <SubjectGone />;
  return (
    <Screen
      title={subject.name}
      scroll={false}
      add={{ label: 'New note', onPress: write }}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${subject.name}`}
          onPress={() => setStep('menu')}
        />
      }
    >
      <NoteList
        notes={notes[view]}
        header={
          <Segments
            label="Show"
            value={view}
            onChange={setView}
            options={[
              { value: 'all', label: `All notes ${notes.all.length}` },
              { value: 'imported', label: `Imported ${notes.imported.length}` },
            ]}
          />
        }
        empty={
          view === 'all' ? (
            <EmptyState
              emoji="📝"
              title="No notes yet"
              detail="Write down what you want to remember."
              action={{ label: 'Write a note', onPress: write }}
            />
          ) : (
            <EmptyState
              emoji="📥"
              title="Nothing imported"
              detail="Scans, files and shared notes that you save here will be in this list."
              action={{ label: 'Scan or import', onPress: () => navigation.navigate('Scan') }}
            />
          )
        }
      />
      {step && (
        <SubjectDialogs
          subject={subject}
          step={step}
          onStep={setStep}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
