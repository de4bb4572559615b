import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartupError } from '../StartupError';

/** Longer than the 60 s for which common reverse proxies reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 7_000;
const DRAIN_POLL_INTERVAL_MS = 20;

export interface HttpServer {
  url: string;
  /** Stops accepting connections and resolves when the requests in progress have been answered. */
  close: () => Promise<void>;
}

/** Listens on `host`, or on every interface without it. `port` 0 selects an unused port. */
export async function startHttpServer(
  listener: RequestListener,
  { host, port }: { host?: string; port: number },
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener).listen(port, host);
  await once(server, 'listening').catch((error: unknown) => {
    throw new StartupError(
      `Cannot listen on port ${port} (${(error as Error).message}). Set PORT to an unused port.`,
    );
  });
  const urlHost = host?.includes(':') ? `[${host}]` : (host ?? 'localhost');
  return {
    url: `http://${urlHost}:${(server.address() as AddressInfo).port}`,
    async close() {
      // `server.close` ends only the keep-alive connections that are idle when it is called.
      server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
      const pollTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(pollTimer);
      clearTimeout(drainTimer);
    },
  };
}
