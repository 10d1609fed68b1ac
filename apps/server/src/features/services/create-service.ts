import { ApiError } from '@salon/api/errors';
import type { NewService } from '@salon/api/routes/services';
import { exceedsServiceLimit, FREE_SERVICE_LIMIT } from '@salon/domain/plans';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { assertServiceRules } from './assert-service-rules';
import { listServices } from './list-services';

/** Adds a service at the end of the list, and returns its id. */
export async function createService(context: BusinessWriteContext, newService: NewService): Promise<string> {
  const { transaction, business } = context;
  const existingServices = await listServices(transaction, business.id);
  if (exceedsServiceLimit(business.plan, existingServices.length + 1)) {
    throw new ApiError('service_limit_reached', `The free plan has a limit of ${FREE_SERVICE_LIMIT} services`);
  }
  const sortOrder = (existingServices.at(-1)?.sortOrder ?? -1) + 1;

  const { id } = await transaction
    .insertInto('services')
    .values({ ...newService, businessId: business.id, sortOrder })
    .returning('id')
    .executeTakeFirstOrThrow();
  await assertServiceRules(context, id);

  await publishChange(context, { resource: 'services' });
  return id;
}
