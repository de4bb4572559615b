import type { Pool } from 'pg';
import { waitUntil } from './waitUntil';

/** Holds every weekly ingest at its index builds, through an index on `licenses` whose expression waits for a lock. */
export async function blockIndexBuilds(pool: Pool) {
  const client = await pool.connect();
  await client.query(`
    CREATE FUNCTION wait_for_test(id integer) RETURNS integer IMMUTABLE LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN id; END';
    CREATE INDEX ON licenses (wait_for_test(id));
    SELECT pg_advisory_lock(1)`);

  async function hasBlockedBuild(): Promise<boolean> {
    const { rowCount } = await client.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'",
    );
    return rowCount !== 0;
  }

  return {
    waitUntilBlocked: () => waitUntil(hasBlockedBuild),
    waitUntilBuildEnded: () => waitUntil(async () => !(await hasBlockedBuild())),
    unblock: () => client.query('SELECT pg_advisory_unlock_all()'),
    async remove() {
      client.release(true);
      await pool.query('DROP FUNCTION wait_for_test CASCADE');
    },
  };
}
