import { OPERATOR_CLASSES_BY_CODE } from '../fccCodes';

/** The predicate of the partial indexes of `licenses`. */
export const IS_ACTIVE = "status = 'A' AND callsign <> ''";
export const IS_NOT_SUPERSEDED = 'id NOT IN (SELECT id FROM superseded_licenses)';
/** Not by `last_action_date`: a change to a license also republishes those of the callsign's former holders. */
export const CURRENT_LICENSE_ORDER = "status = 'A' DESC, grant_date DESC NULLS LAST, id DESC";

/** `namesByCode` must hold constants. The expression is NULL for any other code. */
export function decodeColumn(column: string, namesByCode: ReadonlyMap<string, string>): string {
  return `CASE ${column} ${[...namesByCode].map(([code, name]) => `WHEN '${code}' THEN '${name}'`).join(' ')} END`;
}

export function formatDateColumn(column: string): string {
  return `to_char(${column}::timestamp, 'YYYY-MM-DD')`;
}

/** Returns a string that sorts after every key that starts with `prefix`. */
export function getPrefixUpperBound(prefix: string): string {
  return `${prefix}\u{10FFFF}`;
}

export const SUMMARY_COLUMNS = `callsign, name, city, state, zip,
  ${decodeColumn('oper_class', OPERATOR_CLASSES_BY_CODE)} AS "operClass",
  status, ${formatDateColumn('expiry_date')} AS "expiryDate"`;

/** Keeps the order of `idQuery`, which can then be an index-only scan however many rows it skips. */
export function selectSummariesByIds(idQuery: string): string {
  return `SELECT ${SUMMARY_COLUMNS}
          FROM unnest(ARRAY(${idQuery})) WITH ORDINALITY AS page (id, ordinal) JOIN licenses USING (id)
          ORDER BY ordinal`;
}
