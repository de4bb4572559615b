import { formatCalendarDate, formatUtcTime, toCalendarDate } from '@callsign-lookup/core';
import { useCurrentMinute } from '../../platform/useCurrentMinute';
import type { HistoryEntry } from '../../store/history';
import { StationRow } from '../../ui/StationRow';
import { useAppNavigation } from '../routes';
import type { SavedStationRowProps } from '../savedStations/DeletableRow';
import { usePreloadOnPress } from '../station/useStationPreload';

export function HistoryRow({ item, ...props }: SavedStationRowProps<HistoryEntry>) {
  const { callsign, mode, lookedUpAt } = item;
  const navigation = useAppNavigation();
  const preloadProps = usePreloadOnPress(callsign, mode);
  const lookupDate = toCalendarDate(lookedUpAt);
  const isToday = lookupDate === toCalendarDate(useCurrentMinute());
  return (
    <StationRow
      callsign={callsign}
      mode={mode}
      name={item.found ? item.name : 'Not found'}
      location={item.location}
      detail={`${mode} · ${isToday ? formatUtcTime(lookedUpAt) : formatCalendarDate(lookupDate)}`}
      {...preloadProps}
      onPress={() => navigation.navigate('Station', { callsign, mode })}
      {...props}
    />
  );
}
