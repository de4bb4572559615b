import { formatCalendarDate, formatUtcTime, toCalendarDate } from '@callsign-lookup/core';
import { useCurrentMinute } from '../../platform/useCurrentMinute';
import type { HistoryEntry } from '../../store/history';
import { StationRow } from '../../ui/StationRow';
import { useAppNavigation } from '../routes';
import type { SavedStationRowProps } from '../savedStations/DeletableRow';

export function HistoryRow({ item, ...props }: SavedStationRowProps<HistoryEntry>) {
  const { callsign, mode, lookedUpAt } = item;
  const navigation = useAppNavigation();
  const lookupDate = toCalendarDate(lookedUpAt);
  const isToday = lookupDate === toCalendarDate(useCurrentMinute());
  return (
    <StationRow
      callsign={callsign}
      mode={mode}
      name={item.found ? item.name : 'Not found'}
      location={item.location}
      detail={`${mode} · ${isToday ? formatUtcTime(lookedUpAt) : formatCalendarDate(lookupDate)}`}
      onPress={() => navigation.navigate('Station', { callsign, mode })}
      {...props}
    />
  );
}
