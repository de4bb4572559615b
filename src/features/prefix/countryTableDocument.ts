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

/** An app update can bundle a newer release than the last download. */
export function selectNewestTable(downloadedData: CountryTableData | undefined): CountryTable {
  return downloadedData && downloadedData.releaseDate > BUNDLED_COUNTRY_TABLE.releaseDate
    ? createCountryTable(downloadedData)
    : BUNDLED_COUNTRY_TABLE;
}
