import { listUnits } from '@chalkpack/core/library/browse';
import { plural } from '@chalkpack/core/text/amounts';
import { SUBJECT_NAMES, type LibrarySubject } from '@chalkpack/schemas/school';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Segments } from '../../components/Segments';
import { useSetting } from '../../hooks/store';
import { usePackQuery } from '../../hooks/usePackQuery';
import { BAND_OPTIONS } from '../shared/BandPicker';
import { LibraryFrame, Unlisted } from './LibraryFrame';

export function ShelfScreen({ route }: StaticScreenProps<{ subject: LibrarySubject }>): ReactNode {
  const { subject } = route.params;
  const navigation = useNavigation();
  const reader = useSetting('gradeBand');
  const [grade, setGrade] = useState(reader);
  const query = usePackQuery([reader, subject, grade], (db) =>
    listUnits(db, { reader, subject, grade }),
  );
  return (
    <LibraryFrame title={SUBJECT_NAMES[subject]}>
      <List
        header={<Segments label="Grade" options={BAND_OPTIONS} value={grade} onChange={setGrade} />}
        items={query.data ?? []}
        keyOf={({ unit }) => unit}
        row={(unit) => (
          <Row
            title={unit.unit}
            detail={plural(unit.count, 'topic')}
            onPress={() => navigation.navigate('LibraryUnit', { unit })}
          />
        )}
        empty={
          <Unlisted query={query}>
            <EmptyState
              emoji="📚"
              title="Nothing for this grade"
              detail="Try the grade above or below."
            />
          </Unlisted>
        }
      />
    </LibraryFrame>
  );
}
