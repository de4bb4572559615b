import { matchResponseSchema } from '@callsign-lookup/core';
import { requestServer } from './requestServer';

export function fetchMatches(serverUrl: string, pattern: string, signal: AbortSignal) {
  return requestServer(serverUrl, {
    path: '/match',
    query: { pattern },
    schema: matchResponseSchema,
    signal,
  });
}
