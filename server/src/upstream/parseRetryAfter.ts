import { DAY_MS, MINUTE_MS } from '@callsign-lookup/core';

/** Converts a `Retry-After` value, in seconds or as an HTTP date, to a delay of at most a day in milliseconds. */
export function parseRetryAfter(value: string, currentTime: number): number {
  if (/^\d+$/.test(value)) return Math.min(Number(value) * 1000, DAY_MS);
  const retryTime = value.endsWith(' GMT') ? Date.parse(value) : NaN;
  return Number.isNaN(retryTime) ? MINUTE_MS : Math.min(Math.max(retryTime - currentTime, 0), DAY_MS);
}
