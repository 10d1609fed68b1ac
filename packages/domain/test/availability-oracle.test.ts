import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listAvailableSlots } from '../src/availability';
import { MINUTE_MS } from '../src/duration';
import { toTimeOfDay } from '../src/wall-clock';
import { assertProperty } from './assert-property';
import { createDay, listSlotsByBruteForce } from './list-slots-by-brute-force';

/** Multiples of 5, evenly distributed. */
function createMinutesArbitrary(min, max) {
  return fc.noBias(fc.integer({ min: min / 5, max: max / 5 })).map((stepCount) => stepCount * 5);
}

// A boundary from 02:00 to 02:59 is ambiguous on a daylight-saving day. amsterdam-time.test.ts covers its resolution.
const boundaryArbitrary = createMinutesArbitrary(0, 1440)
  .map(toTimeOfDay)
  .filter((time) => !time.startsWith('02:'));

/** Two ranges, with a break between them or adjacent, or the whole day. */
const hoursArbitrary = fc
  .uniqueArray(boundaryArbitrary, { minLength: 4, maxLength: 4 })
  .map((times) => times.toSorted())
  .chain(([opening, breakStart, breakEnd, closing]) =>
    fc.constantFrom(
      [
        { start: opening, end: breakStart },
        { start: breakEnd, end: closing },
      ],
      [
        { start: breakStart, end: closing },
        { start: opening, end: breakStart },
      ],
      [{ start: '00:00', end: '24:00' }],
    ),
  );

const serviceArbitrary = fc
  .record({
    processingOffsetMinutes: createMinutesArbitrary(5, 30),
    processingDurationMinutes: fc.constantFrom(0, 20, 45),
    finishingMinutes: fc.constantFrom(0, 15),
    bufferMinutes: fc.constantFrom(0, 5, 60),
  })
  .map(({ finishingMinutes, ...timing }) => ({
    ...timing,
    durationMin: timing.processingOffsetMinutes + timing.processingDurationMinutes + finishingMinutes,
  }));

function createQueryArbitrary({ date, weekday, minutes: [midnight] }) {
  const toEpochMs = (minuteOffset) => midnight.epochMs + minuteOffset * MINUTE_MS;
  const weeklyHoursArbitrary = hoursArbitrary.map((hours) => [
    ...hours.map((range) => ({ ...range, weekday })),
    { weekday: (weekday + 1) % 7, start: '00:00', end: '24:00' },
  ]);
  const intervalArbitrary = fc
    .tuple(createMinutesArbitrary(-60, 1560), createMinutesArbitrary(5, 90))
    .map(([start, duration]) => ({ startMs: toEpochMs(start), endMs: toEpochMs(start + duration) }));
  const staffArbitrary = fc.record({
    id: fc.uuid(),
    workingHours: fc.option(weeklyHoursArbitrary, { freq: 2 }),
    busyIntervals: fc.array(intervalArbitrary, { maxLength: 10 }).map(removeOverlappingIntervals),
    timeBlocks: fc.array(intervalArbitrary, { maxLength: 2 }),
  });

  return fc.record({
    now: createMinutesArbitrary(-3 * 1440, 1440).map((minuteOffset) => new Date(toEpochMs(minuteOffset))),
    services: fc.array(serviceArbitrary, { minLength: 1, maxLength: 3 }),
    schedule: fc.record({
      openingHours: weeklyHoursArbitrary,
      dateHours: fc.array(
        hoursArbitrary.map((hours) => ({ date, hours })),
        { maxLength: 1 },
      ),
      minNoticeMinutes: createMinutesArbitrary(0, 240),
      bookingHorizonDays: fc.constantFrom(1, 2, 60),
      slotStepMinutes: fc.constantFrom(5, 10, 15, 20, 30),
      staff: fc.array(staffArbitrary, { minLength: 1, maxLength: 3 }),
    }),
  });
}

/** The appointments of one staff member never overlap. */
function removeOverlappingIntervals(intervals) {
  return intervals.filter((interval, index) =>
    intervals.slice(0, index).every((other) => other.endMs <= interval.startMs || interval.endMs <= other.startMs),
  );
}

test.each([
  ['an ordinary day', '2027-06-08'],
  ['the day that summer time starts', '2027-03-28'],
  ['the day that summer time ends', '2027-10-31'],
])('lists the same slots as a brute-force search on %s', { timeout: 60_000 }, (_description, date) => {
  const day = createDay(date);

  assertProperty(
    fc.property(createQueryArbitrary(day), (query) => {
      expect(listAvailableSlots({ ...query, date })).toEqual(listSlotsByBruteForce({ ...query, day }));
    }),
  );
});
