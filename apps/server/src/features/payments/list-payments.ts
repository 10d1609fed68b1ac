import { createNotFoundError } from '@salon/api/errors';
import type { PaymentPage } from '@salon/api/routes/payments';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { summarizePayment } from '@salon/domain/payment-summary';
import { sql, type NotNull, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import { serviceLinesJson } from '../services/service-lines';
import { paymentRecordJson } from './payment-record';
import { findPaymentRow } from './payment-row';

const PAGE_SIZE = 50;

/** Lists the received payments, newest first. `cursor` is the id of the previous page's last payment. */
export async function listPayments(database: Database, businessId: string, cursor?: string): Promise<PaymentPage> {
  if (cursor && (await findPaymentRow(database, { id: cursor }))?.businessId !== businessId) {
    throw createNotFoundError('Payment', cursor);
  }

  const isAfterCursor = sql<SqlBool>`(payments.paid_at, payments.sequence_number) < (
    select paid_at, sequence_number from payments where id = ${cursor}
  )`;
  const rows = await database
    .selectFrom('payments')
    .leftJoin('appointments', 'appointments.id', 'payments.appointmentId')
    .leftJoin('clients', 'clients.id', 'appointments.clientId')
    .select(['payments.id', 'amountCents', 'providerRef', 'payments.createdAt', 'paidAt'])
    .select(['appointmentId', 'startAt', 'clients.name as clientName'])
    .select([paymentRecordJson.as('record'), serviceLinesJson.as('services')])
    .where('payments.businessId', '=', businessId)
    .where('paidAt', 'is not', null)
    .$narrowType<{ paidAt: NotNull; providerRef: NotNull }>()
    .$if(cursor !== undefined, (query) => query.where(isAfterCursor))
    .orderBy('paidAt', 'desc')
    .orderBy('payments.sequenceNumber', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  const items = rows.slice(0, PAGE_SIZE).map(({ record, services, startAt, ...row }) => {
    const summary = summarizePayment(record);
    return {
      ...row,
      ...summary,
      status: summary.paymentStatus,
      method: 'ideal' as const,
      createdAt: toDateTimeString(row.createdAt),
      paidAt: toDateTimeString(row.paidAt),
      appointmentStart: startAt && toDateTimeString(startAt),
      serviceNames: services.map(({ name }) => name),
    };
  });
  return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}
