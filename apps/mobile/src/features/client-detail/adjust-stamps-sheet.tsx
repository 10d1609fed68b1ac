import { useLingui } from '@lingui/react/macro';
import { MAX_STAMP_DELTA, type Client } from '@salon/api/routes/clients';
import { Button } from '@salon/ui/components/button';
import { ErrorNotice } from '@salon/ui/components/error-notice';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../components/bottom-sheet';
import { Stepper } from '../../components/stepper';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';

export function AdjustStampsSheet({ client, onClose }: { client: Client; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const enqueueWrite = useEnqueueWrite();
  const [stampDelta, setStampDelta] = useState(0);
  const { id, stampCount } = client;

  const adjustment = useMutation({
    mutationFn: () =>
      enqueueWrite({ routeKey: 'POST /api/clients/:id/adjust-stamps', params: { id }, body: { stampDelta } }),
    onSuccess: onClose,
  });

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
      <ErrorNotice error={adjustment.error} />
      <Button
        label={t`Save`}
        disabled={stampDelta === 0}
        isLoading={adjustment.isPending}
        onPress={() => adjustment.mutate()}
      />
    </BottomSheet>
  );
}
