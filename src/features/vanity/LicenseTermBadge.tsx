import {
  computeGracePeriodEnd,
  computeTermPhase,
  formatCalendarDate,
  type CalendarDate,
} from '@callsign-lookup/core';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { layout } from '../../ui/layout';
import { useFccDate } from './useFccDate';

const EXPIRED_LABEL = 'Expired';

function listTermLabels(expiryDate: CalendarDate, today: CalendarDate): string[] {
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

interface LicenseTermBadgeProps {
  expiryDate: CalendarDate | null;
  /** Omits the row around the badges, so that they wrap with the other items of the parent's row. */
  isInline?: boolean;
}

/** Flags a license that is in its renewal window or has expired. Renders nothing otherwise. */
export function LicenseTermBadge({ expiryDate, isInline = false }: LicenseTermBadgeProps) {
  const today = useFccDate();
  const labels = expiryDate === null ? [] : listTermLabels(expiryDate, today);
  if (labels.length === 0) return null;
  const badges = labels.map((label) => (
    <Badge key={label} label={label} tone={label === EXPIRED_LABEL ? 'error' : 'warning'} />
  ));
  return isInline ? badges : <View style={layout.wrappingRow}>{badges}</View>;
}
