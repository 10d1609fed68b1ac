import { describe, expect, test } from 'vitest';
import { parseDateTime } from '../src/amsterdam-time';
import { listAffectedAppointments, listBookingWarnings } from '../src/schedule-conflicts';
import { createCalendarSchedule, createPeriod } from './calendar-schedule';

const NOW = parseDateTime('2027-06-01T08:00');
const MORNING_STAFF = [{ id: 'noor', workingHours: [{ weekday: 2, start: '09:00', end: '12:00' }] }];

describe('listBookingWarnings', () => {
  test.each([
    { situation: 'that ends at closing time', overrides: {}, expected: [] },
    {
      situation: 'that ends after closing time',
      overrides: { openingHours: [{ weekday: 2, start: '09:00', end: '16:45' }] },
      expected: ['outside_opening_hours'],
    },
    {
      situation: 'across two adjacent opening intervals',
      overrides: {
        openingHours: [
          { weekday: 2, start: '09:00', end: '16:45' },
          { weekday: 2, start: '16:45', end: '24:00' },
        ],
      },
      expected: [],
    },
    {
      situation: 'on a closed date',
      overrides: { dateHours: [{ date: '2027-06-08', hours: [] }] },
      expected: ['outside_opening_hours'],
    },
    { situation: 'after the working hours', overrides: { staff: MORNING_STAFF }, expected: ['outside_working_hours'] },
    {
      situation: 'over a block of the whole business',
      overrides: { timeBlocks: [createPeriod('16:55', '18:00', { staffId: null })] },
      expected: ['over_time_block'],
    },
    {
      situation: "over a colleague's block",
      overrides: { timeBlocks: [createPeriod('09:00', '17:00', { staffId: 'daan' })] },
      expected: [],
    },
    { situation: 'directly after a block', overrides: { timeBlocks: [createPeriod('16:00', '16:30')] }, expected: [] },
  ])('gives $expected for an appointment $situation', ({ overrides, expected }) => {
    const schedule = createCalendarSchedule(overrides);

    expect(listBookingWarnings(createPeriod('16:30', '17:00'), schedule, NOW)).toEqual(expected);
  });

  test.each([
    { time: '09:00', expected: [] },
    { time: '09:01', expected: ['inside_notice_period'] },
    { time: '10:01', expected: ['in_past'] },
  ])('gives $expected at $time for a 10:00 appointment with 60 minutes of notice', ({ time, expected }) => {
    const now = parseDateTime(`2027-06-08T${time}`);

    expect(listBookingWarnings(createPeriod('10:00', '10:30'), createCalendarSchedule(), now)).toEqual(expected);
  });
});

describe('listAffectedAppointments', () => {
  const morning = { ...createPeriod('10:00', '10:30'), status: 'confirmed' };
  const afternoon = { ...createPeriod('16:00', '16:30'), status: 'confirmed' };
  const wholeDayBlock = { timeBlocks: [createPeriod('00:00', '23:00')] };

  function listAffected(appointments, changes, now = NOW) {
    return listAffectedAppointments({ appointments, changes, now, schedule: createCalendarSchedule() });
  }

  test('lists an appointment outside shorter working hours', () => {
    expect(listAffected([morning, afternoon], { staff: MORNING_STAFF })).toEqual([afternoon]);
  });

  test('leaves out an appointment that was already outside the opening hours', () => {
    const evening = { ...createPeriod('19:00', '19:30'), status: 'confirmed' };

    expect(listAffected([afternoon, evening], { openingHours: [] })).toEqual([afternoon]);
  });

  test('leaves out an appointment that has ended', () => {
    expect(listAffected([morning, afternoon], wholeDayBlock, parseDateTime('2027-06-08T12:00'))).toEqual([afternoon]);
  });

  test('lists a held appointment and no cancelled one', () => {
    const held = { ...morning, status: 'pending_payment' };

    expect(listAffected([held, { ...afternoon, status: 'cancelled' }], wholeDayBlock)).toEqual([held]);
  });
});
