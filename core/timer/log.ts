import type { TimerSession } from '@chalkpack/schemas/records/study';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

/** The sessions whose focus ended in the `days` local days that start with `first`. */
export function loggedIn(
  sessions: readonly TimerSession[],
  first: Date,
  days: number,
): TimerSession[] {
  const from = startOfDay(first).toISOString();
  const until = startOfDay(addDays(first, days)).toISOString();
  return sessions.filter(({ completedAt: at }) => at !== null && at >= from && at < until);
}

export function focusMinutes(logged: readonly TimerSession[]): number {
  return logged.reduce((sum, { focusMin }) => sum + focusMin, 0);
}

/** "45 min", "2 h", "2 h 55 min". */
export function hoursAndMinutes(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}
