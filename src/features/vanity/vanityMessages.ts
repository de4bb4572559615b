import { formatCalendarDate, toFccDate } from '@callsign-lookup/core';

export const NOT_IN_RECORDS = 'Not in current records';
export const GRACE_PERIOD_NOTE = 'Recently expired calls may still be in a grace period.';

/** `updatedAt` is the creation time of an FCC archive in ISO 8601. */
export function formatDataDate(updatedAt: string): string {
  return `FCC data as of ${formatCalendarDate(toFccDate(Date.parse(updatedAt)))}`;
}

/** Formats "1×2" as "1 by 2", which a screen reader would otherwise read as a multiplication. */
export function spellFormat(format: string): string {
  return format.replace('×', ' by ');
}
