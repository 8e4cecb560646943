import type { PlannerItem } from '@chalkpack/schemas/records/study';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { clockTime, dayInWords, shortDate } from '../text/days';
import { momentOf } from './times';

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
