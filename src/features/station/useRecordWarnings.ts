import {
  DAY_MS,
  formatCalendarDate,
  formatUtcDateTime,
  isDxRecord,
  toFccDate,
  type StationRecord,
} from '@callsign-lookup/core';
import { useCurrentMinute } from '../../platform/useCurrentMinute';
import type { BadgeProps } from '../../ui/Badge';
import { listTermBadges } from '../vanity/listTermBadges';

/** Returns the badges of a license that is ending or has ended, and of a record that may be outdated. */
export function useRecordWarnings(record: StationRecord, isStoredRecord: boolean): BadgeProps[] {
  const currentTime = useCurrentMinute();
  // While the callbook is down, the server answers from its own older cache.
  const isOlderThanOneDay = currentTime - record.fetchedAt > DAY_MS;
  const license = isDxRecord(record) ? null : record;
  const warnings = listTermBadges(license?.expiryDate ?? null, toFccDate(currentTime));
  if (license?.sourceDate)
    warnings.push({ label: `FCC data ${formatCalendarDate(license.sourceDate)}`, tone: 'warning' });
  if (isStoredRecord || isOlderThanOneDay)
    warnings.push({ label: `Cached ${formatUtcDateTime(record.fetchedAt)}`, tone: 'warning' });
  return warnings;
}
