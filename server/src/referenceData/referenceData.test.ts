import { addDays, BUNDLED_COUNTRY_TABLE, calendarDateSchema } from '@callsign-lookup/core';
import fc from 'fast-check';
import request from 'supertest';
import { createInterceptor } from '../../../test/support/createInterceptor';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertText } from '../../../test/support/insertText';
import { startLoopbackServer } from '../../../test/support/startLoopbackServer';
import { startTestApi } from '../../../test/support/startTestApi';
import { renderCountryFile } from '../../../tools/countryTable/renderCountryFile';
import { createLogger } from '../logger';
import { UpstreamError } from '../upstream/UpstreamError';
import { COUNTRY_FILE } from './countryFile';
import { LOTW_ACTIVITY_FILE } from './lotwActivity';
import { parseLotwActivity } from './parseLotwActivity';
import { refreshReferenceFile } from './refreshReferenceFile';

const LOTW_CSV = 'K9ZZQ,2026-09-01,05:43:03\nHB9XQA,2004-12-06,17:45:37\nLA/HB9XQA,2018-11-27,23:59:59\n';
const RELEASE_DATE = addDays(BUNDLED_COUNTRY_TABLE.releaseDate, 2);
const COUNTRY_CSV = renderCountryFile(RELEASE_DATE);
const NEWER_COUNTRY_CSV = renderCountryFile(addDays(RELEASE_DATE, 1));

const interceptor = createInterceptor();
let database;
let fileServer;
let api;
let client;

beforeAll(async () => {
  database = await createTestDatabase();
  fileServer = await startLoopbackServer(interceptor.middleware);
  api = await startTestApi({
    pool: database.pool,
    dxProvider: { findEntry: async (callsign) => ({ callsign }) },
  });
  client = request(api.url);
});
afterAll(() => Promise.all([api.close(), fileServer.close(), database.drop()]));
beforeEach(async () => {
  interceptor.reset();
  await database.pool.query(
    'DELETE FROM reference_downloads; DELETE FROM country_files; DELETE FROM lotw_activity',
  );
});

/** `content` is a body, or a function that writes the response. */
function refreshFile(file, content, signal = new AbortController().signal) {
  interceptor.handler = (_request, response) =>
    typeof content === 'string' ? response.send(content) : content(response);
  return refreshReferenceFile(file, {
    baseUrl: fileServer.url,
    pool: database.pool,
    logger: createLogger('silent'),
    signal,
  });
}

describe('LoTW activity', () => {
  test('is a 503, not "no upload", before the first download', async () => {
    await client.get('/lotw/K9ZZQ').expect(503);
  });

  test.each([
    ['k9zzq', 'K9ZZQ', '2026-09-01'],
    ['LA%2FHB9XQA', 'LA/HB9XQA', '2018-11-27'],
    ['HB9XQA%2FP', 'HB9XQA', '2004-12-06'],
    ['K1ZZZ', 'K1ZZZ', null],
  ])('/lotw/%s returns the row of %s', async (call, callsign, lastUploadDate) => {
    await refreshFile(LOTW_ACTIVITY_FILE, LOTW_CSV);
    await client.get(`/lotw/${call}`).expect(200, { callsign, lastUploadDate });
  });

  test('is downloaded again only when its ETag has changed', async () => {
    await refreshFile(LOTW_ACTIVITY_FILE, LOTW_CSV);
    await refreshFile(LOTW_ACTIVITY_FILE, LOTW_CSV);
    await refreshFile(LOTW_ACTIVITY_FILE, LOTW_CSV.replace('2026-09-01', '2026-09-08'));
    expect(interceptor.responses.map(({ status }) => status)).toEqual([200, 304, 200]);
    await client.get('/lotw/K9ZZQ').expect(200, { callsign: 'K9ZZQ', lastUploadDate: '2026-09-08' });
  });

  test('is requested with If-Modified-Since from a server without ETags', async () => {
    const sendFile = (response) => {
      response.set('Last-Modified', 'Mon, 07 Sep 2026 10:00:00 GMT');
      response.status(response.req.fresh ? 304 : 200).end(LOTW_CSV);
    };
    await refreshFile(LOTW_ACTIVITY_FILE, sendFile);
    await refreshFile(LOTW_ACTIVITY_FILE, sendFile);
    expect(interceptor.responses.map(({ status }) => status)).toEqual([200, 304]);
  });

  test.each([
    ['HTML', '<html>\n<body>Maintenance</body>\n</html>\n', 'the first on line 1'],
    ['an empty body', '', 'is empty'],
    ['a file that ends inside a row', LOTW_CSV.slice(0, -8), 'line 3'],
    ['a file that ends after its first row', 'K9ZZQ,2026-09-08,05:43:03\n', 'has 1 rows and would replace 3'],
    ['HTTP 500', (response) => response.status(500).send(LOTW_CSV), 'HTTP 500'],
    ['an interrupted transfer', (response) => response.write(LOTW_CSV, () => response.destroy()), 'failed'],
  ])('is not replaced by %s', async (_name, content, expectedMessage) => {
    await refreshFile(LOTW_ACTIVITY_FILE, LOTW_CSV);
    await expect(refreshFile(LOTW_ACTIVITY_FILE, content)).rejects.toThrow(expectedMessage);
    await client.get('/lotw/K9ZZQ').expect(200, { callsign: 'K9ZZQ', lastUploadDate: '2026-09-01' });
    await refreshFile(LOTW_ACTIVITY_FILE, LOTW_CSV);
    expect(interceptor.responses.at(-1).status).toBe(304);
  });

  test('stops downloading when its signal aborts', async () => {
    const controller = new AbortController();
    await expect(
      refreshFile(LOTW_ACTIVITY_FILE, () => controller.abort(), controller.signal),
    ).rejects.toThrow('aborted');
  });
});

