import type { Actor } from '@salon/domain/appointment-status';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Refunds } from '../../database/tables';
import { updatePaymentRow, type PaymentRow, type PaymentWriteContext } from './payment-row';

export type RefundRow = Selectable<Refunds>;

export interface RefundRequest {
  amountCents: number;
  requestedBy: Actor;
}

/** Lists the refunds of a payment, oldest first. */
export function listRefundRows(database: Database, paymentId: string): Promise<RefundRow[]> {
  return database.selectFrom('refunds').selectAll().where('paymentId', '=', paymentId).orderBy('createdAt').execute();
}

/** Stores a pending refund. It first covers a failed refund, and only the remainder adds to the granted amount. */
export async function insertRefundRow(
  { transaction, now }: PaymentWriteContext,
  payment: PaymentRow,
  refund: RefundRequest,
): Promise<RefundRow> {
  const addedCents = Math.max(0, refund.amountCents - payment.failedRefundCents);
  const grantedRefundCents = Math.min(payment.grantedRefundCents + addedCents, payment.amountCents);
  await updatePaymentRow(transaction, payment.id, { grantedRefundCents, reconcileAt: now });

  return transaction
    .insertInto('refunds')
    .values({ ...refund, paymentId: payment.id, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}
