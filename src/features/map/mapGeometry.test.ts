import {
  computeDaylight,
  computeGreatCirclePath,
  computeStationPath,
  computeSubsolarPoint,
  createGridPosition,
  encodeLocator,
  getPathLeg,
  KM_PER_DEGREE,
  normalizeBearing,
  normalizeSignedAngle,
  RADIANS_PER_DEGREE,
} from '@callsign-lookup/core';
import { geoArea } from 'd3-geo';
import fc from 'fast-check';
import { dateArbitrary, positionArbitrary } from '../../../test/support/geoArbitraries';
import { encodeTile } from '../../../tools/mapLayers/encodeTile';
import {
  constrainRange,
  createAzimuthalView,
  fitRange,
  listRingDistances,
  loadVisibleBaseShapes,
  projectShapes,
} from './azimuthal/azimuthalView';
import { projectMarkers } from './azimuthal/layOutLabels';
import { buildMapScene } from './buildMapScene';
import { buildNightShapes } from './buildNightShapes';
import { toCoordinates } from './mapLayers';
import { cutAtAntimeridian } from './mercator/cutAtAntimeridian';
import { fitCamera, getVisibleBounds } from './mercator/mercatorCamera';
import { loadBaseShapes, loadPlaces } from './tiles/baseMap';
import { decodeTile } from './tiles/decodeTile';
import { ENCODED_TILES } from './tiles/generated/encodedTiles';
import { listTileIndexes } from './tiles/tileGrid';

const SEED = 73;
const LOS_ANGELES = { lat: 34.0522, lon: -118.2437 };
const TOKYO = { lat: 35.6762, lon: 139.6503 };
const INLAND_POINTS = [
  [-100, 40],
  [20, 10],
  [100, 55],
  [134, -24],
  [-58, -10],
  [80, -80],
];
const OCEAN_POINTS = [
  [-140, 10],
  [-35, 35],
  [80, -30],
  [179, 40],
  [10, 88],
];

const mercatorPositionArbitrary = positionArbitrary.filter(
  ({ lat, lon }) => Math.abs(lat) < 84 && Math.abs(lon) < 179.99,
);

function buildScene(origin, position, pathType = 'short') {
  const station = { position, precision: 'address', grid: encodeLocator(position), radiusKm: 0 };
  return buildMapScene('K1ABC', station, {
    origin,
    leg: getPathLeg(computeStationPath({ position: origin, radiusKm: 0 }, station), pathType),
  });
}

function listLines({ type, coordinates }) {
  return type === 'LineString' ? [coordinates] : type === 'MultiPolygon' ? coordinates.flat() : coordinates;
}

function parsePathData(pathData = '') {
  return pathData
    .split('M')
    .slice(1)
    .map((line) =>
      line
        .replace('Z', '')
        .split('L')
        .map((point) => point.split(',').map(Number)),
    );
}

/** Applies the planar nonzero winding rule, as SVG does. */
function isInsideRings(rings, [x, y]) {
  let windingNumber = 0;
  for (const ring of rings) {
    ring.forEach(([x1, y1], index) => {
      const [x2, y2] = ring[(index + 1) % ring.length];
      if (y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1))
        windingNumber += Math.sign(y2 - y1);
    });
  }
  return windingNumber !== 0;
}

/** Treats the first ring of each polygon as its exterior and the others as holes, as MapLibre does. */
function isInsidePolygons({ type, coordinates }, point) {
  return (type === 'Polygon' ? [coordinates] : coordinates).some((rings) =>
    rings.every((ring, index) => isInsideRings([ring], point) === (index === 0)),
  );
}

function isNearDaylightEdge(position, date) {
  const altitudeDegrees =
    90 - computeGreatCirclePath(position, computeSubsolarPoint(date)).distanceKm / KM_PER_DEGREE;
  return [-6, -0.833, 6].some((edgeDegrees) => Math.abs(altitudeDegrees - edgeDegrees) < 0.3);
}

