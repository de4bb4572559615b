import type { AppConfig } from '../../src/api/AppConfig';

/** The preview reaches each service through its own origin, because not every service allows CORS. */
export const PROXY_PATHS: AppConfig = {
  serverUrl: '/services/server',
  licenseServiceUrl: '/services/license',
  solarFeedUrl: '/services/solar',
  spaceWeatherUrl: '/services/space-weather',
};
