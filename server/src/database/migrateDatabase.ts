import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { StartupError } from '../StartupError';
import { runWithClient } from './runWithClient';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

export function throwMigrationError(error: unknown): never {
  // node-pg-migrate appends the stack trace of the cause to some messages, and drops its SQLSTATE.
  const causeMessage = (error as Error).message.split('\n')[0]!;
  throw new StartupError(
    `Cannot migrate the database (${causeMessage}). DATABASE_URL must name a writable UTF-8 database that its role owns.`,
    { cause: error },
  );
}

/** Applies the pending migrations in one transaction. Concurrent callers wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, async (client) => {
    // node-pg-migrate's own lock fails instead of waiting. Closing the connection releases this one.
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => undefined,
    }).catch(throwMigrationError);
  });
}
