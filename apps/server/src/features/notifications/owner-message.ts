import type { Actor } from '@salon/domain/appointment-status';
import { PRODUCT_NAME } from '@salon/domain/product';
import type { EmailDetail } from '../../email/email-content';
import { renderEmail } from '../../email/render-email';
import type { AppointmentGroup, AppointmentSnapshot } from './appointment-snapshot';
import { getWording, type Wording } from './get-wording';
import { createTimeHighlight, listAppointmentDetails, omitEmptyDetails, summarizeAppointments } from './message-parts';
import type { Message } from './notification';
import type { Recipient } from './recipients';

export interface OwnerEvent {
  type: 'confirmed' | 'moved' | 'cancelled' | 'refund_failed';
  actor: Actor;
  appointments: AppointmentGroup;
  previousStartAt?: string;
  failedRefundCents?: number;
}

export function createOwnerMessage(owner: Recipient, event: OwnerEvent, clientName: string | null): Message {
  const { type, appointments, failedRefundCents } = event;
  const [appointment] = appointments;
  const wording = getWording(owner.locale);
  const { texts, formatPrice } = wording;
  const title = texts.owner.titles[type];
  const summary = [summarizeAppointments(wording, appointments), clientName].filter(Boolean).join(' · ');

  return {
    push: { title, body: summary, data: { screen: 'appointment_detail', appointmentId: appointment.id } },
    email: renderEmail(owner.email, {
      locale: owner.locale,
      senderName: PRODUCT_NAME,
      subject: `${title}: ${summary}`,
      heading: title,
      paragraphs: failedRefundCents ? [texts.owner.describeFailedRefund(formatPrice(failedRefundCents))] : [],
      highlight: createTimeHighlight(wording, appointment),
      details: omitEmptyDetails([
        { label: texts.labels.client, value: clientName },
        ...listAppointmentDetails(wording, appointments, event),
        ...listPaymentDetails(wording, appointment),
      ]),
      notes: [],
      footerLines: [texts.owner.fallbackNote],
    }),
  };
}

function listPaymentDetails(
  { texts: { labels }, formatPrice }: Wording,
  appointment: AppointmentSnapshot,
): EmailDetail[] {
  const { status, retainedCents, pendingRefundCents } = appointment;
  const isKept = status === 'cancelled' || status === 'no_show';
  return omitEmptyDetails([
    { label: isKept ? labels.kept : labels.paid, value: retainedCents > 0 && formatPrice(retainedCents) },
    { label: labels.refund, value: pendingRefundCents > 0 && formatPrice(pendingRefundCents) },
  ]);
}
