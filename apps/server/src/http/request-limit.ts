import fastifyRateLimit from '@fastify/rate-limit';
import { ApiError } from '@salon/api/errors';
import { MINUTE_MS } from '@salon/domain/duration';
import type { FastifyInstance } from 'fastify';
import type { ServerConfig } from '../config';
import { getCallerIp } from './caller-ip';

/** Counts in the memory of each process, so a refused request costs no database query. */
export async function registerRequestLimit(app: FastifyInstance, config: ServerConfig): Promise<void> {
  await app.register(fastifyRateLimit, {
    max: config.maxRequestsPerMinutePerIp,
    timeWindow: MINUTE_MS,
    keyGenerator: getCallerIp,
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rate_limited', `Reached the limit of ${max} requests per IP in 1 min`),
  });
}
