import { getPageIndex } from '../src/features/calendar/layout/calendar-pages';
import { TIME_AXIS_WIDTH } from '../src/features/calendar/layout/grid-geometry';
import { layOutPage } from '../src/features/calendar/layout/page-layout';

const MONDAY = '2027-06-07';
const TUESDAY_TO_SATURDAY = [2, 3, 4, 5, 6];

function layOutWeek({ windowWidth, openWeekdays = TUESDAY_TO_SATURDAY, timeBlocks = [] }) {
  const openingHours = openWeekdays.map((weekday) => ({ weekday, start: '09:00', end: '18:00' }));
  return layOutPage({ appointments: [], timeBlocks }, getPageIndex('week', MONDAY), {
    view: 'week',
    business: { openingHours, dateHours: [] },
    pageWidth: windowWidth - TIME_AXIS_WIDTH,
  });
}

test('shows the closed days at 360 points', () => {
  expect(layOutWeek({ windowWidth: 360 }).columns).toHaveLength(7);
});

test('gives each of six open days at least 44 points at 320 points', () => {
  const { columnWidth } = layOutWeek({ windowWidth: 320, openWeekdays: [1, 2, 3, 4, 5, 6] });

  expect(columnWidth).toBeGreaterThanOrEqual(44);
});

test('keeps a closed day that has an item at 320 points', () => {
  const timeBlock = { staffId: null, start: `${MONDAY}T10:00:00+02:00`, end: `${MONDAY}T11:00:00+02:00` };

  expect(layOutWeek({ windowWidth: 320, timeBlocks: [timeBlock] }).columns[0].date).toBe(MONDAY);
});

test('keeps all days of a week without an open day at 320 points', () => {
  expect(layOutWeek({ windowWidth: 320, openWeekdays: [] }).columns).toHaveLength(7);
});
