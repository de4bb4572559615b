import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { createLogger } from '../logger';
import { createJobPool, createRequestPool } from './pools';

let database;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

test.each([
  ['request', 'statement_timeout', '2000', createRequestPool],
  ['job', 'tcp_keepalives_idle', '30', createJobPool],
])('the %s pool sets %s before its first query', async (_, name, expectedValue, createPool) => {
  const pool = createPool(database.databaseUrl, createLogger('silent'));
  const { rows } = await pool
    .query(
      'SELECT setting, source, inet_client_addr() IS NOT NULL AS "isTcp" FROM pg_settings WHERE name = $1',
      [name],
    )
    .finally(() => pool.end());
  // A TCP setting reads as 0 on a Unix socket.
  const setting = name.startsWith('tcp_') && !rows[0].isTcp ? '0' : expectedValue;
  expect(rows).toMatchObject([{ setting, source: 'session' }]);
});
