import {
  formatRecordLocation,
  isDxRecord,
  resolvePrefix,
  type CountryTable,
  type ParsedCallsign,
  type StationPosition,
  type StationRecord,
} from '@callsign-lookup/core';
import { describeTypedCallsign } from '../home/describeTypedCallsign';

const PRECISION_CAPTIONS: Record<StationPosition['precision'], string> = {
  address: 'License address',
  grid: 'Centre of the listed grid',
  zip: 'Approximate: ZIP code centre',
  area: 'Estimate from the prefix',
  country: 'Estimate from the prefix',
};

interface LocationDescription {
  flag: string;
  title: string;
  details: string[];
}

/** Names the record's location for a station at home, and otherwise the location that the prefix gives. */
export function describeLocation(
  query: ParsedCallsign,
  record: StationRecord | null,
  table: CountryTable,
): LocationDescription {
  const homeLocation = record && !query.isAwayFromHome ? formatRecordLocation(record) : null;
  if (record && homeLocation !== null) {
    const flag = isDxRecord(record) ? table.findEntity(record.dxcc)?.flag : undefined;
    return { flag: flag ?? '', title: homeLocation, details: [] };
  }
  const { flag, title, areaName, details } = describeTypedCallsign(
    query.callsign,
    resolvePrefix(query, table),
  )!;
  return { flag, title: areaName === null ? title : `${title}: ${areaName}`, details };
}

export function describePositionSource(
  stationPosition: StationPosition | null,
  isGridTyped: boolean,
): string {
  if (isGridTyped) return 'Position from the grid you typed';
  return stationPosition
    ? PRECISION_CAPTIONS[stationPosition.precision]
    : 'Position unknown. Ask for their grid.';
}
