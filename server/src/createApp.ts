import express, { type Express } from 'express';
import helmet from 'helmet';
import { createDxRouter, type DxRouterOptions } from './dx/createDxRouter';
import { ApiError } from './http/ApiError';
import { createErrorHandler } from './http/createErrorHandler';
import { createHealthRouter } from './http/createHealthRouter';
import { createRequestLogger } from './http/createRequestLogger';
import { createRateLimiter, validateUrl } from './http/requestLimits';
import { createLicenseRouter } from './licenses/createLicenseRouter';
import type { LicenseRepository } from './licenses/LicenseRepository';
import { createReferenceDataRouter } from './referenceData/createReferenceDataRouter';
import { createVanityRouter } from './vanity/createVanityRouter';
import type { VanityRepository } from './vanity/VanityRepository';

export interface AppOptions extends DxRouterOptions {
  licenseRepository: LicenseRepository;
  vanityRepository: VanityRepository;
  /** A hop count, or the addresses of the proxies whose `X-Forwarded-For` entries are trusted. */
  trustProxy: number | string[];
  requestsPerMinute: number;
  vanitySearchesPerSecond: number;
}

export function createApp(options: AppOptions): Express {
  const { licenseRepository, vanityRepository, pool, logger } = options;
  return express()
    .set('trust proxy', options.trustProxy)
    .disable('etag')
    .disable('x-powered-by')
    .use(
      createRequestLogger(logger),
      helmet(),
      createHealthRouter(licenseRepository),
      createRateLimiter(options.requestsPerMinute),
      validateUrl,
      createLicenseRouter(licenseRepository),
      createDxRouter(options),
      createReferenceDataRouter(pool),
      createVanityRouter(vanityRepository, options.vanitySearchesPerSecond),
      () => {
        throw new ApiError('not_found', 'no route matches the method and path');
      },
    )
    .use(createErrorHandler(logger));
}
