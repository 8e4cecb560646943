import { whenDue, type ReviewItem } from '@chalkpack/core/practice/review/queue';
import { spoken } from '@chalkpack/core/practice/spoken';
import { plural } from '@chalkpack/core/text/amounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/layout';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectReviewItems } from '../../state/practice/review';
import { useRemoveFromReview } from '../../tools/review/useRemoveFromReview';

const KINDS = {
  word: 'Starred word',
  answer: 'Saved answer',
  sum: 'Number fact',
  choice: 'Quiz question',
};

export function ReviewListScreen(): ReactNode {
  const navigation = useNavigation();
  const items = useAppSelector(selectReviewItems);
  const remove = useRemoveFromReview();
  const today = useNow(null);
  const when = (item: ReviewItem): string => `Due ${whenDue(item, today)}`;
  return (
    <Screen title="Review cards" subtitle={plural(items.length, 'card')} scroll={false}>
      <List
        items={items}
        keyOf={({ id }) => id}
        sections={{ keyOf: when, heading: (first) => <Section title={when(first)} /> }}
        row={({ id, card }) => (
          <Row
            title={card.prompt}
            detail={KINDS[card.kind]}
            after={
              <IconButton
                icon="remove-circle-outline"
                label={`Remove ${spoken(card.prompt)}`}
                onPress={() => remove(id)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            emoji="🌱"
            title="No cards to review"
            detail="Star a word, save an answer or play a game to add some."
            action={{ label: 'Play a game', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
