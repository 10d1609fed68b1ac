import type { WebSocket } from '@fastify/websocket';
import { CHANGE_EVENTS_PATH, UNAUTHENTICATED_CLOSE_CODE, type ServerMessage } from '@salon/api/change-events';
import { ApiError } from '@salon/api/errors';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { authenticateOwner } from '../http/authentication';
import { parseInput } from '../http/validation';
import { ChangeListener, type Subscriber } from './change-listener';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
// Keeps proxies from closing an idle socket, and makes TCP detect an unreachable client.
const PING_INTERVAL_MS = 30_000;
const TRY_AGAIN_CLOSE_CODE = 1013;

export const WEBSOCKET_SERVER_OPTIONS = {
  // In bytes. The only message from a client is its access token.
  maxPayload: 4096,
  // An unreachable client never answers a close frame, and the default of 30 seconds exceeds the shutdown timeout.
  closeTimeout: 2000,
};

const firstMessageSchema = type('string.json.parse').to({ accessToken: 'string' });

export function registerChangeEventsRoute(app: FastifyInstance, context: ServerContext): void {
  const listener = new ChangeListener(context);
  app.addHook('onClose', () => listener.close());

  app.get(CHANGE_EVENTS_PATH, { websocket: true }, (socket) => {
    const authenticationTimer = setTimeout(() => socket.close(UNAUTHENTICATED_CLOSE_CODE), AUTHENTICATION_TIMEOUT_MS);
    const pingTimer = setInterval(() => socket.ping(), PING_INTERVAL_MS);
    socket.once('close', () => {
      clearTimeout(authenticationTimer);
      clearInterval(pingTimer);
    });

    socket.once('message', (firstMessage: Buffer) => {
      clearTimeout(authenticationTimer);
      subscribeSocket(socket, firstMessage.toString()).catch((error: unknown) => {
        if (error instanceof ApiError) return socket.close(UNAUTHENTICATED_CLOSE_CODE);
        context.logger.error({ err: error }, 'WebSocket subscription failed');
        socket.close(TRY_AGAIN_CLOSE_CODE);
      });
    });
  });

  async function subscribeSocket(socket: WebSocket, firstMessage: string): Promise<void> {
    const { accessToken } = parseInput(firstMessageSchema, firstMessage, 'message');
    const { businessId, sessionId, expiresAt } = await authenticateOwner(context, accessToken);
    await listener.ensureConnected();
    if (socket.readyState !== socket.OPEN) return;

    // The app refetches after it reconnects, so closing the socket loses no change.
    const subscriber: Subscriber = {
      businessId,
      sessionId,
      onChange(event) {
        if (context.clock.getCurrentTime() >= expiresAt) return socket.close(UNAUTHENTICATED_CLOSE_CODE);
        sendMessage(socket, { type: 'changed', ...event });
      },
      onSessionEnded: () => socket.close(UNAUTHENTICATED_CLOSE_CODE),
      onInterrupted: () => socket.close(TRY_AGAIN_CLOSE_CODE),
    };
    listener.addSubscriber(subscriber);
    socket.once('close', () => listener.removeSubscriber(subscriber));
    sendMessage(socket, { type: 'ready' });
  }
}

function sendMessage(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}
