import {
  createGridPosition,
  encodeLocator,
  findZipCentre,
  isDxRecord,
  parseLocatorInput,
  type PrefixInfo,
  type StationPosition,
  type StationRecord,
} from '@callsign-lookup/core';

const ZIP_RADIUS_KM = 10;
/** The locators of 0°, 0° and of the South Pole's first cell, which databases store for an unknown position. */
const PLACEHOLDER_GRID_PATTERN = /^(JJ00(aa|$)|AA00)/;

function locateGrid(grid: string | null): StationPosition | null {
  const result = parseLocatorInput(grid ?? '');
  return result.isValid && !PLACEHOLDER_GRID_PATTERN.test(result.locator)
    ? createGridPosition(result.locator)
    : null;
}

/** Returns the most precise position that `record` gives: its coordinates, its grid, or its ZIP code's center. */
export function locateRecord(record: StationRecord): StationPosition | null {
  if (isDxRecord(record)) return locateGrid(record.grid);
  const { lat, lon } = record;
  if (lat !== null && lon !== null)
    return { position: { lat, lon }, precision: 'address', grid: encodeLocator({ lat, lon }), radiusKm: 0 };
  const gridPosition = locateGrid(record.grid);
  if (gridPosition) return gridPosition;
  const position = findZipCentre(record.addressLine2);
  return (
    position && { position, precision: 'zip', grid: encodeLocator(position, 4), radiusKm: ZIP_RADIUS_KM }
  );
}

interface StationFacts {
  isAwayFromHome: boolean;
  record: StationRecord | null;
  prefixInfo: PrefixInfo | null;
  typedGrid: string | null;
}

/** Returns where the station is now. The record of a portable or mobile station describes only its home. */
export function locateStation({
  isAwayFromHome,
  record,
  prefixInfo,
  typedGrid,
}: StationFacts): StationPosition | null {
  if (typedGrid !== null) return createGridPosition(typedGrid);
  const estimatedPosition = prefixInfo?.estimatedPosition ?? null;
  if (!record || isAwayFromHome) return estimatedPosition;
  // A US call keeps its digit after a move, so an estimate could contradict the address beside it.
  const canEstimate = isDxRecord(record)
    ? record.dxcc === 0 || record.dxcc === prefixInfo?.dxcc
    : record.addressLine2 === '';
  return locateRecord(record) ?? (canEstimate ? estimatedPosition : null);
}
