import { setTimeout as delay } from 'node:timers/promises';
import { DatabaseError, type PoolClient } from 'pg';
import { IngestError } from '../IngestError';
import type { IngestSession } from '../runIngestSession';
import { STAGING_SCHEMA } from './stagingSchema';

const LOCK_NOT_AVAILABLE = '55P03';
/** Requests queue behind a waiting lock. Below `deadlock_timeout`, the ingest yields before a request can fail. */
const LOCK_TIMEOUT_MS = 250;
const LOCK_RETRY_DELAY_MS = 1_000;
const MAX_LOCK_ATTEMPT_COUNT = 240;

export async function replaceServedTables(client: PoolClient, tables: string[]): Promise<void> {
  const { rows } = await client.query<{ schema: string }>('SELECT quote_ident(current_schema()) AS schema');
  const statements = tables.map(
    (table) => `ALTER TABLE ${STAGING_SCHEMA}.${table} SET SCHEMA ${rows[0]!.schema}`,
  );
  await client.query([`DROP TABLE ${tables.join(', ')}`, ...statements].join(';'));
}

/**
 * Runs the one transaction that changes served data. It uses the connection that holds the ingest lock, so an
 * ingest that lost its lock cannot commit. It is repeated while another session, such as pg_dump, holds a table.
 */
export async function runPublishingTransaction<Result>(
  { lockClient, signal }: IngestSession,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 0; attemptCount < MAX_LOCK_ATTEMPT_COUNT; attemptCount++) {
    try {
      await lockClient.query(`BEGIN; SET LOCAL jit = off; SET LOCAL lock_timeout = ${LOCK_TIMEOUT_MS}`);
      const result = await operation(lockClient);
      signal?.throwIfAborted();
      await lockClient.query('COMMIT');
      return result;
    } catch (error) {
      await lockClient.query('ROLLBACK');
      if (!(error instanceof DatabaseError && error.code === LOCK_NOT_AVAILABLE)) throw error;
    }
    await delay(LOCK_RETRY_DELAY_MS, undefined, { signal });
  }
  throw new IngestError(`another session kept a served table locked for ${MAX_LOCK_ATTEMPT_COUNT} attempts`);
}
