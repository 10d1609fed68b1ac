import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { createTestBusiness, createTestService, createTestStaffMember } from '@salon/server/test/factories';
import { createDepositBusiness, createPaidBooking } from '@salon/server/test/payment-factories';
import { fillConfirmForm, getMainHeading, openPage, openPickTime, pressButton } from './support/client-actions';
import { test } from './support/fixtures';

const screens = {
  'the home page': (page, _business, server) => openPage(page, server.url),
  'Business Page': (page, business) => openPage(page, business.bookingPageUrl),
  'Pick Time': (page, business) => openPickTime(page, business),
  Confirm: fillConfirmForm,
  'account deletion': async (page, _business, server) => {
    await openPage(page, `${server.url}/delete-account`);
    await pressButton(page, 'Send code');
  },
  Move: async (page, business) => {
    await openPage(page, `${(await createPaidBooking(business)).managementUrl}/move`);
    await pressButton(page, '14:00');
  },
  'a hovered footer link': async (page, _business, server) => {
    await openPage(page, server.url);
    await page.getByRole('link', { name: 'Privacy' }).hover();
  },
  'the appointment': async (page, business) => openPage(page, (await createPaidBooking(business)).managementUrl),
  'the cancel dialog': async (page, business) => {
    await openPage(page, (await createPaidBooking(business)).managementUrl);
    await pressButton(page, 'Cancel appointment');
  },
};

for (const [screenName, openScreen] of Object.entries(screens)) {
  test(`axe finds no violation on ${screenName} in either theme`, async ({ page, server }) => {
    const business = await createDepositBusiness(server);
    await createTestService(business, { name: 'Beard trim' });
    await createTestStaffMember(business);
    await openScreen(page, business, server);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    }
  });
}

async function pressTabUntilFocused(page: Page, control: Locator) {
  while (!(await control.evaluate((element) => element === document.activeElement))) await page.keyboard.press('Tab');
}

test('books with only the keyboard', async ({ page, server }) => {
  await openPage(page, (await createTestBusiness(server)).bookingPageUrl);

  await pressTabUntilFocused(page, page.getByRole('link', { name: "Men's cut" }));
  await page.keyboard.press('Enter');
  await pressTabUntilFocused(page, page.getByRole('link', { name: '09:30' }));
  await page.keyboard.press('Enter');
  await pressTabUntilFocused(page, page.getByLabel('Your name'));
  for (const text of ['Fleur Bakker', '0612345678', 'fleur@example.com']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Tab');
  }
  await pressTabUntilFocused(page, page.getByRole('button', { name: 'Book with obligation to pay' }));
  await page.keyboard.press('Enter');

  await expect(getMainHeading(page)).toHaveText("You're booked");
});

test('keeps the focus on a day after selecting it', async ({ page, server }) => {
  await openPickTime(page, await createTestBusiness(server));

  await page.getByRole('link', { name: 'Thursday 10 June' }).press('Enter');

  await expect(page.getByRole('link', { name: 'Thursday 10 June, selected' })).toBeFocused();
});

test('selects a payment option with Space', async ({ page, server }) => {
  await fillConfirmForm(page, await createDepositBusiness(server));
  const option = page.getByRole('radio', { name: 'Pay the full €25.00 now' });

  await option.press('Space');

  await expect(option).toBeChecked();
});

test('selects the other payment option with an arrow key', async ({ page, server }) => {
  await fillConfirmForm(page, await createDepositBusiness(server));

  await page.getByRole('radio', { checked: true }).press('ArrowDown');

  await expect(page.getByRole('radio', { name: 'Pay the full €25.00 now', checked: true })).toBeFocused();
});

test('moves the focus to the outcome after a cancellation', async ({ page, server }) => {
  await openPage(page, (await createPaidBooking(await createDepositBusiness(server))).managementUrl);

  await pressButton(page, 'Cancel appointment');
  await pressButton(page, 'Yes, cancel it');

  await expect(page.locator(':focus')).toHaveText(/^Appointment cancelled/);
});

test('returns the focus to the cancel button when Escape closes its dialog', async ({ page, server }) => {
  await openPage(page, (await createPaidBooking(await createDepositBusiness(server))).managementUrl);
  const cancelButton = page.getByRole('button', { name: 'Cancel appointment' });
  await cancelButton.press('Enter');
  await expect(cancelButton).not.toBeFocused();

  await page.keyboard.press('Escape');

  await expect(cancelButton).toBeFocused();
});
