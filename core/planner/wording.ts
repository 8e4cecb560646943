import type { PlannerItem } from '@chalkpack/schemas/records/study';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { momentOf } from './times';

function nearDay(day: Date, now: Date): string | undefined {
  return ['Yesterday', 'Today', 'Tomorrow'][differenceInCalendarDays(day, now) + 1];
}

function shortDate(day: Date, now: Date): string {
  return format(day, isSameYear(day, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** "Today", "Monday, Jan 11". */
export function dayHeading(day: Date, now: Date): string {
  return nearDay(day, now) ?? `${format(day, 'EEEE')}, ${shortDate(day, now)}`;
}

/** For the middle of a line: "yesterday", "Jan 11". */
export function dayInWords(day: Date, now: Date): string {
  return nearDay(day, now)?.toLowerCase() ?? shortDate(day, now);
}

export function clockTime(moment: Date | string): string {
  return format(moment, 'h:mm aaa');
}

/** "due 8:00 pm", "4:00–4:30 pm". Given the day that it is read on, it names the item's day too. */
export function whenInWords(item: PlannerItem, readOn?: Date): string {
  const moment = momentOf(item);
  if (moment === null) return '';
  const time = item.end === null ? item.due && clockTime(moment) : span(moment, new Date(item.end));
  const words = [readOn && dayInWords(moment, readOn), time].filter(Boolean).join(', ');
  return item.kind === 'task' && words !== '' ? `due ${words}` : words;
}

function span(start: Date, end: Date): string {
  if (!isSameDay(start, end)) {
    return `${clockTime(start)} to ${shortDate(end, start)}, ${clockTime(end)}`;
  }
  const sameHalf = format(start, 'a') === format(end, 'a');
  return `${sameHalf ? format(start, 'h:mm') : clockTime(start)}–${clockTime(end)}`;
}
