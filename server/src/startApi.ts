import { createApp } from './createApp';
import { createRequestPool } from './database/pools';
import { createHamQthProvider } from './dx/createHamQthProvider';
import { startHttpServer, type HttpServer } from './http/startHttpServer';
import { createPostgresLicenseRepository } from './licenses/createPostgresLicenseRepository';
import type { Logger } from './logger';
import type { Settings } from './settings';
import { createPostgresVanityRepository } from './vanity/createPostgresVanityRepository';

/** Serves the API from a migrated database. */
export async function startApi(settings: Settings, logger: Logger): Promise<HttpServer> {
  const { HAMQTH_CALLSIGN: callsign, HAMQTH_PASSWORD: password } = settings;
  const credentials = callsign && password ? { callsign, password } : null;
  if (credentials === null)
    logger.warn('DX lookups are unavailable: set HAMQTH_CALLSIGN and HAMQTH_PASSWORD');

  const pool = createRequestPool(settings.DATABASE_URL, logger, { poolSize: settings.DATABASE_POOL_SIZE });
  const app = createApp({
    licenseRepository: createPostgresLicenseRepository(pool),
    vanityRepository: createPostgresVanityRepository(pool),
    dxProvider: createHamQthProvider({ baseUrl: settings.HAMQTH_URL, credentials }),
    pool,
    logger,
    trustProxy: settings.TRUST_PROXY,
    requestsPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    vanitySearchesPerSecond: settings.VANITY_LIMIT_PER_SECOND,
    dxLookupLimit: settings.DX_LOOKUP_LIMIT,
  });
  const server = await startHttpServer(app, { host: settings.HOST, port: settings.PORT });
  return {
    url: server.url,
    async close() {
      await server.close();
      await pool.end();
    },
  };
}
