import { useLingui } from '@lingui/react/macro';
import type { PreviewEvent } from '@salon/api/routes/imports';
import type { EventKind } from '@salon/domain/calendar-import';
import type { Formatters } from '@salon/domain/formatters';
import { addDays } from '@salon/domain/local-date';
import { getDatePart, getTimePart } from '@salon/domain/wall-clock';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { OptionRow, type RowOption } from './option-row';

interface EventRowProps {
  event: PreviewEvent;
  disabled: boolean;
  onChange: (kind: EventKind) => void;
}

export function EventRow({ event, disabled, onChange }: EventRowProps): ReactNode {
  const { t } = useLingui();
  const { occurrenceCount } = event;
  const period = formatEventPeriod(event, useFormatters());
  const matchedNames = [event.clientName, event.serviceName].filter(Boolean).join(' · ');
  const options: RowOption<EventKind>[] = [
    { value: 'appointment', label: t`Appointment`, tone: 'primary' },
    { value: 'timeBlock', label: t`Time block`, tone: 'slate' },
    { value: 'skipped', label: t`Skip`, tone: 'neutral' },
  ];

  return (
    <OptionRow
      title={event.title || t`No title`}
      subtitle={occurrenceCount > 1 ? t`${period} · ${occurrenceCount} times` : period}
      options={options.filter(({ value }) => value !== 'appointment' || event.canBeAppointment)}
      value={event.kind}
      disabled={disabled}
      onChange={onChange}
    >
      {matchedNames && event.kind === 'appointment' ? (
        <Text variant="caption" color="primary">{t`Recognised: ${matchedNames}`}</Text>
      ) : null}
    </OptionRow>
  );
}

function formatEventPeriod({ start, end, isAllDay }: PreviewEvent, formatters: Formatters): string {
  const { formatShortDate, formatDateTime } = formatters;
  if (isAllDay) {
    const dates = new Set([getDatePart(start), addDays(getDatePart(end), -1)]);
    return [...dates].map(formatShortDate).join(' – ');
  }
  return `${formatDateTime(start)}–${getDatePart(start) === getDatePart(end) ? getTimePart(end) : formatDateTime(end)}`;
}
