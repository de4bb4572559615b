import { computeGreatCirclePath } from './greatCircle';
import type { Bounds, Position, StationPosition } from './position';

/** The radix and the code of the zero character of each pair: field, square, subsquare, extended square. */
const PAIR_ENCODINGS = [
  { radix: 18, zeroCode: 'A'.charCodeAt(0) },
  { radix: 10, zeroCode: '0'.charCodeAt(0) },
  { radix: 24, zeroCode: 'a'.charCodeAt(0) },
  { radix: 10, zeroCode: '0'.charCodeAt(0) },
];
const FINEST_CELL_COUNT = 18 * 10 * 24 * 10;
const LOCATOR_PATTERN = /^[A-R]{2}(\d\d([A-X]{2}(\d\d)?)?)?$/i;

/** Keeps a decimal coordinate on a cell edge from rounding into the cell to its south or west. */
const EDGE_TOLERANCE_CELLS = 1e-9;

/** Returns the Maidenhead locator of the cell that contains the position, such as "FN31pr". */
export function encodeLocator({ lat, lon }: Position, length: 2 | 4 | 6 | 8 = 6): string {
  const column = Math.floor(((lon + 180) / 360) * FINEST_CELL_COUNT + EDGE_TOLERANCE_CELLS);
  const row = Math.min(
    Math.floor(((lat + 90) / 180) * FINEST_CELL_COUNT + EDGE_TOLERANCE_CELLS),
    FINEST_CELL_COUNT - 1,
  );
  let locator = '';
  let cellSize = FINEST_CELL_COUNT;
  for (let pairIndex = 0; pairIndex < length / 2; pairIndex++) {
    const { radix, zeroCode } = PAIR_ENCODINGS[pairIndex]!;
    cellSize /= radix;
    locator += String.fromCharCode(
      zeroCode + (Math.floor(column / cellSize) % radix),
      zeroCode + (Math.floor(row / cellSize) % radix),
    );
  }
  return locator;
}

/** Returns `locator` in its conventional case ("FN31pr"), or `null` when it is invalid. */
export function normalizeLocator(locator: string): string | null {
  return LOCATOR_PATTERN.test(locator)
    ? locator.slice(0, 2).toUpperCase() + locator.slice(2).toLowerCase()
    : null;
}

/** Returns the edges of the cell in degrees, or `null` when `locator` is invalid. */
export function decodeLocatorBounds(locator: string): Bounds | null {
  const normalizedLocator = normalizeLocator(locator);
  if (normalizedLocator === null) return null;
  let south = -90;
  let west = -180;
  let height = 180;
  for (let pairIndex = 0; pairIndex < normalizedLocator.length / 2; pairIndex++) {
    const { radix, zeroCode } = PAIR_ENCODINGS[pairIndex]!;
    height /= radix;
    west += (normalizedLocator.charCodeAt(2 * pairIndex) - zeroCode) * 2 * height;
    south += (normalizedLocator.charCodeAt(2 * pairIndex + 1) - zeroCode) * height;
  }
  return { south, west, north: south + height, east: west + 2 * height };
}

/** Returns the center of the cell, or `null` when `locator` is invalid. */
export function decodeLocator(locator: string): Position | null {
  const bounds = decodeLocatorBounds(locator);
  return bounds && { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
}

/** Returns the position of a station known only by `locator`, or `null` when `locator` is invalid. */
export function createGridPosition(locator: string): StationPosition | null {
  const bounds = decodeLocatorBounds(locator);
  const position = decodeLocator(locator);
  if (!bounds || !position) return null;
  const radiusKm = computeGreatCirclePath(position, { lat: bounds.south, lon: bounds.west }).distanceKm;
  return { position, precision: 'grid', grid: normalizeLocator(locator), radiusKm };
}
