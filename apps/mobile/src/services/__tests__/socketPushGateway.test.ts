import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';

import { createSocketPushGateway } from '../socketPushGateway';

let sockets;
let gateway;

beforeEach(async () => {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  sockets = new Server(http);
  gateway = createSocketPushGateway(`http://127.0.0.1:${http.address().port}`);
});

afterEach(async () => {
  await gateway.unregister('a token');
  await sockets.close();
});

async function register(token) {
  await gateway.register(token);
  return new Promise((resolve) => sockets.once('connection', resolve));
}

test('the socket signs in with the token', async () => {
  const socket = await register('a token');

  expect(socket.handshake.auth).toEqual({ token: 'a token' });
});

test('a message of an unknown kind is passed over', async () => {
  const socket = await register('a token');
  const firstMessage = new Promise((resolve) => gateway.onMessage(resolve));

  socket.emit('push', { kind: 'fromANewerServer' });
  socket.emit('push', { kind: 'connected' });

  expect(await firstMessage).toEqual({ kind: 'connected' });
});

test("registering a token hangs up the earlier one's socket", async () => {
  const earlier = await register('an earlier token');
  const hungUp = once(earlier, 'disconnect');

  await register('a token');
  await hungUp;

  const open = await sockets.fetchSockets();
  expect(open.map(({ handshake }) => handshake.auth.token)).toEqual(['a token']);
});
