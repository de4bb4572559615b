import { migrateDatabase } from '../database/migrateDatabase';
import { listScheduledJobs } from '../jobs/listScheduledJobs';
import { startWorker } from '../jobs/startWorker';
import { createLogger } from '../logger';
import { readSettings, settingsSchema } from '../settings';
import { runCommand } from './runCommand';
import { waitForShutdownSignal } from './waitForShutdownSignal';

runCommand(async () => {
  const settings = readSettings(settingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  await migrateDatabase(settings.DATABASE_URL);
  const shutdownSignal = waitForShutdownSignal();
  const worker = await startWorker(settings.DATABASE_URL, listScheduledJobs(settings), logger);
  logger.info('worker started');
  const signal = await Promise.race([shutdownSignal, worker.stopped]);
  if (!signal) throw new Error('graphile-worker stopped without a shutdown signal; its log has the cause');
  logger.info({ signal }, 'worker stopping');
  await worker.close();
});
