import {
  isUsCallsign,
  lookupModeSchema,
  validateCallsignInput,
  type LookupMode,
  type ParsedCallsign,
  type StationRecord,
} from '@callsign-lookup/core';
import type { DeviceStore } from '../../store/createDeviceStore';

export interface StationQuery extends ParsedCallsign {
  mode: LookupMode;
}

/** Reads route parameters, which a deep link can fill with any text. Without a valid `mode`, the prefix decides. */
export function parseStationQuery(callsignText: string, modeText: unknown): StationQuery | null {
  const validation = validateCallsignInput(callsignText);
  if (!validation.isValid) return null;
  const defaultMode = isUsCallsign(validation.parsed.callsign) ? 'US' : 'DX';
  const mode = lookupModeSchema.options.find((option) => option === String(modeText).toUpperCase());
  return { ...validation.parsed, mode: mode ?? defaultMode };
}

/** Returns the callsign that the service is asked for. A DX callbook can hold a record of a compound call. */
export function getLookupCallsign({ mode, callsign, baseCallsign }: StationQuery): string {
  return mode === 'US' ? baseCallsign : callsign;
}

export function findCachedRecord(
  lookups: DeviceStore['lookups'],
  query: StationQuery,
): StationRecord | undefined {
  const { mode, baseCallsign } = query;
  return (
    lookups.getCachedRecord(mode, getLookupCallsign(query)) ?? lookups.getCachedRecord(mode, baseCallsign)
  );
}
