import {
  computeOpeningThreshold,
  getPathCoverage,
  isStormReported,
  listOpenings,
  rateMargin,
  recommendBands,
  selectSolarInput,
} from './index';

const NOW = Date.parse('2027-01-31T23:30:00Z');

function createMargins(marginsByHour) {
  return Array.from({ length: 24 }, (_, hourUtc) => marginsByHour[hourUtc] ?? -1);
}

describe('computeOpeningThreshold', () => {
  test.each([
    ['20m', 'SSB', 100, 'wire', 32],
    ['20m', 'CW', 1000, 'beam', 2],
    ['40m', 'CW', 1000, 'beam', 8],
    ['10m', 'FT8', 10, 'compromise', 24],
    ['30m', 'CW', 200, 'wire', 14.99],
    ['30m', 'CW', 1500, 'wire', 14.99],
    ['60m', 'SSB', 100, 'wire', 32],
    ['60m', 'SSB', 1500, 'beam', 32],
    ['60m', 'FT8', 1500, 'wire', 17.39],
    ['60m', 'FT8', 5, 'wire', 20.01],
  ])('%s %s at %d W with a %s antenna needs %d dB-Hz', (band, mode, powerWatts, antenna, expected) => {
    expect(computeOpeningThreshold(band, { mode, powerWatts, antenna })).toBeCloseTo(expected, 2);
  });

  test('excludes SSB on 30 m', () => {
    expect(computeOpeningThreshold('30m', { mode: 'SSB', powerWatts: 100, antenna: 'wire' })).toBeNull();
  });
});

describe('recommendBands', () => {
  const outlooks = [
    { band: '40m', marginsDb: createMargins({ 2: 3, 12: 1 }) },
    { band: '30m', marginsDb: null },
    { band: '20m', marginsDb: createMargins({ 2: 1, 12: 9, 13: 0 }) },
    { band: '17m', marginsDb: createMargins({ 12: 5 }) },
  ];

  test.each([
    [12, { status: 'openNow', bands: ['20m', '17m'] }],
    [13, { status: 'openNow', bands: ['20m'] }],
    [3, { status: 'opensLater', band: '20m', hourUtc: 12 }],
    [14, { status: 'opensLater', band: '40m', hourUtc: 2 }],
  ])('at hour %d returns %j', (hourUtc, expected) => {
    expect(recommendBands(outlooks, hourUtc)).toEqual(expected);
  });

  test('reports a path that never opens', () => {
    expect(recommendBands([{ band: '20m', marginsDb: createMargins({}) }], 0)).toEqual({ status: 'closed' });
  });
});

test('rateMargin changes at 0, 6 and 12 dB', () => {
  expect([-0.1, 0, 5.9, 6, 11.9, 12].map(rateMargin)).toEqual([
    'closed',
    'weak',
    'weak',
    'fair',
    'fair',
    'good',
  ]);
});

test('listOpenings joins hours across midnight', () => {
  expect(listOpenings(createMargins({ 0: 1, 1: 1, 9: 0, 23: 1 }))).toEqual([
    { startHourUtc: 9, hourCount: 1 },
    { startHourUtc: 23, hourCount: 3 },
  ]);
  expect(listOpenings(Array(24).fill(1))).toEqual([{ startHourUtc: 0, hourCount: 24 }]);
  expect(listOpenings(createMargins({}))).toEqual([]);
});

describe('selectSolarInput', () => {
  test('prefers the forecast for the UTC month', () => {
    const forecast = { sunspotNumberByMonth: { '2027-01': 82.5, '2027-02': 80 } };
    expect(selectSolarInput(forecast, { solarFlux: 200 }, NOW)).toEqual({
      smoothedSunspotNumber: 82.5,
      source: 'forecast',
      isClamped: false,
    });
  });

  test('treats a forecast of 0 as a value', () => {
    expect(selectSolarInput({ sunspotNumberByMonth: { '2027-01': 0 } }, { solarFlux: 200 }, NOW)).toEqual({
      smoothedSunspotNumber: 1,
      source: 'forecast',
      isClamped: true,
    });
  });

  test.each([
    [145.4, 100, false],
    [1, 1, true],
    [400, 190, true],
  ])('converts a flux of %d to %d when the forecast lacks the month', (solarFlux, expected, isClamped) => {
    expect(selectSolarInput({ sunspotNumberByMonth: { '2026-12': 85 } }, { solarFlux }, NOW)).toEqual({
      smoothedSunspotNumber: expect.closeTo(expected, 5),
      source: 'solarFlux',
      isClamped,
    });
  });

  test.each([undefined, { solarFlux: null }])(
    'returns null with no forecast and the snapshot %j',
    (snapshot) => {
      expect(selectSolarInput(undefined, snapshot, NOW)).toBeNull();
    },
  );
});

test.each([
  [4, 0, false],
  [5, 0, true],
  [null, 0, false],
  [9, 24, true],
  [9, 25, false],
])('isStormReported for K = %s, %d hours old, is %s', (kIndex, ageHours, expected) => {
  expect(isStormReported({ kIndex, fetchedAt: NOW - ageHours * 3_600_000 }, NOW)).toBe(expected);
});

test.each([
  [0, 'address', 0, 'tooClose'],
  [0.53, 'grid', 5, 'tooClose'],
  [0.55, 'grid', 5, 'shortPathOnly'],
  [5, 'country', 1000, 'insideRegion'],
  [10, 'country', 1000, 'shortPathOnly'],
  [73, 'address', 0, 'bothPaths'],
])(
  'getPathCoverage over %d° to a position of precision %s and radius %d km is %s',
  (lon, precision, radiusKm, expected) => {
    expect(
      getPathCoverage({ lat: 0, lon: 0 }, { position: { lat: 0, lon }, precision, grid: null, radiusKm }),
    ).toBe(expected);
  },
);
