import { createValidationError } from '@salon/api/errors';
import { sql } from 'kysely';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { getServiceById, listServices } from './list-services';

export async function reorderServices(context: BusinessWriteContext, serviceIds: string[]): Promise<void> {
  const { transaction, business } = context;
  const services = await listServices(transaction, business.id);
  const listedServices = new Set(serviceIds.map((serviceId) => getServiceById(services, serviceId)));
  if (serviceIds.length !== services.length || listedServices.size !== services.length) {
    throw createValidationError({ serviceIds: `must list each of the ${services.length} services once` });
  }

  await transaction
    .updateTable('services')
    .set({ sortOrder: sql`array_position(${serviceIds}::uuid[], id) - 1` })
    .where('businessId', '=', business.id)
    .where('active', '=', true)
    .execute();

  await publishChange(context, { resource: 'services' });
}
