import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { EventConflict, EventWarning, PreviewEvent } from '@salon/api/routes/imports';
import type { EventKind } from '@salon/domain/calendar-import';
import { ListRow } from '@salon/ui/components/list-row';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { PagedSection } from './paged-section';

/** A conflict without a message does not matter for that kind. */
const CONFLICT_MESSAGES: Record<EventKind, Partial<Record<EventConflict['reason'], MessageDescriptor>>> = {
  appointment: {
    overlaps_appointment: msg`Overlaps an appointment in your calendar, so it's skipped.`,
    overlaps_event: msg`Overlaps another item in this file. Only the earlier appointment is added.`,
    over_time_block: msg`Falls in blocked time, and is still added.`,
    outside_opening_hours: msg`Falls outside your opening hours, and is still added.`,
    outside_working_hours: msg`Falls outside the working hours, and is still added.`,
  },
  timeBlock: { overlaps_appointment: msg`Overlaps an appointment, which stays in your calendar.` },
  skipped: {},
};

const WARNING_MESSAGES: Record<EventWarning['reason'], MessageDescriptor> = {
  invalid_time: msg`The start or end time is missing or wrong.`,
  unknown_time_zone: msg`The time zone is unknown.`,
  unsupported_recurrence: msg`The repeat pattern can't be read.`,
};

export function ConflictSection({ events }: { events: PreviewEvent[] }): ReactNode {
  const { t } = useLingui();
  const { formatDateTime } = useFormatters();
  const items = events.flatMap(({ title, kind, conflicts }) =>
    conflicts.flatMap(({ start, reason }) => {
      const message = CONFLICT_MESSAGES[kind][reason];
      return message ? [{ title, start, message }] : [];
    }),
  );

  return (
    <PagedSection
      title={t`Conflicts`}
      items={items}
      renderItem={({ title, start, message }) => (
        <ListRow title={title || t`No title`} subtitle={formatDateTime(start)}>
          <Text variant="detail" color="warning">
            {t(message)}
          </Text>
        </ListRow>
      )}
    />
  );
}

export function EventWarningSection({ warnings }: { warnings: EventWarning[] }): ReactNode {
  const { t } = useLingui();
  return (
    <PagedSection
      title={t`Unreadable, so skipped`}
      items={warnings}
      renderItem={({ title, reason }) => (
        <ListRow title={title || t`No title`} subtitle={t(WARNING_MESSAGES[reason])} />
      )}
    />
  );
}
