import { nearMissesResponseSchema } from '@callsign-lookup/core';
import { requestServer } from './requestServer';

export function fetchNearMisses(serverUrl: string, callsign: string, signal: AbortSignal) {
  const path = `/near-misses/${encodeURIComponent(callsign)}`;
  return requestServer(serverUrl, { path, schema: nearMissesResponseSchema, signal });
}
