import { DAY_MS, MINUTE_MS } from '@callsign-lookup/core';
import { act, fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { createTestLocation, createTestPlatform } from '../../test/support/createTestPlatform';
import { createLicenseServiceBody } from '../../test/support/licenseServiceBodies';
import { listAnnouncements } from '../../test/support/listAnnouncements';
import { listHistory } from '../../test/support/listHistory';
import { mockServices, TEST_CONFIG } from '../../test/support/mockServices';
import { setAppState } from '../../test/support/setAppState';
import { createDxRecord, createLicenseRecord } from '../../test/support/stationRecords';
import { createDeviceStore } from '../store/createDeviceStore';
import { App } from './App';

const queryMountedName = () => screen.queryByTestId('station-name', { includeHiddenElements: true });
const queryVisibleName = () => screen.queryByTestId('station-name');
const submitField = () => fireEventAsync(screen.getByLabelText('Callsign'), 'submitEditing');

/** Advances in steps, because `act` commits a timer's update only when it ends. */
async function advanceTime(durationMs) {
  for (let step = 0; step < 5; step++) await act(() => jest.advanceTimersByTimeAsync(durationMs / 5));
}

async function typeText(text) {
  fireEvent.changeText(screen.getByLabelText('Callsign'), text);
  await advanceTime(200);
}

/** K9ZZQ and DL1XQQ are cached, DL1XQQ is in the history, and by default no service answers. */
async function launchApp(getResponse = () => new Promise(() => undefined)) {
  const platform = createTestPlatform({
    location: createTestLocation({ lat: 47.6, lon: -122.3 }, 'undetermined'),
  });
  const { lookups, history } = createDeviceStore(platform);
  lookups.saveRecord('US', 'K9ZZQ', createLicenseRecord());
  lookups.saveRecord('DX', 'DL1XQQ', createDxRecord());
  history.add('DX', 'DL1XQQ', createDxRecord());
  platform.clock.setTime(platform.clock.now() + MINUTE_MS);
  const fetchMock = mockServices(getResponse);
  await renderAsync(<App platform={platform} config={TEST_CONFIG} />);
  await screen.findByLabelText('Callsign');
  const listStationRequests = () =>
    fetchMock.mock.calls.map(([url]) => new URL(url).pathname).filter((path) => /\d[A-Z]{3}/.test(path));
  return { platform, listStationRequests };
}

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

test('a typed, cached callsign is preloaded, and has no side effect until it is submitted', async () => {
  const { platform, listStationRequests } = await launchApp();
  await typeText('k9zzq');
  await advanceTime(3_000);
  const preloadedName = queryMountedName();
  expect(preloadedName).toHaveTextContent('PAT SAMPLE');
  expect(queryVisibleName()).toBeNull();
  expect(listStationRequests()).toEqual([]);
  expect(listHistory(platform)).toHaveLength(1);
  expect(platform.location.requestPermission).not.toHaveBeenCalled();
  expect(listAnnouncements()).not.toContainEqual(expect.stringContaining('PAT SAMPLE'));

  await submitField();
  expect(queryVisibleName() === preloadedName).toBe(true);
  await advanceTime(200);
  expect(screen.queryByText(/^Cached/)).toBeNull();
  expect(listStationRequests().sort()).toEqual(['/K9ZZQ/json', '/lotw/K9ZZQ']);
  expect(listHistory(platform)[0].callsign).toBe('K9ZZQ');
  expect(platform.location.requestPermission).toHaveBeenCalledTimes(1);
  expect(listAnnouncements().filter((message) => message.includes('PAT SAMPLE'))).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
});

test('a callsign without a cached record is not preloaded', async () => {
  const { listStationRequests } = await launchApp();
  await typeText('K9ZZR');
  expect(screen.queryByText('Looking up…', { includeHiddenElements: true })).toBeNull();
  expect(listStationRequests()).toEqual([]);
});

test('submitting another callsign does not show the preloaded record', async () => {
  const { listStationRequests } = await launchApp();
  await typeText('K9ZZQ');
  await typeText('K9ZZR');
  await submitField();
  expect(screen.getByRole('heading', { name: 'K 9 Z Z R' })).toBeOnTheScreen();
  expect(queryMountedName()).toBeNull();
  expect(listStationRequests()).toEqual(['/K9ZZR/json']);
});

test('typing a suffix does not mount the screen again, and the lookup includes the suffix', async () => {
  await launchApp();
  await typeText('K9ZZQ');
  const preloadedName = queryMountedName();
  for (const text of ['K9ZZQ/', 'K9ZZQ/M', 'K9ZZQ/MM']) {
    await typeText(text);
    expect(queryMountedName() === preloadedName).toBe(true);
  }
  await submitField();
  expect(screen.getByRole('heading', { name: /^K 9 Z Z Q .+ M M$/ })).toBeOnTheScreen();
  expect(queryVisibleName()).toHaveTextContent('PAT SAMPLE');
});

test('a cached callsign after a location prefix is preloaded', async () => {
  await launchApp();
  await typeText('EA8/K9ZZQ');
  expect(queryMountedName()).toHaveTextContent('PAT SAMPLE');
});

test('holding a row preloads its station in the VFO of that row', async () => {
  await launchApp();
  const row = screen.getByRole('button', { name: /D L 1 X Q Q/ });
  fireEvent(row, 'pressIn');
  await advanceTime(100);
  expect(queryMountedName()).toHaveTextContent('Jürgen Beispiel');
  expect(queryVisibleName()).toBeNull();
  const preloadedName = queryMountedName();
  fireEvent(row, 'pressOut');
  await fireEventAsync.press(row);
  await advanceTime(100);
  expect(queryVisibleName() === preloadedName).toBe(true);
});

test('a cancelled press discards the preloaded screen', async () => {
  await launchApp();
  const row = screen.getByRole('button', { name: /D L 1 X Q Q/ });
  fireEvent(row, 'pressIn');
  await advanceTime(100);
  fireEvent(row, 'pressOut');
  await advanceTime(100);
  expect(queryMountedName()).toBeNull();
});

test('leaving the foreground discards the preloaded screen without a timer', async () => {
  await launchApp();
  await typeText('K9ZZQ');
  await setAppState('background');
  await setAppState('active');
  expect(queryMountedName()).toBeNull();
});

test('a preloaded screen does not save the answer of a covered screen again', async () => {
  const body = { ...createLicenseServiceBody(), trustee: { callsign: 'K9ZZQ', name: 'PAT SAMPLE' } };
  const { platform } = await launchApp((url) => (url.host === 'license.test' ? body : undefined));
  await typeText('K9ZZQ');
  await submitField();
  await advanceTime(500);
  platform.clock.setTime(platform.clock.now() + DAY_MS - MINUTE_MS);
  fireEvent(screen.getByRole('button', { name: /^Trustee/ }), 'pressIn');
  await advanceTime(500);
  expect(screen.getAllByTestId('station-name', { includeHiddenElements: true })).toHaveLength(2);
  platform.clock.setTime(platform.clock.now() + MINUTE_MS);
  expect(createDeviceStore(platform).lookups.getCachedRecord('US', 'K9ZZQ')).toBeUndefined();
});

test('a press that ends before the preload starts mounts one screen', async () => {
  await launchApp();
  const row = screen.getByRole('button', { name: /D L 1 X Q Q/ });
  fireEvent(row, 'pressIn');
  fireEvent.press(row);
  await advanceTime(200);
  expect(screen.getAllByTestId('station-name', { includeHiddenElements: true })).toHaveLength(1);
});

test('a tab switch discards the preloaded screen and keeps the selected tab', async () => {
  await launchApp();
  await typeText('K9ZZQ');
  fireEvent.press(screen.getByRole('button', { name: /^History, tab/ }));
  await advanceTime(200);
  expect(queryMountedName()).toBeNull();
  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

test('a preloaded screen does not extend the lifetime of its cache entry', async () => {
  const { platform } = await launchApp();
  await typeText('K9ZZQ');
  await advanceTime(MINUTE_MS);
  platform.clock.setTime(platform.clock.now() + DAY_MS);
  act(() => platform.network.setIsOnline(false));
  await submitField();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(queryMountedName()).toBeNull();
});

test('typing the preloaded callsign again does not extend the lifetime of its screen', async () => {
  await launchApp();
  await typeText('K9ZZQ');
  await advanceTime(MINUTE_MS / 2);
  await typeText('K9ZZ');
  await typeText('K9ZZQ');
  expect(queryMountedName()).toHaveTextContent('PAT SAMPLE');
  await advanceTime(MINUTE_MS / 2);
  expect(queryMountedName()).toBeNull();
});
