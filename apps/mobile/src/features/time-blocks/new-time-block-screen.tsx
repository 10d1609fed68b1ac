import { useLingui } from '@lingui/react/macro';
import { idSchema } from '@salon/api/schemas/id';
import { dateTimeSchema } from '@salon/api/schemas/time';
import { toDateTimeString, toLocalDate } from '@salon/domain/amsterdam-time';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentTime } from '../../components/use-current-time';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';
import { TimeBlockForm } from './time-block-form';
import { createPeriod } from './time-block-period';

export function NewTimeBlockScreen(): ReactNode {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ start?: string; staffId?: string }>();
  const today = toLocalDate(useCurrentTime());
  const enqueueWrite = useEnqueueWrite();
  const parsedStart = dateTimeSchema(params.start);
  const start = parsedStart instanceof Date ? toDateTimeString(parsedStart) : `${today}T12:00`;
  const staffId = idSchema.allows(params.staffId) ? params.staffId : null;

  return (
    <TimeBlockForm
      title={t`Block time`}
      defaultValues={{ ...createPeriod(start), staffId, reason: '' }}
      onSubmit={(body) => enqueueWrite({ routeKey: 'POST /api/time-blocks', body })}
    />
  );
}
