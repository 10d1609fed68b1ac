import type { CsvFile } from '@salon/api/routes/exports';
import type { DateRange } from '@salon/api/schemas/time';
import { toDateTimeString, toInstantRange, toLocalDate } from '@salon/domain/amsterdam-time';
import { getTimePart } from '@salon/domain/wall-clock';
import { sql } from 'kysely';
import { createCsvFile, formatEuros, type CsvColumn, type ExportContext } from './create-csv-file';

interface LedgerEntry {
  kind: 'payment' | 'refund';
  occurredAt: Date;
  receivedCents: number;
  refundedCents: number;
  providerRef: string | null;
  appointmentId: string | null;
  clientName: string | null;
  serviceNames: string | null;
}

const KIND_LABELS = { payment: { nl: 'Betaling', en: 'Payment' }, refund: { nl: 'Terugbetaling', en: 'Refund' } };

const COLUMNS: CsvColumn<LedgerEntry>[] = [
  { header: { nl: 'Datum', en: 'Date' }, getValue: (entry) => toLocalDate(entry.occurredAt) },
  { header: { nl: 'Tijd', en: 'Time' }, getValue: (entry) => getTimePart(toDateTimeString(entry.occurredAt)) },
  { header: { nl: 'Soort', en: 'Type' }, getValue: (entry, locale) => KIND_LABELS[entry.kind][locale] },
  { header: { nl: 'Klant', en: 'Client' }, getValue: (entry) => entry.clientName },
  { header: { nl: 'Behandeling', en: 'Service' }, getValue: (entry) => entry.serviceNames },
  { header: { nl: 'Ontvangen', en: 'Received' }, getValue: (entry) => formatEuros(entry.receivedCents) },
  { header: { nl: 'Terugbetaald', en: 'Refunded' }, getValue: (entry) => formatEuros(entry.refundedCents) },
  { header: { nl: 'Kenmerk', en: 'Reference' }, getValue: (entry) => entry.providerRef },
  { header: { nl: 'Afspraak-ID', en: 'Appointment ID' }, getValue: (entry) => entry.appointmentId },
];

/** A refund is a row on its own date, so a later refund does not change a period that the bookkeeper has closed. */
export async function exportPayments(
  { database, businessId, locale }: ExportContext,
  { from, to }: DateRange,
): Promise<CsvFile> {
  const { start, end } = toInstantRange({ from, to });
  const { rows } = await sql<LedgerEntry>`
    with entries as (
      select 'payment' as kind, paid_at as occurred_at, amount_cents as received_cents, 0 as refunded_cents,
        provider_ref, appointment_id, sequence_number
      from payments
      where business_id = ${businessId}
      union all
      select 'refund', refunds.created_at, 0, refunds.amount_cents, refunds.provider_ref, appointment_id, sequence_number
      from refunds
      join payments on payments.id = payment_id
      where refunds.business_id = ${businessId} and refunds.status = 'succeeded'
    )
    select entries.*, clients.name as client_name, (
      select string_agg(name, ' + ' order by line_index) from appointment_services where appointment_id = appointments.id
    ) as service_names
    from entries
    left join appointments on appointments.id = appointment_id
    left join clients on clients.id = client_id
    where occurred_at >= ${start} and occurred_at < ${end}
    order by occurred_at, entries.sequence_number, kind
  `.execute(database);

  const baseName = { nl: `betalingen_${from}_${to}`, en: `payments_${from}_${to}` };
  return createCsvFile(locale, { baseName, columns: COLUMNS, rowBatches: [rows] });
}
