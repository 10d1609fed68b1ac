import { createNotFoundError } from '@salon/api/errors';
import type { Service } from '@salon/api/routes/services';
import { findBookingRestriction } from '@salon/domain/booking-restriction';
import { calculateDepositCents } from '@salon/domain/deposit';
import { exceedsServiceLimit } from '@salon/domain/plans';
import type { Database } from '../../database/connection';

/** Lists the services that are not archived, in the owner's order. */
export async function listServices(database: Database, businessId: string): Promise<Service[]> {
  const rows = await database
    .selectFrom('services')
    .innerJoin('businesses', 'businesses.id', 'services.businessId')
    .selectAll('services')
    .select(['businesses.payoutReady', 'businesses.plan'])
    .where('services.businessId', '=', businessId)
    .where('services.active', '=', true)
    .orderBy('services.sortOrder')
    .execute();

  return rows.map(({ payoutReady, plan, ...service }, index) => {
    const depositCents = calculateDepositCents(service);
    const isBeyondPlanLimit = exceedsServiceLimit(plan, index + 1);
    const bookingRestriction = findBookingRestriction({ depositCents, payoutReady, isBeyondPlanLimit });
    return { ...service, depositCents, bookingRestriction };
  });
}

export async function getService(database: Database, businessId: string, serviceId: string): Promise<Service> {
  return getServiceById(await listServices(database, businessId), serviceId);
}

export function getServiceById<Item extends { id: string }>(services: readonly Item[], serviceId: string): Item {
  const service = services.find(({ id }) => id === serviceId);
  if (!service) throw createNotFoundError('Service', serviceId);
  return service;
}
