import {
  createBusinessFields,
  createTestBooking,
  createTestBusiness,
  createUniqueSlug,
  listAppointments,
  listSlotTimes,
  setTestDateHours,
  signInUser,
} from '@salon/server/test/factories';
import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import Svg from 'react-native-svg';
import { renderApp } from './support/render-app';
import { server } from './support/server';
import { answerDialog, fillField, pickValue, pressButton, pressControl, toggleSwitch } from './support/user-actions';

async function openSalonScreen(rowName, overrides = {}) {
  const business = await createTestBusiness(server, overrides);
  const { device } = await renderApp({ session: business.session, url: '/salon' });
  await pressButton(rowName);
  return { business, device };
}

async function saveForm({ api }) {
  await pressButton('Save');
  await waitFor(() => expect(screen).toHavePathname('/salon'));
  return api.request('GET /api/business', {});
}

describe('Onboarding', () => {
  async function openOnboarding() {
    const owner = await signInUser(server);
    const user = await owner.api.request('PATCH /api/me', { body: { role: 'owner', locale: 'en' } });
    await renderApp({ session: { ...owner.session, user } });
    return owner;
  }

  async function completeOnboarding() {
    await fillField('Salon name', createUniqueSlug());
    await fillField('Street and town', 'Oudegracht 12, Utrecht');
    await fillField('Phone number', '030 123 4567');
    await pressButton('Save');
  }

  test('suggests a slug from the name', async () => {
    await openOnboarding();

    await fillField('Salon name', "Renée's Haar & Zo");

    expect(await screen.findByText(/^Clients book at renees-haar-zo\./)).toBeOnTheScreen();
  });

  test('keeps a typed slug when the name changes', async () => {
    await openOnboarding();
    await fillField('Web address', 'renee');

    await fillField('Salon name', 'Haar & Zo');

    expect(screen.getByLabelText('Web address')).toHaveDisplayValue('renee');
  });

  test('explains a reserved slug', async () => {
    await openOnboarding();

    await fillField('Web address', 'Admin');

    expect(await screen.findByRole('alert')).toHaveTextContent(/This address is reserved/);
  });

  test('puts the tabs below Services', async () => {
    await openOnboarding();
    await completeOnboarding();
    await screen.findByRole('button', { name: 'Add service' });

    await act(async () => router.back());

    expect(await screen.findByLabelText('Salon')).toBeOnTheScreen();
  });

  test('continues with the business that another device has created', async () => {
    const owner = await openOnboarding();
    await screen.findByText('Set up your salon');
    await owner.api.request('POST /api/business', { body: createBusinessFields() });

    await completeOnboarding();

    expect(await screen.findByRole('button', { name: 'Add service' })).toBeOnTheScreen();
  });

  test('links to Settings, where a user without a business can sign out', async () => {
    await openOnboarding();

    await pressButton('Settings');

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });
});

describe('Booking Page', () => {
  test('publishes the page', async () => {
    const { business } = await openSalonScreen('Booking page', { published: false });

    await toggleSwitch('Published');

    await screen.findByText('Clients can book day and night.');
    expect(await listSlotTimes(business)).toContain('10:00');
  });

  test('names a service that is not bookable online before publishing', async () => {
    const service = { name: 'Balayage', depositType: 'fixed', depositValue: 500 };
    const { device } = await openSalonScreen('Booking page', { published: false, service });

    await toggleSwitch('Published');

    const dialog = await answerDialog(device, 'Cancel');
    expect(dialog.message).toBe('Not bookable online: a deposit needs a connected payout account\n• Balayage');
  });

  test('returns to the Payments tab from a payout warning', async () => {
    await openSalonScreen('Booking page', { service: { depositType: 'fixed', depositValue: 500 } });

    await pressButton('Go to Payments');

    await screen.findByRole('button', { name: 'Connect payout account' });
    expect(router.canDismiss()).toBe(false);
  });

  test('previews an unpublished page', async () => {
    await openSalonScreen('Booking page', { published: false, service: { name: 'Balayage' } });

    await pressButton(/Preview/);

    expect(await screen.findByText('Open today 09:00–17:00')).toBeOnTheScreen();
    expect(screen.getByText('Balayage')).toBeOnTheScreen();
  });

  test('shares the QR code as an image', async () => {
    const { business, device } = await openSalonScreen('Booking page');
    const qrCode = await screen.findByRole('img', { name: /^QR code/ });
    // Only the native view can draw the image.
    jest.spyOn(qrCode.findByType(Svg).instance, 'toDataURL').mockImplementation((callback) => callback('cG5n'));

    await pressButton('Save or print QR code');

    expect(device.dependencies.sharePngImage).toHaveBeenCalledWith(`${business.slug}-qr.png`, 'cG5n');
  });

  test('copies the link', async () => {
    const { business, device } = await openSalonScreen('Booking page');

    await pressButton('Copy link');

    expect(device.dependencies.copyText).toHaveBeenCalledWith(business.bookingPageUrl);
  });

  test('shares the link', async () => {
    const { business, device } = await openSalonScreen('Booking page');

    await pressButton('Share');

    expect(device.dependencies.shareText).toHaveBeenCalledWith(business.bookingPageUrl);
  });
});

