import { DAY_MS } from '@callsign-lookup/core';
import fc from 'fast-check';
import formatVersion1 from '../../test/fixtures/deviceStore/formatVersion1.json';
import { createMemoryStorage } from '../../test/support/createMemoryStorage';
import { createDxRecord, createLicenseRecord } from '../../test/support/stationRecords';
import { createDeviceStore } from './createDeviceStore';
import { MAX_CACHED_RECORD_COUNT } from './lookupCache';

const record = createLicenseRecord();

function createDevice(entries = {}, countryCode = 'US') {
  const values = new Map(Object.entries(entries));
  const storage = createMemoryStorage(values);
  const clock = { time: record.fetchedAt, now: () => clock.time };
  const openStore = () =>
    createDeviceStore({ storage, clock, region: { getCountryCode: () => countryCode } });
  return { values, storage, clock, openStore };
}

const listCallsigns = (collection) => collection.list().map(({ callsign }) => callsign);

async function getProblem(store) {
  await new Promise((resolve) => setTimeout(resolve));
  return store.problems.getOldest();
}

describe('favorites', () => {
  test('are unique per callsign and mode, newest first, and persist', () => {
    const { openStore } = createDevice();
    const { favorites } = openStore();
    favorites.toggle('US', 'K9ZZQ', record);
    favorites.toggle('US', 'W1AW', record);
    favorites.toggle('DX', 'W1AW', createDxRecord());
    favorites.toggle('US', 'W1AW', record);
    expect(openStore().favorites.list()).toMatchObject([
      { callsign: 'W1AW', mode: 'DX', id: expect.stringMatching(/^[\da-f]{8}-[\da-f]{4}-4/) },
      { callsign: 'K9ZZQ', mode: 'US', snapshot: record },
    ]);
  });

  test('a lookup writes only the rows of its own station', () => {
    const { openStore, storage } = createDevice();
    const store = openStore();
    for (const callsign of ['K9ZZQ', 'W1AW', 'N0AAA']) store.favorites.toggle('US', callsign, record);
    const setString = jest.spyOn(storage, 'setString');
    const renamedRecord = createLicenseRecord({ name: 'PAT RENAMED' });
    for (const callsign of ['K9ZZQ', 'K1NEW']) store.favorites.refreshSnapshot('US', callsign, renamedRecord);
    store.lookups.saveRecord('US', 'K9ZZQ', renamedRecord);
    store.history.add('US', 'K9ZZQ', renamedRecord);
    expect(setString.mock.calls.map(([key]) => key)).toEqual([
      'favorites/US:K9ZZQ',
      'lookups/US:K9ZZQ',
      'history/US:K9ZZQ',
    ]);
    expect(openStore().favorites.list()[2].snapshot.name).toBe('PAT RENAMED');
  });
});

describe('history', () => {
  test('moves a repeated lookup to the top, also after the clock is set back', () => {
    const { openStore, clock } = createDevice();
    openStore().history.add('US', 'K9ZZQ', record);
    openStore().history.add('US', 'K1ZZZ', null);
    clock.time -= DAY_MS;
    openStore().history.add('US', 'K9ZZQ', record);
    expect(openStore().history.list()).toMatchObject([
      { callsign: 'K9ZZQ', found: true, name: 'PAT SAMPLE', location: 'SPRINGFIELD, IL' },
      { callsign: 'K1ZZZ', found: false, name: null },
    ]);
  });

  test('drops the oldest entry past 200', () => {
    const { openStore } = createDevice();
    const { history } = openStore();
    for (let index = 0; index <= 200; index++) history.add('US', `K${index}A`, null);
    const callsigns = listCallsigns(openStore().history);
    expect([callsigns.length, callsigns[0], callsigns[199]]).toEqual([200, 'K200A', 'K1A']);
  });

  test('restoring a deleted entry does not replace a newer lookup of the same station', () => {
    const { history } = createDevice().openStore();
    history.add('US', 'K9ZZQ', null);
    const [deletedEntry] = history.list();
    history.remove(deletedEntry);
    history.add('US', 'K9ZZQ', record);
    history.restore(deletedEntry);
    expect(history.list()).toMatchObject([{ found: true }]);
  });
});

describe('lookup cache', () => {
  test('keeps a record for 24 hours, per mode', () => {
    const { openStore, clock } = createDevice();
    openStore().lookups.saveRecord('US', 'K9ZZQ', record);
    clock.time += DAY_MS - 1;
    expect(openStore().lookups.getCachedRecord('US', 'K9ZZQ')).toEqual(record);
    expect(openStore().lookups.getCachedRecord('DX', 'K9ZZQ')).toBeUndefined();
    clock.time += 1;
    expect(openStore().lookups.getCachedRecord('US', 'K9ZZQ')).toBeUndefined();
  });

  test('pruning makes room in a nearly full cache, and preloading leaves no favorite to read', () => {
    const { openStore, clock, values, storage } = createDevice();
    const store = openStore();
    for (let index = 0; index < MAX_CACHED_RECORD_COUNT; index++) {
      clock.time += 1;
      store.lookups.saveRecord('US', `K${index}A`, record);
      if (index < 60) store.favorites.toggle('US', `K${index}A`, record);
    }
    const { lookups, favorites } = openStore();
    expect([...lookups.pruneRecords(), ...favorites.preload()]).toHaveLength(56);
    expect([values.has('lookups/US:K99A'), values.has('lookups/US:K100A')]).toEqual([false, true]);
    const getString = jest.spyOn(storage, 'getString');
    expect(favorites.list()).toHaveLength(60);
    expect(getString).not.toHaveBeenCalled();
  });

  test('is bounded and evicts the oldest records', () => {
    const { openStore, clock, values } = createDevice();
    const { lookups } = openStore();
    for (let index = 0; index <= MAX_CACHED_RECORD_COUNT; index++) {
      clock.time += 1;
      lookups.saveRecord('US', `K${index}A`, record);
    }
    expect(values.size).toBeLessThan(MAX_CACHED_RECORD_COUNT);
    expect(lookups.getCachedRecord('US', 'K0A')).toBeUndefined();
    expect(lookups.getCachedRecord('US', 'K499A')).toEqual(record);
  });
});

