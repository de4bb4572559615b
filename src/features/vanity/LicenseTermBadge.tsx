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

/** Flags a license that is in its renewal window or has expired. Renders nothing otherwise. */
export function LicenseTermBadge({ expiryDate }: { expiryDate: CalendarDate | null }) {
  const today = useFccDate();
  const labels = expiryDate === null ? [] : listTermLabels(expiryDate, today);
  if (labels.length === 0) return null;
  return (
    <View style={[layout.wrappingRow, layout.shrink]}>
      {labels.map((label) => (
        <Badge key={label} label={label} tone={label === EXPIRED_LABEL ? 'error' : 'warning'} />
      ))}
    </View>
  );
}
