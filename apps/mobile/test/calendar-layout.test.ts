import {
  findDragSource,
  getAutoScrollVelocity,
  getDropPosition,
  getSwipePageOffset,
  listDragSources,
} from '../src/features/calendar/gestures/gesture-geometry';
import {
  getTodayScrollMinute,
  listClosedRanges,
  listStaffColumns,
  selectColumn,
} from '../src/features/calendar/layout/calendar-columns';
import { layOutColumn } from '../src/features/calendar/layout/column-layout';
import { getStaffColumnWidth, GRID_HEIGHT, HOUR_HEIGHT } from '../src/features/calendar/layout/grid-geometry';
import { assignLanes } from '../src/features/calendar/layout/lanes';
import { toWallClock } from '../src/features/calendar/layout/minute-ranges';
import { movePeriod, toBounds, toPeriod } from '../src/features/time-blocks/time-block-period';

const DATE = '2027-06-08';
const COLUMN_WIDTH = 100;
const WEEK_COLUMN_WIDTH = 48;

function createAppointment(startTime, endTime, { timing = {}, ...overrides } = {}) {
  const period = { start: `${DATE}T${startTime}:00+02:00`, end: `${DATE}T${endTime}:00+02:00`, ...overrides };
  const durationMin = (Date.parse(period.end) - Date.parse(period.start)) / 60_000;
  const service = {
    durationMin,
    processingOffsetMinutes: 0,
    processingDurationMinutes: 0,
    bufferMinutes: 0,
    ...timing,
  };
  return { id: startTime, staffId: 'noor', status: 'confirmed', services: [service], ...period };
}

function layOutAppointments(appointments, date = DATE) {
  return layOutColumn(selectColumn({ appointments, timeBlocks: [] }, date), COLUMN_WIDTH);
}

function listCardFrames(appointments, date = DATE) {
  return layOutAppointments(appointments, date).cards.map(({ frame }) => frame);
}

function createFrame(startHour, endHour, { left = 0, width = COLUMN_WIDTH } = {}) {
  return { top: startHour * HOUR_HEIGHT, height: (endHour - startHour) * HOUR_HEIGHT, left, width };
}

