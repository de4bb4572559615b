import type { Pool, PoolClient } from 'pg';
import { runInTransaction } from '../../database/runInTransaction';
import type { IngestSession } from '../runIngestSession';

export const STAGING_SCHEMA = 'fcc_staging';

const STAGING_APPLICATION_NAME = 'callsign-lookup-staging';

/** Runs `operation` on a connection that `terminateStagingTransactions` can find. */
export function runStagingTransaction<Result>(
  { pool, signal }: IngestSession,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (client) => {
    // The commit that publishes the tables is synchronous, and it flushes all earlier WAL.
    await client.query(
      `SET LOCAL application_name = '${STAGING_APPLICATION_NAME}'; SET LOCAL synchronous_commit = off`,
    );
    signal?.throwIfAborted();
    return operation(client);
  });
}

/** Also ends the index builds of a killed process, which PostgreSQL would otherwise complete. */
async function terminateStagingTransactions(database: Pool | PoolClient): Promise<void> {
  await database.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1',
    [STAGING_APPLICATION_NAME],
  );
}

/** Returns whether the schema existed. */
async function dropStagingSchema({ lockClient }: IngestSession): Promise<boolean> {
  await terminateStagingTransactions(lockClient);
  const { rowCount } = await lockClient.query('SELECT FROM pg_namespace WHERE nspname = $1', [
    STAGING_SCHEMA,
  ]);
  if (rowCount === 0) return false;
  await lockClient.query(`DROP SCHEMA ${STAGING_SCHEMA} CASCADE`);
  return true;
}

/**
 * Runs `operation` with an empty, logged copy of each of `tables`, without indexes, in the staging schema.
 * `hadStaleSchema` is true if the schema of an unfinished ingest was found and dropped.
 */
export async function runWithStagingSchema<Result>(
  session: IngestSession,
  tables: string[],
  operation: (hadStaleSchema: boolean) => Promise<Result>,
): Promise<Result> {
  const { pool, lockClient, signal } = session;
  const hadStaleSchema = await dropStagingSchema(session);
  const statements = tables.map(
    (table) => `CREATE TABLE ${STAGING_SCHEMA}.${table} (LIKE ${table} INCLUDING ALL EXCLUDING INDEXES)`,
  );
  await lockClient.query([`CREATE SCHEMA ${STAGING_SCHEMA}`, ...statements].join(';'));

  // Cleanup fails only without a connection. That must not hide the result, and the next ingest repeats it.
  const handleAbort = () => void terminateStagingTransactions(pool).catch(() => undefined);
  signal?.addEventListener('abort', handleAbort);
  try {
    return await operation(hadStaleSchema);
  } finally {
    signal?.removeEventListener('abort', handleAbort);
    await dropStagingSchema(session).catch(() => undefined);
  }
}
