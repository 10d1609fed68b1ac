import type { BusinessWriteContext } from '../../context';
import { enqueueJob } from '../../jobs/job';
import { cancelAppointment } from '../appointments/cancel-appointment';
import { listUpcomingAppointments } from '../appointments/list-upcoming-appointments';
import { endSubscriptionJob } from '../billing/end-subscription';

/** The refunds and messages are sent after the business is gone. Its payments remain, without a link to anyone. */
export async function deleteBusiness(context: BusinessWriteContext): Promise<void> {
  const { transaction, business, now } = context;
  const appointments = await listUpcomingAppointments(transaction, business.id, { after: now });
  for (const { id } of appointments) await cancelAppointment(context, id, { reason: 'by_salon', actor: 'owner' });

  const { billingCustomerId: customerId } = business;
  if (customerId) await enqueueJob(context, endSubscriptionJob, { customerId });
  await transaction.deleteFrom('businesses').where('id', '=', business.id).execute();
}
