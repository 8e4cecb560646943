import { searchLibrary, type Highlighted, type SearchHit } from '@chalkpack/core/library/search';
import { useNavigation } from '@react-navigation/native';
import { Fragment, memo, useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useSetting } from '../../hooks/store';
import { usePackQuery } from '../../hooks/usePackQuery';
import { useLook } from '../../theme/theme';
import { PAGE_SIZE, Unlisted } from './LibraryFrame';
import { shelfName } from './shelfName';

export const SearchResults = memo(function SearchResults({ words }: { words: string }): ReactNode {
  const navigation = useNavigation();
  const reader = useSetting('gradeBand');
  const [more, setMore] = useState({ words, limit: PAGE_SIZE });
  const limit = more.words === words ? more.limit : PAGE_SIZE;
  const query = usePackQuery([words, reader, limit], (db) =>
    searchLibrary(db, words, { reader }, { offset: 0, limit }),
  );
  const hits = query.data ?? [];
  return (
    <List
      inView={6}
      items={hits}
      keyOf={({ passage }) => passage.id}
      onEndReached={() => hits.length === limit && setMore({ words, limit: limit + PAGE_SIZE })}
      row={(hit) => <HitRow {...hit} />}
      empty={
        <Unlisted query={query}>
          <EmptyState
            emoji="🔎"
            title="Nothing matches"
            detail="Check the spelling, or try fewer words."
            action={{
              label: 'Ask it as a question',
              onPress: () => navigation.navigate('Ask', { question: words }),
            }}
          />
        </Unlisted>
      }
    />
  );
});

const HitRow = memo(function HitRow({ passage, title, excerpt }: SearchHit): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      title={<Matches {...title} />}
      detail={
        <>
          <Text size="label" bold>
            {shelfName(passage)}
            {'\n'}
          </Text>
          <Matches {...excerpt} />
        </>
      }
      detailLines={4}
      onPress={() => navigation.navigate('Passage', { id: passage.id })}
    />
  );
});

function Matches({ text, ranges }: Highlighted): ReactNode {
  const backgroundColor = useLook().colors.peach;
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end, start)}
          <Text bold tone="text" style={{ backgroundColor }}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </>
  );
}
