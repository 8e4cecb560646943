import { searchFormulas } from '@chalkpack/core/math/formulas/catalog';
import { formulaLine } from '@chalkpack/core/math/formulas/formula';
import { toText } from '@chalkpack/core/math/print/typeset';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Section } from '../../../components/layout';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/TextField';

export function FormulasScreen(): ReactNode {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  return (
    <Screen title="Formulas" scroll={false}>
      <SearchField label="Search formulas" value={query} onChangeText={setQuery} />
      <List
        inView={10}
        items={searchFormulas(query)}
        keyOf={({ id }) => id}
        sections={
          query.trim() === ''
            ? { keyOf: ({ topic }) => topic, heading: ({ topic }) => <Section title={topic} /> }
            : undefined
        }
        row={(formula) => (
          <Row
            title={formula.name}
            detail={toText(formulaLine(formula))}
            onPress={() => navigation.navigate('Formula', { id: formula.id })}
          />
        )}
        empty={
          <EmptyState
            emoji="📐"
            title="No formula found"
            detail="Try one word, such as circle, speed or money."
            action={{ label: 'Show all formulas', onPress: () => setQuery('') }}
          />
        }
      />
    </Screen>
  );
}
