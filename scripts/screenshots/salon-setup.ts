import type { Business, NewBusiness } from '@salon/api/routes/business';
import type { SceneContext } from './scene';

const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

/** Makes the scene's account the owner of a business on the free plan that is open every day. */
export async function createSalon(
  { api }: SceneContext,
  details: Pick<NewBusiness, 'name' | 'slug'> & Partial<NewBusiness>,
): Promise<Business> {
  await api.request('PATCH /api/me', { body: { role: 'owner' } });
  return api.request('POST /api/business', {
    body: {
      addressText: 'Oudegracht 12, Utrecht',
      phone: '030 123 4567',
      openingHours: EVERY_WEEKDAY.map((weekday) => ({ weekday, start: '09:00', end: '18:00' })),
      ...details,
    },
  });
}

/** The app asks for this `name` before it adds a second staff member. */
export async function renameFirstStaffMember({ api }: SceneContext, name: string): Promise<void> {
  const { items } = await api.request('GET /api/staff', {});
  await api.request('PATCH /api/staff/:id', { params: { id: String(items[0]?.id) }, body: { name } });
}

/** Presses a button on one of the fake provider's hosted pages. */
export async function submitHostedPage({ page }: SceneContext, url: string, action: string): Promise<void> {
  await page.request.post(url, { form: { action }, failOnStatusCode: true });
}

export async function upgradeToPro(context: SceneContext): Promise<void> {
  const { url } = await context.api.request('POST /api/subscription/upgrade', {});
  await submitHostedPage(context, url, 'subscribe');
  await context.api.request('POST /api/subscription/refresh', {});
}

export async function connectPayoutAccount(context: SceneContext): Promise<void> {
  const { url } = await context.api.request('POST /api/payout-account/connect', {});
  await submitHostedPage(context, url, 'finish');
  await context.api.request('POST /api/payout-account/refresh', {});
}
