import type { Pool } from 'pg';

/** Returns a test database to its state before the first ingest. */
export async function resetFccTables(pool: Pool): Promise<void> {
  const tables = [
    'fcc_ingests',
    'reference_downloads',
    'licenses',
    'license_names',
    'superseded_licenses',
    'callsign_stems',
    'vanity_requests',
  ];
  await pool.query(tables.map((table) => `DELETE FROM ${table}`).join(';'));
}
