import type { Appointment } from '@salon/api/routes/appointments';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays } from '@salon/domain/local-date';
import { DEMO_OWNER, type Scene, type SceneContext } from '../scene';

function createUrlResolver(isMatch: (appointment: Appointment) => boolean): (context: SceneContext) => Promise<string> {
  return async ({ api }) => {
    const today = toLocalDate(new Date());
    const query = { from: addDays(today, -14), to: addDays(today, 28) };
    const { appointments } = await api.request('GET /api/calendar', { query });
    return `/appointments/${appointments.find(isMatch)?.id}`;
  };
}

const getPaidUrl = createUrlResolver(({ status, paidCents }) => status === 'confirmed' && paidCents > 0);
const getCompletedUrl = createUrlResolver(({ status, clientId }) => status === 'completed' && clientId !== null);

function openRebookForm({ page }: SceneContext): Promise<void> {
  return page.getByRole('button', { name: /^4 (weeks|weken)$/ }).click();
}

export const scenes: Scene[] = [
  { name: 'appointment-detail', account: DEMO_OWNER, url: getPaidUrl },
  {
    name: 'appointment-detail-payment',
    account: DEMO_OWNER,
    url: getPaidUrl,
    interact: ({ page }) => page.getByRole('button', { name: /^8 (weeks|weken)$/ }).scrollIntoViewIfNeeded(),
  },
  { name: 'appointment-detail-completed', account: DEMO_OWNER, url: getCompletedUrl },
  {
    name: 'appointment-cancel',
    account: DEMO_OWNER,
    url: getPaidUrl,
    interact: ({ page }) => page.getByRole('button', { name: /^(Cancel|Annuleren)$/ }).click(),
  },
  { name: 'appointment-move', account: DEMO_OWNER, url: async (context) => `${await getPaidUrl(context)}/move` },
  { name: 'appointment-notes', account: DEMO_OWNER, url: async (context) => `${await getPaidUrl(context)}/notes` },
  { name: 'appointment-new-client', account: DEMO_OWNER, url: '/appointments/new' },
  {
    name: 'appointment-new-service',
    account: DEMO_OWNER,
    url: '/appointments/new',
    interact: ({ page }) => page.getByRole('button', { name: /^(Walk-in|Inloop\w*)$/ }).click(),
  },
  { name: 'appointment-new-form', account: DEMO_OWNER, url: getCompletedUrl, interact: openRebookForm },
  {
    name: 'appointment-new-series',
    account: DEMO_OWNER,
    url: getPaidUrl,
    async interact(context) {
      await openRebookForm(context);
      await context.page.getByRole('switch').click();
      await context.page.getByRole('textbox').scrollIntoViewIfNeeded();
    },
  },
];
