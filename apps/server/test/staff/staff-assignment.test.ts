import { describe, expect, test } from 'vitest';
import { countOutcomes } from '../support/count-outcomes';
import { createTestAppointment, createTestBooking, createTestTimeBlock, listAppointments } from '../support/factories';
import { listMoveStarts, moveBooking } from '../support/payment-factories';
import { archiveStaffMember, createTeam, updateStaffMember } from '../support/staff-actions';
import { startTestServer } from '../support/test-server';

const START = '2027-06-08T10:00';

const server = await startTestServer();

test('gives exactly three appointments for 20 concurrent bookings with three free staff members', async () => {
  const { business, staffIds } = await createTeam(server, 3);

  const outcomes = await countOutcomes(Array.from({ length: 20 }, () => createTestBooking(business, { start: START })));

  const appointments = await listAppointments(business, '2027-06-08');
  expect(outcomes).toEqual({ succeeded: 3, slot_taken: 17 });
  expect(appointments.map(({ staffId }) => staffId).sort()).toEqual(staffIds.sort());
});

test('assigns "no preference" to the staff member with the fewest booked minutes that day', async () => {
  const { business, staffIds } = await createTeam(server, 3);
  await createTestAppointment(business, { staffId: staffIds[0], start: '2027-06-08T14:00' });
  await createTestAppointment(business, { staffId: staffIds[1], start: '2027-06-09T14:00' });
  await createTestAppointment(business, { staffId: staffIds[2], start: '2027-06-08T14:00' });

  const { appointment } = await createTestBooking(business, { start: START });

  expect(appointment.staffId).toBe(staffIds[1]);
});

describe.each([
  { source: 'an online booking', createAppointment: createTestBooking },
  { source: 'a manual appointment', createAppointment: createTestAppointment },
])('$source', ({ createAppointment }) => {
  test.each([
    {
      situation: 'has an appointment',
      makeUnavailable: (business, staffId) => createTestAppointment(business, { staffId, start: '2027-06-08T09:45' }),
    },
    {
      situation: 'has a time block',
      makeUnavailable: (business, staffId) => createTestTimeBlock(business, { staffId, start: START }),
    },
    {
      situation: 'does not work that day',
      makeUnavailable: (business, staffId) => updateStaffMember(business, staffId, { workingHours: [] }),
    },
    {
      situation: 'does not perform the service',
      makeUnavailable: (business, staffId) => updateStaffMember(business, staffId, { serviceIds: [] }),
    },
  ])('goes to a colleague when the first staff member $situation', async ({ makeUnavailable }) => {
    const { business, staffIds } = await createTeam(server, 2);
    await makeUnavailable(business, staffIds[0]);

    await createAppointment(business, { start: START });

    expect((await listAppointments(business, '2027-06-08')).at(-1).staffId).toBe(staffIds[1]);
  });

  test('does not go to a colleague when the chosen staff member is busy', async () => {
    const { business, staffIds } = await createTeam(server, 2);
    await createTestAppointment(business, { staffId: staffIds[0], start: START });

    const request = createAppointment(business, { staffId: staffIds[0], start: START });

    await expect(request).rejects.toMatchObject({ code: 'slot_taken' });
  });
});

test('gives a manual appointment to a staff member who is off when everyone at work is busy', async () => {
  const { business, staffIds } = await createTeam(server, 2);
  await updateStaffMember(business, staffIds[0], { workingHours: [] });
  await createTestAppointment(business, { staffId: staffIds[1], start: START });

  expect(await createTestAppointment(business, { start: START })).toMatchObject({ staffId: staffIds[0] });
});

describe("a client's move", () => {
  const NEW_START = '2027-06-08T14:00:00+02:00';

  test.each([
    { situation: 'was archived', makeUnavailable: archiveStaffMember },
    {
      situation: 'no longer performs the service',
      makeUnavailable: (business, staffId) => updateStaffMember(business, staffId, { serviceIds: [] }),
    },
  ])('goes to a colleague when the chosen staff member $situation', async ({ makeUnavailable }) => {
    const { business, staffIds } = await createTeam(server, 2);
    const booking = await createTestBooking(business, { staffId: staffIds[0] });

    await makeUnavailable(business, staffIds[0]);

    expect(await listMoveStarts(business, booking)).toContain(NEW_START);
    expect((await moveBooking(business, booking, NEW_START)).appointment.staffId).toBe(staffIds[1]);
  });

  test('is refused when the chosen staff member is busy', async () => {
    const { business, staffIds } = await createTeam(server, 2);
    const booking = await createTestBooking(business, { staffId: staffIds[0] });

    await createTestAppointment(business, { staffId: staffIds[0], start: NEW_START });

    expect(await listMoveStarts(business, booking)).not.toContain(NEW_START);
    await expect(moveBooking(business, booking, NEW_START)).rejects.toMatchObject({ code: 'slot_taken' });
  });

  test('goes to a colleague after "no preference" when the assigned staff member is busy', async () => {
    const { business, staffIds } = await createTeam(server, 2);
    const booking = await createTestBooking(business);

    await createTestAppointment(business, { staffId: staffIds[0], start: NEW_START });

    expect(await listMoveStarts(business, booking)).toContain(NEW_START);
    expect((await moveBooking(business, booking, NEW_START)).appointment.staffId).toBe(staffIds[1]);
  });

  test('keeps the assigned staff member after "no preference" when a colleague has fewer booked minutes', async () => {
    const { business, staffIds } = await createTeam(server, 2);
    const booking = await createTestBooking(business);

    await createTestAppointment(business, { staffId: staffIds[0], start: '2027-06-08T16:00' });

    expect((await moveBooking(business, booking, NEW_START)).appointment.staffId).toBe(staffIds[0]);
  });
});
