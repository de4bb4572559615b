import { suggestResponseSchema } from '@callsign-lookup/core';
import { requestServer } from './requestServer';

const SUGGEST_TIMEOUT_MS = 3_000;

export function fetchSuggestions(serverUrl: string, prefix: string, signal: AbortSignal) {
  return requestServer(serverUrl, {
    path: '/suggest',
    query: { prefix },
    schema: suggestResponseSchema,
    timeoutMs: SUGGEST_TIMEOUT_MS,
    signal,
  });
}
