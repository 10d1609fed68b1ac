import type { BusinessChanges } from '@salon/api/routes/business';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { replaceOpeningHours } from './opening-hours';
import { claimSlug } from './slugs';

export async function updateBusiness(
  context: BusinessWriteContext,
  { openingHours, ...changes }: BusinessChanges,
): Promise<void> {
  const { transaction, business } = context;

  if (changes.slug && changes.slug !== business.slug) {
    await claimSlug(context, changes.slug, business.ownerId);
    await transaction.insertInto('slugRedirects').values({ slug: business.slug, businessId: business.id }).execute();
  }
  if (Object.keys(changes).length > 0) {
    await transaction.updateTable('businesses').set(changes).where('id', '=', business.id).execute();
  }
  if (openingHours) await replaceOpeningHours(context, openingHours);

  await publishChange(context, { resource: 'business' });
}
