import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import type { ReactNode } from 'react';
import { useActionRunner } from '../../components/use-action-runner';
import { useConfirmation } from '../../components/use-confirmation';
import { useToasts } from '../../components/use-toasts';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';

export function RedeemRewardButton({ clientId, visitsNeeded }: { clientId: string; visitsNeeded: number }): ReactNode {
  const { t } = useLingui();
  const { runAction, isRunning } = useActionRunner();
  const { showSuccess } = useToasts();
  const askConfirmation = useConfirmation();
  const enqueueWrite = useEnqueueWrite();

  async function redeemReward(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t`Redeem the reward?`,
      message: t`This takes ${visitsNeeded} stamps off the card.`,
      confirmLabel: t`Redeem`,
    });
    if (!isConfirmed) return;

    await enqueueWrite({ routeKey: 'POST /api/clients/:id/redeem', params: { id: clientId }, body: {} });
    showSuccess(t`The reward has been redeemed`);
  }

  return <Button label={t`Redeem reward`} disabled={isRunning} onPress={() => runAction(redeemReward)} />;
}
