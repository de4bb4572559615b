import { createHash } from 'node:crypto';
import type { Pool } from 'pg';
import { ApiError } from '../http/ApiError';

const WINDOW_MINUTES = 10;

/**
 * Counts one uncached lookup for `clientKey`, and throws a 429 past `lookupLimit`. The count is in PostgreSQL
 * because all API processes share one provider account.
 */
export async function consumeDxQuota(pool: Pool, clientKey: string, lookupLimit: number): Promise<void> {
  const clientBucket = createHash('sha256').update(clientKey).digest().readInt16BE();
  const { rows } = await pool.query<{ lookupCount: number; retryAfterSeconds: number }>(
    `INSERT INTO dx_quotas AS quota (client_bucket, window_end, lookup_count)
     VALUES ($1, now() + make_interval(mins => $2), 1)
     ON CONFLICT (client_bucket) DO UPDATE SET
       window_end = CASE WHEN quota.window_end > now() THEN quota.window_end ELSE excluded.window_end END,
       lookup_count = CASE WHEN quota.window_end > now() THEN quota.lookup_count + 1 ELSE 1 END
     RETURNING lookup_count AS "lookupCount",
       ceil(extract(epoch FROM window_end - now()))::integer AS "retryAfterSeconds"`,
    [clientBucket, WINDOW_MINUTES],
  );
  const { lookupCount, retryAfterSeconds } = rows[0]!;
  if (lookupCount > lookupLimit)
    throw new ApiError(
      'rate_limited',
      `limit of ${lookupLimit} uncached DX lookups per ${WINDOW_MINUTES} minutes per client address exceeded`,
      { retryAfterSeconds },
    );
}
