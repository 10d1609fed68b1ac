import { readFile } from 'node:fs/promises';
import fastifyFormbody from '@fastify/formbody';
import { createValidationError } from '@salon/api/errors';
import { MINUTE_MS } from '@salon/domain/duration';
import { type } from 'arktype';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { parseInput } from '../../src/http/validation';
import type { DevContext } from '../dev-context';
import { runDueJobs } from '../run-due-jobs';
import { renderConsolePage } from './render-console-page';

const STYLESHEET_URL = new URL('console.css', import.meta.url);
const MAX_ADVANCE_MINUTES = 366 * 24 * 60;

const advanceFormSchema = type({
  minutes: type('string.integer.parse').pipe(type.number.atLeast(1).atMost(MAX_ADVANCE_MINUTES)),
});

/** Registers the console's page and the targets of its forms. */
export function registerPageRoutes(app: FastifyInstance, context: DevContext): void {
  app.register(fastifyFormbody);

  app.get('/dev', (_request, reply) =>
    reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(renderConsolePage(context).markup),
  );

  app.get('/dev/console.css', async (_request, reply) => reply.type('text/css').send(await readFile(STYLESHEET_URL)));

  app.post('/dev/clock/advance', async (request, reply) => {
    assertSameOrigin(request);
    const { minutes } = parseInput(advanceFormSchema, request.body, 'body');
    context.clock.advanceTime(minutes * MINUTE_MS);
    await runDueJobs(context);
    return reply.redirect('/dev', 303);
  });

  app.post('/dev/clock/reset', async (request, reply) => {
    assertSameOrigin(request);
    context.clock.resetToSystemTime();
    await runDueJobs(context);
    return reply.redirect('/dev', 303);
  });
}

/** Any website can submit a form to localhost, so a loopback address does not prove that the console sent it. */
function assertSameOrigin({ headers }: FastifyRequest): void {
  if (headers['sec-fetch-site'] !== 'same-origin') {
    throw createValidationError({ 'sec-fetch-site': 'must be "same-origin"' });
  }
}
