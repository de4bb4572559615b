import { normalizeBearing, type Bounds } from '@callsign-lookup/core';
import type { MultiLineString, MultiPolygon } from 'geojson';
import { decodeTile, type Tile } from './decodeTile';
import { ENCODED_TILES } from './generated/encodedTiles';
import { PLACE_KINDS, type Place } from './tileFormat';
import { getLevelIndex, listTileIndexes } from './tileGrid';

export interface BaseShapes {
  land: MultiPolygon;
  lakes: MultiPolygon;
  countryBorders: MultiLineString;
  stateBorders: MultiLineString;
}

const decodedTiles = ENCODED_TILES.map((): (Tile | undefined)[] => []);

function getTile(levelIndex: number, tileIndex: number): Tile {
  return (decodedTiles[levelIndex]![tileIndex] ??= decodeTile(
    ENCODED_TILES[levelIndex]![tileIndex]!,
    levelIndex,
    tileIndex,
  ));
}

/** Merges the tiles `tileIndexes` of one level. `includesWorld` adds all other tiles at the coarsest level. */
export function loadBaseShapes(levelIndex: number, tileIndexes: number[], includesWorld = false): BaseShapes {
  const tiles = includesWorld
    ? ENCODED_TILES[0]!.map((_, tileIndex) =>
        getTile(tileIndexes.includes(tileIndex) ? levelIndex : 0, tileIndex),
      )
    : tileIndexes.map((tileIndex) => getTile(levelIndex, tileIndex));
  return {
    land: { type: 'MultiPolygon', coordinates: tiles.flatMap((tile) => tile.land) },
    lakes: { type: 'MultiPolygon', coordinates: tiles.flatMap((tile) => tile.lakes) },
    countryBorders: { type: 'MultiLineString', coordinates: tiles.flatMap((tile) => tile.countryBorders) },
    stateBorders: { type: 'MultiLineString', coordinates: tiles.flatMap((tile) => tile.stateBorders) },
  };
}

/** Returns the places within `bounds` whose labels have room at `zoom`, the most important first. */
export function loadPlaces(bounds: Bounds, zoom: number): Place[] {
  const levelIndex = getLevelIndex(zoom);
  return listTileIndexes(bounds)
    .flatMap((tileIndex) => getTile(levelIndex, tileIndex).places)
    .filter(
      ({ minZoom, coordinates }) =>
        minZoom <= Math.max(Math.round(zoom), 0) &&
        coordinates[1] >= bounds.south &&
        coordinates[1] <= bounds.north &&
        normalizeBearing(coordinates[0] - bounds.west) <= bounds.east - bounds.west,
    )
    .sort((a, b) => a.minZoom - b.minZoom || PLACE_KINDS.indexOf(a.kind) - PLACE_KINDS.indexOf(b.kind));
}
