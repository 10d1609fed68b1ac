import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@salon/domain/duration';
import { isRewardReady } from '@salon/domain/loyalty';
import type { BusinessWriteContext } from '../../src/context';
import { cancelAppointment } from '../../src/features/appointments/cancel-appointment';
import { completeAppointment } from '../../src/features/appointments/complete-appointment';
import { createManualAppointment } from '../../src/features/appointments/create-manual-appointment';
import { markNoShow } from '../../src/features/appointments/mark-no-show';
import { createBooking } from '../../src/features/bookings/create-booking';
import { getClientRow } from '../../src/features/clients/get-client-row';
import { redeemReward } from '../../src/features/loyalty/redeem-reward';
import { DEMO_CLIENT } from './demo-accounts';
import type { DemoVisit } from './plan-demo-visits';

// One in so many visits. The online share stays below the free plan's monthly limit.
const ONLINE_BOOKING_PERIOD = 7;
const CANCELLATION_PERIOD = 23;
const NO_SHOW_PERIOD = 41;
const BOOKING_LEAD_TIME_MS = 10 * DAY_MS;

/** Books each visit, and gives those that have ended their outcome. */
export async function createDemoAppointments(context: BusinessWriteContext, visits: DemoVisit[]): Promise<void> {
  for (const [visitIndex, visit] of visits.entries()) {
    const bookedAt = new Date(Math.min(visit.start.getTime() - BOOKING_LEAD_TIME_MS, context.now.getTime()));
    const appointmentId = await bookVisit({ ...context, now: bookedAt }, visit, visitIndex);

    const end = addMilliseconds(visit.start, visit.client.service.durationMin * MINUTE_MS);
    if (end > context.now) continue;

    if (visitIndex % CANCELLATION_PERIOD === 0) {
      await cancelAppointment({ ...context, now: bookedAt }, appointmentId, { reason: 'by_client', actor: 'client' });
    } else if (visitIndex % NO_SHOW_PERIOD === 0) {
      await markNoShow({ ...context, now: end }, appointmentId);
    } else {
      await redeemFullCard({ ...context, now: end }, visit.client.id);
      await completeAppointment({ ...context, now: end }, appointmentId);
    }
  }
}

function bookVisit(
  context: BusinessWriteContext,
  { client, start, staffId }: DemoVisit,
  visitIndex: number,
): Promise<string> {
  const appointment = { serviceIds: [client.service.id], start, staffId };
  const isOnline = client.contact === DEMO_CLIENT || visitIndex % ONLINE_BOOKING_PERIOD === 0;
  if (!isOnline) return createManualAppointment(context, { ...appointment, clientId: client.id });

  return createBooking(context, {
    id: randomUUID(),
    ...appointment,
    ...client.contact,
    locale: 'nl',
    slug: context.business.slug,
    ipAddress: '127.0.0.1',
  });
}

async function redeemFullCard(context: BusinessWriteContext, clientId: string): Promise<void> {
  const client = await getClientRow(context, clientId);
  if (isRewardReady(client, context.business)) await redeemReward(context, clientId, undefined);
}
