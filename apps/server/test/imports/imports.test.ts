import { describe, expect, test } from 'vitest';
import {
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestStaffMember,
  createTestTimeBlock,
  listAppointments,
} from '../support/factories';
import { createCalendarFile, createEventLines, createTextFile, listClientDetails } from '../support/import-files';
import { listDatabaseRows } from '../support/list-database-rows';
import { sendRequest } from '../support/send-request';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

function uploadFile(business, path, file, options = {}) {
  return business.api.request(`POST /api/${path}`, { file, query: {}, ...options });
}

describe('client import', () => {
  const file = createTextFile('Naam;Mobiel;Kleur', 'Chloë de Wit;0612345678;6.1', 'Bram Bos;;');

  test('previews the clients without storing them', async () => {
    const business = await createTestBusiness(server);

    const { rows } = await uploadFile(business, 'client-imports/preview', file);

    expect(rows).toEqual([
      { name: 'Chloë de Wit', phone: '+31612345678', email: null, notes: '' },
      { name: 'Bram Bos', phone: null, email: null, notes: '' },
    ]);
    expect(await listClientDetails(business)).toEqual([]);
  });

  test('stores the columns of an edited mapping', async () => {
    const business = await createTestBusiness(server);

    await uploadFile(business, 'client-imports', file, { query: { notes: '2', phone: '' } });

    expect(await listClientDetails(business)).toMatchObject([{ phone: null, notes: '6.1' }, { name: 'Bram Bos' }]);
  });

  test('adds each client once when a file is imported twice at the same time', async () => {
    const business = await createTestBusiness(server);

    await Promise.all([uploadFile(business, 'client-imports', file), uploadFile(business, 'client-imports', file)]);

    expect(await listClientDetails(business)).toHaveLength(2);
  });

  test('skips a known client but not a relative with the same number', async () => {
    const business = await createTestBusiness(server);
    await createTestClient(business, { name: 'Chloë de Wit', phone: '0612345678' });
    const familyFile = createTextFile('Naam;Mobiel', 'CHLOE DE WIT;+31 6 12345678', 'Daan de Wit;0612345678');

    expect(await uploadFile(business, 'client-imports', familyFile)).toMatchObject({
      newClientCount: 1,
      skippedRows: [{ rowNumber: 2, reason: 'duplicate' }],
    });
  });

  test('answers a replay with the original result', async () => {
    const business = await createTestBusiness(server);
    await uploadFile(business, 'client-imports', file, { idempotencyKey: 'key' });

    const replay = await uploadFile(business, 'client-imports', file, { idempotencyKey: 'key' });

    expect(replay).toMatchObject({ newClientCount: 2, skippedRows: [] });
  });

  test('refuses a file of another type', async () => {
    const upload = uploadFile(await createTestBusiness(server), 'client-imports', createTextFile('%PDF-1.7'));

    await expect(upload).rejects.toMatchObject({ code: 'invalid_client_file' });
  });

  test('refuses a file over 10 MB', async () => {
    const { session } = await createTestBusiness(server);
    const request = { accessToken: session.accessToken, file: Buffer.alloc(10_000_001) };

    const { error } = await sendRequest(server, 'POST /api/client-imports', request);

    expect(error).toEqual({ code: 'payload_too_large', message: 'body exceeds the limit of 10000000 bytes' });
  });

  test('refuses an anonymous upload before it reads the body', async () => {
    const { status } = await sendRequest(server, 'POST /api/client-imports', { file: Buffer.alloc(10_000_001) });

    expect(status).toBe(401);
  });
});

