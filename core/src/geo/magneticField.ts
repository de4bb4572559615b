import { magneticField, MODEL_VALID_UNTIL } from 'magvar';
import { normalizeBearing } from './angles';
import type { Position } from './position';

/** NOAA's caution zone: below this horizontal intensity, a magnetic compass is degraded or unusable. */
const MIN_HORIZONTAL_INTENSITY_NANOTESLA = 6000;

/** Returns the WMM2025 magnetic declination in degrees, east positive. */
export function computeDeclination(position: Position, date: Date, altitudeKm = 0): number {
  return magneticField(position.lat, position.lon, altitudeKm, date).declination;
}

export function isNearMagneticPole(position: Position, date: Date): boolean {
  return magneticField(position.lat, position.lon, 0, date).h < MIN_HORIZONTAL_INTENSITY_NANOTESLA;
}

export function isMagneticModelExpired(date: Date): boolean {
  return date.getUTCFullYear() >= MODEL_VALID_UNTIL;
}

export function toMagneticBearing(trueBearingDegrees: number, declinationDegrees: number): number {
  return normalizeBearing(trueBearingDegrees - declinationDegrees);
}
