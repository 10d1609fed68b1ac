import { dateTimeSchema } from '@salon/api/schemas/time';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { parseInput } from '../../src/http/validation';
import type { DevContext } from '../dev-context';
import { runDueJobs } from '../run-due-jobs';

const recipientQuerySchema = type({ 'to?': 'string' });
const clockBodySchema = type({ now: dateTimeSchema });

/** Registers the JSON routes with which scripts and tests control the stand-ins. */
export function registerScriptRoutes(app: FastifyInstance, context: DevContext): void {
  app.get('/dev/api/emails', (request) => {
    const query = parseInput(recipientQuerySchema, request.query, 'query');
    return context.inbox.listEmails(query.to).map(({ to, subject, text }) => ({ to, subject, text }));
  });

  app.get('/dev/api/pushes', (request) => {
    const query = parseInput(recipientQuerySchema, request.query, 'query');
    return context.pushSender.listPushes(query.to);
  });

  app.put('/dev/api/clock', async (request) => {
    const { now } = parseInput(clockBodySchema, request.body, 'body');
    context.clock.setTime(now);
    await runDueJobs(context);
    return { now: toDateTimeString(now) };
  });
}
