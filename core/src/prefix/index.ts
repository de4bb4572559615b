export { BUNDLED_COUNTRY_TABLE, createCountryTable, type CountryTable } from './countryTable';
export { CONTINENT_NAMES, countryTableDataSchema, type CountryTableData } from './CountryTableData';
export { parseCountryFile, parseCountryFileIncrementally } from './parseCountryFile';
export type { PrefixInfo } from './PrefixInfo';
export { resolvePartialCallsign, resolvePrefix } from './resolvePrefix';
export { findStatePrefix, US_CALL_AREA_STATES } from './usCallAreas';
