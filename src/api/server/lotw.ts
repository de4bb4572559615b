import { lotwActivitySchema, type LotwActivity } from '@callsign-lookup/core';
import { requestServer } from './requestServer';

export function fetchLotwActivity(
  serverUrl: string,
  callsign: string,
  signal?: AbortSignal,
): Promise<LotwActivity> {
  const path = `/lotw/${encodeURIComponent(callsign)}`;
  return requestServer(serverUrl, { path, schema: lotwActivitySchema, signal });
}
