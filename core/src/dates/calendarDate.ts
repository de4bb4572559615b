import { z } from 'zod';

/** A day without a time zone, as `YYYY-MM-DD`. String comparison orders such values chronologically. */
export type CalendarDate = string;

export const calendarDateSchema = z.iso.date();

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MONTH_ABBREVIATIONS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Returns the UTC day that contains `time`. */
export function toCalendarDate(time: number | Date): CalendarDate {
  return new Date(time).toISOString().slice(0, 10);
}

/** Converts `MM/DD/YYYY`. Returns `null` for any other text and for a day that does not exist. */
export function parseUsDate(text: string): CalendarDate | null {
  if (text.length !== 10 || text[2] !== '/' || text[5] !== '/') return null;
  const date = `${text.slice(6)}-${text.slice(0, 2)}-${text.slice(3, 5)}`;
  return z.regexes.date.test(date) ? date : null;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Formats as "Mar 14, 2032" without a `Date`, so the result does not depend on the time zone. */
export function formatCalendarDate(date: CalendarDate): string {
  const month = MONTH_ABBREVIATIONS[Number(date.slice(5, 7)) - 1]!;
  return `${month} ${Number(date.slice(8))}, ${date.slice(0, 4)}`;
}
