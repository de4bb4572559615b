import type { LicenseSummary } from '@callsign-lookup/core';
import { memo } from 'react';
import { StationRow } from '../../ui/StationRow';
import { useStationPreload } from '../station/useStationPreload';

interface LicenseRowProps {
  license: LicenseSummary;
  onSelect: (callsign: string) => void;
}

export const LicenseRow = memo(function LicenseRow({ license, onSelect }: LicenseRowProps) {
  const preloadStation = useStationPreload(license.callsign, 'US');
  return (
    <StationRow
      testID="license-row"
      callsign={license.callsign}
      name={license.name}
      location={[license.city, license.state].filter(Boolean).join(', ')}
      detail={license.operClass}
      onPressIn={preloadStation}
      onPress={() => onSelect(license.callsign)}
    />
  );
});
