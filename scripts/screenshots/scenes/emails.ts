import { expect } from '@playwright/test';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays } from '@salon/domain/local-date';
import { connectPayoutAccount, createSalon, submitHostedPage } from '../salon-setup';
import type { Scene, SceneContext } from '../scene';

const OWNER = 'emails@example.com';
const SLUG = 'kapsalon-mila';
const CLIENT = { name: 'Sanne de Wit', email: 'sanne.de.wit@example.com', phone: '06 1234 5678' };
const date = addDays(toLocalDate(new Date()), 3);

/** Returns the HTML part of the newest matching e-mail in the dev console, as a data URL. */
async function getEmailUrl({ page, serverUrl }: SceneContext, recipient: string, subject: RegExp): Promise<string> {
  const summary = page.locator('summary', { hasText: subject }).filter({ hasText: recipient });
  const frame = page.locator('details', { has: summary }).locator('iframe').first();
  await expect(async () => {
    await page.goto(`${serverUrl}/dev`);
    expect(await frame.count()).toBe(1);
  }).toPass({ timeout: 20_000 });
  return `data:text/html,${encodeURIComponent(String(await frame.getAttribute('srcdoc')))}`;
}

async function createPaidBooking(context: SceneContext): Promise<void> {
  const { api, locale } = context;
  await createSalon(context, { name: 'Kapsalon Mila', slug: SLUG, published: true });
  await connectPayoutAccount(context);
  const service = await api.request('POST /api/services', {
    body: { name: 'Knippen en föhnen', durationMin: 45, priceCents: 4500, depositType: 'percent', depositValue: 20 },
  });
  const booking = await api.request('POST /api/public/businesses/:slug/bookings', {
    params: { slug: SLUG },
    body: { ...CLIENT, locale, serviceIds: [service.id], start: `${date}T10:00` },
  });
  await submitHostedPage(context, String(booking.checkoutUrl), 'pay');
}

async function cancelAppointment({ api }: SceneContext): Promise<void> {
  const { appointments } = await api.request('GET /api/calendar', { query: { from: date, to: date } });
  await api.request('POST /api/appointments/:id/cancel', { params: { id: String(appointments[0]?.id) }, body: {} });
}

async function joinWaitlist({ api, locale }: SceneContext): Promise<void> {
  const { items: services } = await api.request('GET /api/services', {});
  await api.request('POST /api/time-blocks', { body: { start: `${date}T09:00`, end: `${date}T18:00` } });
  await api.request('POST /api/public/businesses/:slug/waitlist', {
    params: { slug: SLUG },
    body: { ...CLIENT, locale, date, serviceIds: services.map(({ id }) => id) },
  });
}

interface EmailScene {
  name: string;
  recipient: string;
  subject: RegExp;
  /** Makes the server send the e-mail, unless an earlier scene already did. */
  triggerEmail?: (context: SceneContext) => Promise<unknown>;
}

const EMAIL_SCENES: EmailScene[] = [
  { name: 'email-sign-in', recipient: OWNER, subject: /\d{6}/ },
  {
    name: 'email-confirmation',
    recipient: CLIENT.email,
    subject: /confirmed|bevestigd/,
    triggerEmail: createPaidBooking,
  },
  { name: 'email-owner', recipient: OWNER, subject: /New booking|Nieuwe boeking/ },
  {
    name: 'email-cancellation',
    recipient: CLIENT.email,
    subject: /cancelled|geannuleerd/,
    triggerEmail: cancelAppointment,
  },
  { name: 'email-waitlist', recipient: CLIENT.email, subject: /waitlist|wachtlijst/, triggerEmail: joinWaitlist },
];

export const scenes: Scene[] = EMAIL_SCENES.map(({ name, recipient, subject, triggerEmail }) => ({
  name,
  account: OWNER,
  async url(context) {
    await triggerEmail?.(context);
    return getEmailUrl(context, recipient, subject);
  },
}));
