import { vanitySearchResponseSchema } from '@callsign-lookup/core';
import express from 'express';
import request from 'supertest';
import {
  createApplication,
  createLicense,
  formatApplicationMembers,
  formatLicenseMembers,
} from '../../../dev/fccArchive';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { ingestMembers } from '../../../test/support/ingestMembers';
import { createErrorHandler } from '../http/createErrorHandler';
import { createLogger } from '../logger';
import { createPostgresVanityRepository } from './createPostgresVanityRepository';
import { createVanityRouter } from './createVanityRouter';

const WEEKLY_TIME = new Date('2025-09-30T13:00:00Z');
const DAILY_TIME = new Date('2025-10-01T12:30:00Z');

// prettier-ignore
const LICENSES = [
  { callsign: 'K1AA', grantDate: '2025-04-22', expiryDate: '2035-04-22' },
  { callsign: 'K1AA', status: 'C', grantDate: '2025-05-01', cancellationDate: '2025-05-02' },
  { callsign: 'K1AB', grantDate: '2015-05-03', expiryDate: '2025-05-03' },
  { callsign: 'K1AC', grantDate: '2012-01-11', expiryDate: '2022-03-20' },
  { callsign: 'K1AD', status: 'C', cancellationDate: '2023-10-11', lastActionDate: '2025-09-29' },
  // The FCC republished the older license when the newer one expired.
  { callsign: 'K1AF', status: 'E', grantDate: '2013-09-20', expiryDate: '2023-09-20', cancellationDate: '2025-09-21' },
  { callsign: 'K1AF', status: 'C', grantDate: '2004-10-21', cancellationDate: '2010-09-08', lastActionDate: '2025-09-21' },
].map((fields, index) => createLicense({ systemId: index + 1, ...fields }));

const APPLICATIONS = [
  { receiptDate: '2025-09-23', requestedCallsigns: ['K1AG', 'K1AD', 'k1ag'] },
  { receiptDate: '2025-09-12', requestedCallsigns: ['K1AG'] },
  { receiptDate: '2025-09-23', requestedCallsigns: ['K1AG'] },
  { receiptDate: '2025-08-01', requestedCallsigns: ['K1AG'], status: 'D' },
  ...Array(5).fill({ receiptDate: '2025-09-10', requestedCallsigns: ['W2AA'] }),
].map((fields, index) => createApplication({ systemId: index + 1, ...fields }));

let database;
let app;

beforeAll(async () => {
  database = await createTestDatabase();
  app = express().use(
    createVanityRouter(createPostgresVanityRepository(database.pool), Infinity, () =>
      Date.parse('2025-10-01T16:00:00Z'),
    ),
    createErrorHandler(createLogger('silent')),
  );
});

afterAll(() => database.drop());

async function searchPattern(query) {
  const { body } = await request(app).get('/vanity/search').query(query).expect(200);
  return vanitySearchResponseSchema.parse(body);
}

async function listCallsigns(query) {
  return (await searchPattern(query)).results.map(({ callsign }) => callsign);
}

async function listReceipts(callsign) {
  return (await request(app).get(`/vanity/applications/${callsign}`).expect(200)).body.receipts;
}

test('both routes are unavailable before the first ingest', async () => {
  await request(app).get('/vanity/search?pattern=K1A%3F').expect(503);
  await request(app).get('/vanity/applications/K1AG').expect(503);
});

test.each([
  [{}, /^pattern: Expected one value$/],
  [{ pattern: '?'.repeat(41) }, /^pattern: Use at most 40 characters$/],
  [{ pattern: '?4???' }, /limit is 50,000\. Fill in more characters, as in K4\?\?\?/],
  [{ pattern: "K1?' OR" }, /^pattern: Use letters/],
  [{ pattern: 'K1??', page: 0 }, /^page: Expected a page from 1 to 1000$/],
  [{ pattern: 'K1??', sort: 'name' }, /^sort: Choose one of callsign, /],
  [{ pattern: 'K1??', state: 'CT' }, /^state: Choose one of assigned, /],
  [{ pattern: 'K1??', operClass: 'E' }, /^operClass: Choose one of Novice, /],
  [{ pattern: 'K1??', state: ['waiting', 'assigned'] }, /^state: Expected one value$/],
])('refuses %j', async (query, expectedMessage) => {
  const { body } = await request(app).get('/vanity/search').query(query).expect(400);
  expect(body).toEqual({ error: 'invalid_request', message: expect.stringMatching(expectedMessage) });
});

