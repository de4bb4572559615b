import { formatCurrentLocation } from '@callsign-lookup/core';
import Star from 'lucide-react-native/icons/star';
import { useDeferredValue } from 'react';
import type { Favorite } from '../../store/favorites';
import { useDeviceStore, useFavorites } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { SavedStationList } from '../savedStations/SavedStationList';
import { FavoriteRow } from './FavoriteRow';

const EMPTY_STATE = <EmptyState icon={Star} title="No favorites yet — tap the star on any station" />;

function getFilterText({ callsign, snapshot }: Favorite): string {
  return [callsign, snapshot.name, formatCurrentLocation(callsign, snapshot)].join(' ');
}

export function FavoritesScreen() {
  return (
    <SavedStationList
      title="Favorites"
      items={useDeferredValue(useFavorites())}
      collection={useDeviceStore().favorites}
      Row={FavoriteRow}
      getFilterText={getFilterText}
      emptyState={EMPTY_STATE}
    />
  );
}
