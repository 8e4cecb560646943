import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The calendar date that a moment falls on where the phone is. */
export function dayOf(moment: Date): string {
  return format(moment, 'yyyy-MM-dd');
}

/** "Fri, Jan 8, 2027". */
export function dayLabel(day: string): string {
  return format(parseISO(day), 'EEE, MMM d, yyyy');
}

/** "Jan 8, 2027, 9:05 am". */
export function momentLabel(instant: string): string {
  return format(parseISO(instant), 'MMM d, yyyy, h:mm aaa');
}
