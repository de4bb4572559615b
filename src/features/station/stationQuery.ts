import {
  isUsCallsign,
  lookupModeSchema,
  validateCallsignInput,
  type LookupMode,
  type ParsedCallsign,
} from '@callsign-lookup/core';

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
