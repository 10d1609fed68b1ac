import type { Actor } from '@salon/domain/appointment-status';
import type { Selectable } from 'kysely';
import type { WriteContext } from '../../context';
import type { Database } from '../../database/connection';
import type { Refunds } from '../../database/tables';

export type RefundRow = Selectable<Refunds>;

export interface RefundRequest {
  amountCents: number;
  requestedBy: Actor;
}

/** Lists the refunds of a payment, oldest first. */
export function listRefundRows(database: Database, paymentId: string): Promise<RefundRow[]> {
  return database.selectFrom('refunds').selectAll().where('paymentId', '=', paymentId).orderBy('createdAt').execute();
}

/** Stores a pending refund. */
export function insertRefundRow(
  { transaction, now }: WriteContext,
  paymentId: string,
  refund: RefundRequest,
): Promise<RefundRow> {
  const businessId = transaction.selectFrom('payments').select('businessId').where('id', '=', paymentId);
  return transaction
    .insertInto('refunds')
    .values({ ...refund, paymentId, businessId, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function isUnsentRefund({ status, providerRef }: RefundRow): boolean {
  return status === 'pending' && providerRef === null;
}
