import { capitalizeText } from '@salon/domain/formatters';
import type { WeekdayHours } from '@salon/domain/opening-hours';
import { ListCard } from '@salon/ui/components/card';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useState, type ReactNode } from 'react';
import { CopyHoursSheet } from './copy-hours-sheet';
import { DayHoursEditor } from './day-hours-editor';
import { listDayRanges, replaceDayRanges, WEEKDAYS_FROM_MONDAY } from './weekly-hours';

interface WeeklyHoursEditorProps {
  /** Shown for a day without hours. */
  closedLabel: string;
  weeklyHours: WeekdayHours[];
  /** The salon's saved opening hours, if it has any. */
  regularHours?: WeekdayHours[];
  onChange: (weeklyHours: WeekdayHours[]) => void;
}

export function WeeklyHoursEditor({
  closedLabel,
  weeklyHours,
  regularHours = [],
  onChange,
}: WeeklyHoursEditorProps): ReactNode {
  const { formatWeekday } = useFormatters();
  const [copiedWeekday, setCopiedWeekday] = useState<number | null>(null);

  function copyHours(sourceWeekday: number, targetWeekdays: number[]): void {
    onChange(replaceDayRanges(weeklyHours, targetWeekdays, listDayRanges(weeklyHours, sourceWeekday)));
    setCopiedWeekday(null);
  }

  return (
    <>
      <ListCard>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <DayHoursEditor
            key={weekday}
            dayName={capitalizeText(formatWeekday(weekday))}
            closedLabel={closedLabel}
            ranges={listDayRanges(weeklyHours, weekday)}
            regularRanges={listDayRanges(regularHours, weekday)}
            onChange={(ranges) => onChange(replaceDayRanges(weeklyHours, [weekday], ranges))}
            onCopy={() => setCopiedWeekday(weekday)}
          />
        ))}
      </ListCard>
      {copiedWeekday !== null && (
        <CopyHoursSheet
          sourceWeekday={copiedWeekday}
          onCopy={(targetWeekdays) => copyHours(copiedWeekday, targetWeekdays)}
          onClose={() => setCopiedWeekday(null)}
        />
      )}
    </>
  );
}
