import { randomUUID } from 'node:crypto';
import type { Service } from '@salon/api/routes/services';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { addMilliseconds, DAY_MS } from '@salon/domain/duration';
import { addDays } from '@salon/domain/local-date';
import type { PaymentOption } from '@salon/domain/payment-option';
import type { NotNull } from 'kysely';
import { runBusinessTransaction, runTransaction } from '../../src/context';
import { cancelAppointment } from '../../src/features/appointments/cancel-appointment';
import { markNoShow } from '../../src/features/appointments/mark-no-show';
import { getAvailability } from '../../src/features/availability/get-availability';
import { syncSubscription } from '../../src/features/billing/sync-subscription';
import { createBooking } from '../../src/features/bookings/create-booking';
import { openCheckout } from '../../src/features/checkouts/open-checkout';
import { syncCheckout } from '../../src/features/checkouts/sync-checkout';
import { findPaymentRow, getPaymentRow } from '../../src/features/payments/payment-row';
import { syncRefunds } from '../../src/features/payments/sync-refunds';
import { syncPayoutAccount } from '../../src/features/payouts/sync-payout-account';
import { listServices } from '../../src/features/services/list-services';
import { updateService } from '../../src/features/services/update-service';
import type { DevContext } from '../dev-context';
import { AdjustableClock } from '../fakes/adjustable-clock';
import { completePayoutOnboarding, completeUpgrade } from '../provider-setup';

const MIN_DEPOSIT_SERVICE_MINUTES = 60;
const DEPOSIT_PERCENTAGE = 20;
const MIN_LEAD_DAY_COUNT = 7;
const MAX_LEAD_DAY_COUNT = 27;

interface DemoPayment {
  ageDays: number;
  paymentOption: PaymentOption;
  outcome: 'upcoming' | 'cancelled' | 'no_show';
}

const DEMO_PAYMENTS: DemoPayment[] = [
  { ageDays: MAX_LEAD_DAY_COUNT + 1, paymentOption: 'deposit', outcome: 'no_show' },
  { ageDays: 6, paymentOption: 'deposit', outcome: 'upcoming' },
  { ageDays: 4, paymentOption: 'deposit', outcome: 'cancelled' },
  { ageDays: 2, paymentOption: 'full', outcome: 'upcoming' },
  { ageDays: 1, paymentOption: 'deposit', outcome: 'upcoming' },
];

interface DemoBooking extends DemoPayment {
  businessId: string;
  slug: string;
  service: Service;
  clientIndex: number;
}

/** Gives a demo salon a payout account, Pro, a deposit on its long services, and a few payments for each of those. */
export async function seedDemoPayments(context: DevContext, slug: string): Promise<void> {
  const { id: businessId } = await context.database
    .selectFrom('businesses')
    .select('id')
    .where('slug', '=', slug)
    .executeTakeFirstOrThrow();

  // The server does not listen yet, so the sync functions take the place of the webhooks.
  await context.providerNetwork.setBehavior(businessId, { isWithholdingEvents: true });
  await completePayoutOnboarding(context, businessId);
  await syncPayoutAccount(context, { id: businessId });
  await completeUpgrade(context, businessId);
  await syncSubscription(context, { id: businessId });

  const services = await addDeposits(context, businessId);
  const payments = DEMO_PAYMENTS.flatMap((payment) => services.map((service) => ({ ...payment, service })));
  for (const [clientIndex, payment] of payments.entries()) {
    await createDemoPayment(context, { ...payment, businessId, slug, clientIndex });
  }
  await context.providerNetwork.setBehavior(businessId, { isWithholdingEvents: false });
}

function addDeposits(devContext: DevContext, businessId: string): Promise<Service[]> {
  return runBusinessTransaction(devContext, businessId, async (context) => {
    const services = await listServices(context.transaction, businessId);
    const longServices = services.filter(({ durationMin }) => durationMin >= MIN_DEPOSIT_SERVICE_MINUTES);
    for (const { id } of longServices) {
      await updateService(context, id, { depositType: 'percent', depositValue: DEPOSIT_PERCENTAGE });
    }
    return longServices;
  });
}

async function createDemoPayment(devContext: DevContext, booking: DemoBooking): Promise<void> {
  const pastContext = { ...devContext, clock: new AdjustableClock() };
  pastContext.clock.setTime(addMilliseconds(devContext.clock.getCurrentTime(), -booking.ageDays * DAY_MS));
  const appointmentId = await bookFirstFreeSlot(pastContext, booking);
  const paymentId = await payForHold(pastContext, appointmentId);

  await runBusinessTransaction(devContext, booking.businessId, async (context) => {
    if (booking.outcome === 'no_show') await markNoShow(context, appointmentId);
    if (booking.outcome === 'cancelled') {
      await cancelAppointment(context, appointmentId, { reason: 'by_client', actor: 'client' });
    }
  });
  await syncRefunds(devContext, await getPaymentRow(devContext.database, paymentId));
}

async function bookFirstFreeSlot(context: DevContext, booking: DemoBooking): Promise<string> {
  const { businessId, slug, service, clientIndex, paymentOption } = booking;
  const serviceIds = [service.id];
  const today = toLocalDate(context.clock.getCurrentTime());
  const from = addDays(today, MIN_LEAD_DAY_COUNT);
  const to = addDays(today, MAX_LEAD_DAY_COUNT);
  const { days } = await getAvailability(context, slug, { serviceIds, from, to });
  const [start] = days.flatMap(({ slots }) => slots);
  if (!start) throw new Error(`Service "${service.name}" has no free slot from ${from} to ${to}`);

  const contact = await context.database
    .selectFrom('clients')
    .select(['name', 'phone', 'email'])
    .where('businessId', '=', businessId)
    .$narrowType<{ phone: NotNull; email: NotNull }>()
    .orderBy('sequenceNumber')
    .offset(clientIndex)
    .executeTakeFirstOrThrow();

  return runTransaction(context, (writeContext) =>
    createBooking(writeContext, {
      id: randomUUID(),
      ...contact,
      slug,
      serviceIds,
      start: new Date(start),
      paymentOption,
      locale: 'nl',
      ipAddress: '127.0.0.1',
    }),
  );
}

/** Returns the id of the payment. */
async function payForHold(context: DevContext, appointmentId: string): Promise<string> {
  await openCheckout(context, appointmentId, null);
  const payment = await findPaymentRow(context.database, { appointmentId });
  if (!payment?.checkoutId) throw new Error(`Appointment ${appointmentId} has no checkout`);

  await context.paymentProvider.setCheckoutStatus(payment.checkoutId, 'paid');
  await syncCheckout(context, payment);
  return payment.id;
}
