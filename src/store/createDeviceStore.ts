import { createStore } from 'tinybase/store';
import type { Platform } from '../platform/Platform';
import { createDocuments } from './documents';
import { createFavorites } from './favorites';
import { createHistory } from './history';
import { createLookupCache } from './lookupCache';
import { createRowPersistence } from './rowPersistence';
import { createSettings } from './settings';
import { createStorageProblems } from './storageProblems';

export type DeviceStore = ReturnType<typeof createDeviceStore>;

export function createDeviceStore({
  storage,
  clock,
  region,
}: Pick<Platform, 'storage' | 'clock' | 'region'>) {
  const store = createStore();
  const problems = createStorageProblems(store);
  const dependencies = { store, clock, persistence: createRowPersistence(storage, problems.report) };
  return {
    problems,
    settings: createSettings(createDocuments(dependencies, 'settings'), region),
    documents: createDocuments(dependencies, 'documents'),
    favorites: createFavorites(dependencies),
    history: createHistory(dependencies),
    lookups: createLookupCache(dependencies),
  };
}
