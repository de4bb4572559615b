import type { CalendarDate } from '@callsign-lookup/core';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { layout } from '../../ui/layout';
import { EXPIRED_LABEL, useLicenseTermFlags } from './useLicenseTermLabel';

/** Flags a license that is in its renewal window or has expired. Renders nothing otherwise. */
export function LicenseTermBadge({ expiryDate }: { expiryDate: CalendarDate | null }) {
  const labels = useLicenseTermFlags(expiryDate);
  if (labels.length === 0) return null;
  return (
    <View style={[layout.wrappingRow, layout.shrink]}>
      {labels.map((label) => (
        <Badge key={label} label={label} tone={label === EXPIRED_LABEL ? 'error' : 'warning'} />
      ))}
    </View>
  );
}
