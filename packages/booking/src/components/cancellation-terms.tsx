import { useLingui } from '@lingui/react/macro';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { calculateCancellationDeadline, isPastDeadline } from '@salon/domain/cancellation';
import type { DateTimeString } from '@salon/domain/wall-clock';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { useBookingContext } from '../booking-provider';

interface CancellationTermsProps {
  start: DateTimeString;
  cancelCutoffHours: number;
  depositCents: number;
}

/** States the cancellation deadline and the amount at stake. */
export function CancellationTerms({ start, cancelCutoffHours, depositCents }: CancellationTermsProps): ReactNode {
  const { t } = useLingui();
  const { formatDateTime, formatPrice } = useFormatters();
  const { getCurrentTime } = useBookingContext();
  const deadlineTime = calculateCancellationDeadline(new Date(start), cancelCutoffHours);
  const deadline = formatDateTime(toDateTimeString(deadlineTime));
  const deposit = formatPrice(depositCents);

  function describeTerms(): string {
    if (isPastDeadline(deadlineTime, getCurrentTime())) {
      return depositCents > 0
        ? t`Free cancellation ended on ${deadline}. If you cancel or don't show up, the salon keeps the ${deposit} deposit.`
        : t`This appointment is too soon to move online. You can cancel it for free.`;
    }
    return depositCents > 0
      ? t`Move or cancel for free until ${deadline}. After that, or if you don't show up, the salon keeps the ${deposit} deposit.`
      : t`Move or cancel for free until ${deadline}.`;
  }

  return (
    <Text variant="caption" color="textMuted">
      {describeTerms()}
    </Text>
  );
}
