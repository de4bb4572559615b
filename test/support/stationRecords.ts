import type { DxRecord, LicenseRecord } from '@callsign-lookup/core';

const FETCHED_AT = Date.parse('2027-01-07T11:00:00Z');

export function createLicenseRecord(overrides: Partial<LicenseRecord> = {}): LicenseRecord {
  return {
    callsign: 'K9ZZQ',
    status: 'VALID',
    type: 'PERSON',
    name: 'PAT SAMPLE',
    operClass: 'Extra',
    addressLine1: '12 ELM ST',
    addressLine2: 'SPRINGFIELD, IL 62701',
    attentionLine: null,
    lat: 39.78,
    lon: -89.65,
    grid: 'EM59es',
    grantDate: '2022-03-14',
    expiryDate: '2032-03-14',
    frn: '0000000000',
    previousCallsign: 'KD9XYZ',
    trustee: null,
    source: 'callook',
    sourceDate: null,
    fetchedAt: FETCHED_AT,
    ...overrides,
  };
}

export function createDxRecord(overrides: Partial<DxRecord> = {}): DxRecord {
  return {
    callsign: 'DL1XQQ',
    name: 'Jürgen Beispiel',
    qth: 'Köln',
    country: 'Germany',
    dxcc: 230,
    dxccName: 'Fed. Rep. of Germany',
    cqZone: 14,
    ituZone: 28,
    grid: 'JO30lw',
    qslManager: null,
    qslRoutes: { bureau: true, direct: false, eqsl: null },
    source: 'hamqth',
    credit: 'Data provided by HamQTH.com',
    fetchedAt: FETCHED_AT,
    ...overrides,
  };
}
