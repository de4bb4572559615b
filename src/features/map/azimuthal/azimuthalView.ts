import {
  clamp,
  computeGreatCirclePath,
  convertDistance,
  EARTH_CIRCUMFERENCE_KM,
  EARTH_RADIUS_KM,
  KM_PER_DEGREE,
  type Bounds,
  type DistanceUnits,
  type Position,
} from '@callsign-lookup/core';
import { geoAzimuthalEquidistant, geoBounds, geoCircle, geoPath, type GeoProjection } from 'd3-geo';
import type { MapScene } from '../buildMapScene';
import { toCoordinates, type MapShapes } from '../mapLayers';
import { loadBaseShapes, type BaseShapes } from '../tiles/baseMap';
import { getLevelIndex, listTileIndexes, WORLD_SIZE_PX } from '../tiles/tileGrid';

const MIN_RANGE_KM = 5;
/** The antipode itself projects to the whole rim, so the map ends just short of it. */
const MAX_RANGE_KM = 179.9 * KM_PER_DEGREE;
const FIT_MARGIN = 1.3;

/** Converts a true scale to the Mercator zoom that has it at latitude 55°, where Mercator enlarges 1.75 times. */
const MERCATOR_ENLARGEMENT = 1.75;

/** A disc centered on the origin, in pixel coordinates with (0, 0) at its center. */
export interface AzimuthalView {
  projection: GeoProjection;
  radiusPx: number;
  rangeKm: number;
  bounds: Bounds;
  /** Selects the level of detail and the labels. */
  zoom: number;
}

export function constrainRange(rangeKm: number): number {
  return clamp(rangeKm, MIN_RANGE_KM, MAX_RANGE_KM);
}

export function fitRange(origin: Position, { endPositions, pathPositions }: MapScene): number {
  const distancesKm = [...endPositions, ...pathPositions].map(
    (position) => computeGreatCirclePath(origin, position).distanceKm,
  );
  return constrainRange(Math.max(...distancesKm) * FIT_MARGIN);
}

export function createAzimuthalView(origin: Position, rangeKm: number, radiusPx: number): AzimuthalView {
  const pixelsPerKm = radiusPx / rangeKm;
  const rangeDegrees = rangeKm / KM_PER_DEGREE;
  const [[west, south], [east, north]] = geoBounds(
    geoCircle().center(toCoordinates(origin)).radius(rangeDegrees)(),
  );
  return {
    projection: geoAzimuthalEquidistant()
      .rotate([-origin.lon, -origin.lat])
      .scale(pixelsPerKm * EARTH_RADIUS_KM)
      .translate([0, 0])
      .clipAngle(rangeDegrees),
    radiusPx,
    rangeKm,
    bounds: { south, west, north, east: east < west ? east + 360 : east },
    zoom: Math.log2((pixelsPerKm * EARTH_CIRCUMFERENCE_KM) / WORLD_SIZE_PX / MERCATOR_ENLARGEMENT),
  };
}

export function loadVisibleBaseShapes({ bounds, zoom }: AzimuthalView): BaseShapes {
  return loadBaseShapes(getLevelIndex(zoom), listTileIndexes(bounds));
}

/** Returns the SVG path data of each shape. */
export function projectShapes(
  { projection }: AzimuthalView,
  shapes: MapShapes,
): Partial<Record<keyof MapShapes, string>> {
  const formatPath = geoPath(projection).digits(1);
  return Object.fromEntries(
    Object.entries(shapes).map(([name, shape]) => [name, formatPath(shape) ?? undefined]),
  );
}

/** Returns two to five distances within `rangeKm`, in kilometers, that are round numbers in `units`. */
export function listRingDistances(rangeKm: number, units: DistanceUnits): number[] {
  const range = convertDistance(rangeKm, units);
  const magnitude = 10 ** Math.floor(Math.log10(range / 2.2));
  const step = [5, 2, 1].map((factor) => factor * magnitude).find((candidate) => candidate <= range / 2.2)!;
  return Array.from(
    { length: Math.floor((0.92 * range) / step) },
    (_, index) => ((index + 1) * step * rangeKm) / range,
  );
}
