import { createNotFoundError } from '@salon/api/errors';
import type { WriteContext } from '../../context';
import type { BusinessRow } from '../../database/locks';
import { deleteBusiness } from './delete-business';
import { deleteClientData } from './delete-client-data';

/** Deletes a user as the owner of one business and as a client of all others, whichever role is selected. */
export async function deleteAccount(context: WriteContext, userId: string): Promise<void> {
  const { transaction } = context;
  const user = await transaction
    .selectFrom('users')
    .select(['id', 'email', 'locale'])
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('User', userId));

  for (const business of await lockRelatedBusinesses(context, user)) {
    if (business.ownerId === userId) await deleteBusiness({ ...context, business });
    else await deleteClientData({ ...context, business }, user);
  }
  await transaction.deleteFrom('pendingPushes').where('userId', '=', userId).execute();
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}

/** Locks in order of id, so that two deletions cannot deadlock. */
function lockRelatedBusinesses(
  { transaction }: WriteContext,
  { id, email }: { id: string; email: string },
): Promise<BusinessRow[]> {
  const businessIds = transaction
    .selectFrom('businesses')
    .select('id as businessId')
    .where('ownerId', '=', id)
    .union(transaction.selectFrom('appointments').select('businessId').where('contactEmail', '=', email))
    .union(transaction.selectFrom('clients').select('businessId').where('email', '=', email))
    .union(transaction.selectFrom('waitlistEntries').select('businessId').where('email', '=', email));

  return transaction
    .selectFrom('businesses')
    .selectAll()
    .where('id', 'in', businessIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
