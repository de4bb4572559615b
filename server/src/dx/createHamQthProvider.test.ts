import { gzipSync } from 'node:zlib';
import { HOUR_MS, MINUTE_MS } from '@callsign-lookup/core';
import { createHamQthStandIn, STAND_IN_CREDENTIALS } from '../../../dev/services/hamQthStandIn';
import { createInterceptor } from '../../../test/support/createInterceptor';
import { startLoopbackServer } from '../../../test/support/startLoopbackServer';
import { waitUntil } from '../../../test/support/waitUntil';
import { UpstreamError } from '../upstream/UpstreamError';
import { createHamQthProvider } from './createHamQthProvider';

const START_TIME = Date.parse('2026-10-01T12:00:00Z');
const CALLSIGNS = ['JA1XAA', 'DL1XAB', 'HB9HJQ', 'G4XAD'];

const interceptor = createInterceptor();
let standIn;
let server;
let currentTime;

beforeAll(async () => {
  server = await startLoopbackServer(interceptor.middleware, (...parameters) => standIn(...parameters));
});
afterAll(() => server.close());
beforeEach(() => {
  interceptor.reset();
  standIn = createHamQthStandIn();
  currentTime = START_TIME;
});

function createProvider(options = {}) {
  return createHamQthProvider({
    baseUrl: server.url,
    credentials: STAND_IN_CREDENTIALS,
    timeoutMs: 30_000,
    getTime: () => currentTime,
    ...options,
  });
}

function interceptLookups(respond) {
  interceptor.handler = (request, response, next) => (request.path === '/login' ? next() : respond(response));
}

describe('login', () => {
  test('is shared by concurrent and later lookups', async () => {
    const provider = createProvider();
    const entries = await Promise.all(CALLSIGNS.map((callsign) => provider.findEntry(callsign)));
    await provider.findEntry('ZL1XAK');
    expect(entries.map(({ callsign }) => callsign)).toEqual(CALLSIGNS);
    expect(interceptor.countRequests('/login')).toBe(1);
  });

  test('is repeated before a lookup when the token has expired', async () => {
    const provider = createProvider();
    await provider.findEntry('JA1XAA');
    currentTime += HOUR_MS;
    await provider.findEntry('LA/HB9HJQ');
    expect(interceptor.requestPaths.slice(2)).toEqual(['/login', '/callbook/LA%2FHB9HJQ?app=CallsignLookup']);
  });

  test('is repeated once when concurrent lookups get a 401', async () => {
    const provider = createProvider();
    await provider.findEntry('JA1XAA');
    standIn = createHamQthStandIn();
    const entries = await Promise.all(CALLSIGNS.map((callsign) => provider.findEntry(callsign)));
    expect(entries.map(({ callsign }) => callsign)).toEqual(CALLSIGNS);
    expect(interceptor.countRequests('/login')).toBe(2);
  });

  test('is not repeated for five minutes after a new token also gets a 401', async () => {
    const provider = createProvider();
    interceptLookups((response) => response.status(401).json({ status: 401 }));
    for (const callsign of CALLSIGNS) await expect(provider.findEntry(callsign)).rejects.toThrow('HTTP 401');
    expect(interceptor.countRequests('/login')).toBe(2);
    interceptor.reset();
    currentTime += 5 * MINUTE_MS;
    expect(await provider.findEntry('JA1XAA')).toMatchObject({ qth: 'Tokyo' });
  });

  test('that fails does not call beforeRequest of a lookup that waited for it', async () => {
    const provider = createProvider();
    const beforeRequest = jest.fn();
    let loginResponse;
    interceptor.handler = (_request, response) => (loginResponse = response);
    const firstLookup = provider.findEntry('JA1XAA', beforeRequest);
    await waitUntil(() => loginResponse);
    const secondLookup = provider.findEntry('DL1XAB', beforeRequest);
    loginResponse.sendStatus(503);
    await Promise.allSettled([firstLookup, secondLookup]);
    expect(beforeRequest).toHaveBeenCalledTimes(1);
  });

  test('is not attempted for an hour after the password is rejected', async () => {
    const provider = createProvider({ credentials: { callsign: 'N0CALL', password: 'wrong' } });
    for (const callsign of CALLSIGNS)
      await expect(provider.findEntry(callsign)).rejects.toThrow('HAMQTH_PASSWORD');
    expect(interceptor.requestPaths).toEqual(['/login']);
    currentTime += HOUR_MS;
    await expect(provider.findEntry('JA1XAA')).rejects.toThrow('HAMQTH_PASSWORD');
    expect(interceptor.requestPaths).toEqual(['/login', '/login']);
  });

  test('is not attempted without credentials', async () => {
    await expect(createProvider({ credentials: null }).findEntry('JA1XAA')).rejects.toThrow(
      'HAMQTH_CALLSIGN',
    );
    expect(interceptor.requestPaths).toEqual([]);
  });

  test('does not follow a redirect with the password', async () => {
    interceptor.handler = (_request, response) => response.redirect(307, '/moved');
    await expect(createProvider().findEntry('JA1XAA')).rejects.toThrow(UpstreamError);
    expect(interceptor.requestPaths).toEqual(['/login']);
  });

  test('is retried by the next lookup after a temporary failure', async () => {
    const provider = createProvider();
    interceptor.handler = (_request, response) => response.status(503).json({ status: 503 });
    await expect(provider.findEntry('JA1XAA')).rejects.toThrow('HamQTH login returned HTTP 503');
    interceptor.reset();
    expect(await provider.findEntry('JA1XAA')).toMatchObject({ qth: 'Tokyo' });
  });
});

