import { Client } from 'pg';
import { StartupError } from '../StartupError';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The constructor decodes `databaseUrl` and reads the certificate files that it names. */
function createClient(databaseUrl: string): Client {
  try {
    return new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  } catch (error) {
    const causeMessage =
      error instanceof URIError ? 'percent-encode each % as %25' : (error as Error).message;
    throw new StartupError(`Invalid setting DATABASE_URL: ${causeMessage}`);
  }
}

/** Runs a start-up `operation` on a connection of its own. Throws `StartupError` if it cannot connect. */
export async function runWithClient<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = createClient(databaseUrl);
  // The pending query rejects with the same error.
  client.on('error', () => undefined);
  await client.connect().catch((error: unknown) => {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || String(code)}). ` +
        'Start PostgreSQL or set DATABASE_URL to postgres://user:password@host:port/database.',
    );
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
