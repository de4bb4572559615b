import { createApp, type AppOptions } from '../../server/src/createApp';
import { startHttpServer, type HttpServer } from '../../server/src/http/startHttpServer';
import { createPostgresLicenseRepository } from '../../server/src/licenses/createPostgresLicenseRepository';
import { createLogger } from '../../server/src/logger';
import { readSettings, settingsSchema } from '../../server/src/settings';
import { createPostgresVanityRepository } from '../../server/src/vanity/createPostgresVanityRepository';

/** Serves the app on `pool` with the default limits and an empty DX callbook. `options` replace the defaults. */
export function startTestApi(options: Pick<AppOptions, 'pool'> & Partial<AppOptions>): Promise<HttpServer> {
  const defaults = readSettings(settingsSchema.omit({ DATABASE_URL: true }), {});
  const app = createApp({
    licenseRepository: createPostgresLicenseRepository(options.pool),
    vanityRepository: createPostgresVanityRepository(options.pool),
    dxProvider: { findEntry: () => Promise.resolve(null) },
    logger: createLogger('silent'),
    trustProxy: defaults.TRUST_PROXY,
    requestsPerMinute: defaults.RATE_LIMIT_PER_MINUTE,
    vanitySearchesPerSecond: defaults.VANITY_LIMIT_PER_SECOND,
    dxLookupLimit: defaults.DX_LOOKUP_LIMIT,
    ...options,
  });
  return startHttpServer(app, { host: '127.0.0.1', port: 0 });
}
