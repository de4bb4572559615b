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
  MAX_BEARING_UNCERTAINTY_DEGREES,
  type DistanceUnits,
  type PathType,
  type StationPath,
  type StationPosition,
} from '@callsign-lookup/core';
import type { Origin } from '../location/useOrigin';

export const MIN_REPORTED_UNCERTAINTY_DEGREES = 3;

export interface Readout {
  text: string;
  accessibleText: string;
}

export interface PathReadout {
  /** `null` where no single direction applies. */
  heading: Readout | null;
  distance: Readout;
  /** Why `heading` is `null` or too uncertain for a beam. */
  headingNote: string | null;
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

function createHeadingNote(origin: Origin, station: StationPosition, path: StationPath): string | null {
  const hasHeading = path.bearingDegrees !== null;
  if (hasHeading && path.bearingUncertaintyDegrees <= MAX_BEARING_UNCERTAINTY_DEGREES) return null;
  if (path.isNearAntipode) return 'Opposite you on the globe, so no one heading applies.';
  if (isRegionCentre(station)) return 'Their area is too large for a heading. Ask for their grid.';
  const note = hasHeading ? 'Only a rough heading this close.' : 'Too close for a heading.';
  return origin.source === 'myGrid' && path.isOriginCoarser
    ? `${note} You could be anywhere in your grid.`
    : note;
}

/** Formats a path with no more precision than its ends have. */
export function createPathReadout(
  origin: Origin,
  station: StationPosition,
  units: DistanceUnits,
  pathType: PathType = 'short',
): PathReadout {
  const path = computeStationPath(origin, station);
  const { distanceKm, bearingDegrees } = getPathLeg(path, pathType);
  const isEstimate =
    isEstimatedPosition(station) || path.bearingUncertaintyDegrees >= MIN_REPORTED_UNCERTAINTY_DEGREES;
  const isUpperBound = isEstimate && bearingDegrees === null && !path.isNearAntipode && pathType === 'short';
  const qualifier = QUALIFIERS[isUpperBound ? 'upperBound' : isEstimate ? 'approximate' : 'exact'];
  const unroundedKm = isUpperBound ? distanceKm + origin.radiusKm + station.radiusKm : distanceKm;
  const displayedKm = isRegionCentre(station) ? roundEstimate(unroundedKm, units) : unroundedKm;
  return {
    heading:
      bearingDegrees === null
        ? null
        : createReadout(qualifier, formatBearing(bearingDegrees), describeBearing(bearingDegrees)),
    distance: createReadout(
      qualifier,
      formatDistance(displayedKm, units),
      describeDistance(displayedKm, units),
    ),
    headingNote: createHeadingNote(origin, station, path),
  };
}

/** Returns what a screen reader announces. */
export function describePathReadout({ heading, distance, headingNote }: PathReadout): string {
  const sentences = [
    heading && `Heading ${heading.accessibleText}`,
    `Distance ${distance.accessibleText}`,
    headingNote,
  ];
  return sentences.filter(Boolean).join('. ');
}
