// The actions that make the server send each e-mail. All of them need the salon of `createSalonWithBooking`.
import type { Booking } from '@salon/api/routes/bookings';
import { parseDateTime, toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays } from '@salon/domain/local-date';
import { connectPayoutAccount, createSalon, submitHostedPage } from './salon-setup';
import type { SceneContext } from './scene';

export const CLIENT = { name: 'Sanne de Wit', email: 'sanne.de.wit@example.com', phone: '06 1234 5678' };

const SLUG = 'kapsalon-mila';
const today = toLocalDate(new Date());
const bookingDate = addDays(today, 3);
const waitlistDate = addDays(today, 4);

export async function createSalonWithBooking(context: SceneContext): Promise<void> {
  await createSalon(context, { name: 'Kapsalon Mila', slug: SLUG, published: true });
  await connectPayoutAccount(context);
  await context.api.request('POST /api/services', {
    body: { name: 'Knippen en föhnen', durationMin: 45, priceCents: 4500, depositType: 'percent', depositValue: 20 },
  });
  await createPaidBooking(context, '10:00');
}

export async function moveBooking(context: SceneContext): Promise<void> {
  const { managementToken } = await createPaidBooking(context, '11:00');
  await context.api.request('POST /api/public/bookings/:managementToken/move', {
    params: { managementToken },
    body: { start: `${bookingDate}T12:00` },
  });
}

export async function cancelAsSalon(context: SceneContext): Promise<void> {
  const { appointment } = await createPaidBooking(context, '13:00');
  await context.api.request('POST /api/appointments/:id/cancel', { params: { id: appointment.id }, body: {} });
}

export async function cancelAfterDeadline(context: SceneContext): Promise<void> {
  await context.api.request('PATCH /api/business', { body: { cancelCutoffHours: 120 } });
  await cancelBooking(context, await createPaidBooking(context, '14:00'));
}

export async function payAfterRelease(context: SceneContext): Promise<void> {
  const booking = await createHold(context, '15:00');
  await cancelBooking(context, booking);
  await submitHostedPage(context, String(booking.checkoutUrl), 'pay');
}

export async function failRefund(context: SceneContext): Promise<void> {
  const { api, page, serverUrl } = context;
  const { id } = await api.request('GET /api/business', {});
  await page.request.patch(`${serverUrl}/dev/api/businesses/${id}/provider-behavior`, {
    data: { refundOutcome: 'failed' },
  });
  await cancelAsSalon(context);
}

export async function joinWaitlist(context: SceneContext): Promise<void> {
  const { api, locale } = context;
  await api.request('POST /api/time-blocks', {
    body: { start: `${waitlistDate}T09:00`, end: `${waitlistDate}T18:00` },
  });
  await api.request('POST /api/public/businesses/:slug/waitlist', {
    params: { slug: SLUG },
    body: { ...CLIENT, locale, date: waitlistDate, serviceIds: await listServiceIds(context) },
  });
}

export async function openSlot(context: SceneContext): Promise<void> {
  const { api } = context;
  const { timeBlocks } = await api.request('GET /api/calendar', { query: { from: waitlistDate, to: waitlistDate } });
  await api.request('DELETE /api/time-blocks/:id', { params: { id: String(timeBlocks[0]?.id) } });
  await resetClockAndRunJobs(context);
}

/** Books in the past, because advancing the clock would also run the jobs that other scenes' data has due. */
export async function makeReminderDue(context: SceneContext): Promise<void> {
  const { page, serverUrl } = context;
  const date = parseDateTime(`${today}T12:00`) > new Date() ? today : addDays(today, 1);
  await page.request.put(`${serverUrl}/dev/api/clock`, { data: { now: `${addDays(today, -2)}T12:00` } });
  await createPaidBooking(context, '12:00', date);
  await resetClockAndRunJobs(context);
}

async function resetClockAndRunJobs({ page, serverUrl }: SceneContext): Promise<void> {
  await page.goto(`${serverUrl}/dev`);
  await page.getByRole('button', { name: 'Reset to real time' }).click();
}

async function listServiceIds({ api }: SceneContext): Promise<string[]> {
  const { services } = await api.request('GET /api/public/businesses/:slug', { params: { slug: SLUG } });
  return services.map(({ id }) => id);
}

async function createHold(context: SceneContext, time: string, date = bookingDate): Promise<Booking> {
  return context.api.request('POST /api/public/businesses/:slug/bookings', {
    params: { slug: SLUG },
    body: { ...CLIENT, locale: context.locale, serviceIds: await listServiceIds(context), start: `${date}T${time}` },
  });
}

async function createPaidBooking(context: SceneContext, time: string, date = bookingDate): Promise<Booking> {
  const booking = await createHold(context, time, date);
  await submitHostedPage(context, String(booking.checkoutUrl), 'pay');
  return booking;
}

async function cancelBooking({ api }: SceneContext, { managementToken }: Booking): Promise<void> {
  await api.request('POST /api/public/bookings/:managementToken/cancel', { params: { managementToken }, body: {} });
}
