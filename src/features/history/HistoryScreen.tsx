import Clock from 'lucide-react-native/icons/clock';
import { useDeferredValue } from 'react';
import type { HistoryEntry } from '../../store/history';
import { useDeviceStore, useHistory } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { SavedStationList } from '../savedStations/SavedStationList';
import { ClearHistoryButton } from './ClearHistoryButton';
import { HistoryRow } from './HistoryRow';

const EMPTY_STATE = (
  <EmptyState icon={Clock} title="No lookups yet" message="Type a callsign on Home to look it up." />
);
const CLEAR_BUTTON = <ClearHistoryButton />;

function getFilterText({ callsign, name, location }: HistoryEntry): string {
  return [callsign, name, location].join(' ');
}

export function HistoryScreen() {
  return (
    <SavedStationList
      title="History"
      items={useDeferredValue(useHistory())}
      collection={useDeviceStore().history}
      Row={HistoryRow}
      getFilterText={getFilterText}
      emptyState={EMPTY_STATE}
      headerAction={CLEAR_BUTTON}
    />
  );
}
