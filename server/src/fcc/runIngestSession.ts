import type { Pool, PoolClient } from 'pg';
import { runWithAdvisoryLock } from '../database/runWithAdvisoryLock';
import type { IngestControls } from './IngestControls';
import { IngestError } from './IngestError';

export interface IngestSession extends IngestControls {
  pool: Pool;
  /** The connection that holds the ingest lock. */
  lockClient: PoolClient;
}

/** Runs `operation` under the database's one ingest lock. */
export async function runIngestSession<Result>(
  options: Omit<IngestSession, 'lockClient'>,
  operation: (session: IngestSession) => Promise<Result>,
): Promise<Result> {
  try {
    return await runWithAdvisoryLock(
      options.pool,
      'fcc_ingest',
      (lockClient) => operation({ ...options, lockClient }),
      () => {
        throw new IngestError('another ingest is running on this database');
      },
    );
  } catch (error) {
    throw options.signal?.aborted ? new IngestError('the ingest was interrupted', { cause: error }) : error;
  }
}
