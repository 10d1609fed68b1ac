import {
  createTestBooking,
  createTestBusiness,
  createTestTimeBlock,
  listAppointments,
  listSlotTimes,
  setTestDateHours,
} from '@salon/server/test/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { openCalendar } from './support/calendar-actions';
import { createTeam } from './support/create-team';
import { renderApp } from './support/render-app';
import { openSalonScreen, saveSalonForm } from './support/salon-actions';
import { server } from './support/server';
import {
  answerDialog,
  fillField,
  findButton,
  pickValue,
  pressButton,
  pressControl,
  setOnline,
  toggleSwitch,
} from './support/user-actions';

describe('opening hours', () => {
  const tuesdayHours = { weekday: 2, start: '09:00', end: '17:00' };
  const openHoursForm = () => openSalonScreen('Opening hours', { openingHours: [tuesdayHours] });

  test('saves a second interval that ends at midnight as 24:00', async () => {
    const { business } = await openHoursForm();

    await pressButton('Add hours on Tuesday');
    await pickValue('Tuesday until, 20:00', '00:00');

    const { openingHours } = await saveSalonForm(business);
    expect(openingHours).toEqual([tuesdayHours, { weekday: 2, start: '18:00', end: '24:00' }]);
  });

  test('copies the hours of a day to other days', async () => {
    const { business } = await openHoursForm();

    await pressButton('Copy Tuesday to other days');
    await pressControl('checkbox', 'Friday');
    await pressButton('Copy hours');

    const { openingHours } = await saveSalonForm(business);
    expect(openingHours).toEqual([tuesdayHours, { ...tuesdayHours, weekday: 5 }]);
  });

  test('shows an error beside overlapping intervals', async () => {
    await openHoursForm();

    await pressButton('Add hours on Tuesday');
    await pickValue('Tuesday from, 18:00', '16:00');

    expect(screen.getByRole('alert')).toHaveTextContent('These times overlap');
  });

  async function closeBeforeAppointment() {
    const { business, device } = await openHoursForm();
    await createTestBooking(business, { start: '2027-06-08T16:00', name: 'Sanne de Vries' });
    await pickValue('Tuesday until, 17:00', '15:00');
    await pressButton('Save');
    const dialog = await answerDialog(device, 'Save anyway');
    await waitFor(() => expect(screen).toHavePathname('/salon'));
    return { business, dialog };
  }

  test('names the appointment that closing earlier affects', async () => {
    const { dialog } = await closeBeforeAppointment();

    expect(dialog.message).toContain('Tue 8 Jun 16:00 · Sanne de Vries');
  });

  test('does not cancel the appointment that closing earlier affects', async () => {
    const { business } = await closeBeforeAppointment();

    expect(await listAppointments(business)).toMatchObject([{ status: 'confirmed' }]);
  });

  test('keeps the hours when the owner declines because of an appointment', async () => {
    const { business, device } = await openHoursForm();
    await createTestBooking(business, { start: '2027-06-08T16:00' });
    await toggleSwitch('Tuesday');

    await pressButton('Save');
    await answerDialog(device, 'Cancel');

    await screen.findByRole('button', { name: 'Save', disabled: false });
    expect(await listSlotTimes(business)).toContain('10:00');
  });
});

describe('date-specific hours', () => {
  test('closes on a public holiday with one tap', async () => {
    const { business } = await openSalonScreen('Holidays and exceptions', { bookingHorizonDays: 365 });

    await toggleSwitch('Christmas Day');

    await waitFor(async () => expect(await listSlotTimes(business, '2027-12-25')).toEqual([]));
  });

  test('asks for confirmation before a closure replaces the hours of a holiday', async () => {
    const business = await createTestBusiness(server);
    await setTestDateHours(business, '2027-12-25', [{ start: '09:00', end: '13:00' }]);
    const { device } = await renderApp({ session: business.session, url: '/date-hours' });

    await toggleSwitch('Christmas Day');

    expect((await answerDialog(device, 'Cancel')).message).toContain('09:00–13:00');
  });

  test('sets other hours for one date', async () => {
    await openSalonScreen('Holidays and exceptions');

    await pressButton(/Add a day/);
    await pickValue(/^Date/, '2027-06-10');
    await pickValue('Thursday 10 June until, 17:00', '21:00');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /09:00–21:00/ })).toHaveTextContent(/Thursday 10 June/);
  });

  describe('of a new date', () => {
    async function openNewDateForm() {
      const openingHours = [
        { weekday: 2, start: '10:00', end: '16:00' },
        { weekday: 4, start: '12:00', end: '21:00' },
      ];
      await openSalonScreen('Holidays and exceptions', { openingHours });
      await pressButton(/Add a day/);
    }

    test("start as today's hours", async () => {
      await openNewDateForm();

      expect(await findButton('Tuesday 1 June until, 16:00')).toBeOnTheScreen();
    });

    test("follow the chosen date's weekday", async () => {
      await openNewDateForm();

      await pickValue(/^Date/, '2027-06-10');

      expect(await findButton('Thursday 10 June until, 21:00')).toBeOnTheScreen();
    });

    test('keep an edit when the date changes', async () => {
      await openNewDateForm();
      await pickValue('Tuesday 1 June until, 16:00', '14:00');

      await pickValue(/^Date/, '2027-06-10');

      expect(await findButton('Thursday 10 June until, 14:00')).toBeOnTheScreen();
    });

    test("return to the weekday's hours when the day is switched on again", async () => {
      await openNewDateForm();
      await toggleSwitch('Tuesday 1 June');

      await toggleSwitch('Tuesday 1 June');

      expect(await findButton('Tuesday 1 June until, 16:00')).toBeOnTheScreen();
    });
  });

  test('restores the regular hours of a date', async () => {
    const { business } = await openSalonScreen('Holidays and exceptions');
    await setTestDateHours(business, '2027-06-08', []);

    await pressButton(/Tuesday 8 June/);
    await pressButton('Use the regular hours');

    await waitFor(() => expect(screen).toHavePathname('/date-hours'));
    expect(await listSlotTimes(business, '2027-06-08')).toContain('10:00');
  });
});

