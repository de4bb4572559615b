import { getTimes } from 'suncalc';
import { DAY_MS } from '../dates/calendarDate';
import type { Position } from '../geo';
import { computeDaylight } from './sunPosition';

export interface SunTimes {
  sunrise: Date | null;
  sunset: Date | null;
  /** Set when the Sun neither rises nor sets on the date. */
  polarState: 'day' | 'night' | null;
}

/** Returns the events within the UTC day that contains `date`, so `sunset` can precede `sunrise`. */
export function computeSunTimes(position: Position, date: Date): SunTimes {
  const { sunrise, sunset } = getTimes(date, position.lat, position.lon, 0, 0);
  if (sunrise || sunset) return { sunrise, sunset, polarState: null };
  // suncalc's `alwaysUp` describes the solar day, which overlaps two UTC days.
  const utcNoon = new Date((Math.floor(date.getTime() / DAY_MS) + 0.5) * DAY_MS);
  return { sunrise, sunset, polarState: computeDaylight(position, utcNoon).isDay ? 'day' : 'night' };
}