describe('parseLotwActivity', () => {
  const LONG_CSV = Array.from({ length: 200 }, (_, index) => `K${index}XQA,2026-01-02,03:04:05\n`).join('');

  test.each([
    ['CRLF', LOTW_CSV.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\ufeff${LOTW_CSV}`],
    ['blank lines', LOTW_CSV.replaceAll('\n', '\n\n')],
    ['padded fields', LOTW_CSV.replaceAll(',', ' , ')],
    ['no final newline', LOTW_CSV.trimEnd()],
    ['lower case', LOTW_CSV.toLowerCase()],
    ['an older duplicate', `${LOTW_CSV}K9ZZQ,2020-01-01,00:00:00\n`],
  ])('reads a file with %s', (_name, text) => {
    expect(Object.fromEntries(parseLotwActivity(text).lastUploadDates)).toEqual({
      K9ZZQ: '2026-09-01',
      HB9XQA: '2004-12-06',
      'LA/HB9XQA': '2018-11-27',
    });
  });

  test('counts and skips up to 1% of malformed rows', () => {
    const { lastUploadDates, malformedRowCount } = parseLotwActivity(
      `K9ZZQ,2026-02-30,00:00:00\nK9ZZR,0000-01-01,00:00:00\n${LONG_CSV}`,
    );
    expect([lastUploadDates.size, malformedRowCount]).toEqual([200, 2]);
  });

  test('rejects a long file that ends inside a row', () => {
    expect(() => parseLotwActivity(LONG_CSV.slice(0, -5))).toThrow('truncated on line 200');
  });

  test('property: arbitrary text in a file gives valid rows or an UpstreamError', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary-ascii' }), fc.nat(LOTW_CSV.length), (text, index) => {
        try {
          const { lastUploadDates } = parseLotwActivity(insertText(LOTW_CSV, index, text));
          return [...lastUploadDates].every(
            ([call, date]) => /^[A-Z\d/]+$/.test(call) && calendarDateSchema.safeParse(date).success,
          );
        } catch (error) {
          return error instanceof UpstreamError;
        }
      }),
      { seed: 73, numRuns: 500 },
    );
  });
});

describe('country file', () => {
  test('is a 404 before the first download', async () => {
    await client.get('/country-file').expect(404, { error: 'not_found' });
  });

  test('is sent only to a client whose release is older', async () => {
    await refreshFile(COUNTRY_FILE, COUNTRY_CSV);
    const requestFile = (etag) => client.get('/country-file').set('If-None-Match', etag);
    await client
      .get('/country-file')
      .expect('ETag', `"${RELEASE_DATE}"`)
      .expect('Content-Type', /text\/csv/)
      .expect(200, COUNTRY_CSV);
    await requestFile(`"${addDays(RELEASE_DATE, -1)}"`).expect(200);
    await requestFile('"unknown"').expect(200);
    await requestFile(`"${RELEASE_DATE}"`).expect(304);
    await requestFile(`W/"${RELEASE_DATE}-gzip"`).expect(304);
    await requestFile(`"${addDays(RELEASE_DATE, 1)}"`).expect(304);
  });

  test.each([
    ['HTML', '<html>Maintenance</html>', 'line 1'],
    ['a file that ends inside a row', NEWER_COUNTRY_CSV.slice(0, -10), 'line'],
    ['a file that ends after a row', NEWER_COUNTRY_CSV.split('\n').slice(0, -2).join('\n'), 'incomplete'],
    ['an older release', renderCountryFile('2020-01-01'), 'is older than'],
    ['a release with a mistyped year', renderCountryFile('2206-01-01'), 'in the future'],
    ['an oversized body', 'x'.repeat(3_000_000), 'exceeds the limit of 2097152 bytes'],
  ])('is not replaced by %s', async (_name, content, expectedMessage) => {
    await refreshFile(COUNTRY_FILE, COUNTRY_CSV);
    await expect(refreshFile(COUNTRY_FILE, content)).rejects.toThrow(expectedMessage);
    await client.get('/country-file').expect(200, COUNTRY_CSV);
  });

  test('is replaced by a newer release, which then completes DX records', async () => {
    await refreshFile(COUNTRY_FILE, COUNTRY_CSV);
    expect((await client.get('/dx/JA1XQA')).body.dxccName).toBe('Japan');
    await refreshFile(COUNTRY_FILE, NEWER_COUNTRY_CSV.replace(',Japan,', ',Nippon,'));
    expect((await client.get('/dx/JA1XQB')).body.dxccName).toBe('Nippon');
  });
});
