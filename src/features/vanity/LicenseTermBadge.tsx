import type { CalendarDate } from '@callsign-lookup/core';
import { BadgeRow } from '../../ui/Badge';
import { listTermBadges } from './listTermBadges';
import { useFccDate } from './useFccDate';

export function LicenseTermBadge({ expiryDate }: { expiryDate: CalendarDate | null }) {
  return <BadgeRow badges={listTermBadges(expiryDate, useFccDate())} />;
}
