import fc from 'fast-check';
import vectors from '../../../test/fixtures/vectors/sun.json';
import { dateArbitrary, positionArbitrary } from '../../../test/support/geoArbitraries';
import { DAY_MS, MINUTE_MS } from '../dates/calendarDate';
import { findCommonIntervals } from './commonIntervals';
import { computeDaylight, computeSubsolarPoint } from './sunPosition';
import { computeSunTimes } from './sunTimes';

const SEED = 73;
const CONNECTICUT = { lat: 41.7148, lon: -72.7272 };
const LONDON = { lat: 51.5074, lon: -0.1278 };
const SVALBARD = { lat: 78.2232, lon: 15.6267 };

test.each(vectors.cases)('computeSunTimes matches $input', ({ input, expected, tolerance }) => {
  for (const timeOfDay of ['00:00', '23:59']) {
    const times = computeSunTimes(
      { lat: input.latitude, lon: input.longitude },
      new Date(`${input.date}T${timeOfDay}Z`),
    );
    expect(times.polarState).toBe(expected.polar);
    for (const eventName of ['sunrise', 'sunset']) {
      if (expected[eventName] === null) expect(times[eventName]).toBeNull();
      else
        expect(Math.abs(times[eventName] - Date.parse(expected[eventName])) / 1000).toBeLessThanOrEqual(
          tolerance.seconds,
        );
    }
  }
});

test.each([
  ['the June solstice', '2027-06-21T14:11Z', 23.44, -32.3],
  ['the March equinox', '2027-03-20T20:25Z', 0, -124.4],
])('computeSubsolarPoint at %s', (_, time, lat, lon) => {
  expect(computeSubsolarPoint(new Date(time))).toEqual({
    lat: expect.closeTo(lat, 1),
    lon: expect.closeTo(lon, 1),
  });
});

test('computeDaylight changes at the sunrise and the sunset of computeSunTimes', () => {
  fc.assert(
    fc.property(positionArbitrary, dateArbitrary, (position, date) => {
      const { sunrise, sunset, polarState } = computeSunTimes(position, date);
      const listStatesAround = (event) =>
        [-5000, 5000].map(
          (offsetMs) => computeDaylight(position, new Date(event.getTime() + offsetMs)).isDay,
        );
      if (sunrise) expect(listStatesAround(sunrise)).toEqual([false, true]);
      if (sunset) expect(listStatesAround(sunset)).toEqual([true, false]);
      if (polarState) expect(computeDaylight(position, date).isDay).toBe(polarState === 'day');
    }),
    { seed: SEED, numRuns: 500 },
  );
});

describe('findCommonIntervals', () => {
  test('darkness lasts from the later sunset to the earlier sunrise', () => {
    const { darkness } = findCommonIntervals(CONNECTICUT, LONDON, new Date('2027-01-07T12:00Z'));
    expect(darkness).toEqual({
      startTime: expect.closeTo(computeSunTimes(CONNECTICUT, new Date('2027-01-07')).sunset.getTime(), -3),
      endTime: expect.closeTo(computeSunTimes(LONDON, new Date('2027-01-08')).sunrise.getTime(), -3),
    });
  });

  test('polar day has neither interval', () => {
    expect(findCommonIntervals(SVALBARD, LONDON, new Date('2027-06-21'))).toEqual({
      greyLine: null,
      darkness: null,
    });
  });

  test('darkness has no end while both positions are in polar night', () => {
    const date = new Date('2027-12-21');
    expect(findCommonIntervals(SVALBARD, { lat: 90, lon: 0 }, date).darkness).toEqual({
      startTime: date.getTime(),
      endTime: null,
    });
  });

  test('agrees with sampling the daylight every ten minutes', () => {
    const predicates = {
      greyLine: (daylight) => daylight.isInGreyLine,
      darkness: (daylight) => !daylight.isDay,
    };
    fc.assert(
      fc.property(positionArbitrary, positionArbitrary, dateArbitrary, (first, second, date) => {
        for (const [name, interval] of Object.entries(findCommonIntervals(first, second, date))) {
          const isCommon = (time) =>
            [first, second].every((end) => predicates[name](computeDaylight(end, new Date(time))));
          const mismatchTimes = [];
          for (
            let time = date.getTime();
            time < (interval?.endTime ?? date.getTime() + DAY_MS);
            time += 10 * MINUTE_MS
          )
            if (isCommon(time) !== time >= (interval?.startTime ?? Infinity)) mismatchTimes.push(time);
          expect(mismatchTimes).toEqual([]);
          if (interval?.endTime) expect(isCommon(interval.endTime + 5000)).toBe(false);
        }
      }),
      { seed: SEED, numRuns: 60 },
    );
  });
});
