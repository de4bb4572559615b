import type { LicenseDetail, LicenseStatus } from '../api/licenses';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import { addYears } from './addYears';

/** `notInRecords` is not a claim that the FCC would grant the callsign. */
export const ASSIGNMENT_STATES = ['assigned', 'waiting', 'notInRecords'] as const;

export type AssignmentState = (typeof ASSIGNMENT_STATES)[number];

export type LicenseDates = Pick<
  LicenseDetail,
  'status' | 'expiryDate' | 'cancellationDate' | 'lastActionDate'
>;

/** 47 CFR 97.19(c). */
const WAITING_PERIOD_YEARS = 2;
/** The FCC backdates a cancellation for death, and withholds the callsign for this long after its action. */
const VISIBILITY_PERIOD_DAYS = 30;

/** A license whose legal status or termination is pending still holds its callsign. */
export function hasLicenseEnded(status: LicenseStatus): boolean {
  return status !== 'A' && status !== 'L' && status !== 'X';
}

function computeDayAfterWaitingPeriod(startDate: CalendarDate | null): CalendarDate | null {
  if (startDate === null) return null;
  const endDate = addYears(startDate, WAITING_PERIOD_YEARS);
  const day = Number(endDate.slice(8));
  // A search sorts thousands of these dates, and only the last days of a month need the slower `addDays`.
  return day < 28 ? endDate.slice(0, 8) + String(day + 1).padStart(2, '0') : addDays(endDate, 1);
}

/** Returns the first day after each period for which the license withholds its callsign. */
function listReleaseDates(license: LicenseDates): (CalendarDate | null)[] {
  const { status, expiryDate, cancellationDate, lastActionDate } = license;
  if (!hasLicenseEnded(status)) return [computeDayAfterWaitingPeriod(expiryDate)];
  if (status === 'E') return [cancellationDate, computeDayAfterWaitingPeriod(expiryDate)];
  return [
    computeDayAfterWaitingPeriod(cancellationDate ?? lastActionDate),
    lastActionDate && addDays(lastActionDate, VISIBILITY_PERIOD_DAYS + 1),
  ];
}

/**
 * Estimates the first day on which the callsign of `currentLicense` can be reassigned. Returns `null` unless that
 * day is after `today`: a past date would read as a claim that the callsign can be obtained. Earlier licenses must
 * not be passed, because the FCC updates their `lastActionDate` whenever the current license changes.
 */
export function estimateReassignmentDate(
  currentLicense: LicenseDates,
  today: CalendarDate,
): CalendarDate | null {
  let latestDate = today;
  for (const date of listReleaseDates(currentLicense)) if (date && date > latestDate) latestDate = date;
  return latestDate === today ? null : latestDate;
}

export function computeAssignmentState(
  currentLicense: LicenseDates | undefined,
  today: CalendarDate,
): AssignmentState {
  if (!currentLicense) return 'notInRecords';
  if (!hasLicenseEnded(currentLicense.status)) return 'assigned';
  return estimateReassignmentDate(currentLicense, today) ? 'waiting' : 'notInRecords';
}
