import { randomUUID } from 'node:crypto';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { applyAction, createPastAppointment } from '@salon/server/test/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  createTestSeries,
  createTestTimeBlock,
} from '@salon/server/test/factories';
import { createDepositBusiness, createPaidBooking } from '@salon/server/test/payment-factories';
import { applyWritesToCalendar, applyWritesToClients } from '../../src/offline/apply-writes';
import { predictPatches } from '../../src/offline/predict-patches';
import { prepareRequest } from '../../src/offline/prepare-request';
import { CLIENT_LIST_KEY } from '../../src/offline/query-keys';
import { getVisibleData } from '../../src/offline/read-cache';
import { sendWrite } from '../../src/offline/send-write';
import { storeClient } from '../../src/offline/store-records';
import { createQueryClient, fetchCache } from '../support/query-cache';
import { getCurrentTime, server, setCurrentTime } from '../support/server';

function createWrite(queryClient, businessId, unpreparedRequest) {
  const request = prepareRequest(unpreparedRequest, randomUUID);
  const now = toDateTimeString(getCurrentTime());
  const patches = predictPatches(request, { ...getVisibleData(queryClient, []), businessId, now });
  return { idempotencyKey: randomUUID(), createdAt: now, request, patches };
}

describe('a queued write', () => {
  async function createRecords() {
    const business = await createTestBusiness(server, { loyaltyEnabled: true, loyaltyReward: 'Free cut' });
    const client = await createTestClient(business, { stampCount: 30 });
    const createAppointment = (start) => createTestAppointment(business, { clientId: client.id, start });
    const completed = await createAppointment('2027-05-31T09:00');
    const earlier = await createAppointment('2027-05-31T10:00');
    const later = await createAppointment('2027-05-31T11:00');
    const lastVisit = await createAppointment('2027-05-31T09:30');
    await business.api.request('POST /api/appointments/complete', {
      body: { appointmentIds: [completed.id, lastVisit.id] },
    });
    const series = await createTestSeries(business, {
      start: '2027-06-02T10:00',
      intervalWeeks: 1,
      occurrenceCount: 2,
    });
    const { appointment: booking } = await createTestBooking(business, { name: 'S. de Vries', phone: client.phone });
    const timeBlock = await createTestTimeBlock(business);
    return { business, client, completed, earlier, later, recurring: series.appointments[0], booking, timeBlock };
  }

  test.each([
    ['PATCH /api/appointments/:id', 'earlier', () => ({ notes: 'Brings a photo', previousNotes: '' })],
    ['POST /api/appointments/complete', null, ({ earlier, later }) => ({ appointmentIds: [later.id, earlier.id] })],
    ['POST /api/appointments/:id/complete', 'earlier', null],
    ['POST /api/appointments/:id/reopen', 'completed', null],
    ['POST /api/appointments/:id/no-show', 'earlier', null],
    ['POST /api/appointments/:id/cancel', 'recurring', () => ({ reason: 'by_client' })],
    ['POST /api/appointments/:id/cancel-following', 'recurring', () => ({})],
    ['POST /api/appointments/:id/copy-contact-details', 'booking', null],
    ['POST /api/appointments/:id/resolve-email-conflict', 'booking', () => ({ emailSource: 'booking' })],
    ['POST /api/clients', null, () => ({ name: 'Fleur Bakker' })],
    ['PATCH /api/clients/:id', 'client', () => ({ name: 'Sanne Jansen', notes: 'Colour 7.3', previousNotes: '' })],
    ['DELETE /api/clients/:id', 'client', () => ({})],
    ['POST /api/clients/:id/redeem', 'client', () => ({})],
    ['POST /api/clients/:id/adjust-stamps', 'client', () => ({ stampDelta: 2 })],
    ['POST /api/time-blocks', null, () => ({ start: '2027-06-09T12:00', end: '2027-06-09T13:00' })],
    ['PATCH /api/time-blocks/:id', 'timeBlock', () => ({ start: '2027-06-05T09:00', reason: 'Holiday' })],
    ['DELETE /api/time-blocks/:id', 'timeBlock', null],
  ])('to %s shows the result that the server gives, at every stage', async (routeKey, recordName, createBody) => {
    const { business, ...records } = await createRecords();
    await setCurrentTime('2027-06-01T08:05');
    const cache = await fetchCache(business);
    const request = { routeKey, params: { id: records[recordName]?.id }, body: createBody?.(records) };
    const write = createWrite(cache, business.id, request);

    const dataBeforeSending = getVisibleData(cache, [write]);
    await sendWrite(business.api, cache, write);
    const refetchedCache = await fetchCache(business);
    const dataAfterEarlyRefetch = getVisibleData(refetchedCache, [write]);
    const dataAfterLeavingQueue = getVisibleData(cache, []);

    const serverData = getVisibleData(refetchedCache, []);
    expect(dataBeforeSending).toEqual(serverData);
    expect(dataAfterEarlyRefetch).toEqual(serverData);
    expect(dataAfterLeavingQueue).toEqual(serverData);
  });

  test.each(['POST /api/appointments/:id/cancel', 'POST /api/appointments/:id/cancel-following'])(
    'to %s is rejected if it would start a refund',
    async (routeKey) => {
      const business = await createDepositBusiness(server);
      const { appointment } = await createPaidBooking(business);
      const cache = createQueryClient();
      const write = createWrite(cache, business.id, { routeKey, params: { id: appointment.id }, body: {} });

      await expect(sendWrite(business.api, cache, write)).rejects.toMatchObject({
        code: 'refund_changed',
      });
    },
  );

  test("to undo a completion is rejected if it would undo another device's no-show", async () => {
    const business = await createTestBusiness(server);
    const { id } = await applyAction(business, 'no-show', await createPastAppointment(business));
    const cache = createQueryClient();
    const routeKey = 'POST /api/appointments/:id/reopen';
    const write = createWrite(cache, business.id, { routeKey, params: { id }, body: {} });

    await expect(sendWrite(business.api, cache, write)).rejects.toMatchObject({ code: 'invalid_transition' });
  });

  test.each([
    ['POST /api/appointments/:id/no-show', {}],
    ['POST /api/appointments/:id/cancel', { reason: 'by_client' }],
  ])('to %s shows the deposit that the server keeps', async (routeKey, body) => {
    await setCurrentTime('2027-06-08T09:55');
    const business = await createDepositBusiness(server, { minNoticeMinutes: 0 });
    const { appointment } = await createPaidBooking(business, { start: '2027-06-08T10:00' });
    await setCurrentTime('2027-06-08T10:05');
    const cache = await fetchCache(business);
    const write = createWrite(cache, business.id, { routeKey, params: { id: appointment.id }, body });
    const dataBeforeSending = getVisibleData(cache, [write]);

    await sendWrite(business.api, cache, write);

    const serverData = getVisibleData(await fetchCache(business), []);
    expect(dataBeforeSending).toEqual(serverData);
  });

  describe('that renames a client', () => {
    const writes = [{ patches: { clients: { edited: { name: 'Fleur' } } } }];

    test('keeps the reference of a week without that client', () => {
      const week = { appointments: [{ id: 'appointment', clientId: 'other' }], timeBlocks: [] };

      expect(applyWritesToCalendar(week, { from: '2027-05-31', to: '2027-06-06' }, writes)).toBe(week);
    });

    test('keeps the reference of another client', () => {
      const clients = [{ id: 'edited' }, { id: 'other' }];

      expect(applyWritesToClients(clients, writes)[1]).toBe(clients[1]);
    });
  });

  test('is not undone by an older response that arrives after its own', async () => {
    const cache = createQueryClient();
    const oldList = { clients: [{ id: 'client', notes: 'Old' }], version: '1' };
    cache.setQueryData(CLIENT_LIST_KEY, oldList);
    const refetch = cache.prefetchQuery({ queryKey: CLIENT_LIST_KEY, queryFn: async () => oldList, staleTime: 0 });

    storeClient(cache, 'client', { id: 'client', notes: 'New' });
    await refetch;

    expect(cache.getQueryData(CLIENT_LIST_KEY).clients).toEqual([{ id: 'client', notes: 'New' }]);
  });
});
