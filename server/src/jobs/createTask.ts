import { setTimeout as sleep } from 'node:timers/promises';
import type { Task } from 'graphile-worker';
import type { Pool } from 'pg';
import { runWithAdvisoryLock } from '../database/runWithAdvisoryLock';
import type { Logger } from '../logger';

const RECONNECT_INTERVAL_MS = 1_000;

interface JobContext {
  pool: Pool;
  logger: Logger;
  /** Aborts when the worker is stopping. */
  signal: AbortSignal;
}

/** `run` must be idempotent and cheap when there is nothing to do, because each worker start also queues it. */
export interface ScheduledJob {
  name: string;
  /** A crontab pattern, in UTC. */
  schedule: string;
  run: (context: JobContext) => Promise<unknown>;
}

async function waitForDatabase({ pool, logger, signal }: JobContext): Promise<void> {
  while (!signal.aborted) {
    try {
      await pool.query('SELECT 1');
      return;
    } catch (error) {
      logger.warn({ error }, 'waiting for PostgreSQL');
      await sleep(RECONNECT_INTERVAL_MS);
    }
  }
}

export function createTask(
  job: ScheduledJob,
  queuePool: Pool,
  { pool, logger }: Omit<JobContext, 'signal'>,
): Task {
  return async (_payload, { abortSignal }) => {
    const context = { pool, logger: logger.child({ job: job.name }), signal: abortSignal };
    try {
      // A graphile-worker named queue would stay locked for four hours after a crash.
      await runWithAdvisoryLock(
        queuePool,
        `job:${job.name}`,
        () => job.run(context),
        () => context.logger.info('job skipped: another worker is running it'),
      );
    } catch (error) {
      // The message can quote a download, and is stored in a text column, which rejects NUL.
      if (error instanceof Error && error.message.includes('\0'))
        error.message = JSON.stringify(error.message);
      throw error;
    } finally {
      // graphile-worker stops if it cannot record a job's result.
      await waitForDatabase({ ...context, pool: queuePool });
    }
  };
}
