import type { LookupMode } from '@callsign-lookup/core';
import { useSyncExternalStore } from 'react';
import { createRequiredContext } from '../ui/createRequiredContext';
import type { DeviceStore } from './createDeviceStore';
import type { StoredDocument } from './documents';
import type { Favorite } from './favorites';
import type { HistoryEntry } from './history';
import type { Settings } from './settings';

export const [DeviceStoreContext, useDeviceStore] = createRequiredContext<DeviceStore>('DeviceStoreContext');

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  const { settings } = useDeviceStore();
  return useSyncExternalStore(settings.subscribe, () => settings.get(key));
}

export function useDocument<Value>(document: StoredDocument<Value>): Value | undefined {
  const { documents } = useDeviceStore();
  return useSyncExternalStore(documents.subscribe, () => documents.get(document));
}

export function useFavorite(mode: LookupMode, callsign: string): Favorite | undefined {
  const { favorites } = useDeviceStore();
  return useSyncExternalStore(favorites.subscribe, () => favorites.get(mode, callsign));
}

export function useFavorites(): readonly Favorite[] {
  const { favorites } = useDeviceStore();
  return useSyncExternalStore(favorites.subscribe, favorites.list);
}

export function useHistory(): readonly HistoryEntry[] {
  const { history } = useDeviceStore();
  return useSyncExternalStore(history.subscribe, history.list);
}
