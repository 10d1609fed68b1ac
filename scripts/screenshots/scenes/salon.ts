import { toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays } from '@salon/domain/local-date';
import { renameFirstStaffMember } from '../salon-setup';
import { DEMO_OWNER, type Scene, type SceneContext } from '../scene';

const NEW_OWNER = 'new-owner@example.com';

const OWNER_PATHS = [
  'booking-page',
  'booking-page/preview',
  'business-details',
  'opening-hours',
  'date-hours/new',
  'booking-rules',
  'loyalty',
  'payments',
  'subscription',
  'team',
  'team/new',
];

async function selectOwnerRole({ page }: SceneContext): Promise<void> {
  await page.getByRole('button').first().click();
  await page.getByRole('textbox').first().fill('Knip Studio');
  await page.getByText(/knip-studio\./).waitFor();
}

/** Creates an unpublished business on the free plan, whose service is not bookable online. */
async function createNewBusiness({ api, page }: SceneContext): Promise<void> {
  await page.getByRole('textbox').nth(0).fill('Knip Studio');
  await page.getByRole('textbox').nth(2).fill('Oudegracht 12, Utrecht');
  await page.getByRole('textbox').nth(3).fill('030 123 4567');
  await page.getByRole('button', { name: /^(Save|Opslaan)$/ }).click();
  await page.waitForURL(/\/services/);
  await api.request('POST /api/services', {
    body: { name: 'Knippen', durationMin: 30, priceCents: 2500, depositType: 'percent', depositValue: 20 },
  });
  await page.getByText('Knippen').waitFor();
}

async function createStaffMember(context: SceneContext): Promise<string> {
  const { api } = context;
  await renameFirstStaffMember(context, 'Fleur');
  const { id } = await api.request('POST /api/staff', { body: { name: 'Noor' } });
  await api.request('POST /api/time-blocks', {
    body: { staffId: id, start: `${getFutureDate(14)}T00:00`, end: `${getFutureDate(21)}T00:00`, reason: 'Vakantie' },
  });
  return `/team/${id}`;
}

async function createArchivedStaffMember({ api }: SceneContext): Promise<string> {
  const { id } = await api.request('POST /api/staff', { body: { name: 'Daan' } });
  const serviceIds = (await api.request('GET /api/services', {})).items.map((service) => service.id);
  await api.request('POST /api/appointments', {
    body: { staffId: id, serviceIds, start: `${getFutureDate(3)}T10:00` },
  });
  await api.request('DELETE /api/staff/:id', { params: { id } });
  return `/team/${id}`;
}

function getFutureDate(dayCount: number): string {
  return addDays(toLocalDate(new Date()), dayCount);
}

export const scenes: Scene[] = [
  { name: 'salon', account: DEMO_OWNER, url: '/salon' },
  ...OWNER_PATHS.map((path) => ({ name: `salon-${path.replace('/', '-')}`, account: DEMO_OWNER, url: `/${path}` })),
  {
    name: 'salon-date-hours',
    account: DEMO_OWNER,
    url: '/date-hours',
    interact: ({ page }) => page.getByRole('switch').first().waitFor(),
  },
  // Each of these scenes continues with the data of the previous one.
  { name: 'salon-new-onboarding', account: NEW_OWNER, url: '/', interact: selectOwnerRole },
  { name: 'salon-new-services', account: NEW_OWNER, url: '/', interact: createNewBusiness },
  { name: 'salon-new-booking-page', account: NEW_OWNER, url: '/booking-page' },
  { name: 'salon-new-payments', account: NEW_OWNER, url: '/payments' },
  { name: 'salon-new-subscription', account: NEW_OWNER, url: '/subscription' },
  { name: 'salon-new-staff-member', account: NEW_OWNER, url: createStaffMember },
  { name: 'salon-new-archived-member', account: NEW_OWNER, url: createArchivedStaffMember },
  { name: 'salon-new-team', account: NEW_OWNER, url: '/team' },
];
