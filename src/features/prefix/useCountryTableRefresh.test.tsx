import { BUNDLED_COUNTRY_TABLE, DAY_MS, resolvePrefix } from '@callsign-lookup/core';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { mockServices } from '../../../test/support/mockServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { renderCountryFile } from '../../../tools/countryTable/renderCountryFile';
import { selectNewestTable } from './countryTableDocument';
import { useCountryTable } from './useCountryTable';
import { REFRESH_DELAY_MS, useCountryTableRefresh } from './useCountryTableRefresh';

const RELEASE_DATE = '2027-01-05';

/** Returns a release that moves G4QQQ from England to Scotland. */
const createRelease = (releaseDate) => renderCountryFile(releaseDate).replace(/^(GM,.*);/m, '$1 =G4QQQ;');

function EntityName() {
  useCountryTableRefresh();
  return <Text testID="entity">{resolvePrefix('G4QQQ', useCountryTable()).dxccName}</Text>;
}

/** Launches with `response` as the answer of /country-file, and waits for the refresh. */
async function launchApp(platform, response) {
  const fetchMock = mockServices(() => response);
  await renderScreen(EntityName, { platform });
  expect(fetchMock).not.toHaveBeenCalled();
  await act(() => jest.advanceTimersByTimeAsync(REFRESH_DELAY_MS + 1_000));
  const entityName = screen.getByTestId('entity').props.children;
  await screen.unmountAsync();
  return { entityName, sentTags: fetchMock.mock.calls.map(([, init]) => init.headers['If-None-Match']) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a newer release answers at once, survives a restart and is checked again after a day', async () => {
  const platform = createTestPlatform();
  expect(await launchApp(platform, createRelease(RELEASE_DATE))).toEqual({
    entityName: 'Scotland',
    sentTags: [`"${BUNDLED_COUNTRY_TABLE.releaseDate}"`],
  });
  expect(await launchApp(platform, undefined)).toEqual({ entityName: 'Scotland', sentTags: [] });
  platform.clock.setTime(platform.clock.now() + DAY_MS);
  expect(await launchApp(platform, new Response(null, { status: 304 }))).toEqual({
    entityName: 'Scotland',
    sentTags: [`"${RELEASE_DATE}"`],
  });
});

test('no bad download replaces a good table', async () => {
  const platform = createTestPlatform();
  await launchApp(platform, createRelease(RELEASE_DATE));
  const badResponses = [
    undefined,
    new Response(renderCountryFile('2027-01-06'), { status: 500 }),
    '<html>Sign in to this network</html>',
    renderCountryFile('2027-01-06').slice(0, -100),
    renderCountryFile('2026-12-01'),
    renderCountryFile('2099-01-01'),
  ];
  for (const response of badResponses) {
    platform.clock.setTime(platform.clock.now() + DAY_MS);
    expect(await launchApp(platform, response)).toEqual({
      entityName: 'Scotland',
      sentTags: [`"${RELEASE_DATE}"`],
    });
  }
});

test('nothing is requested offline, and a failed request is repeated at the next launch', async () => {
  const platform = createTestPlatform();
  platform.network.setIsOnline(false);
  expect(await launchApp(platform, undefined)).toEqual({ entityName: 'England', sentTags: [] });
  platform.network.setIsOnline(true);
  await launchApp(platform, undefined);
  expect((await launchApp(platform, createRelease(RELEASE_DATE))).entityName).toBe('Scotland');
});

test('a bundled release that is newer than the stored one is used', () => {
  expect(selectNewestTable({ releaseDate: '2020-01-01', regions: [], buckets: {} })).toBe(
    BUNDLED_COUNTRY_TABLE,
  );
});
