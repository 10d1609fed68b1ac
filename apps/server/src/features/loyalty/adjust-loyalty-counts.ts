import { sql } from 'kysely';
import type { BusinessWriteContext } from '../../context';

interface LoyaltyAdjustment {
  visitDelta: number;
  stampDelta: number;
}

/** `stampCount` stops at 0, because a stamp that is taken back may already have been redeemed. */
export async function adjustLoyaltyCounts(
  { transaction, business }: BusinessWriteContext,
  clientId: string,
  { visitDelta, stampDelta }: LoyaltyAdjustment,
): Promise<void> {
  await transaction
    .updateTable('clients')
    .set({ visitCount: sql`visit_count + ${visitDelta}`, stampCount: sql`greatest(stamp_count + ${stampDelta}, 0)` })
    .where('id', '=', clientId)
    .where('businessId', '=', business.id)
    .execute();
}
