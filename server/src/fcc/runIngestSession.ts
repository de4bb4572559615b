import type { Pool, PoolClient } from 'pg';
import type { IngestControls } from './IngestControls';
import { IngestError } from './IngestError';

const LOCK_KEY = "hashtext('fcc_ingest')";

export interface IngestSession extends IngestControls {
  pool: Pool;
  /** The connection that holds the ingest lock. */
  lockClient: PoolClient;
}

/** Runs `operation` under the database's one ingest lock, which PostgreSQL releases if the process dies. */
export async function runIngestSession<Result>(
  options: Omit<IngestSession, 'lockClient'>,
  operation: (session: IngestSession) => Promise<Result>,
): Promise<Result> {
  const lockClient = await options.pool.connect();
  try {
    const { rowCount } = await lockClient.query(`SELECT WHERE pg_try_advisory_lock(${LOCK_KEY})`);
    if (rowCount === 0) throw new IngestError('another ingest is running on this database');
    return await operation({ ...options, lockClient });
  } catch (error) {
    throw options.signal?.aborted ? new IngestError('the ingest was interrupted', { cause: error }) : error;
  } finally {
    // Closing the connection also unlocks, but too late for an ingest that starts at once.
    await lockClient.query('SELECT pg_advisory_unlock_all()').catch(() => undefined);
    lockClient.release(true);
  }
}
