import { searchResponseSchema, type SearchQuery } from '@callsign-lookup/core';
import { requestServer } from './requestServer';

export function fetchSearchPage(serverUrl: string, query: SearchQuery, signal: AbortSignal) {
  return requestServer(serverUrl, { path: '/search', query, schema: searchResponseSchema, signal });
}
