import {
  computeGracePeriodEnd,
  computeTermPhase,
  formatCalendarDate,
  type CalendarDate,
} from '@callsign-lookup/core';
import type { BadgeProps } from '../../ui/Badge';

const EXPIRED_BADGE: BadgeProps = { label: 'Expired', tone: 'error' };

/** Returns the badges of a license that is in its renewal window or has expired. */
export function listTermBadges(expiryDate: CalendarDate | null, today: CalendarDate): BadgeProps[] {
  if (expiryDate === null) return [];
  switch (computeTermPhase(expiryDate, today)) {
    case 'current':
      return [];
    case 'renewalWindow':
      return [{ label: `Renewal window: expires ${formatCalendarDate(expiryDate)}`, tone: 'warning' }];
    case 'gracePeriod':
      return [
        EXPIRED_BADGE,
        {
          label: `Grace period until ${formatCalendarDate(computeGracePeriodEnd(expiryDate))}`,
          tone: 'warning',
        },
      ];
    case 'lapsed':
      return [EXPIRED_BADGE];
  }
}
