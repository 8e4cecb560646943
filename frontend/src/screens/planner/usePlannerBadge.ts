import { agenda } from '@chalkpack/core/planner/agenda';
import { dayOf } from '@chalkpack/core/text/days';
import { useSelectorInView } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';

/** What needs doing first: "2 overdue", or else "3 today". */
export function usePlannerBadge(): string | undefined {
  const now = useNow(60_000);
  const open = useSelectorInView((state) => state.records.plannerItems).filter(({ done }) => !done);
  const entries = agenda(open, now);
  const overdue = entries.filter(({ group }) => group === 'overdue').length;
  if (overdue > 0) return `${overdue} overdue`;
  const today = dayOf(now);
  const due = entries.filter(({ group }) => group === today).length;
  return due > 0 ? `${due} today` : undefined;
}
