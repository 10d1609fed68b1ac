import { useLingui } from '@lingui/react/macro';
import { MAX_STAMP_DELTA, type Client } from '@salon/api/routes/clients';
import { Button } from '@salon/ui/components/button';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../components/bottom-sheet';
import { Stepper } from '../../components/stepper';
import { useActionRunner } from '../../components/use-action-runner';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';

export function AdjustStampsSheet({ client, onClose }: { client: Client; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { runAction, isRunning } = useActionRunner();
  const enqueueWrite = useEnqueueWrite();
  const [stampDelta, setStampDelta] = useState(0);
  const { id, stampCount } = client;

  async function saveAdjustment(): Promise<void> {
    await enqueueWrite({ routeKey: 'POST /api/clients/:id/adjust-stamps', params: { id }, body: { stampDelta } });
    onClose();
  }

  return (
    <BottomSheet title={t`Adjust stamps`} onClose={onClose}>
      <Stepper
        label={t`Stamps`}
        hint={t`For example, to take over the stamps of a paper card.`}
        value={stampDelta}
        onChange={setStampDelta}
        min={-Math.min(stampCount, MAX_STAMP_DELTA)}
        max={MAX_STAMP_DELTA}
        formatValue={(delta) => String(stampCount + delta)}
      />
      <Button
        label={t`Save`}
        disabled={stampDelta === 0}
        isLoading={isRunning}
        onPress={() => runAction(saveAdjustment)}
      />
    </BottomSheet>
  );
}
