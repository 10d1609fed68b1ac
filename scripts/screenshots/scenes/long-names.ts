import type { Appointment } from '@salon/api/routes/appointments';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays } from '@salon/domain/local-date';
import { connectPayoutAccount, createSalon, renameFirstStaffMember, submitHostedPage } from '../salon-setup';
import type { Scene, SceneContext } from '../scene';

const OWNER = 'long-names@example.com';
const SLUG = 'haarstudio-van-der-meulen-zoon';
const CLIENT = {
  name: 'Wilhelmina-Alexandra van Voorst tot Voorst-Schimmelpenninck',
  email: 'wilhelmina.vanvoorsttotvoorst.schimmelpenninck@example.com',
  phone: '06 1234 5678',
};
const SERVICE_NAMES = [
  'Keratinebehandeling met wassen, knippen en in model föhnen',
  'Bruidskapselproefbehandeling inclusief hoofdhuidmassage',
];
const date = addDays(toLocalDate(new Date()), 3);

async function createSalonWithBooking(context: SceneContext): Promise<string> {
  const { api, locale } = context;
  await createSalon(context, {
    name: 'Haarstudio & Schoonheidsspecialisten Van der Meulen en Zoon',
    slug: SLUG,
    addressText: 'Burgemeester Jonkheer Quarles van Uffordlaan 128-A, 7321 ZS Apeldoorn',
    published: true,
    loyaltyEnabled: true,
    loyaltyReward: 'Een gratis verzorgingsbehandeling met haarmasker en hoofdhuidmassage naar keuze',
  });
  await connectPayoutAccount(context);
  await renameFirstStaffMember(context, 'Maximiliaan van der Meulen');
  const { id: staffId } = await api.request('POST /api/staff', { body: { name: 'Anne-Marie Oldenbarneveldt' } });
  await api.request('POST /api/staff', { body: { name: 'Mohammed Abdelrahman' } });

  const serviceIds = [];
  for (const name of SERVICE_NAMES) {
    const service = await api.request('POST /api/services', {
      body: { name, durationMin: 75, priceCents: 24950, isFromPrice: true, depositType: 'percent', depositValue: 50 },
    });
    serviceIds.push(service.id);
  }

  const { checkoutUrl } = await api.request('POST /api/public/businesses/:slug/bookings', {
    params: { slug: SLUG },
    body: { ...CLIENT, serviceIds, staffId, locale, start: `${date}T10:00` },
  });
  await submitHostedPage(context, String(checkoutUrl), 'pay');
  return '/';
}

async function getAppointment({ api }: SceneContext): Promise<Appointment | undefined> {
  const { appointments } = await api.request('GET /api/calendar', { query: { from: date, to: date } });
  return appointments[0];
}

async function getAppointmentUrl(context: SceneContext): Promise<string> {
  return `/appointments/${(await getAppointment(context))?.id}`;
}

function getBookingPageUrl({ serverUrl }: SceneContext): string {
  return serverUrl.replace('://', `://${SLUG}.`);
}

function pickService({ page }: SceneContext): Promise<void> {
  return page.getByRole('link', { name: /Keratine/ }).click();
}

async function pickTime(context: SceneContext): Promise<void> {
  await pickService(context);
  await context.page
    .getByRole('link', { name: /^\d\d:\d\d$/ })
    .first()
    .click();
}

// The first scene creates the salon for the others.
const ownerScenes: Scene[] = [
  {
    name: 'long-salon',
    url: createSalonWithBooking,
    interact: ({ page }) => page.getByRole('tab', { name: 'Salon' }).click(),
  },
  ...['services', 'clients', 'payments', 'team', 'booking-page', 'settings'].map((path) => ({
    name: `long-${path}`,
    url: `/${path}`,
  })),
  { name: 'long-services-order', url: '/services/order' },
  { name: 'long-calendar', url: `/calendar?date=${date}` },
  { name: 'long-appointment', url: getAppointmentUrl },
  { name: 'long-move', url: async (context) => `${await getAppointmentUrl(context)}/move` },
  {
    name: 'long-rebook',
    url: getAppointmentUrl,
    interact: ({ page }) => page.getByRole('button', { name: /^4 (weeks|weken)$/ }).click(),
  },
  { name: 'long-client', url: async (context) => `/clients/${(await getAppointment(context))?.clientId}` },
];

export const scenes: Scene[] = [
  ...ownerScenes.map((scene) => ({ ...scene, account: OWNER })),
  {
    name: 'long-client-app',
    account: CLIENT.email,
    url: async ({ api }) => api.request('PATCH /api/me', { body: { role: 'client' } }).then(() => '/my-appointments'),
  },
  {
    name: 'long-client-app-appointment',
    account: CLIENT.email,
    url: '/my-appointments',
    interact: ({ page }) => page.getByRole('button', { name: /\d–\d/ }).click(),
  },
  { name: 'web-long-business', url: getBookingPageUrl },
  { name: 'web-long-pick-time', url: getBookingPageUrl, interact: pickService },
  { name: 'web-long-confirm', url: getBookingPageUrl, interact: pickTime },
];
