import { getPosition } from 'suncalc';
import { computeDestination, computeGreatCirclePath, KM_PER_DEGREE, type Position } from '../geo';

/** The geometric altitude of the Sun's center at sunrise and sunset: refraction plus the solar radius. */
export const SUNRISE_ALTITUDE_DEGREES = -0.833;

/** The gray line is the band in which the Sun is at most this far above or below the horizon. */
export const GREY_LINE_ALTITUDE_DEGREES = 6;

export interface Daylight {
  /** `true` between sunrise and sunset. */
  isDay: boolean;
  isInGreyLine: boolean;
}

function moveTowardSun(observer: Position, date: Date): Position {
  const { azimuth, altitude } = getPosition(date, observer.lat, observer.lon);
  return computeDestination(observer, azimuth, (90 - altitude) * KM_PER_DEGREE);
}

/** Returns the position that has the Sun at its zenith. The second step removes suncalc's refraction term. */
export function computeSubsolarPoint(date: Date): Position {
  return moveTowardSun(moveTowardSun({ lat: 0, lon: 0 }, date), date);
}

export function computeDaylight(position: Position, date: Date): Daylight {
  const { distanceKm } = computeGreatCirclePath(position, computeSubsolarPoint(date));
  const altitudeDegrees = 90 - distanceKm / KM_PER_DEGREE;
  return {
    isDay: altitudeDegrees > SUNRISE_ALTITUDE_DEGREES,
    isInGreyLine: Math.abs(altitudeDegrees) <= GREY_LINE_ALTITUDE_DEGREES,
  };
}
