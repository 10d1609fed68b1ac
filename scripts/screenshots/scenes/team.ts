import { toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays, getWeekStart } from '@salon/domain/local-date';
import type { Scene, SceneContext } from '../scene';

const account = 'team@example.com';
const today = toLocalDate(new Date());

/** All three staff members work on Thursdays, except on a public holiday. */
async function getOpenThursday({ api }: SceneContext, minWeekCount = 1): Promise<string> {
  const { dateHours } = await api.request('GET /api/business', {});
  const closedDates = dateHours.map(({ date }) => date);
  let thursday = addDays(getWeekStart(today), minWeekCount * 7 + 3);
  while (closedDates.includes(thursday)) thursday = addDays(thursday, 7);
  return thursday;
}

async function getThursdayUrl(context: SceneContext): Promise<string> {
  return `/calendar?date=${await getOpenThursday(context)}`;
}

async function getFullDate({ api }: SceneContext): Promise<string | undefined> {
  const { items } = await api.request('GET /api/waitlist', { query: { from: today, to: addDays(today, 21) } });
  return items[0]?.date;
}

async function getFirstServiceId({ api }: SceneContext): Promise<string | undefined> {
  return (await api.request('GET /api/services', {})).items[0]?.id;
}

/** The series starts after the demo's last visit, and the salon is closed on its third date. */
async function getNewSeriesUrl(context: SceneContext): Promise<string> {
  const firstDate = await getOpenThursday(context, 5);
  await context.api.request('POST /api/date-hours', { body: { date: addDays(firstDate, 56), hours: [] } });
  return `/appointments/new?start=${firstDate}T11:00&serviceIds=${await getFirstServiceId(context)}`;
}

async function fillSeriesForm({ page }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: /Amber/ }).click();
  await page.getByRole('radio', { name: 'Noor' }).click();
  await page.getByRole('switch').click();
}

function getBookingPageUrl({ serverUrl }: SceneContext): string {
  return serverUrl.replace('://', '://team.');
}

async function getPickTimeUrl(context: SceneContext, date: string | undefined): Promise<string> {
  return `${getBookingPageUrl(context)}/time?serviceIds=${await getFirstServiceId(context)}&date=${date}`;
}

export const scenes: Scene[] = [
  { name: 'team-calendar-day', account, url: getThursdayUrl },
  { name: 'team-calendar-full-day', account, url: async (context) => `/calendar?date=${await getFullDate(context)}` },
  {
    name: 'team-calendar-week',
    account,
    url: getThursdayUrl,
    async interact({ page }) {
      await page.getByRole('radio', { name: 'Week' }).click();
      await page.getByRole('radio', { name: 'Noor' }).click();
    },
  },
  { name: 'team-waitlist', account, url: async (context) => `/day-waitlist/${await getFullDate(context)}` },
  { name: 'team-new-series', account, url: getNewSeriesUrl, interact: fillSeriesForm },
  {
    name: 'team-skipped-dates',
    account,
    url: getNewSeriesUrl,
    async interact(context) {
      await fillSeriesForm(context);
      await context.page.getByRole('button', { name: /^(Save|Opslaan)$/ }).click();
      await context.page.getByText(/^(Skipped|Overgeslagen)/).waitFor();
    },
  },
  { name: 'team-members', account, url: '/team' },
  { name: 'web-team-business', url: getBookingPageUrl },
  {
    name: 'web-team-pick-time',
    account,
    url: async (context) => getPickTimeUrl(context, await getOpenThursday(context)),
  },
  { name: 'web-team-full-day', account, url: async (context) => getPickTimeUrl(context, await getFullDate(context)) },
];
