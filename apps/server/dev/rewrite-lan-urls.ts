import { isIPv4 } from 'node:net';
import type { FastifyInstance } from 'fastify';

/**
 * The development server's links start with `localhost`, which a phone cannot reach. In a response to a request for
 * this machine's LAN address, they get that address instead.
 */
export function rewriteLanUrls(app: FastifyInstance, serverUrl: string): void {
  app.addHook('onSend', ({ host, hostname }, _reply, payload, done) => {
    const isLanRequest = isIPv4(hostname) && hostname !== '127.0.0.1';
    if (!isLanRequest || typeof payload !== 'string') return done(null, payload);

    done(null, payload.replaceAll(`${serverUrl}/`, `http://${host}/`));
  });
}
