import { capitalizeText } from '@salon/domain/formatters';
import { joinServiceNames } from '@salon/domain/service-names';
import type { TimeOfDay } from '@salon/domain/wall-clock';
import type { ServerConfig } from '../../config';
import type { WriteContext } from '../../context';
import { getPickTimeUrl, getWaitlistUrl } from '../../public-urls';
import { getWording } from '../notifications/get-wording';
import { omitEmptyDetails } from '../notifications/message-parts';
import { enqueueNotifications, type Message, type Notification } from '../notifications/notification';
import { createGuestRecipient, getAccountsByEmail, type Recipient } from '../notifications/recipients';
import { renderSalonEmail } from '../notifications/render-salon-email';
import type { WaitlistRow } from './waitlist-row';

type WaitlistEvent = { type: 'joined' } | { type: 'slot_opened'; firstTime: TimeOfDay };

export async function notifyWaitingClients(
  context: WriteContext,
  entries: WaitlistRow[],
  event: WaitlistEvent,
): Promise<void> {
  const emails = entries.map(({ email }) => email);
  const accountsByEmail = await getAccountsByEmail(context, emails);

  const notifications = entries.map((entry): Notification => {
    const recipient = accountsByEmail.get(entry.email) ?? createGuestRecipient(entry.email, entry.locale);
    const message = createWaitlistMessage(context.config, recipient, entry, event);
    return { recipient, message, channels: event.type === 'joined' ? 'email_only' : 'push_and_email' };
  });
  await enqueueNotifications(context, notifications);
}

function createWaitlistMessage(
  config: ServerConfig,
  recipient: Recipient,
  entry: WaitlistRow,
  event: WaitlistEvent,
): Message {
  const { business, date, serviceIds, staffId } = entry;
  const { locale, texts, formatLongDate } = getWording(recipient.locale);
  const hasSlot = event.type === 'slot_opened';
  const title = texts.waitlist.titles[event.type];
  const serviceNames = joinServiceNames(entry.serviceNames);

  return {
    push: {
      title,
      body: `${serviceNames} ${formatLongDate(date)} · ${business.name}`,
      data: { screen: 'pick_time', slug: business.slug, serviceIds, date, staffId },
    },
    email: renderSalonEmail(business, recipient.email, {
      locale,
      subject: `${title}: ${formatLongDate(date)}`,
      heading: title,
      paragraphs: [hasSlot ? texts.waitlist.slotOpened : texts.waitlist.joined],
      highlight: { title: capitalizeText(formatLongDate(date)), subtitle: serviceNames },
      details: omitEmptyDetails([
        { label: texts.labels.staff, value: entry.staffName },
        { label: texts.waitlist.firstTime, value: hasSlot && event.firstTime },
      ]),
      button: hasSlot
        ? { label: texts.waitlist.bookButton, url: getPickTimeUrl(config, business.slug, entry) }
        : undefined,
      notes: [],
      secondaryLink: { label: texts.waitlist.leaveLink, url: getWaitlistUrl(config, entry.token) },
    }),
  };
}
