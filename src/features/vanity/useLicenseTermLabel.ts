import {
  computeGracePeriodEnd,
  computeTermPhase,
  formatCalendarDate,
  type CalendarDate,
} from '@callsign-lookup/core';
import { useFccDate } from './useFccDate';

export const EXPIRED_LABEL = 'Expired';

export function useLicenseTermFlags(expiryDate: CalendarDate | null): string[] {
  const today = useFccDate();
  if (expiryDate === null) return [];
  switch (computeTermPhase(expiryDate, today)) {
    case 'current':
      return [];
    case 'renewalWindow':
      return [`Renewal window: expires ${formatCalendarDate(expiryDate)}`];
    case 'gracePeriod':
      return [EXPIRED_LABEL, `Grace period until ${formatCalendarDate(computeGracePeriodEnd(expiryDate))}`];
    case 'lapsed':
      return [EXPIRED_LABEL];
  }
}

/** Returns the text of `LicenseTermBadge`, for the accessible name of a row that contains it. */
export function useLicenseTermLabel(expiryDate: CalendarDate | null): string | null {
  return useLicenseTermFlags(expiryDate).join(', ') || null;
}
