import { toFccDate, type CalendarDate } from '@callsign-lookup/core';
import { useCurrentMinute } from '../../platform/useCurrentMinute';

/** Returns today's date at the FCC. */
export function useFccDate(): CalendarDate {
  return toFccDate(useCurrentMinute());
}
