import type { ChoiceQuestion } from '@chalkpack/schemas/records/practice';
import { queueMiss } from '../../state/practice/review';
import type { Activity } from '../activity';
import { ChoiceCard } from './ChoiceCard';

/** What the multiple-choice games share. A missed question goes to review. */
export const CHOICE_GAME = {
  needsPack: true,
  byBand: true,
  Card: ChoiceCard,
  recap: (question) => question,
  keep:
    ({ item, right }) =>
    (dispatch) => {
      if (!right) dispatch(queueMiss(item));
    },
} satisfies Partial<Activity<unknown, ChoiceQuestion>>;
