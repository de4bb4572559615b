import type { LotwActivity, ParsedCallsign } from '@callsign-lookup/core';
import type { Pool } from 'pg';
import { UpstreamError } from '../upstream/UpstreamError';
import { parseLotwActivity } from './parseLotwActivity';
import type { ReferenceFile } from './refreshReferenceFile';

/** The file keeps stations that last uploaded decades ago, so a shorter file is incomplete. */
const MIN_ROW_COUNT_RATIO = 0.98;

export const LOTW_ACTIVITY_FILE: ReferenceFile = {
  path: 'lotw-user-activity.csv',
  maxBodyBytes: 32 * 1024 * 1024,
  async load(client, body) {
    const { lastUploadDates, malformedRowCount } = parseLotwActivity(body);
    const rowCount = lastUploadDates.size;
    // Unlike TRUNCATE, DELETE lets readers see the previous rows until the commit.
    const previousRowCount = (await client.query('DELETE FROM lotw_activity')).rowCount ?? 0;
    if (rowCount < previousRowCount * MIN_ROW_COUNT_RATIO)
      throw new UpstreamError(
        `LoTW activity file has ${rowCount} rows and would replace ${previousRowCount}`,
      );
    await client.query(
      'INSERT INTO lotw_activity (callsign, last_upload_date) SELECT * FROM unnest($1::text[], $2::date[])',
      [[...lastUploadDates.keys()], [...lastUploadDates.values()]],
    );
    return { rowCount, malformedRowCount };
  },
};

/** Prefers a compound call's own row to that of its base call. Returns `null` before the first download. */
export async function findLotwActivity(
  pool: Pool,
  { callsign, baseCallsign }: ParsedCallsign,
): Promise<LotwActivity | null> {
  const { rows } = await pool.query<LotwActivity>({
    name: 'find-lotw-activity',
    text: `SELECT coalesce(activity.callsign, $1) AS callsign,
             to_char(activity.last_upload_date, 'YYYY-MM-DD') AS "lastUploadDate"
           FROM reference_downloads
           LEFT JOIN lotw_activity AS activity ON activity.callsign IN ($1, $2)
           WHERE file_name = $3
           ORDER BY activity.callsign = $1 DESC
           LIMIT 1`,
    values: [callsign, baseCallsign, LOTW_ACTIVITY_FILE.path],
  });
  return rows[0] ?? null;
}
