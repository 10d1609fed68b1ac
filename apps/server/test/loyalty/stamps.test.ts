import { randomUUID } from 'node:crypto';
import { isRewardReady } from '@salon/domain/loyalty';
import { expect, test } from 'vitest';
import { applyAction, createCompletedAppointment, createPastAppointment } from '../support/appointment-actions';
import { countOutcomes } from '../support/count-outcomes';
import { createTestBusiness, createTestClient, getClient } from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

/** Creates a client of a business that gives a reward for 5 stamps. */
async function createStampCard({ stampCount, loyaltyEnabled = true }) {
  const business = await createTestBusiness(server, { loyaltyEnabled, loyaltyVisitsNeeded: 5 });
  const { id: clientId } = await createTestClient(business, { stampCount });
  return { business, clientId };
}

function redeemReward(business, clientId, body = {}) {
  return business.api.request('POST /api/clients/:id/redeem', { params: { id: clientId }, body });
}

test('acceptance check 11: the fifth stamp makes the reward ready, and redeeming sets the stamps to 0', async () => {
  const { business, clientId } = await createStampCard({ stampCount: 4 });

  await createCompletedAppointment(business, { clientId });

  expect(isRewardReady(await getClient(business, clientId), business)).toBe(true);
  expect(await redeemReward(business, clientId)).toMatchObject({ stampCount: 0, visitCount: 1 });
});

test('counts two simultaneous completions once', async () => {
  const { business, clientId } = await createStampCard({ stampCount: 0 });
  const appointment = await createPastAppointment(business, { clientId });

  const outcomes = await countOutcomes([1, 2].map(() => applyAction(business, 'complete', appointment)));

  expect(outcomes).toEqual({ succeeded: 1, invalid_transition: 1 });
  expect(await getClient(business, clientId)).toMatchObject({ visitCount: 1, stampCount: 1 });
});

test.each([true, false])(
  'undoes exactly what a completion granted while loyaltyEnabled was %s',
  async (loyaltyEnabled) => {
    const { business, clientId } = await createStampCard({ stampCount: 2, loyaltyEnabled });
    const appointment = await createCompletedAppointment(business, { clientId });
    await business.api.request('PATCH /api/business', { body: { loyaltyEnabled: !loyaltyEnabled } });

    await applyAction(business, 'reopen', appointment);

    expect(await getClient(business, clientId)).toMatchObject({ visitCount: 0, stampCount: 2, lastVisitAt: null });
  },
);

test('keeps stampCount at 0 when the undone stamp was already redeemed', async () => {
  const { business, clientId } = await createStampCard({ stampCount: 4 });
  const appointment = await createCompletedAppointment(business, { clientId });
  await redeemReward(business, clientId);

  await applyAction(business, 'reopen', appointment);

  expect(await getClient(business, clientId)).toMatchObject({ visitCount: 0, stampCount: 0 });
});

test.each([
  { situation: 'with too few stamps', stampCount: 4, loyaltyEnabled: true },
  { situation: 'while loyalty is off', stampCount: 5, loyaltyEnabled: false },
])('refuses to redeem $situation', async (card) => {
  const { business, clientId } = await createStampCard(card);

  await expect(redeemReward(business, clientId)).rejects.toMatchObject({ code: 'reward_not_ready' });
});

test('counts two simultaneous redemptions of one reward once', async () => {
  const { business, clientId } = await createStampCard({ stampCount: 7 });

  const outcomes = await countOutcomes([1, 2].map(() => redeemReward(business, clientId)));

  expect(outcomes).toEqual({ succeeded: 1, reward_not_ready: 1 });
  expect(await getClient(business, clientId)).toMatchObject({ stampCount: 2 });
});

test('counts a redemption id once, also with enough stamps for two rewards', async () => {
  const { business, clientId } = await createStampCard({ stampCount: 10 });
  const id = randomUUID();

  const outcomes = await countOutcomes([1, 2].map(() => redeemReward(business, clientId, { id })));

  expect(outcomes).toEqual({ succeeded: 1, id_taken: 1 });
  expect(await getClient(business, clientId)).toMatchObject({ stampCount: 5 });
});

test("lists a redemption in the client's history", async () => {
  const { business, clientId } = await createStampCard({ stampCount: 5 });
  const id = randomUUID();

  await redeemReward(business, clientId, { id });

  const { redemptions } = await business.api.request('GET /api/clients/:id/history', { params: { id: clientId } });
  expect(redemptions).toEqual([{ id, clientId, redeemedAt: '2027-06-01T08:00:00+02:00' }]);
});

test.each([
  { stampDelta: 3, expectedCount: 5 },
  { stampDelta: -3, expectedCount: 0 },
])('adjusts 2 stamps by $stampDelta to $expectedCount, without a visit', async ({ stampDelta, expectedCount }) => {
  const { business, clientId } = await createStampCard({ stampCount: 2 });

  const client = await business.api.request('POST /api/clients/:id/adjust-stamps', {
    params: { id: clientId },
    body: { stampDelta },
  });

  expect(client).toMatchObject({ stampCount: expectedCount, visitCount: 0 });
});
