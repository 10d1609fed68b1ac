import type { Business } from '@salon/api/routes/business';
import type { StaffMember } from '@salon/api/routes/staff';
import { localDateSchema } from '@salon/api/schemas/time';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import type { LocalDate } from '@salon/domain/local-date';
import { getDatePart } from '@salon/domain/wall-clock';
import { Column, Row } from '@salon/ui/components/layout';
import { QueryContent } from '@salon/ui/components/query-content';
import { SCREEN_MARGIN } from '@salon/ui/theme/metrics';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCurrentTime } from '../../components/use-current-time';
import { useBusiness } from '../business/business-queries';
import { useStaff } from '../staff/staff-queries';
import { AddButton } from './add-button';
import { CalendarGrid, type CalendarGridHandle } from './calendar-grid';
import { CalendarHeader } from './calendar-header';
import { CompleteDayButton } from './complete-day-button';
import { suggestStart } from './day-actions';
import { selectWeekStaffMember } from './layout/calendar-columns';
import type { CalendarView } from './layout/calendar-pages';
import { TIME_AXIS_WIDTH } from './layout/grid-geometry';
import { StaffFilter } from './staff-filter';
import { WaitlistButton } from './waitlist-button';
import { WeekStrip } from './week-strip';

export function CalendarScreen(): ReactNode {
  const businessQuery = useBusiness();
  const staffQuery = useStaff();

  return (
    <QueryContent query={businessQuery}>
      {(business) => (
        <QueryContent query={staffQuery}>
          {(staff) => <CalendarContent business={business} staff={staff} />}
        </QueryContent>
      )}
    </QueryContent>
  );
}

function CalendarContent({ business, staff }: { business: Business; staff: StaffMember[] }): ReactNode {
  const params = useLocalSearchParams<{ date?: string }>();
  const now = toDateTimeString(useCurrentTime());
  const today = getDatePart(now);
  const date = localDateSchema.allows(params.date) ? params.date : today;
  const pageWidth = useWindowDimensions().width - TIME_AXIS_WIDTH;
  const gridRef = useRef<CalendarGridHandle>(null);
  const activeStaff = useMemo(() => staff.filter(({ active }) => active), [staff]);
  const [view, setView] = useState<CalendarView>('day');
  // The week of a whole team has no room for names, so the filter starts at one staff member.
  const [filterStaffId, setFilterStaffId] = useState(activeStaff[0]?.id ?? null);

  const options = useMemo(() => {
    const hasTeam = activeStaff.length > 1;
    const weekStaffMember = selectWeekStaffMember(staff, filterStaffId);
    return { view, business, staff, hasTeam, weekStaffMember, pageWidth };
  }, [view, business, staff, activeStaff, filterStaffId, pageWidth]);
  const hasStaffFilter = view === 'week' && options.hasTeam;
  const staffId = hasStaffFilter ? options.weekStaffMember?.id : undefined;

  function selectDate(newDate: LocalDate): void {
    // Without the parameter, the calendar advances to the new day after midnight.
    router.setParams({ date: newDate === today ? undefined : newDate });
  }

  function showDay(newDate: LocalDate): void {
    selectDate(newDate);
    setView('day');
  }

  function showCurrentTime(): void {
    selectDate(today);
    gridRef.current?.scrollToNow();
  }

  return (
    <>
      <CalendarHeader
        date={date}
        today={today}
        view={view}
        onDateChange={selectDate}
        onViewChange={setView}
        onTodayPress={showCurrentTime}
      />
      {hasStaffFilter && <StaffFilter staff={activeStaff} staffId={staffId ?? null} onChange={setFilterStaffId} />}
      <WeekStrip date={date} today={today} options={options} onDateChange={selectDate} onDayPress={showDay} />
      <CalendarGrid key={view} ref={gridRef} date={date} now={now} options={options} onDateChange={selectDate} />
      <Row gap="md" align="flex-end" style={styles.floatingButtons}>
        {view === 'day' && (
          <Column gap="sm" align="flex-start" style={styles.dayButtons}>
            <WaitlistButton date={date} />
            <CompleteDayButton date={date} now={now} />
          </Column>
        )}
        <AddButton slot={{ start: suggestStart(business, date, now), staffId }} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  floatingButtons: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  dayButtons: { flexShrink: 1, pointerEvents: 'box-none' },
});
