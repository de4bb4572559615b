import type { LookupMode } from '@callsign-lookup/core';

export interface StationKey {
  mode: LookupMode;
  callsign: string;
}

export function getStationRowId({ mode, callsign }: StationKey): string {
  return `${mode}:${callsign}`;
}
