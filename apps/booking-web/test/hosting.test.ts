import { expect } from '@playwright/test';
import { createTestBooking, createTestBusiness, createUniqueSlug } from '@salon/server/test/factories';
import { fillConfirmForm, followLink, getMainHeading, openPage } from './support/client-actions';
import { test } from './support/fixtures';

test('serves the home page on the base host', async ({ page, server }) => {
  await openPage(page, server.url);

  await expect(getMainHeading(page)).toHaveText('You cut. Your calendar fills itself.');
});

const missingPages = {
  'an unknown slug': (server) => server.url.replace('://', '://unknown.'),
  'an unpublished salon': async (server) => (await createTestBusiness(server, { published: false })).bookingPageUrl,
  'an unknown path': (server) => `${server.url}/unknown`,
  'an unknown token': (server) => `${server.url}/appointment/unknown`,
  'Pick Time on the base host': (server) => `${server.url}/time`,
};

for (const [description, getUrl] of Object.entries(missingPages)) {
  test(`answers 404 with a page for ${description}`, async ({ page, server }) => {
    const response = await openPage(page, await getUrl(server));

    expect(response.status()).toBe(404);
    await expect(getMainHeading(page)).toHaveText('Page not found');
  });
}

test("leads from an unknown path on a subdomain to the salon's page", async ({ page, server }) => {
  await openPage(page, `${(await createTestBusiness(server)).bookingPageUrl}/unknown`);

  await followLink(page, 'Go to the home page');

  await expect(getMainHeading(page)).toHaveText('Knip Studio');
});

test('redirects a former slug with 302, keeping the path and query', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  const { bookingPageUrl } = await business.api.request('PATCH /api/business', { body: { slug: createUniqueSlug() } });
  const path = `/time?serviceIds=${business.service.id}`;
  const redirect = page.waitForResponse(business.bookingPageUrl + path);

  await page.goto(business.bookingPageUrl + path);

  expect((await redirect).status()).toBe(302);
  await expect(page).toHaveURL(bookingPageUrl + path);
});

test("keeps markup in a salon's text as text", async ({ page, server }) => {
  const name = `"></title></script><script>throw 1</script> <!-- $& 100% föhn € 💇`;
  const business = await createTestBusiness(server, { name, description: name });

  await openPage(page, business.bookingPageUrl);

  await expect(getMainHeading(page)).toHaveText(name);
  await expect(page).toHaveTitle(`${name} · Book an appointment`);
  await expect(page.locator('meta[property="og:description"]')).toHaveAttribute('content', name);
});

test('ignores tracking, repeated and malformed query parameters', async ({ page, server }) => {
  const business = await createTestBusiness(server);

  await openPage(
    page,
    `${business.bookingPageUrl}/time?fbclid=a+b%&date=1&date=2&staffId=3&serviceIds=${business.service.id}`,
  );

  await expect(page.getByRole('link', { name: 'Tuesday 1 June, selected' })).toBeVisible();
});

test("renders concurrent requests without mixing up their clients' tokens", async ({ page, server }) => {
  const business = await createTestBusiness(server);
  const starts = ['10', '11', '12', '13', '14', '15'].map((hour) => `2027-06-08T${hour}:00`);
  const bookings = await Promise.all(starts.map((start) => createTestBooking(business, { start })));
  const tokens = bookings.map(({ managementToken }) => managementToken);

  const documents = await Promise.all(
    bookings.map(async ({ managementUrl }) => (await page.request.get(managementUrl)).text()),
  );

  const tokensByDocument = documents.map((document) => tokens.filter((token) => document.includes(token)));
  expect(tokensByDocument).toEqual(tokens.map((token) => [token]));
});

test('shows the content once when the app renders before React has moved the streamed copy', async ({
  page,
  server,
}) => {
  const { managementUrl } = await createTestBooking(await createTestBusiness(server));
  // `$RV` is React's inline function that moves the copy.
  await page.addInitScript(() => Object.defineProperty(window, '$RV', { value: () => {} }));

  await page.goto(managementUrl);
  await page.locator('#root main').waitFor();

  await expect(getMainHeading(page)).toHaveCount(1);
});

test('compresses the HTML', async ({ page, server }) => {
  const response = await page.goto(server.url);

  expect(await response.headerValue('content-encoding')).toBe('br');
});

test('serves the script precompressed and immutable', async ({ page, server }) => {
  const scriptResponse = page.waitForResponse(/entry-\w+\.js$/);

  await page.goto(server.url);

  expect(await (await scriptResponse).allHeaders()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('refuses a byte range beyond the end of an asset', async ({ page, server }) => {
  const response = await page.request.get(`${server.url}/icons/icon.png`, { headers: { range: 'bytes=99999999-' } });

  expect(response.status()).toBe(400);
});

test('switches the language without losing typed text', async ({ page, server }) => {
  await fillConfirmForm(page, await createTestBusiness(server));

  await followLink(page, 'Nederlands');

  await expect(page.getByRole('button', { name: 'Boeken met betalingsverplichting' })).toBeVisible();
  await expect(page.getByLabel('Je naam')).toHaveValue('Fleur Bakker');
});

test('keeps the chosen language after a reload', async ({ page, server }) => {
  await openPage(page, server.url);
  await followLink(page, 'Nederlands');

  await page.reload();

  await expect(page.locator('html')).toHaveAttribute('lang', 'nl');
});

test.describe('in a German browser', () => {
  test.use({ locale: 'de-DE' });

  test('falls back to Dutch', async ({ page, server }) => {
    await openPage(page, (await createTestBusiness(server)).bookingPageUrl);

    await expect(page.getByRole('heading', { name: 'Kies een behandeling' })).toBeVisible();
  });
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('has a title and link-preview tags', async ({ page, server }) => {
    const business = await createTestBusiness(server);

    await page.goto(business.bookingPageUrl);

    await expect(page).toHaveTitle('Knip Studio · Book an appointment');
    await expect(page.locator('head meta[property="og:title"]')).toHaveAttribute('content', 'Knip Studio');
    const imageUrl = await page.locator('head meta[property="og:image"]').getAttribute('content');
    await expect(await page.request.get(imageUrl)).toBeOK();
  });

  test('follows the links for a service, a day and a time', async ({ page, server }) => {
    await page.goto((await createTestBusiness(server)).bookingPageUrl);

    await followLink(page, "Men's cut");
    await followLink(page, 'Thursday 3 June');
    await followLink(page, '14:00');

    await expect(page.getByRole('main')).toContainText(/Confirm your booking.*Thursday 3 June\s*14:00/);
  });

  test('keeps the chosen language on the next page', async ({ page, server }) => {
    await page.goto((await createTestBusiness(server)).bookingPageUrl);

    await followLink(page, 'Nederlands');
    await followLink(page, "Men's cut");

    await expect(getMainHeading(page)).toHaveText('Kies een tijd');
  });

  test('uses the dark theme', async ({ page, server }) => {
    await page.emulateMedia({ colorScheme: 'dark' });

    await page.goto((await createTestBusiness(server)).bookingPageUrl);

    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(20, 19, 18)');
    await expect(page.getByText("Men's cut")).toHaveCSS('color', 'rgb(245, 242, 238)');
  });
});
