import type { PoolClient } from 'pg';
import { CURRENT_LICENSE_ORDER, IS_ACTIVE } from '../../licenses/sql/fragments';
import { STAGING_SCHEMA } from '../staging/stagingSchema';
import { copyLicenses } from './copyLicenses';
import type { Dataset } from './Dataset';

/** `qualifier` is a schema name with its dot, or empty for the served tables. */
function buildDerivationScript(qualifier: string): string {
  const repeatedCallsigns = `
    SELECT stem || ending FROM ${qualifier}callsign_stems, LATERAL (
      SELECT ending FROM unnest(string_to_array(endings, ' ')) AS ending GROUP BY ending HAVING count(*) > 1
    ) repeated_endings`;
  return `
    INSERT INTO ${qualifier}callsign_stems
    SELECT left(callsign, -2) AS stem, string_agg(right(callsign, 2), ' ') || ' '
    FROM ${qualifier}licenses WHERE ${IS_ACTIVE} GROUP BY stem ORDER BY stem;

    INSERT INTO ${qualifier}superseded_licenses
    WITH repeated AS (${repeatedCallsigns})
    SELECT id FROM (
      SELECT id, row_number() OVER (PARTITION BY callsign ORDER BY ${CURRENT_LICENSE_ORDER}) AS rank
      FROM ${qualifier}licenses WHERE EXISTS (TABLE repeated) AND ${IS_ACTIVE} AND callsign IN (TABLE repeated)
    ) ranked WHERE rank > 1`;
}

async function mergeChanges(client: PoolClient): Promise<number> {
  // The FCC can rebuild a daily archive late, so a newer archive can hold an older version of a license.
  const { rowCount: skippedCount } = await client.query(
    `DELETE FROM ${STAGING_SCHEMA}.licenses staged USING licenses served
     WHERE served.id = staged.id
       AND (served.last_action_date > staged.last_action_date OR (staged.name = '' AND served.name <> ''))`,
  );
  const isChanged = `id IN (SELECT id FROM ${STAGING_SCHEMA}.licenses)`;
  await client.query(
    [
      ...['licenses', 'license_names'].flatMap((table) => [
        `DELETE FROM ${table} WHERE ${isChanged}`,
        `INSERT INTO ${table} SELECT * FROM ${STAGING_SCHEMA}.${table} WHERE ${isChanged}`,
      ]),
      'DELETE FROM superseded_licenses',
      'DELETE FROM callsign_stems',
      buildDerivationScript(''),
    ].join(';'),
  );
  return skippedCount ?? 0;
}

export const licenseDataset: Dataset = {
  tables: ['license_names', 'licenses', 'superseded_licenses', 'callsign_stems'],
  derivationStatements: [buildDerivationScript(`${STAGING_SCHEMA}.`)],
  async countServedRecords(pool) {
    const { rows } = await pool.query<{ count: number }>('SELECT count(*)::integer FROM licenses');
    return rows[0]!.count;
  },
  async stageRecords(session, reader) {
    return { recordCount: await copyLicenses(session, reader), mergeChanges };
  },
};
