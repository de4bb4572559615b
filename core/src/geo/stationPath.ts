import { RADIANS_PER_DEGREE } from './angles';
import {
  computeGreatCirclePath,
  EARTH_CIRCUMFERENCE_KM,
  EARTH_RADIUS_KM,
  type GreatCirclePath,
} from './greatCircle';
import { isEstimatedPosition, type PathEndpoint, type StationPosition } from './position';

/** Half the beamwidth of a three-element Yagi: with a larger error, the station can lie outside the main lobe. */
export const MAX_BEARING_UNCERTAINTY_DEGREES = 30;

export interface StationPath extends GreatCirclePath {
  /** The largest bearing error that the sum of both radii allows; 180 when it covers the origin or its antipode. */
  bearingUncertaintyDegrees: number;
  /** Whether the station is closer to the origin's antipode than to the origin. */
  isNearAntipode: boolean;
  /** Whether the origin's `radiusKm` exceeds the station's. */
  isOriginCoarser: boolean;
}

function computeBearingUncertainty(distanceKm: number, radiusKm: number): number {
  if (radiusKm === 0) return 0;
  const sine = Math.sin(radiusKm / EARTH_RADIUS_KM) / Math.sin(distanceKm / EARTH_RADIUS_KM);
  return sine < 1 ? Math.asin(sine) / RADIANS_PER_DEGREE : 180;
}

/**
 * Returns the path to a station. Both bearings are `null` when one end lies within the other's radius, or when `station`
 * is the center of a ZIP code, call area or country and the bearing error can exceed `MAX_BEARING_UNCERTAINTY_DEGREES`.
 */
export function computeStationPath(origin: PathEndpoint, station: StationPosition): StationPath {
  const path = computeGreatCirclePath(origin.position, station.position);
  const { distanceKm } = path;
  const bearingUncertaintyDegrees = computeBearingUncertainty(distanceKm, origin.radiusKm + station.radiusKm);
  const stationPath = {
    ...path,
    bearingUncertaintyDegrees,
    isNearAntipode: distanceKm > EARTH_CIRCUMFERENCE_KM / 4,
    isOriginCoarser: origin.radiusKm > station.radiusKm,
  };
  const isBearingUnknown =
    distanceKm < Math.max(origin.radiusKm, station.radiusKm) ||
    (isEstimatedPosition(station) && bearingUncertaintyDegrees > MAX_BEARING_UNCERTAINTY_DEGREES);
  return isBearingUnknown
    ? { ...stationPath, bearingDegrees: null, longPathBearingDegrees: null }
    : stationPath;
}
