import {
  vanityApplicationsResponseSchema,
  vanitySearchResponseSchema,
  type VanityApplicationsResponse,
  type VanitySearchQuery,
  type VanitySearchResponse,
} from '@callsign-lookup/core';
import { requestServer } from './requestServer';

export function fetchVanityCallsigns(
  serverUrl: string,
  query: VanitySearchQuery,
  signal: AbortSignal,
): Promise<VanitySearchResponse> {
  return requestServer(serverUrl, {
    path: '/vanity/search',
    query,
    schema: vanitySearchResponseSchema,
    signal,
  });
}

export function fetchVanityApplications(
  serverUrl: string,
  callsign: string,
  signal: AbortSignal,
): Promise<VanityApplicationsResponse> {
  return requestServer(serverUrl, {
    path: `/vanity/applications/${encodeURIComponent(callsign)}`,
    schema: vanityApplicationsResponseSchema,
    signal,
  });
}
