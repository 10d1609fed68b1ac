import type { Locator, Page } from '@playwright/test';

export function getSlotLinks(page: Page) {
  return page.getByRole('link', { name: /^\d\d:\d\d$/ });
}

export function getMainHeading(page: Page) {
  return page.getByRole('heading', { level: 1 });
}

export function followLink(page: Page, name: string | RegExp) {
  return page.getByRole('link', { name }).click();
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

/** Sends touch events through the DevTools protocol, because Playwright's touchscreen can only tap. */
export async function swipeHorizontally(target: Locator, distance: number) {
  const { x, y, height } = await target.boundingBox();
  const session = await target.page().context().newCDPSession(target.page());
  const getTouchPoints = (progress) => [{ x: x + distance * progress, y: y + height / 2 }];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(progress) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Opens `url` and waits for hydration, before which only links work. */
export async function openPage(page: Page, url: string) {
  const response = await page.goto(url);
  await waitForHydration(page);
  return response;
}

export async function waitForHydration(page: Page) {
  await page.waitForLoadState();
  await page.waitForFunction(() =>
    Object.keys(document.querySelector('main')).some((key) => key.startsWith('__reactProps')),
  );
}

export function openPickTime(page: Page, business, date = '2027-06-08') {
  return openPage(page, `${business.bookingPageUrl}/time?serviceIds=${business.service.id}&date=${date}`);
}

export async function fillContactDetails(page: Page) {
  await page.getByLabel('Your name').fill('Fleur Bakker');
  await page.getByLabel('Phone number').fill('06 1234 5678');
  await page.getByLabel('E-mail address').fill('fleur@example.com');
}

/** Picks Tuesday 8 June 10:00 and fills in Confirm, without submitting it. */
export async function fillConfirmForm(page: Page, business) {
  await openPickTime(page, business);
  await followLink(page, '10:00');
  await fillContactDetails(page);
}

/** Follows "Rebook" from the management link to Pick Time. */
export async function startRebooking(page: Page, { managementUrl }) {
  await openPage(page, managementUrl);
  await followLink(page, 'Rebook');
  await page.waitForURL(/\/time\?/);
  await waitForHydration(page);
}
