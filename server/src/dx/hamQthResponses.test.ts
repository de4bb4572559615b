import { BUNDLED_COUNTRY_TABLE, DAY_MS, dxRecordSchema } from '@callsign-lookup/core';
import fc from 'fast-check';
import { parseRetryAfter } from '../upstream/parseRetryAfter';
import { UpstreamError } from '../upstream/UpstreamError';
import { completeDxRecord } from './completeDxRecord';
import { parseCallbookResponse, parseLoginResponse } from './hamQthResponses';

const PROPERTY_OPTIONS = { seed: 73, numRuns: 300 };

function createResponse(body, status = 200) {
  return { status, headers: new Headers(), body };
}

function parseRecord(fields) {
  return completeDxRecord(
    parseCallbookResponse(createResponse(JSON.stringify(fields)), 1000),
    BUNDLED_COUNTRY_TABLE,
  );
}

test('a full entry keeps the public fields and drops the address and e-mail', () => {
  expect(
    parseRecord({
      callsign: 'oe3xqa',
      nick: 'Resi',
      name: 'Theresa Größing',
      qth: 'Krems',
      dxcc: 206,
      country: 'Österreich',
      cq: 15,
      itu: 28,
      location: { lat: 48.41, lon: 15.6, grid: 'JN78TJ' },
      address: { street: ['Uferweg 3'] },
      email: 'oe3xqa@example.org',
      qsl: { via: 'OE3XQB', bureau: true, direct: false, eqsl: null },
    }),
  ).toEqual({
    callsign: 'OE3XQA',
    name: 'Theresa Größing',
    qth: 'Krems',
    country: 'Österreich',
    dxcc: 206,
    dxccName: 'Austria',
    cqZone: 15,
    ituZone: 28,
    grid: 'JN78tj',
    qslManager: 'OE3XQB',
    qslRoutes: { bureau: true, direct: false, eqsl: null },
    source: 'hamqth',
    credit: 'Data provided by HamQTH.com',
    fetchedAt: 1000,
  });
});

test.each([
  [
    { callsign: 'JA1XQA' },
    { country: 'Japan', dxcc: 339, dxccName: 'Japan', cqZone: 25, ituZone: 45, name: null, grid: null },
  ],
  [
    { callsign: 'VE7XQA', dxcc: 1 },
    { cqZone: 3, ituZone: 2 },
  ],
  [
    { callsign: 'VE7XQA', cq: 4, itu: 0 },
    { cqZone: 4, ituZone: 2 },
  ],
  [
    { callsign: 'W1XQA', dxcc: 110 },
    { dxccName: 'Hawaii', cqZone: 31, ituZone: 61 },
  ],
  [{ callsign: 'G4XQA/MM' }, { country: '', dxcc: 0, dxccName: '', cqZone: 0, ituZone: 0 }],
])('the country file completes %j', (fields, expected) => {
  expect(parseRecord(fields)).toMatchObject(expected);
});

test.each([
  [{ name: ' ', nick: 'Aki' }, { name: 'Aki' }],
  [{ nick: 'Aki', address: { name: 'Akiko Tsurumi' } }, { name: 'Akiko Tsurumi' }],
  [{ name: ' Akiko\r\n\u0000Tsurumi\ud800' }, { name: 'Akiko Tsurumi' }],
  [{ location: { grid: ' pm95 uq ' } }, { grid: 'PM95uq' }],
  [
    { location: { grid: 'Tokyo' }, qth: 'Tokyo' },
    { grid: null, qth: 'Tokyo' },
  ],
  [
    { location: [], qsl: [], qth: 7 },
    { grid: null, qslManager: null, qth: null },
  ],
  [
    { dxcc: '192', cq: '27' },
    { dxcc: 192, cqZone: 27 },
  ],
])('%j is normalized field by field', (fields, expected) => {
  expect(parseRecord({ callsign: 'JA1XQA', ...fields })).toMatchObject(expected);
});

test('the error for a truncated login body does not hold the token', () => {
  expect(() => parseLoginResponse(createResponse('{"token":secret'))).toThrow(
    /^HamQTH sent a malformed body with HTTP 200$/,
  );
});

test('property: an arbitrary body is an UpstreamError, never "not found"', () => {
  const body = fc.oneof(fc.string({ unit: 'binary' }), fc.json());
  fc.assert(
    fc.property(body, fc.constantFrom(200, 404, 500), (text, status) => {
      expect(() => parseCallbookResponse(createResponse(text, status), 0)).toThrow(UpstreamError);
      expect(() => parseLoginResponse(createResponse(text, status))).toThrow(UpstreamError);
    }),
    PROPERTY_OPTIONS,
  );
});

test('property: arbitrary field values give a valid record', () => {
  const value = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.integer({ min: -1, max: 1000 }),
    fc.jsonValue({ maxDepth: 1 }),
  );
  const createFields = (...names) => Object.fromEntries(names.map((name) => [name, value]));
  const entry = fc.record({
    ...createFields('name', 'nick', 'qth', 'country', 'dxcc', 'cq', 'itu', 'address'),
    location: fc.record(createFields('grid')),
    qsl: fc.record(createFields('via', 'bureau', 'direct', 'eqsl')),
  });
  fc.assert(
    fc.property(
      entry,
      (fields) => dxRecordSchema.safeParse(parseRecord({ callsign: 'JA1XQA', ...fields })).success,
    ),
    PROPERTY_OPTIONS,
  );
});

test('property: an arbitrary Retry-After value gives a delay of at most a day', () => {
  const value = fc.oneof(
    fc.string(),
    fc.bigInt().map(String),
    fc.date().map((date) => date.toUTCString()),
  );
  fc.assert(
    fc.property(value, (text) => {
      const delayMs = parseRetryAfter(text, Date.parse('2026-10-01'));
      return delayMs >= 0 && delayMs <= DAY_MS;
    }),
    PROPERTY_OPTIONS,
  );
});
