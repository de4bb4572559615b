import { setTimeout as sleep } from 'node:timers/promises';
import type { Task } from 'graphile-worker';
import type { Pool } from 'pg';
import { runWithAdvisoryLock } from '../database/runWithAdvisoryLock';
import type { Logger } from '../logger';

const RECONNECT_INTERVAL_MS = 1_000;
const LOCK_RETRY_DELAY_MS = 2_000;
/** The delay before attempt n + 1 is e^n seconds, so ten attempts span about 3.5 hours. */
const MAX_ATTEMPTS = 10;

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

/**
 * A job queued with these options replaces the queued job of the same `name`. If that job is locked, by a running
 * or a killed worker, graphile-worker adds a new job and cancels the retries of the locked one.
 */
export function getJobOptions(name: string) {
  return { jobKey: name, maxAttempts: MAX_ATTEMPTS };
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
  return async (_payload, { abortSignal, addJob }) => {
    const context = { pool, logger: logger.child({ job: job.name }), signal: abortSignal };
    try {
      // A graphile-worker named queue would stay locked for four hours after a crash.
      await runWithAdvisoryLock(
        queuePool,
        `job:${job.name}`,
        () => job.run(context),
        () => {
          // This job has replaced the running one, which is therefore not retried if it fails.
          context.logger.info('job postponed: another worker is running it');
          return addJob(
            job.name,
            {},
            { ...getJobOptions(job.name), runAt: new Date(Date.now() + LOCK_RETRY_DELAY_MS) },
          );
        },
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
