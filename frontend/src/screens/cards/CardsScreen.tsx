import { passesFilter, type CardFilter } from '@chalkpack/core/share/cards';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Section, Wrap } from '../../components/layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Tile, Tiles } from '../../components/Tile';
import { useAppSelector } from '../../hooks/store';
import { selectFriends, selectMyCard } from '../../state/cards';
import { CardFace } from './CardFace';
import { FriendFilters } from './FriendFilters';
import { FriendRow } from './FriendRow';

const EVERYONE: CardFilter = { grade: null, subject: null };

export function CardsScreen(): ReactNode {
  const navigation = useNavigation();
  const friends = useAppSelector(selectFriends);
  const [filter, setFilter] = useState(EVERYONE);
  const scan = {
    label: 'Scan a friend',
    onPress() {
      // A filter could hide the new card.
      setFilter(EVERYONE);
      navigation.navigate('Scan', { mode: 'code' });
    },
  };
  const hasFriends = friends.length > 0;

  return (
    <Screen
      title="Cards"
      scroll={false}
      footer={hasFriends && <Button icon="scan-outline" {...scan} />}
    >
      <List
        items={friends.filter((card) => passesFilter(card, filter))}
        keyOf={({ id }) => id}
        row={(card) => <FriendRow card={card} />}
        header={
          <>
            <MyCardSummary />
            <Section title="Friends">
              {hasFriends && (
                <FriendFilters friends={friends} filter={filter} onChange={setFilter} />
              )}
            </Section>
          </>
        }
        empty={
          hasFriends ? (
            <EmptyState
              emoji="🔍"
              title="No friends match"
              detail="Try another grade or subject."
              action={{ label: 'Show everyone', onPress: () => setFilter(EVERYONE) }}
            />
          ) : (
            <EmptyState
              emoji="🤝"
              title="No friends’ cards yet"
              detail="Scan the code on a friend’s phone. You need no internet."
              action={scan}
            />
          )
        }
      />
    </Screen>
  );
}

function MyCardSummary(): ReactNode {
  const { navigate } = useNavigation();
  const card = useAppSelector(selectMyCard);
  const edit = (): void => navigate('CardEditor');
  if (!card) {
    return (
      <Tiles>
        <Tile
          emoji="🎨"
          ground="lilac"
          title="Make My Card"
          detail="Pick a nickname and a color, then swap with friends."
          onPress={edit}
        />
      </Tiles>
    );
  }
  return (
    <>
      <CardFace card={card} />
      <Wrap>
        <Button
          grow
          kind="tonal"
          icon="qr-code-outline"
          label="Show QR"
          onPress={() => navigate('MyCard')}
        />
        <Button grow kind="tonal" icon="create-outline" label="Edit My Card" onPress={edit} />
      </Wrap>
    </>
  );
}
