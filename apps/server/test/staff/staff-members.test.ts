import { STAFF_COLORS } from '@salon/domain/staff-colors';
import { expect, test } from 'vitest';
import { applyAction, createPastAppointment } from '../support/appointment-actions';
import { countOutcomes } from '../support/count-outcomes';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestStaffMember,
  createTestTimeBlock,
  listAppointments,
  listSlotTimes,
} from '../support/factories';
import { archiveStaffMember, updateStaffMember } from '../support/staff-actions';
import { startTestServer } from '../support/test-server';

const TUESDAY_MORNING = [{ weekday: 2, start: '09:00', end: '10:00' }];

const server = await startTestServer();

async function listStaff(business) {
  const { items } = await business.api.request('GET /api/staff', {});
  return items;
}

async function listUpcomingAppointments(business, staffId) {
  const { items } = await business.api.request('GET /api/staff/:id/upcoming-appointments', { params: { id: staffId } });
  return items;
}

test('gives a new staff member every service, the opening hours and an unused colour', async () => {
  const business = await createTestBusiness(server);

  await createTestStaffMember(business, { name: 'Noor' });

  expect(await listStaff(business)).toMatchObject([
    { color: STAFF_COLORS[0] },
    { name: 'Noor', color: STAFF_COLORS[1], serviceIds: null, workingHours: null, active: true },
  ]);
});

test('keeps the fields that an edit leaves out', async () => {
  const business = await createTestBusiness(server);
  const staffMember = await createTestStaffMember(business, { workingHours: TUESDAY_MORNING, serviceIds: [] });

  const edited = await updateStaffMember(business, staffMember.id, { name: 'Noor B.', color: '#123abc' });

  expect(edited).toEqual({ ...staffMember, name: 'Noor B.', color: '#123abc' });
});

test('offers a staff member only within their working hours', async () => {
  const business = await createTestBusiness(server);
  const { id: staffId } = await createTestStaffMember(business);

  await updateStaffMember(business, staffId, { workingHours: TUESDAY_MORNING });

  expect(await listSlotTimes(business, '2027-06-08', { staffId })).toEqual(['09:00', '09:15', '09:30']);
  expect(await listSlotTimes(business, '2027-06-09', { staffId })).toEqual([]);
});

test('returns to the opening hours and every service with null', async () => {
  const business = await createTestBusiness(server);
  const { id: staffId } = await createTestStaffMember(business, { workingHours: TUESDAY_MORNING, serviceIds: [] });

  await updateStaffMember(business, staffId, { workingHours: null, serviceIds: null });

  expect(await listSlotTimes(business, '2027-06-09', { staffId })).toContain('16:30');
});

test('accepts serviceIds that include a service that was deleted since', async () => {
  const business = await createTestBusiness(server);
  const { id: staffId, serviceIds } = await createTestStaffMember(business, { serviceIds: [business.service.id] });
  await business.api.request('DELETE /api/services/:id', { params: { id: business.service.id } });

  expect(await updateStaffMember(business, staffId, { name: 'Noor B.', serviceIds })).toMatchObject({
    name: 'Noor B.',
  });
});

test('keeps one staff member when the last two are archived at once', async () => {
  const business = await createTestBusiness(server);
  await createTestStaffMember(business);
  const staff = await listStaff(business);

  const outcomes = await countOutcomes(staff.map(({ id }) => archiveStaffMember(business, id)));

  expect(outcomes).toEqual({ succeeded: 1, last_staff_member: 1 });
});

test('refuses new appointments with an archived staff member', async () => {
  const business = await createTestBusiness(server);
  const { id: staffId } = await createTestStaffMember(business);

  await archiveStaffMember(business, staffId);

  await expect(createTestBooking(business, { staffId })).rejects.toMatchObject({ code: 'not_found' });
  await expect(createTestAppointment(business, { staffId })).rejects.toMatchObject({ code: 'not_found' });
});

test('offers a restored staff member again', async () => {
  const business = await createTestBusiness(server);
  const { id: staffId } = await createTestStaffMember(business, { workingHours: TUESDAY_MORNING });
  await archiveStaffMember(business, staffId);

  await updateStaffMember(business, staffId, { active: true });

  expect(await listSlotTimes(business, '2027-06-08', { staffId })).toEqual(['09:00', '09:15', '09:30']);
});

test('refuses active: false in an edit', async () => {
  const business = await createTestBusiness(server);
  const [{ id }] = await listStaff(business);

  await expect(updateStaffMember(business, id, { active: false })).rejects.toMatchObject({ code: 'validation_failed' });
});

test("leaves ended, business-wide and colleagues' time blocks out of the upcoming ones", async () => {
  const business = await createTestBusiness(server);
  const [colleague] = await listStaff(business);
  const { id } = await createTestStaffMember(business);
  await createTestTimeBlock(business, { staffId: id, start: '2027-05-03T09:00', end: '2027-05-03T10:00' });
  await createTestTimeBlock(business, { staffId: null });
  await createTestTimeBlock(business, { staffId: colleague.id });
  const ongoing = await createTestTimeBlock(business, { staffId: id, start: '2027-05-31T00:00' });

  const { items } = await business.api.request('GET /api/staff/:id/upcoming-time-blocks', { params: { id } });

  expect(items).toEqual([ongoing]);
});

test('keeps an archived staff member and their appointments available to the calendar', async () => {
  const business = await createTestBusiness(server);
  const staffMember = await createTestStaffMember(business);
  const appointment = await createTestAppointment(business, { staffId: staffMember.id, start: '2027-06-08T10:00' });

  await archiveStaffMember(business, staffMember.id);

  expect(await listAppointments(business, '2027-06-08')).toEqual([appointment]);
  expect(await listStaff(business)).toContainEqual({ ...staffMember, active: false });
});

test("leaves past, cancelled and colleagues' appointments out of the upcoming ones", async () => {
  const business = await createTestBusiness(server);
  const [colleague] = await listStaff(business);
  const { id: staffId } = await createTestStaffMember(business);
  await createPastAppointment(business, { staffId });
  await applyAction(business, 'cancel', await createTestAppointment(business, { staffId }));
  await createTestAppointment(business, { staffId: colleague.id });
  const upcoming = await createTestAppointment(business, { staffId, start: '2028-09-01T10:00' });

  expect(await listUpcomingAppointments(business, staffId)).toEqual([upcoming]);
});

test("reassigns an archived staff member's appointment with a move", async () => {
  const business = await createTestBusiness(server);
  const [colleague] = await listStaff(business);
  const { id: staffId } = await createTestStaffMember(business);
  await createTestAppointment(business, { staffId });
  await archiveStaffMember(business, staffId);
  const [appointment] = await listUpcomingAppointments(business, staffId);

  await applyAction(business, 'move', appointment, { start: appointment.start, staffId: colleague.id });

  expect(await listUpcomingAppointments(business, colleague.id)).toEqual([{ ...appointment, staffId: colleague.id }]);
});

test('moves an appointment to another time with its archived staff member', async () => {
  const business = await createTestBusiness(server);
  const { id: staffId } = await createTestStaffMember(business);
  const appointment = await createTestAppointment(business, { staffId });
  await archiveStaffMember(business, staffId);

  const moved = await applyAction(business, 'move', appointment, { start: '2027-06-08T14:00', staffId });

  expect(moved).toMatchObject({ start: '2027-06-08T14:00:00+02:00', staffId });
});
