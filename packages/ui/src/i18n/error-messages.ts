import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { ApiError, NetworkError, type ErrorCode } from '@salon/api/errors';

export const NO_CONNECTION_MESSAGE = msg`No connection, try again`;

const UNEXPECTED_ERROR_MESSAGE = msg`Something went wrong. Try again.`;

const MESSAGE_BY_ERROR_CODE: Record<ErrorCode, MessageDescriptor> = {
  validation_failed: msg`Check what you entered and try again.`,
  invalid_code: msg`That code is wrong or has expired. Try again or ask for a new one.`,
  invalid_client_file: msg`This file isn't a client list. Choose a CSV or Excel (.xlsx) file.`,
  invalid_calendar_file: msg`This file isn't a readable calendar. Choose an .ics file, and unpack a ZIP file first.`,
  unsupported_calendar_encoding: msg`This calendar stores its text in an outdated format (quoted-printable). Export it again as iCalendar (.ics).`,
  unauthenticated: msg`Sign in again to continue.`,
  account_deleted: msg`This account has been deleted.`,
  business_required: msg`Set up your salon first.`,
  booking_unavailable: msg`Online booking isn't possible right now. Please call the salon.`,
  not_found: msg`This no longer exists.`,
  business_exists: msg`You already have a salon.`,
  slug_taken: msg`This address is already taken`,
  slot_taken: msg`That time is already taken`,
  slots_available: msg`A time has just become available on this day. You can book it right away.`,
  service_not_bookable: msg`This service can't be booked online. Please call the salon.`,
  invalid_transition: msg`The status of this appointment has changed, so this is no longer possible.`,
  appointment_not_started: msg`You can mark a no-show once the appointment has started.`,
  id_taken: msg`This has already been saved.`,
  notes_conflict: msg`These notes were also changed on another device.`,
  notes_too_long: msg`The combined notes are too long. Shorten them first.`,
  reward_not_ready: msg`This stamp card isn't full yet.`,
  no_contact_details: msg`This appointment has no contact details to copy.`,
  last_staff_member: msg`Your team needs at least one member.`,
  deadline_passed: msg`It's too late to change this online. Please call the salon.`,
  nothing_to_refund: msg`There is nothing left to refund.`,
  refund_changed: msg`The refund has changed. Check the amount and try again.`,
  appointments_changed: msg`This client has an appointment or a payment that you haven't seen yet. Check it first.`,
  service_limit_reached: msg`The free plan has room for 5 services. Upgrade to Pro to add more.`,
  already_subscribed: msg`You already have Pro.`,
  not_subscribed: msg`You don't have a subscription yet.`,
  payload_too_large: msg`This is too large to send.`,
  file_too_large: msg`This file is too large. Split it into files of at most 10 MB and 50,000 rows.`,
  unsupported_media_type: msg`This type of file isn't supported.`,
  rate_limited: msg`Too many attempts. Try again later.`,
  too_many_bookings: msg`You have the maximum number of upcoming appointments here. Please call the salon.`,
  internal_error: UNEXPECTED_ERROR_MESSAGE,
  provider_unavailable: msg`This isn't working right now. Try again in a moment.`,
};

export function getErrorMessage(error: unknown): MessageDescriptor {
  if (error instanceof NetworkError) return NO_CONNECTION_MESSAGE;
  // A newer server can send a code that this version of the app does not have.
  if (error instanceof ApiError && error.code in MESSAGE_BY_ERROR_CODE) return MESSAGE_BY_ERROR_CODE[error.code];
  return UNEXPECTED_ERROR_MESSAGE;
}
