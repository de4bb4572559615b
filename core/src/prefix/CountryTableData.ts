import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';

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
export const countryTableDataSchema = z.object({
  releaseDate: calendarDateSchema,
  /**
   * One `dxcc,dxccName,areaName,continent,cqZone,ituZone,lat,lon` per distinct combination, east positive. The
   * first region with a DXCC code holds that entity's default zones.
   */
  regions: z.array(z.string()).min(1),
  /**
   * The entries, grouped by their first two characters and separated by spaces. Each is its remaining characters,
   * then `=` for an exact callsign or `:` for a prefix, then its index in `regions` in base 36.
   */
  buckets: z.record(z.string(), z.string()),
});

export type CountryTableData = z.infer<typeof countryTableDataSchema>;
