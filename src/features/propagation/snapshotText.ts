import {
  formatUtcDateTime,
  formatUtcTime,
  toCalendarDate,
  type PropagationSnapshot,
} from '@callsign-lookup/core';

type BandCondition = PropagationSnapshot['bands'][number]['condition'];

export interface RangeConditions {
  range: string;
  day: BandCondition;
  night: BandCondition;
}

/** Returns one entry for each of the feed's band names, in the feed's order. */
export function groupConditionsByRange({ bands }: PropagationSnapshot): RangeConditions[] {
  const conditionsByRange = new Map<string, RangeConditions>();
  for (const { range, time, condition } of bands) {
    conditionsByRange.set(range, {
      range,
      day: null,
      night: null,
      ...conditionsByRange.get(range),
      [time]: condition,
    });
  }
  return [...conditionsByRange.values()];
}

/** Formats the time of the feed's update, with its date unless that is the UTC day of `now`. */
export function formatSnapshotTime({ updatedAt, fetchedAt }: PropagationSnapshot, now: number): string {
  const time = new Date(updatedAt ?? fetchedAt);
  return toCalendarDate(time) === toCalendarDate(now) ? formatUtcTime(time) : formatUtcDateTime(time);
}

export function describeValue(value: number | string | null): string {
  return String(value ?? 'not reported');
}

/** Returns one row of the band grid as a sentence, for screen readers. */
export function describeConditions({ range, day, night }: RangeConditions): string {
  const spokenRange = range.replace(/^(\d+)m-(\d+)m$/, '$1 to $2 meters');
  return `${spokenRange}: day ${describeValue(day)}, night ${describeValue(night)}.`;
}
