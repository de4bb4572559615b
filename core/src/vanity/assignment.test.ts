import fc from 'fast-check';
import { addDays } from '../dates/calendarDate';
import { addYears } from './addYears';
import { computeAssignmentState, estimateReassignmentDate } from './assignment';
import { computeGracePeriodEnd, computeTermPhase, toFccDate } from './licenseTerm';

const TODAY = '2025-10-01';

function createDates(status, expiryDate, cancellationDate = null, lastActionDate = cancellationDate) {
  return { status, expiryDate, cancellationDate, lastActionDate };
}

test.each([
  ['an unexpired license', createDates('A', '2035-04-22'), 'assigned', '2037-04-23'],
  ['a grace period', createDates('A', '2025-05-03'), 'assigned', '2027-05-04'],
  ['an active license after its grace period', createDates('A', '2022-03-20'), 'assigned', null],
  ['an active license without dates', createDates('A', null), 'assigned', null],
  ['a pending termination', createDates('X', '2020-01-01'), 'assigned', null],
  ['a pending legal status', createDates('L', '2030-01-01'), 'assigned', '2032-01-02'],
  ['a recent cancellation', createDates('C', '2030-01-01', '2025-09-24'), 'waiting', '2027-09-25'],
  ['a termination', createDates('T', '2030-01-01', '2024-06-01'), 'waiting', '2026-06-02'],
  [
    'a backdated cancellation',
    createDates('C', '2029-04-14', '2023-10-11', '2025-09-30'),
    'waiting',
    '2025-10-31',
  ],
  [
    'a cancellation without a date',
    createDates('C', '2030-01-01', null, '2025-01-10'),
    'waiting',
    '2027-01-11',
  ],
  ['the last day of a waiting period', createDates('C', '2030-01-01', '2023-10-01'), 'waiting', '2025-10-02'],
  ['the day after a waiting period', createDates('C', '2030-01-01', '2023-09-30'), 'notInRecords', null],
  [
    'a republished expiration',
    createDates('E', '2023-04-02', '2025-04-03', '2025-09-29'),
    'notInRecords',
    null,
  ],
  ['an expiration recorded early', createDates('E', '2025-01-05', '2025-01-06'), 'waiting', '2027-01-06'],
])('computes the state and the reassignment date for %s', (_, license, expectedState, expectedDate) => {
  expect(computeAssignmentState(license, TODAY)).toBe(expectedState);
  expect(estimateReassignmentDate(license, TODAY)).toBe(expectedDate);
});

test('a callsign without a license is not in the records', () => {
  expect(computeAssignmentState(undefined, TODAY)).toBe('notInRecords');
});

test('an active license is withheld for two years and a day, for every expiry date of a leap cycle', () => {
  const expiryDates = Array.from({ length: 1_461 }, (_, dayCount) => addDays(TODAY, dayCount));
  expect(expiryDates.map((date) => estimateReassignmentDate(createDates('A', date), TODAY))).toEqual(
    expiryDates.map((date) => addDays(addYears(date, 2), 1)),
  );
});

test('a reassignment date is always in the future', () => {
  const date = fc.option(fc.integer({ min: -5_000, max: 5_000 }).map((dayCount) => addDays(TODAY, dayCount)));
  const license = fc
    .tuple(fc.constantFrom(...'AECTLPX'), date, date, date)
    .map((fields) => createDates(...fields));
  fc.assert(
    fc.property(license, (dates) => {
      const reassignmentDate = estimateReassignmentDate(dates, TODAY);
      expect(reassignmentDate === null || reassignmentDate > TODAY).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['2025-12-31', 'current'],
  ['2025-12-30', 'renewalWindow'],
  ['2025-10-01', 'renewalWindow'],
  ['2025-09-30', 'gracePeriod'],
  ['2023-10-01', 'gracePeriod'],
  ['2023-09-30', 'lapsed'],
])('a license that expires on %s is in phase %s', (expiryDate, expectedPhase) => {
  expect(computeTermPhase(expiryDate, TODAY)).toBe(expectedPhase);
});

test('the date changes at midnight Eastern Standard Time', () => {
  expect(toFccDate(Date.parse('2027-01-08T04:59:59Z'))).toBe('2027-01-07');
  expect(toFccDate(Date.parse('2027-01-08T05:00:00Z'))).toBe('2027-01-08');
});

describe('29 February', () => {
  test.each([
    [2, '2026-02-28'],
    [4, '2028-02-29'],
    [-24, '2000-02-29'],
    [76, '2100-02-28'],
  ])('2024-02-29 plus %d years is %s', (yearCount, expectedDate) => {
    expect(addYears('2024-02-29', yearCount)).toBe(expectedDate);
  });

  test('a period that starts on it ends on 28 February', () => {
    expect(computeGracePeriodEnd('2024-02-29')).toBe('2026-02-28');
    expect(estimateReassignmentDate(createDates('A', '2024-02-29'), TODAY)).toBe('2026-03-01');
    expect(estimateReassignmentDate(createDates('C', '2030-01-01', '2024-02-29'), TODAY)).toBe('2026-03-01');
  });

  test('it can be the reassignment date, and it counts among the 30 days', () => {
    expect(estimateReassignmentDate(createDates('A', '2026-02-28'), TODAY)).toBe('2028-02-29');
    const backdatedLicense = createDates('C', '2030-01-01', '2021-01-01', '2024-02-10');
    expect(estimateReassignmentDate(backdatedLicense, '2024-02-11')).toBe('2024-03-12');
  });
});
