import type { Browser } from '@playwright/test';
import { createTestApi } from '@salon/server/test/test-api';
import type { Scene } from './scene';
import type { ServerUrls } from './servers';
import { signIn } from './sign-in';
import type { Variant } from './variant';

// The first navigation waits for Metro to build the bundle.
const NAVIGATION_TIMEOUT_MS = 400_000;
const ACTION_TIMEOUT_MS = 20_000;
const ANIMATION_DURATION_MS = 400;

export async function captureScene(
  browser: Browser,
  { serverUrl, previewUrl }: ServerUrls,
  scene: Scene,
  variant: Variant,
): Promise<void> {
  const { locale, colorScheme, viewport } = variant;
  const session = scene.account ? await signIn(serverUrl, scene.account, locale) : undefined;
  const localStorage = session ? [{ name: 'session', value: JSON.stringify(session) }] : [];

  const page = await browser.newPage({
    baseURL: previewUrl,
    locale,
    colorScheme,
    viewport,
    deviceScaleFactor: 2,
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));

  try {
    const context = { page, api: createTestApi({ url: serverUrl }, session?.accessToken), serverUrl, locale };
    const url = typeof scene.url === 'string' ? scene.url : await scene.url(context);
    await page.goto(url, { waitUntil: 'networkidle', timeout: NAVIGATION_TIMEOUT_MS });
    await page.getByText(/\S/).filter({ visible: true }).first().waitFor();
    await scene.interact?.(context);
    await page
      .getByRole('progressbar', { name: /^(Loading|Laden)$/ })
      .first()
      .waitFor({ state: 'hidden' });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  } finally {
    // After a failure, the screenshot shows where the scene stopped.
    const path = `screenshots/${variant.name}/${scene.name}.png`;
    await page.screenshot({ path, fullPage: scene.isFullPage });
    await page.close();
    console.log(path);
  }
}
