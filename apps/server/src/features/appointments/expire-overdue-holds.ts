import { runBusinessTransaction, type BusinessWriteContext } from '../../context';
import type { ScheduledJob } from '../../jobs/job';
import { processEach } from '../../jobs/process-each';
import { cancelAppointment } from './cancel-appointment';

export const expireOverdueHoldsJob: ScheduledJob = {
  name: 'expire-overdue-holds',
  cronPattern: '* * * * *',
  async run(context) {
    const businesses = await context.database
      .selectFrom('appointments')
      .select('businessId as id')
      .distinct()
      .where('holdExpiresAt', '<=', context.clock.getCurrentTime())
      .execute();
    await processEach(context, businesses, ({ id }) => runBusinessTransaction(context, id, expireOverdueHolds));
  },
};

/** Every write that claims a slot calls this first, so it does not depend on the job having run. */
export async function expireOverdueHolds(context: BusinessWriteContext): Promise<void> {
  const overdueHolds = await context.transaction
    .selectFrom('appointments')
    .select('id')
    .where('businessId', '=', context.business.id)
    .where('holdExpiresAt', '<=', context.now)
    .execute();
  for (const { id } of overdueHolds) await cancelAppointment(context, id, { reason: 'hold_expired', actor: 'system' });
}
