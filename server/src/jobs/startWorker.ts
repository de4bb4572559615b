import { Logger as QueueLogger, parseCronItems, run } from 'graphile-worker';
import { throwMigrationError } from '../database/migrateDatabase';
import { createJobPool } from '../database/pools';
import type { Logger } from '../logger';
import { createTask, getJobOptions, type ScheduledJob } from './createTask';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

interface Worker {
  startupJobIds: string[];
  /** Also resolves when graphile-worker stops by itself after a fatal error. */
  stopped: Promise<void>;
  /** Aborts the running jobs, which stay queued, and waits for them to return. */
  close: () => Promise<void>;
}

/** Runs each of `jobs` now, which fills an empty database and makes up for missed runs, and then on schedule. */
export async function startWorker(
  databaseUrl: string,
  jobs: readonly ScheduledJob[],
  logger: Logger,
): Promise<Worker> {
  const queuePool = createJobPool(databaseUrl, logger);
  const pool = createJobPool(databaseUrl, logger);
  const runner = await run({
    pgPool: queuePool,
    concurrency: 2,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    logger: new QueueLogger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job, queuePool, { pool, logger })])),
    parsedCronItems: parseCronItems(
      jobs.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        options: { ...getJobOptions(name), backfillPeriod: 0 },
      })),
    ),
    // Without batching, `stop` does not wait for a result's write, and a failed write is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  }).catch(throwMigrationError);
  const startupJobIds = [];
  for (const { name } of jobs) startupJobIds.push((await runner.addJob(name, {}, getJobOptions(name))).id);
  return {
    startupJobIds,
    stopped: runner.promise,
    async close() {
      await runner.stop();
      await Promise.all([queuePool.end(), pool.end()]);
    },
  };
}
