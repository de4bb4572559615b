import {
  computeAssignmentState,
  computeMorseWeight,
  estimateReassignmentDate,
  VANITY_PAGE_SIZE,
  type CalendarDate,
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
  const currentLicenses = await repository.findCurrentLicenses(callsigns);
  const getReassignmentDate = (callsign: string) => {
    const license = currentLicenses.get(callsign);
    return license ? estimateReassignmentDate(license, today) : null;
  };

  const stateCounts = { assigned: 0, waiting: 0, notInRecords: 0 };
  let matches: string[] = [];
  for (const callsign of callsigns) {
    const state = computeAssignmentState(currentLicenses.get(callsign), today);
    stateCounts[state]++;
    if (stateFilter === undefined || state === stateFilter) matches.push(callsign);
  }
  if (sort === 'morseWeight') matches = sortByKey(matches, computeMorseWeight);
  if (sort === 'date')
    matches = sortByKey(matches, (callsign) => getReassignmentDate(callsign) ?? ABSENT_DATE_KEY);

  const pageCallsigns = matches.slice((page - 1) * VANITY_PAGE_SIZE, page * VANITY_PAGE_SIZE);
  const requestCounts = await repository.countPendingRequests(pageCallsigns);
  const results = pageCallsigns.map((callsign): VanityCallsign => {
    const license = currentLicenses.get(callsign);
    const state = computeAssignmentState(license, today);
    return {
      callsign,
      state,
      expiryDate: license && state === 'assigned' ? license.expiryDate : null,
      reassignmentDate: getReassignmentDate(callsign),
      morseWeight: computeMorseWeight(callsign),
      pendingApplicationCount: requestCounts
        .filter((requestCount) => requestCount.callsign === callsign)
        .reduce((sum, { applicationCount }) => sum + applicationCount, 0),
    };
  });
  return { results, page, hasMore: matches.length > page * VANITY_PAGE_SIZE, stateCounts };
}
