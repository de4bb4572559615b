import type { LicenseSummary } from '@callsign-lookup/core';

export function createLicenseSummary(callsign: string): LicenseSummary {
  return {
    callsign,
    name: 'Pat Sample',
    city: 'Springfield',
    state: 'IL',
    zip: '62701',
    operClass: 'Extra',
    status: 'A',
    expiryDate: '2032-03-14',
  };
}
