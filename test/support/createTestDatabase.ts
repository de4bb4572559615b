import { randomBytes } from 'node:crypto';
import type { Pool } from 'pg';
import { dropDatabase, ensureDatabase } from '../../dev/databases';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import { createJobPool } from '../../server/src/database/pools';
import { createLogger } from '../../server/src/logger';

interface TestDatabase {
  databaseUrl: string;
  /** Has no statement timeout. */
  pool: Pool;
  /** Ends `pool` and drops the database. */
  drop: () => Promise<void>;
}

/** Creates an empty database with a unique name. */
export async function createTestDatabase({ isMigrated = true } = {}): Promise<TestDatabase> {
  const databaseName = `callsign_lookup_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  if (isMigrated) await migrateDatabase(databaseUrl);
  const pool = createJobPool(databaseUrl, createLogger('silent'));
  return {
    databaseUrl,
    pool,
    async drop() {
      await pool.end();
      await dropDatabase(databaseName);
    },
  };
}
