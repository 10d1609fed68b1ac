import { createSalon, submitHostedPage, upgradeToPro } from '../salon-setup';
import type { Scene, SceneContext } from '../scene';

const account = 'plan@example.com';
const SERVICE_NAMES = ['Knippen', 'Fade', 'Baard trimmen', 'Scheren', 'Contouren'];

async function reachServiceLimit(context: SceneContext): Promise<string> {
  await createSalon(context, { name: 'Barbier Sam', slug: 'barbier-sam', published: true });
  for (const name of SERVICE_NAMES) {
    await context.api.request('POST /api/services', { body: { name, durationMin: 30, priceCents: 2500 } });
  }
  return '/';
}

async function openNewService({ page }: SceneContext): Promise<void> {
  await page.getByRole('tab', { name: 'Salon' }).click();
  await page.getByRole('button', { name: /^(Services|Behandelingen)/ }).click();
  await page.getByRole('button', { name: /^(New service|Nieuwe behandeling)$/ }).click();
}

async function failRenewal(context: SceneContext): Promise<string> {
  await upgradeToPro(context);
  const { url } = await context.api.request('POST /api/subscription/manage', {});
  await submitHostedPage(context, url, 'fail-renewal');
  await context.api.request('POST /api/subscription/refresh', {});
  return '/calendar';
}

// Each of these scenes continues with the data of the previous one.
export const scenes: Scene[] = [
  { name: 'plan-service-limit', account, url: reachServiceLimit, interact: openNewService },
  { name: 'plan-banner', account, url: failRenewal },
  { name: 'plan-past-due', account, url: '/subscription' },
];
