import { migrateDatabase } from '../database/migrateDatabase';
import { createLogger } from '../logger';
import { readSettings, settingsSchema } from '../settings';
import { startApi } from '../startApi';
import { runCommand } from './runCommand';
import { waitForShutdownSignal } from './waitForShutdownSignal';

runCommand(async () => {
  const settings = readSettings(settingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  await migrateDatabase(settings.DATABASE_URL);
  const shutdownSignal = waitForShutdownSignal();
  const api = await startApi(settings, logger);
  logger.info({ url: api.url }, 'server started');
  logger.info({ signal: await shutdownSignal }, 'server stopping');
  await api.close();
});
