import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { createLicense, formatLicenseMembers, writeArchive } from '../../../dev/fccArchive';
import { blockIndexBuilds } from '../../../test/support/blockIndexBuilds';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { ingestMembers } from '../../../test/support/ingestMembers';
import { resetFccTables } from '../../../test/support/resetFccTables';
import { spawnCommand } from '../../../test/support/spawnCommand';
import { startLoopbackServer } from '../../../test/support/startLoopbackServer';
import { waitUntil } from '../../../test/support/waitUntil';

const directory = mkdtempSync(path.join(tmpdir(), 'ingest-test-'));
const createMembers = (callsign) => formatLicenseMembers([createLicense({ systemId: 1, callsign })]);

let database;

beforeAll(async () => {
  database = await createTestDatabase();
  const members = createMembers('K1NEW');
  await writeArchive(path.join(directory, 'l_amat.zip'), {
    createdAt: new Date('2025-10-05T13:07:00Z'),
    members: { ...members, HD: [...members.HD, 'HD|2|'] },
  });
});
afterAll(async () => {
  rmSync(directory, { recursive: true });
  await database.drop();
});
beforeEach(async () => {
  await resetFccTables(database.pool);
  await ingestDaily('2025-10-01', 'K1OLD');
});

function ingestDaily(date, callsign) {
  return ingestMembers(database.pool, {
    createdAt: new Date(date),
    members: createMembers(callsign),
    fileName: 'l_am_mon.zip',
  });
}

function spawnIngest(...commandArguments) {
  return spawnCommand(
    'ingest',
    { DATABASE_URL: database.databaseUrl, INIT_CWD: directory },
    commandArguments,
  );
}

async function readCallsigns() {
  return (await database.pool.query('SELECT callsign FROM licenses')).rows.map(({ callsign }) => callsign);
}

test('loads a URL and prints a summary', async () => {
  const server = await startLoopbackServer(express.static(directory));
  const command = spawnIngest(`${server.url}/l_amat.zip`);
  const exitCode = await command.exitCode;
  await server.close();
  expect(command.getOutput().split('\n')).toEqual([
    'Loaded 1 license from the weekly archive of Oct 5, 2025 13:07 UTC',
    expect.stringMatching(/^Time: [\d.]+ s\. Peak memory: \d+ MB\. Malformed rows: 1\.$/),
    'Warning: HD.dat line 2: has 3 fields instead of 59',
    '',
  ]);
  expect(exitCode).toBe(0);
  expect(await readCallsigns()).toEqual(['K1NEW']);
});

test.each([
  [['--froce', 'l_amat.zip'], /^Usage: npm run ingest/],
  [['absent.zip'], /^Ingest failed: cannot read the file: ENOENT.*absent\.zip.*\n$/],
])('fails with a message for the arguments %j', async (commandArguments, message) => {
  const command = spawnIngest(...commandArguments);
  expect(await command.exitCode).toBe(1);
  expect(command.getOutput()).toMatch(message);
});

describe('during the index builds', () => {
  let block, command;

  beforeEach(async () => {
    block = await blockIndexBuilds(database.pool);
    command = spawnIngest('l_amat.zip');
    await block.waitUntilBlocked();
  });
  afterEach(() => block.remove());

  test('SIGTERM ends the builds, keeps the previous data and leaves nothing behind', async () => {
    expect(await command.stop('SIGTERM')).toBe(1);
    expect(command.getOutput()).toBe(
      'Ingest failed: the ingest was interrupted. The served data is intact.\n',
    );
    await block.waitUntilBuildEnded();
    expect(await readCallsigns()).toEqual(['K1OLD']);
    expect((await database.pool.query("SELECT to_regnamespace('fcc_staging') AS schema")).rows).toEqual([
      { schema: null },
    ]);
  });

  test('SIGKILL keeps the previous data, and the next ingest ends the builds and says so', async () => {
    await command.stop('SIGKILL');
    // PostgreSQL releases the lock when it notices the closed connection.
    const emptyDaily = { createdAt: new Date('2025-10-02'), members: {}, fileName: 'l_am_wed.zip' };
    const { warnings } = await waitUntil(() => ingestMembers(database.pool, emptyDaily).catch(() => null));
    expect(warnings).toEqual(['an earlier ingest did not finish; its unpublished data was discarded']);
    await block.waitUntilBuildEnded();
    expect(await readCallsigns()).toEqual(['K1OLD']);
  });
});
