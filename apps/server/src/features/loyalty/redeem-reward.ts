import { ApiError, createIdTakenError } from '@salon/api/errors';
import { getCountsAfterRedemption, isRewardReady } from '@salon/domain/loyalty';
import type { BusinessWriteContext } from '../../context';
import { getClientRow } from '../clients/get-client-row';
import { updateClientRow } from '../clients/update-client-row';

export async function redeemReward(
  context: BusinessWriteContext,
  clientId: string,
  redemptionId: string | undefined,
): Promise<void> {
  const { transaction, business, now } = context;
  const client = await getClientRow(context, clientId);
  if (!isRewardReady(client, business)) {
    const cause = business.loyaltyEnabled
      ? `stampCount (${client.stampCount}) is below loyaltyVisitsNeeded (${business.loyaltyVisitsNeeded})`
      : 'loyaltyEnabled is false';
    throw new ApiError('reward_not_ready', `Client ${clientId} has no reward to redeem: ${cause}`);
  }

  await transaction
    .insertInto('rewardRedemptions')
    .values({ id: redemptionId, clientId, redeemedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createIdTakenError('Redemption', redemptionId));
  await updateClientRow(context, clientId, getCountsAfterRedemption(client, business));
}
