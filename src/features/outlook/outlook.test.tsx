import { createGridPosition } from '@callsign-lookup/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { createPropagationSnapshot } from '../../../test/support/createPropagationSnapshot';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { mockServices } from '../../../test/support/mockServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { createDeviceStore } from '../../store/createDeviceStore';
import { FORECAST_DOCUMENT, SNAPSHOT_DOCUMENT } from '../propagation/solarDocuments';
import { BandOutlookCard } from './BandOutlookCard';
import { BandOutlookScreen } from './BandOutlookScreen';
import { describeBandOutlook } from './outlookText';

const CALLSIGN = 'DL1XAB';
const MUNICH = createGridPosition('JN58sd');
const PERTH = createGridPosition('OF78wb');
const GERMANY = { position: { lat: 51, lon: 10 }, precision: 'country', grid: null, radiusKm: 400 };

/** An operator in Connecticut on a January morning. */
function createPlatform({ time = '2027-01-07T15:20Z', sunspotNumber = 90, snapshot, settings } = {}) {
  const platform = createTestPlatform();
  const fetchedAt = Date.parse(time);
  platform.clock.setTime(fetchedAt);
  const store = createDeviceStore(platform);
  store.settings.update({ myGrid: 'FN31pr', ...settings });
  if (sunspotNumber !== null)
    store.documents.set(FORECAST_DOCUMENT, { sunspotNumberByMonth: { '2027-01': sunspotNumber }, fetchedAt });
  if (snapshot) store.documents.set(SNAPSHOT_DOCUMENT, createPropagationSnapshot(fetchedAt, snapshot));
  return platform;
}

function renderCard(options, stationPosition = MUNICH) {
  return renderScreen(() => <BandOutlookCard callsign={CALLSIGN} stationPosition={stationPosition} />, {
    platform: createPlatform(options),
  });
}

function renderChart(options, stationPosition = MUNICH) {
  return renderScreen(BandOutlookScreen, {
    platform: createPlatform(options),
    routeName: 'BandOutlook',
    params: { callsign: CALLSIGN, stationPosition },
  });
}

function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

