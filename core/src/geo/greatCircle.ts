import { normalizeBearing, normalizeSignedAngle, RADIANS_PER_DEGREE } from './angles';
import type { Position } from './position';

export const EARTH_RADIUS_KM = 6371.0088;
export const EARTH_CIRCUMFERENCE_KM = 2 * Math.PI * EARTH_RADIUS_KM;
export const KM_PER_DEGREE = EARTH_CIRCUMFERENCE_KM / 360;

/** Positions within about 6 cm of each other, or of being antipodal, have no defined bearing. */
const MIN_CENTRAL_ANGLE_SINE = 1e-8;

/** Bearings are initial bearings from true north in [0, 360), or `null` where no single direction applies. */
export interface GreatCirclePath {
  distanceKm: number;
  bearingDegrees: number | null;
  longPathDistanceKm: number;
  longPathBearingDegrees: number | null;
}

export type PathType = 'short' | 'long';

/** The short or the long way around a `GreatCirclePath`. */
export type PathLeg = Pick<GreatCirclePath, 'distanceKm' | 'bearingDegrees'>;

/** Uses the `atan2` form of the central angle, which equals the haversine and stays accurate at the antipode. */
export function computeGreatCirclePath(from: Position, to: Position): GreatCirclePath {
  const sinFromLat = Math.sin(from.lat * RADIANS_PER_DEGREE);
  const cosFromLat = Math.cos(from.lat * RADIANS_PER_DEGREE);
  const sinToLat = Math.sin(to.lat * RADIANS_PER_DEGREE);
  const cosToLat = Math.cos(to.lat * RADIANS_PER_DEGREE);
  const deltaLon = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const meridianComponent = cosToLat * Math.cos(deltaLon);

  const east = cosToLat * Math.sin(deltaLon);
  const north = cosFromLat * sinToLat - sinFromLat * meridianComponent;
  const up = sinFromLat * sinToLat + cosFromLat * meridianComponent;
  const centralAngleSine = Math.sqrt(east * east + north * north);

  const distanceKm = Math.atan2(centralAngleSine, up) * EARTH_RADIUS_KM;
  const bearingDegrees =
    centralAngleSine < MIN_CENTRAL_ANGLE_SINE
      ? null
      : normalizeBearing(Math.atan2(east, north) / RADIANS_PER_DEGREE);
  return {
    distanceKm,
    bearingDegrees,
    longPathDistanceKm: EARTH_CIRCUMFERENCE_KM - distanceKm,
    longPathBearingDegrees: bearingDegrees === null ? null : normalizeBearing(bearingDegrees + 180),
  };
}

export function getPathLeg(path: GreatCirclePath, pathType: PathType): PathLeg {
  return pathType === 'short'
    ? { distanceKm: path.distanceKm, bearingDegrees: path.bearingDegrees }
    : { distanceKm: path.longPathDistanceKm, bearingDegrees: path.longPathBearingDegrees };
}

/** Returns the position `distanceKm` along the great circle that leaves `from` at `bearingDegrees`. */
export function computeDestination(from: Position, bearingDegrees: number, distanceKm: number): Position {
  const sinLat = Math.sin(from.lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(from.lat * RADIANS_PER_DEGREE);
  const centralAngleSine = Math.sin(distanceKm / EARTH_RADIUS_KM);
  const up = Math.cos(distanceKm / EARTH_RADIUS_KM);
  const north = centralAngleSine * Math.cos(bearingDegrees * RADIANS_PER_DEGREE);
  const east = centralAngleSine * Math.sin(bearingDegrees * RADIANS_PER_DEGREE);

  const meridianComponent = up * cosLat - north * sinLat;
  const axisComponent = up * sinLat + north * cosLat;
  return {
    lat: Math.atan2(axisComponent, Math.hypot(meridianComponent, east)) / RADIANS_PER_DEGREE,
    lon: normalizeSignedAngle(from.lon + Math.atan2(east, meridianComponent) / RADIANS_PER_DEGREE),
  };
}
