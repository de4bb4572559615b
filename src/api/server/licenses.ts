import { licensesResponseSchema, type LicensesResponse } from '@callsign-lookup/core';
import { requestServer } from './requestServer';

/** Returns each FCC license that carried `callsign`, the current one first. */
export function fetchLicenseHistory(
  serverUrl: string,
  callsign: string,
  signal?: AbortSignal,
): Promise<LicensesResponse> {
  const path = `/licenses/${encodeURIComponent(callsign)}`;
  return requestServer(serverUrl, { path, schema: licensesResponseSchema, signal });
}
