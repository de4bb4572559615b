import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { Client } from 'pg';

/** `reset` closes every connection, as a restart does. `blackhole` discards traffic, as a network partition does. */
type ProxyMode = 'forward' | 'reset' | 'blackhole';

/** Starts a TCP proxy to the PostgreSQL server of `databaseUrl`, so that a test can fail its own connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user = '', password, database = '' } = new Client(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardTraffic(source: Socket, destination: Socket): void {
    sockets.add(source);
    source
      .on('data', (chunk) => mode === 'forward' && destination.write(chunk))
      .on('error', () => undefined)
      .on('close', () => {
        sockets.delete(source);
        destination.destroy();
      });
  }

  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    if (mode === 'reset') for (const socket of sockets) socket.destroy();
  }

  const server = createServer((clientSocket) => {
    if (mode === 'reset') {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    forwardTraffic(clientSocket, databaseSocket);
    forwardTraffic(databaseSocket, clientSocket);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    databaseUrl: `postgres://${credentials}@127.0.0.1:${(server.address() as AddressInfo).port}/${database}`,
    setMode,
    async close() {
      setMode('reset');
      await once(server.close(), 'close');
    },
  };
}