describe('bundled tiles', () => {
  const loadShapesAt = (levelIndex, [lon, lat]) =>
    loadBaseShapes(levelIndex, listTileIndexes({ south: lat, north: lat, west: lon, east: lon }));

  test('take less than 3 MB, at one byte per character', () => {
    const text = ENCODED_TILES.flat().join('');
    expect(text.length).toBeLessThan(3_000_000);
    expect(text.search(/[^ -~]/)).toBe(-1);
  });

  test.each([0, 1, 2])('level %d has land, oceans and lakes where they belong', (levelIndex) => {
    const isLand = (point) => isInsidePolygons(loadShapesAt(levelIndex, point).land, point);
    expect([...INLAND_POINTS, ...OCEAN_POINTS].filter(isLand)).toEqual(INLAND_POINTS);
    expect(isInsidePolygons(loadShapesAt(levelIndex, [-87, 43]).lakes, [-87, 43])).toBe(true);
  });

  test('name more places as the zoom increases, across the antimeridian too', () => {
    const listNames = (bounds, zoom) => loadPlaces(bounds, zoom).map(({ name }) => name);
    const connecticut = { south: 41, west: -73.5, north: 42, east: -72 };
    expect(listNames(connecticut, 3)).toEqual([]);
    expect(listNames(connecticut, 5)).toEqual(expect.arrayContaining(['CONNECTICUT', 'Hartford']));
    expect(listNames(connecticut, 10)).toEqual(expect.arrayContaining(['Hartford', 'Newington']));
    expect(listNames({ south: -25, west: 170, north: -10, east: 195 }, 5)).toEqual(
      expect.arrayContaining(['Suva', 'Apia']),
    );
  });

  test.each([
    ['Albany', { south: 42.3, west: -74.5, north: 43.5, east: -73.3 }],
    ['Seattle', { south: 45, west: -124, north: 48.9, east: -121 }],
    ['Regensburg', { south: 48.7, west: 11.8, north: 49.4, east: 13 }],
    ['Washington', { south: 38.5, west: -77.6, north: 39.5, east: -76.2 }],
  ])('name %s before the other cities of its region', (expectedName, bounds) => {
    expect(loadPlaces(bounds, 8).find(({ kind }) => kind === 'city').name).toBe(expectedName);
  });

  test.each([
    ['FN31pr', 'FN31pr near Hartford'],
    ['FN31', 'FN31'],
    ['DM19aa', 'DM19aa'],
  ])('label a pin in %s as %j', (grid, expectedLabel) => {
    expect(buildMapScene('K1ABC', createGridPosition(grid)).markers[0].label).toBe(expectedLabel);
  });

  test('decodeTile inverts encodeTile', () => {
    const coordinatesArbitrary = fc
      .tuple(fc.nat(1500), fc.nat(1500))
      .map(([x, y]) => [(x - 18000) / 100, (y - 9000) / 100]);
    const linesArbitrary = fc.array(fc.array(coordinatesArbitrary, { minLength: 1 }), {
      minLength: 1,
      maxLength: 3,
    });
    const tileArbitrary = fc.record({
      land: fc.array(linesArbitrary, { maxLength: 3 }),
      lakes: fc.array(linesArbitrary, { maxLength: 1 }),
      countryBorders: linesArbitrary,
      stateBorders: fc.constant([]),
      places: fc.array(
        fc.record({
          name: fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
          kind: fc.constantFrom('country', 'state', 'city'),
          minZoom: fc.integer({ min: -2, max: 11 }),
          coordinates: coordinatesArbitrary,
        }),
      ),
    });
    fc.assert(
      fc.property(tileArbitrary, (tile) => {
        expect(decodeTile(encodeTile(tile, 1, 0), 1, 0)).toEqual(tile);
      }),
      { seed: SEED, numRuns: 50 },
    );
  });
});

test('the area of a station is never inverted, at the poles and the antimeridian too', () => {
  fc.assert(
    fc.property(positionArbitrary, fc.constantFrom(4, 6, 8), (position, length) => {
      const stations = [
        createGridPosition(encodeLocator(position, length)),
        { position, precision: 'country', grid: null, radiusKm: 2000 },
      ];
      for (const station of stations)
        expect(geoArea(buildMapScene('K1ABC', station).shapes.stationArea)).toBeLessThan(0.4);
    }),
    { seed: SEED },
  );
});

describe('Mercator map', () => {
  test('Los Angeles to Tokyo runs westward through the antimeridian, and the view is over the Pacific', () => {
    const scene = buildScene(LOS_ANGELES, TOKYO);
    const lines = listLines(cutAtAntimeridian(scene.shapes).path);
    expect(lines.map((line) => [line[0][0], line.at(-1)[0]].map(Math.round))).toEqual([
      [-118, -180],
      [180, 140],
    ]);
    expect(lines[0].at(-1)[1]).toBeCloseTo(lines[1][0][1]);
    expect(fitCamera(scene, { width: 390, height: 550 }).center.lon).toBeCloseTo(-169.3, 0);
  });

  test('a path over the North Pole leaves the top edge and returns, without a line along it', () => {
    const { path } = cutAtAntimeridian(buildScene({ lat: 45, lon: -93 }, { lat: 55, lon: 87 }).shapes);
    expect(listLines(path).map((line) => [...new Set(line.map(([lon]) => Math.round(lon)))])).toEqual([
      [-93],
      [87],
    ]);
  });

  test('the first view contains both ends', () => {
    const sizeArbitrary = fc.constantFrom({ width: 390, height: 550 }, { width: 820, height: 880 });
    fc.assert(
      fc.property(
        mercatorPositionArbitrary,
        mercatorPositionArbitrary,
        fc.constantFrom('short', 'long'),
        sizeArbitrary,
        (origin, station, pathType, size) => {
          const { south, west, north, east } = getVisibleBounds(
            fitCamera(buildScene(origin, station, pathType), size),
            size,
          );
          const isVisible = ({ lat, lon }) =>
            lat > south && lat < north && normalizeBearing(lon - west) < east - west;
          expect([origin, station].map(isVisible)).toEqual([true, true]);
        },
      ),
      { seed: SEED, numRuns: 200 },
    );
  });
});

