import { basename } from 'node:path/posix';
import { setTimeout } from 'node:timers/promises';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays } from '@salon/domain/local-date';
import fc from 'fast-check';
import { sql } from 'kysely';
import { vi } from 'vitest';
import { createTestBooking, createUniqueEmail } from '../support/factories';
import { cancelBooking, getBooking, moveBooking, payCheckout } from '../support/payment-factories';
import { RETRY_DELAY_MS } from './retrying-api';

const SEED = 20270601;
const CONCURRENCY = 8;
const MAX_BOOKING_COUNT = 5000;
const BOOKING_INTERVAL_MS = 500;
const DAY_COUNT = 14;

// The processes run on the system clock, so that their scheduled jobs do too.
const FIRST_DATE = addDays(toLocalDate(new Date()), 3);
export const DATE_RANGE = { from: FIRST_DATE, to: addDays(FIRST_DATE, DAY_COUNT - 1) };

const startArbitrary = fc
  .tuple(fc.nat(DAY_COUNT - 1), fc.integer({ min: 10, max: 15 }), fc.constantFrom('00', '15', '30', '45'))
  .map(([dayIndex, hour, minute]) => `${addDays(FIRST_DATE, dayIndex)}T${hour}:${minute}`);

const scenarioArbitrary = fc.record({
  start: startArbitrary,
  payment: fc.constantFrom('at_salon', 'at_salon', 'online', 'online', 'after_cancelling'),
  movedStart: fc.option(startArbitrary, { freq: 2 }),
  isCancelled: fc.constantFrom(true, false, false),
});

/** Books, pays, moves and cancels until `signal` aborts. Returns what the server last acknowledged per booking. */
export async function runMixedLoad(cluster, businesses, signal: AbortSignal) {
  const scenarios = fc.sample(scenarioArbitrary, { seed: SEED, numRuns: MAX_BOOKING_COUNT, unbiased: true }).entries();
  const results = [];

  async function runClient() {
    for (const [index, scenario] of scenarios) {
      if (signal.aborted) return;
      const result = await runScenario(cluster, businesses[index % businesses.length], scenario);
      if (result) results.push(result);
      await setTimeout(BOOKING_INTERVAL_MS);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, runClient));
  return results;
}

async function runScenario(cluster, business, { start, payment, movedStart, isCancelled }) {
  const email = createUniqueEmail();
  const [name] = email.split('@');
  const paymentOption = payment === 'at_salon' ? 'deposit' : 'full';
  let booking = await createTestBooking(business, { start, name, email, paymentOption }).catch(ignoreConflict);
  if (!booking || booking.appointment.status === 'cancelled') return null;

  if (payment === 'after_cancelling') await cancelBooking(business, booking);
  if (payment !== 'at_salon') {
    await payUntilCharged(cluster, booking);
    booking = await getBooking(business, booking);
  }
  const wasConfirmed = booking.appointment.status === 'confirmed';

  if (movedStart) booking = (await moveBooking(business, booking, movedStart).catch(ignoreConflict)) ?? booking;
  if (isCancelled) booking = (await cancelBooking(business, booking).catch(ignoreConflict)) ?? booking;

  // A hold that is still pending was paid and lost its webhook, so it has to become confirmed.
  const status = booking.appointment.status === 'cancelled' ? 'cancelled' : 'confirmed';
  return {
    name,
    email,
    needsConfirmation: wasConfirmed || status === 'confirmed',
    appointment: { id: booking.appointment.id, startAt: new Date(booking.appointment.start), status },
  };
}

/** The hosted page can fail after it has charged the client, so the provider's own record decides when to stop. */
async function payUntilCharged(cluster, { checkoutUrl }) {
  const { pathname } = new URL(checkoutUrl);
  const paidCheckout = sql`select from fake_providers.checkouts where id = ${basename(pathname)} and status = 'paid'`;

  await vi.waitFor(
    async () => {
      const { rows } = await paidCheckout.execute(cluster.database);
      if (rows.length === 0) await payCheckout(cluster.getNextUrl() + pathname);
    },
    { interval: RETRY_DELAY_MS, timeout: 60_000 },
  );
}

function ignoreConflict(error) {
  if (error.status !== 409) throw error;
  return null;
}