describe('BandOutlookCard', () => {
  test('leads with the best bands and the setup without a request, and opens the chart', async () => {
    const { navigation } = await renderCard({
      snapshot: { kIndex: 4 },
      settings: { outlookPowerWatts: 500 },
    });
    expect(screen.getByText('SSB · 500 W · Wire antenna')).toBeOnTheScreen();
    expect(screen.getByText('Monthly estimate for the short path')).toBeOnTheScreen();
    expect(screen.queryByText(/storm/)).toBeNull();
    fireEvent.press(screen.getByText(/^Best now: (17|15|12) m, (17|15|12) m$/));
    expect(navigation.getCurrentRoute().params).toEqual({ callsign: CALLSIGN, stationPosition: MUNICH });
    expect(fetch).not.toHaveBeenCalled();
  });

  test.each([
    ['the next opening', { time: '2027-01-07T10:00Z' }, /^Next opening: (20|17|15) m at 1[2-5]:00 UTC$/],
    [
      'a closed path',
      { settings: { outlookPowerWatts: 5, outlookAntenna: 'compromise' } },
      'No opening expected with this setup',
    ],
    ['an opening for FT8 only', { settings: { outlookPowerWatts: 5 } }, /^Open now for FT8: \d\d m/],
    [
      'a later opening for FT8 only',
      { time: '2027-01-07T10:00Z', settings: { outlookPowerWatts: 5, outlookAntenna: 'compromise' } },
      /^Next opening for FT8: \d\d m at 1\d:00 UTC$/,
    ],
    ['a storm', { snapshot: { kIndex: 5 } }, /^Geomagnetic storm: K was 5 at 15:20 UTC/],
    ['the flux fallback', { sunspotNumber: null, snapshot: {} }, /based on the last solar flux$/],
    ['a nearby station', { settings: { myGrid: 'JN58td' } }, 'Too close for a sky-wave estimate'],
    ['a missing origin', { settings: { myGrid: null } }, 'Needs your position'],
  ])('reports %s', async (_name, options, expectedText) => {
    await renderCard(options);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['FN31pr', /to the center of the country$/],
    ['JO62', 'Position too rough for an estimate'],
  ])("from %s, qualifies an estimate to a country's center", async (myGrid, expectedText) => {
    await renderCard({ settings: { myGrid } }, GERMANY);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('names a long-path opening while the short path is closed', async () => {
    await renderCard({ time: '2027-01-07T01:00Z', settings: { outlookMode: 'FT8' } }, PERTH);
    expect(screen.getByText(/^Open now by long path: \d\d m/)).toBeOnTheScreen();
  });

  test('says that it has no solar data, and recovers on request', async () => {
    await renderCard({ sunspotNumber: null, snapshot: { solarFlux: null } });
    expect(screen.getByText('No solar data for an estimate')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Get solar data' }));
    expect(await screen.findByText(/^Could not get solar data/)).toBeOnTheScreen();
    mockServices(() => [{ 'time-tag': '2027-01', predicted_ssn: 90 }]);
    fireEvent.press(screen.getByRole('button', { name: 'Get solar data' }));
    expect(await screen.findByText(/^Best now/)).toBeOnTheScreen();
  });
});

describe('BandOutlookScreen', () => {
  test('gives each band and the MUF a text equivalent', async () => {
    await renderChart();
    expect(screen.getAllByRole('img', { name: /^\d\d meters: / })).toHaveLength(9);
    for (const name of [
      /^15 meters: (weak|fair|good) now\. Open \d\d:00 to /,
      '30 meters: SSB is not allowed',
      /^Maximum usable frequency: lowest/,
    ])
      expect(screen.getByRole('img', { name })).toBeOnTheScreen();
    expect(screen.getByText(/^2\d MHz$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Smoothed sunspot number 90, from NOAA/)).toBeOnTheScreen();
  });

  test('applies and stores the mode, power and antenna', async () => {
    const { platform } = await renderChart();
    ['CW', '500 watts', 'Beam'].forEach(selectOption);
    expect(screen.getByText('CW · 500 W · Beam antenna')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^30 meters: .* Open / })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^15 meters: good now/ })).toBeOnTheScreen();
    const { settings } = createDeviceStore(platform);
    expect(['outlookMode', 'outlookPowerWatts', 'outlookAntenna'].map(settings.get)).toEqual([
      'CW',
      500,
      'beam',
    ]);
  });

  test('switches to the long path, and warns where that exceeds the trained distance', async () => {
    await renderChart();
    selectOption('Long path');
    expect(screen.getByText('No opening expected with this setup')).toBeOnTheScreen();
    expect(screen.getByText(/longer than the model covers/)).toBeOnTheScreen();
  });

  test('says when the sunspot number is clamped', async () => {
    await renderChart({ sunspotNumber: 240 });
    expect(screen.getByText(/^Smoothed sunspot number 190 \(the model's limit\)/)).toBeOnTheScreen();
  });

  test('shows no chart without an origin', async () => {
    await renderChart({ settings: { myGrid: null } });
    expect(screen.getByText('Needs your position')).toBeOnTheScreen();
    expect(screen.queryByTestId('band-chart')).toBeNull();
  });
});

test.each([
  [
    { 0: 2, 6: 7, 22: 1, 23: 13 },
    '40 meters: fair now. Open 06:00 to 07:00, 22:00 to 01:00, best at 23:00 UTC',
  ],
  [{ 23: 0 }, '40 meters: closed now. Open 23:00 to 24:00, best at 23:00 UTC'],
  [Array(24).fill(12), '40 meters: good now. Open all day, best at 00:00 UTC'],
  [{}, '40 meters: closed all day'],
])('describeBandOutlook, case %#', (marginsByHour, expected) => {
  const marginsDb = Object.assign(Array(24).fill(-1), marginsByHour);
  expect(describeBandOutlook({ band: '40m', marginsDb }, 6)).toBe(expected);
});
