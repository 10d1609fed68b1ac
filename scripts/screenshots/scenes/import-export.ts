import type { Page } from '@playwright/test';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays, getWeekStart } from '@salon/domain/local-date';
import { DEMO_OWNER, type Scene, type SceneContext } from '../scene';

const CLIENT_LINES = [
  'Voornaam;Achternaam;Mobiel;E-mail;Kleurrecept',
  'Anouk;Verbeek;611223301;anouk@example.com;6.1 + 7.0',
  'Bilal;El Amrani;3,16112E+10;;',
  ';;0611223304;;',
];

async function chooseFile(page: Page, name: string, lines: string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose a file|Kies een bestand)$/ }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(lines.join('\n')) });
  await page.getByText(name).waitFor();
}

async function chooseCalendarFile({ page, api }: SceneContext): Promise<void> {
  const { items: clients } = await api.request('GET /api/clients', { query: {} });
  const { items: services } = await api.request('GET /api/services', {});
  const wednesday = addDays(getWeekStart(toLocalDate(new Date())), 72).replaceAll('-', '');
  const events = [
    `SUMMARY:${clients[0]?.name} ${services[0]?.name}\nDTSTART:${wednesday}T100000\nDURATION:PT45M`,
    `SUMMARY:Mevrouw Bos\nDTSTART:${wednesday}T190000\nDURATION:PT1H`,
    `SUMMARY:Lunch\nDTSTART:${wednesday}T130000\nDURATION:PT30M\nRRULE:FREQ=WEEKLY;COUNT=12`,
  ];
  const eventLines = events.map((event) => `BEGIN:VEVENT\n${event}\nEND:VEVENT`);
  await chooseFile(page, 'agenda.ics', ['BEGIN:VCALENDAR', ...eventLines, 'END:VCALENDAR']);
}

const ownerScenes: Scene[] = [
  { name: 'import-export', url: '/import-export' },
  { name: 'import-clients', url: '/import/clients' },
  {
    name: 'import-clients-preview',
    url: '/import/clients',
    interact: ({ page }) => chooseFile(page, 'klanten.csv', CLIENT_LINES),
  },
  {
    name: 'import-clients-result',
    url: '/import/clients',
    async interact({ page }) {
      await chooseFile(page, 'klanten.csv', CLIENT_LINES);
      await page.getByRole('button', { name: /2 (clients|klanten)/ }).click();
      await page.getByText(/added|toegevoegd/).waitFor();
    },
  },
  {
    name: 'import-contacts',
    url: '/import/contacts',
    interact: ({ page }) => page.getByRole('checkbox', { name: 'Chloë' }).click(),
  },
  { name: 'import-calendar', url: '/import/calendar' },
  { name: 'import-calendar-preview', url: '/import/calendar', interact: chooseCalendarFile },
  { name: 'export', url: '/export', interact: ({ page }) => page.getByRole('radio').last().click() },
  {
    name: 'export-calendar-feed',
    url: ({ api }) => api.request('POST /api/calendar-feed', {}).then(() => '/calendar-feed'),
  },
];

export const scenes: Scene[] = ownerScenes.map((scene) => ({ ...scene, account: DEMO_OWNER }));
