import { RADIANS_PER_DEGREE } from './angles';
import {
  computeGreatCirclePath,
  EARTH_CIRCUMFERENCE_KM,
  EARTH_RADIUS_KM,
  type GreatCirclePath,
} from './greatCircle';
import { isEstimatedPosition, type Position, type StationPosition } from './position';

/** Half the beamwidth of a three-element Yagi: with a larger error, the station can lie outside the main lobe. */
const MAX_ESTIMATE_UNCERTAINTY_DEGREES = 30;

export interface StationPath extends GreatCirclePath {
  /** The largest bearing error that `radiusKm` allows; 180 when it covers the origin or its antipode. */
  bearingUncertaintyDegrees: number;
  /** Whether the station is closer to the origin's antipode than to the origin. */
  isNearAntipode: boolean;
}

function computeBearingUncertainty(distanceKm: number, radiusKm: number): number {
  if (radiusKm === 0) return 0;
  const sine = Math.sin(radiusKm / EARTH_RADIUS_KM) / Math.sin(distanceKm / EARTH_RADIUS_KM);
  return sine < 1 ? Math.asin(sine) / RADIANS_PER_DEGREE : 180;
}

/**
 * Returns the path to a station. Both bearings are `null` when the position is the center of a ZIP code, call
 * area or country that lies too close to `origin`, or to its antipode, for a heading to be meaningful.
 */
export function computeStationPath(origin: Position, station: StationPosition): StationPath {
  const path = computeGreatCirclePath(origin, station.position);
  const bearingUncertaintyDegrees = computeBearingUncertainty(path.distanceKm, station.radiusKm);
  const stationPath = {
    ...path,
    bearingUncertaintyDegrees,
    isNearAntipode: path.distanceKm > EARTH_CIRCUMFERENCE_KM / 4,
  };
  return isEstimatedPosition(station) && bearingUncertaintyDegrees > MAX_ESTIMATE_UNCERTAINTY_DEGREES
    ? { ...stationPath, bearingDegrees: null, longPathBearingDegrees: null }
    : stationPath;
}
