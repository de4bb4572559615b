import { formatUtcTime, MINUTE_MS, type CommonInterval } from '@callsign-lookup/core';
import { NO_BREAK_SPACE } from '../../ui/text';

/** Rounds to the nearest minute, as almanacs do. */
export function formatEventTime(time: number): string {
  return formatUtcTime(Math.round(time / MINUTE_MS) * MINUTE_MS);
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
  const countdown = `in ${formatDuration(startTime - currentTime)}`;
  return `${range}, ${countdown.replaceAll(' ', NO_BREAK_SPACE)}`;
}
