import type { LocalDate } from '@salon/domain/local-date';
import { getDatePart, type DateTimeString } from '@salon/domain/wall-clock';
import { Separator } from '@salon/ui/components/card';
import { Column } from '@salon/ui/components/layout';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { GridGestures } from './gestures/grid-gestures';
import { PagerPages, ScrollingRow } from './gestures/pager-pages';
import { usePager } from './gestures/use-pager';
import { useVerticalScroll } from './gestures/use-vertical-scroll';
import { GridOverlay } from './grid-overlay';
import { GridPage } from './grid/grid-page';
import { GridScrollView } from './grid/grid-scroll-view';
import { NowContext } from './grid/now-line';
import { StaffHeaders } from './grid/staff-headers';
import { TimeAxis } from './grid/time-axis';
import { getOpeningMinute, getTodayScrollMinute, isWithinBusinessDay } from './layout/calendar-columns';
import { getPageIndex, moveDateToPage } from './layout/calendar-pages';
import { toMinuteOffset } from './layout/minute-ranges';
import type { GridOptions } from './layout/page-layout';
import { usePageLayout } from './use-page-layout';

export interface CalendarGridHandle {
  scrollToNow: () => void;
}

interface CalendarGridProps {
  ref: Ref<CalendarGridHandle>;
  date: LocalDate;
  now: DateTimeString;
  options: GridOptions;
  onDateChange: (date: LocalDate) => void;
}

export function CalendarGrid({ ref, date, now, options, onDateChange }: CalendarGridProps): ReactNode {
  const { view, business, pageWidth } = options;
  const today = getDatePart(now);
  const currentMinute = toMinuteOffset(today, now);
  const openingMinute = getOpeningMinute(business, date);
  const todayScrollMinute = getTodayScrollMinute(business, today, currentMinute);
  const pageIndex = getPageIndex(view, date);
  const containsToday = pageIndex === getPageIndex(view, today);
  const { layout, query } = usePageLayout(pageIndex, options);
  const verticalScroll = useVerticalScroll();
  const pager = usePager({
    pageIndex,
    pageWidth,
    maxScrollX: layout.maxScrollX,
    onPageChange: (newIndex) => onDateChange(moveDateToPage(view, date, newIndex)),
  });

  useImperativeHandle(ref, () => ({
    scrollToNow: () => verticalScroll.scrollToMinute(todayScrollMinute, { animated: true }),
  }));

  const containedTodayRef = useRef(containsToday);
  // A calendar that was opened in the evening would otherwise show only closed hours on every other day.
  const revealOpeningHours = useEffectEvent(() => {
    const hasLeftToday = containedTodayRef.current && !containsToday;
    containedTodayRef.current = containsToday;
    if (!hasLeftToday || isWithinBusinessDay(business, verticalScroll.getCenterMinute())) return;
    verticalScroll.scrollToMinute(openingMinute, { animated: true });
  });
  useEffect(() => revealOpeningHours(), [containsToday]);

  function renderPage(index: number): ReactNode {
    return (
      <ScrollingRow pager={pager}>
        <GridPage pageIndex={index} options={options} />
      </ScrollingRow>
    );
  }

  return (
    <>
      {view === 'day' && layout.columns.length > 1 && <StaffHeaders layout={layout} pager={pager} />}
      <Separator />
      <Column isFlexible>
        <GridGestures
          layout={layout}
          stepMinutes={business.slotStepMinutes}
          pager={pager}
          verticalScroll={verticalScroll}
        >
          <GridScrollView
            verticalScroll={verticalScroll}
            initialMinute={containsToday ? todayScrollMinute : openingMinute}
            onRefresh={query.refetch}
          >
            <TimeAxis currentMinute={containsToday ? currentMinute : null} />
            <NowContext value={now}>
              <PagerPages pager={pager} renderPage={renderPage} />
            </NowContext>
          </GridScrollView>
        </GridGestures>
        <GridOverlay query={query} layout={layout} business={business} />
      </Column>
    </>
  );
}
