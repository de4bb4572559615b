import type { CountryTable } from '@callsign-lookup/core';
import { useMemo } from 'react';
import { useDocument } from '../../store/hooks';
import { COUNTRY_TABLE_DOCUMENT, selectNewestTable } from './countryTableDocument';

/** The first call reads the downloaded table from storage, so nothing that renders at launch may call it. */
export function useCountryTable(): CountryTable {
  const downloadedData = useDocument(COUNTRY_TABLE_DOCUMENT);
  return useMemo(() => selectNewestTable(downloadedData), [downloadedData]);
}
