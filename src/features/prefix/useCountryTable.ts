import type { CountryTable } from '@callsign-lookup/core';
import { useDocument } from '../../store/hooks';
import { COUNTRY_TABLE_DOCUMENT, selectNewestTable } from './countryTableDocument';

/** The first call reads the downloaded table from storage, so nothing that renders at launch may call it. */
export function useCountryTable(): CountryTable {
  return selectNewestTable(useDocument(COUNTRY_TABLE_DOCUMENT));
}
