import {
  computeDestination,
  decodeLocatorBounds,
  isEstimatedPosition,
  isRegionCentre,
  KM_PER_DEGREE,
  type PathLeg,
  type Position,
  type StationPosition,
} from '@callsign-lookup/core';
import { findNearbyCity } from './findNearbyCity';
import { toCoordinates, type PathShapes } from './mapLayers';

const PATH_STEP_KM = 3 * KM_PER_DEGREE;
const CIRCLE_STEP_DEGREES = 6;
/** Excludes a four-character grid square, which is too large to be near one city. */
const MAX_CITY_LABEL_RADIUS_KM = 20;
const CITY_LABEL_ZOOM = 5;

export interface MapMarker {
  kind: 'origin' | 'station';
  position: Position;
  label: string;
  labelSide: 'above' | 'below';
}

/** What a map shows of one station, independent of the projection. */
export interface MapScene {
  shapes: PathShapes;
  markers: MapMarker[];
  /** The positions that the first view has to include: both ends and the outline of the station's area. */
  endPositions: Position[];
  /** Samples of the path from the origin to the station; empty when there is no path. */
  pathPositions: Position[];
}

function buildGridRing(locator: string | null): Position[] | null {
  const bounds = locator ? decodeLocatorBounds(locator) : null;
  if (!bounds) return null;
  const { south, west, north, east } = bounds;
  return [
    { lat: south, lon: west },
    { lat: north, lon: west },
    { lat: north, lon: east },
    { lat: south, lon: east },
    { lat: south, lon: west },
  ];
}

function buildCircleRing({ position, radiusKm }: StationPosition): Position[] | null {
  if (radiusKm === 0) return null;
  return Array.from({ length: 360 / CIRCLE_STEP_DEGREES + 1 }, (_, index) =>
    computeDestination(position, (index * CIRCLE_STEP_DEGREES) % 360, radiusKm),
  );
}

function samplePath(origin: Position, { distanceKm, bearingDegrees }: PathLeg): Position[] {
  if (bearingDegrees === null) return [];
  const segmentCount = Math.ceil(distanceKm / PATH_STEP_KM);
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    computeDestination(origin, bearingDegrees, (distanceKm * index) / segmentCount),
  );
}

/** Puts the label on the side that faces away from the path. */
function createMarker(
  kind: MapMarker['kind'],
  label: string,
  position: Position,
  neighbor?: Position,
): MapMarker {
  return { kind, label, position, labelSide: neighbor && neighbor.lat > position.lat ? 'below' : 'above' };
}

/** The pin hides the label of the city under it, so the pin's label names that city. */
function formatGridLabel({ grid, position, radiusKm }: StationPosition): string {
  const city = radiusKm <= MAX_CITY_LABEL_RADIUS_KM ? findNearbyCity(position, CITY_LABEL_ZOOM) : undefined;
  return [grid, city].filter(Boolean).join(' near ');
}

export function buildMapScene(
  callsign: string,
  station: StationPosition,
  route: { origin: Position; leg: PathLeg } | null = null,
): MapScene {
  const hasGrid = !isEstimatedPosition(station);
  const areaRing = hasGrid ? buildGridRing(station.grid) : buildCircleRing(station);
  const locators =
    station.grid === null || isRegionCentre(station) ? [] : [station.grid, station.grid.slice(0, 4)];
  const gridRings = [...new Set(locators)].map(buildGridRing).filter((ring) => ring !== null);
  const pathPositions = route ? samplePath(route.origin, route.leg) : [];

  const shapes: PathShapes = {};
  if (areaRing) shapes.stationArea = { type: 'Polygon', coordinates: [areaRing.map(toCoordinates)] };
  if (gridRings.length > 0)
    shapes.gridSquare = {
      type: 'MultiLineString',
      coordinates: gridRings.map((ring) => ring.map(toCoordinates)),
    };
  if (pathPositions.length > 0)
    shapes.path = { type: 'LineString', coordinates: pathPositions.map(toCoordinates) };

  const markers = route ? [createMarker('origin', 'You', route.origin, pathPositions[1])] : [];
  const label = hasGrid && !route ? formatGridLabel(station) : callsign;
  if (!isRegionCentre(station))
    markers.push(createMarker('station', label, station.position, pathPositions[pathPositions.length - 2]));

  const endPositions = [...(route ? [route.origin] : []), station.position, ...(areaRing ?? [])];
  return { shapes, markers, endPositions, pathPositions };
}
