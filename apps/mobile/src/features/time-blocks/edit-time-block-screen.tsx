import { useLingui } from '@lingui/react/macro';
import type { TimeBlock } from '@salon/api/routes/calendar';
import { QueryContent } from '@salon/ui/components/query-content';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { KEEP_FORM_OPEN } from '../../components/form-screen';
import { NotFoundState } from '../../components/not-found-state';
import { useConfirmation } from '../../components/use-confirmation';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';
import { useTimeBlock } from '../schedule/calendar-queries';
import { TimeBlockForm } from './time-block-form';
import { toPeriod } from './time-block-period';

export function EditTimeBlockScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const timeBlockQuery = useTimeBlock(id);
  return (
    <QueryContent query={timeBlockQuery}>
      {(timeBlock) => <EditTimeBlockForm initialTimeBlock={timeBlock} />}
    </QueryContent>
  );
}

function EditTimeBlockForm({ initialTimeBlock }: { initialTimeBlock: TimeBlock | null }): ReactNode {
  const { t } = useLingui();
  const askConfirmation = useConfirmation();
  const enqueueWrite = useEnqueueWrite();
  // A deleted time block becomes `null` before this screen has closed.
  const [timeBlock] = useState(initialTimeBlock);

  if (!timeBlock) return <NotFoundState />;
  const { id, staffId, reason } = timeBlock;

  async function confirmAndDelete(): Promise<unknown> {
    const isConfirmed = await askConfirmation({
      title: t`Delete this time block?`,
      message: t`Clients can book this time again.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    return isConfirmed ? enqueueWrite({ routeKey: 'DELETE /api/time-blocks/:id', params: { id } }) : KEEP_FORM_OPEN;
  }

  return (
    <TimeBlockForm
      title={t`Edit time block`}
      defaultValues={{ ...toPeriod(timeBlock), staffId, reason: reason ?? '' }}
      onSubmit={(body) => enqueueWrite({ routeKey: 'PATCH /api/time-blocks/:id', params: { id }, body })}
      destructiveAction={{ label: t`Delete time block`, run: confirmAndDelete }}
    />
  );
}
