import { formatCount, formatQuantity } from '../formatCount';
import { normalizeBearing } from './angles';

export type DistanceUnits = 'mi' | 'km';

const MILES_PER_KM = 0.621371;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const COMPASS_POINT_NAMES = 'north northeast east southeast south southwest west northwest'.split(' ');
const UNIT_NAMES = { mi: 'mile', km: 'kilometer' };

export function convertDistance(distanceKm: number, units: DistanceUnits): number {
  return units === 'mi' ? distanceKm * MILES_PER_KM : distanceKm;
}

/** Formats as "8,819 km". */
export function formatDistance(distanceKm: number, units: DistanceUnits): string {
  return `${formatCount(Math.round(convertDistance(distanceKm, units)))} ${units}`;
}

/** Formats as "8,819 kilometers", for screen readers. */
export function describeDistance(distanceKm: number, units: DistanceUnits): string {
  return formatQuantity(Math.round(convertDistance(distanceKm, units)), UNIT_NAMES[units]);
}

function roundBearing(bearingDegrees: number): number {
  return normalizeBearing(Math.round(bearingDegrees));
}

function getCompassPointIndex(bearingDegrees: number): number {
  return Math.round(roundBearing(bearingDegrees) / 45) % COMPASS_POINTS.length;
}

/** Formats as "047°". */
export function formatDegrees(bearingDegrees: number): string {
  return `${String(roundBearing(bearingDegrees)).padStart(3, '0')}°`;
}

/** Formats as "047° NE". */
export function formatBearing(bearingDegrees: number): string {
  return `${formatDegrees(bearingDegrees)} ${COMPASS_POINTS[getCompassPointIndex(bearingDegrees)]!}`;
}

/** Formats as "47 degrees, northeast", for screen readers. */
export function describeBearing(bearingDegrees: number): string {
  const degrees = roundBearing(bearingDegrees);
  return `${formatQuantity(degrees, 'degree')}, ${COMPASS_POINT_NAMES[getCompassPointIndex(degrees)]!}`;
}
