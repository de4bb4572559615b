import { existsSync, mkdtempSync, utimesSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  buildArchive,
  createApplication,
  createLicense,
  formatApplicationMembers,
  formatLicenseMembers,
} from '../../../dev/fccArchive';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { ingestMembers } from '../../../test/support/ingestMembers';
import { resetFccTables } from '../../../test/support/resetFccTables';
import { startLoopbackServer } from '../../../test/support/startLoopbackServer';
import { createLogger } from '../logger';
import { WEEKDAY_NAMES } from './archive/openArchive';
import { downloadArchive, runWithDownloadDirectory } from './downloadArchive';
import { updateFccData } from './updateFccData';

const WEEKLY_PATH = '/complete/l_amat.zip';

const sendHtml = (response) => response.type('html').send('<!DOCTYPE html><title>Maintenance</title>');
const sendPartialBody = (response) =>
  response.set('Content-Length', '5000').write('PK\x03\x04', () => response.destroy());

let database, server, responsesByPath, downloadedPaths;

beforeAll(async () => {
  database = await createTestDatabase();
  server = await startLoopbackServer((request, response) => {
    const content = responsesByPath.get(request.path) ?? (() => response.redirect('/error.html'));
    if (typeof content === 'function') content(response);
    else if (response.send(content).statusCode === 200) downloadedPaths.push(request.path);
  });
});
afterAll(() => Promise.all([server.close(), database.drop()]));
beforeEach(async () => {
  await resetFccTables(database.pool);
  const members = formatApplicationMembers([
    createApplication({ systemId: 1, requestedCallsigns: ['W1AW'] }),
  ]);
  responsesByPath = new Map([
    ['/complete/a_amat.zip', await buildArchive({ createdAt: getTime(5), members })],
  ]);
  await publishWeekly(5);
});

/** Days are of October 2025, in which the 5th and the 12th are Sundays. */
const getTime = (day, hour = 13) => new Date(Date.UTC(2025, 9, day, hour));

async function publishWeekly(day, licenseCount = 5) {
  const licenses = Array.from({ length: licenseCount }, (_, index) =>
    createLicense({ systemId: 100 + index, callsign: `K${index}AA` }),
  );
  responsesByPath.set(
    WEEKLY_PATH,
    await buildArchive({ createdAt: getTime(day), members: formatLicenseMembers(licenses) }),
  );
}

/** Publishes the changes of each of `days` as built on the next morning. */
async function publishDailies(...days) {
  for (const day of days) {
    const members = formatLicenseMembers([
      createLicense({ systemId: 100, callsign: 'K0AA', lastName: `Day ${day}` }),
    ]);
    const archive = await buildArchive({ createdAt: getTime(day + 1, 12), members });
    responsesByPath.set(`/daily/l_am_${WEEKDAY_NAMES[getTime(day).getUTCDay()]}.zip`, archive);
  }
}

function runUpdate(signal) {
  downloadedPaths = [];
  return updateFccData({ pool: database.pool, fccUrl: server.url, logger: createLogger('silent'), signal });
}

/** Returns the period and the creation day of each loaded archive, in load order. */
async function readIngestLog(dataset = 'licenses') {
  const { rows } = await database.pool.query('SELECT * FROM fcc_ingests WHERE dataset = $1 ORDER BY id', [
    dataset,
  ]);
  return rows.map((row) => `${row.period} ${row.archive_created_at.getUTCDate()}`);
}

test('fills an empty database with the weekly and the newer dailies, then downloads only what changed', async () => {
  await publishDailies(1, 2, 3, 4, 5, 6, 7);
  await runUpdate();
  expect(await readIngestLog()).toEqual(['weekly 5', 'daily 6', 'daily 7', 'daily 8']);
  expect(await readIngestLog('applications')).toEqual(['weekly 5']);

  await runUpdate();
  expect(downloadedPaths).toEqual([]);

  await publishDailies(8, 9);
  await runUpdate();
  expect(downloadedPaths).toEqual(['/daily/l_am_wed.zip', '/daily/l_am_thu.zip']);
  expect((await database.pool.query('SELECT name FROM licenses WHERE id = 100')).rows).toEqual([
    { name: 'Day 9, Pat' },
  ]);
});

test('orders dailies by date, not by name', async () => {
  await publishDailies(10, 11, 12);
  await runUpdate();
  expect(await readIngestLog()).toEqual(['weekly 5', 'daily 11', 'daily 12', 'daily 13']);
});

test('catches up after more than a week through the new weekly', async () => {
  await runUpdate();
  await publishWeekly(19);
  await publishDailies(14, 15, 16, 17, 18, 19, 20);
  await runUpdate();
  expect(await readIngestLog()).toEqual(['weekly 5', 'weekly 19', 'daily 20', 'daily 21']);
});

