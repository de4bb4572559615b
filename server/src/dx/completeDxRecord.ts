import { resolvePrefix, type CountryTable, type DxRecord } from '@callsign-lookup/core';
import type { CallbookEntry } from './DxProvider';

/** ADIF uses code 0 for a station that is in no DXCC entity. */
const NO_ENTITY = { dxcc: 0, dxccName: '', cqZone: 0, ituZone: 0 };

/** Adds the entity's name, and the entity and zones where the callbook omits them. The callbook's values win. */
export function completeDxRecord(entry: CallbookEntry, countryTable: CountryTable): DxRecord {
  const prefixInfo = resolvePrefix(entry.callsign, countryTable);
  const dxcc = entry.dxcc ?? (prefixInfo ?? NO_ENTITY).dxcc;
  // The prefix's zones are more specific than the entity's defaults, but wrong for a station in another entity.
  const region = prefixInfo?.dxcc === dxcc ? prefixInfo : (countryTable.findEntity(dxcc) ?? NO_ENTITY);
  return {
    ...entry,
    country: entry.country ?? region.dxccName,
    dxcc,
    dxccName: region.dxccName,
    cqZone: entry.cqZone ?? region.cqZone,
    ituZone: entry.ituZone ?? region.ituZone,
  };
}
