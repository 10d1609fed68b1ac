import { toEpochMs, toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays } from '@salon/domain/local-date';
import { DEMO_OWNER, type Scene, type SceneContext } from '../scene';

const today = toLocalDate(new Date());

/** Puts the now line in view, whatever the real time. */
async function openAtMidday({ page }: SceneContext): Promise<string> {
  await page.clock.setSystemTime(toEpochMs(today, '11:20'));
  return '/calendar';
}

export const scenes: Scene[] = [
  { name: 'calendar-day', account: DEMO_OWNER, url: openAtMidday },
  {
    name: 'calendar-week',
    account: DEMO_OWNER,
    url: openAtMidday,
    interact: ({ page }) => page.getByRole('radio', { name: 'Week' }).click(),
  },
  {
    name: 'calendar-time-block',
    account: DEMO_OWNER,
    url: `/time-blocks/new?start=${addDays(today, 7)}T10:00`,
  },
];
