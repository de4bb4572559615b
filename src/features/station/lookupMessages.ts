export const LOOKUP_MESSAGES = {
  licenseNotFound: 'No current license found',
  dxNotFound: 'Not in the DX callbook',
  updating: 'Database is refreshing, try again shortly',
  offline: "You're offline",
  licenseServiceUnavailable: 'Lookup service unavailable',
  dxUnavailable: 'DX lookup unavailable',
} as const;

export const VFO_LABELS = { US: 'VFO A (US)', DX: 'VFO B (DX)' } as const;
