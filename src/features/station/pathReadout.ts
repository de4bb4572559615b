import {
  computeStationPath,
  convertDistance,
  describeBearing,
  describeDistance,
  formatBearing,
  formatDistance,
  getPathLeg,
  isEstimatedPosition,
  isRegionCentre,
  type DistanceUnits,
  type PathType,
  type Position,
  type StationPosition,
} from '@callsign-lookup/core';

export interface Readout {
  text: string;
  accessibleText: string;
}

export interface PathReadout {
  /** `null` where no single direction applies. */
  heading: Readout | null;
  distance: Readout;
  missingHeadingReason: string | null;
}

const QUALIFIERS = {
  exact: { text: '', accessibleText: '' },
  approximate: { text: '~', accessibleText: 'about ' },
  upperBound: { text: '<', accessibleText: 'less than ' },
} satisfies Record<string, Readout>;

function createReadout(qualifier: Readout, text: string, accessibleText: string): Readout {
  return { text: qualifier.text + text, accessibleText: qualifier.accessibleText + accessibleText };
}

/** Rounds `distanceKm` so that it has two significant digits in `units`. */
function roundEstimate(distanceKm: number, units: DistanceUnits): number {
  return Number(convertDistance(distanceKm, units).toPrecision(2)) / convertDistance(1, units);
}

/** Formats a path with no more precision than `station` has. */
export function createPathReadout(
  origin: Position,
  station: StationPosition,
  units: DistanceUnits,
  pathType: PathType = 'short',
): PathReadout {
  const path = computeStationPath(origin, station);
  const { distanceKm, bearingDegrees } = getPathLeg(path, pathType);
  const isEstimate = isEstimatedPosition(station);
  const isNearby = bearingDegrees === null && !path.isNearAntipode;
  const isUpperBound = isEstimate && isNearby && pathType === 'short';
  const qualifier = QUALIFIERS[isUpperBound ? 'upperBound' : isEstimate ? 'approximate' : 'exact'];
  const unroundedKm = isUpperBound ? distanceKm + station.radiusKm : distanceKm;
  const displayedKm = isRegionCentre(station) ? roundEstimate(unroundedKm, units) : unroundedKm;
  const distance = createReadout(
    qualifier,
    formatDistance(displayedKm, units),
    describeDistance(displayedKm, units),
  );
  if (bearingDegrees === null) {
    const missingHeadingReason = isNearby
      ? 'Too close for a heading.'
      : 'Opposite you on the globe, so no one heading applies.';
    return { heading: null, distance, missingHeadingReason };
  }
  const heading = createReadout(qualifier, formatBearing(bearingDegrees), describeBearing(bearingDegrees));
  return { heading, distance, missingHeadingReason: null };
}
