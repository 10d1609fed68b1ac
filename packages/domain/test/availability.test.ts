import { describe, expect, test } from 'vitest';
import { parseDateTime, toDateTimeString, toEpochMs } from '../src/amsterdam-time';
import { listAvailableSlots } from '../src/availability';
import { getTimePart } from '../src/wall-clock';

const DATE = '2027-06-08';
const CUT = { durationMin: 30, processingOffsetMinutes: 0, processingDurationMinutes: 0, bufferMinutes: 0 };

function createDailyHours(start, end) {
  return [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start, end }));
}

function createInterval(start, end) {
  return { startMs: toEpochMs(DATE, start), endMs: toEpochMs(DATE, end) };
}

function createStaff(overrides = {}) {
  return { id: 'anna', workingHours: null, busyIntervals: [], timeBlocks: [], ...overrides };
}

/** By default: a 30-minute service, one free staff member, open 09:00–11:00, one week ahead. */
function listSlots({ services = [CUT], date = DATE, now = '2027-06-01T08:00', ...overrides } = {}) {
  const schedule = {
    openingHours: createDailyHours('09:00', '11:00'),
    dateHours: [],
    minNoticeMinutes: 60,
    bookingHorizonDays: 60,
    slotStepMinutes: 15,
    staff: [createStaff()],
    ...overrides,
  };
  return listAvailableSlots({ schedule, services, date, now: parseDateTime(now) });
}

function listTimes(options) {
  return listSlots(options).map(({ startMs }) => getTimePart(toDateTimeString(startMs)));
}

describe('opening hours', () => {
  test('offers every step at which the whole service fits', () => {
    expect(listTimes({})).toEqual(['09:00', '09:15', '09:30', '09:45', '10:00', '10:15', '10:30']);
  });

  test('counts steps from the opening time', () => {
    const openingHours = createDailyHours('09:10', '10:30');

    expect(listTimes({ openingHours, slotStepMinutes: 20 })).toEqual(['09:10', '09:30', '09:50']);
  });

  test('offers nothing across a break', () => {
    const openingHours = [...createDailyHours('09:00', '09:45'), ...createDailyHours('10:00', '10:30')];

    expect(listTimes({ openingHours })).toEqual(['09:00', '09:15', '10:00']);
  });

  test('treats adjacent intervals as one', () => {
    const openingHours = [...createDailyHours('09:00', '09:30'), ...createDailyHours('09:30', '10:00')];

    expect(listTimes({ openingHours })).toEqual(['09:00', '09:15', '09:30']);
  });

  test('offers a slot that ends at 24:00', () => {
    expect(listTimes({ openingHours: createDailyHours('23:15', '24:00') })).toEqual(['23:15', '23:30']);
  });

  test('offers nothing on a closed weekday', () => {
    expect(listTimes({ openingHours: [{ weekday: 1, start: '09:00', end: '17:00' }] })).toEqual([]);
  });

  test("replaces the weekday's hours with those of the date", () => {
    expect(listTimes({ dateHours: [{ date: DATE, hours: [{ start: '14:00', end: '14:30' }] }] })).toEqual(['14:00']);
  });

  test('offers nothing on a date without hours', () => {
    expect(listTimes({ dateHours: [{ date: DATE, hours: [] }] })).toEqual([]);
  });
});

describe('notice and horizon', () => {
  test('offers a slot that starts exactly at the end of the notice period', () => {
    expect(listTimes({ now: `${DATE}T09:15`, minNoticeMinutes: 60 })).toEqual(['10:15', '10:30']);
  });

  test('ends a horizon of 60 days from 1 June after all of 31 July', () => {
    expect(listTimes({ now: '2027-06-01T00:30', date: '2027-07-31' })).toHaveLength(7);
    expect(listTimes({ now: '2027-06-01T23:30', date: '2027-08-01' })).toEqual([]);
  });
});

