import type { CalendarDate, LicenseDates } from '@callsign-lookup/core';

export interface RequestCount {
  callsign: string;
  receiptDate: CalendarDate;
  applicationCount: number;
}

export interface VanityRepository {
  /** Returns the creation time of the newest loaded archive, or `null` before the first ingest. */
  findArchiveTime: (dataset: 'licenses' | 'applications') => Promise<Date | null>;
  /** Returns those of `callsigns` that have no active license. Much faster than `findCurrentLicenses`. */
  filterInactiveCallsigns: (callsigns: readonly string[]) => Promise<string[]>;
  /** Returns, by callsign, the active license or else the one granted last. */
  findCurrentLicenses: (callsigns: readonly string[]) => Promise<Map<string, LicenseDates>>;
  /** Counts pending applications by callsign and receipt date, in ascending order of the date. */
  countPendingRequests: (callsigns: readonly string[]) => Promise<RequestCount[]>;
}
