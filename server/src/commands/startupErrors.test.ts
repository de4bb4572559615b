import path from 'node:path';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { spawnCommand } from '../../../test/support/spawnCommand';
import { migrateDatabase } from '../database/migrateDatabase';

/** Fails the same statements as a role that does not own the database, and needs no CREATEROLE privilege. */
const READ_ONLY_SESSION = { search: 'options=--default_transaction_read_only%3Don' };

let database;

beforeAll(async () => {
  database = await createTestDatabase({ isMigrated: false });
});
afterAll(() => database.drop());

async function expectStartupError(commandName, urlParts, expectedText) {
  const url = Object.assign(new URL(database.databaseUrl), urlParts);
  const command = spawnCommand(commandName, { DATABASE_URL: url.href });
  expect(await command.exitCode).toBe(1);
  expect(command.getOutput()).toMatch(/^(?!.*secret).*DATABASE_URL.*\n$/);
  expect(command.getOutput()).toContain(expectedText);
}

describe('one line names DATABASE_URL, without its password, for', () => {
  test('an unencoded % in the password', () =>
    expectStartupError('server', { password: 'secret%ab' }, 'percent-encode'));

  test('a missing certificate file', () => {
    const search = `sslrootcert=${path.join(__dirname, 'missing.pem')}`;
    return expectStartupError('server', { password: 'secret', search }, 'missing.pem');
  });

  test('a session that cannot create tables', () =>
    expectStartupError('server', READ_ONLY_SESSION, 'CREATE TABLE'));

  test("a session that cannot create the job queue's schema", async () => {
    await migrateDatabase(database.databaseUrl);
    await expectStartupError('worker', READ_ONLY_SESSION, 'CREATE SCHEMA');
  });
});
