import { readSignInCode } from '@salon/server/test/test-api';
import { DEMO_OWNER, type Scene, type SceneContext } from '../scene';

function getDeletionUrl({ serverUrl }: SceneContext): string {
  return `${serverUrl}/delete-account`;
}

async function enterCode({ page, serverUrl }: SceneContext): Promise<void> {
  await page.getByLabel('E-mail').fill(DEMO_OWNER);
  await page.keyboard.press('Enter');
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(await readSignInCode({ url: serverUrl }, DEMO_OWNER));
}

export const scenes: Scene[] = [
  { name: 'web-privacy', url: ({ serverUrl }) => `${serverUrl}/privacy` },
  { name: 'web-delete-account', url: getDeletionUrl, interact: enterCode },
  {
    name: 'web-delete-account-confirm',
    url: getDeletionUrl,
    async interact(context) {
      await enterCode(context);
      await context.page.keyboard.press('Enter');
      await context.page.getByLabel('Code').waitFor({ state: 'detached' });
    },
  },
];
