import { formatCurrentLocation, isDxRecord } from '@callsign-lookup/core';
import type { Favorite } from '../../store/favorites';
import { StationRow } from '../../ui/StationRow';
import { useAppNavigation } from '../routes';
import type { SavedStationRowProps } from '../savedStations/DeletableRow';
import { usePreloadOnPress } from '../station/useStationPreload';
import { LicenseTermBadge } from '../vanity/LicenseTermBadge';

export function FavoriteRow({
  item: { callsign, mode, snapshot },
  ...props
}: SavedStationRowProps<Favorite>) {
  const navigation = useAppNavigation();
  const preloadProps = usePreloadOnPress(callsign, mode);
  const expiryDate = isDxRecord(snapshot) ? null : snapshot.expiryDate;
  return (
    <StationRow
      callsign={callsign}
      mode={mode}
      name={snapshot.name}
      location={formatCurrentLocation(callsign, snapshot)}
      detail={mode}
      {...preloadProps}
      onPress={() => navigation.navigate('Station', { callsign, mode })}
      {...props}
    >
      <LicenseTermBadge expiryDate={expiryDate} />
    </StationRow>
  );
}
