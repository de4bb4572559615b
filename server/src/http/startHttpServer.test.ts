import { once } from 'node:events';
import { connect, Server } from 'node:net';
import request from 'supertest';
import { startHttpServer } from './startHttpServer';

const HOST = '127.0.0.1';

let server;
let port;

beforeEach(async () => {
  server = await startHttpServer((_request, response) => response.end(), { host: HOST, port: 0 });
  port = Number(new URL(server.url).port);
});
afterEach(() => jest.useRealTimers());

test('close ends a connection that has sent no request, without waiting for the drain timeout', async () => {
  const socket = connect(port, HOST).resume();
  await once(socket, 'connect');
  await request(server.url).get('/').expect(200);
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  await Promise.all([server.close(), once(socket, 'close')]);
  expect(socket.destroyed).toBe(true);
});

test('a port in use is reported with its setting', async () => {
  await expect(startHttpServer(() => undefined, { host: HOST, port })).rejects.toThrow(
    new RegExp(`^Cannot listen on port ${port} .*Set PORT`),
  );
  await server.close();
});

// The errors are simulated, because root can bind any port and a host name would need a DNS query.
test.each([
  ['EACCES', /Set PORT to 1024 or higher/],
  ['EADDRNOTAVAIL', /Set HOST to/],
  ['ENOTFOUND', /Set HOST to/],
])('%s is reported with its setting', async (code, expectedMessage) => {
  const listenSpy = jest.spyOn(Server.prototype, 'listen').mockImplementation(function () {
    process.nextTick(() => this.emit('error', Object.assign(new Error(code), { code })));
    return this;
  });
  const failedStart = startHttpServer(() => undefined, { host: HOST, port }).catch((error) => error);
  listenSpy.mockRestore();
  await server.close();
  expect((await failedStart).message).toMatch(expectedMessage);
});
