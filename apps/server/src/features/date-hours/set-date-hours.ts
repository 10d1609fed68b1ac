import type { DateHours } from '@salon/domain/opening-hours';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';

export async function setDateHours(context: BusinessWriteContext, { date, hours }: DateHours): Promise<void> {
  const hoursJson = JSON.stringify(hours);
  await context.transaction
    .insertInto('dateHours')
    .values({ businessId: context.business.id, date, hours: hoursJson })
    .onConflict((conflict) => conflict.columns(['businessId', 'date']).doUpdateSet({ hours: hoursJson }))
    .execute();

  await publishChange(context, { resource: 'business' });
}
