import { randomUUID } from 'node:crypto';
import fastifyCompress from '@fastify/compress';
import { fastify } from 'fastify';

/** Starts a loopback server that accepts every message as Expo's push service would. */
export async function startPushStub() {
  const messages = [];
  const app = fastify({ forceCloseConnections: true });
  // The SDK compresses a large request.
  await app.register(fastifyCompress);
  app.post('/--/api/v2/push/send', ({ body }) => {
    messages.push(...body);
    return { data: body.map(() => ({ status: 'ok', id: randomUUID() })) };
  });

  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), messages, close: () => app.close() };
}
