import { listPassages, type Unit } from '@chalkpack/core/library/browse';
import { headline } from '@chalkpack/core/text/cut';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { useSetting } from '../../hooks/store';
import { usePackQuery } from '../../hooks/usePackQuery';
import { LibraryFrame, PAGE_SIZE, Unlisted } from './LibraryFrame';
import { shelfName } from './shelfName';

export function UnitScreen({ route }: StaticScreenProps<{ unit: Unit }>): ReactNode {
  const { unit } = route.params;
  const navigation = useNavigation();
  const reader = useSetting('gradeBand');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = usePackQuery([unit, reader, limit], (db) =>
    listPassages(db, { ...unit, reader }, { offset: 0, limit }),
  );
  return (
    <LibraryFrame title={unit.unit} subtitle={shelfName(unit)}>
      <List
        items={query.data ?? []}
        keyOf={({ id }) => id}
        onEndReached={() => query.data?.length === limit && setLimit(limit * 2)}
        row={({ id, title, questions, text }) => (
          <Row
            title={title}
            detail={questions[0] ?? headline(text, 70)}
            onPress={() => navigation.navigate('Passage', { id })}
          />
        )}
        empty={<Unlisted query={query} />}
      />
    </LibraryFrame>
  );
}
