import { ApiError } from '@salon/api/errors';
import type { EmailSource } from '@salon/api/routes/clients';
import type { ContactDetails } from '@salon/api/schemas/contact';
import type { BusinessWriteContext } from '../../context';
import { getAppointmentRow } from '../appointments/appointment-row';
import { clearEmailConflicts } from '../clients/clear-email-conflicts';
import { updateClient } from '../clients/update-client';

/** Replaces the client's name, phone number and e-mail address with those entered at booking. */
export async function copyContactDetails(context: BusinessWriteContext, appointmentId: string): Promise<void> {
  const { clientId, ...contactDetails } = await getEnteredContactDetails(context, appointmentId);
  await updateClient(context, clientId, contactDetails);
}

export async function resolveEmailConflict(
  context: BusinessWriteContext,
  appointmentId: string,
  emailSource: EmailSource,
): Promise<void> {
  if (emailSource === 'booking') {
    const { clientId, email } = await getEnteredContactDetails(context, appointmentId);
    await updateClient(context, clientId, { email });
  } else {
    // contactEmail is null if the account with that address has been deleted.
    const { clientId, contactEmail } = await getAppointmentRow(context, appointmentId);
    if (clientId) await clearEmailConflicts(context, clientId, contactEmail);
  }
}

async function getEnteredContactDetails(
  context: BusinessWriteContext,
  appointmentId: string,
): Promise<ContactDetails & { clientId: string }> {
  const appointment = await getAppointmentRow(context, appointmentId);
  const { clientId, attendeeName, contactName, contactPhone, contactEmail } = appointment;
  if (!clientId || !contactName || !contactPhone || !contactEmail) {
    throw new ApiError('no_contact_details', `Appointment ${appointmentId} has no contact details from a booking`);
  }
  // In a booking for someone else, the client record is the attendee's.
  return { clientId, name: attendeeName ?? contactName, phone: contactPhone, email: contactEmail };
}