describe('layOutColumn', () => {
  test('gives consecutive appointments the full width', () => {
    const frames = listCardFrames([createAppointment('10:00', '10:30'), createAppointment('10:30', '11:00')]);

    expect(frames).toEqual([createFrame(10, 10.5), createFrame(10.5, 11)]);
  });

  test('gives a 5-minute appointment a line of text beside the next appointment', () => {
    const frames = listCardFrames([createAppointment('10:00', '10:05'), createAppointment('10:05', '11:00')]);

    expect(frames).toMatchObject([createFrame(10, 10.25, { width: 50 }), { left: 50 }]);
  });

  test('keeps a short appointment before midnight inside the grid', () => {
    const [frame] = listCardFrames([createAppointment('23:50', '23:55')]);

    expect(frame.top + frame.height).toBe(GRID_HEIGHT);
  });

  test('shows an appointment across midnight on both days', () => {
    const appointment = createAppointment('23:30', '00:30', { end: '2027-06-09T00:30:00+02:00' });

    expect(listCardFrames([appointment], '2027-06-08')).toEqual([createFrame(23.5, 24)]);
    expect(listCardFrames([appointment], '2027-06-09')).toEqual([createFrame(0, 0.5)]);
  });

  test.each([
    ['after the skipped March hour', '2027-03-28T10:00:00+02:00', '2027-03-28T10:30:00+02:00', createFrame(10, 10.5)],
    ['in the repeated October hour', '2027-10-31T02:45:00+02:00', '2027-10-31T02:15:00+01:00', createFrame(2.75, 3)],
  ])('uses the wall-clock time %s', (_description, start, end, expected) => {
    const appointment = createAppointment('10:00', '10:30', { start, end });

    expect(listCardFrames([appointment], start.slice(0, 10))).toEqual([expected]);
  });

  test("gives an appointment in another's processing time the full width", () => {
    const timing = { processingOffsetMinutes: 30, processingDurationMinutes: 45 };

    const frames = listCardFrames([
      createAppointment('10:00', '12:00', { timing }),
      createAppointment('10:30', '11:00'),
    ]);

    expect(frames).toEqual([createFrame(10, 10.5), createFrame(10.5, 11), createFrame(11.25, 12)]);
  });

  test('lists processing time and the buffer as gaps', () => {
    const timing = { processingOffsetMinutes: 30, processingDurationMinutes: 35, bufferMinutes: 10 };

    expect(layOutAppointments([createAppointment('10:00', '12:00', { timing })]).gaps).toMatchObject([
      { kind: 'processing', range: { start: 630, end: 665 } },
      { kind: 'buffer', range: { start: 720, end: 730 } },
    ]);
  });

  test('lists only the free part of processing time as a gap', () => {
    const timing = { processingOffsetMinutes: 30, processingDurationMinutes: 45 };

    const { gaps } = layOutAppointments([
      createAppointment('10:00', '12:00', { timing }),
      createAppointment('10:30', '11:00'),
    ]);

    expect(gaps).toMatchObject([{ kind: 'processing', range: { start: 660, end: 675 } }]);
  });

  test.each(['cancelled', 'no_show'])('puts a %s appointment beside the one that took its slot', (status) => {
    const layout = layOutAppointments([
      createAppointment('10:00', '10:30', { status }),
      createAppointment('10:00', '11:00'),
    ]);

    expect(layout.cards).toMatchObject([{ frame: createFrame(10, 11, { width: 56 }) }]);
    expect(layout.markers).toMatchObject([{ frame: createFrame(10, 10.5, { left: 56, width: 44 }) }]);
  });

  test('gives the marker of a short appointment a touch target in a week column', () => {
    const appointments = [createAppointment('10:00', '10:10', { status: 'cancelled' })];

    const { markers } = layOutColumn(selectColumn({ appointments, timeBlocks: [] }, DATE), WEEK_COLUMN_WIDTH);

    expect(markers).toMatchObject([{ frame: { left: 0, width: WEEK_COLUMN_WIDTH, height: 48 } }]);
  });

  test('gives a week column to the appointment that took a cancelled slot', () => {
    const appointments = [
      createAppointment('10:00', '10:30', { status: 'cancelled' }),
      createAppointment('10:00', '11:00'),
    ];

    const layout = layOutColumn(selectColumn({ appointments, timeBlocks: [] }, DATE), WEEK_COLUMN_WIDTH);

    expect(layout).toMatchObject({ cards: [{ frame: { width: WEEK_COLUMN_WIDTH } }], markers: [] });
  });

  test.each([
    ['2027-06-07', [createFrame(13, 24)]],
    ['2027-06-08', [createFrame(0, 24)]],
    ['2027-06-09', []],
  ])('shows the part of a long time block that falls on %s', (date, expected) => {
    const timeBlocks = [{ staffId: null, start: '2027-06-07T13:00:00+02:00', end: '2027-06-09T00:00:00+02:00' }];

    const { blocks } = layOutColumn(selectColumn({ appointments: [], timeBlocks }, date), COLUMN_WIDTH);

    expect(blocks.map(({ frame }) => frame)).toEqual(expected);
  });

  test('keeps a day off at full width below a lunch break', () => {
    const timeBlocks = [
      { staffId: null, start: `${DATE}T09:00:00+02:00`, end: `${DATE}T18:00:00+02:00` },
      { staffId: null, start: `${DATE}T12:00:00+02:00`, end: `${DATE}T13:00:00+02:00` },
    ];

    const { blocks } = layOutColumn(selectColumn({ appointments: [], timeBlocks }, DATE), COLUMN_WIDTH);

    expect(blocks.map(({ frame }) => frame)).toEqual([
      createFrame(9, 18),
      createFrame(12, 13, { left: 50, width: 50 }),
    ]);
  });
});

