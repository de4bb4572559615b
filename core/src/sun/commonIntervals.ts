import { getTimes, type SunTimeName } from 'suncalc';
import { DAY_MS, MINUTE_MS } from '../dates/calendarDate';
import type { Position } from '../geo';
import { computeDaylight, type Daylight } from './sunPosition';

/** suncalc's events at `SUNRISE_ALTITUDE_DEGREES` and at plus and minus `GREY_LINE_ALTITUDE_DEGREES`. */
const TRANSITION_NAMES: SunTimeName[] = ['dawn', 'sunrise', 'goldenHourEnd', 'goldenHour', 'sunset', 'dusk'];
const SEARCH_DAY_COUNT = 2;

/** Epoch milliseconds. */
export interface CommonInterval {
  /** Equals the search's start time when the interval is in progress. */
  startTime: number;
  /** `null` when the interval outlasts the search, which happens only near the poles. */
  endTime: number | null;
}

interface Segment {
  startTime: number;
  daylights: Daylight[];
}

/** Splits the search period into segments during which the daylight of every position is constant. */
function listSegments(positions: Position[], startTime: number): Segment[] {
  const endTime = startTime + SEARCH_DAY_COUNT * DAY_MS;
  const transitionTimes = new Set([startTime]);
  for (const { lat, lon } of positions) {
    let solarDayTime = startTime;
    for (let dayIndex = 0; dayIndex <= SEARCH_DAY_COUNT; dayIndex++) {
      const events = getTimes(new Date(solarDayTime), lat, lon);
      for (const name of TRANSITION_NAMES) {
        const time = events[name]?.getTime();
        if (time !== undefined && time > startTime && time < endTime) transitionTimes.add(time);
      }
      solarDayTime = events.solarNoon.getTime() + DAY_MS;
    }
  }
  return [...transitionTimes]
    .sort((a, b) => a - b)
    .map((time, index, times) => {
      const midpoint = new Date((time + (times[index + 1] ?? endTime)) / 2);
      return { startTime: time, daylights: positions.map((position) => computeDaylight(position, midpoint)) };
    });
}

function findInterval(
  segments: Segment[],
  predicate: (daylight: Daylight) => boolean,
): CommonInterval | null {
  const searchStartTime = segments[0]!.startTime;
  const matches = segments.map(({ daylights }) => daylights.every(predicate));
  for (const [index, { startTime }] of segments.entries()) {
    if (!matches[index] || startTime >= searchStartTime + DAY_MS) continue;
    const endTime = segments[matches.indexOf(false, index)]?.startTime ?? null;
    if (index === 0 || endTime === null || endTime - startTime >= MINUTE_MS) return { startTime, endTime };
  }
  return null;
}

/**
 * Returns the current or next interval in which both positions are in the gray line, and the one in which the
 * Sun has set at both. Each is `null` unless it starts within 24 hours and lasts at least a minute.
 */
export function findCommonIntervals(
  first: Position,
  second: Position,
  date: Date,
): Record<'greyLine' | 'darkness', CommonInterval | null> {
  const segments = listSegments([first, second], date.getTime());
  return {
    greyLine: findInterval(segments, ({ isInGreyLine }) => isInGreyLine),
    darkness: findInterval(segments, ({ isDay }) => !isDay),
  };
}
