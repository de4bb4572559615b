import { dxRecordSchema } from '@callsign-lookup/core';
import request from 'supertest';
import { createHamQthStandIn, STAND_IN_CREDENTIALS } from '../../../dev/services/hamQthStandIn';
import { createInterceptor } from '../../../test/support/createInterceptor';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { startLoopbackServer } from '../../../test/support/startLoopbackServer';
import { startTestApi } from '../../../test/support/startTestApi';
import { waitUntil } from '../../../test/support/waitUntil';
import { runInTransaction } from '../database/runInTransaction';
import { createHamQthProvider } from './createHamQthProvider';
import { pruneDxCache } from './dxCache';

const interceptor = createInterceptor();
const apis = [];
let database;
let hamQth;

beforeAll(async () => {
  database = await createTestDatabase();
  hamQth = await startLoopbackServer(interceptor.middleware, createHamQthStandIn());
});
afterAll(() => Promise.all([hamQth.close(), database.drop()]));
afterEach(async () => {
  await Promise.all(apis.splice(0).map((api) => api.close()));
  await database.pool.query('DELETE FROM dx_cache; DELETE FROM dx_quotas');
  interceptor.reset();
});

async function startClient({ timeoutMs = 30_000, credentials = STAND_IN_CREDENTIALS, ...options } = {}) {
  const dxProvider = createHamQthProvider({
    baseUrl: hamQth.url,
    credentials,
    timeoutMs,
  });
  const api = await startTestApi({ pool: database.pool, dxProvider, ...options });
  apis.push(api);
  return request(api.url);
}

function ageCache(interval) {
  return database.pool.query('UPDATE dx_cache SET expires_at = expires_at - $1::interval', [interval]);
}

async function countChargedLookups() {
  const { rows } = await database.pool.query('SELECT sum(lookup_count) FROM dx_quotas');
  return Number(rows[0].sum);
}

test('a known call in any letter case returns its record', async () => {
  const { body } = await (await startClient()).get('/dx/dl1xab').expect(200);
  expect(dxRecordSchema.parse(body)).toMatchObject({
    callsign: 'DL1XAB',
    name: 'Käthe Lindenthal',
    dxcc: 230,
    dxccName: 'Fed. Rep. of Germany',
    grid: 'JN58sd',
    qslManager: 'DL2XAC',
    qslRoutes: { bureau: true, direct: true, eqsl: false },
  });
});

test('a compound call returns the home record under the home callsign', async () => {
  const { body } = await (await startClient()).get('/dx/LA%2FHB9HJQ').expect(200);
  expect(body).toMatchObject({ callsign: 'HB9HJQ', dxccName: 'Switzerland' });
});

test.each(['123', '%2F%2F%2F', 'W1AW%2F..%2Flogin', 'A'.repeat(21), '%E0%A4%A'])(
  '/dx/%s is a 400 that is not sent upstream',
  async (call) => {
    const { body } = await (await startClient()).get(`/dx/${call}`).expect(400);
    expect(body).toEqual({ error: 'invalid_request', message: expect.stringMatching(/^(call|path): /) });
    expect(interceptor.requestPaths).toEqual([]);
  },
);

describe('cache', () => {
  test('identical concurrent requests are sent upstream and charged once', async () => {
    const client = await startClient();
    await Promise.all(Array.from({ length: 30 }, () => client.get('/dx/JA1XAA').expect(200)));
    expect(interceptor.countRequests('/callbook')).toBe(1);
    expect(await countChargedLookups()).toBe(1);
  });

  test('a record and an unknown call are shared between API processes', async () => {
    const [firstClient, secondClient] = [await startClient(), await startClient()];
    const { body } = await firstClient.get('/dx/JA1XAA').expect(200);
    await firstClient.get('/dx/DL9XZZ').expect(404, { error: 'not_found' });
    await secondClient.get('/dx/JA1XAA').expect(200, body);
    await secondClient.get('/dx/DL9XZZ').expect(404, { error: 'not_found' });
    expect(interceptor.countRequests('/callbook')).toBe(2);
  });

  test('an unknown call expires after one hour and a record after six', async () => {
    const client = await startClient();
    for (const interval of ['1 hour', '5 hours', '0']) {
      await client.get('/dx/JA1XAA').expect(200);
      await client.get('/dx/DL9XZZ').expect(404);
      await ageCache(interval);
    }
    expect([interceptor.countRequests('JA1XAA'), interceptor.countRequests('DL9XZZ')]).toEqual([2, 3]);
  });

  test('during an outage an expired record is served with its own time, and an expired 404 is not', async () => {
    const client = await startClient();
    const { body } = await client.get('/dx/JA1XAA').expect(200);
    await client.get('/dx/DL9XZZ').expect(404);
    await ageCache('2 days');
    await pruneDxCache(database.pool);
    interceptor.handler = (_request, response) => response.sendStatus(503);
    await client.get('/dx/JA1XAA').expect(200, body);
    await client.get('/dx/DL9XZZ').expect(502);

    await ageCache('6 days');
    await pruneDxCache(database.pool);
    await client.get('/dx/JA1XAA').expect(502);
  });
});

