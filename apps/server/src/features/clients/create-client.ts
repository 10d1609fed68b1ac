import { createIdTakenError } from '@salon/api/errors';
import type { NewClient } from '@salon/api/routes/clients';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';

/** Returns the id. Contact details need not be unique, because a family shares them. */
export async function createClient(context: BusinessWriteContext, newClient: NewClient): Promise<string> {
  const { id } = await context.transaction
    .insertInto('clients')
    .values({ ...newClient, businessId: context.business.id, createdAt: context.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createIdTakenError('Client', newClient.id));

  await publishChange(context, { resource: 'clients', id });
  return id;
}
