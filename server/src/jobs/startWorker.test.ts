import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { waitForJobs } from '../../../dev/services/waitForJobs';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { startDatabaseProxy } from '../../../test/support/startDatabaseProxy';
import { waitUntil } from '../../../test/support/waitUntil';
import { createLogger } from '../logger';
import { listScheduledJobs } from './listScheduledJobs';
import { startWorker } from './startWorker';

const NIGHTLY_JOB = listScheduledJobs({}).find(({ name }) => name === 'update_fcc_data');
const RUNNABLE_JOB = { key: NIGHTLY_JOB.name, maxAttempts: 10 };
const REAL_TIMERS =
  'hrtime nextTick performance queueMicrotask setImmediate clearImmediate setInterval clearInterval setTimeout clearTimeout';

const resources = [];
let database;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());
afterEach(async () => {
  for (const resource of resources.splice(0).reverse()) await resource.close();
  jest.useRealTimers();
  await database.pool.query(
    'SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))',
  );
});

async function startTestWorker(
  run,
  { databaseUrl = database.databaseUrl, logger = createLogger('silent') } = {},
) {
  const worker = await startWorker(databaseUrl, [{ ...NIGHTLY_JOB, run }], logger);
  resources.push(worker);
  return worker;
}

async function listQueuedJobs() {
  return (await database.pool.query('SELECT attempts, locked_at AS "lockedAt" FROM graphile_worker.jobs'))
    .rows;
}

async function listRunnableJobs() {
  const { rows } = await database.pool.query(
    `SELECT key, max_attempts AS "maxAttempts" FROM graphile_worker.jobs
     WHERE attempts < max_attempts AND locked_at IS NULL`,
  );
  return rows;
}

async function stopWorkers() {
  for (const worker of resources.splice(0).reverse()) await worker.close();
}

/** Leaves the startup job queued for a retry, and no worker running. */
async function queueFailedJob() {
  const run = jest.fn().mockRejectedValue(new Error('invalid archive'));
  await startTestWorker(run);
  await waitUntil(() => run.mock.calls.length > 0);
  await stopWorkers();
}

test('two workers run the nightly job once at its scheduled time', async () => {
  jest.useFakeTimers({ now: Date.parse('2025-10-01T04:29:59.950Z'), doNotFake: REAL_TIMERS.split(' ') });
  const run = jest.fn(async () => undefined);
  await startTestWorker(run);
  await startTestWorker(run);
  await waitUntil(async () => (await listQueuedJobs()).length === 0);

  run.mockClear();
  jest.setSystemTime(Date.parse('2025-10-01T04:30:00Z'));
  await waitUntil(async () => run.mock.calls.length > 0 && (await listQueuedJobs()).length === 0);
  await stopWorkers();
  expect(run).toHaveBeenCalledTimes(1);
  expect(await listQueuedJobs()).toEqual([]);
});

test('a job that another worker is running is postponed, and stays queued when that worker stops', async () => {
  const run = jest.fn(async ({ signal }) => {
    await once(signal, 'abort');
    signal.throwIfAborted();
  });
  await startTestWorker(run);
  await waitUntil(() => run.mock.calls.length === 1);
  await waitForJobs(database.databaseUrl, (await startTestWorker(run)).startupJobIds);
  expect(run).toHaveBeenCalledTimes(1);

  await stopWorkers();
  expect(await listRunnableJobs()).toEqual([RUNNABLE_JOB]);
  expect((await listQueuedJobs()).filter(({ lockedAt }) => lockedAt !== null)).toEqual([]);
});

test('three worker starts and the documented manual run leave one copy of a failing job', async () => {
  for (let startCount = 0; startCount < 3; startCount++) await queueFailedJob();
  expect(await listRunnableJobs()).toEqual([RUNNABLE_JOB]);

  const manual = readFileSync(path.join(__dirname, '../../../docs/production.md'), 'utf8');
  await database.pool.query(/SELECT graphile_worker\.add_job[^;]+/.exec(manual)[0]);
  expect(await listRunnableJobs()).toEqual([RUNNABLE_JOB]);
});

test('a starting worker replaces a job that a killed worker has left locked', async () => {
  await queueFailedJob();
  await database.pool.query(
    "UPDATE graphile_worker._private_jobs SET locked_at = now(), locked_by = 'killed'",
  );
  const run = jest.fn(async () => undefined);
  await waitForJobs(database.databaseUrl, (await startTestWorker(run)).startupJobIds);
  expect(run).toHaveBeenCalledTimes(1);

  await stopWorkers();
  await database.pool.query("SELECT graphile_worker.force_unlock_workers('{killed}')");
  expect(await listRunnableJobs()).toEqual([]);
});

test('a job that loses every database connection is retried when they are restored', async () => {
  const proxy = await startDatabaseProxy(database.databaseUrl);
  resources.push(proxy);
  let log = '';
  const run = jest.fn().mockImplementationOnce(({ pool }) => pool.query('SELECT pg_sleep(50)'));
  const worker = await startTestWorker(run, {
    databaseUrl: proxy.databaseUrl,
    logger: createLogger('warn', { write: (line) => (log += line) }),
  });
  await waitUntil(() => run.mock.calls.length === 1);

  proxy.setMode('reset');
  await waitUntil(() => log.includes('waiting for PostgreSQL'));
  proxy.setMode('forward');
  await waitUntil(async () => (await listQueuedJobs()).length === 0);
  expect(run).toHaveBeenCalledTimes(2);
  expect(await Promise.race([worker.stopped, 'running'])).toBe('running');
});

test('a failure whose message quotes binary data is recorded', async () => {
  const worker = await startTestWorker(() => Promise.reject(new Error('unexpected PK\0')));
  await expect(waitForJobs(database.databaseUrl, worker.startupJobIds)).rejects.toThrow(
    'unexpected PK\\u0000',
  );
});
