import { useLingui } from '@lingui/react/macro';
import type { TimeBlock } from '@salon/api/routes/calendar';
import type { Formatters } from '@salon/domain/formatters';
import { getDatePart, getTimePart } from '@salon/domain/wall-clock';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import { QueryContent } from '@salon/ui/components/query-content';
import { Section } from '@salon/ui/components/section';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { toPeriod } from '../time-blocks/time-block-period';
import { useUpcomingLeave } from './team-queries';

export function LeaveSection({ staffId }: { staffId: string }): ReactNode {
  const { t } = useLingui();
  const leaveQuery = useUpcomingLeave(staffId);

  return (
    <Section title={t`Leave and blocked time`}>
      <ListCard>
        <ListRow icon={Plus} title={t`Add leave`} onPress={() => router.push(`/time-blocks/new?staffId=${staffId}`)} />
      </ListCard>
      <QueryContent query={leaveQuery}>
        {(timeBlocks) =>
          timeBlocks.length > 0 && (
            <ListCard>
              {timeBlocks.map((timeBlock) => (
                <LeaveRow key={timeBlock.id} timeBlock={timeBlock} />
              ))}
            </ListCard>
          )
        }
      </QueryContent>
    </Section>
  );
}

function LeaveRow({ timeBlock }: { timeBlock: TimeBlock }): ReactNode {
  const formatters = useFormatters();
  return (
    <ListRow
      title={formatPeriod(timeBlock, formatters)}
      subtitle={timeBlock.reason}
      onPress={() => router.push(`/time-blocks/${timeBlock.id}`)}
    />
  );
}

function formatPeriod(timeBlock: TimeBlock, { formatDateTime, formatShortDate }: Formatters): string {
  const { start, end, isAllDay } = toPeriod(timeBlock);
  const isSingleDay = getDatePart(start) === getDatePart(end);
  if (!isAllDay) return `${formatDateTime(start)} – ${isSingleDay ? getTimePart(end) : formatDateTime(end)}`;

  const firstDay = formatShortDate(getDatePart(start));
  return isSingleDay ? firstDay : `${firstDay} – ${formatShortDate(getDatePart(end))}`;
}
