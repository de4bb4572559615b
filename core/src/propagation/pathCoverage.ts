import { computeGreatCirclePath, isRegionCentre, type Position, type StationPosition } from '../geo';
import { TRAINED_DISTANCE_KM } from './circuit';

/**
 * - `insideRegion`: only the station's country or call area is known, and the origin lies within its radius.
 * - `tooClose`: ground wave dominates, which the model does not predict.
 * - `shortPathOnly`: the long path exceeds the trained distance, so its prediction is an extrapolation.
 */
export type PathCoverage = 'insideRegion' | 'tooClose' | 'shortPathOnly' | 'bothPaths';

/** Returns which of the paths from `origin` to `station` the band model covers. */
export function getPathCoverage(origin: Position, station: StationPosition): PathCoverage {
  const { distanceKm, longPathDistanceKm } = computeGreatCirclePath(origin, station.position);
  if (isRegionCentre(station) && distanceKm < station.radiusKm) return 'insideRegion';
  if (distanceKm < TRAINED_DISTANCE_KM.min) return 'tooClose';
  return longPathDistanceKm > TRAINED_DISTANCE_KM.max ? 'shortPathOnly' : 'bothPaths';
}
