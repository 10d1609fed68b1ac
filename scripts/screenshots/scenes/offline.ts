import { DEMO_OWNER, type Scene, type SceneContext } from '../scene';

const REJECTED_BAR_NAME = /failed change|mislukte wijziging/;

async function createClientUrl({ api }: SceneContext): Promise<string> {
  const { id } = await api.request('POST /api/clients', { body: { name: 'Fleur Bakker', notes: 'Kleur 6.1' } });
  return `/clients/${id}`;
}

/** Returns the id of the client. */
async function editNotesOffline({ page }: SceneContext): Promise<string> {
  const clientId = new URL(page.url()).pathname.replace('/clients/', '');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /Kleur 6\.1/ }).click();
  await page.getByRole('textbox').fill('Kleur 7.3 met 6%, 35 minuten');
  await page.getByRole('button', { name: /^(Save|Opslaan)$/ }).click();
  await page.getByRole('textbox').waitFor({ state: 'hidden' });
  return clientId;
}

/** Stubs the rejection, because a real appointment would appear in the other scenes' calendar. */
async function createRejectedDeletion({ page }: SceneContext): Promise<void> {
  const clientUrl = page.url();
  const error = { code: 'appointments_changed', message: 'An appointment is not in cancellableAppointmentIds' };
  await page.route('**/api/clients/*', (route) =>
    route.request().method() === 'DELETE' ? route.fulfill({ status: 409, json: { error } }) : route.fallback(),
  );
  await page.getByRole('button', { name: /^(Delete client|Klant verwijderen)$/ }).click();
  await page.getByRole('button', { name: /^(Delete|Verwijderen)$/ }).click();
  await page.getByRole('button', { name: REJECTED_BAR_NAME }).waitFor();
  await page.goto(clientUrl);
  await page.getByText('Kleur 6.1').waitFor();
}

async function openRejectedWrites({ page }: SceneContext): Promise<void> {
  await page.context().setOffline(false);
  await page.getByRole('button', { name: REJECTED_BAR_NAME }).click();
}

export const scenes: Scene[] = [
  {
    name: 'offline-bar',
    account: DEMO_OWNER,
    url: '/calendar',
    async interact({ page }) {
      await page.getByText('12:00').first().waitFor({ state: 'attached' });
      await page.context().setOffline(true);
    },
  },
  { name: 'offline-bar-unsent', account: DEMO_OWNER, url: createClientUrl, interact: editNotesOffline },
  {
    name: 'offline-pending-write',
    account: DEMO_OWNER,
    url: createClientUrl,
    async interact(context) {
      await editNotesOffline(context);
      await context.page.getByRole('button', { name: /^Offline/ }).click();
    },
  },
  {
    name: 'offline-notes-conflict',
    account: DEMO_OWNER,
    url: createClientUrl,
    async interact(context) {
      const id = await editNotesOffline(context);
      await context.api.request('PATCH /api/clients/:id', {
        params: { id },
        body: { notes: 'Allergisch voor ammoniak' },
      });
      await openRejectedWrites(context);
    },
  },
  {
    name: 'offline-rejected-write',
    account: DEMO_OWNER,
    url: createClientUrl,
    async interact(context) {
      const id = await editNotesOffline(context);
      await context.api.request('DELETE /api/clients/:id', { params: { id }, body: {} });
      await openRejectedWrites(context);
    },
  },
  {
    name: 'offline-rejected-deletion',
    account: DEMO_OWNER,
    url: createClientUrl,
    async interact(context) {
      await createRejectedDeletion(context);
      await openRejectedWrites(context);
    },
  },
  {
    name: 'offline-bar-rejected',
    account: DEMO_OWNER,
    url: createClientUrl,
    async interact(context) {
      await createRejectedDeletion(context);
      await editNotesOffline(context);
    },
  },
];
