import { formatUtcTime, MINUTE_MS, type CommonInterval } from '@callsign-lookup/core';

function roundToMinute(time: number): number {
  return Math.round(time / MINUTE_MS) * MINUTE_MS;
}

/** Rounds to the nearest minute, as almanacs do. */
export function formatEventTime(time: number): string {
  return formatUtcTime(roundToMinute(time));
}

function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
  return minuteCount < 60
    ? `${minuteCount} min`
    : `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}

export function formatCommonInterval(interval: CommonInterval | null, currentTime: number): string {
  if (!interval) return 'Not in the next 24 hours';
  const { startTime, endTime } = interval;
  if (startTime <= currentTime)
    return endTime === null ? 'Now, and all day' : `Now, until ${formatEventTime(endTime)}`;
  const range =
    endTime === null
      ? `From ${formatEventTime(startTime)}`
      : `${formatEventTime(startTime).replace(' UTC', '')}–${formatEventTime(endTime)}`;
  return `${range}, in ${formatDuration(startTime - currentTime)}`;
}
