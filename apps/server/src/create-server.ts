import fastifyWebsocket from '@fastify/websocket';
import { ApiError } from '@salon/api/errors';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { registerChangeEventsRoute, WEBSOCKET_SERVER_OPTIONS } from './change-events/websocket-route';
import type { ServerContext, ServerDependencies } from './context';
import { clonePool, createDatabase, NO_QUERY_TIMEOUTS } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { registerAppAssociationRoutes } from './features/app-association/routes';
import { registerBookingPages } from './features/booking-pages/routes';
import { registerFeedFileRoute } from './features/calendar-feed/routes';
import { registerCalendarFileRoute } from './features/calendar-files/routes';
import { registerReturnPages } from './features/return-pages/return-pages';
import { registerWebhookRoutes } from './features/webhooks/routes';
import { registerBodyParsers } from './http/body-parsers';
import { sendErrorResponse } from './http/error-handler';
import { createOpenApiDocument } from './http/openapi';
import { registerRequestLimit } from './http/request-limit';
import { Router } from './http/router';
import { registerSecurityHeaders } from './http/security-headers';
import { migrateJobQueue } from './jobs/worker';
import { registerRoutes } from './register-routes';

const MAX_JSON_BODY_BYTES = 100_000;
/** Long enough to upload an import file over a mobile connection. */
const REQUEST_RECEIVE_TIMEOUT_MS = 120_000;

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
}

/** Migrates the database and builds the HTTP application. The entry point starts listening and starts the worker. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const context: ServerContext = { ...dependencies, database: createDatabase(dependencies.pool) };
  await applyMigrations(context);

  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance,
    // Fastify logs the URL, which can contain a token. The hook below logs the route pattern instead.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy: context.config.trustedProxies,
    frameworkErrors: sendErrorResponse,
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) }, 'Request completed');
    done();
  });
  registerBodyParsers(app);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(({ method }) => {
    throw new ApiError('not_found', `No ${method} route matches the URL`);
  });
  await app.register(fastifyWebsocket, { options: WEBSOCKET_SERVER_OPTIONS });
  await registerSecurityHeaders(app);
  await registerRequestLimit(app, context.config);

  registerRoutes(new Router(app, context), context);
  registerChangeEventsRoute(app, context);
  registerCalendarFileRoute(app, context);
  registerFeedFileRoute(app, context);
  registerAppAssociationRoutes(app, context.config);
  registerReturnPages(app);
  await registerWebhookRoutes(app, context);
  await registerBookingPages(app, context);
  let openApiDocument: object | undefined;
  app.get('/api/openapi.json', () => (openApiDocument ??= createOpenApiDocument()));

  return { app, context };
}

async function applyMigrations(context: ServerContext): Promise<void> {
  const pool = clonePool(context.pool, context.logger, NO_QUERY_TIMEOUTS);
  const database = createDatabase(pool);
  try {
    await migrateDatabase(database);
    await migrateJobQueue({ ...context, pool, database });
  } finally {
    await pool.end();
  }
}
