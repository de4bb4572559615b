import type { DxRecord } from '@callsign-lookup/core';
import type { Pool } from 'pg';

const RECORD_LIFETIME = '6 hours';
const NOT_FOUND_LIFETIME = '1 hour';
/** How long after its expiry a record can still be served while the provider is failing. */
const STALE_RETENTION = '7 days';

interface DxCacheRow {
  record: DxRecord | null;
  isFresh: boolean;
}

export async function readDxCache(pool: Pool, callsign: string): Promise<DxCacheRow | undefined> {
  const { rows } = await pool.query<DxCacheRow>({
    name: 'read-dx-cache',
    text: 'SELECT record, expires_at > now() AS "isFresh" FROM dx_cache WHERE callsign = $1',
    values: [callsign],
  });
  return rows[0];
}

export async function writeDxCache(pool: Pool, callsign: string, record: DxRecord | null): Promise<void> {
  await pool.query(
    `INSERT INTO dx_cache (callsign, record, expires_at) VALUES ($1, $2, now() + $3::interval)
     ON CONFLICT (callsign) DO UPDATE SET record = excluded.record, expires_at = excluded.expires_at`,
    [callsign, record, record === null ? NOT_FOUND_LIFETIME : RECORD_LIFETIME],
  );
}

export async function pruneDxCache(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM dx_cache WHERE expires_at < now() - $1::interval', [STALE_RETENTION]);
}
