import type { LicenseSummary } from '@callsign-lookup/core';
import { memo } from 'react';
import { StationRow } from '../../ui/StationRow';
import { usePreloadOnPress } from '../station/useStationPreload';

interface LicenseRowProps {
  license: LicenseSummary;
  onSelect: (callsign: string) => void;
}

export const LicenseRow = memo(function LicenseRow({ license, onSelect }: LicenseRowProps) {
  const preloadProps = usePreloadOnPress(license.callsign, 'US');
  return (
    <StationRow
      testID="license-row"
      callsign={license.callsign}
      name={license.name}
      location={[license.city, license.state].filter(Boolean).join(', ')}
      detail={license.operClass}
      {...preloadProps}
      onPress={() => onSelect(license.callsign)}
    />
  );
});
