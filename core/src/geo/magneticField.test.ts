import vectors from '../../../test/fixtures/vectors/declination.json';
import {
  computeDeclination,
  isMagneticModelExpired,
  isNearMagneticPole,
  toMagneticBearing,
} from './magneticField';

function convertDecimalYear(decimalYear) {
  const startTime = Date.UTC(Math.floor(decimalYear), 0);
  return new Date(startTime + (decimalYear % 1) * (Date.UTC(Math.floor(decimalYear) + 1, 0) - startTime));
}

test.each(vectors.cases)('the magnetic field matches NOAA at $input', ({ input, expected, tolerance }) => {
  const position = { lat: input.latitude, lon: input.longitude };
  const date = convertDecimalYear(input.decimalYear);
  const errorDegrees = Math.abs(computeDeclination(position, date, input.altitudeKm) - expected.declination);
  expect(errorDegrees).toBeLessThanOrEqual(tolerance.degrees);
  expect(isNearMagneticPole(position, date)).toBe(expected.horizontalIntensityNanotesla < 6000);
});

test.each([
  [90, 23, 67],
  [10, 23, 347],
  [355, -13, 8],
])('a true bearing of %d with a declination of %d is %d magnetic', (bearing, declination, expected) => {
  expect(toMagneticBearing(bearing, declination)).toBe(expected);
});

test('the model expires at the start of 2030', () => {
  expect(['2029-12-31', '2030-01-01'].map((day) => isMagneticModelExpired(new Date(day)))).toEqual([
    false,
    true,
  ]);
});
