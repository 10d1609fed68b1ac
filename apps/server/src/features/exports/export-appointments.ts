import type { CsvFile } from '@salon/api/routes/exports';
import type { DateRange } from '@salon/api/schemas/time';
import { getDatePart, getTimePart } from '@salon/domain/wall-clock';
import { createCsvFile, formatEuros, type CsvColumn, type ExportContext } from './create-csv-file';
import { readAppointmentBatches, type ExportedAppointment } from './read-appointment-batches';

const STATUS_LABELS = {
  pending_payment: { nl: 'Wacht op betaling', en: 'Awaiting payment' },
  confirmed: { nl: 'Bevestigd', en: 'Confirmed' },
  completed: { nl: 'Afgerond', en: 'Completed' },
  no_show: { nl: 'No-show', en: 'No-show' },
  cancelled: { nl: 'Geannuleerd', en: 'Cancelled' },
};

const SOURCE_LABELS = { online: { nl: 'Online', en: 'Online' }, manual: { nl: 'Door de salon', en: 'By the salon' } };

const COLUMNS: CsvColumn<ExportedAppointment>[] = [
  { header: { nl: 'Datum', en: 'Date' }, getValue: (row) => getDatePart(row.appointment.start) },
  { header: { nl: 'Van', en: 'Start' }, getValue: (row) => getTimePart(row.appointment.start) },
  { header: { nl: 'Tot', en: 'End' }, getValue: (row) => getTimePart(row.appointment.end) },
  { header: { nl: 'Klant', en: 'Client' }, getValue: (row) => row.appointment.clientName },
  { header: { nl: 'Behandeling', en: 'Service' }, getValue: (row) => row.serviceNames },
  { header: { nl: 'Medewerker', en: 'Staff member' }, getValue: (row) => row.staffName },
  { header: { nl: 'Status', en: 'Status' }, getValue: (row, locale) => STATUS_LABELS[row.appointment.status][locale] },
  { header: { nl: 'Geboekt', en: 'Booked' }, getValue: (row, locale) => SOURCE_LABELS[row.appointment.source][locale] },
  { header: { nl: 'Prijs', en: 'Price' }, getValue: (row) => formatEuros(row.appointment.priceCents) },
  { header: { nl: 'Online betaald', en: 'Paid online' }, getValue: (row) => formatEuros(row.appointment.paidCents) },
  { header: { nl: 'Terugbetaald', en: 'Refunded' }, getValue: (row) => formatEuros(row.appointment.refundedCents) },
  { header: { nl: 'Ingehouden', en: 'Kept' }, getValue: (row) => formatEuros(row.appointment.keptCents) },
  { header: { nl: 'Afspraak-ID', en: 'Appointment ID' }, getValue: (row) => row.appointment.id },
];

export async function exportAppointments(
  { database, businessId, locale }: ExportContext,
  { from, to }: DateRange,
): Promise<CsvFile> {
  return createCsvFile(locale, {
    baseName: { nl: `afspraken_${from}_${to}`, en: `appointments_${from}_${to}` },
    columns: COLUMNS,
    rowBatches: readAppointmentBatches(database, businessId, { from, to }),
  });
}