describe('time blocks', () => {
  async function openNewTimeBlock(business) {
    const app = await openCalendar(business);
    await pressButton('Add');
    await pressButton('Block time');
    return app;
  }

  function expectStoredTimeBlocks(business, expected) {
    return waitFor(async () => {
      const calendar = await business.api.request('GET /api/calendar', {
        query: { from: '2027-06-01', to: '2027-06-30' },
      });
      expect(calendar.timeBlocks).toMatchObject(expected);
    });
  }

  test('shows a block that was added without a connection', async () => {
    const { device } = await openNewTimeBlock(await createTestBusiness(server));
    await setOnline(device, false);

    await fillField('Reason (optional)', 'Lunch');
    await pickValue(/^Start time/, '12:30');
    await pressButton('Save');

    expect(await findButton('Lunch, Tue 8 Jun 12:30 – Tue 8 Jun 13:30')).toBeOnTheScreen();
  });

  test('blocks several whole days, including the last', async () => {
    const business = await createTestBusiness(server);
    await openNewTimeBlock(business);

    await toggleSwitch('All day');
    await pickValue(/^End date/, '2027-06-10');
    await pressButton('Save');

    await expectStoredTimeBlocks(business, [{ start: '2027-06-08T00:00:00+02:00', end: '2027-06-11T00:00:00+02:00' }]);
  });

  test('blocks only the staff member in the link', async () => {
    const { business, noor } = await createTeam();
    await renderApp({ session: business.session, url: `/time-blocks/new?staffId=${noor.id}` });

    await pressButton('Save');

    await expectStoredTimeBlocks(business, [{ staffId: noor.id }]);
  });

  async function selectBookedAfternoon() {
    const business = await createTestBusiness(server);
    await createTestBooking(business, { name: 'Sanne de Vries', start: '2027-06-08T16:00' });
    const { device } = await openNewTimeBlock(business);

    await pickValue(/^Start time/, '13:00');
    await pickValue(/^End time/, '17:00');
    return { business, device };
  }

  test('names an appointment in the blocked afternoon', async () => {
    await selectBookedAfternoon();

    expect(await screen.findByText('Tue 8 Jun 16:00–16:30')).toBeOnTheScreen();
  });

  test('cancels no appointment in the blocked afternoon', async () => {
    const { business, device } = await selectBookedAfternoon();
    await screen.findByText('Tue 8 Jun 16:00–16:30');

    await pressButton('Save');
    await answerDialog(device, 'Save anyway');

    await expectStoredTimeBlocks(business, [{ start: '2027-06-08T13:00:00+02:00' }]);
    expect(await listAppointments(business)).toMatchObject([{ status: 'confirmed' }]);
  });

  test('refuses an end before the start', async () => {
    await openNewTimeBlock(await createTestBusiness(server));

    await pickValue(/^End time/, '08:00');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('The end must be after the start');
  });

  test('changes the end of a block', async () => {
    const business = await createTestBusiness(server);
    await createTestTimeBlock(business, { reason: 'Lunch' });
    await openCalendar(business);

    await pressButton(/^Lunch/);
    await pickValue(/^End time/, '12:30');
    await pressButton('Save');

    await expectStoredTimeBlocks(business, [{ reason: 'Lunch', end: '2027-06-08T12:30:00+02:00' }]);
  });

  test('deletes a block after confirmation', async () => {
    const business = await createTestBusiness(server);
    await createTestTimeBlock(business, { reason: 'Lunch' });
    const { device } = await openCalendar(business);

    await pressButton(/^Lunch/);
    await pressButton('Delete time block');
    await answerDialog(device, 'Delete');

    await expectStoredTimeBlocks(business, []);
  });
});
