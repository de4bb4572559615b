/** Returns a VALID answer in the wire format of the US license service. */
export function createLicenseServiceBody(overrides: object = {}) {
  return {
    status: 'VALID',
    type: 'PERSON',
    current: { callsign: 'K9ZZQ', operClass: 'EXTRA' },
    previous: { callsign: 'KD9XYZ', operClass: 'GENERAL' },
    trustee: { callsign: '', name: '' },
    name: 'PAT SAMPLE',
    address: { line1: '12 ELM ST', line2: 'SPRINGFIELD, IL 62701', attn: '' },
    location: { latitude: '39.78', longitude: '-89.65', gridsquare: 'EM59es' },
    otherInfo: { grantDate: '03/14/2022', expiryDate: '03/14/2032', frn: '0000000000' },
    ...overrides,
  };
}
