import type { ServiceChanges } from '@salon/api/routes/services';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { assertServiceRules } from './assert-service-rules';

export async function updateService(
  context: BusinessWriteContext,
  serviceId: string,
  changes: ServiceChanges,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;

  await context.transaction
    .updateTable('services')
    .set(changes)
    .where('id', '=', serviceId)
    .where('businessId', '=', context.business.id)
    .execute();
  await assertServiceRules(context, serviceId);

  await publishChange(context, { resource: 'services' });
}
