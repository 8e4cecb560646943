import { countPassages } from '@chalkpack/core/library/browse';
import { plural } from '@chalkpack/core/text/amounts';
import { LIBRARY_SUBJECTS, SUBJECT_NAMES, type LibrarySubject } from '@chalkpack/schemas/school';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import { useSetting } from '../../hooks/store';
import { usePackQuery } from '../../hooks/usePackQuery';
import { SubjectGlyph } from '../shared/SubjectGlyph';
import { LibraryFrame } from './LibraryFrame';
import { SearchResults } from './SearchResults';

export function LibraryScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const words = useDeferredValue(typed.trim());
  return (
    <LibraryFrame title="Library">
      <SearchField label="Search the library" value={typed} onChangeText={setTyped} />
      {words === '' ? <Subjects /> : <SearchResults words={words} />}
    </LibraryFrame>
  );
}

const Subjects = memo(function Subjects(): ReactNode {
  const navigation = useNavigation();
  const reader = useSetting('gradeBand');
  const { data } = usePackQuery([reader], (db) => countPassages(db, { reader }));
  const total = (subject: LibrarySubject): string | undefined =>
    data &&
    plural(
      data.reduce((sum, shelf) => sum + (shelf.subject === subject ? shelf.count : 0), 0),
      'topic',
    );
  return (
    <List
      items={LIBRARY_SUBJECTS}
      keyOf={(subject) => subject}
      row={(subject) => (
        <Row
          title={SUBJECT_NAMES[subject]}
          detail={total(subject) ?? 'Every grade'}
          leading={<SubjectGlyph subject={subject} />}
          onPress={() => navigation.navigate('LibraryShelf', { subject })}
        />
      )}
      footer={
        <Text size="small" tone="soft" center>
          Chalkpack’s own lessons are model-written: an AI wrote them. Each topic shows its source.
        </Text>
      }
    />
  );
});
