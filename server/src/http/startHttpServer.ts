import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartupError } from '../StartupError';

/** Longer than the 60 s for which common reverse proxies reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 7_000;

export interface HttpServer {
  url: string;
  /** Stops accepting connections and resolves when the requests in progress have been answered. */
  close: () => Promise<void>;
}

function getListenErrorHint(errorCode: string | undefined): string {
  if (errorCode === 'EADDRINUSE') return 'Set PORT to an unused port.';
  if (errorCode === 'EACCES') return 'Set PORT to 1024 or higher.';
  return 'Set HOST to an address of this machine, or unset it.';
}

/** Listens on `host`, or on every interface without it. `port` 0 selects an unused port. */
export async function startHttpServer(
  listener: RequestListener,
  { host, port }: { host?: string; port: number },
): Promise<HttpServer> {
  let activeRequestCount = 0;
  // `server.close` leaves open the connections that become idle later, and those that never send a request.
  function closeConnectionsIfDrained(): void {
    if (activeRequestCount === 0 && !server.listening) server.closeAllConnections();
  }

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    activeRequestCount++;
    response.on('close', () => {
      activeRequestCount--;
      closeConnectionsIfDrained();
    });
    if (!server.listening) response.setHeader('Connection', 'close');
    listener(request, response);
  }).listen(port, host);
  await once(server, 'listening').catch((error: unknown) => {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot listen on port ${port} (${message}). ${getListenErrorHint(code)}`);
  });
  const urlHost = host?.includes(':') ? `[${host}]` : (host ?? 'localhost');
  return {
    url: `http://${urlHost}:${(server.address() as AddressInfo).port}`,
    async close() {
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      server.close();
      closeConnectionsIfDrained();
      await once(server, 'close');
      clearTimeout(drainTimer);
    },
  };
}
