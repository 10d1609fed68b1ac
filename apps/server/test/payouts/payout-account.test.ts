import { expect, test, vi } from 'vitest';
import { runDueJobs } from '../../dev/run-due-jobs';
import { createTestBusiness, getPublicBusiness } from '../support/factories';
import {
  connectPayouts,
  createDepositBusiness,
  setProviderBehavior,
  submitHostedPage,
} from '../support/payment-factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

function getPayoutAccount(business) {
  return business.api.request('GET /api/payout-account', {});
}

function refreshPayoutAccount(business) {
  return business.api.request('POST /api/payout-account/refresh', {});
}

async function startOnboarding(business) {
  return (await business.api.request('POST /api/payout-account/connect', {})).url;
}

async function isServiceBookable(business) {
  const { services } = await getPublicBusiness(business);
  return services[0].bookableOnline;
}

async function createBusinessWithUnreportedDisconnection() {
  const business = await createDepositBusiness(server);
  await setProviderBehavior(server, business, { isWithholdingEvents: true });
  await submitHostedPage((await getPayoutAccount(business)).dashboardUrl, 'disconnect');
  return business;
}

test('acceptance check 6: a service with a deposit is not bookable online until payouts are connected', async () => {
  const business = await createTestBusiness(server, { service: { depositType: 'fixed', depositValue: 500 } });
  expect(await isServiceBookable(business)).toBe(false);

  await connectPayouts(business);

  expect(await isServiceBookable(business)).toBe(true);
});

test.each([
  { action: 'abandon', expectedStatus: 'incomplete' },
  { action: 'review', expectedStatus: 'in_review' },
  { action: 'finish', expectedStatus: 'ready' },
])('has status $expectedStatus after the onboarding action $action', async ({ action, expectedStatus }) => {
  const business = await createTestBusiness(server);

  await submitHostedPage(await startOnboarding(business), action);

  expect((await getPayoutAccount(business)).status).toBe(expectedStatus);
});

test('continues with one account after two taps on connect', async () => {
  const business = await createTestBusiness(server);

  const [firstUrl, secondUrl] = await Promise.all([startOnboarding(business), startOnboarding(business)]);

  expect(secondUrl).toBe(firstUrl);
});

test("ends the onboarding on a page in the owner's language that links to the app", async () => {
  const business = await createTestBusiness(server);
  await business.api.request('PATCH /api/me', { body: { locale: 'en' } });

  const { body } = await server.app.inject(await submitHostedPage(await startOnboarding(business), 'finish'));

  expect(body).toContain('href="kappersagenda://payments">Back to');
});

test.each([
  { trigger: 'a refresh', readStatus: refreshPayoutAccount },
  { trigger: 'the scheduled job', readStatus: () => runDueJobs(server) },
])('finds a finished onboarding without its webhook through $trigger', async ({ readStatus }) => {
  const business = await createTestBusiness(server);
  await setProviderBehavior(server, business, { isWithholdingEvents: true });
  await connectPayouts(business);

  await readStatus(business);

  expect((await getPayoutAccount(business)).status).toBe('ready');
});

test('ignores a stale response that arrives after a newer status', async () => {
  const business = await createTestBusiness(server);
  const onboardingUrl = await startOnboarding(business);
  vi.spyOn(server.paymentProvider, 'getPayoutAccountStatus').mockImplementationOnce(async () => {
    await submitHostedPage(onboardingUrl, 'finish');
    return 'incomplete';
  });

  expect((await refreshPayoutAccount(business)).status).toBe('ready');
});

test('stops taking deposits when the provider restricts the account', async () => {
  const business = await createDepositBusiness(server);

  await submitHostedPage((await getPayoutAccount(business)).dashboardUrl, 'restrict');

  expect(await isServiceBookable(business)).toBe(false);
});

test('unlinks a disconnected account', async () => {
  const business = await createDepositBusiness(server);

  await submitHostedPage((await getPayoutAccount(business)).dashboardUrl, 'disconnect');

  expect(await getPayoutAccount(business)).toEqual({ status: 'not_connected', dashboardUrl: null });
});

test('stops taking deposits for a disconnected account without its webhook', async () => {
  const business = await createBusinessWithUnreportedDisconnection();

  await runDueJobs(server);

  expect(await isServiceBookable(business)).toBe(false);
});

test('replaces a disconnected account when the owner connects again', async () => {
  const business = await createBusinessWithUnreportedDisconnection();
  const { dashboardUrl: previousDashboardUrl } = await getPayoutAccount(business);

  await startOnboarding(business);

  expect((await getPayoutAccount(business)).dashboardUrl).not.toBe(previousDashboardUrl);
});

test('takes deposits again when an inaccessible account becomes accessible', async () => {
  const business = await createDepositBusiness(server);
  vi.spyOn(server.paymentProvider, 'getPayoutAccountStatus').mockResolvedValueOnce('disconnected');
  await refreshPayoutAccount(business);

  expect((await refreshPayoutAccount(business)).status).toBe('ready');
});
