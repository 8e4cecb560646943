import type { TimerSession } from '@chalkpack/schemas/records/study';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { Alert } from '../planner/alerts';

export type TimerChoices = Pick<TimerSession, 'subjectId' | 'focusMin' | 'breakMin'>;

export const FIRST_CHOICES: TimerChoices = { subjectId: null, focusMin: 25, breakMin: 5 };

export function idleSession(id: string, choices: TimerChoices, now: Date): TimerSession {
  const blank = { completedAt: null, endsAt: null, leftMs: null };
  return { ...choices, ...blank, id, state: 'idle', startedAt: now.toISOString() };
}

/** The whole length of the period that the session is in. */
export function periodMs({ state, focusMin, breakMin }: TimerSession): number {
  return minutesToMilliseconds(state === 'break' ? breakMin : focusMin);
}

export function msLeft(session: TimerSession, now: Date): number {
  if (session.state === 'done') return 0;
  if (session.endsAt === null) return session.leftMs ?? periodMs(session);
  return Math.max(0, Math.min(periodMs(session), Date.parse(session.endsAt) - now.getTime()));
}

/** The session as the clock says it must be by now; the same object when nothing has changed. */
export function settled(session: TimerSession, now: Date): TimerSession {
  const { state, endsAt, breakMin } = session;
  if (endsAt === null) return session;
  const left = msLeft(session, now);
  if (left > 0) {
    // These differ only once the clock was set back, which must not stretch the period.
    const end = after(now, left);
    return end < endsAt ? { ...session, endsAt: end } : session;
  }
  if (state === 'break') return finished(session);
  const breakEnd = after(endsAt, minutesToMilliseconds(breakMin));
  return settled({ ...session, state: 'break', completedAt: endsAt, endsAt: breakEnd }, now);
}

/** Starts an idle session, or resumes a paused one. */
export function running(session: TimerSession, now: Date): TimerSession {
  if (session.state !== 'idle' && session.state !== 'paused') return session;
  const startedAt = session.state === 'idle' ? now.toISOString() : session.startedAt;
  const endsAt = after(now, msLeft(session, now));
  return { ...session, state: 'running', startedAt, endsAt, leftMs: null };
}

export function paused(session: TimerSession, now: Date): TimerSession {
  if (session.state !== 'running') return session;
  return { ...session, state: 'paused', endsAt: null, leftMs: msLeft(session, now) };
}

export function finished(session: TimerSession): TimerSession {
  return { ...session, state: 'done', endsAt: null };
}

/** Whether stopping now would throw away focus time that is not logged yet. */
export function isMidFocus(session: TimerSession | undefined): boolean {
  return session?.state === 'running' || session?.state === 'paused';
}

export function timerAlerts({ id, completedAt, endsAt, breakMin }: TimerSession): Alert[] {
  const focusEnd = completedAt ?? endsAt;
  if (focusEnd === null) return [];
  const breakEnd = addMilliseconds(focusEnd, minutesToMilliseconds(breakMin));
  return [
    { id, at: new Date(focusEnd), title: 'Focus time is up', body: 'Well done. Take a break.' },
    { id, at: breakEnd, title: 'Your break is over', body: 'Ready for another round?' },
  ];
}

/** "18:24". Rounds up, so that 0:00 shows only once time is up. */
export function clockFace(ms: number): string {
  const seconds = Math.ceil(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function after(moment: Date | string, ms: number): string {
  return addMilliseconds(moment, ms).toISOString();
}
