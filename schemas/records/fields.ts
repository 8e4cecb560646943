import { z } from 'zod';

export const id = z.uuid();

/** A moment in UTC, as `Date.toISOString` writes it. */
export const instant = z.iso.datetime();

/** A day such as 2027-01-31, which no time zone can move. */
export const calendarDate = z.iso.date();