describe('provider faults', () => {
  test.each([
    ['garbage', (_request, response) => response.send('<html>Bad gateway')],
    [
      'rate limiting',
      (_request, response) => response.status(429).set('Retry-After', '0').json({ status: 429 }),
    ],
  ])('%s is a 502 that is not cached', async (_name, handler) => {
    const client = await startClient();
    interceptor.handler = handler;
    await client.get('/dx/JA1XAA').expect(502, { error: 'upstream' });
    interceptor.reset();
    await client.get('/dx/JA1XAA').expect(200);
  });

  test('lookups during a backoff are not charged', async () => {
    const client = await startClient({ dxLookupLimit: 2 });
    interceptor.handler = (_request, response) => response.set('Retry-After', '600').sendStatus(503);
    for (const letter of 'ABCD') await client.get(`/dx/DL9X${letter}`).expect(502);
    expect(interceptor.requestPaths).toHaveLength(1);
    expect(await countChargedLookups()).toBe(1);
  });

  test('a lookup without credentials is not charged', async () => {
    await (await startClient({ credentials: null })).get('/dx/JA1XAA').expect(502);
    expect(await countChargedLookups()).toBe(0);
  });

  test('a hang is a 502 at the timeout', async () => {
    interceptor.handler = () => undefined;
    await (await startClient({ timeoutMs: 100 })).get('/dx/JA1XAA').expect(502, { error: 'upstream' });
  });

  test('hanging lookups hold no database connection, and later lookups succeed', async () => {
    const client = await startClient();
    const hangingResponses = [];
    interceptor.handler = ({ path }, response, next) =>
      path.includes('DL9X') ? hangingResponses.push(response) : next();
    const lookups = Promise.all(
      [...'ABCDEFGHIJKL'].map((letter) => client.get(`/dx/DL9X${letter}`).expect(502)),
    );
    await waitUntil(() => hangingResponses.length === 12);
    expect(database.pool.idleCount).toBe(database.pool.totalCount);
    await client.get('/dx/JA1XAA').expect(200);

    for (const response of hangingResponses) response.destroy();
    await lookups;
    interceptor.reset();
    await client.get('/dx/DL9XA').expect(404);
  });
});

test('one client has a quota of uncached lookups across all API processes', async () => {
  const [firstClient, secondClient] = [
    await startClient({ dxLookupLimit: 2 }),
    await startClient({ dxLookupLimit: 2 }),
  ];
  const requestRecord = (client, callsign, address = '203.0.113.1') =>
    client.get(`/dx/${callsign}`).set('X-Forwarded-For', address);
  await requestRecord(firstClient, 'JA1XAA').expect(200);
  await requestRecord(secondClient, 'DL9XZZ').expect(404);

  const { body, headers } = await requestRecord(firstClient, 'G4XAD').expect(429);
  expect(body).toEqual({
    error: 'rate_limited',
    message: expect.stringContaining('2 uncached DX lookups per 10 minutes'),
  });
  expect(headers['retry-after']).toMatch(/^\d{3}$/);
  expect(interceptor.countRequests('G4XAD')).toBe(0);

  await requestRecord(firstClient, 'JA1XAA').expect(200);
  await requestRecord(firstClient, 'DL1XAB', '203.0.113.2').expect(200);
  await database.pool.query("UPDATE dx_quotas SET window_end = window_end - interval '10 minutes'");
  await requestRecord(firstClient, 'G4XAD').expect(200);
});

test("a client's exhausted quota does not fail another client's concurrent lookup of the call", async () => {
  const client = await startClient({ dxLookupLimit: 1 });
  await client.get('/dx/DL1XAB').expect(200);
  const querySpy = jest.spyOn(database.pool, 'query');
  const lookups = [];
  async function startLookup(lookup, expectedTable) {
    querySpy.mockClear();
    lookups.push(lookup.then(({ status }) => status));
    await waitUntil(() => querySpy.mock.calls.some(([sql]) => JSON.stringify(sql).includes(expectedTable)));
    await querySpy.mock.results[0].value;
  }
  await runInTransaction(database.pool, async (lockClient) => {
    await lockClient.query('LOCK TABLE dx_quotas');
    await startLookup(client.get('/dx/JA1XAA'), 'dx_quotas');
    await startLookup(client.get('/dx/JA1XAA').set('X-Forwarded-For', '203.0.113.2'), 'dx_cache');
  });
  querySpy.mockRestore();
  expect(await Promise.all(lookups)).toEqual([429, 200]);
});
