import { DEMO_OWNER, type Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'services', account: DEMO_OWNER, url: '/services' },
  {
    name: 'services-form-errors',
    account: DEMO_OWNER,
    url: '/services/new',
    interact: ({ page }) => page.getByRole('button', { name: /^(Save|Opslaan)$/ }).click(),
  },
];
