import { matchAlerts } from '@chalkpack/core/planner/alerts';
import { reminderAlert } from '@chalkpack/core/planner/reminders';
import { timerAlerts } from '@chalkpack/core/timer/session';
import pLimit from 'p-limit';
import type { Thunk } from './store';
import { selectTimer } from './timer';

const oneAtATime = pLimit(1);

/**
 * Alerts are worked out from the records, so nothing that changes a record has to remember them.
 * A failure is mended by the next call.
 */
export function syncAlerts(): Thunk<Promise<void>> {
  return (_dispatch, getState, { services }) =>
    oneAtATime(() => {
      const timer = selectTimer(getState());
      const { plannerItems } = getState().records;
      const reminders = plannerItems.flatMap((item) => reminderAlert(item) ?? []);
      const wanted = [...(timer ? timerAlerts(timer) : []), ...reminders];
      return matchAlerts(services.alerts, wanted, services.now());
    }).catch(() => {});
}
