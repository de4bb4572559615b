import type { Pool, PoolClient } from 'pg';

/**
 * Commits when `operation` resolves. On failure the connection is closed, which rolls back in every protocol
 * state, an unfinished COPY included.
 */
export async function runInTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isCommitted = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    isCommitted = true;
    return result;
  } finally {
    client.release(!isCommitted);
  }
}
