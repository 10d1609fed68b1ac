import { useLingui } from '@lingui/react/macro';
import type { Client } from '@salon/api/routes/clients';
import { isRewardReady } from '@salon/domain/loyalty';
import { Button } from '@salon/ui/components/button';
import { StampCard } from '@salon/ui/components/stamp-card';
import type { ReactNode } from 'react';
import { useActionRunner } from '../../components/use-action-runner';
import { useConfirmation } from '../../components/use-confirmation';
import { useToasts } from '../../components/use-toasts';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';
import { useBusiness } from '../business/business-queries';

/** The owner's view of a client's stamp card. Renders nothing while loyalty is off. */
export function ClientStampCard({ client, children }: { client: Client; children?: ReactNode }): ReactNode {
  const { t } = useLingui();
  const { data: business } = useBusiness();
  const { runAction, isRunning } = useActionRunner();
  const { showSuccess } = useToasts();
  const askConfirmation = useConfirmation();
  const enqueueWrite = useEnqueueWrite();

  if (!business?.loyaltyEnabled) return null;
  const visitsNeeded = business.loyaltyVisitsNeeded;

  async function redeemReward(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t`Redeem the reward?`,
      message: t`This takes ${visitsNeeded} stamps off the card.`,
      confirmLabel: t`Redeem`,
    });
    if (!isConfirmed) return;

    await enqueueWrite({ routeKey: 'POST /api/clients/:id/redeem', params: { id: client.id }, body: {} });
    showSuccess(t`The reward has been redeemed`);
  }

  return (
    <StampCard
      businessName={business.name}
      stampCount={client.stampCount}
      visitsNeeded={visitsNeeded}
      reward={business.loyaltyReward}
    >
      {isRewardReady(client, business) && (
        <Button label={t`Redeem reward`} disabled={isRunning} onPress={() => runAction(redeemReward)} />
      )}
      {children}
    </StampCard>
  );
}
