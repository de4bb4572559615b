import fc from 'fast-check';
import vectors from '../../../test/fixtures/vectors/dxcc.json';
import { renderCountryFile } from '../../../tools/countryTable/renderCountryFile';
import { computeGreatCirclePath, computeStationPath } from '../geo';
import { createCountryTable, parseCountryFile, resolvePartialCallsign, resolvePrefix } from '.';

/** Big CTY added this exact entry after the bundled release. */
const UNLISTED_CALLSIGN = '3Y0K';
const SEATTLE = { lat: 47.61, lon: -122.33 };

test.each(vectors.cases.filter(({ input }) => input !== UNLISTED_CALLSIGN))(
  '$input resolves to $expected',
  ({ input, expected }) => {
    expect(resolvePrefix(input) ?? { dxcc: null }).toMatchObject(expected);
  },
);

test('uses the exact entries of the table that it is given', () => {
  const countryFile = renderCountryFile().replace(/^(3Y\/b,.*);/m, `$1 =${UNLISTED_CALLSIGN};`);
  expect(resolvePrefix(UNLISTED_CALLSIGN, createCountryTable(parseCountryFile(countryFile))).dxcc).toBe(24);
});

test('describes an entity with an east-positive position', () => {
  const position = { lat: 61, lon: 9 };
  expect(resolvePrefix('la/hb9hjq')).toEqual({
    dxcc: 266,
    dxccName: 'Norway',
    areaName: null,
    flag: '🇳🇴',
    continent: 'EU',
    cqZone: 14,
    ituZone: 18,
    position,
    estimatedPosition: { position, precision: 'country', grid: null, radiusKm: 1500 },
  });
});

test.each([
  ['IT9ABC', 'Italy', 'Sicily'],
  ['TA1ABC', 'Turkey', 'European Turkey'],
  ['KH6ABC/4', 'United States', 'Southeast'],
  ['KH6XX/W0', 'United States', 'North Central'],
  ['KG4QQQ', 'United States', 'Southeast'],
  ['VO1QQ/3', 'Canada', 'Ontario'],
  ['VY1QQ', 'Canada', 'Yukon'],
  ['UA1ZZ/9', 'Asiatic Russia', 'Urals and Western Siberia'],
  ['EA3XYZ/8', 'Canary Islands', null],
  ['S51QQ/3', 'Slovenia', null],
  ['A41QQ/ND', 'Oman', null],
  // A state suffix, a 1×1 callsign, an anniversary number and a government prefix name no call area.
  ['AA5QQ/OR', 'United States', null],
  ['K2A', 'United States', null],
  ['VK100QQ', 'Australia', null],
  ['VY9QQ', 'Canada', null],
])('%s is in %s, area %s', (callsign, dxccName, areaName) => {
  expect(resolvePrefix(callsign)).toMatchObject({ dxccName, areaName });
});

test('drops the call area of a station whose exact entry is in other zones', () => {
  const countryFile = renderCountryFile().replace(/^(K,.*);/m, '$1 =W1QQQ(3)[6];');
  expect(resolvePrefix('W1QQQ/P', createCountryTable(parseCountryFile(countryFile)))).toMatchObject({
    cqZone: 3,
    areaName: null,
    estimatedPosition: { precision: 'country' },
  });
});

test.each(['', 'QRM', 'Q1ABC', 'Q1/W1AW', 'VP2/W1AW', 'W1AW/VP2'])('%j has no entity', (text) => {
  expect(resolvePrefix(text)).toBeNull();
});

test.each([
  ['W1QQQ', 'Caribou', 46.86, -68.01],
  ['W4QQQ', 'Key West', 24.56, -81.78],
  ['W5QQQ', 'El Paso', 31.76, -106.49],
  ['W7QQQ', 'Seattle', SEATTLE.lat, SEATTLE.lon],
  ['W7QQQ', 'Tucson', 32.22, -110.97],
  ['VE3QQQ', 'Thunder Bay', 48.38, -89.25],
  ['VE7QQQ', 'Victoria', 48.43, -123.37],
  ['VO1QQ', "St. John's", 47.56, -52.71],
  ['UA1ZQQ', 'Murmansk', 68.97, 33.07],
  ['R3AQQ', 'Moscow', 55.76, 37.62],
  ['UA9OQQ', 'Novosibirsk', 55.03, 82.92],
  ['UA0LQQ', 'Vladivostok', 43.12, 131.89],
  ['VK4QQQ', 'Cairns', -16.92, 145.77],
  ['VK6QQQ', 'Perth', -31.95, 115.86],
  ['PY2QQQ', 'São Paulo', -23.55, -46.63],
  ['PP8QQ', 'Manaus', -3.12, -60.02],
  ['BG7QQQ', 'Guangzhou', 23.13, 113.26],
  ['BG0AQQ', 'Ürümqi', 43.83, 87.62],
])('the call area of %s contains %s', (callsign, _city, lat, lon) => {
  const { position, precision, radiusKm } = resolvePrefix(callsign).estimatedPosition;
  expect(precision).toBe('area');
  expect(computeGreatCirclePath(position, { lat, lon }).distanceKm).toBeLessThan(radiusKm);
});

test('from Seattle, a VE7 has no heading and a VY1 is to the north-west', () => {
  const computeBearing = (callsign) =>
    computeStationPath({ position: SEATTLE, radiusKm: 0 }, resolvePrefix(callsign).estimatedPosition)
      .bearingDegrees;
  expect(computeBearing('VE7QQQ')).toBeNull();
  expect(computeBearing('VY1QQ')).toBeCloseTo(337, -1);
});

test.each([
  ['g', 'England', null],
  ['VE7', 'Canada', 'British Columbia'],
  ['W1A', 'United States', 'New England'],
  ['KH6', 'Hawaii', null],
  ['LA/', 'Norway', null],
  ['LA/HB', 'Norway', null],
  ['KG4QQQ/', 'United States', 'Southeast'],
  ['W1AW/KH6', 'Hawaii', null],
])('while typing, %j is in %s, area %s', (text, dxccName, areaName) => {
  expect(resolvePartialCallsign(text)).toMatchObject({ dxccName, areaName });
});

test.each(['', '/', '9', 'V', 'HELLO', 'K1?BC', 'G4ABC/MM'])('while typing, %j has no entity', (text) => {
  expect(resolvePartialCallsign(text)).toBeNull();
});

test('any text gives no answer or a complete one', () => {
  const text = fc.oneof(
    fc.stringMatching(/^[A-Z0-9]{1,3}\d?[A-Z]{0,3}(\/[A-Z0-9]{0,4})?$/),
    fc.string({ unit: 'binary' }),
  );
  const property = fc.property(text, (value) => {
    for (const info of [resolvePrefix(value), resolvePartialCallsign(value)].filter(Boolean)) {
      expect(info.dxccName).not.toBe('');
      expect(Math.abs(info.position.lon)).toBeLessThanOrEqual(180);
      expect(info.cqZone * info.ituZone * info.estimatedPosition.radiusKm).toBeGreaterThan(0);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
