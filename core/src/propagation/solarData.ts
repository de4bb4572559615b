import { z } from 'zod';
import { DAY_MS, toCalendarDate } from '../dates/calendarDate';
import { TRAINED_SUNSPOT_NUMBER } from './circuit';
import { clamp } from '../clamp';

const MIN_STORM_K_INDEX = 5;
/** The ionosphere needs about a day to recover from a storm. An older K index says nothing about the present. */
const MAX_STORM_REPORT_AGE_MS = DAY_MS;

/** `null` is a value that the feed did not report. */
export const propagationSnapshotSchema = z.object({
  solarFlux: z.number().positive().max(9999).nullable(),
  aIndex: z.number().min(0).max(400).nullable(),
  kIndex: z.number().min(0).max(9).nullable(),
  bands: z.array(
    z.object({
      range: z.string().min(1),
      time: z.enum(['day', 'night']),
      condition: z.enum(['Good', 'Fair', 'Poor']).nullable(),
    }),
  ),
  updatedAt: z.iso.datetime().nullable(),
  fetchedAt: z.number(),
});

export const sunspotForecastSchema = z.object({
  /** Predicted smoothed sunspot numbers, keyed by `YYYY-MM`. */
  sunspotNumberByMonth: z.record(z.string(), z.number().nonnegative()),
  fetchedAt: z.number(),
});

export type PropagationSnapshot = z.infer<typeof propagationSnapshotSchema>;
export type SunspotForecast = z.infer<typeof sunspotForecastSchema>;

export interface SolarInput {
  smoothedSunspotNumber: number;
  source: 'forecast' | 'solarFlux';
  /** Whether the source's value lies outside the trained range. */
  isClamped: boolean;
}

export function getForecastSunspotNumber(forecast: SunspotForecast, time: number): number | undefined {
  return forecast.sunspotNumberByMonth[toCalendarDate(time).slice(0, 7)];
}

/** Solves ITU-R P.371's flux = 63.7 + 0.728 R + 0.00089 R² for R, which is negative below a flux of 63.7. */
function convertFluxToSunspotNumber(solarFlux: number): number {
  return (Math.sqrt(0.728 ** 2 + 4 * 0.00089 * (solarFlux - 63.7)) - 0.728) / (2 * 0.00089);
}

function createSolarInput(sunspotNumber: number, source: SolarInput['source']): SolarInput {
  const smoothedSunspotNumber = clamp(sunspotNumber, TRAINED_SUNSPOT_NUMBER.min, TRAINED_SUNSPOT_NUMBER.max);
  return { smoothedSunspotNumber, source, isClamped: smoothedSunspotNumber !== sunspotNumber };
}

/** Prefers the forecast for the UTC month of `time`, then the last solar flux. Returns `null` with neither. */
export function selectSolarInput(
  forecast: SunspotForecast | undefined,
  snapshot: PropagationSnapshot | undefined,
  time: number,
): SolarInput | null {
  const forecastNumber = forecast && getForecastSunspotNumber(forecast, time);
  if (forecastNumber !== undefined) return createSolarInput(forecastNumber, 'forecast');
  const solarFlux = snapshot?.solarFlux ?? null;
  return solarFlux === null ? null : createSolarInput(convertFluxToSunspotNumber(solarFlux), 'solarFlux');
}

export function isStormReported({ kIndex, fetchedAt }: PropagationSnapshot, time: number): boolean {
  return kIndex !== null && kIndex >= MIN_STORM_K_INDEX && time - fetchedAt <= MAX_STORM_REPORT_AGE_MS;
}
