import type { AppointmentChanges } from '@salon/api/routes/appointments';
import type { BusinessWriteContext } from '../../context';
import { assertNoNotesConflict } from '../../notes-conflict';
import { getAppointmentRow, updateAppointmentRow } from './appointment-row';

export async function updateAppointmentNotes(
  context: BusinessWriteContext,
  appointmentId: string,
  changes: AppointmentChanges,
): Promise<void> {
  const appointment = await getAppointmentRow(context, appointmentId);
  assertNoNotesConflict(appointment.notes, changes);

  await updateAppointmentRow(context, appointment, { notes: changes.notes });
}
