import type { PlannerItem, Reminder } from '@chalkpack/schemas/records/study';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import type { Alert } from './alerts';
import { afterSchool, momentOf, timingOf } from './times';
import { whenInWords } from './wording';

interface ReminderChoice {
  value: Reminder;
  label: string;
  before: (moment: Date) => Date;
}

const FOR_A_TIME: ReminderChoice[] = [
  { value: 'onTime', label: 'At that time', before: (moment) => moment },
  { value: 'tenMinutes', label: '10 minutes before', before: (moment) => subMinutes(moment, 10) },
  { value: 'hour', label: '1 hour before', before: (moment) => subMinutes(moment, 60) },
  { value: 'dayBefore', label: '1 day before', before: (moment) => subDays(moment, 1) },
];

const FOR_A_DAY: ReminderChoice[] = [
  { value: 'onTime', label: 'That day, 7 am', before: (day) => setHours(day, 7) },
  { value: 'dayBefore', label: 'Day before, 4 pm', before: (day) => afterSchool(subDays(day, 1)) },
];

export function reminderChoices(item: PlannerItem): ReminderChoice[] {
  return { none: [], day: FOR_A_DAY, time: FOR_A_TIME, block: FOR_A_TIME }[timingOf(item)];
}

export function reminderAlert(item: PlannerItem): Alert | null {
  const choice = reminderChoices(item).find(({ value }) => value === item.reminder);
  if (!choice || item.done) return null;
  const at = choice.before(momentOf(item)!);
  const body = `${item.kind === 'task' ? 'Task' : 'Study block'} ${whenInWords(item, at)}`;
  return { id: item.id, at, title: item.title, body };
}
