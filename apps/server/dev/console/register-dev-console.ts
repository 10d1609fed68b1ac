import { ApiError } from '@salon/api/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { DevContext } from '../dev-context';
import { registerPageRoutes } from './page-routes';
import { registerProviderScriptRoutes } from './provider-script-routes';
import { registerScriptRoutes } from './script-routes';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** The console shows sign-in codes, so it answers only requests from this machine. */
export async function registerDevConsole(app: FastifyInstance, context: DevContext): Promise<void> {
  await app.register((scope, _options, done) => {
    scope.addHook('onRequest', (request, _reply, next) => {
      next(isLoopbackRequest(request) ? undefined : new ApiError('not_found', '/dev answers only loopback requests'));
    });
    registerPageRoutes(scope, context);
    registerScriptRoutes(scope, context);
    registerProviderScriptRoutes(scope, context);
    done();
  });
}

function isLoopbackRequest({ socket, hostname }: FastifyRequest): boolean {
  // The host name check prevents DNS rebinding.
  return LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') && LOOPBACK_HOSTNAMES.includes(hostname);
}
