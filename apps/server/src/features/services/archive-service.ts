import { createNotFoundError } from '@salon/api/errors';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';

/** The row remains, because appointments refer to it. */
export async function archiveService(context: BusinessWriteContext, serviceId: string): Promise<void> {
  await context.transaction
    .updateTable('services')
    .set({ active: false })
    .where('id', '=', serviceId)
    .where('businessId', '=', context.business.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('Service', serviceId));

  await publishChange(context, { resource: 'services' });
}
