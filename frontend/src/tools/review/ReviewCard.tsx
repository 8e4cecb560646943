import type { ReviewItem } from '@chalkpack/core/practice/review/queue';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import type { CardProps } from '../activity';
import { ChoiceCard } from '../parts/ChoiceCard';
import { SumCard } from '../parts/SumCard';
import { RecallCard } from './RecallCard';
import { useRemoveFromReview } from './useRemoveFromReview';

/** A missed question is asked as it was the first time. */
export function ReviewCard({ item: { id, card }, ...turn }: CardProps<ReviewItem>): ReactNode {
  const remove = useRemoveFromReview();
  function drop(): void {
    remove(id);
    turn.onNext();
  }
  return (
    <>
      {card.kind === 'sum' ? (
        <SumCard {...turn} item={card} />
      ) : card.kind === 'choice' ? (
        <ChoiceCard {...turn} item={card} />
      ) : (
        <RecallCard {...turn} item={card} />
      )}
      {turn.right === null && <Button kind="plain" label="Remove from review" onPress={drop} />}
    </>
  );
}
