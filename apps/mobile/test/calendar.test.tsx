import { applyAction } from '@salon/server/test/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestStaffMember,
  listAppointments,
} from '@salon/server/test/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { dragThroughPoints, getGridPoint, openCalendar, swipeToPage, tapSlot } from './support/calendar-actions';
import { createTeam } from './support/create-team';
import { server, setCurrentTime } from './support/server';
import { answerDialog, findButton, pickValue, pressButton, pressControl, setOnline } from './support/user-actions';

describe('appointments', () => {
  afterEach(() => jest.spyOn(Dimensions, 'get').mockRestore());

  test("shows a guest's booking without a refresh", async () => {
    const business = await createTestBusiness(server);
    await openCalendar(business);
    expect(screen.getByText('Nothing booked')).toBeOnTheScreen();

    await createTestBooking(business, { name: 'Sanne de Vries', start: '2027-06-08T10:00' });

    expect(await findButton("10:00–10:30, Sanne de Vries, Men's cut, Confirmed, Tuesday 8 June")).toBeOnTheScreen();
    expect(screen.queryByText('Nothing booked')).toBeNull();
  });

  test('shows Amsterdam time on a device in Los Angeles', async () => {
    const business = await createTestBusiness(server, { openingHours: [{ weekday: 2, start: '08:00', end: '17:00' }] });
    await createTestBooking(business, { start: '2027-06-08T06:30Z' });

    await openCalendar(business);

    expect(await findButton(/^08:30–09:00, .* Tuesday 8 June$/)).toBeOnTheScreen();
  });

  test('opens a tapped appointment', async () => {
    const business = await createTestBusiness(server);
    const { id } = await createTestAppointment(business);
    await openCalendar(business);

    await pressButton(/Walk-in/);

    expect(screen).toHavePathname(`/appointments/${id}`);
  });

  test('lists cancelled appointments that had the same slot', async () => {
    const business = await createTestBusiness(server);
    for (const name of ['Daan Bakker', 'Eva Smit']) {
      const { appointment } = await createTestBooking(business, { name });
      await applyAction(business, 'cancel', appointment);
    }
    await openCalendar(business);

    await pressButton(/^2 cancelled or no-show/);

    expect(screen.getAllByRole('button', { name: "10:00–10:30 · Men's cut" })).toHaveLength(2);
  });

  test('books the slot that a cancelled appointment covers in the week view', async () => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale: 1 });
    const business = await createTestBusiness(server);
    const { id, start } = await createTestAppointment(business);
    await applyAction(business, 'cancel', { id });
    await openCalendar(business);
    await pressControl('radio', 'Week');

    await pressButton(/Cancelled/);
    await pressButton('New appointment');

    expect(screen).toHavePathname('/appointments/new');
    expect(screen).toHaveSearchParams(expect.objectContaining({ start }));
  });

  test("completes only the day's appointments that have ended", async () => {
    await setCurrentTime('2027-06-08T11:10');
    const business = await createTestBusiness(server);
    for (const time of ['09:00', '10:00', '11:00'])
      await createTestAppointment(business, { start: `2027-06-08T${time}` });
    const { device } = await openCalendar(business);

    await pressButton('Complete 2 appointments');
    await answerDialog(device, 'Complete');

    await waitFor(async () => {
      const statuses = (await listAppointments(business)).map(({ status }) => status);
      expect(statuses).toEqual(['completed', 'completed', 'confirmed']);
    });
  });
});

describe('navigation', () => {
  test('starts the week on Monday on an American device', async () => {
    await openCalendar(await createTestBusiness(server), '/calendar?date=2027-01-03');

    await pressControl('radio', 'Week');

    const columns = screen.getAllByRole('button', { name: /^Book on/ });
    expect(columns[0]).toHaveAccessibleName('Book on Monday 28 December');
    expect(columns.at(-1)).toHaveAccessibleName('Book on Sunday 3 January');
  });

  test('shows the ISO week number on an American device', async () => {
    await openCalendar(await createTestBusiness(server), '/calendar?date=2027-01-03');

    expect(screen.getByLabelText('Week 53')).toBeOnTheScreen();
  });

  test.each(['/calendar', '/calendar?date=2027-02-30'])("opens %s on Amsterdam's date", async (url) => {
    await setCurrentTime('2027-06-08T00:30');

    await openCalendar(await createTestBusiness(server), url);

    expect(await findButton('Tuesday 8 June')).toBeSelected();
  });

  test('swipes to the next day', async () => {
    await openCalendar(await createTestBusiness(server));

    await swipeToPage('next');

    expect(await findButton('Book on Wednesday 9 June')).toBeOnTheScreen();
  });

  test('swipes to the previous week in the week view', async () => {
    await openCalendar(await createTestBusiness(server));
    await pressControl('radio', 'Week');

    await swipeToPage('previous');

    expect(await findButton('Book on Monday 31 May')).toBeOnTheScreen();
  });

  test('shows a picked date', async () => {
    await openCalendar(await createTestBusiness(server));

    await pickValue(/^Go to date/, '2027-12-24');

    expect(await findButton('Friday 24 December')).toBeSelected();
  });

  test('returns to today', async () => {
    await openCalendar(await createTestBusiness(server));

    await pressButton('Today');

    expect(await findButton('Tuesday 1 June')).toBeSelected();
  });
});

