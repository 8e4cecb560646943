import { plural } from '@chalkpack/core/text/amounts';
import { browseIdioms, idiomOrder, type Idiom } from '@chalkpack/core/words/idioms';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Section } from '../../components/layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { usePackQuery } from '../../hooks/usePackQuery';
import { IdiomRow } from './IdiomRow';
import { NeedsWords, Pending } from './NeedsWords';

const PAGE = 60;

const initial = ({ phrase }: Idiom): string => idiomOrder(phrase).charAt(0);
const BY_LETTER = {
  keyOf: initial,
  heading: (first: Idiom): ReactNode => <Section title={initial(first)} />,
};

export function IdiomsScreen({ route }: StaticScreenProps<{ topic?: string }>): ReactNode {
  const { topic } = route.params;
  const [limit, setLimit] = useState(PAGE);
  const { data, error } = usePackQuery([topic, limit], (db) =>
    browseIdioms(db, topic?.toLowerCase() ?? null, limit),
  );
  return (
    <Screen
      title={topic ?? 'All idioms'}
      subtitle={data && `${plural(data.count, 'idiom')} · Model-written`}
      scroll={false}
    >
      <NeedsWords fill>
        <List
          items={data?.idioms ?? []}
          keyOf={({ phrase }) => phrase}
          row={(idiom) => <IdiomRow idiom={idiom} />}
          sections={topic ? undefined : BY_LETTER}
          empty={!data && <Pending error={error} />}
          onEndReached={() => data && setLimit(data.idioms.length + PAGE)}
        />
      </NeedsWords>
    </Screen>
  );
}
