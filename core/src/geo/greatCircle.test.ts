import fc from 'fast-check';
import vectors from '../../../test/fixtures/vectors/path.json';
import { positionArbitrary } from '../../../test/support/geoArbitraries';
import { normalizeSignedAngle } from './angles';
import { computeDestination, computeGreatCirclePath, getPathLeg } from './greatCircle';
import { createGridPosition } from './locator';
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
  const britishColumbia = createArea(54, -125, 600);

  test('gives a heading to a distant area, with its uncertainty', () => {
    expect(computeStationPath({ lat: 0, lon: 0 }, createArea(0, 90, 1112))).toMatchObject({
      bearingDegrees: 90,
      bearingUncertaintyDegrees: expect.closeTo(10, 1),
    });
  });

  test('omits both headings to a nearby area', () => {
    expect(computeStationPath({ lat: 47.6, lon: -122.3 }, britishColumbia)).toMatchObject({
      bearingDegrees: null,
      longPathBearingDegrees: null,
      isNearAntipode: false,
    });
  });

  test('omits the heading to an area around the antipode', () => {
    expect(computeStationPath({ lat: -53, lon: 55 }, britishColumbia)).toMatchObject({
      bearingDegrees: null,
      isNearAntipode: true,
    });
  });

  test('keeps the heading to the center of a grid square that contains the origin', () => {
    expect(computeStationPath({ lat: 41.2, lon: -73 }, createGridPosition('FN31'))).toMatchObject({
      bearingDegrees: 0,
      bearingUncertaintyDegrees: 180,
    });
  });
});
