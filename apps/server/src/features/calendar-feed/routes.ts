import { tokenSchema } from '@salon/api/schemas/text';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { parseInput } from '../../http/validation';
import { FEED_PATH, getCalendarFeed, replaceFeedToken, revokeFeedToken } from './feed-token';
import { renderCalendarFeed } from './render-calendar-feed';

const feedParamsSchema = type({ token: tokenSchema });

export function registerCalendarFeedRoutes(router: Router, context: ServerContext): void {
  router.addRoute('GET /api/calendar-feed', ({ caller }) => getCalendarFeed(context, caller.businessId));

  router.addWriteRoute('POST /api/calendar-feed', {
    execute: replaceFeedToken,
    respond: ({ caller }) => getCalendarFeed(context, caller.businessId),
  });

  router.addWriteRoute('DELETE /api/calendar-feed', {
    execute: revokeFeedToken,
    respond: ({ caller }) => getCalendarFeed(context, caller.businessId),
  });
}

/** Calendar apps read this route, and its response is not JSON, so it is outside the contract. */
export function registerFeedFileRoute(app: FastifyInstance, context: ServerContext): void {
  app.get(FEED_PATH, async (request, reply) => {
    const { token } = parseInput(feedParamsSchema, request.params, 'params');
    const content = await renderCalendarFeed(context, token);
    return reply.type('text/calendar; charset=utf-8').header('cache-control', 'no-store').send(content);
  });
}
