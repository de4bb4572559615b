import { addDays, HOUR_MS, toCalendarDate, type CalendarDate } from '../dates/calendarDate';
import { addYears } from './addYears';

/** `lapsed` is after the grace period. */
export type LicenseTermPhase = 'current' | 'renewalWindow' | 'gracePeriod' | 'lapsed';

/** 47 CFR 1.949. */
const RENEWAL_WINDOW_DAYS = 90;
/** 47 CFR 97.21(b). */
const GRACE_PERIOD_YEARS = 2;
const EASTERN_STANDARD_OFFSET_MS = -5 * HOUR_MS;

/** Returns the day at `time` in US Eastern Standard Time. The UTC day would end a license hours early. */
export function toFccDate(time: number): CalendarDate {
  return toCalendarDate(time + EASTERN_STANDARD_OFFSET_MS);
}

/** Returns the last day on which an expired license can be renewed. */
export function computeGracePeriodEnd(expiryDate: CalendarDate): CalendarDate {
  return addYears(expiryDate, GRACE_PERIOD_YEARS);
}

/** A license is valid through `expiryDate`. */
export function computeTermPhase(expiryDate: CalendarDate, today: CalendarDate): LicenseTermPhase {
  if (today > expiryDate) return today > computeGracePeriodEnd(expiryDate) ? 'lapsed' : 'gracePeriod';
  return addDays(today, RENEWAL_WINDOW_DAYS) >= expiryDate ? 'renewalWindow' : 'current';
}
