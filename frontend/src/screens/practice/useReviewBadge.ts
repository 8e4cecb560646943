import { dueOn } from '@chalkpack/core/practice/review/queue';
import { useSelectorInView } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectReviewItems } from '../../state/practice/review';

/** "8 to review", or nothing when none is due. */
export function useReviewBadge(): string | undefined {
  const today = useNow(null);
  const due = dueOn(useSelectorInView(selectReviewItems), today).length;
  return due > 0 ? `${due.toLocaleString('en-US')} to review` : undefined;
}