describe('columns', () => {
  test('reuses a lane that has become free', () => {
    const ranges = [
      { start: 0, end: 30 },
      { start: 15, end: 60 },
      { start: 30, end: 45 },
    ];

    const lanes = assignLanes(ranges.map((range) => ({ range })));

    expect(lanes.map(({ laneIndex }) => laneIndex)).toEqual([0, 1, 0]);
  });

  test('keeps the column of an archived staff member only on a day with their appointments', () => {
    const staff = [
      { id: 'eva', active: true },
      { id: 'noor', active: false },
      { id: 'daan', active: false },
    ];
    const calendar = { appointments: [createAppointment('10:00', '10:30', { staffId: 'noor' })], timeBlocks: [] };

    expect(listStaffColumns(calendar, DATE, staff).map(({ staffMember }) => staffMember.id)).toEqual(['eva', 'noor']);
  });

  test('shades the time outside the opening hours and outside the working hours', () => {
    const schedule = { openingHours: [{ weekday: 2, start: '09:00', end: '17:00' }], dateHours: [] };
    const staffMember = { workingHours: [{ weekday: 2, start: '12:00', end: '20:00' }] };

    expect(listClosedRanges({ date: DATE, staffMember }, schedule)).toEqual([
      { start: 0, end: 12 * 60 },
      { start: 17 * 60, end: 24 * 60 },
    ]);
  });

  test.each([
    [1, 350],
    [4, 87.5],
    [8, 100],
  ])('gives each of %d staff members %d of 350 points', (columnCount, expected) => {
    expect(getStaffColumnWidth(350, columnCount)).toBe(expected);
  });
});

describe('gestures', () => {
  const grid = { columnWidth: COLUMN_WIDTH, columnCount: 3, stepMinutes: 15 };

  test.each([
    ['confirmed', true],
    ['completed', false],
    ['pending_payment', false],
  ])('a %s appointment is draggable: %s', (status, expected) => {
    const column = { date: DATE, ...layOutAppointments([createAppointment('10:00', '10:30', { status })]) };
    const sources = listDragSources({ columns: [column], columnWidth: COLUMN_WIDTH });

    expect(findDragSource(sources, { x: 50, y: 10.25 * HOUR_HEIGHT }) !== undefined).toBe(expected);
  });

  test('keeps a start of 10:05 in a sideways drag', () => {
    const position = getDropPosition({ columnIndex: 0, startMinute: 605 }, { x: 50, y: 0 }, { x: 150, y: 3 }, grid);

    expect(position).toEqual({ columnIndex: 1, startMinute: 605 });
  });

  test('limits a drop to the last slot of the last column', () => {
    const position = getDropPosition({ columnIndex: 0, startMinute: 600 }, { x: 50, y: 0 }, { x: 900, y: 9000 }, grid);

    expect(position).toEqual({ columnIndex: 2, startMinute: 23 * 60 + 45 });
  });

  test('converts a negative start minute to the previous day', () => {
    expect(toWallClock(DATE, -15)).toBe('2027-06-07T23:45');
  });

  test.each([
    [-20, -0.5],
    [24, -0.25],
    [300, 0],
    [600, 0.5],
  ])('auto-scrolls at %d of 600 points with %d points per millisecond', (coordinate, expected) => {
    expect(getAutoScrollVelocity(coordinate, 600)).toBe(expected);
  });

  test.each([
    ['a slow, short swipe', -40, -100, 0],
    ['a fast, short swipe', -40, -800, 1],
    ['a slow, long swipe', 200, 0, -1],
    ['a swipe that is reversed', -200, 600, 0],
  ])('%s changes the page by the expected offset', (_description, translationX, velocityX, expected) => {
    expect(getSwipePageOffset(translationX, velocityX, 342)).toBe(expected);
  });
});

describe('time block period', () => {
  test('keeps the duration when the start moves across midnight', () => {
    const period = { start: '2027-06-08T12:00', end: '2027-06-08T13:30', isAllDay: false };

    expect(movePeriod(period, '2027-06-10T23:00').end).toBe('2027-06-11T00:30');
  });

  test('saves an unchanged block of whole days with the same bounds', () => {
    const bounds = { start: '2027-10-30T00:00', end: '2027-11-01T00:00' };

    expect(toBounds(toPeriod(bounds))).toEqual(bounds);
  });
});

describe('getTodayScrollMinute', () => {
  const schedule = { openingHours: [{ weekday: 2, start: '10:00', end: '18:00' }], dateHours: [] };

  test('returns the current time during the business day', () => {
    expect(getTodayScrollMinute(schedule, DATE, 14 * 60)).toBe(14 * 60);
  });

  test('keeps the end of the day in view just before closing time', () => {
    expect(getTodayScrollMinute(schedule, DATE, 17.5 * 60)).toBe(15.5 * 60);
  });

  test.each([3, 22])('returns the opening time at %i:00', (hour) => {
    expect(getTodayScrollMinute(schedule, DATE, hour * 60)).toBe(10 * 60);
  });
});
