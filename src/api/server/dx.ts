import { dxRecordSchema, type DxRecord } from '@callsign-lookup/core';
import { requestServer, ServerError } from './requestServer';

/** Returns `null` when the callbook has no record of `callsign`, and rejects on every failure. */
export async function fetchDxRecord(
  serverUrl: string,
  callsign: string,
  signal?: AbortSignal,
): Promise<DxRecord | null> {
  try {
    const path = `/dx/${encodeURIComponent(callsign)}`;
    return await requestServer(serverUrl, { path, schema: dxRecordSchema, signal });
  } catch (error) {
    if (error instanceof ServerError && error.code === 'not_found') return null;
    throw error;
  }
}
