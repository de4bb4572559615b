import {
  describeBearing,
  describeDistance,
  isRegionCentre,
  spellCallsign,
  type Daylight,
  type DistanceUnits,
  type PathLeg,
  type PathType,
  type StationPosition,
} from '@callsign-lookup/core';

export const PATH_TYPE_LABELS: Record<PathType, string> = { short: 'Short path', long: 'Long path' };

const ESTIMATE_LABELS: Partial<Record<StationPosition['precision'], string>> = {
  zip: 'ZIP code only',
  area: 'Call area only',
  country: 'Country only',
};

/** Returns `undefined` for an address and for a grid square. */
export function getEstimateLabel({ precision }: StationPosition): string | undefined {
  return ESTIMATE_LABELS[precision];
}

export function describeStationPosition(callsign: string, station: StationPosition): string {
  const spelledCallsign = spellCallsign(callsign);
  if (isRegionCentre(station))
    return `The general area of ${spelledCallsign}. Its exact position is unknown.`;
  if (station.precision === 'zip' || station.grid === null)
    return `The approximate position of ${spelledCallsign}.`;
  return `${spelledCallsign} in grid square ${spellCallsign(station.grid.toUpperCase())}.`;
}

/** Returns "Day" or "Night", followed by ", grey line" within that band. */
export function describeDaylight({ isDay, isInGreyLine }: Daylight): string {
  return `${isDay ? 'Day' : 'Night'}${isInGreyLine ? ', grey line' : ''}`;
}

export function describePathLeg(pathType: PathType, leg: PathLeg, units: DistanceUnits): string {
  const heading =
    leg.bearingDegrees === null ? 'no heading' : `true heading ${describeBearing(leg.bearingDegrees)}`;
  return `${PATH_TYPE_LABELS[pathType]}: ${describeDistance(leg.distanceKm, units)}, ${heading}`;
}
