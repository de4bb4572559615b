import type { DxRecord } from '@callsign-lookup/core';

type EntityField = 'country' | 'dxcc' | 'cqZone' | 'ituZone';

/** What a callbook states about a station. The country file supplies the entity fields that are `null`. */
export type CallbookEntry = Omit<DxRecord, EntityField | 'dxccName'> & {
  [Field in EntityField]: DxRecord[Field] | null;
};

export interface DxProvider {
  /**
   * Resolves to `null` only when the callbook states that it has no entry. Rejects with `UpstreamError`, or with the
   * error of `beforeRequest`, which is awaited once, when the lookup is about to send its first request.
   */
  findEntry: (callsign: string, beforeRequest?: () => Promise<void>) => Promise<CallbookEntry | null>;
}
