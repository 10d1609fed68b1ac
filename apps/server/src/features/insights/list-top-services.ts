import type { Insights } from '@salon/api/routes/insights';
import type { DateRange } from '@salon/api/schemas/time';
import { toInstantRange } from '@salon/domain/amsterdam-time';
import type { Database } from '../../database/connection';

const MAX_SERVICE_COUNT = 5;

export function listTopServices(
  database: Database,
  businessId: string,
  dateRange: DateRange,
): Promise<Insights['topServices']> {
  const { start, end } = toInstantRange(dateRange);
  return database
    .selectFrom('appointments')
    .innerJoin('appointmentServices', 'appointmentId', 'appointments.id')
    .innerJoin('services', 'services.id', 'serviceId')
    .select(({ fn }) => [
      'services.id',
      'services.name',
      fn.countAll<number>().as('completedCount'),
      fn.sum<number>('appointmentServices.priceCents').as('turnoverCents'),
    ])
    .where('appointments.businessId', '=', businessId)
    .where('startAt', '>=', start)
    .where('startAt', '<', end)
    .where('status', '=', 'completed')
    .groupBy('services.id')
    .orderBy('turnoverCents', 'desc')
    .orderBy('services.name')
    .limit(MAX_SERVICE_COUNT)
    .execute();
}
