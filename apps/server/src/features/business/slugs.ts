import { ApiError } from '@salon/api/errors';
import type { WriteContext } from '../../context';
import type { Database } from '../../database/connection';
import { lockKey } from '../../database/locks';

/** A slug is available to `ownerId` unless another owner's business has it. */
export async function isSlugAvailable(database: Database, slug: string, ownerId: string): Promise<boolean> {
  const business = await database
    .selectFrom('businesses')
    .select('ownerId')
    .where('slug', '=', slug)
    .executeTakeFirst();
  return !business || business.ownerId === ownerId;
}

/** Reserves `slug` until the transaction ends, and ends any redirect from it. */
export async function claimSlug({ transaction }: WriteContext, slug: string, ownerId: string): Promise<void> {
  // One lock for all slugs, because a change involves both the old and the new one.
  await lockKey(transaction, 'slugs');
  if (!(await isSlugAvailable(transaction, slug, ownerId))) {
    throw new ApiError('slug_taken', `slug "${slug}" belongs to another business`, { slug: 'is taken' });
  }
  await transaction.deleteFrom('slugRedirects').where('slug', '=', slug).execute();
}
