import { licenseRecordSchema } from '@callsign-lookup/core';
import fc from 'fast-check';
import { insertText } from '../../test/support/insertText';
import { createLicenseServiceBody } from '../../test/support/licenseServiceBodies';
import { mockServices } from '../../test/support/mockServices';
import { createLicenseRecord } from '../../test/support/stationRecords';
import { parseLicenseResponse } from './licenseResponse';
import { fetchLicense } from './licenseService';

const BODY_TEXT = JSON.stringify(createLicenseServiceBody());

const requestLicense = () => fetchLicense('https://license.test', 'K9ZZQ', { fetchedAt: 1 });

function parseRecord(overrides) {
  return parseLicenseResponse(JSON.stringify(createLicenseServiceBody(overrides)), 1).record;
}

afterEach(() => jest.useRealTimers());

test('requests /<callsign>/json and converts the answer', async () => {
  const fetchMock = mockServices(() => BODY_TEXT);
  expect(await requestLicense()).toEqual({ status: 'found', record: createLicenseRecord({ fetchedAt: 1 }) });
  expect(fetchMock.mock.calls[0][0]).toBe('https://license.test/K9ZZQ/json');
});

test.each([
  ['INVALID', 200, 'notFound'],
  ['UPDATING', 200, 'updating'],
  ['UPDATING', 503, 'updating'],
])('%s with HTTP status %d is %s', async (serviceStatus, status, expectedStatus) => {
  mockServices(() => new Response(JSON.stringify({ status: serviceStatus }), { status }));
  expect(await requestLicense()).toEqual({ status: expectedStatus });
});

test.each([
  ['an HTML page', '<html><body>INVALID</body></html>', 200],
  ['an empty body', '', 200],
  ['an empty object', '{}', 200],
  ['a VALID status without a record', '{"status":"VALID"}', 200],
  ['an unknown status', '{"status":"ERROR"}', 200],
  ['an INVALID body with an HTTP error', '{"status":"INVALID"}', 500],
])('rejects %s', async (_description, body, status) => {
  mockServices(() => new Response(body, { status }));
  await expect(requestLicense()).rejects.toBeDefined();
});

test('rejects the body truncated at any length', () => {
  for (let length = 0; length < BODY_TEXT.length; length++)
    expect(() => parseLicenseResponse(BODY_TEXT.slice(0, length), 1)).toThrow();
});

test('aborts after 5 seconds', async () => {
  jest.useFakeTimers();
  const fetchMock = mockServices(() => new Promise(() => {}));
  const request = requestLicense();
  jest.advanceTimersByTime(4_999);
  expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  await expect(request).rejects.toThrow('aborted');
});

test.each([
  ['', ''],
  [' ', ' '],
  ['39.78', ''],
  ['0', '0.000'],
  ['91', '10'],
  ['10', '-181'],
  ['0x10', '1e1'],
  ['N/A', 'N/A'],
])('latitude %j and longitude %j are no position', (latitude, longitude) => {
  const record = parseRecord({ location: { latitude, longitude, gridsquare: '' } });
  expect(record).toMatchObject({ lat: null, lon: null, grid: null });
});

test('a single zero coordinate is a value', () => {
  expect(parseRecord({ location: { latitude: '0', longitude: '1' } })).toMatchObject({ lat: 0, lon: 1 });
});

test('reads an answer without a trustee and an attention line, and normalizes its text', () => {
  const record = parseRecord({
    trustee: undefined,
    name: 'PAT SAMPLE, JR .',
    current: { callsign: 'k9zzq', operClass: 'TECHNICIAN PLUS' },
    address: { line1: '', line2: '' },
    otherInfo: { grantDate: '', expiryDate: '02/30/2032', frn: '' },
  });
  expect(record).toMatchObject({
    callsign: 'K9ZZQ',
    name: 'PAT SAMPLE, JR.',
    operClass: 'Technician Plus',
    trustee: null,
    attentionLine: null,
    grantDate: null,
    expiryDate: null,
  });
});

test('any text in the leaves gives a record that the device store accepts', () => {
  const leaf = fc.oneof(fc.string(), fc.double().map(String), fc.constant('12/31/2030'));
  const property = fc.property(leaf, leaf, leaf, (first, second, third) => {
    const record = parseRecord({
      name: first,
      trustee: { callsign: second, name: third },
      location: { latitude: first, longitude: second, gridsquare: third },
      otherInfo: { grantDate: first, expiryDate: second, frn: third },
    });
    expect(licenseRecordSchema.parse(JSON.parse(JSON.stringify(record)))).toEqual(record);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('an arbitrary body is rejected or gives a record that the device store accepts', () => {
  const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.json());
  const bodyArbitrary = fc.oneof(
    textArbitrary,
    fc
      .tuple(textArbitrary, fc.nat(BODY_TEXT.length))
      .map(([text, index]) => insertText(BODY_TEXT, index, text)),
    fc
      .tuple(fc.constantFrom(...Object.keys(createLicenseServiceBody())), fc.jsonValue())
      .map(([key, value]) => JSON.stringify({ ...createLicenseServiceBody(), [key]: value })),
  );
  const property = fc.property(bodyArbitrary, (body) => {
    try {
      return licenseRecordSchema.safeParse(parseLicenseResponse(body, 1).record).success;
    } catch (error) {
      return /^(Syntax|Zod)Error$/.test(error.name);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
