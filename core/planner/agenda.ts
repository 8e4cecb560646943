import type { PlannerItem } from '@chalkpack/schemas/records/study';
import { max } from 'date-fns/max';
import { dayOf } from '../text/days';
import { isPast, momentOf } from './times';

export interface AgendaEntry {
  item: PlannerItem;
  /** `overdue`, `undated`, or a calendar date. */
  group: string;
}

/** Overdue work first, then each day in turn, then work with no date. */
export function agenda(items: readonly PlannerItem[], now: Date): AgendaEntry[] {
  const entries = dated(items).map(({ item, moment }) => ({
    item,
    // A block that began before midnight and still runs belongs to today.
    group: isPast(item, now) ? 'overdue' : dayOf(max([moment, now])),
  }));
  return [
    ...entries.filter(({ group }) => group === 'overdue'),
    ...entries.filter(({ group }) => group !== 'overdue'),
    ...undated(items),
  ];
}

/** The latest day first. Finished work is never overdue. */
export function history(items: readonly PlannerItem[]): AgendaEntry[] {
  const entries = dated(items).map(({ item, moment }) => ({ item, group: dayOf(moment) }));
  return [...entries.reverse(), ...undated(items)];
}

function dated(items: readonly PlannerItem[]): { item: PlannerItem; moment: Date }[] {
  return items
    .flatMap((item) => {
      const moment = momentOf(item);
      return moment ? [{ item, moment }] : [];
    })
    .sort((a, b) => a.moment.getTime() - b.moment.getTime());
}

function undated(items: readonly PlannerItem[]): AgendaEntry[] {
  return items.filter((item) => !momentOf(item)).map((item) => ({ item, group: 'undated' }));
}
