import request from 'supertest';
import { createHamQthStandIn, STAND_IN_CREDENTIALS } from '../../dev/services/hamQthStandIn';
import { createInterceptor } from '../../test/support/createInterceptor';
import { createTestDatabase } from '../../test/support/createTestDatabase';
import { startDatabaseProxy } from '../../test/support/startDatabaseProxy';
import { startLoopbackServer } from '../../test/support/startLoopbackServer';
import { startTestApi } from '../../test/support/startTestApi';
import { waitUntil } from '../../test/support/waitUntil';
import { createRequestPool } from './database/pools';
import { runInTransaction } from './database/runInTransaction';
import { createHamQthProvider } from './dx/createHamQthProvider';
import { createLogger } from './logger';

/** A route that runs one query. */
const QUERY_PATH = '/lotw/W1AW';
const UNAVAILABLE = { error: 'unavailable' };

const cleanups = [];
let database;

beforeAll(async () => {
  database = await createTestDatabase();
  await database.pool.query("INSERT INTO reference_downloads (file_name) VALUES ('lotw-user-activity.csv')");
});
afterAll(() => database.drop());
afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

async function startClient(options = {}) {
  const api = await startTestApi({ pool: database.pool, ...options });
  cleanups.push(api.close);
  return request(api.url);
}

test('before the first ingest the process is live but not ready', async () => {
  const client = await startClient();
  await client.get('/healthz').expect(200, { status: 'ok' });
  await client.get('/readyz').expect(503, { ...UNAVAILABLE, message: 'no FCC data has been loaded yet' });
});

describe('database faults', () => {
  async function startProxiedClient(poolOptions = {}) {
    const proxy = await startDatabaseProxy(database.databaseUrl);
    const pool = createRequestPool(proxy.databaseUrl, createLogger('silent'), {
      statementTimeoutMs: 30_000,
      acquireTimeoutMs: 30_000,
      ...poolOptions,
    });
    cleanups.push(proxy.close, () => pool.end());
    const client = await startClient({ pool });
    const waitForSuccess = () => waitUntil(async () => (await client.get(QUERY_PATH)).ok);
    await waitForSuccess();
    return { client, proxy, pool, waitForSuccess };
  }

  function runWithTableLocked(operation) {
    return runInTransaction(database.pool, async (lockClient) => {
      await lockClient.query('LOCK TABLE lotw_activity');
      await operation();
    });
  }

  function waitForBlockedBackend() {
    const sql =
      "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    return waitUntil(async () => (await database.pool.query(sql)).rows[0]?.pid);
  }

  test('with connections cut, every route but /healthz is a 503 until they are restored', async () => {
    const { client, proxy } = await startProxiedClient();
    proxy.setMode('reset');
    const paths =
      '/readyz /suggest?prefix=W1 /search?state=CT /licenses/W1AW /match?pattern=W1A* /near-misses/W1AW ' +
      '/dx/JA1XAA /lotw/W1AW /country-file /vanity/search?pattern=K1A? /vanity/applications/K1VAN';
    for (const path of paths.split(' ')) await client.get(path).expect(503, UNAVAILABLE);
    await client.get('/healthz').expect(200);
    proxy.setMode('forward');
    await client.get(QUERY_PATH).expect(200);
  });

  test('a backend terminated during a query is a 503, and the next request succeeds', async () => {
    const { client } = await startProxiedClient();
    await runWithTableLocked(() =>
      Promise.all([
        client.get(QUERY_PATH).expect(503, UNAVAILABLE),
        waitForBlockedBackend().then((pid) => database.pool.query('SELECT pg_terminate_backend($1)', [pid])),
      ]),
    );
    await client.get(QUERY_PATH).expect(200);
  });

  test('a network partition is a 503 at the timeout, on an open and on a new connection', async () => {
    const { client, proxy, waitForSuccess } = await startProxiedClient({
      statementTimeoutMs: 200,
      acquireTimeoutMs: 500,
    });
    proxy.setMode('blackhole');
    await Promise.all([1, 2].map(() => client.get(QUERY_PATH).expect(503, UNAVAILABLE)));
    proxy.setMode('forward');
    await waitForSuccess();
  });

  test('a slow query is a 503 at the statement timeout', async () => {
    const { client, waitForSuccess } = await startProxiedClient({ statementTimeoutMs: 200 });
    await runWithTableLocked(() => client.get(QUERY_PATH).expect(503, UNAVAILABLE));
    await waitForSuccess();
  });

  test('an exhausted pool is a 503 at the acquire timeout, and leaves no request queued', async () => {
    const { client, pool, waitForSuccess } = await startProxiedClient({ poolSize: 1, acquireTimeoutMs: 500 });
    const onlyConnection = await pool.connect();
    await Promise.all([1, 2, 3].map(() => client.get(QUERY_PATH).expect(503, UNAVAILABLE)));
    expect(pool.waitingCount).toBe(0);
    onlyConnection.release();
    await waitForSuccess();
  });
});

