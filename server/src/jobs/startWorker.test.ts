import { once } from 'node:events';
import { waitForJobs } from '../../../dev/services/waitForJobs';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { startDatabaseProxy } from '../../../test/support/startDatabaseProxy';
import { waitUntil } from '../../../test/support/waitUntil';
import { createLogger } from '../logger';
import { listScheduledJobs } from './listScheduledJobs';
import { startWorker } from './startWorker';

const NIGHTLY_JOB = listScheduledJobs({}).find(({ name }) => name === 'update_fcc_data');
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

test('two workers run the nightly job once at its scheduled time', async () => {
  jest.useFakeTimers({ now: Date.parse('2025-10-01T04:29:59.950Z'), doNotFake: REAL_TIMERS.split(' ') });
  const run = jest.fn(async () => undefined);
  for (const worker of [await startTestWorker(run), await startTestWorker(run)])
    await waitForJobs(database.databaseUrl, worker.startupJobIds);

  run.mockClear();
  jest.setSystemTime(Date.parse('2025-10-01T04:30:00Z'));
  await waitUntil(async () => run.mock.calls.length > 0 && (await listQueuedJobs()).length === 0);
  for (const worker of resources.splice(0)) await worker.close();
  expect(run).toHaveBeenCalledTimes(1);
  expect(await listQueuedJobs()).toEqual([]);
});

test('a job that another worker is running is skipped, and stays queued when that worker stops', async () => {
  const run = jest.fn(async ({ signal }) => {
    await once(signal, 'abort');
    signal.throwIfAborted();
  });
  await startTestWorker(run);
  await waitUntil(() => run.mock.calls.length === 1);
  await waitForJobs(database.databaseUrl, (await startTestWorker(run)).startupJobIds);
  expect(run).toHaveBeenCalledTimes(1);

  for (const worker of resources.splice(0).reverse()) await worker.close();
  expect(await listQueuedJobs()).toEqual([{ attempts: 1, lockedAt: null }]);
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