describe('dragging', () => {
  async function openCalendarWithAppointment() {
    const business = await createTestBusiness(server);
    await createTestAppointment(business, { start: '2027-06-08T10:00' });
    return { business, ...(await openCalendar(business)) };
  }

  test('moves an appointment to the nearest slot', async () => {
    const { business } = await openCalendarWithAppointment();

    await dragThroughPoints([getGridPoint('10:00'), getGridPoint('11:20')]);

    expect(await findButton(/^11:15–11:45/)).toBeOnTheScreen();
    expect(await listAppointments(business)).toMatchObject([{ start: '2027-06-08T11:15:00+02:00' }]);
  });

  test('gives haptic feedback at the start and on each new slot', async () => {
    const { device } = await openCalendarWithAppointment();
    const points = ['10:00', '10:05', '10:14', '10:16', '10:30'].map((time) => getGridPoint(time));

    await dragThroughPoints(points, { isCompleted: false });

    expect(device.dependencies.haptics.signalSelection).toHaveBeenCalledTimes(3);
  });

  test('moves an appointment to another day in the week view', async () => {
    await openCalendarWithAppointment();
    await pressControl('radio', 'Week');

    await dragThroughPoints([1, 3].map((columnIndex) => getGridPoint('10:00', { columnIndex, columnCount: 7 })));

    expect(await findButton(/^10:00–10:30, .* Thursday 10 June$/)).toBeOnTheScreen();
  });

  test('keeps the time when the owner declines a warning', async () => {
    const { business, device } = await openCalendarWithAppointment();

    await dragThroughPoints([getGridPoint('10:00'), getGridPoint('18:00')]);
    await answerDialog(device, 'Cancel');

    expect(await listAppointments(business)).toMatchObject([{ start: '2027-06-08T10:00:00+02:00' }]);
  });

  test('says that a move needs a connection', async () => {
    const { device } = await openCalendarWithAppointment();
    await setOnline(device, false);

    await dragThroughPoints([getGridPoint('10:00'), getGridPoint('11:00')]);

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
    expect(await findButton(/^10:00–10:30/)).toBeOnTheScreen();
  });
});

describe('several staff members', () => {
  test("starts a new appointment at the tapped time in the staff member's column", async () => {
    const { business, noor } = await createTeam();
    await openCalendar(business);

    await tapSlot('Tuesday 8 June, Noor', '14:20');

    expect(screen).toHavePathname('/appointments/new');
    expect(screen).toHaveSearchParams({ start: '2027-06-08T14:15', staffId: noor.id });
  });

  test('reassigns an appointment that is dragged to another column', async () => {
    const business = await createTestBusiness(server);
    await createTestAppointment(business, { start: '2027-06-08T10:00' });
    await createTestStaffMember(business, { name: 'Noor' });
    await openCalendar(business);

    await dragThroughPoints([0, 1].map((columnIndex) => getGridPoint('10:00', { columnIndex, columnCount: 2 })));

    expect(await findButton(/^10:00–10:30, .* Noor$/)).toBeOnTheScreen();
  });

  test('filters the week by staff member', async () => {
    const business = await createTestBusiness(server);
    await createTestBooking(business, { name: 'Daan Bakker' });
    const noor = await createTestStaffMember(business, { name: 'Noor' });
    await createTestBooking(business, { name: 'Eva Smit', staffId: noor.id });
    await openCalendar(business);

    await pressControl('radio', 'Week');
    await pressControl('radio', 'Noor');

    expect(screen.getByLabelText(/Eva Smit/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Daan Bakker/)).toBeNull();
  });

  test("keeps an archived staff member's appointment in the week view", async () => {
    const { business, noor } = await createTeam();
    await createTestAppointment(business, { start: '2027-06-08T10:00', staffId: noor.id });
    await business.api.request('DELETE /api/staff/:id', { params: { id: noor.id } });
    await openCalendar(business);

    await pressControl('radio', 'Week');

    expect(await findButton(/^10:00–10:30/)).toBeOnTheScreen();
  });

  test('has no staff filter with one staff member', async () => {
    await openCalendar(await createTestBusiness(server));

    await pressControl('radio', 'Week');

    expect(screen.queryByLabelText('Team member')).toBeNull();
  });
});

describe('checklist', () => {
  test('marks the steps that are done', async () => {
    await openCalendar(await createTestBusiness(server, { published: false }));

    expect(await findButton('Add your first service, done')).toBeOnTheScreen();
    expect(await findButton(/^Publish/)).toHaveAccessibleName('Publish your booking page');
  });

  test('leads to the booking page', async () => {
    await openCalendar(await createTestBusiness(server, { published: false }));

    await pressButton('Publish your booking page');

    expect(screen).toHavePathname('/booking-page');
  });

  test('can be hidden', async () => {
    await openCalendar(await createTestBusiness(server));

    await pressButton('Hide checklist');

    await waitFor(() => expect(screen.queryAllByText('Share your link').length).toBe(0));
  });
});
