import {
  computeAssignmentState,
  computeMorseWeight,
  estimateReassignmentDate,
  VANITY_PAGE_SIZE,
  type CalendarDate,
  type LicenseDates,
  type VanityCallsign,
  type VanitySearchQuery,
  type VanitySearchResponse,
} from '@callsign-lookup/core';
import type { VanityRepository } from './VanityRepository';

type SearchPage = Omit<VanitySearchResponse, 'updatedAt' | 'applicationsUpdatedAt'>;

/** Sorts after every calendar date. */
const ABSENT_DATE_KEY = '~';

/** A stable sort that computes each key once. */
function sortByKey(callsigns: readonly string[], getKey: (callsign: string) => string | number): string[] {
  return callsigns
    .map((callsign) => ({ callsign, key: getKey(callsign) }))
    .sort((first, second) => (first.key < second.key ? -1 : first.key > second.key ? 1 : 0))
    .map(({ callsign }) => callsign);
}

/** Filters, sorts and pages `callsigns`, which are in ascending order. Equal sort keys keep that order. */
export async function searchCallsigns(
  repository: VanityRepository,
  callsigns: readonly string[],
  { state: stateFilter, sort, page }: VanitySearchQuery,
  today: CalendarDate,
): Promise<SearchPage> {
  // An active callsign is assigned whatever its dates, so they are read only to sort by them or to show them.
  const sortsAssignedByDate = sort === 'date' && (stateFilter ?? 'assigned') === 'assigned';
  const inspectedCallsigns = sortsAssignedByDate
    ? callsigns
    : await repository.filterInactiveCallsigns(callsigns);
  const inspectedLicenses = await repository.findCurrentLicenses(inspectedCallsigns);
  const statesByCallsign = new Map(
    inspectedCallsigns.map((callsign) => [
      callsign,
      computeAssignmentState(inspectedLicenses.get(callsign), today),
    ]),
  );

  const stateCounts = { assigned: 0, waiting: 0, notInRecords: 0 };
  let matches: string[] = [];
  for (const callsign of callsigns) {
    const state = statesByCallsign.get(callsign) ?? 'assigned';
    stateCounts[state]++;
    if (stateFilter === undefined || state === stateFilter) matches.push(callsign);
  }
  const getReassignmentDate = (license?: LicenseDates) =>
    license ? estimateReassignmentDate(license, today) : null;
  if (sort === 'morseWeight') matches = sortByKey(matches, computeMorseWeight);
  if (sort === 'date')
    matches = sortByKey(
      matches,
      (callsign) => getReassignmentDate(inspectedLicenses.get(callsign)) ?? ABSENT_DATE_KEY,
    );

  const pageCallsigns = matches.slice((page - 1) * VANITY_PAGE_SIZE, page * VANITY_PAGE_SIZE);
  const [pageLicenses, requestCounts] = await Promise.all([
    sortsAssignedByDate ? inspectedLicenses : repository.findCurrentLicenses(pageCallsigns),
    repository.countPendingRequests(pageCallsigns),
  ]);
  const results = pageCallsigns.map((callsign): VanityCallsign => {
    const license = pageLicenses.get(callsign);
    const state = computeAssignmentState(license, today);
    return {
      callsign,
      state,
      expiryDate: license && state === 'assigned' ? license.expiryDate : null,
      reassignmentDate: getReassignmentDate(license),
      morseWeight: computeMorseWeight(callsign),
      pendingApplicationCount: requestCounts
        .filter((requestCount) => requestCount.callsign === callsign)
        .reduce((sum, { applicationCount }) => sum + applicationCount, 0),
    };
  });
  return { results, page, hasMore: matches.length > page * VANITY_PAGE_SIZE, stateCounts };
}
