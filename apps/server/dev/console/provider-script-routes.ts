import { idParamsSchema } from '@salon/api/schemas/id';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { parseInput } from '../../src/http/validation';
import type { DevContext } from '../dev-context';
import { providerBehaviorSchema } from '../fakes/provider-database';
import { completeUpgrade } from '../provider-setup';

const behaviorChangesSchema = providerBehaviorSchema.partial().onUndeclaredKey('reject');

/** Registers the JSON routes with which scripts and tests control the fake payment and billing providers. */
export function registerProviderScriptRoutes(app: FastifyInstance, context: DevContext): void {
  app.post('/dev/api/businesses/:id/upgrade', async (request, reply) => {
    await completeUpgrade(context, getBusinessId(request));
    return reply.code(204).send();
  });

  app.patch('/dev/api/businesses/:id/provider-behavior', async (request, reply) => {
    const changes = parseInput(behaviorChangesSchema, request.body, 'body');
    await context.providerNetwork.setBehavior(getBusinessId(request), changes);
    return reply.code(204).send();
  });

  app.post('/dev/api/businesses/:id/deliver-events', async (request, reply) => {
    await context.providerNetwork.deliverWithheldEvents(getBusinessId(request));
    return reply.code(204).send();
  });
}

function getBusinessId({ params }: FastifyRequest): string {
  return parseInput(idParamsSchema, params, 'params').id;
}
