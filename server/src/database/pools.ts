import { Pool, type ClientBase, type PoolConfig } from 'pg';
import type { Logger } from '../logger';

const STATEMENT_TIMEOUT_MS = 2_000;
const ACQUIRE_TIMEOUT_MS = 2_000;
const NETWORK_MARGIN_MS = 500;
const JOB_CONNECTION_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 30_000;
/** By default, PostgreSQL keeps the advisory locks of a host that lost power or its network for over two hours. */
const SERVER_KEEP_ALIVE_STATEMENTS =
  'SET tcp_keepalives_idle = 30; SET tcp_keepalives_interval = 10; SET tcp_keepalives_count = 3';

/** Replaces start-up parameters, which poolers such as PgBouncer refuse. The pool awaits the result. */
function createSessionInitializer(statements: string): (client: ClientBase) => unknown {
  return (client) => client.query(statements);
}

function createPool(config: PoolConfig, logger: Logger): Pool {
  const pool = new Pool({ keepAlive: true, keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS, ...config });
  // An `error` event without a listener ends the process. A client emits it whether idle or checked out; the
  // pool repeats it for an idle client.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'PostgreSQL connection lost'));
  });
  pool.on('error', () => undefined);
  return pool;
}

/** Creates the pool for HTTP requests, in which every wait is bounded. */
export function createRequestPool(
  databaseUrl: string,
  logger: Logger,
  { poolSize = 10, statementTimeoutMs = STATEMENT_TIMEOUT_MS, acquireTimeoutMs = ACQUIRE_TIMEOUT_MS } = {},
): Pool {
  return createPool(
    {
      connectionString: databaseUrl,
      application_name: 'callsign-lookup-api',
      max: poolSize,
      min: poolSize,
      connectionTimeoutMillis: acquireTimeoutMs,
      onConnect: createSessionInitializer(`SET statement_timeout = ${statementTimeoutMs}`),
      // Enforced by the client, for a network that drops packets without closing the connection.
      query_timeout: statementTimeoutMs + NETWORK_MARGIN_MS,
    },
    logger,
  );
}

/** Creates the pool for ingests and other jobs, whose statements have no timeout. */
export function createJobPool(databaseUrl: string, logger: Logger): Pool {
  return createPool(
    {
      connectionString: databaseUrl,
      application_name: 'callsign-lookup-job',
      connectionTimeoutMillis: JOB_CONNECTION_TIMEOUT_MS,
      onConnect: createSessionInitializer(SERVER_KEEP_ALIVE_STATEMENTS),
    },
    logger,
  );
}