describe('rate limit', () => {
  async function listStatuses(options, ...forwardedForValues) {
    const client = await startClient({ requestsPerMinute: 1, ...options });
    const statuses = [];
    for (const value of forwardedForValues)
      statuses.push((await client.get(QUERY_PATH).set('X-Forwarded-For', value)).status);
    return statuses;
  }

  test('the refusal states the limit and when to retry, and health checks are exempt', async () => {
    const client = await startClient({ requestsPerMinute: 2 });
    await client.get(QUERY_PATH).expect(200);
    await client.get(QUERY_PATH).expect(200);
    const { body } = await client.get(QUERY_PATH).expect(429).expect('Retry-After', /^\d+$/);
    expect(body).toEqual({
      error: 'rate_limited',
      message: expect.stringContaining('2 requests per minute'),
    });
    await client.get('/healthz').expect(200);
  });

  test('the default admits 50 people on one address who each send two requests a second', async () => {
    await (await startClient()).get(QUERY_PATH).expect('RateLimit-Policy', `${50 * 2 * 60};w=60`);
  });

  test('/vanity/search has its own limit per client and second, which precedes validation', async () => {
    let currentTime = Date.now();
    const dateNowSpy = jest.spyOn(Date, 'now').mockImplementation(() => currentTime);
    cleanups.push(() => dateNowSpy.mockRestore());
    const client = await startClient({ vanitySearchesPerSecond: 2 });
    const requestPath = (path, address = '203.0.113.1') => client.get(path).set('X-Forwarded-For', address);

    await requestPath('/vanity/search?pattern=*').expect(400).expect('RateLimit-Policy', '6000;w=60');
    await requestPath('/Vanity/Search/?pattern=*').expect(400);
    await requestPath('/vanity/search?pattern=*')
      .expect(429, /2 vanity searches per second/)
      .expect('Retry-After', '1');
    await requestPath('/vanity/search?pattern=*', '203.0.113.2').expect(400);
    await requestPath(QUERY_PATH).expect(200);
    currentTime += 1000;
    await requestPath('/vanity/search?pattern=*').expect(400);
  });

  test.each([
    ['1x2 in area 4', 25],
    ['K1???', 4],
    ['???A?', 2],
  ])('a limit of 25 admits the vanity pattern %s %d times in a second', async (pattern, expectedCount) => {
    const dateNowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    cleanups.push(() => dateNowSpy.mockRestore());
    const client = await startClient({ vanitySearchesPerSecond: 25 });
    const responses = await Promise.all(
      Array.from({ length: 30 }, () => client.get('/vanity/search').query({ pattern })),
    );
    expect(responses.filter(({ status }) => status !== 429)).toHaveLength(expectedCount);
  });

  test.each([
    ['two clients', {}, '203.0.113.1', '203.0.113.2'],
    ['two clients behind two private proxies', {}, '203.0.113.1, 10.0.0.7', '203.0.113.2, 10.0.0.7'],
    ['two clients behind a CDN', { trustProxy: 2 }, '203.0.113.1, 198.51.100.9', '203.0.113.2, 198.51.100.9'],
    ['two IPv6 subnets', {}, '2001:db8:0:100::1', '2001:db8:0:200::1'],
  ])('%s are counted separately', async (_name, options, ...values) => {
    expect(await listStatuses(options, ...values)).toEqual([200, 200]);
  });

  test.each([
    [
      'sends its own X-Forwarded-For through the proxy',
      {},
      '192.0.2.1, 203.0.113.1',
      '192.0.2.2, 203.0.113.1',
    ],
    ['sends X-Forwarded-For to a server without a proxy', { trustProxy: 0 }, '192.0.2.1', '192.0.2.2'],
    ['changes its source port', {}, '203.0.113.1:50001', '203.0.113.1:50002'],
    ['appears as an IPv4-mapped address', {}, '203.0.113.1', '::ffff:203.0.113.1'],
    ['changes its address within an IPv6 subnet', {}, '2001:db8:0:100::1', '[2001:db8:0:1ff::2]:50001'],
  ])('a client that %s is counted once', async (_name, options, ...values) => {
    expect(await listStatuses(options, ...values)).toEqual([200, 429]);
  });
});

