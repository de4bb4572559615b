import type { LicenseDetail, LicenseSummary, SearchQuery } from '@callsign-lookup/core';

export type SearchCriteria = Omit<SearchQuery, 'page'>;

/** Every `LicenseSummary` is the current license of an active callsign. Callsigns and patterns are normalized. */
export interface LicenseRepository {
  /** Returns the creation time of the newest loaded archive, or `null` before the first ingest. */
  findUpdatedAt: () => Promise<Date | null>;
  /** In callsign order. */
  findByPrefix: (prefix: string, limit: number) => Promise<LicenseSummary[]>;
  /** In callsign order. */
  findByPattern: (pattern: string, limit: number) => Promise<LicenseSummary[]>;
  /** In the order of `callsigns`. */
  findByCallsigns: (callsigns: string[], limit: number) => Promise<LicenseSummary[]>;
  /** Needs a criterion. In order of the matching word and the rest of the name; else of city, if given, and callsign. */
  findByCriteria: (criteria: SearchCriteria, limit: number, offset: number) => Promise<LicenseSummary[]>;
  /** Returns every license that carried `callsign`, the current one first. */
  findHistory: (callsign: string) => Promise<LicenseDetail[]>;
}
