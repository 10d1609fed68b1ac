import type { Calendar } from '@salon/api/routes/calendar';
import type { QueryState } from '@salon/ui/components/query-content';
import { useMemo } from 'react';
import { useCalendarWeek } from '../schedule/calendar-queries';
import { getPageStart } from './layout/calendar-pages';
import { layOutPage, type GridOptions, type PageLayout } from './layout/page-layout';

export const EMPTY_CALENDAR: Calendar = { appointments: [], timeBlocks: [] };

/** The layout has empty columns until `query` has data. */
export function usePageLayout(
  pageIndex: number,
  options: GridOptions,
): { layout: PageLayout; query: QueryState<Calendar> } {
  const query = useCalendarWeek(getPageStart(options.view, pageIndex));
  const calendar = query.data ?? EMPTY_CALENDAR;
  const layout = useMemo(() => layOutPage(calendar, pageIndex, options), [calendar, pageIndex, options]);
  return { layout, query };
}
