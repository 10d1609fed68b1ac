import type { BusinessWriteContext } from '../../context';

export async function insertPayment(
  { transaction, business, now }: BusinessWriteContext,
  payment: { appointmentId: string; amountCents: number },
): Promise<void> {
  const { id: businessId, payoutAccountId } = business;
  if (!payoutAccountId) throw new Error(`Business ${businessId} has no payoutAccountId`);

  await transaction
    .insertInto('payments')
    .values({ ...payment, businessId, payoutAccountId, createdAt: now })
    .execute();
}
