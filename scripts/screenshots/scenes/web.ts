// A name that starts with `web-` makes the script build the booking page first.
import type { Page } from '@playwright/test';
import type { Scene, SceneContext } from '../scene';

function getDemoUrl({ serverUrl }: SceneContext): string {
  return serverUrl.replace('://', '://demo.');
}

function pickService(page: Page): Promise<void> {
  return page
    .getByRole('link', { name: /deposit|aanbetaling/ })
    .first()
    .click();
}

async function pickTime(page: Page): Promise<void> {
  await pickService(page);
  await page.getByRole('link', { name: /Next week|Volgende week/ }).click();
  await page
    .getByRole('link', { name: /^\d\d:\d\d$/ })
    .first()
    .click();
  await page.getByLabel(/Your name|Je naam/).fill('Fleur Bakker');
  await page.getByLabel(/Phone number|Telefoonnummer/).fill('06 8765 4321');
  await page.getByLabel('E-mail').fill('fleur@example.com');
}

async function bookAppointment(page: Page, checkoutButtonName: string): Promise<void> {
  await pickTime(page);
  await page.getByRole('button', { name: /Book and pay|Boeken en betalen/ }).click();
  await page.getByRole('button', { name: checkoutButtonName }).click();
  await page.waitForURL(/appointment/, { waitUntil: 'networkidle' });
}

export const scenes: Scene[] = [
  { name: 'web-home', url: ({ serverUrl }) => serverUrl },
  { name: 'web-not-found', url: ({ serverUrl }) => `${serverUrl}/unknown` },
  { name: 'web-business', url: getDemoUrl },
  { name: 'web-pick-time', url: getDemoUrl, interact: ({ page }) => pickService(page) },
  { name: 'web-confirm', url: getDemoUrl, interact: ({ page }) => pickTime(page) },
  { name: 'web-hold', url: getDemoUrl, interact: ({ page }) => bookAppointment(page, 'Go back') },
  { name: 'web-booked', url: getDemoUrl, interact: ({ page }) => bookAppointment(page, 'Pay now') },
  {
    name: 'web-move',
    url: getDemoUrl,
    async interact({ page }) {
      await bookAppointment(page, 'Pay now');
      await page.getByRole('link', { name: /Move appointment|Afspraak verzetten/ }).click();
      await page.getByRole('button', { name: /Next week|Volgende week/ }).click();
      await page
        .getByRole('button', { name: /^\d\d:\d\d$/, disabled: false })
        .first()
        .click();
    },
  },
  {
    name: 'web-rebook',
    url: getDemoUrl,
    async interact({ page }) {
      await bookAppointment(page, 'Pay now');
      await page.getByRole('link', { name: /Rebook|Opnieuw boeken/ }).click();
      await page.waitForURL(/time\?serviceIds=[\w-]+$/);
      await page
        .getByRole('link', { name: /^\d\d:\d\d$/ })
        .first()
        .click();
    },
  },
];
