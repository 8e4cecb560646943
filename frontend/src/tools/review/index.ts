import { dealReview, type ReviewItem } from '@chalkpack/core/practice/review/queue';
import { gradeReview, selectReviewItems } from '../../state/practice/review';
import { defineActivity } from '../activity';
import { ReviewCard } from './ReviewCard';

export const review = defineActivity<null, ReviewItem>({
  title: 'Review',
  emoji: '🌱',
  ground: 'sky',
  detail: () =>
    'Words you star, answers you save and questions you miss come back here, just before you would forget them.',
  repeatsMisses: true,
  options: null,
  Card: ReviewCard,
  deal: ({ state, now, random }) => dealReview(selectReviewItems(state), now, random),
  recap: ({ card }) => (card.kind === 'word' ? { ...card, word: card.prompt } : card),
  // A second try comes moments after the answer was shown, so it says nothing about memory.
  keep:
    ({ item, right, secondTry }) =>
    (dispatch) => {
      if (!secondTry) dispatch(gradeReview(item.id, right));
    },
});