describe('occupied time', () => {
  test.each(['busyIntervals', 'timeBlocks'])('offers the slots that touch but do not overlap %s', (fieldName) => {
    const staff = [createStaff({ [fieldName]: [createInterval('09:30', '10:15')] })];

    expect(listTimes({ staff })).toEqual(['09:00', '10:15', '10:30']);
  });

  test('fits the processing time of a service around another appointment', () => {
    const colour = { ...CUT, durationMin: 90, processingOffsetMinutes: 30, processingDurationMinutes: 30 };
    const staff = [createStaff({ busyIntervals: [createInterval('09:45', '10:15')] })];

    expect(listTimes({ services: [colour], staff })).toEqual(['09:15']);
  });

  test('keeps the buffer free before the next appointment', () => {
    const staff = [createStaff({ busyIntervals: [createInterval('10:00', '11:00')] })];

    expect(listTimes({ services: [{ ...CUT, bufferMinutes: 5 }], staff })).toEqual(['09:00', '09:15']);
  });

  test('lets the buffer extend past closing time', () => {
    expect(listTimes({ services: [{ ...CUT, bufferMinutes: 15 }] })).toContain('10:30');
  });
});

describe('staff', () => {
  test('offers the overlap of working hours and opening hours', () => {
    const staff = [createStaff({ workingHours: createDailyHours('10:15', '17:00') })];

    expect(listTimes({ staff })).toEqual(['10:15', '10:30']);
  });

  test('assigns the free staff member with the fewest booked minutes', () => {
    const staff = [
      createStaff({ id: 'anna', busyIntervals: [createInterval('10:00', '11:00')] }),
      createStaff({ id: 'bram', busyIntervals: [createInterval('09:30', '10:00')] }),
    ];

    const slots = listSlots({ staff, slotStepMinutes: 30 });

    expect(slots.map(({ staffId }) => staffId)).toEqual(['bram', 'anna', 'bram', 'bram']);
  });
});

describe('staff on a Tuesday that is open 08:00–12:00 instead of 09:00–11:00', () => {
  function listStaffTimes(workingHours) {
    const dateHours = [{ date: DATE, hours: [{ start: '08:00', end: '12:00' }] }];
    const services = [{ ...CUT, durationMin: 60 }];
    return listTimes({ dateHours, services, slotStepMinutes: 60, staff: [createStaff({ workingHours })] });
  }

  test.each([
    { start: '09:00', end: '11:00', expected: ['08:00', '09:00', '10:00', '11:00'] },
    { start: '09:00', end: '10:00', expected: ['08:00', '09:00'] },
    { start: '10:00', end: '11:00', expected: ['10:00', '11:00'] },
  ])('offers $expected for the working hours $start–$end', ({ start, end, expected }) => {
    expect(listStaffTimes(createDailyHours(start, end))).toEqual(expected);
  });

  test('keeps a day off', () => {
    expect(listStaffTimes([{ weekday: 3, start: '09:00', end: '11:00' }])).toEqual([]);
  });
});

describe('staff on a Tuesday that is open 12:00–13:00 instead of closed', () => {
  test.each([
    {
      situation: 'works on other days',
      workingHours: [{ weekday: 3, start: '09:00', end: '11:00' }],
      expected: ['12:00', '12:15', '12:30'],
    },
    {
      situation: 'has hours for Tuesday',
      workingHours: [{ weekday: 2, start: '12:30', end: '13:00' }],
      expected: ['12:30'],
    },
    { situation: 'has no working hours', workingHours: [], expected: [] },
  ])('offers $expected for a staff member who $situation', ({ workingHours, expected }) => {
    const dateHours = [{ date: DATE, hours: [{ start: '12:00', end: '13:00' }] }];

    expect(listTimes({ openingHours: [], dateHours, staff: [createStaff({ workingHours })] })).toEqual(expected);
  });
});

describe('daylight saving', () => {
  const yearAhead = { now: '2027-01-01T08:00', bookingHorizonDays: 366 };

  test.each([
    ['2027-03-28', '11:00Z'],
    ['2027-10-31', '12:00Z'],
  ])('offers 15 slots for 13:00–17:00 on %s, from %s', (date, firstStart) => {
    const slots = listSlots({ ...yearAhead, date, openingHours: createDailyHours('13:00', '17:00') });

    expect(slots).toHaveLength(15);
    expect(new Date(slots[0].startMs)).toEqual(new Date(`${date}T${firstStart}`));
  });

  test.each([
    ['omits the skipped hour', '2027-03-28', ['01:30', '03:00']],
    ['offers the repeated hour twice', '2027-10-31', ['01:30', '02:00', '02:30', '02:00', '02:30', '03:00']],
  ])('%s on %s', (_description, date, expected) => {
    const openingHours = createDailyHours('01:30', '03:30');

    expect(listTimes({ ...yearAhead, date, openingHours, slotStepMinutes: 30 })).toEqual(expected);
  });
});
