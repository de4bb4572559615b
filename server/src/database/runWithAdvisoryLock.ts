import type { Pool, PoolClient } from 'pg';

/**
 * Runs `operation` while `lockClient` holds the advisory lock `lockName`, which PostgreSQL releases if the process
 * dies. Calls `onConflict` instead, without waiting, if another session holds it.
 */
export async function runWithAdvisoryLock<Result>(
  pool: Pool,
  lockName: string,
  operation: (lockClient: PoolClient) => Promise<Result>,
  onConflict: () => Result | Promise<Result>,
): Promise<Result> {
  const lockClient = await pool.connect();
  try {
    const { rowCount } = await lockClient.query('SELECT WHERE pg_try_advisory_lock(hashtext($1))', [
      lockName,
    ]);
    return await (rowCount === 0 ? onConflict() : operation(lockClient));
  } finally {
    // Closing the connection also unlocks, but too late for a caller that locks again at once.
    await lockClient.query('SELECT pg_advisory_unlock_all()').catch(() => undefined);
    lockClient.release(true);
  }
}
