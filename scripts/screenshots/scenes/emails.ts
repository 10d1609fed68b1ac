import { expect } from '@playwright/test';
import {
  cancelAfterDeadline,
  cancelAsSalon,
  CLIENT,
  createSalonWithBooking,
  failRefund,
  joinWaitlist,
  makeReminderDue,
  moveBooking,
  openSlot,
  payAfterRelease,
} from '../email-triggers';
import type { Scene, SceneContext } from '../scene';

const OWNER = 'emails@example.com';

/** Returns the HTML part of the newest matching e-mail in the dev console, as a data URL. */
async function getEmailUrl({ page, serverUrl }: SceneContext, recipient: string, subject: RegExp): Promise<string> {
  const summary = page.locator('summary', { hasText: subject }).filter({ hasText: recipient });
  const frame = page.locator('details', { has: summary }).locator('iframe').first();
  await expect(async () => {
    await page.goto(`${serverUrl}/dev`);
    expect(await frame.count()).toBe(1);
  }).toPass({ timeout: 20_000 });
  return `data:text/html,${encodeURIComponent(String(await frame.getAttribute('srcdoc')))}`;
}

interface EmailScene {
  name: string;
  recipient: string;
  subject: RegExp;
  /** Makes the server send the e-mail, unless an earlier scene already did. */
  triggerEmail?: (context: SceneContext) => Promise<unknown>;
}

const EMAIL_SCENES: EmailScene[] = [
  { name: 'email-sign-in', recipient: OWNER, subject: /\d{6}/ },
  {
    name: 'email-confirmation',
    recipient: CLIENT.email,
    subject: /confirmed|bevestigd/,
    triggerEmail: createSalonWithBooking,
  },
  { name: 'email-owner-booking', recipient: OWNER, subject: /New booking|Nieuwe boeking/ },
  { name: 'email-moved', recipient: CLIENT.email, subject: /moved|verzet/, triggerEmail: moveBooking },
  { name: 'email-owner-moved', recipient: OWNER, subject: /moved|verzet/ },
  { name: 'email-reminder', recipient: CLIENT.email, subject: /reminder|Herinnering/, triggerEmail: makeReminderDue },
  {
    name: 'email-cancelled-by-client',
    recipient: CLIENT.email,
    subject: /(cancelled|geannuleerd).*14:00/,
    triggerEmail: cancelAfterDeadline,
  },
  { name: 'email-owner-cancelled', recipient: OWNER, subject: /cancelled|geannuleerd/ },
  {
    name: 'email-cancelled-by-salon',
    recipient: CLIENT.email,
    subject: /(cancelled|geannuleerd).*13:00/,
    triggerEmail: cancelAsSalon,
  },
  {
    name: 'email-late-payment',
    recipient: CLIENT.email,
    subject: /being refunded|betaling terug/,
    triggerEmail: payAfterRelease,
  },
  { name: 'email-owner-refund-failed', recipient: OWNER, subject: /failed|mislukt/, triggerEmail: failRefund },
  { name: 'email-waitlist', recipient: CLIENT.email, subject: /waitlist|wachtlijst/, triggerEmail: joinWaitlist },
  { name: 'email-slot-opened', recipient: CLIENT.email, subject: /available|vrijgekomen/, triggerEmail: openSlot },
  {
    name: 'email-salon-deleted',
    recipient: CLIENT.email,
    subject: /(cancelled|geannuleerd).*10:00/,
    triggerEmail: ({ api }) => api.request('DELETE /api/me', {}),
  },
];

export const scenes: Scene[] = EMAIL_SCENES.map(({ name, recipient, subject, triggerEmail }) => ({
  name,
  account: OWNER,
  isFullPage: true,
  async url(context) {
    await triggerEmail?.(context);
    return getEmailUrl(context, recipient, subject);
  },
}));
