import type { Business } from '@salon/api/routes/business';
import type { Calendar } from '@salon/api/routes/calendar';
import type { StaffMember } from '@salon/api/routes/staff';
import { getOpeningHoursOnDate } from '@salon/domain/opening-hours';
import { listClosedRanges, listStaffColumns, selectColumn, type CalendarColumn } from './calendar-columns';
import { getPageStart, listPageDates, type CalendarView } from './calendar-pages';
import { layOutColumn, type ColumnLayout } from './column-layout';
import { canFitWeek, getStaffColumnWidth } from './grid-geometry';
import type { MinuteRange } from './minute-ranges';

/** What all pages of the grid have in common. */
export interface GridOptions {
  view: CalendarView;
  business: Business;
  staff: StaffMember[];
  /** Whether more than one staff member is active. */
  hasTeam: boolean;
  /** Whose week the week view shows. `undefined` shows everyone's. */
  weekStaffMember: StaffMember | undefined;
  pageWidth: number;
}

export interface PageColumn extends CalendarColumn, ColumnLayout {
  closedRanges: MinuteRange[];
}

export interface PageLayout {
  columns: PageColumn[];
  columnWidth: number;
  /** How far the columns extend past the page's width. */
  maxScrollX: number;
}

/** On a narrow phone, the closed days without items give their width to the other days. */
export function listWeekColumns(calendar: Calendar, pageIndex: number, options: GridOptions): CalendarColumn[] {
  const { business, weekStaffMember, pageWidth } = options;
  const columns = listPageDates('week', pageIndex).map((date) => selectColumn(calendar, date, weekStaffMember));
  if (canFitWeek(pageWidth)) return columns;

  const usedColumns = columns.filter(
    ({ date, appointments, timeBlocks }) =>
      getOpeningHoursOnDate(business, date).length > 0 || appointments.length > 0 || timeBlocks.length > 0,
  );
  return usedColumns.length > 0 ? usedColumns : columns;
}

export function layOutPage(calendar: Calendar, pageIndex: number, options: GridOptions): PageLayout {
  const { view, business, staff, pageWidth } = options;
  const columns =
    view === 'day'
      ? listStaffColumns(calendar, getPageStart(view, pageIndex), staff)
      : listWeekColumns(calendar, pageIndex, options);
  const columnWidth = view === 'day' ? getStaffColumnWidth(pageWidth, columns.length) : pageWidth / columns.length;

  return {
    columns: columns.map((column) => ({
      ...column,
      ...layOutColumn(column, columnWidth),
      closedRanges: listClosedRanges(column, business),
    })),
    columnWidth,
    maxScrollX: Math.max(Math.round(columns.length * columnWidth - pageWidth), 0),
  };
}
