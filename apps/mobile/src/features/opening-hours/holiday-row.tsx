import { useLingui } from '@lingui/react/macro';
import type { Holiday } from '@salon/api/routes/date-hours';
import { formatHours } from '@salon/domain/formatters';
import type { TimeRange } from '@salon/domain/opening-hours';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/switch-row';
import { useConfirmation } from '../../components/use-confirmation';
import { useToasts } from '../../components/use-toasts';
import { useSaveDateHours } from './date-hours-queries';

interface HolidayRowProps {
  holiday: Holiday;
  /** The date-specific hours of the holiday, if it has any. */
  hours: TimeRange[] | undefined;
}

export function HolidayRow({ holiday, hours }: HolidayRowProps): ReactNode {
  const { t } = useLingui();
  const { formatLongDate } = useFormatters();
  const saveDateHours = useSaveDateHours();
  const { showError } = useToasts();
  const askConfirmation = useConfirmation();
  const closure = useMutation({ mutationFn: setClosed, onError: showError });

  async function setClosed(shouldClose: boolean): Promise<void> {
    if (hours && hours.length > 0) {
      const isConfirmed = await askConfirmation({
        title: t`Close on ${{ holidayName: holiday.name }}?`,
        message: t`This replaces the hours that you set for that day: ${{ hours: formatHours(hours) }}.`,
        confirmLabel: t`Close all day`,
      });
      if (!isConfirmed) return;
    }
    await saveDateHours(holiday.date, shouldClose ? [] : null);
  }

  return (
    <SwitchRow
      title={holiday.name}
      subtitle={formatLongDate(holiday.date)}
      value={closure.isPending ? closure.variables : hours?.length === 0}
      disabled={closure.isPending}
      onChange={(shouldClose) => closure.mutate(shouldClose)}
    />
  );
}
