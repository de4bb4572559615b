import { DAY_MS } from '@callsign-lookup/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { renderScreen } from '../../../test/support/renderScreen';
import { createDxRecord, createLicenseRecord } from '../../../test/support/stationRecords';
import { createDeviceStore } from '../../store/createDeviceStore';
import { FavoritesScreen } from '../favorites/FavoritesScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { RecentLookups } from '../history/RecentLookups';

jest.useFakeTimers();

const RECORDS = [
  createLicenseRecord(),
  createDxRecord(),
  createLicenseRecord({ callsign: 'W0OBR', name: "SAM O'BRIEN", addressLine2: 'ST. PAUL, MN 55101-1234' }),
];

const createNumberedRecords = (count) =>
  Array.from({ length: count }, (_, index) =>
    createLicenseRecord({ callsign: `N${index}A`, name: 'ALEX FILLER' }),
  );

/** Each record becomes a favorite and a history entry; the last one is the newest. */
function createPlatformWithStations(records) {
  const platform = createTestPlatform();
  const { favorites, history } = createDeviceStore(platform);
  for (const record of records) {
    const mode = record.source === 'hamqth' ? 'DX' : 'US';
    favorites.toggle(mode, record.callsign, record);
    history.add(mode, record.callsign, record);
  }
  return platform;
}

const listCallsigns = () => screen.queryAllByText(/^[A-Z]+\d+[A-Z]+$/).map((text) => text.props.children);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe.each([
  ['Favorites', FavoritesScreen, 'No favorites yet — tap the star on any station'],
  ['History', HistoryScreen, 'No lookups yet'],
])('%s', (title, Screen, emptyMessage) => {
  const renderList = (records) => renderScreen(Screen, { platform: createPlatformWithStations(records) });

  test('shows its empty state without list controls', async () => {
    await renderList([]);
    expect(screen.getByText(emptyMessage)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  test('lists the newest first with name and location, and opens a station in its mode', async () => {
    const { navigation } = await renderList(RECORDS);
    expect(listCallsigns()).toEqual(['W0OBR', 'DL1XQQ', 'K9ZZQ']);
    expect(screen.getByText("SAM O'BRIEN · ST. PAUL, MN")).toBeOnTheScreen();
    pressButton('Jürgen Beispiel · Köln, Germany');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Station',
      params: { callsign: 'DL1XQQ', mode: 'DX' },
    });
  });

  test('omits the home town of a station that is away from home', async () => {
    await renderList([createLicenseRecord({ callsign: 'VP2E/K9ZZQ' })]);
    expect(screen.getByText('PAT SAMPLE')).toBeOnTheScreen();
    expect(screen.queryByText(/SPRINGFIELD/)).toBeNull();
  });

  test('deletes by screen reader action or in edit mode, and undoes each deletion', async () => {
    const { platform } = await renderList(RECORDS);
    fireEvent(screen.getByRole('button', { name: /Jürgen/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Deleted D\W+L\W+1/),
      { queue: true },
    );
    pressButton('Edit');
    pressButton(/^Delete K/);
    expect(listCallsigns()).toEqual(['W0OBR']);
    pressButton('Undo');
    pressButton('Undo');
    expect(listCallsigns()).toEqual(['W0OBR', 'DL1XQQ', 'K9ZZQ']);
    expect(screen.queryByText('Undo')).toBeNull();
    expect(createDeviceStore(platform)[title.toLowerCase()].list()).toHaveLength(3);
  });

  test('virtualizes a long list and filters it by text as people type it', async () => {
    await renderList([...RECORDS, ...createNumberedRecords(100)]);
    expect(listCallsigns().length).toBeLessThan(30);
    const setFilter = (text) => fireEvent.changeText(screen.getByLabelText(/^Filter/), text);
    for (const [filterText, expectedCallsign] of [
      ['jurgen koln', 'DL1XQQ'],
      ['Sample, Pat', 'K9ZZQ'],
      ['o’brien st paul', 'W0OBR'],
      [' wø ', 'W0OBR'],
    ]) {
      setFilter(filterText);
      expect(listCallsigns()).toEqual([expectedCallsign]);
    }
    setFilter('.*(');
    expect(screen.getByText('Nothing matches this filter')).toBeOnTheScreen();
    pressButton('Clear filter');
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(listCallsigns()[0]).toBe('N99A');
  });
});

test('Favorites flags a license in its renewal window or grace period', async () => {
  const platform = createPlatformWithStations([
    createLicenseRecord({ callsign: 'K4REN', name: 'RENEE', expiryDate: '2027-02-01' }),
    createLicenseRecord({ callsign: 'K5GRC', name: 'GRANT', expiryDate: '2026-06-01' }),
  ]);
  await renderScreen(FavoritesScreen, { platform });
  expect(screen.getByRole('button', { name: /RENEE/ })).toHaveTextContent(/renewal/i);
  expect(screen.getByRole('button', { name: /GRANT/ })).toHaveTextContent(/grace/i);
});

test('History asks before "Clear all" and keeps the favorites', async () => {
  const { platform } = await renderScreen(HistoryScreen, { platform: createPlatformWithStations(RECORDS) });
  pressButton('Clear all');
  pressButton('Cancel');
  expect(listCallsigns()).toHaveLength(3);
  pressButton('Clear all');
  pressButton('Clear history');
  expect(screen.getByText('No lookups yet')).toBeOnTheScreen();
  const { history, favorites } = createDeviceStore(platform);
  expect([history.list().length, favorites.list().length]).toEqual([0, 3]);
});

test('History marks a call that was not found, and dates an entry from an earlier day', async () => {
  const platform = createPlatformWithStations([createLicenseRecord()]);
  platform.clock.setTime(platform.clock.now() + DAY_MS);
  createDeviceStore(platform).history.add('US', 'K1ZZZ', null);
  await renderScreen(HistoryScreen, { platform });
  expect(screen.getByRole('button', { name: 'Not found' })).toHaveTextContent(/US · 12:00 UTC/);
  expect(screen.getByRole('button', { name: 'K 9 Z Z Q' })).toHaveTextContent(/Jan 7, 2027/);
});

test('Home lists the five most recent lookups', async () => {
  await renderScreen(RecentLookups, { platform: createPlatformWithStations(createNumberedRecords(7)) });
  expect(listCallsigns()).toEqual(['N6A', 'N5A', 'N4A', 'N3A', 'N2A']);
});
