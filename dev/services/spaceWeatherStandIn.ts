import { Router } from 'express';

const MONTH_COUNT = 36;
const PAST_MONTH_COUNT = 6;
const CURRENT_SUNSPOT_NUMBER = 90;

function createForecastRow(now: Date, monthOffset: number) {
  const monthStart = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthOffset));
  const sunspotNumber = CURRENT_SUNSPOT_NUMBER - 2 * monthOffset;
  const solarFlux = 66 + 0.75 * sunspotNumber;
  return {
    'time-tag': monthStart.toISOString().slice(0, 7),
    predicted_ssn: sunspotNumber,
    high_ssn: sunspotNumber + 10,
    low_ssn: sunspotNumber - 10,
    'predicted_f10.7': solarFlux,
    'high_f10.7': solarFlux + 8,
    'low_f10.7': solarFlux - 8,
  };
}

/** Answers as NOAA SWPC does, with a declining sample cycle around the current month. */
export function createSpaceWeatherStandIn(): Router {
  return Router().get('/json/solar-cycle/predicted-solar-cycle.json', (_request, response) => {
    const now = new Date();
    response.json(
      Array.from({ length: MONTH_COUNT }, (_, index) => createForecastRow(now, index - PAST_MONTH_COUNT)),
    );
  });
}
