import {
  finished,
  FIRST_CHOICES,
  idleSession,
  paused,
  running,
  settled,
  type TimerChoices,
} from '@chalkpack/core/timer/session';
import {
  FOCUS_MINUTES,
  type PlannerItem,
  type TimerSession,
} from '@chalkpack/schemas/records/study';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { commit, put } from './records';
import type { AppState, Thunk } from './store';

/** The last session is the timer itself, and those before it are its log. */
export function selectTimer(state: AppState): TimerSession | undefined {
  return state.records.timerSessions.at(-1);
}

type Step = (session: TimerSession, now: Date, next: TimerSession) => TimerSession | TimerSession[];

/** Catches up with the clock, then takes a step. `next` is a new idle session, set up the same. */
function advance(step: Step): Thunk {
  return (dispatch, getState, { services }) => {
    const now = services.now();
    const stored = selectTimer(getState());
    const next = idleSession(services.newId(), stored ?? FIRST_CHOICES, now);
    const result = step(stored ? settled(stored, now) : next, now, next);
    if (result !== stored) dispatch(commit(put('timerSessions', result)));
  };
}

export function settleTimer(): Thunk {
  return advance((session) => session);
}

export function setUpTimer(choices: Partial<TimerChoices>): Thunk {
  return advance((session, _now, next) => ({
    ...(session.state === 'done' ? next : session),
    ...choices,
  }));
}

export function startTimer(): Thunk {
  return advance((session, now, next) => running(session.state === 'done' ? next : session, now));
}

export function pauseTimer(): Thunk {
  return advance(paused);
}

/** A focus period that has ended stays in the log. */
export function resetTimer(): Thunk {
  return advance((session, _now, next) =>
    session.completedAt === null ? { ...next, id: session.id } : [finished(session), next],
  );
}

/** Starts afresh on a study block's subject, for as much of its length as the timer allows. */
export function startBlock({ subjectId, start, end }: PlannerItem): Thunk {
  return (dispatch) => {
    const length = differenceInMinutes(end!, start!);
    const focusMin = Math.min(FOCUS_MINUTES.max, Math.max(FOCUS_MINUTES.min, length));
    dispatch(resetTimer());
    dispatch(setUpTimer({ subjectId, focusMin }));
    dispatch(startTimer());
  };
}
