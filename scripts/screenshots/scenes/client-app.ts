import type { Page } from '@playwright/test';
import type { Scene } from '../scene';

const account = 'klant@example.com';

function pickService(page: Page): Promise<void> {
  return page
    .getByRole('link', { name: /deposit|aanbetaling/ })
    .first()
    .click();
}

export const scenes: Scene[] = [
  { name: 'client-app-appointments', account, url: '/my-appointments' },
  {
    name: 'client-app-cancel',
    account,
    url: '/my-appointments',
    async interact({ page }) {
      await page
        .getByRole('button', { name: /^Cancel | annuleren$/ })
        .last()
        .click();
    },
  },
  {
    name: 'client-app-past-appointments',
    account,
    url: '/my-appointments',
    interact: ({ page }) =>
      page.getByText(/Past appointments|Eerdere afspraken/).evaluate((heading) => heading.scrollIntoView()),
  },
  {
    name: 'client-app-no-appointments',
    account: 'new-client@example.com',
    async url({ api }) {
      await api.request('PATCH /api/me', { body: { role: 'client' } });
      return '/';
    },
  },
  {
    name: 'client-app-appointment',
    account,
    url: '/my-appointments',
    interact: ({ page }) => page.getByRole('button', { name: /\d–\d/ }).click(),
  },
  { name: 'client-app-find-business', account, url: '/find-business' },
  { name: 'client-app-business', url: '/businesses/demo' },
  { name: 'client-app-pick-time', account, url: '/businesses/demo', interact: ({ page }) => pickService(page) },
  {
    name: 'client-app-confirm',
    account,
    url: '/businesses/demo',
    async interact({ page }) {
      await pickService(page);
      await page
        .getByRole('link', { name: /^\d\d:\d\d$/ })
        .first()
        .click();
    },
  },
  { name: 'client-app-settings', account, url: '/account' },
  { name: 'client-app-profile', account, url: '/profile' },
  { name: 'client-app-delete-account', account, url: '/delete-account' },
  { name: 'client-app-not-found', url: '/unknown' },
];
