import { dueOn } from '@chalkpack/core/practice/review/queue';
import { useDeferredValue } from 'react';
import { useSelectorInView } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectReviewItems } from '../../state/practice/review';

/** "8 to review", or nothing when none is due. */
export function useReviewBadge(): string | undefined {
  const today = useNow(null);
  // The screen is drawn first, since the count needs the whole queue.
  const isDrawn = useDeferredValue(true, false);
  const items = useSelectorInView((state) => (isDrawn ? selectReviewItems(state) : null));
  const due = dueOn(items ?? [], today).length;
  return due > 0 ? `${due.toLocaleString('en-US')} to review` : undefined;
}
