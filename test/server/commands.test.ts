import request from 'supertest';
import { createApplication, createLicense } from '../../dev/fccArchive';
import { startStandIns } from '../../dev/services/startStandIns';
import { runInTransaction } from '../../server/src/database/runInTransaction';
import { createInterceptor } from '../support/createInterceptor';
import { createTestDatabase } from '../support/createTestDatabase';
import { spawnCommand, spawnServer } from '../support/spawnCommand';
import { startDatabaseProxy } from '../support/startDatabaseProxy';
import { waitUntil } from '../support/waitUntil';

const SAMPLE_DATA = {
  licenses: [createLicense({ systemId: 1, callsign: 'K9ZZQ' })],
  applications: [createApplication({ systemId: 1, requestedCallsigns: ['K1VAN'] })],
};

const interceptor = createInterceptor();
const servers = [];
const workers = [];
let database;
let standIns;
let environment;

async function countRows(tableExpression) {
  return (await database.pool.query(`SELECT FROM ${tableExpression}`)).rowCount;
}

async function spawnWorker() {
  const worker = spawnCommand('worker', environment);
  workers.push(worker);
  await worker.waitForOutput(/worker started/);
}

beforeAll(async () => {
  database = await createTestDatabase({ isMigrated: false });
  standIns = await startStandIns(SAMPLE_DATA, interceptor.middleware);
  environment = { ...standIns.environment, DATABASE_URL: database.databaseUrl };
  const addServer = async () => servers.push(await spawnServer(environment));
  await Promise.all([addServer(), addServer(), spawnWorker(), spawnWorker()]);
  await waitUntil(async () => (await countRows('graphile_worker.jobs')) === 0);
});
afterAll(async () => {
  await Promise.all([...servers, ...workers].map((command) => command.stop('SIGKILL')));
  await Promise.all([standIns.close(), database.drop()]);
});

test('two servers and two workers that start at once on an empty database load each file once', async () => {
  for (const { url } of servers) await request(url).get('/suggest?prefix=K9').expect(200, /K9ZZQ/);
  const downloads = interceptor.responses.filter(({ status }) => status === 200);
  expect(downloads.map(({ path }) => path).sort()).toEqual([
    '/country-files/bigcty/cty.csv',
    '/fcc/complete/a_amat.zip',
    '/fcc/complete/l_amat.zip',
    '/lotw/lotw-user-activity.csv',
  ]);
  expect(await countRows('fcc_ingests')).toBe(2);
});

test('on SIGTERM during a request the server refuses new connections, answers it and exits with 0', async () => {
  const [server] = servers;
  let resumeLookup;
  interceptor.handler = ({ path }, _response, next) =>
    path.includes('/callbook') ? (resumeLookup = next) : next();
  // fetch keeps its connection open after the response, which must not delay the exit.
  const response = fetch(`${server.url}/dx/JA1XAA`);
  await waitUntil(() => resumeLookup);

  const exitCode = server.stop();
  await server.waitForOutput(/server stopping/);
  await waitUntil(
    async () =>
      (
        await request(server.url)
          .get('/healthz')
          .catch((error) => error)
      ).code === 'ECONNREFUSED',
  );
  resumeLookup();
  expect(await (await response).json()).toMatchObject({ callsign: 'JA1XAA', qth: 'Tokyo' });
  expect(await exitCode).toBe(0);
  expect(server.getOutput()).not.toContain(environment.HAMQTH_PASSWORD);
});

test('on SIGTERM during an ingest the worker exits with 0, the data stays, and the next worker finishes', async () => {
  const readUpdatedAt = async () =>
    (
      await request(servers[1].url)
        .get('/licenses/K9ZZQ')
        .expect(200, /Sample/)
    ).body.updatedAt;
  const previousTime = '2020-01-01T00:00:00.000Z';
  await database.pool.query('UPDATE fcc_ingests SET archive_created_at = $1', [previousTime]);
  await database.pool.query("DELETE FROM reference_downloads WHERE file_name = 'complete/l_amat.zip'");

  await runInTransaction(database.pool, async (lockClient) => {
    // The ingest stages the archive, and then waits for this lock before it can publish.
    await lockClient.query('LOCK TABLE fcc_ingests IN SHARE MODE');
    await database.pool.query("SELECT graphile_worker.add_job('update_fcc_data')");
    await waitUntil(() => countRows("pg_namespace WHERE nspname = 'fcc_staging'"));
    expect(await Promise.all(workers.map((worker) => worker.stop()))).toEqual([0, 0]);
  });
  expect(await readUpdatedAt()).toBe(previousTime);
  expect(await countRows('graphile_worker.jobs WHERE locked_at IS NULL')).toBe(1);

  await spawnWorker();
  await waitUntil(async () => (await readUpdatedAt()) > previousTime);
});

test('an unreachable PostgreSQL is one line that names the setting and not the password', async () => {
  const proxy = await startDatabaseProxy(database.databaseUrl);
  proxy.setMode('reset');
  const worker = spawnCommand('worker', { DATABASE_URL: proxy.databaseUrl.replace(/:[^:]*@/, ':secret@') });
  const exitCode = await worker.exitCode;
  await proxy.close();
  expect(exitCode).toBe(1);
  expect(worker.getOutput()).toMatch(
    /^(?!.*secret)Cannot connect to PostgreSQL at 127\.0\.0\.1:.*DATABASE_URL.*\n$/,
  );
});
