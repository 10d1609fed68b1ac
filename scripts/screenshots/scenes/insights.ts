import { DEMO_OWNER, type Scene, type SceneContext } from '../scene';

async function openPreviousMonth({ page }: SceneContext): Promise<void> {
  await page.getByRole('radio').last().click();
  await page.getByRole('button', { name: /^(Previous period|Vorige periode)$/ }).click();
}

export const scenes: Scene[] = [
  { name: 'insights-week', account: DEMO_OWNER, url: '/insights' },
  { name: 'insights-month', account: DEMO_OWNER, url: '/insights', interact: openPreviousMonth },
  {
    name: 'insights-services-and-clients',
    account: DEMO_OWNER,
    url: '/insights',
    async interact(context) {
      await openPreviousMonth(context);
      await context.page.getByRole('heading', { name: /^Top/ }).scrollIntoViewIfNeeded();
    },
  },
];
