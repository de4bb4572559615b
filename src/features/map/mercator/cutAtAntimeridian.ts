import { RADIANS_PER_DEGREE } from '@callsign-lookup/core';
import { geoEquirectangular } from 'd3-geo';
import { geoProject } from 'd3-geo-projection';
import type { Geometry } from 'geojson';
import type { MapShapes } from '../mapLayers';
import { MAX_LATITUDE } from './mercatorCamera';

const RESAMPLING_TOLERANCE_DEGREES = 0.02;

type NestedCoordinates = number[] | NestedCoordinates[];

function negateY(coordinates: NestedCoordinates): void {
  if (typeof coordinates[1] === 'number') coordinates[1] = -coordinates[1];
  else (coordinates as NestedCoordinates[]).forEach(negateY);
}

/**
 * Converts spherical shapes to the planar GeoJSON that MapLibre expects: cut at the antimeridian and at the
 * top and bottom edges of the Mercator map, with polygons around a pole closed along those edges.
 */
export function cutAtAntimeridian(shapes: MapShapes): MapShapes {
  // `geoProject` distinguishes holes from exterior rings only while y points south.
  const projection = geoEquirectangular()
    .scale(1 / RADIANS_PER_DEGREE)
    .translate([0, 0])
    .precision(RESAMPLING_TOLERANCE_DEGREES)
    .clipExtent([
      [-181, -MAX_LATITUDE],
      [181, MAX_LATITUDE],
    ]);
  const planarShapes: Record<string, Geometry> = {};
  for (const [name, shape] of Object.entries(shapes)) {
    const geometry = geoProject(shape, projection);
    if (!geometry || geometry.type === 'GeometryCollection') continue;
    negateY(geometry.coordinates);
    planarShapes[name] = geometry;
  }
  return planarShapes;
}
