import type { Bounds } from '@callsign-lookup/core';

/** The width of MapLibre's world at zoom 0. Each zoom level doubles it. */
export const WORLD_SIZE_PX = 512;

const TILE_SIZE_DEGREES = 15;
export const TILE_COLUMN_COUNT = 360 / TILE_SIZE_DEGREES;
export const TILE_ROW_COUNT = 180 / TILE_SIZE_DEGREES;

/** Every level of detail covers the same grid, so one map can mix tiles of different levels. */
export const DETAIL_LEVELS = [
  { minZoom: -Infinity, unitsPerDegree: 10 },
  { minZoom: 3, unitsPerDegree: 100 },
  { minZoom: 6, unitsPerDegree: 250 },
];

export function getLevelIndex(zoom: number): number {
  return DETAIL_LEVELS.filter(({ minZoom }) => minZoom <= zoom).length - 1;
}

/** Tiles are numbered from south to north within a column, and columns from 180° W eastward. */
export function getTileBounds(tileIndex: number): Bounds {
  const west = Math.floor(tileIndex / TILE_ROW_COUNT) * TILE_SIZE_DEGREES - 180;
  const south = (tileIndex % TILE_ROW_COUNT) * TILE_SIZE_DEGREES - 90;
  return { west, south, east: west + TILE_SIZE_DEGREES, north: south + TILE_SIZE_DEGREES };
}

/** Returns the index of each tile that intersects the bounds. */
export function listTileIndexes({ south, west, north, east }: Bounds): number[] {
  const firstRow = Math.max(Math.floor((south + 90) / TILE_SIZE_DEGREES), 0);
  const lastRow = Math.min(Math.floor((north + 90) / TILE_SIZE_DEGREES), TILE_ROW_COUNT - 1);
  const firstColumn = Math.floor((west + 180) / TILE_SIZE_DEGREES);
  const lastColumn = Math.min(
    Math.floor((east + 180) / TILE_SIZE_DEGREES),
    firstColumn + TILE_COLUMN_COUNT - 1,
  );

  const tileIndexes = [];
  for (let column = firstColumn; column <= lastColumn; column++) {
    const wrappedColumn = ((column % TILE_COLUMN_COUNT) + TILE_COLUMN_COUNT) % TILE_COLUMN_COUNT;
    for (let row = firstRow; row <= lastRow; row++) tileIndexes.push(wrappedColumn * TILE_ROW_COUNT + row);
  }
  return tileIndexes.sort((a, b) => a - b);
}
