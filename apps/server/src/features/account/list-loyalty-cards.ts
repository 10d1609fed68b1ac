import type { LoyaltyCard } from '@salon/api/routes/account';
import { isRewardReady } from '@salon/domain/loyalty';
import type { ServerContext } from '../../context';
import { isAccountClient } from './account-access';

export async function listLoyaltyCards({ database }: ServerContext, email: string): Promise<LoyaltyCard[]> {
  const rows = await database
    .selectFrom('clients')
    .innerJoin('businesses', 'businesses.id', 'clients.businessId')
    .select(['clients.id', 'clients.name as clientName', 'stampCount'])
    .select(['businesses.name', 'slug', 'loyaltyEnabled', 'loyaltyVisitsNeeded', 'loyaltyReward'])
    .where(isAccountClient(email))
    .where('loyaltyEnabled', '=', true)
    .orderBy('businesses.name')
    .orderBy('sequenceNumber')
    .execute();

  return rows.map(({ id, clientName, stampCount, ...business }) => ({
    id,
    clientName,
    stampCount,
    isRewardReady: isRewardReady({ stampCount }, business),
    business,
  }));
}
