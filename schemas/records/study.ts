import { z } from 'zod';
import { requiredText } from '../text';
import { calendarDate, id, instant } from './fields';

export const PLANNER_TITLE_LIMIT = 100;
export const FOCUS_MINUTES = { min: 5, max: 60 };
export const BREAK_MINUTES = { min: 1, max: 30 };

const reminder = z.enum(['onTime', 'tenMinutes', 'hour', 'dayBefore']);
export type Reminder = z.infer<typeof reminder>;

export const plannerItem = z
  .object({
    id,
    subjectId: id.nullable(),
    kind: z.enum(['task', 'block']),
    title: requiredText(PLANNER_TITLE_LIMIT, 'Say what you need to do.'),
    /** A task is due at a moment, on a whole day, or has no date. */
    due: instant.nullable(),
    dueDay: calendarDate.nullable(),
    start: instant.nullable(),
    end: instant.nullable(),
    done: z.boolean(),
    reminder: reminder.nullable(),
  })
  .refine(({ kind, start, end }) => kind === 'task' || (!!start && !!end && start < end), {
    path: ['end'],
    error: 'The end must come after the start. Pick a later time or day.',
  });
export type PlannerItem = z.infer<typeof plannerItem>;

const timerSession = z.object({
  id,
  subjectId: id.nullable(),
  focusMin: z.int().min(FOCUS_MINUTES.min).max(FOCUS_MINUTES.max),
  breakMin: z.int().min(BREAK_MINUTES.min).max(BREAK_MINUTES.max),
  state: z.enum(['idle', 'running', 'paused', 'break', 'done']),
  startedAt: instant,
  /** When its focus period ended. Only a session that has this counts as `focusMin` of focus. */
  completedAt: instant.nullable(),
  /** While the clock runs: when the focus or the break ends. */
  endsAt: instant.nullable(),
  /** While paused: the focus time left. */
  leftMs: z.int().nonnegative().nullable(),
});
export type TimerSession = z.infer<typeof timerSession>;

export const studyCollections = { plannerItems: plannerItem, timerSessions: timerSession };
