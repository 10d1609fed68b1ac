import { expect, test } from 'vitest';
import { countOutcomes } from '../support/count-outcomes';
import { createTestBusiness, createUniqueSlug, signInUser } from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

function changeSlug({ api }, slug) {
  return api.request('PATCH /api/business', { body: { slug } });
}

async function isSlugAvailable({ api }, slug) {
  return (await api.request('GET /api/slugs/:slug', { params: { slug } })).available;
}

function getRedirect({ guestApi }, slug) {
  return guestApi.request('GET /api/public/slug-redirects/:slug', { params: { slug } });
}

test('uses the trimmed, lower-case slug as the subdomain', async () => {
  const business = await createTestBusiness(server, { slug: ' Knip-Studio ' });

  expect(new URL(business.bookingPageUrl).hostname).toBe('knip-studio.localhost');
});

test('refuses a reserved slug', async () => {
  await expect(createTestBusiness(server, { slug: 'Admin' })).rejects.toHaveProperty('fields.slug');
});

test("refuses another business's slug", async () => {
  const { slug } = await createTestBusiness(server);

  await expect(createTestBusiness(server, { slug })).rejects.toMatchObject({ code: 'slug_taken' });
});

test('reports a slug in use as available only to its owner', async () => {
  const business = await createTestBusiness(server);

  expect(await isSlugAvailable(business, business.slug)).toBe(true);
  expect(await isSlugAvailable(await signInUser(server), business.slug)).toBe(false);
});

test('gives a slug to one of three businesses that claim it at once', async () => {
  const businesses = await Promise.all([1, 2, 3].map(() => createTestBusiness(server)));
  const slug = createUniqueSlug();

  const outcomes = await countOutcomes(businesses.map((business) => changeSlug(business, slug)));

  expect(outcomes).toEqual({ succeeded: 1, slug_taken: 2 });
});

test('frees the previous slug at once', async () => {
  const business = await createTestBusiness(server);

  await changeSlug(business, createUniqueSlug());

  expect(await isSlugAvailable(await signInUser(server), business.slug)).toBe(true);
});

test('redirects from the previous slug', async () => {
  const business = await createTestBusiness(server);

  const { slug } = await changeSlug(business, createUniqueSlug());

  expect(await getRedirect(business, business.slug)).toEqual({ slug });
});

test('ends the redirect when another business claims the previous slug', async () => {
  const business = await createTestBusiness(server);
  await changeSlug(business, createUniqueSlug());

  await createTestBusiness(server, { slug: business.slug });

  await expect(getRedirect(business, business.slug)).rejects.toMatchObject({ code: 'not_found' });
});

test('lets a business return to its previous slug', async () => {
  const business = await createTestBusiness(server);
  await changeSlug(business, createUniqueSlug());

  await expect(changeSlug(business, business.slug)).resolves.toMatchObject({ slug: business.slug });
});
