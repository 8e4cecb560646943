import type { PlannerItem } from '@chalkpack/schemas/records/study';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { dayOf } from '../text/days';

const AFTER_SCHOOL_HOUR = 16;
const HALF_HOUR_MS = 30 * 60_000;
const NO_TIMES = { due: null, dueDay: null, start: null, end: null };

/** Where an item sits on the calendar. A whole day counts from its midnight, wherever we are. */
export function momentOf({ start, due, dueDay }: PlannerItem): Date | null {
  const moment = start ?? due ?? (dueDay && `${dueDay}T00:00:00`);
  return moment === null ? null : new Date(moment);
}

export function afterSchool(day: Date): Date {
  return setHours(day, AFTER_SCHOOL_HOUR);
}

export function isPast({ end, due, dueDay }: PlannerItem, now: Date): boolean {
  const deadline = end ?? due;
  return deadline === null ? dueDay !== null && dueDay < dayOf(now) : new Date(deadline) < now;
}

export function newTask(id: string, now: Date): PlannerItem {
  const blank = { title: '', subjectId: null, done: false, reminder: null };
  return { id, kind: 'task', ...blank, ...NO_TIMES, dueDay: dayOf(now) };
}

/** The ways in which an item can be placed in time. All but `block` are tasks. */
export type Timing = 'none' | 'day' | 'time' | 'block';

export function timingOf({ kind, due, dueDay }: PlannerItem): Timing {
  if (kind === 'block') return 'block';
  if (due !== null) return 'time';
  return dueDay === null ? 'none' : 'day';
}

/** The item placed another way, keeping as much of its day, time and reminder as still applies. */
export function withTiming(item: PlannerItem, timing: Timing, now: Date): PlannerItem {
  if (timing === timingOf(item)) return item;
  const task: PlannerItem = { ...item, ...NO_TIMES, kind: 'task' };
  const time = likelyTime(item, now);
  switch (timing) {
    case 'none':
      return { ...task, reminder: null };
    case 'day': {
      const reminder = item.reminder && (item.reminder === 'dayBefore' ? 'dayBefore' : 'onTime');
      return { ...task, dueDay: dayOf(momentOf(item) ?? now), reminder };
    }
    case 'time':
      return { ...task, due: time };
    case 'block':
      return { ...task, kind: 'block', start: time, end: addMinutes(time, 30).toISOString() };
  }
}

/** Moves a block, keeping its length. */
export function startingAt(block: PlannerItem, start: Date): PlannerItem {
  const length = differenceInMilliseconds(block.end!, block.start!);
  // An end that was set before the start stays put, so that moving the start can mend it.
  const end = length > 0 ? addMilliseconds(start, length).toISOString() : block.end;
  return { ...block, start: start.toISOString(), end };
}

/** Its own time if it has one; else after school on its day, or the next half hour if later. */
function likelyTime({ start, due, dueDay }: PlannerItem, now: Date): string {
  const soon = (Math.floor(now.getTime() / HALF_HOUR_MS) + 1) * HALF_HOUR_MS;
  const usual = afterSchool(parseISO(dueDay ?? dayOf(now)));
  const time = dayOf(usual) === dayOf(now) ? max([usual, soon]) : usual;
  return start ?? due ?? time.toISOString();
}
