import { useLingui } from '@lingui/react/macro';
import { getIsoWeekNumber, getWeekday, type LocalDate } from '@salon/domain/local-date';
import { getOpeningHoursOnDate } from '@salon/domain/opening-hours';
import { getDatePart } from '@salon/domain/wall-clock';
import { Column, Row } from '@salon/ui/components/layout';
import { Touchable } from '@salon/ui/components/touchable';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { TONES, useColors, type ColorName } from '@salon/ui/theme/colors';
import { spacing } from '@salon/ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useCalendarWeek } from '../schedule/calendar-queries';
import { PagerPages } from './gestures/pager-pages';
import { usePager } from './gestures/use-pager';
import { GridText } from './grid/grid-text';
import { getPageIndex, getPageStart, listPageDates, moveDateToPage } from './layout/calendar-pages';
import { isHoldingSlot } from './layout/column-layout';
import { canFitWeek, TIME_AXIS_WIDTH } from './layout/grid-geometry';
import { listWeekColumns, type GridOptions } from './layout/page-layout';
import { EMPTY_CALENDAR } from './use-page-layout';

const DAY_CIRCLE_SIZE = 34;

interface WeekStripProps {
  date: LocalDate;
  today: LocalDate;
  options: GridOptions;
  onDateChange: (date: LocalDate) => void;
  onDayPress: (date: LocalDate) => void;
}

interface DayProps {
  selectedDate: LocalDate | null;
  today: LocalDate;
  options: GridOptions;
  onPress: (date: LocalDate) => void;
}

/** The days of the week. In the week view they are the column headers. */
export function WeekStrip({ date, today, options, onDateChange, onDayPress }: WeekStripProps): ReactNode {
  // In the day view, the days need not align with the grid, so a narrow phone gives them the week number's width.
  const hasWeekNumber = options.view === 'week' || canFitWeek(options.pageWidth);
  const pager = usePager({
    pageIndex: getPageIndex('week', date),
    pageWidth: options.pageWidth + (hasWeekNumber ? 0 : TIME_AXIS_WIDTH),
    onPageChange: (pageIndex) => onDateChange(moveDateToPage('week', date, pageIndex)),
  });
  const selectedDate = options.view === 'day' ? date : null;
  const dayProps = { selectedDate, today, options, onPress: onDayPress };

  return (
    <GestureDetector gesture={pager.swipeGesture}>
      <View collapsable={false} style={styles.strip}>
        {hasWeekNumber && <WeekNumber date={date} />}
        <PagerPages pager={pager} renderPage={(pageIndex) => <WeekDays pageIndex={pageIndex} {...dayProps} />} />
      </View>
    </GestureDetector>
  );
}

function WeekNumber({ date }: { date: LocalDate }): ReactNode {
  const { t } = useLingui();
  const weekNumber = getIsoWeekNumber(date);
  return (
    <Column accessible aria-label={t`Week ${weekNumber}`} align="center" style={styles.weekNumber}>
      <GridText color="textMuted" isSmall>{t`wk`}</GridText>
      <View style={styles.circle}>
        <GridText color="textMuted" isStrong isNumeric>
          {weekNumber}
        </GridText>
      </View>
    </Column>
  );
}

function WeekDays({ pageIndex, ...dayProps }: DayProps & { pageIndex: number }): ReactNode {
  const { data: calendar = EMPTY_CALENDAR } = useCalendarWeek(getPageStart('week', pageIndex));
  const bookedDates = new Set(calendar.appointments.filter(isHoldingSlot).map(({ start }) => getDatePart(start)));
  const dates =
    dayProps.options.view === 'week'
      ? listWeekColumns(calendar, pageIndex, dayProps.options).map(({ date }) => date)
      : listPageDates('week', pageIndex);
  return (
    <Row>
      {dates.map((date) => (
        <DayButton key={date} date={date} isBooked={bookedDates.has(date)} {...dayProps} />
      ))}
    </Row>
  );
}

function DayButton({ date, isBooked, ...dayProps }: DayProps & { date: LocalDate; isBooked: boolean }): ReactNode {
  const colors = useColors();
  const { formatLongDate, formatShortWeekday } = useFormatters();
  const { foreground, fill } = getDayColors(date, dayProps);

  return (
    <Touchable
      aria-label={formatLongDate(date)}
      aria-selected={date === dayProps.selectedDate}
      onPress={() => dayProps.onPress(date)}
      style={styles.day}
    >
      <GridText color="textMuted" isSmall>
        {formatShortWeekday(getWeekday(date))}
      </GridText>
      <View style={[styles.circle, { backgroundColor: colors[fill] }]}>
        <GridText variant="body" color={foreground} isStrong={foreground !== 'textMuted'} isNumeric>
          {Number(date.slice(8))}
        </GridText>
      </View>
      <View style={[styles.dot, { backgroundColor: isBooked ? colors.primary : colors.background }]} />
    </Touchable>
  );
}

function getDayColors(
  date: LocalDate,
  { selectedDate, today, options }: DayProps,
): { foreground: ColorName; fill: ColorName } {
  if (date === selectedDate) return { foreground: 'onPrimary', fill: 'primary' };
  if (date === today) return TONES.primary;
  const isClosed = getOpeningHoursOnDate(options.business, date).length === 0;
  return { foreground: isClosed ? 'textMuted' : 'text', fill: 'background' };
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingVertical: spacing.xs },
  weekNumber: { width: TIME_AXIS_WIDTH, gap: 2 },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  circle: {
    width: DAY_CIRCLE_SIZE,
    height: DAY_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DAY_CIRCLE_SIZE / 2,
  },
  dot: { width: 4, height: 4, borderRadius: 2 },
});
