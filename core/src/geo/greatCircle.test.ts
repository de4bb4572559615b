import fc from 'fast-check';
import vectors from '../../../test/fixtures/vectors/path.json';
import { positionArbitrary } from '../../../test/support/geoArbitraries';
import { normalizeSignedAngle } from './angles';
import { computeDestination, computeGreatCirclePath, getPathLeg } from './greatCircle';
import { createGridPosition, encodeLocator } from './locator';
import { computeStationPath } from './stationPath';

const SEED = 73;

test.each(vectors.cases)(
  'computeGreatCirclePath matches case $#: $origin',
  ({ input, expected, tolerance }) => {
    const [from, to] = [input.from, input.to].map(({ latitude, longitude }) => ({
      lat: latitude,
      lon: longitude,
    }));
    for (const pathType of ['short', 'long']) {
      const { distanceKm, bearingDegrees } = getPathLeg(computeGreatCirclePath(from, to), pathType);
      const expectedBearing = expected[`${pathType}PathBearing`];
      expect(Math.abs(distanceKm - expected[`${pathType}PathKm`])).toBeLessThanOrEqual(tolerance.km);
      expect(bearingDegrees === null).toBe(expectedBearing === null);
      expect(Math.abs(normalizeSignedAngle(bearingDegrees - expectedBearing))).toBeLessThanOrEqual(
        tolerance.degrees ?? 0,
      );
    }
  },
);

test('following either leg from its bearing arrives at the destination', () => {
  fc.assert(
    fc.property(
      positionArbitrary,
      positionArbitrary,
      fc.constantFrom('short', 'long'),
      (from, to, pathType) => {
        const { distanceKm, bearingDegrees } = getPathLeg(computeGreatCirclePath(from, to), pathType);
        fc.pre(bearingDegrees !== null);
        expect(bearingDegrees).toBeGreaterThanOrEqual(0);
        expect(bearingDegrees).toBeLessThan(360);
        expect(
          computeGreatCirclePath(computeDestination(from, bearingDegrees, distanceKm), to).distanceKm,
        ).toBeLessThan(1e-3);
      },
    ),
    { seed: SEED, numRuns: 500 },
  );
});

describe('computeStationPath', () => {
  const createArea = (lat, lon, radiusKm) => ({
    position: { lat, lon },
    precision: 'area',
    grid: null,
    radiusKm,
  });
  const createAddress = (lat, lon) => ({ ...createArea(lat, lon, 0), precision: 'address' });
  const britishColumbia = createArea(54, -125, 600);

  test('gives a heading to a distant area, with its uncertainty', () => {
    expect(computeStationPath(createAddress(0, 0), createArea(0, 90, 1112))).toMatchObject({
      bearingDegrees: 90,
      bearingUncertaintyDegrees: expect.closeTo(10, 1),
    });
  });

  test('omits both headings to a nearby area', () => {
    expect(computeStationPath(createAddress(47.6, -122.3), britishColumbia)).toMatchObject({
      bearingDegrees: null,
      longPathBearingDegrees: null,
      isNearAntipode: false,
    });
  });

  test('omits the heading to an area around the antipode', () => {
    expect(computeStationPath(createAddress(-53, 55), britishColumbia)).toMatchObject({
      bearingDegrees: null,
      isNearAntipode: true,
    });
  });

  test('omits the heading when the grid square of either end contains the other end', () => {
    const [address, square] = [createAddress(41.7148, -72.7272), createGridPosition('FN31')];
    expect(computeStationPath(address, square).bearingDegrees).toBeNull();
    expect(computeStationPath(square, address).bearingDegrees).toBeNull();
  });

  test('keeps the heading between the centers of adjacent grid squares', () => {
    expect(computeStationPath(createGridPosition('FN31'), createGridPosition('FN32'))).toMatchObject({
      bearingDegrees: 0,
      bearingUncertaintyDegrees: 180,
    });
  });

  test('the uncertainty between two grid squares covers the heading between the true positions', () => {
    fc.assert(
      fc.property(
        positionArbitrary.filter(({ lat }) => Math.abs(lat) < 70),
        fc.integer({ min: 0, max: 359 }),
        fc.integer({ min: 1, max: 2_000 }),
        fc.constantFrom([4, 4], [4, 6], [6, 4], [6, 6]),
        (from, trueBearingDegrees, distanceKm, locatorLengths) => {
          const [origin, station] = [from, computeDestination(from, trueBearingDegrees, distanceKm)].map(
            (position, index) => createGridPosition(encodeLocator(position, locatorLengths[index])),
          );
          const { bearingDegrees, bearingUncertaintyDegrees } = computeStationPath(origin, station);
          fc.pre(bearingDegrees !== null);
          // True north differs by up to 1° between the center and the edge of a grid square.
          expect(Math.abs(normalizeSignedAngle(bearingDegrees - trueBearingDegrees))).toBeLessThanOrEqual(
            bearingUncertaintyDegrees + 1,
          );
        },
      ),
      { seed: SEED, numRuns: 500 },
    );
  });
});
