export const CONTINENT_NAMES = {
  AF: 'Africa',
  AN: 'Antarctica',
  AS: 'Asia',
  EU: 'Europe',
  NA: 'North America',
  OC: 'Oceania',
  SA: 'South America',
} as const;

export type Continent = keyof typeof CONTINENT_NAMES;

export const BUCKET_KEY_LENGTH = 2;
export const REGION_INDEX_RADIX = 36;

/** A country file as plain JSON. A lookup decodes only the bucket and the region that it reads. */
export interface CountryTableData {
  /** `YYYY-MM-DD`. */
  releaseDate: string;
  /**
   * One `dxcc,dxccName,areaName,continent,cqZone,ituZone,lat,lon` per distinct combination, east positive. The
   * first region with a DXCC code holds that entity's default zones.
   */
  regions: string[];
  /**
   * The entries, grouped by their first two characters and separated by spaces. Each is its remaining characters,
   * then `=` for an exact callsign or `:` for a prefix, then its index in `regions` in base 36.
   */
  buckets: Record<string, string>;
}