describe('log', () => {
  function createCapturingLogger() {
    const lines = [];
    return { lines, logger: createLogger('debug', { write: (line) => lines.push(line) }) };
  }

  test('holds the route and the SQLSTATE, but no searched text or client address', async () => {
    const { lines, logger } = createCapturingLogger();
    // PostgreSQL quotes the parameter in the message of this error.
    const runFailingQuery = () =>
      database.pool.query('SELECT $1::integer', ['Quillfeather\n    at Quillfeather']);
    const client = await startClient({
      logger,
      licenseRepository: new Proxy({}, { get: () => runFailingQuery }),
    });
    await client.get('/search?name=Quillfeather').set('X-Forwarded-For', '203.0.113.1').expect(503);
    await client.get('/search?name=Quillfeather&zip=1').expect(400);
    await client.get('/licenses/Quillfeather%').expect(400);
    await client.get('/Quillfeather').expect(404);
    await client.get('/lotw/K9ZZQ').expect(200);
    await waitUntil(() => lines.length === 6);

    expect(lines.join('')).not.toMatch(/quillfeather|K9ZZQ|203\.0\.113/i);
    expect(lines.slice(0, 2).map((line) => JSON.parse(line))).toMatchObject([
      { msg: 'request failed', error: { code: '22P02' } },
      { route: '/search', status: 503 },
    ]);
  });

  test('holds neither the HamQTH password nor its token, even if the provider echoes them', async () => {
    const { lines, logger } = createCapturingLogger();
    const interceptor = createInterceptor();
    const hamQth = await startLoopbackServer(interceptor.middleware, createHamQthStandIn());
    cleanups.push(hamQth.close);
    const dxProvider = createHamQthProvider({ baseUrl: hamQth.url, credentials: STAND_IN_CREDENTIALS });
    const client = await startClient({ logger, dxProvider });
    for (const [status, body] of [
      [200, '{"token":secret-token'],
      [200, '{"token":"secret-token\\nX"}'],
      [200, '{"token":"secret-token"}'],
      [401, JSON.stringify({ detail: STAND_IN_CREDENTIALS.password })],
    ]) {
      interceptor.handler = (_request, response) => response.status(status).send(body);
      await client.get('/dx/JA1XAA').expect(502, { error: 'upstream' });
    }
    expect(lines.join('')).toContain('HamQTH rejected HAMQTH_CALLSIGN and HAMQTH_PASSWORD');
    expect(lines.join('')).not.toMatch(new RegExp(`secret-token|${STAND_IN_CREDENTIALS.password}`));
  });
});
