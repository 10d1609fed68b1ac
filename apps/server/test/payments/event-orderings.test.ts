import { ApiError } from '@salon/api/errors';
import { addDays } from '@salon/domain/local-date';
import { sumBy } from '@salon/domain/sum-by';
import { toTimeOfDay } from '@salon/domain/wall-clock';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runDueJobs, runQueuedJobs } from '../../dev/run-due-jobs';
import { expireOverdueHoldsJob } from '../../src/features/appointments/expire-overdue-holds';
import { reconcilePaymentsJob } from '../../src/features/checkouts/reconcile-payments';
import { applyAction } from '../support/appointment-actions';
import { createTestAppointment, createTestBooking } from '../support/factories';
import { cancelBooking, createDepositBusiness, getBooking, upgradeToPro } from '../support/payment-factories';
import { startTestServer } from '../support/test-server';
import { getCheckoutId } from './payment-helpers';

const RUN_COUNT = 30;
const SLOTS_PER_DAY = 16;

const server = await startTestServer();
const { paymentProvider, providerNetwork, clock } = server;

// Webhooks are withheld, so an event arrives only through a step: never, once or several times, and in any order.
const STEPS = {
  pay: ({ checkoutId }) => paymentProvider.setCheckoutStatus(checkoutId, 'paid'),
  expireHold: () => {
    clock.setTime('2027-06-01T08:00');
    return expireOverdueHoldsJob.run(server);
  },
  takeSlot: ({ business, booking }) => createTestAppointment(business, { start: booking.appointment.start }),
  cancelAsClient: ({ business, booking }) => cancelBooking(business, booking),
  cancelAsOwner: ({ business, booking }) => applyAction(business, 'cancel', booking.appointment),
  refundAsOwner: ({ business, booking }) => applyAction(business, 'refund', booking.appointment),
  refundInDashboard: ({ checkoutId }) => paymentProvider.createDashboardRefund(checkoutId, 500),
  completeRefund: (scenario) => endPendingRefunds(scenario, 'succeeded'),
  failRefund: (scenario) => endPendingRefunds(scenario, 'failed'),
  deliverOldestEvent: (scenario) => deliverEvents(scenario, (events) => events.slice(0, 1)),
  deliverNewestEvent: (scenario) => deliverEvents(scenario, (events) => events.slice(-1)),
  deliverEventsTwice: (scenario) => deliverEvents(scenario, (events) => [...events, ...events]),
  runJobsConcurrently: () => Promise.all([runQueuedJobs(server), reconcilePaymentsJob.run(server)]),
};

async function deliverEvents({ business, checkoutId }, selectEvents) {
  const events = (await providerNetwork.listEvents(business.id)).filter(({ body }) => body.includes(checkoutId));
  await Promise.all(selectEvents(events).map((event) => providerNetwork.deliverEvent(event)));
}

async function endPendingRefunds({ checkoutId }, finalStatus) {
  for (const { refundRef, status } of await paymentProvider.listCheckoutRefunds(checkoutId)) {
    if (status === 'pending') await paymentProvider.setRefundStatus(refundRef, finalStatus);
  }
}

/** A step can be impossible in the current state, such as a second cancellation. */
function ignoreConflict(error) {
  if (!(error instanceof ApiError && error.status === 409)) throw error;
}

async function startScenario(business, slotIndex, paymentOption) {
  const date = addDays('2027-06-03', Math.floor(slotIndex / SLOTS_PER_DAY));
  const time = toTimeOfDay(9 * 60 + (slotIndex % SLOTS_PER_DAY) * 30);
  clock.setTime('2027-06-01T07:45');
  const booking = await createTestBooking(business, { start: `${date}T${time}`, paymentOption });
  return { business, booking, checkoutId: await getCheckoutId(server, booking) };
}

/** No further webhook arrives. Only reconciliation brings the server up to date. */
async function finishScenario(scenario) {
  clock.setTime('2027-06-02T09:00');
  await runDueJobs(server);
  await endPendingRefunds(scenario, 'succeeded');
  clock.setTime('2027-06-02T11:00');
  await reconcilePaymentsJob.run(server);
}

function listRejectedRefunds({ checkoutId }) {
  return server.database
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .select('refunds.id')
    .where('checkoutId', '=', checkoutId)
    .where('refunds.providerRef', 'is', null)
    .execute();
}

const stepNameArbitrary = fc.constantFrom(...Object.keys(STEPS).filter((name) => name !== 'pay'));
const orderingArbitrary = fc
  .tuple(fc.array(stepNameArbitrary, { maxLength: 4 }), fc.array(stepNameArbitrary, { minLength: 2, maxLength: 12 }))
  .map(([stepsBefore, stepsAfter]) => [...stepsBefore, 'pay', ...stepsAfter]);

test.each([
  { timing: 'before', cancelCutoffHours: 24, maxKeptCents: 0 },
  { timing: 'after', cancelCutoffHours: 720, maxKeptCents: 500 },
])(
  'a client who paid has the appointment or one refund, $timing the deadline',
  async ({ cancelCutoffHours, maxKeptCents }) => {
    const business = await createDepositBusiness(server, { cancelCutoffHours });
    await upgradeToPro(business);
    await providerNetwork.setBehavior(business.id, { isWithholdingEvents: true, refundOutcome: 'pending' });
    let slotIndex = 0;

    const property = fc.asyncProperty(
      orderingArbitrary,
      fc.constantFrom('deposit', 'full'),
      async (stepNames, option) => {
        const scenario = await startScenario(business, slotIndex++, option);
        for (const stepName of stepNames) await STEPS[stepName](scenario).catch(ignoreConflict);
        await finishScenario(scenario);

        const { appointment } = await getBooking(business, scenario.booking);
        const { status, cancellationReason, checkoutCents, paidCents, refundedCents, failedRefundCents, keptCents } =
          appointment;
        const providerRefunds = await paymentProvider.listCheckoutRefunds(scenario.checkoutId);
        const returnedCents = sumBy(providerRefunds, (refund) =>
          refund.status === 'succeeded' ? refund.amountCents : 0,
        );

        expect(paidCents).toBe(checkoutCents);
        expect(refundedCents).toBe(returnedCents);
        expect(keptCents).toBeLessThanOrEqual(cancellationReason === 'by_client' ? maxKeptCents : 0);
        if (status !== 'confirmed') expect(refundedCents + failedRefundCents + keptCents).toBe(paidCents);
        // The provider rejects a second refund of the same money, which would hide the server's attempt.
        if (!stepNames.includes('refundInDashboard')) expect(await listRejectedRefunds(scenario)).toEqual([]);
      },
    );

    await fc.assert(property, { seed: 20270601 + cancelCutoffHours, numRuns: RUN_COUNT });
  },
);
