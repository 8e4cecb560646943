import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** The calendar date that a moment falls on where the phone is. */
export function dayOf(moment: Date): string {
  return formatISO(moment, { representation: 'date' });
}

/** "Fri, Jan 8, 2027". */
export function dayLabel(day: string): string {
  return format(parseISO(day), 'EEE, MMM d, yyyy');
}

/** "Jan 8, 2027, 9:05 am". */
export function momentLabel(instant: string): string {
  return format(parseISO(instant), 'MMM d, yyyy, h:mm aaa');
}

function nearDay(day: Date, now: Date): string | undefined {
  return ['Yesterday', 'Today', 'Tomorrow'][differenceInCalendarDays(day, now) + 1];
}

export function shortDate(day: Date, now: Date): string {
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