test('on both maps, the night side and the gray line cover the positions that the sun card says', () => {
  const timeArbitrary = fc.oneof(
    dateArbitrary,
    fc.constantFrom(new Date('2027-03-20T20:25Z'), new Date('2027-06-21T00:00Z')),
  );
  fc.assert(
    fc.property(
      timeArbitrary,
      positionArbitrary,
      fc.array(mercatorPositionArbitrary, { minLength: 40, maxLength: 40 }),
      (date, origin, positions) => {
        const shapes = buildNightShapes(date);
        const planarShapes = cutAtAntimeridian(shapes);
        const view = createAzimuthalView(origin, constrainRange(Infinity), 1000);
        const pathData = projectShapes(view, shapes);
        const testPositions = positions.filter(
          (position) =>
            !isNearDaylightEdge(position, date) &&
            computeGreatCirclePath(origin, position).distanceKm < 19_900,
        );
        for (const [name, isCovered] of Object.entries({
          night: ({ isDay }) => !isDay,
          greyLine: ({ isInGreyLine }) => isInGreyLine,
        })) {
          const expected = testPositions.map((position) => isCovered(computeDaylight(position, date)));
          const points = testPositions.map(toCoordinates);
          const rings = parsePathData(pathData[name]);
          expect(points.map((point) => isInsidePolygons(planarShapes[name], point))).toEqual(expected);
          expect(points.map((point) => isInsideRings(rings, view.projection(point)))).toEqual(expected);
        }
      },
    ),
    { seed: SEED, numRuns: 30 },
  );
});

describe('azimuthal map', () => {
  test('the station is at its bearing and distance, and both paths lie on that diameter', () => {
    fc.assert(
      fc.property(
        mercatorPositionArbitrary,
        positionArbitrary,
        fc.constantFrom('short', 'long'),
        (origin, station, pathType) => {
          const { distanceKm, bearingDegrees } = computeGreatCirclePath(origin, station);
          fc.pre(distanceKm > 1 && distanceKm < 19_900);
          const scene = buildScene(origin, station, pathType);
          const view = createAzimuthalView(origin, fitRange(origin, scene), 170);
          const [x, y] = projectMarkers(view, scene.markers)[1].point;
          expect(normalizeSignedAngle(Math.atan2(x, -y) / RADIANS_PER_DEGREE - bearingDegrees)).toBeCloseTo(
            0,
          );
          expect((Math.hypot(x, y) / 170) * view.rangeKm).toBeCloseTo(distanceKm, 1);

          const lines = parsePathData(projectShapes(view, scene.shapes).path);
          const offsetsPx = lines
            .flat()
            .map(([pathX, pathY]) => Math.abs(pathX * y - pathY * x) / Math.hypot(x, y));
          expect(Math.max(...offsetsPx)).toBeLessThan(0.5);
          expect(lines).toHaveLength(pathType === 'short' ? 1 : 2);
        },
      ),
      { seed: SEED },
    );
  });

  test('land and ocean are never swapped, wherever the center is', () => {
    fc.assert(
      fc.property(positionArbitrary, fc.constantFrom(6_000, 12_000, Infinity), (origin, rangeKm) => {
        const view = createAzimuthalView(origin, constrainRange(rangeKm), 170);
        const rings = parsePathData(projectShapes(view, { land: loadVisibleBaseShapes(view).land }).land);
        const isVisible = (point) => Math.hypot(...view.projection(point)) < 168;
        const isLand = (point) => isInsideRings(rings, view.projection(point));
        expect([...INLAND_POINTS, ...OCEAN_POINTS].filter(isVisible).filter(isLand)).toEqual(
          INLAND_POINTS.filter(isVisible),
        );
      }),
      {
        seed: SEED,
        numRuns: 12,
        examples: [
          [{ lat: 0, lon: 0 }, Infinity],
          [{ lat: 90, lon: 0 }, Infinity],
          [{ lat: -90, lon: 0 }, Infinity],
          [{ lat: -45, lon: -75 }, Infinity],
          [{ lat: 45, lon: -90 }, 12_000],
        ],
      },
    );
  });

  test('distance rings are round numbers in the selected units', () => {
    expect(listRingDistances(20_000, 'km')).toEqual([5_000, 10_000, 15_000]);
    expect(listRingDistances(8, 'mi').map((km) => Math.round(km * 621.371))).toEqual([2_000, 4_000]);
  });
});
