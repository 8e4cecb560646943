import { plural } from '@chalkpack/core/text/amounts';
import { searchSayings } from '@chalkpack/core/words/sayings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/layout';
import { Text } from '../../components/Text';
import { usePackQuery } from '../../hooks/usePackQuery';
import { DictionaryEntry } from './DictionaryEntry';
import { IdiomRow } from './IdiomRow';
import { Pending } from './NeedsWords';

export function IdiomSearch({ text }: { text: string }): ReactNode {
  const navigation = useNavigation();
  const { data, error } = usePackQuery([text], (db) => searchSayings(db, text));
  if (!data) return <Pending error={error} />;
  if (data.entry) return <DictionaryEntry key={data.entry.word} entry={data.entry} />;
  if (data.idioms.length === 0) {
    return (
      <EmptyState
        emoji="🔎"
        title="No idiom found"
        detail="Try one main word of it, like “beans”, or what it means, like “secret”."
        action={{ label: 'Browse all idioms', onPress: () => navigation.navigate('Idioms', {}) }}
      />
    );
  }
  return (
    <>
      <Text role="status" size="small" tone="soft">
        {plural(data.idioms.length, 'idiom')} · Model-written
      </Text>
      <Group>
        {data.idioms.map((idiom) => (
          <IdiomRow key={idiom.id} idiom={idiom} />
        ))}
      </Group>
    </>
  );
}
