import { DEMO_OWNER, type Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'services', account: DEMO_OWNER, url: '/services' },
  { name: 'services-order', account: DEMO_OWNER, url: '/services/order' },
  {
    name: 'services-form-options',
    account: DEMO_OWNER,
    url: '/services/new',
    async interact({ page }) {
      await page.getByRole('button', { name: /More options|Meer opties/ }).click();
      await page
        .getByRole('button', { name: /: (Processing time|Inwerktijd)$/ })
        .last()
        .click();
    },
  },
  {
    name: 'services-form-errors',
    account: DEMO_OWNER,
    url: '/services/new',
    interact: ({ page }) => page.getByRole('button', { name: /^(Save|Opslaan)$/ }).click(),
  },
];
