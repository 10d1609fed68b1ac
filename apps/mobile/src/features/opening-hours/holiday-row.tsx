import type { Holiday } from '@salon/api/routes/date-hours';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/switch-row';
import { useToasts } from '../../components/use-toasts';
import { useSaveDateHours } from './date-hours-queries';

export function HolidayRow({ holiday, isClosed }: { holiday: Holiday; isClosed: boolean }): ReactNode {
  const { formatLongDate } = useFormatters();
  const saveDateHours = useSaveDateHours();
  const { showError } = useToasts();
  const closure = useMutation({
    mutationFn: (shouldClose: boolean) => saveDateHours(holiday.date, shouldClose ? [] : null),
    onError: showError,
  });

  return (
    <SwitchRow
      title={holiday.name}
      subtitle={formatLongDate(holiday.date)}
      value={closure.isPending ? closure.variables : isClosed}
      disabled={closure.isPending}
      onChange={(shouldClose) => closure.mutate(shouldClose)}
    />
  );
}