describe('settings of the business', () => {
  test('saves the details and a new slug', async () => {
    const { business } = await openSalonScreen('Salon details');
    const slug = createUniqueSlug();

    await fillField('Web address', slug);
    await fillField('KvK number (optional)', '1234 5678');

    expect(await saveForm(business)).toMatchObject({ slug, kvkNumber: '12345678', phone: business.phone });
  });

  test('saves the booking rules and keeps a value that is not a preset', async () => {
    const { business } = await openSalonScreen('Booking rules', { minNoticeMinutes: 45 });

    await pressButton(/Book ahead/);
    await pressControl('radio', '90 days');
    await pressButton(/Start times every/);
    await pressControl('radio', '20 min');

    expect(await saveForm(business)).toMatchObject({
      minNoticeMinutes: 45,
      bookingHorizonDays: 90,
      slotStepMinutes: 20,
    });
  });

  test('saves the loyalty settings', async () => {
    const { business } = await openSalonScreen(/Loyalty card/, { loyaltyEnabled: false, loyaltyVisitsNeeded: 10 });

    await toggleSwitch('Give stamps');
    await pressButton('Decrease: Visits needed for a reward');
    await fillField('Reward', 'Free cut');

    expect(await saveForm(business)).toMatchObject({
      loyaltyEnabled: true,
      loyaltyVisitsNeeded: 9,
      loyaltyReward: 'Free cut',
    });
  });
});

describe('opening hours', () => {
  const tuesdayHours = { weekday: 2, start: '09:00', end: '17:00' };
  const openHoursForm = () => openSalonScreen('Opening hours', { openingHours: [tuesdayHours] });

  test('saves a second interval that ends at midnight as 24:00', async () => {
    const { business } = await openHoursForm();

    await pressButton('Add hours on Tuesday');
    await pickValue('Tuesday until, 20:00', '00:00');

    const { openingHours } = await saveForm(business);
    expect(openingHours).toEqual([tuesdayHours, { weekday: 2, start: '18:00', end: '24:00' }]);
  });

  test('copies the hours of a day to other days', async () => {
    const { business } = await openHoursForm();

    await pressButton('Copy Tuesday to other days');
    await pressControl('checkbox', 'Friday');
    await pressButton('Copy hours');

    const { openingHours } = await saveForm(business);
    expect(openingHours).toEqual([tuesdayHours, { ...tuesdayHours, weekday: 5 }]);
  });

  test('shows an error beside overlapping intervals', async () => {
    await openHoursForm();

    await pressButton('Add hours on Tuesday');
    await pickValue('Tuesday from, 18:00', '16:00');

    expect(screen.getByRole('alert')).toHaveTextContent('These times overlap');
  });

  test('names the appointment that closing earlier affects, and does not cancel it', async () => {
    const { business, device } = await openHoursForm();
    await createTestBooking(business, { start: '2027-06-08T16:00', name: 'Sanne de Vries' });
    await pickValue('Tuesday until, 17:00', '15:00');

    await pressButton('Save');
    const dialog = await answerDialog(device, 'Save anyway');

    await waitFor(() => expect(screen).toHavePathname('/salon'));
    expect(dialog.message).toContain('Tue 8 Jun 16:00 · Sanne de Vries');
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

  test('sets other hours for one date', async () => {
    await openSalonScreen('Holidays and exceptions');

    await pressButton(/Add a day/);
    await pickValue(/^Date/, '2027-06-10');
    await pickValue('Thursday 10 June until, 18:00', '21:00');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /09:00–21:00/ })).toHaveTextContent(/Thursday 10 June/);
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

test('offers notifications on a new phone of a published salon', async () => {
  const { session } = await createTestBusiness(server);
  const { device } = await renderApp({ session, url: '/salon' });

  await pressButton('Turn on notifications');

  await waitFor(() => expect(device.dependencies.push.getToken).toHaveBeenCalled());
});
