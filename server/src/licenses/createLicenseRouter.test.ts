import {
  licensesResponseSchema,
  matchResponseSchema,
  nearMissesResponseSchema,
  searchResponseSchema,
  suggestResponseSchema,
} from '@callsign-lookup/core';
import express from 'express';
import request from 'supertest';
import { createLicense } from '../../../dev/fccArchive';
import { createMemoryLicenseRepository } from '../../../test/support/createMemoryLicenseRepository';
import { createErrorHandler } from '../http/createErrorHandler';
import { createLogger } from '../logger';
import { createLicenseRouter } from './createLicenseRouter';

/** W1AA to W1BZ. */
const CALLSIGNS = ['A', 'B'].flatMap((first) =>
  [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((last) => `W1${first}${last}`),
);
const repository = createMemoryLicenseRepository(
  CALLSIGNS.map((callsign, index) =>
    createLicense({ systemId: index + 1, callsign, state: 'CT', zip: index < 50 ? '06111' : '06112' }),
  ),
);
const ROUTE_PATHS = [
  '/suggest?prefix=W1',
  '/search?state=CT',
  '/match?pattern=W1*',
  '/near-misses/W1AW',
  '/licenses/W1AW',
];

function sendRequest(path, licenseRepository = repository) {
  return request(
    express().use(createLicenseRouter(licenseRepository), createErrorHandler(createLogger('silent'))),
  ).get(path);
}

async function readList(path, schema) {
  const body = schema.parse((await sendRequest(path).expect(200)).body);
  return { ...body, results: body.results.map(({ callsign }) => callsign) };
}

test('/suggest normalizes the prefix and returns at most ten callsigns', async () => {
  expect(await readList('/suggest?prefix=+w1+b', suggestResponseSchema)).toEqual({
    results: CALLSIGNS.slice(26, 36),
  });
  expect(await readList('/suggest?prefix=W%25', suggestResponseSchema)).toEqual({ results: [] });
});

test.each([
  ['name=&city=+&state=ct&zip=&operClass=extra&page=', CALLSIGNS.slice(0, 25), 1, true],
  ['state=Connecticut&page=3', CALLSIGNS.slice(50), 3, false],
  ['zip=06111-1234&page=2', CALLSIGNS.slice(25, 50), 2, false],
  ['city=springfield,+ct&page=3', CALLSIGNS.slice(50), 3, false],
  ['city=Springfield,+Ohio', [], 1, false],
  ['city=Springfield+C.T.&state=CT&page=3', CALLSIGNS.slice(50), 3, false],
  ['city=Springfield+IL&state=CT', [], 1, false],
  ['zip=061121234', CALLSIGNS.slice(50), 1, false],
  ['state=CT&page=200', [], 200, false],
])('/search?%s returns its page', async (query, results, page, hasMore) => {
  expect(await readList(`/search?${query}`, searchResponseSchema)).toEqual({ results, page, hasMore });
});

test('/search reads two letters after a city as a state only if that state has the city', async () => {
  const cityRepository = createMemoryLicenseRepository([
    createLicense({ systemId: 1, callsign: 'K6SM', city: 'Santa Maria', state: 'CA' }),
    createLicense({ systemId: 2, callsign: 'K4SG', city: 'Springfield', state: 'GA' }),
    createLicense({ systemId: 3, callsign: 'K2SG', city: 'Springfield Gardens', state: 'NY' }),
  ]);
  for (const [city, callsign] of [
    ['Santa+Ma', 'K6SM'],
    ['Springfield+GA', 'K4SG'],
    ['Springfield+Gar', 'K2SG'],
  ])
    expect((await sendRequest(`/search?city=${city}`, cityRepository)).body.results).toMatchObject([
      { callsign },
    ]);
});

test('/match says whether there are more than fifty matches', async () => {
  expect(await readList('/match?pattern=w1**', matchResponseSchema)).toEqual({
    results: CALLSIGNS.slice(0, 50),
    hasMore: true,
  });
  expect(await readList('/match?pattern=*1%3Fw', matchResponseSchema)).toEqual({
    results: ['W1AW', 'W1BW'],
    hasMore: false,
  });
});

test('/near-misses ranks active callsigns one edit away, and accepts a miscopied digit', async () => {
  expect(await readList('/near-misses/wiaw', nearMissesResponseSchema)).toEqual({ results: ['W1AW'] });
  const { results } = await readList('/near-misses/W1WA', nearMissesResponseSchema);
  expect([results[0], results.toSorted()]).toEqual(['W1AW', ['W1AA', 'W1AW', 'W1BA']]);
  expect((await readList('/near-misses/W1A', nearMissesResponseSchema)).results).toHaveLength(10);
});

test('/licenses returns the licenses of the base callsign and the date of the data', async () => {
  const updatedAt = '2025-10-01T13:00:00.000Z';
  expect(licensesResponseSchema.parse((await sendRequest('/licenses/w1aw%2Fp')).body)).toMatchObject({
    licenses: [{ callsign: 'W1AW' }],
    updatedAt,
  });
  await sendRequest('/licenses/K1ZZZ').expect(200, { licenses: [], updatedAt });
});

test.each([
  ['/suggest', 'prefix'],
  ['/suggest?prefix=a&prefix=b', 'prefix'],
  [`/suggest?prefix=${'W'.repeat(21)}`, '20 characters'],
  ['/search?name=+&page=1', 'at least one field'],
  [`/search?name=${'a'.repeat(101)}`, '100 characters'],
  ['/search?zip=6111', 'leading zero'],
  ['/search?state=ZZ', 'state'],
  ['/search?operClass=Expert', 'operClass'],
  ['/search?state=CT&page=0', '1 to 200'],
  ['/search?state=CT&page=1.5', '1 to 200'],
  ['/search?state=CT&page=201', '1 to 200'],
  ['/match?pattern=W*', 'two letters or digits'],
  ['/match?pattern=W1%25', 'pattern'],
  [`/near-misses/${'W'.repeat(21)}`, '20 characters'],
  ['/licenses/123', 'call'],
])('%s is refused with a message about "%s"', async (path, message) => {
  const { status, body } = await sendRequest(path);
  expect([status, body]).toEqual([
    400,
    { error: 'invalid_request', message: expect.stringContaining(message) },
  ]);
});

test.each(ROUTE_PATHS)('%s is 503 before the first ingest and when its query fails', async (path) => {
  const failingRepository = {
    ...Object.fromEntries(
      Object.keys(repository).map((methodName) => [methodName, () => Promise.reject(new Error('timeout'))]),
    ),
    findUpdatedAt: repository.findUpdatedAt,
  };
  for (const unavailableRepository of [createMemoryLicenseRepository(null), failingRepository])
    expect(await sendRequest(path, unavailableRepository)).toMatchObject({
      status: 503,
      body: { error: 'unavailable' },
    });
});
