import { MINUTE_MS } from '@callsign-lookup/core';

/** The server's license data changes once a night. */
export const LICENSE_QUERY_OPTIONS = { staleTime: 5 * MINUTE_MS };
