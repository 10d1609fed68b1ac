import type { LocalDate } from '@salon/domain/local-date';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';

/** Returns `date` to the opening hours of its weekday. */
export async function deleteDateHours(context: BusinessWriteContext, date: LocalDate): Promise<void> {
  await context.transaction
    .deleteFrom('dateHours')
    .where('businessId', '=', context.business.id)
    .where('date', '=', date)
    .execute();

  await publishChange(context, { resource: 'business' });
}
