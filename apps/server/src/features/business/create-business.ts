import { ApiError } from '@salon/api/errors';
import type { NewBusiness } from '@salon/api/routes/business';
import type { WriteContext } from '../../context';
import { replaceOpeningHours } from './opening-hours';
import { claimSlug } from './slugs';

/** Creates a business with its first staff member, and returns its id. */
export async function createBusiness(
  context: WriteContext,
  ownerId: string,
  { openingHours, ...fields }: NewBusiness,
): Promise<string> {
  const { transaction, now } = context;
  await claimSlug(context, fields.slug, ownerId);

  const business = await transaction
    .insertInto('businesses')
    .values({ ...fields, ownerId, createdAt: now })
    .onConflict((conflict) => conflict.column('ownerId').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('business_exists', `User ${ownerId} already has a business`));
  await replaceOpeningHours({ ...context, business }, openingHours);

  const owner = await transaction
    .updateTable('users')
    .set({ role: 'owner' })
    .where('id', '=', ownerId)
    .returning('name')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('staffMembers')
    .values({ businessId: business.id, name: owner.name || business.name, sortOrder: 0 })
    .execute();

  return business.id;
}
