import type { BusinessWriteContext } from '../../context';
import { enqueueJob } from '../../jobs/job';
import { cancelAppointments } from '../appointments/cancel-appointment';
import { listUpcomingAppointments } from '../appointments/list-upcoming-appointments';
import { endSubscriptionJob } from '../billing/end-subscription';

/** The refunds and messages are sent after the business is deleted. Its payments remain, without a link to anyone. */
export async function deleteBusiness(context: BusinessWriteContext): Promise<void> {
  const { transaction, business, now } = context;
  const appointments = await listUpcomingAppointments(transaction, business.id, { after: now });
  await cancelAppointments(context, appointments, {
    reason: 'by_salon',
    actor: 'owner',
    eventType: 'business_deleted',
  });

  const { billingCustomerId: customerId } = business;
  if (customerId) await enqueueJob(context, endSubscriptionJob, { customerId });
  await transaction.deleteFrom('businesses').where('id', '=', business.id).execute();
}
