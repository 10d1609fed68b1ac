import { managementParamsSchema } from '@salon/api/routes/bookings';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { parseInput } from '../../http/validation';
import { getCalendarFile } from './get-calendar-file';

/** The response is a download and not JSON, so this route is outside the contract. */
export function registerCalendarFileRoute(app: FastifyInstance, context: ServerContext): void {
  app.get('/api/public/bookings/:managementToken/calendar.ics', async (request, reply) => {
    const { managementToken } = parseInput(managementParamsSchema, request.params, 'params');
    const { filename, contentType, content } = await getCalendarFile(context, managementToken);
    return reply
      .type(contentType)
      .headers({ 'content-disposition': `attachment; filename="${filename}"`, 'cache-control': 'no-store' })
      .send(content);
  });
}
