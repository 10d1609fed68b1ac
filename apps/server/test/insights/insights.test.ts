import { describe, expect, test } from 'vitest';
import { applyAction, createCompletedAppointment } from '../support/appointment-actions';
import {
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestService,
  createTestStaffMember,
  createTestTimeBlock,
  setTestDateHours,
  signInUser,
} from '../support/factories';
import { createDepositBusiness, createPaidBooking } from '../support/payment-factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

function getInsights({ api }, period, date) {
  return api.request('GET /api/insights', { query: { period, date } });
}

/** The week of Monday 31 May spans two months. A cut is 30 minutes at €25, a colour 60 minutes at €60. */
async function createBusinessWithHistory() {
  const business = await createDepositBusiness(server);
  const colour = await createTestService(business, { name: 'Colour', durationMin: 60, priceCents: 6000 });
  await createCompletedAppointment(business, { start: '2027-05-28T10:00' });
  await createCompletedAppointment(business, { start: '2027-05-31T10:00', serviceIds: [colour.id] });
  // Still 31 May in UTC, and outside the opening hours.
  await createCompletedAppointment(business, { start: '2027-06-01T00:30' });
  await createTestAppointment(business, { start: '2027-06-04T10:00' });
  await applyAction(business, 'cancel', await createTestAppointment(business, { start: '2027-06-05T10:00' }));
  const completedBooking = await createPaidBooking(business, { start: '2027-06-02T10:00' });
  const missedBooking = await createPaidBooking(business, { start: '2027-06-03T10:00' });

  server.clock.setTime('2027-07-01T08:00');
  const owner = await signInUser(server, business.ownerEmail);
  await applyAction(owner, 'complete', completedBooking.appointment);
  await applyAction(owner, 'no-show', missedBooking.appointment);
  return owner;
}

test('totals a week that spans two months', async () => {
  expect(await getInsights(await createBusinessWithHistory(), 'week', '2027-06-02')).toMatchObject({
    turnoverCents: 6000 + 2500 + 2500,
    previousTurnoverCents: 2500,
    expectedTurnoverCents: 2500,
    appointmentCount: 5,
    onlineCount: 2,
    completedCount: 3,
    noShowCount: 1,
    keptDepositCents: 500,
    bookedMinutes: 60 + 30 + 30,
    availableMinutes: 7 * 8 * 60,
    topServices: [
      { name: 'Colour', completedCount: 1, turnoverCents: 6000 },
      { name: "Men's cut", completedCount: 2, turnoverCents: 5000 },
    ],
  });
});

test('splits months at midnight in Amsterdam', async () => {
  expect(await getInsights(await createBusinessWithHistory(), 'month', '2027-06-02')).toMatchObject({
    turnoverCents: 2500 + 2500,
    previousTurnoverCents: 2500 + 6000,
    availableMinutes: 30 * 8 * 60,
  });
});

test('compares a week in progress with the same days of the previous week', async () => {
  const business = await createTestBusiness(server);
  await createCompletedAppointment(business, { start: '2027-05-25T10:00' });
  await createCompletedAppointment(business, { start: '2027-05-26T10:00' });

  expect((await getInsights(business, 'week', '2027-06-01')).previousTurnoverCents).toBe(2500);
});

test('counts the working hours inside the opening hours, without time blocks, as available', async () => {
  const business = await createTestBusiness(server);
  await setTestDateHours(business, '2027-06-08', [{ start: '10:00', end: '14:00' }]);
  await createTestStaffMember(business, { workingHours: [{ weekday: 2, start: '12:00', end: '17:00' }] });
  await createTestTimeBlock(business, { start: '2027-06-08T12:00', end: '2027-06-08T13:00' });
  await createTestTimeBlock(business, { start: '2027-06-08T12:30', end: '2027-06-08T13:00' });

  const { days } = await getInsights(business, 'week', '2027-06-08');

  expect(days[1]).toMatchObject({ date: '2027-06-08', availableMinutes: 180 + 60 });
});

describe('overdue clients on 1 June', () => {
  async function createRegularClient(visitDates) {
    const business = await createTestBusiness(server);
    const { id: clientId } = await createTestClient(business);
    for (const date of visitDates) await createCompletedAppointment(business, { clientId, start: `${date}T10:00` });
    return { business, clientId };
  }

  async function listOverdueClients({ api }) {
    const { items } = await api.request('GET /api/insights/overdue-clients', {});
    return items;
  }

  test('lists a client who comes every 4 weeks and last came 6 weeks ago', async () => {
    const { business, clientId } = await createRegularClient(['2027-02-23', '2027-03-23', '2027-04-20']);

    expect(await listOverdueClients(business)).toMatchObject([
      { id: clientId, lastVisitDate: '2027-04-20', intervalDays: 28 },
    ]);
  });

  test.each([
    ['comes every 8 weeks and last came 6 weeks ago', ['2026-12-29', '2027-02-23', '2027-04-20']],
    ['came only twice', ['2027-03-23', '2027-04-20']],
  ])('does not list a client who %s', async (_description, visitDates) => {
    const { business } = await createRegularClient(visitDates);

    expect(await listOverdueClients(business)).toEqual([]);
  });

  test('does not list a client who has booked again', async () => {
    const { business, clientId } = await createRegularClient(['2027-02-23', '2027-03-23', '2027-04-20']);
    await createTestAppointment(business, { clientId });

    expect(await listOverdueClients(business)).toEqual([]);
  });
});
