import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { CalendarImportResult } from '@salon/api/routes/imports';
import { EmptyState } from '@salon/ui/components/empty-state';
import { ListRow } from '@salon/ui/components/list-row';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { EventWarningSection } from './event-problem-sections';
import { PagedSection } from './paged-section';

export function CalendarResult({ result }: { result: CalendarImportResult }): ReactNode {
  const { t } = useLingui();
  const { formatDateTime } = useFormatters();
  const { appointmentCount, timeBlockCount } = result;
  const timeBlockMessage = t({
    message: plural(timeBlockCount, { one: 'And # time block', other: 'And # time blocks' }),
  });

  return (
    <>
      <EmptyState
        icon={Check}
        title={t({ message: plural(appointmentCount, { one: '# appointment added', other: '# appointments added' }) })}
        message={timeBlockCount > 0 ? timeBlockMessage : undefined}
      />
      <PagedSection
        title={t`Overlapping, so skipped`}
        items={result.overlappingOccurrences}
        renderItem={({ title, start }) => <ListRow title={title || t`No title`} subtitle={formatDateTime(start)} />}
      />
      <EventWarningSection warnings={result.warnings} />
    </>
  );
}
