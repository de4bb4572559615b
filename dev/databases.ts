import { escapeIdentifier } from 'pg';
import { z } from 'zod';
import { runWithClient } from '../server/src/database/runWithClient';
import { databaseUrlSchema, readSettings } from '../server/src/settings';
import { StartupError } from '../server/src/StartupError';

const serverSettingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default('postgres://postgres@localhost:5432/postgres'),
});

/** Development, tests and benchmarks connect to `DATABASE_URL` only to create databases beside it. */
function getMaintenanceUrl(): string {
  return readSettings(serverSettingsSchema, process.env).DATABASE_URL;
}

/** Creates the database `databaseName` unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  const maintenanceUrl = getMaintenanceUrl();
  await runWithClient(maintenanceUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount !== 0) return;
    await client
      .query(`CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`)
      .catch((error: unknown) => {
        throw new StartupError(
          `Cannot create the PostgreSQL database ${databaseName} (${(error as Error).message}). ` +
            'Set DATABASE_URL to a role with the CREATEDB privilege.',
        );
      });
  });
  return maintenanceUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runWithClient(getMaintenanceUrl(), (client) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
