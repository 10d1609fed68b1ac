import { summarizePayment, type PaymentSummary } from '@salon/domain/payment-summary';
import type { Selectable, Updateable } from 'kysely';
import { publishChange } from '../../change-events/publish-change';
import { runTransaction, type ServerContext, type WriteContext } from '../../context';
import type { Database } from '../../database/connection';
import type { BusinessRow } from '../../database/locks';
import type { Payments } from '../../database/tables';
import { paymentRecordJson } from './payment-record';

export interface PaymentRow extends Selectable<Payments>, PaymentSummary {}

/** The context in which a payment can change. `business` is missing after the business was deleted. */
export interface PaymentWriteContext extends WriteContext {
  business: BusinessRow | undefined;
}

type PaymentRowKey =
  | { id: string }
  | { appointmentId: string }
  | { payoutAccountId: string; checkoutId: string }
  | { payoutAccountId: string; providerRef: string };

export async function findPaymentRow(database: Database, key: PaymentRowKey): Promise<PaymentRow | undefined> {
  const row = await database
    .selectFrom('payments')
    .selectAll()
    .select(paymentRecordJson.as('record'))
    .where((expression) => expression.and(key))
    .executeTakeFirst();
  return row && { ...row, ...summarizePayment(row.record) };
}

export async function getPaymentRow(database: Database, paymentId: string): Promise<PaymentRow> {
  const payment = await findPaymentRow(database, { id: paymentId });
  if (!payment) throw new Error(`Payment ${paymentId} does not exist`);
  return payment;
}

/** Locks the payment's business, if it still exists, and then the payment. */
export function runPaymentTransaction<Result>(
  serverContext: ServerContext,
  paymentId: string,
  operation: (context: PaymentWriteContext, payment: PaymentRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(serverContext, async (context) => {
    const { transaction } = context;
    const paymentQuery = transaction.selectFrom('payments').select('businessId').where('id', '=', paymentId);
    const business = await transaction
      .selectFrom('businesses')
      .selectAll()
      .where('id', '=', paymentQuery)
      .forNoKeyUpdate()
      .executeTakeFirst();
    await paymentQuery.forNoKeyUpdate().execute();

    return operation({ ...context, business }, await getPaymentRow(transaction, paymentId));
  });
}

export async function updatePaymentRow(
  database: Database,
  paymentId: string,
  changes: Updateable<Payments>,
): Promise<void> {
  await database.updateTable('payments').set(changes).where('id', '=', paymentId).execute();
}

/** A payment is part of the payment list and of its appointment. */
export async function publishPaymentChange(
  { business, ...context }: PaymentWriteContext,
  { id, appointmentId }: PaymentRow,
): Promise<void> {
  if (!business) return;
  await publishChange(
    { ...context, business },
    { resource: 'payments', id },
    { resource: 'calendar', id: appointmentId ?? undefined },
  );
}
