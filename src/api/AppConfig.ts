import { createRequiredContext } from '../ui/createRequiredContext';

/** Base URLs of the services that the app calls, without a trailing slash. */
export interface AppConfig {
  serverUrl: string;
  licenseServiceUrl: string;
  solarFeedUrl: string;
  spaceWeatherUrl: string;
}

export const [AppConfigContext, useAppConfig] = createRequiredContext<AppConfig>('AppConfigContext');