test.each([
  [429, '120', 120_000],
  [429, 'Thu, 01 Oct 2026 12:05:00 GMT', 300_000],
  [429, undefined, 60_000],
  [429, '-5', 60_000],
  [429, '9'.repeat(400), 24 * HOUR_MS],
  [503, '30', 30_000],
])(
  'HTTP %i pauses all requests as Retry-After says (case %#)',
  async (status, retryAfter, expectedDelayMs) => {
    const provider = createProvider();
    interceptLookups((response) =>
      response
        .status(status)
        .set(retryAfter ? { 'Retry-After': retryAfter } : {})
        .json({ status }),
    );
    await expect(provider.findEntry('JA1XAA')).rejects.toThrow(`HTTP ${status}`);

    interceptor.reset();
    currentTime += expectedDelayMs - 1;
    await expect(provider.findEntry('DL1XAB')).rejects.toThrow('no request until');
    expect(interceptor.requestPaths).toEqual([]);
    currentTime += 1;
    expect(await provider.findEntry('DL1XAB')).toMatchObject({ callsign: 'DL1XAB' });
  },
);

test('an unknown callsign is null', async () => {
  expect(await createProvider().findEntry('DL9XZZ')).toBeNull();
});

test.each([
  ['an HTML page', (response) => response.send('<html>Maintenance</html>'), 'malformed body'],
  ["a gateway's 404 page", (response) => response.status(404).send('<html>404</html>'), 'malformed body'],
  ['truncated JSON', (response) => response.type('json').send('{"callsign":"JA1X'), 'malformed body'],
  ['JSON without a callsign', (response) => response.json({ name: 'Haruki' }), 'malformed body'],
  ['no body', (response) => response.status(204).end(), 'HTTP 204'],
  ['a closed connection', (response) => response.destroy(), 'failed'],
  [
    'an oversized body',
    (response) => response.send(' '.repeat(300_000)),
    'exceeds the limit of 262144 bytes',
  ],
  [
    'a body that is oversized after decompression',
    (response) => response.set('Content-Encoding', 'gzip').send(gzipSync(' '.repeat(5_000_000))),
    'exceeds the limit of 262144 bytes',
  ],
])('%s is a failure from which the next lookup recovers', async (_name, respond, expectedMessage) => {
  const provider = createProvider();
  interceptLookups(respond);
  const error = await provider.findEntry('JA1XAA').catch((reason) => reason);
  expect(error).toBeInstanceOf(UpstreamError);
  expect(error.message).toContain(expectedMessage);
  interceptor.reset();
  expect(await provider.findEntry('JA1XAA')).toMatchObject({ callsign: 'JA1XAA', fetchedAt: START_TIME });
});

test.each([
  ['the login', () => (interceptor.handler = () => undefined)],
  ['the response headers', () => interceptLookups(() => undefined)],
  ['the response body', () => interceptLookups((response) => response.write('{"callsign":'))],
])('a hang in %s ends at the timeout', async (_name, installFault) => {
  installFault();
  await expect(createProvider({ timeoutMs: 200 }).findEntry('JA1XAA')).rejects.toThrow('timeout');
});
