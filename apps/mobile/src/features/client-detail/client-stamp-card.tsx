import { useLingui } from '@lingui/react/macro';
import type { Client } from '@salon/api/routes/clients';
import { isRewardReady } from '@salon/domain/loyalty';
import { Button } from '@salon/ui/components/button';
import { StampCard } from '@salon/ui/components/stamp-card';
import { useState, type ReactNode } from 'react';
import { useBusiness } from '../business/business-queries';
import { RedeemRewardButton } from '../clients/redeem-reward-button';
import { AdjustStampsSheet } from './adjust-stamps-sheet';

export function ClientStampCard({ client }: { client: Client }): ReactNode {
  const { t } = useLingui();
  const { data: business } = useBusiness();
  const [isAdjusting, setIsAdjusting] = useState(false);
  if (!business?.loyaltyEnabled) return null;
  const visitsNeeded = business.loyaltyVisitsNeeded;

  return (
    <StampCard
      businessName={business.name}
      stampCount={client.stampCount}
      visitsNeeded={visitsNeeded}
      reward={business.loyaltyReward}
    >
      {isRewardReady(client, business) && <RedeemRewardButton clientId={client.id} visitsNeeded={visitsNeeded} />}
      <Button variant="plain" label={t`Adjust stamps`} onPress={() => setIsAdjusting(true)} />
      {isAdjusting && <AdjustStampsSheet client={client} onClose={() => setIsAdjusting(false)} />}
    </StampCard>
  );
}
