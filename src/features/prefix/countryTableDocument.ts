import {
  BUNDLED_COUNTRY_TABLE,
  countryTableDataSchema,
  createCountryTable,
  type CountryTable,
  type CountryTableData,
} from '@callsign-lookup/core';
import type { StoredDocument } from '../../store/documents';

export const COUNTRY_TABLE_DOCUMENT: StoredDocument<CountryTableData> = {
  name: 'countryTable',
  schema: countryTableDataSchema,
};

/** Callers share one table, so that each part of it is decoded once. */
const tableByData = new WeakMap<CountryTableData, CountryTable>();

/** An app update can bundle a newer release than the last download. */
export function selectNewestTable(downloadedData: CountryTableData | undefined): CountryTable {
  if (!downloadedData || downloadedData.releaseDate <= BUNDLED_COUNTRY_TABLE.releaseDate)
    return BUNDLED_COUNTRY_TABLE;
  const table = tableByData.get(downloadedData) ?? createCountryTable(downloadedData);
  tableByData.set(downloadedData, table);
  return table;
}
