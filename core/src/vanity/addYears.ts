import type { CalendarDate } from '../dates/calendarDate';

/** Adds calendar years. From 29 February, a year without that day gives 28 February. */
export function addYears(date: CalendarDate, yearCount: number): CalendarDate {
  const year = Number(date.slice(0, 4)) + yearCount;
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const monthAndDay = date.endsWith('-02-29') && !isLeapYear ? '-02-28' : date.slice(4);
  return `${String(year).padStart(4, '0')}${monthAndDay}`;
}
