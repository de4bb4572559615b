import { release } from '../../app.json';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import { listScheduledJobs } from '../../server/src/jobs/listScheduledJobs';
import { startWorker } from '../../server/src/jobs/startWorker';
import { createLogger } from '../../server/src/logger';
import { readSettings, settingsSchema } from '../../server/src/settings';
import { startApi } from '../../server/src/startApi';
import type { AppConfig } from '../../src/api/AppConfig';
import { createSampleData } from '../fccArchive';
import { LOOPBACK_HOST, startStandIns } from './startStandIns';
import { waitForJobs } from './waitForJobs';

interface ServiceOptions {
  databaseUrl: string;
  /** 0 selects an unused port. */
  apiPort: number;
  /** Uses the real outside services instead of the stand-ins. */
  isLive: boolean;
}

interface Services {
  config: AppConfig;
  close: () => Promise<void>;
}

/**
 * Migrates the database and runs the API, the worker and the stand-ins in this process. With stand-ins, it
 * resolves when the worker has loaded the sample data. A live load takes minutes and continues in the background.
 */
export async function startServices({ databaseUrl, apiPort, isLive }: ServiceOptions): Promise<Services> {
  const resources: { close: () => Promise<void> }[] = [];
  async function close(): Promise<void> {
    for (const resource of resources.splice(0).reverse()) await resource.close();
  }

  try {
    await migrateDatabase(databaseUrl);
    const standIns = isLive ? undefined : await startStandIns(createSampleData());
    if (standIns) resources.push(standIns);
    const settings = readSettings(settingsSchema, {
      LOG_LEVEL: 'warn',
      // Property tests send hundreds of searches a second from the loopback address.
      VANITY_LIMIT_PER_SECOND: '10000',
      ...process.env,
      ...standIns?.environment,
      DATABASE_URL: databaseUrl,
      HOST: LOOPBACK_HOST,
      PORT: String(apiPort),
    });
    const logger = createLogger(settings.LOG_LEVEL);
    const api = await startApi(settings, logger);
    resources.push(api);
    const worker = await startWorker(databaseUrl, listScheduledJobs(settings), logger);
    resources.push(worker);
    if (standIns) await waitForJobs(databaseUrl, worker.startupJobIds);
    return { config: { ...(standIns?.serviceUrls ?? release.services), serverUrl: api.url }, close };
  } catch (error) {
    await close();
    throw error;
  }
}
