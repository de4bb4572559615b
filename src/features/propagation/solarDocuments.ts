import {
  DAY_MS,
  HOUR_MS,
  propagationSnapshotSchema,
  sunspotForecastSchema,
  type PropagationSnapshot,
  type SunspotForecast,
} from '@callsign-lookup/core';
import type { AppConfig } from '../../api/AppConfig';
import { fetchPropagationSnapshot } from '../../api/solarFeed';
import { fetchSunspotForecast } from '../../api/spaceWeather';
import type { StoredDocument } from '../../store/documents';

/** A stored document that holds the last good answer of a service. */
export interface SolarDocument<Value = { fetchedAt: number }> extends StoredDocument<Value> {
  maxAgeMs: number;
  fetchValue: (config: AppConfig, fetchedAt: number) => Promise<Value>;
}

export const SNAPSHOT_DOCUMENT: SolarDocument<PropagationSnapshot> = {
  name: 'propagationSnapshot',
  schema: propagationSnapshotSchema,
  maxAgeMs: HOUR_MS,
  fetchValue: (config, fetchedAt) => fetchPropagationSnapshot(config.solarFeedUrl, fetchedAt),
};

export const FORECAST_DOCUMENT: SolarDocument<SunspotForecast> = {
  name: 'sunspotForecast',
  schema: sunspotForecastSchema,
  maxAgeMs: 7 * DAY_MS,
  fetchValue: (config, fetchedAt) => fetchSunspotForecast(config.spaceWeatherUrl, fetchedAt),
};
