import { createNotFoundError } from '@salon/api/errors';
import type { BusinessWriteContext } from '../../context';

/** Accepts archived services, which remain in a staff member's `serviceIds` and come back with the next edit. */
export async function assertServicesExist(
  { transaction, business }: BusinessWriteContext,
  serviceIds: string[],
): Promise<void> {
  const rows = await transaction.selectFrom('services').select('id').where('businessId', '=', business.id).execute();
  const existingIds = new Set(rows.map(({ id }) => id));

  const unknownId = serviceIds.find((serviceId) => !existingIds.has(serviceId));
  if (unknownId) throw createNotFoundError('Service', unknownId);
}
