import type { LicenseDetail } from '@callsign-lookup/core';
import type { Pool } from 'pg';
import { LICENSE_TYPES_BY_CODE } from '../fccCodes';
import { CURRENT_LICENSE_ORDER, decodeColumn, formatDateColumn, SUMMARY_COLUMNS } from './fragments';

/** A callsign change ends one license and creates a later one with the same FRN. */
const SUCCESSOR_CALLSIGN = `(
  SELECT callsign FROM licenses successor
  WHERE previous_callsign = license.callsign AND callsign <> license.callsign
    AND frn = license.frn AND license.frn <> '' AND license.status <> 'A' AND grant_date >= license.grant_date
  ORDER BY id LIMIT 1)`;

const HISTORY_QUERY = `
  SELECT id, ${SUMMARY_COLUMNS},
    coalesce(${decodeColumn('applicant_type', LICENSE_TYPES_BY_CODE)}, 'PERSON') AS type,
    street, coalesce(po_box, '') AS "poBox", coalesce(attention_line, '') AS "attentionLine", frn,
    ${formatDateColumn('grant_date')} AS "grantDate",
    ${formatDateColumn('cancellation_date')} AS "cancellationDate",
    ${formatDateColumn('last_action_date')} AS "lastActionDate",
    previous_callsign AS "previousCallsign", nullif(${SUCCESSOR_CALLSIGN}, '') AS "successorCallsign",
    trustee_callsign AS "trusteeCallsign", trustee_name AS "trusteeName"
  FROM licenses license WHERE callsign = $1 ORDER BY ${CURRENT_LICENSE_ORDER}`;

export async function findHistory(pool: Pool, callsign: string): Promise<LicenseDetail[]> {
  const { rows } = await pool.query<LicenseDetail>({
    name: 'find-history',
    text: HISTORY_QUERY,
    values: [callsign],
  });
  return rows;
}
