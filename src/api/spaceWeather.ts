import { getForecastSunspotNumber, type SunspotForecast } from '@callsign-lookup/core';
import { z } from 'zod';
import { fetchText } from './fetchText';

const FORECAST_PATH = '/json/solar-cycle/predicted-solar-cycle.json';
const TIMEOUT_MS = 10_000;

const rowsSchema = z.array(
  z.object({
    'time-tag': z.string().regex(/^\d{4}-\d\d$/),
    predicted_ssn: z.union([z.number(), z.string().transform(Number.parseFloat)]).nullable(),
  }),
);

/** Reads NOAA's predicted solar cycle. Throws when `json` is invalid or lacks the month of `fetchedAt`. */
export function parseSunspotForecast(json: string, fetchedAt: number): SunspotForecast {
  const forecast: SunspotForecast = { sunspotNumberByMonth: {}, fetchedAt };
  for (const { 'time-tag': month, predicted_ssn: sunspotNumber } of rowsSchema.parse(
    JSON.parse(json.trim()),
  )) {
    // NOAA writes -1 for a missing value, and some of its products write numbers as text.
    if (sunspotNumber !== null && Number.isFinite(sunspotNumber) && sunspotNumber >= 0)
      forecast.sunspotNumberByMonth[month] = sunspotNumber;
  }
  if (getForecastSunspotNumber(forecast, fetchedAt) === undefined)
    throw new Error(
      `sunspot forecast lacks the current month: fetchedAt=${new Date(fetchedAt).toISOString()}`,
    );
  return forecast;
}

/** Rejects on any failure, including an unusable body. */
export async function fetchSunspotForecast(
  spaceWeatherUrl: string,
  fetchedAt: number,
): Promise<SunspotForecast> {
  const { status, body } = await fetchText(spaceWeatherUrl + FORECAST_PATH, { timeoutMs: TIMEOUT_MS });
  if (status !== 200) throw new Error(`sunspot forecast request failed: status=${status}`);
  return parseSunspotForecast(body, fetchedAt);
}
