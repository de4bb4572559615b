import type { LicenseSummary } from '@callsign-lookup/core';
import type { Pool } from 'pg';
import { getPrefixUpperBound, IS_NOT_SUPERSEDED, SUMMARY_COLUMNS } from './fragments';

export async function findByPrefix(pool: Pool, prefix: string, limit: number): Promise<LicenseSummary[]> {
  const { rows } = await pool.query<LicenseSummary>({
    // With a constant LIMIT and the bounds in subqueries, PostgreSQL reuses one plan.
    name: `find-by-prefix-${limit}`,
    text: `SELECT ${SUMMARY_COLUMNS} FROM licenses
           WHERE callsign ~>=~ (SELECT $1::text) AND callsign ~<~ (SELECT $2::text)
             AND status = 'A' AND ${IS_NOT_SUPERSEDED}
           ORDER BY callsign USING ~<~ LIMIT ${limit}`,
    values: [prefix, getPrefixUpperBound(prefix)],
  });
  return rows;
}
