import {
  isRegionCentre,
  spellCallsign,
  type Daylight,
  type PathType,
  type StationPosition,
} from '@callsign-lookup/core';

export const PATH_TYPE_LABELS: Record<PathType, string> = { short: 'Short path', long: 'Long path' };

const ESTIMATE_NAMES: Partial<Record<StationPosition['precision'], string>> = {
  zip: 'ZIP code',
  area: 'call area',
  country: 'country',
};

/** Names the region whose center is the position; `undefined` for an address and for a grid square. */
export function getEstimateName({ precision }: StationPosition): string | undefined {
  return ESTIMATE_NAMES[precision];
}

export function describeStationPosition(callsign: string, station: StationPosition): string {
  const spelledCallsign = spellCallsign(callsign);
  if (isRegionCentre(station))
    return `The general area of ${spelledCallsign}. Its exact position is unknown.`;
  if (station.precision === 'zip' || station.grid === null)
    return `The approximate position of ${spelledCallsign}.`;
  return `${spelledCallsign} in grid square ${spellCallsign(station.grid.toUpperCase())}.`;
}

/** Returns "Day" or "Night", followed by ", gray line" within that band. */
export function describeDaylight({ isDay, isInGreyLine }: Daylight): string {
  return `${isDay ? 'Day' : 'Night'}${isInGreyLine ? ', gray line' : ''}`;
}
