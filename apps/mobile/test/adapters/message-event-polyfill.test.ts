import { once } from 'node:events';
import ReconnectingWebSocket from 'partysocket/ws';
import NodeWebSocket, { WebSocketServer } from 'ws';

test('lets partysocket dispatch a message in a runtime without MessageEvent', async () => {
  delete globalThis.MessageEvent;
  jest.requireActual('../../src/adapters/message-event-polyfill');
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (connection) => connection.send('ready'));
  await once(server, 'listening');
  const socket = new ReconnectingWebSocket(`ws://127.0.0.1:${server.address().port}`, [], { WebSocket: NodeWebSocket });

  const event = await new Promise((resolve) => socket.addEventListener('message', resolve));
  socket.close();
  server.close();

  expect(event.data).toBe('ready');
});
