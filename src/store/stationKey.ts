import type { LookupMode } from '@callsign-lookup/core';
import { v4 as createUuid } from 'uuid';

export interface StationKey {
  mode: LookupMode;
  callsign: string;
}

export function getStationRowId({ mode, callsign }: StationKey): string {
  return `${mode}:${callsign}`;
}

/** Hermes has no `crypto.getRandomValues`, and these identifiers need not be unpredictable. */
export function createEntryId(): string {
  return createUuid({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });
}
