import type { LicenseDates } from '@callsign-lookup/core';
import type { Pool } from 'pg';
import { findArchiveTime } from '../fcc/ingestLog';
import { CURRENT_LICENSE_ORDER, formatDateColumn } from '../licenses/sql/fragments';
import type { RequestCount, VanityRepository } from './VanityRepository';

/**
 * Reads only columns of the index `licenses_callsign`. The subquery hides the length of the array from the planner,
 * which otherwise chooses a sequential scan, several times slower, for thousands of callsigns.
 */
const FIND_CURRENT_LICENSES = `
  SELECT DISTINCT ON (callsign) callsign, status,
    ${formatDateColumn('expiry_date')} AS "expiryDate",
    ${formatDateColumn('cancellation_date')} AS "cancellationDate",
    ${formatDateColumn('last_action_date')} AS "lastActionDate"
  FROM licenses
  WHERE callsign = ANY (ARRAY(SELECT unnest(string_to_array($1, ' '))))
  ORDER BY callsign, ${CURRENT_LICENSE_ORDER}`;

const COUNT_PENDING_REQUESTS = `
  SELECT callsign, ${formatDateColumn('receipt_date')} AS "receiptDate", count(*)::integer AS "applicationCount"
  FROM vanity_requests
  WHERE callsign = ANY ($1)
  GROUP BY callsign, receipt_date
  ORDER BY receipt_date`;

export function createPostgresVanityRepository(pool: Pool): VanityRepository {
  return {
    findArchiveTime: (dataset) => findArchiveTime(pool, dataset),

    async filterInactiveCallsigns(callsigns) {
      const { rows } = await pool.query<{ stem: string; endings: string }>(
        'SELECT stem, endings FROM callsign_stems WHERE stem = ANY ($1)',
        [[...new Set(callsigns.map((callsign) => callsign.slice(0, -2)))]],
      );
      const endingsByStem = new Map(rows.map(({ stem, endings }) => [stem, endings]));
      return callsigns.filter(
        (callsign) => !endingsByStem.get(callsign.slice(0, -2))?.includes(callsign.slice(-2)),
      );
    },

    async findCurrentLicenses(callsigns) {
      const { rows } = await pool.query<LicenseDates & { callsign: string }>(FIND_CURRENT_LICENSES, [
        callsigns.join(' '),
      ]);
      return new Map(rows.map((license) => [license.callsign, license]));
    },

    async countPendingRequests(callsigns) {
      const { rows } = await pool.query<RequestCount>(COUNT_PENDING_REQUESTS, [callsigns]);
      return rows;
    },
  };
}
