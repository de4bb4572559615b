import type { Bounds } from '@callsign-lookup/core';
import { geoArea, geoEquirectangular, geoIdentity } from 'd3-geo';
import { geoProject } from 'd3-geo-projection';
import type { Geometry } from 'geojson';
import type { BaseShapes } from '../../src/features/map/tiles/baseMap';
import type { Coordinates, Line, TileGeometry } from '../../src/features/map/tiles/tileFormat';
import { getTileBounds, TILE_COLUMN_COUNT, TILE_ROW_COUNT } from '../../src/features/map/tiles/tileGrid';

/** About 400 m² on the Earth, in steradians. */
const MIN_RING_AREA = 1e-11;

/** `geometry` is planar with y pointing south, the orientation in which `geoProject` recognizes holes. */
function clipToBounds(geometry: Geometry | null, { south, west, north, east }: Bounds): Geometry | null {
  return (
    geometry &&
    geoProject(
      geometry,
      geoIdentity().clipExtent([
        [west, -north],
        [east, -south],
      ]),
    )
  );
}

/** Returns one planar geometry per tile. Clipping by column first saves most of the passes over the input. */
function splitIntoTiles(geometry: Geometry): (Geometry | null)[] {
  const projection = geoEquirectangular()
    .scale(180 / Math.PI)
    .translate([0, 0])
    .precision(0);
  const planarGeometry = geoProject(geometry, projection);
  return Array.from({ length: TILE_COLUMN_COUNT }, (_, column) => column * TILE_ROW_COUNT).flatMap(
    (firstTileIndex) => {
      const columnGeometry = clipToBounds(planarGeometry, { ...getTileBounds(firstTileIndex), north: 90 });
      return Array.from({ length: TILE_ROW_COUNT }, (_, row) =>
        clipToBounds(columnGeometry, getTileBounds(firstTileIndex + row)),
      );
    },
  );
}

function quantizeLine(planarLine: number[][], unitsPerDegree: number): Line {
  const quantizeDegrees = (degrees: number) => Math.round(degrees * unitsPerDegree) / unitsPerDegree;
  return planarLine
    .map(([x, y]): Coordinates => [quantizeDegrees(x!), quantizeDegrees(-y!)])
    .filter(([lon, lat], index, line) => lon !== line[index - 1]?.[0] || lat !== line[index - 1]?.[1]);
}

function isClockwise(ring: Line): boolean {
  const area = geoArea({ type: 'Polygon', coordinates: [ring] });
  return ring.length >= 4 && area > MIN_RING_AREA && area < 2 * Math.PI;
}

/** Omits the rings that quantization collapses or reverses. */
function quantizePolygons(geometry: Geometry | null, unitsPerDegree: number): Line[][] {
  if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') return [];
  return (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates)
    .map((rings) => rings.map((ring) => quantizeLine(ring, unitsPerDegree)))
    .filter(([exterior]) => isClockwise(exterior!))
    .map((rings) => rings.filter((ring, index) => index === 0 || isClockwise(ring.toReversed())));
}

function quantizeLines(geometry: Geometry | null, unitsPerDegree: number): Line[] {
  if (geometry?.type !== 'LineString' && geometry?.type !== 'MultiLineString') return [];
  return (geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates)
    .map((line) => quantizeLine(line, unitsPerDegree))
    .filter((line) => line.length >= 2);
}

export function clipToTiles(shapes: BaseShapes, unitsPerDegree: number): TileGeometry[] {
  const lakes = splitIntoTiles(shapes.lakes);
  const countryBorders = splitIntoTiles(shapes.countryBorders);
  const stateBorders = splitIntoTiles(shapes.stateBorders);
  return splitIntoTiles(shapes.land).map((land, tileIndex) => ({
    land: quantizePolygons(land, unitsPerDegree),
    lakes: quantizePolygons(lakes[tileIndex]!, unitsPerDegree),
    countryBorders: quantizeLines(countryBorders[tileIndex]!, unitsPerDegree),
    stateBorders: quantizeLines(stateBorders[tileIndex]!, unitsPerDegree),
  }));
}
