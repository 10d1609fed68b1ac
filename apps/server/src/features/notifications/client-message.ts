import type { PushData } from '@salon/api/push-data';
import { isPastDeadline } from '@salon/domain/cancellation';
import { formatPhone } from '@salon/domain/phone';
import { preventLineBreaks } from '@salon/domain/prevent-line-breaks';
import type { WriteContext } from '../../context';
import type { EmailDetail, EmailLink } from '../../email/email-content';
import { getManagementUrl } from '../../public-urls';
import { createCalendarFile } from '../calendar-files/create-calendar-file';
import type { AppointmentGroup, AppointmentSnapshot } from './appointment-snapshot';
import { getWording, type Wording } from './get-wording';
import {
  createTimeHighlight,
  formatInstant,
  listAppointmentDetails,
  omitEmptyDetails,
  summarizeAppointments,
} from './message-parts';
import type { Message } from './notification';
import type { Recipient } from './recipients';
import { renderSalonEmail } from './render-salon-email';

export interface ClientEvent {
  type: 'confirmed' | 'moved' | 'cancelled' | 'business_deleted' | 'late_payment' | 'reminder';
  appointments: AppointmentGroup;
  previousStartAt?: string;
}

export function createClientMessage({ config, now }: WriteContext, recipient: Recipient, event: ClientEvent): Message {
  const { type, appointments } = event;
  const [appointment] = appointments;
  const { business, status, attendeeName, managementToken } = appointment;
  const wording = getWording(recipient.locale);
  const title = wording.texts.client.titles[type];
  const summary = summarizeAppointments(wording, appointments);
  const isCancelled = status === 'cancelled';

  const email = renderSalonEmail(business, recipient.email, {
    locale: recipient.locale,
    subject: `${title}: ${summary}`,
    heading: title,
    paragraphs: isCancelled ? [describeCancellation(wording, event), ...describeSettlement(wording, appointment)] : [],
    highlight: createTimeHighlight(wording, appointment),
    details: omitEmptyDetails([
      ...listAppointmentDetails(wording, appointments, event),
      { label: wording.texts.labels.attendee, value: attendeeName },
      ...(isCancelled ? [] : listPriceDetails(wording, appointment)),
    ]),
    button: createButton(wording, event, getManagementUrl(config, managementToken), now),
    notes: isCancelled ? [] : [describeTerms(wording, appointment, now)],
  });
  const changesCalendar = type !== 'reminder' && type !== 'late_payment';
  const attachments = changesCalendar ? [createCalendarFile(config, appointments, recipient.locale)] : [];

  return {
    email: { ...email, attachments },
    push: { title, body: `${summary} · ${business.name}`, data: createPushData(event) },
  };
}

function createPushData({ type, appointments: [{ id: appointmentId, managementToken }] }: ClientEvent): PushData {
  return type === 'business_deleted'
    ? { screen: 'my_appointments', appointmentId }
    : { screen: 'booking', appointmentId, managementToken };
}

function createButton(
  { texts }: Wording,
  { type, appointments: [appointment] }: ClientEvent,
  url: string,
  now: Date,
): EmailLink | undefined {
  if (type === 'business_deleted') return undefined;
  const { rebookButton, cancelButton, manageButton } = texts.client;
  if (appointment.status === 'cancelled') return { label: rebookButton, url };
  return { label: isPastDeadline(appointment.cancellationDeadline, now) ? cancelButton : manageButton, url };
}

function listPriceDetails({ texts, formatPrice }: Wording, appointment: AppointmentSnapshot): EmailDetail[] {
  const { services, priceCents, retainedCents } = appointment;
  const isFromPrice = services.some((service) => service.isFromPrice);
  const formatServicePrice = (cents: number): string =>
    isFromPrice ? texts.formatFromPrice(formatPrice(cents)) : formatPrice(cents);

  const priceDetail = { label: texts.labels.price, value: formatServicePrice(priceCents) };
  if (retainedCents === 0) return [priceDetail];
  return [
    priceDetail,
    { label: texts.labels.paid, value: formatPrice(retainedCents) },
    { label: texts.labels.due, value: formatServicePrice(priceCents - retainedCents) },
  ];
}

function describeTerms(wording: Wording, appointment: AppointmentSnapshot, now: Date): string {
  const { cancellationDeadline, depositCents, retainedCents, business } = appointment;
  const texts = wording.texts.client;
  const isLate = isPastDeadline(cancellationDeadline, now);
  const deadlineText = isLate
    ? texts.describePassedDeadline(formatNonBreakingPhone(business.phone))
    : texts.describeDeadline(formatInstant(wording, cancellationDeadline));

  const paidDepositCents = Math.min(depositCents, retainedCents);
  if (paidDepositCents === 0) return deadlineText;
  const describeDeposit = isLate ? texts.describeLateDepositTerms : texts.describeDepositTerms;
  return `${deadlineText} ${describeDeposit(wording.formatPrice(paidDepositCents))}`;
}

function describeCancellation(wording: Wording, { type, appointments: [appointment] }: ClientEvent): string {
  const texts = wording.texts.client;
  if (type === 'late_payment') return texts.latePayment;
  if (type === 'business_deleted') {
    return `${texts.businessDeleted} ${texts.describeRebookingByPhone(formatNonBreakingPhone(appointment.business.phone))}`;
  }
  return appointment.cancellationReason === 'by_client' ? texts.cancelledByClient : texts.cancelledBySalon;
}

function describeSettlement({ texts, formatPrice }: Wording, appointment: AppointmentSnapshot): string[] {
  const { retainedCents, pendingRefundCents, business } = appointment;
  const paragraphs: string[] = [];
  if (retainedCents > 0) paragraphs.push(texts.client.describeKeptDeposit(formatPrice(retainedCents)));
  if (pendingRefundCents > 0) {
    const refundText = texts.client.describeRefund(formatPrice(pendingRefundCents));
    paragraphs.push(`${refundText} ${texts.client.describeMissingRefund(formatNonBreakingPhone(business.phone))}`);
  }
  return paragraphs;
}

function formatNonBreakingPhone(phone: string): string {
  return preventLineBreaks(formatPhone(phone));
}
