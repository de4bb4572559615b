import { createDeviceStore } from '../../src/store/createDeviceStore';
import { MAX_HISTORY_ENTRY_COUNT } from '../../src/store/history';
import { MAX_CACHED_RECORD_COUNT } from '../../src/store/lookupCache';
import { createMemoryStorage } from './createMemoryStorage';
import { createLicenseRecord } from './stationRecords';

const FAVORITE_COUNT = 1_000;

/** Returns the storage entries of a device with 1,000 favorites, a full history and a full cache. */
export function createFullStore(): { name: string; value: string }[] {
  const values = new Map<string, string>();
  const { favorites, history, lookups } = createDeviceStore({
    storage: createMemoryStorage(values),
    clock: Date,
    region: { getCountryCode: () => 'US' },
  });
  for (let index = 0; index < FAVORITE_COUNT; index++) {
    const suffix = String.fromCharCode(65 + Math.floor(index / 100), 65 + (Math.floor(index / 10) % 10));
    const callsign = `WB${index % 10}Q${suffix}`;
    const record = createLicenseRecord({ callsign });
    favorites.toggle('US', callsign, record);
    if (index < MAX_HISTORY_ENTRY_COUNT) history.add('US', callsign, record);
    if (index < MAX_CACHED_RECORD_COUNT) lookups.saveRecord('US', callsign, record);
  }
  return [...values].map(([name, value]) => ({ name, value }));
}