describe('settings', () => {
  test.each([
    ['US', 'mi'],
    ['GB', 'mi'],
    ['DE', 'km'],
    ['CA', 'km'],
  ])('the default units in region %s are %s', (countryCode, expectedUnits) => {
    expect(createDevice({}, countryCode).openStore().settings.get('units')).toBe(expectedUnits);
  });

  test('a change notifies subscribers and persists', () => {
    const { openStore } = createDevice();
    const { settings } = openStore();
    const listener = jest.fn();
    settings.update({ units: 'km', myGrid: 'FN31pr' });
    settings.subscribe(listener);
    settings.update({ myGrid: null });
    expect(listener).toHaveBeenCalledTimes(1);
    expect(['units', 'myGrid'].map(openStore().settings.get)).toEqual(['km', null]);
  });
});

describe('stored data', () => {
  const storedEntries = Object.fromEntries(
    Object.entries(formatVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  test('format version 1 opens whole', async () => {
    const store = createDevice(storedEntries).openStore();
    expect(store.favorites.list()).toEqual([
      formatVersion1['favorites/DX:DL1XQQ'],
      formatVersion1['favorites/US:K9ZZQ'],
    ]);
    expect(store.history.list()).toEqual([
      formatVersion1['history/US:K1ZZZ'],
      formatVersion1['history/US:K9ZZQ'],
    ]);
    expect(store.lookups.getCachedRecord('US', 'K9ZZQ')).toEqual(formatVersion1['lookups/US:K9ZZQ'].record);
    for (const [key, { value }] of Object.entries(formatVersion1).filter(([key]) =>
      key.startsWith('settings/'),
    ))
      expect(store.settings.get(key.replace('settings/', ''))).toBe(value);
    expect(await getProblem(store)).toBeUndefined();
  });

  test('any unreadable row is quarantined and reported, and the other rows load', async () => {
    const property = fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async (text) => {
      const { openStore, values } = createDevice({ ...storedEntries, 'favorites/US:W1AW': text });
      const store = openStore();
      expect(listCallsigns(store.favorites)).toEqual(['DL1XQQ', 'K9ZZQ']);
      expect(values.get('quarantine/0/favorites/US:W1AW')).toBe(text);
      expect(await getProblem(store)).toBe('unreadableData');
    });
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });

  test('a write never overwrites an unreadable row or an earlier quarantined copy', () => {
    const { openStore, values } = createDevice({
      'settings/units': '{"val',
      'quarantine/0/settings/units': '[1,2]',
    });
    openStore().settings.update({ units: 'km' });
    expect(Object.fromEntries(values)).toEqual({
      formatVersion: '1',
      'settings/units': '{"value":"km"}',
      'quarantine/0/settings/units': '[1,2]',
      'quarantine/1/settings/units': '{"val',
    });
  });

  test('an unreadable row that cannot be copied stays under its key', () => {
    const { openStore, values, storage } = createDevice({ formatVersion: '1', 'settings/units': '{"val' });
    jest.spyOn(storage, 'setString').mockImplementationOnce(() => {
      throw new Error('storage is full');
    });
    openStore().settings.update({ units: 'km' });
    expect(values.get('settings/units')).toBe('{"val');
  });

  test('a row that its schema rejects does not overwrite the stored row', async () => {
    const { openStore, values } = createDevice(storedEntries);
    const store = openStore();
    store.favorites.refreshSnapshot('US', 'K9ZZQ', createLicenseRecord({ expiryDate: '2032-02-30' }));
    expect(Object.fromEntries(values)).toEqual(storedEntries);
    expect(await getProblem(store)).toBe('writeFailed');
  });

  test('a row that is first read inside a listener is listed', () => {
    const { favorites, history } = createDevice(storedEntries).openStore();
    history.subscribe(() => favorites.get('US', 'K9ZZQ'));
    history.add('US', 'W1AW', null);
    expect(listCallsigns(favorites)).toEqual(['DL1XQQ', 'K9ZZQ']);
  });

  test('a failed write is reported and the change stays in memory', async () => {
    const { openStore, storage } = createDevice();
    const store = openStore();
    jest.spyOn(storage, 'setString').mockImplementation(() => {
      throw new Error('storage is full');
    });
    store.favorites.toggle('US', 'K9ZZQ', record);
    expect(listCallsigns(store.favorites)).toEqual(['K9ZZQ']);
    expect(await getProblem(store)).toBe('writeFailed');
  });

  test('a newer format is reported and left unchanged', async () => {
    const entries = { ...storedEntries, formatVersion: '2' };
    const { openStore, values } = createDevice(entries);
    const store = openStore();
    store.favorites.toggle('US', 'K9ZZQ', record);
    store.history.clear();
    expect(Object.fromEntries(values)).toEqual(entries);
    expect(await getProblem(store)).toBe('newerFormat');
  });
});
