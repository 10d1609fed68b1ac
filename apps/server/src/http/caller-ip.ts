import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** Returns the address that per-IP limits count by. An IPv6 subscriber controls a whole /64, which is one caller. */
export function getCallerIp({ ip }: FastifyRequest): string {
  return normalizeIP(ip);
}