describe('calendar import', () => {
  test("links the client and service of the title, and keeps the event's duration", async () => {
    const business = await createTestBusiness(server, { service: { name: 'Knippen' } });
    const client = await createTestClient(business, { name: 'Chloë de Wit' });
    const event = createEventLines('Chloe de Wit - knippen', { end: '1045', properties: ['DESCRIPTION:Kort'] });

    await uploadFile(business, 'calendar-imports', createCalendarFile(event));

    expect(await listAppointments(business)).toMatchObject([
      {
        clientId: client.id,
        services: [{ serviceId: business.service.id, name: 'Knippen' }],
        end: '2027-06-08T10:45:00+02:00',
        priceCents: 2500,
        notes: 'Chloe de Wit - knippen\nKort',
      },
    ]);
  });

  test('shows the title of an event that names no known client', async () => {
    const business = await createTestBusiness(server);

    await uploadFile(business, 'calendar-imports', createCalendarFile(createEventLines('Mevrouw Bos')));

    expect(await listAppointments(business)).toMatchObject([{ clientId: null, services: [{ name: 'Mevrouw Bos' }] }]);
  });

  test('enqueues no messages', async () => {
    const business = await createTestBusiness(server);
    await createTestClient(business, { name: 'Bram Bos' });
    const listJobs = async () => (await server.pool.query('select id from graphile_worker.jobs')).rows;
    const initialJobs = await listJobs();

    await uploadFile(business, 'calendar-imports', createCalendarFile(createEventLines('Bram Bos')));

    expect(await listJobs()).toEqual(initialJobs);
  });

  test("leaves no trace of a deleted client's name", async () => {
    const business = await createTestBusiness(server);
    const { id } = await createTestClient(business, { name: 'Quirine Zeldenrust' });
    await uploadFile(business, 'calendar-imports', createCalendarFile(createEventLines('Quirine Zeldenrust')));

    await business.api.request('DELETE /api/clients/:id', { params: { id }, body: {} });

    expect((await listDatabaseRows(server)).filter((row) => row.includes('Zeldenrust'))).toEqual([]);
  });

  test("follows the owner's choice for each event", async () => {
    const business = await createTestBusiness(server);
    const file = createCalendarFile(createEventLines('Lunch'), createEventLines('Inkoop'), createEventLines('Bram'));

    await uploadFile(business, 'calendar-imports', file, { query: { appointment: '1', timeBlock: '2', skipped: '3' } });

    const calendar = await business.api.request('GET /api/calendar', {
      query: { from: '2027-06-08', to: '2027-06-08' },
    });
    expect(calendar).toMatchObject({ appointments: [{ notes: 'Lunch' }], timeBlocks: [{ reason: 'Inkoop' }] });
  });

  test('lists conflicts in the preview', async () => {
    const business = await createTestBusiness(server);
    await createTestAppointment(business, { start: '2027-06-08T10:00' });
    await createTestTimeBlock(business, { start: '2027-06-08T12:00', end: '2027-06-08T13:00' });
    const file = createCalendarFile(
      createEventLines('Anna', { start: '1015', end: '1045' }),
      createEventLines('Bram', { start: '1230', end: '1330' }),
      createEventLines('Cees', { start: '1300', end: '1400' }),
      createEventLines('Daan', { start: '1900', end: '1930' }),
    );

    const { events } = await uploadFile(business, 'calendar-imports/preview', file);

    expect(events.map(({ conflicts }) => conflicts[0].reason)).toEqual([
      'overlaps_appointment',
      'over_time_block',
      'overlaps_event',
      'outside_opening_hours',
    ]);
  });

  test('reports a conflict with a time block that started on an earlier day', async () => {
    const business = await createTestBusiness(server);
    await createTestTimeBlock(business, { start: '2027-06-03T00:00', end: '2027-06-08T10:15' });
    const file = createCalendarFile(createEventLines('Anna', { start: '1000', end: '1030' }));

    const { events } = await uploadFile(business, 'calendar-imports/preview', file);

    expect(events).toMatchObject([{ conflicts: [{ reason: 'over_time_block' }] }]);
  });

  test('spreads simultaneous events over the team, and reports those that do not fit', async () => {
    const business = await createTestBusiness(server);
    await createTestStaffMember(business);
    const file = createCalendarFile(createEventLines('Anna'), createEventLines('Bram'), createEventLines('Cees'));

    expect(await uploadFile(business, 'calendar-imports', file)).toMatchObject({
      appointmentCount: 2,
      overlappingOccurrences: [{ title: 'Cees', start: '2027-06-08T10:00:00+02:00' }],
    });
  });

  test('adds nothing when the same file is imported again', async () => {
    const business = await createTestBusiness(server);
    await createTestStaffMember(business);
    const file = createCalendarFile(createEventLines('Bram'), ['SUMMARY:Vakantie', 'DTSTART;VALUE=DATE:20270609']);
    const firstResult = await uploadFile(business, 'calendar-imports', file);

    const secondResult = await uploadFile(business, 'calendar-imports', file);

    expect(firstResult).toMatchObject({ appointmentCount: 1, timeBlockCount: 1 });
    expect(secondResult).toMatchObject({ appointmentCount: 0, timeBlockCount: 0, overlappingOccurrences: [] });
  });
});