describe('with licenses', () => {
  beforeAll(() =>
    ingestMembers(database.pool, { createdAt: WEEKLY_TIME, members: formatLicenseMembers(LICENSES) }),
  );

  test('gives each callsign the state and dates of its current license', async () => {
    const { results, ...summary } = await searchPattern({ pattern: 'k1a?' });
    expect(results.slice(0, 6)).toMatchObject([
      { callsign: 'K1AA', state: 'assigned', expiryDate: '2035-04-22', reassignmentDate: '2037-04-23' },
      { callsign: 'K1AB', state: 'assigned', expiryDate: '2025-05-03', reassignmentDate: '2027-05-04' },
      { callsign: 'K1AC', state: 'assigned', expiryDate: '2022-03-20', reassignmentDate: null },
      { callsign: 'K1AD', state: 'waiting', expiryDate: null, reassignmentDate: '2025-10-30' },
      { callsign: 'K1AE', state: 'notInRecords', expiryDate: null, reassignmentDate: null, morseWeight: 44 },
      { callsign: 'K1AF', state: 'notInRecords', expiryDate: null, reassignmentDate: null },
    ]);
    expect(summary).toEqual({
      page: 1,
      hasMore: false,
      stateCounts: { assigned: 3, waiting: 1, notInRecords: 22 },
      updatedAt: WEEKLY_TIME.toISOString(),
      applicationsUpdatedAt: null,
    });
  });

  test('filters by state and by class', async () => {
    expect(await listCallsigns({ pattern: '1×2 in area 1', state: 'assigned' })).toEqual([
      'K1AA',
      'K1AB',
      'K1AC',
    ]);
    expect(await listCallsigns({ pattern: 'K1??', state: 'waiting' })).toEqual(['K1AD']);
    expect(await listCallsigns({ pattern: 'K1??', operClass: 'General' })).toEqual([]);
    expect(await listCallsigns({ pattern: 'K1AA*', operClass: 'General' })).toHaveLength(26);
  });

  test('reads parameters in any letter case, and an empty one as absent', async () => {
    expect(
      await listCallsigns({ pattern: 'K1??', operClass: ' extra', state: 'WAITING', sort: 'morseweight' }),
    ).toEqual(['K1AD']);
    expect(await searchPattern({ pattern: 'K1??', operClass: '', state: '', sort: '', page: '' })).toEqual(
      await searchPattern({ pattern: 'K1??' }),
    );
  });

  test('sorts by date and by Morse weight, then by callsign', async () => {
    const byDate = await listCallsigns({ pattern: 'K1A?', sort: 'date' });
    expect(byDate.slice(0, 5)).toEqual(['K1AD', 'K1AB', 'K1AA', 'K1AC', 'K1AE']);
    const byWeight = await listCallsigns({ pattern: '?1??', sort: 'morseWeight' });
    expect(byWeight.slice(0, 5)).toEqual(['N1EE', 'N1EI', 'N1ET', 'N1IE', 'N1TE']);
  });

  test('the pages hold each callsign once', async () => {
    const pages = await Promise.all(
      Array.from({ length: 15 }, (_, index) =>
        searchPattern({ pattern: 'K1??', sort: 'morseWeight', page: index + 1 }),
      ),
    );
    const callsigns = pages.flatMap(({ results }) => results.map(({ callsign }) => callsign));
    expect([callsigns.length, new Set(callsigns).size]).toEqual([676, 676]);
    expect(pages.map(({ hasMore }) => hasMore)).toEqual([...Array(13).fill(true), false, false]);
  });

  describe('and applications', () => {
    beforeAll(() =>
      ingestMembers(database.pool, {
        createdAt: WEEKLY_TIME,
        members: formatApplicationMembers(APPLICATIONS),
        fileName: 'a_amat.zip',
      }),
    );

    test('counts pending applications by receipt date', async () => {
      expect(await listReceipts('k1ag%2Fp')).toEqual([
        { receiptDate: '2025-09-12', applicationCount: 1 },
        { receiptDate: '2025-09-23', applicationCount: 2 },
      ]);
      expect(await listReceipts('K1ZZ')).toEqual([]);
      await request(app).get('/vanity/applications/123').expect(400);
    });

    test('a requested callsign keeps its state in a search', async () => {
      const { results } = await searchPattern({ pattern: 'K1A?' });
      expect(results.filter(({ pendingApplicationCount }) => pendingApplicationCount > 0)).toMatchObject([
        { callsign: 'K1AD', state: 'waiting', pendingApplicationCount: 1 },
        { callsign: 'K1AG', state: 'notInRecords', pendingApplicationCount: 3 },
      ]);
    });

    test('a grant, a dismissal, a withdrawal and an amendment each end a request', async () => {
      const [granted, dismissed, withdrawn, amended] = APPLICATIONS.slice(4);
      const changes = [
        { ...granted, status: 'G' },
        { ...dismissed, status: 'D' },
        { ...withdrawn, systemId: 101, purpose: 'WD', status: 'W', requestedCallsigns: [] },
        { ...amended, systemId: 102, purpose: 'AM', receiptDate: '2025-09-30', requestedCallsigns: ['W2AB'] },
      ];
      await ingestMembers(database.pool, {
        createdAt: DAILY_TIME,
        members: formatApplicationMembers(changes),
        fileName: 'a_am_tue.zip',
      });
      expect(await listReceipts('W2AA')).toEqual([{ receiptDate: '2025-09-10', applicationCount: 1 }]);
      expect(await listReceipts('W2AB')).toEqual([{ receiptDate: '2025-09-30', applicationCount: 1 }]);
    });
  });
});
