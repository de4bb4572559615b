import {
  apiErrorSchema,
  dxRecordSchema,
  licensesResponseSchema,
  lotwActivitySchema,
  matchResponseSchema,
  MAX_SEARCH_PAGE,
  MAX_SEARCH_TEXT_LENGTH,
  nearMissesResponseSchema,
  resolvePrefix,
  searchResponseSchema,
  suggestResponseSchema,
  vanityApplicationsResponseSchema,
  vanitySearchResponseSchema,
} from '@callsign-lookup/core';
import fc from 'fast-check';
import request from 'supertest';
import { SAMPLE_DX_STATIONS } from '../../dev/services/sampleDxStations';
import { startServices } from '../../dev/services/startServices';
import { createTestDatabase } from '../support/createTestDatabase';
import { insertText } from '../support/insertText';

let database;
let services;
let client;

beforeAll(async () => {
  database = await createTestDatabase({ isMigrated: false });
  services = await startServices({ databaseUrl: database.databaseUrl, apiPort: 0, isLive: false });
  client = request(services.config.serverUrl);
});
afterAll(async () => {
  await services?.close();
  await database.drop();
});

describe('sample data', () => {
  test('/readyz reports its age', async () => {
    const { body } = await client.get('/readyz').expect(200);
    const { updatedAt } = (await client.get('/licenses/W1AW')).body;
    expect(body).toEqual({ status: 'ready', updatedAt, ageSeconds: expect.any(Number) });
  });

  test.each(['/suggest?prefix=W1A', '/suggest?prefix=KD', '/search?state=TX'])(
    'every result of %s opens in the license service stand-in',
    async (path) => {
      const { results } = (await client.get(path).expect(200)).body;
      expect(results.length).toBeGreaterThanOrEqual(10);
      for (const { callsign } of results) {
        const { body } = await request(services.config.licenseServiceUrl).get(`/${callsign}/json`);
        expect(body).toMatchObject({ status: 'VALID', current: { callsign } });
      }
    },
  );

  test("each DX station's entity and zones agree with the country file", async () => {
    for (const { callsign } of SAMPLE_DX_STATIONS) {
      const { dxcc, cqZone, ituZone } = resolvePrefix(callsign);
      expect((await client.get(`/dx/${callsign}`)).body).toMatchObject({ callsign, dxcc, cqZone, ituZone });
    }
  });
});

test.each([
  ['an overlong name', `/search?name=${'a'.repeat(MAX_SEARCH_TEXT_LENGTH + 1)}`, /^name: .*100/],
  ['a page past the limit', `/search?state=CT&page=${MAX_SEARCH_PAGE + 1}`, /^page: /],
  ['an overlong callsign', `/licenses/K1${'A'.repeat(19)}`, /^call: .*20/],
  ['an overlong URL', `/suggest?prefix=W1&padding=${'a'.repeat(2048)}`, /^url: .*2048/],
  ['a NUL character', '/search?city=a%00b', /^url: .*NUL/],
  ['a repeated parameter', '/search?name=pat&name=sample', /^name: /],
])('%s is a 400 that names the parameter', async (_name, path, expectedMessage) => {
  const { body } = await client.get(path).expect(400);
  expect(body).toEqual({ error: 'invalid_request', message: expect.stringMatching(expectedMessage) });
});

test('an unknown route or method is a JSON 404', async () => {
  expect((await client.get('/unknown').expect(404)).body.error).toBe('not_found');
  expect((await client.post('/search').send({ name: 'pat' }).expect(404)).body.error).toBe('not_found');
});

describe('property: arbitrary text gives a valid body or a 4xx', () => {
  const arbitraryText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme', maxLength: 120, size: 'medium' }),
    fc.string({ unit: fc.constantFrom(...`KW1A0ab /?*%_\\&'"’:|!()<->,.[]^$\tİßØ×`) }),
    fc.double().map(String),
    fc.constantFrom('__proto__', 'constructor', 'null'),
  );

  /** Mostly valid or nearly valid, so that requests pass validation and reach the queries. */
  function createArbitraryValue(validValue) {
    const editedValue = fc
      .tuple(fc.nat(validValue.length), arbitraryText)
      .map(([index, text]) => insertText(validValue, index, [...text].slice(0, 2).join('')));
    const malformedEncoding = fc.constantFrom('%', '%zz', '%C0%80', '%ED%A0%80', `a&${validValue}[]=`);
    return fc.oneof(
      { weight: 9, arbitrary: fc.oneof(arbitraryText, editedValue).map(encodeURIComponent) },
      { weight: 1, arbitrary: malformedEncoding },
    );
  }

  /** Replaces one `{value}` of `template` with arbitrary text, and the others with their valid values. */
  function createArbitraryPath(template) {
    const parts = template.split(/[{}]/);
    return fc
      .constantFrom(...[...parts.keys()].filter((index) => index % 2 === 1))
      .chain((index) => createArbitraryValue(parts[index]).map((value) => parts.with(index, value).join('')));
  }

  test.each([
    ['/suggest?prefix={W1}', suggestResponseSchema],
    ['/search?name={pat sample}', searchResponseSchema],
    ['/search?city={St. Paul}', searchResponseSchema],
    [
      '/search?name={a}&city={Newington}&state={CT}&zip={06111}&operClass={Extra}&page={1}',
      searchResponseSchema,
    ],
    ['/licenses/{K3HX}', licensesResponseSchema],
    ['/match?pattern={K1*C}', matchResponseSchema],
    ['/near-misses/{W1AW}', nearMissesResponseSchema],
    ['/dx/{JA1XAA}', dxRecordSchema],
    ['/lotw/{W1AW}', lotwActivitySchema],
    ['/vanity/applications/{K1VAN}', vanityApplicationsResponseSchema],
    ['/vanity/search?pattern={K1A?}', vanitySearchResponseSchema],
    [
      '/vanity/search?pattern=K1A?&state={assigned}&operClass={Extra}&sort={callsign}&page={1}',
      vanitySearchResponseSchema,
    ],
  ])('%s', async (template, schema) => {
    await client.get(template.replace(/[{}]/g, '')).expect(200);
    await fc.assert(
      fc.asyncProperty(createArbitraryPath(template), async (path) => {
        const { status, body } = await client.get(path);
        expect([200, 400, 404]).toContain(status);
        (status === 200 ? schema : apiErrorSchema).parse(body);
      }),
      { seed: 73, numRuns: 80 },
    );
  });

  test('If-None-Match of /country-file and X-Forwarded-For', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.string(),
        fc.oneof(fc.string(), fc.ipV6(), fc.ipV4Extended()),
        async (etag, address) => {
          const { status } = await client
            .head('/country-file')
            .set({ 'If-None-Match': etag, 'X-Forwarded-For': address });
          expect([200, 304]).toContain(status);
        },
      ),
      { seed: 73, numRuns: 40, examples: [['*', 'fe80::1%eth0']] },
    );
  });
});
