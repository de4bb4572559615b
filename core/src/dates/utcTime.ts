import { formatCalendarDate, toCalendarDate } from './calendarDate';

/** Formats as "03:22 UTC". */
export function formatUtcTime(time: number | Date): string {
  return `${new Date(time).toISOString().slice(11, 16)} UTC`;
}

/** Formats as "Sep 9, 2026 03:22 UTC". */
export function formatUtcDateTime(time: number | Date): string {
  return `${formatCalendarDate(toCalendarDate(time))} ${formatUtcTime(time)}`;
}