test('loads the dailies again after an older weekly was forced', async () => {
  await publishDailies(6);
  await runUpdate();
  const members = formatLicenseMembers([createLicense({ systemId: 100, callsign: 'K0AA' })]);
  await ingestMembers(database.pool, { createdAt: getTime(5), members, isForced: true });
  await runUpdate();
  expect(await readIngestLog()).toEqual(['weekly 5', 'daily 7', 'weekly 5', 'daily 7']);
});

test('loads the first weekly under a newer daily that was ingested by hand', async () => {
  await publishDailies(5, 6);
  const members = formatLicenseMembers([createLicense({ systemId: 100, callsign: 'K0AA' })]);
  await ingestMembers(database.pool, { createdAt: getTime(7, 12), members, fileName: 'l_am_mon.zip' });
  await runUpdate();
  expect(await readIngestLog()).toEqual(['daily 7', 'weekly 5', 'daily 6', 'daily 7']);
});

test('continues with the dailies after a failed weekly if they leave no gap', async () => {
  await publishDailies(9);
  await runUpdate();
  responsesByPath.set(WEEKLY_PATH, sendHtml);
  await publishDailies(10, 11, 12);
  await expect(runUpdate()).rejects.toThrow('complete/l_amat.zip');
  expect(await readIngestLog()).toEqual(['weekly 5', 'daily 10', 'daily 11', 'daily 12', 'daily 13']);
});

test('waits for a failed weekly that has to fill a gap, says why, and recovers', async () => {
  await runUpdate();
  const archive = responsesByPath.get(WEEKLY_PATH);
  await publishDailies(12);
  for (const [content, message] of [
    [sendHtml, 'the file is an HTML page, not a ZIP archive'],
    [sendPartialBody, 'the download is incomplete'],
    [archive.subarray(0, -40), 'the archive is truncated or corrupt'],
    [(response) => response.sendStatus(403), 'the download failed with HTTP status 403'],
    [undefined, 'the server has no such archive (HTTP status 302)'],
  ]) {
    responsesByPath.set(WEEKLY_PATH, content);
    await expect(runUpdate()).rejects.toThrow(`complete/l_amat.zip: ${message}`);
    expect(await readIngestLog()).toEqual(['weekly 5']);
  }
  await publishWeekly(12);
  await runUpdate();
  expect(await readIngestLog()).toEqual(['weekly 5', 'weekly 12', 'daily 13']);
});

test('refuses a far smaller weekly once, and continues with the dailies without downloading it again', async () => {
  await runUpdate();
  await publishWeekly(12, 1);
  await publishDailies(12);
  await expect(runUpdate()).rejects.toThrow('far smaller than the data it would replace');
  await runUpdate();
  expect(downloadedPaths).toEqual(['/daily/l_am_sun.zip']);
  expect(await readIngestLog()).toEqual(['weekly 5', 'daily 13']);
});

test('loads the dailies before a failed one and the applications, and the rest on the retry', async () => {
  await publishDailies(5, 6, 7, 8);
  responsesByPath.set('/daily/l_am_tue.zip', sendHtml);
  await expect(runUpdate()).rejects.toThrow('daily/l_am_tue.zip: the file is an HTML page');
  expect(await readIngestLog()).toEqual(['weekly 5', 'daily 6', 'daily 7']);
  expect(await readIngestLog('applications')).toEqual(['weekly 5']);
  await publishDailies(7);
  await runUpdate();
  expect(await readIngestLog()).toEqual(['weekly 5', 'daily 6', 'daily 7', 'daily 8', 'daily 9']);
});

test('removes the download directory that a killed process left', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'callsign-lookup-download-'));
  utimesSync(directory, 0, 0);
  await runUpdate();
  expect(existsSync(directory)).toBe(false);
});

test('stops during a stalled download when the signal aborts', async () => {
  const controller = new AbortController();
  responsesByPath.set(WEEKLY_PATH, (response) => response.write('PK', () => controller.abort()));
  await expect(runUpdate(controller.signal)).rejects.toThrow('the ingest was interrupted');
  expect(await readIngestLog('applications')).toEqual([]);
});

test.each([
  [
    'a declared size over the limit',
    (response) => response.set('Content-Length', '1001').write('PK'),
    { maxBytes: 1_000 },
    'exceeds the limit of 1000 bytes',
  ],
  [
    'an undeclared size over the limit',
    (response) => response.write(Buffer.alloc(1_001)),
    { maxBytes: 1_000 },
    'exceeds the limit of 1000 bytes',
  ],
  ['no end', (response) => response.write('PK'), { timeoutMs: 50 }, 'took more than 50 ms'],
])('abandons a download with %s', async (_description, sendResponse, limits, message) => {
  responsesByPath.set(WEEKLY_PATH, sendResponse);
  const download = runWithDownloadDirectory((outputDirectory) =>
    downloadArchive(server.url + WEEKLY_PATH, { outputDirectory, ...limits }),
  );
  await expect(download).rejects.toThrow(message);
});
