import {
  formatCurrentLocation,
  isDxRecord,
  type CountryTable,
  type ParsedCallsign,
  type PrefixInfo,
  type StationPosition,
  type StationRecord,
} from '@callsign-lookup/core';
import { describeTypedCallsign } from '../home/describeTypedCallsign';
import type { StationPrefix } from './resolveStationPrefix';

const PRECISION_CAPTIONS: Partial<Record<StationPosition['precision'], string>> = {
  address: 'License address',
  grid: 'Center of the listed grid',
  zip: 'Approximate: ZIP code center',
};

const ESTIMATE_CAPTIONS = { prefix: 'Estimate from the prefix', homeState: 'Estimate: their home call area' };

interface LocationDescription {
  flag: string;
  title: string;
  details: string[];
  isHome: boolean;
}

/** Names the record's location for a station at home, and otherwise the location that the prefix gives. */
export function describeLocation(
  query: ParsedCallsign,
  record: StationRecord | null,
  prefixInfo: PrefixInfo | null,
  table: CountryTable,
): LocationDescription {
  const homeLocation = record && formatCurrentLocation(query.callsign, record);
  if (record && homeLocation !== null) {
    const flag = isDxRecord(record) ? table.findEntity(record.dxcc)?.flag : undefined;
    return { flag: flag ?? '', title: homeLocation, details: [], isHome: true };
  }
  const { flag, title, areaName, details } = describeTypedCallsign(query.callsign, prefixInfo)!;
  return { flag, title: areaName === null ? title : `${title}: ${areaName}`, details, isHome: false };
}

export function describePositionSource(
  stationPosition: StationPosition | null,
  estimateSource: StationPrefix['source'],
  isGridTyped: boolean,
): string {
  if (isGridTyped) return 'Position from the grid you typed';
  return stationPosition
    ? (PRECISION_CAPTIONS[stationPosition.precision] ?? ESTIMATE_CAPTIONS[estimateSource])
    : 'Position unknown. Ask for their grid.';
}
