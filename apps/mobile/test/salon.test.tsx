import { createCompletedAppointment } from '@salon/server/test/appointment-actions';
import {
  createBusinessFields,
  createTestBusiness,
  createTestClient,
  createUniqueSlug,
  listSlotTimes,
  signInUser,
} from '@salon/server/test/factories';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import Svg from 'react-native-svg';
import { renderApp } from './support/render-app';
import { openSalonScreen, saveSalonForm } from './support/salon-actions';
import { server } from './support/server';
import { answerDialog, fillField, pressButton, pressControl, toggleSwitch } from './support/user-actions';

describe('Onboarding', () => {
  async function openOnboarding() {
    const owner = await signInUser(server);
    const user = await owner.api.request('PATCH /api/me', { body: { role: 'owner', locale: 'en' } });
    await renderApp({ session: { ...owner.session, user } });
    return owner;
  }

  async function completeOnboarding() {
    await fillField('Salon name', createUniqueSlug());
    await fillField('Street, number and town', 'Oudegracht 12, Utrecht');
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

    await screen.findByText('Everyone can see your page.');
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

    expect(device.dependencies.shareFile).toHaveBeenCalledWith({
      type: 'png',
      filename: `${business.slug}-qr.png`,
      content: 'cG5n',
    });
  });

  test('says that the link of an unpublished page does not work yet', async () => {
    const { session } = await createTestBusiness(server, { published: false });

    await renderApp({ session, url: '/booking-page' });

    expect(await screen.findByText('This link works once your page is published.')).toBeOnTheScreen();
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

    expect(await saveSalonForm(business)).toMatchObject({ slug, kvkNumber: '12345678', phone: business.phone });
  });

  test('saves the booking rules', async () => {
    const { business } = await openSalonScreen('Booking rules');

    await pressButton(/Book ahead/);
    await pressControl('radio', '90 days');
    await pressButton(/Start times every/);
    await pressControl('radio', '20 min');

    expect(await saveSalonForm(business)).toMatchObject({ bookingHorizonDays: 90, slotStepMinutes: 20 });
  });

  test('keeps a booking rule that is not a preset', async () => {
    const { business } = await openSalonScreen('Booking rules', { minNoticeMinutes: 45 });

    expect(await saveSalonForm(business)).toMatchObject({ minNoticeMinutes: 45 });
  });

  test('saves the loyalty settings', async () => {
    const { business } = await openSalonScreen(/Loyalty card/, { loyaltyEnabled: false, loyaltyVisitsNeeded: 10 });

    await toggleSwitch('Give stamps');
    await pressButton('Decrease: Visits needed for a reward');
    await fillField('Reward', 'Free cut');

    expect(await saveSalonForm(business)).toMatchObject({
      loyaltyEnabled: true,
      loyaltyVisitsNeeded: 9,
      loyaltyReward: 'Free cut',
    });
  });
});

test('offers notifications on a new phone of a published salon', async () => {
  const { session } = await createTestBusiness(server);
  const { device } = await renderApp({ session, url: '/salon' });

  await pressButton('Turn on notifications');

  await waitFor(() => expect(device.dependencies.push.getToken).toHaveBeenCalled());
});

describe('Insights', () => {
  test("describes a month's turnover chart to screen readers", async () => {
    const business = await createTestBusiness(server);
    await createCompletedAppointment(business, { start: '2027-05-04T10:00' });
    await renderApp({ url: '/insights', session: business.session });

    await pressControl('radio', 'Month');
    await pressButton('Previous period');

    expect(await screen.findByLabelText('Turnover per day: Tuesday 4 May €25.00')).toBeOnTheScreen();
  });

  test('lists an overdue client with their interval', async () => {
    const business = await createTestBusiness(server);
    const { id: clientId } = await createTestClient(business, { name: 'Bram Bos' });
    for (const date of ['2027-01-05', '2027-02-02', '2027-03-02']) {
      await createCompletedAppointment(business, { clientId, start: `${date}T10:00` });
    }

    await renderApp({ url: '/insights', session: business.session });

    expect(await screen.findByRole('button', { name: /Bram Bos/ })).toHaveTextContent(/Usually every 4 weeks/);
  });
});
