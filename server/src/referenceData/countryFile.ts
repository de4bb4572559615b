import {
  addDays,
  BUNDLED_COUNTRY_TABLE,
  createCountryTable,
  parseCountryFile,
  toCalendarDate,
  type CalendarDate,
  type CountryTable,
} from '@callsign-lookup/core';
import type { Pool, PoolClient } from 'pg';
import { UpstreamError } from '../upstream/UpstreamError';
import type { ReferenceFile } from './refreshReferenceFile';

/** A mistyped release date further ahead would block every later release. */
const MAX_FUTURE_DAY_COUNT = 7;

interface StoredCountryFile {
  releaseDate: CalendarDate;
  /** `null` unless the release is newer than the caller's. */
  body: string | null;
}

/** Returns `null` before the first download. */
export async function findCountryFile(
  database: Pool | PoolClient,
  knownReleaseDate: CalendarDate,
): Promise<StoredCountryFile | null> {
  const { rows } = await database.query<StoredCountryFile>(
    'SELECT version AS "releaseDate", CASE WHEN version > $1 THEN body END AS body FROM country_files',
    [knownReleaseDate],
  );
  return rows[0] ?? null;
}

export const COUNTRY_FILE: ReferenceFile = {
  path: 'bigcty/cty.csv',
  maxBodyBytes: 2 * 1024 * 1024,
  async load(client, body) {
    const { releaseDate } = parseCountryFile(body);
    if (releaseDate > addDays(toCalendarDate(Date.now()), MAX_FUTURE_DAY_COUNT))
      throw new UpstreamError(`country file release date ${releaseDate} is in the future`);
    const storedFile = await findCountryFile(client, releaseDate);
    if (storedFile && storedFile.releaseDate > releaseDate)
      throw new UpstreamError(`country file release ${releaseDate} is older than ${storedFile.releaseDate}`);
    await client.query('DELETE FROM country_files');
    await client.query('INSERT INTO country_files (version, body) VALUES ($1, $2)', [releaseDate, body]);
    return { releaseDate };
  },
};

/** Creates a reader of the newer of the bundled and the downloaded table. It parses each release once. */
export function createCountryTableReader(pool: Pool): () => Promise<CountryTable> {
  let table = BUNDLED_COUNTRY_TABLE;
  return async () => {
    const file = await findCountryFile(pool, table.releaseDate);
    // A concurrent call can have parsed the release during the query.
    if (file?.body && file.releaseDate > table.releaseDate)
      table = createCountryTable(parseCountryFile(file.body));
    return table;
  };
}
