import type { LicenseSummary } from '@callsign-lookup/core';
import type { Pool } from 'pg';
import { IS_NOT_SUPERSEDED, selectSummariesByIds } from './fragments';

export async function findByCallsigns(
  pool: Pool,
  callsigns: string[],
  limit: number,
): Promise<LicenseSummary[]> {
  const { rows } = await pool.query<LicenseSummary>({
    name: 'find-by-callsigns',
    text: selectSummariesByIds(
      `SELECT id FROM licenses WHERE callsign = ANY($1) AND status = 'A' AND ${IS_NOT_SUPERSEDED}
       ORDER BY array_position($1, callsign) LIMIT $2`,
    ),
    values: [callsigns, limit],
  });
  return rows;
}
