// An oracle that shares no code with src/: it checks each minute, and takes the time zone from Intl.
const MINUTE_MS = 60_000;
const DAY_MS = 1440 * MINUTE_MS;

const wallClockFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Amsterdam',
  dateStyle: 'short',
  timeStyle: 'short',
});

/** Returns an Amsterdam date with its weekday and each of its minutes. */
export function createDay(date) {
  const minutes = [];
  for (let epochMs = Date.parse(date) - 180 * MINUTE_MS; epochMs < Date.parse(date) + DAY_MS; epochMs += MINUTE_MS) {
    const [localDate, time] = wallClockFormat.format(epochMs).split(' ');
    if (localDate === date) minutes.push({ epochMs, time });
  }
  return { date, weekday: new Date(date).getUTCDay(), minutes };
}

export function listSlotsByBruteForce({ schedule, services, day, now }) {
  const today = wallClockFormat.format(now).slice(0, 10);
  if (Date.parse(day.date) - Date.parse(today) > schedule.bookingHorizonDays * DAY_MS) return [];

  const dateHours = schedule.dateHours.find(({ date }) => date === day.date);
  const openMask = createHoursMask(day, dateHours?.hours ?? selectWeekday(day, schedule.openingHours));
  const clientMask = services.flatMap(({ durationMin }) => Array(durationMin).fill(true));
  const workMask = createWorkMask(services);
  const staffDays = schedule.staff.map((staff) => createStaffDay(day, schedule, staff));

  const slots = [];
  for (const [index, { epochMs: startMs }] of day.minutes.entries()) {
    const openingIndex = openMask.lastIndexOf(false, index) + 1;
    if ((index - openingIndex) % schedule.slotStepMinutes !== 0) continue;
    if (!clientMask.every((_, offset) => openMask[index + offset])) continue;
    if (startMs - now.getTime() < schedule.minNoticeMinutes * MINUTE_MS) continue;

    const freeStaffDays = staffDays.filter(
      ({ presenceMask, busyIntervals }) =>
        clientMask.every((_, offset) => presenceMask[index + offset]) &&
        workMask.every(
          (isWorking, offset) => !isWorking || !containsInstant(busyIntervals, startMs + offset * MINUTE_MS),
        ),
    );
    const fewestMinutes = Math.min(...freeStaffDays.map(({ bookedMinutes }) => bookedMinutes));
    const staffDay = freeStaffDays.find(({ bookedMinutes }) => bookedMinutes === fewestMinutes);
    if (staffDay) slots.push({ startMs, staffId: staffDay.id });
  }
  return slots;
}

function createStaffDay(day, schedule, { id, workingHours, busyIntervals, timeBlocks }) {
  const workingMask = createWorkingHoursMask(day, schedule, workingHours);
  return {
    id,
    busyIntervals,
    presenceMask: day.minutes.map(({ epochMs }, index) => workingMask[index] && !containsInstant(timeBlocks, epochMs)),
    bookedMinutes: day.minutes.filter(({ epochMs }) => containsInstant(busyIntervals, epochMs)).length,
  };
}

/** Assumes that the weekday has opening hours. */
function createWorkingHoursMask(day, { openingHours, dateHours }, workingHours) {
  if (!workingHours) return day.minutes.map(() => true);

  const ownMask = createHoursMask(day, selectWeekday(day, workingHours));
  if (!dateHours.some(({ date }) => date === day.date)) return ownMask;

  const usualMask = createHoursMask(day, selectWeekday(day, openingHours));
  const [openingIndex, closingIndex] = [usualMask.indexOf(true), usualMask.lastIndexOf(true)];
  return ownMask.map(
    (isWorking, index) =>
      isWorking || (index < openingIndex && ownMask[openingIndex]) || (index > closingIndex && ownMask[closingIndex]),
  );
}

/** For each minute from the start of the appointment: whether it needs the staff member. */
function createWorkMask(services) {
  const serviceMask = services.flatMap(({ durationMin, processingOffsetMinutes, processingDurationMinutes }) =>
    Array(durationMin)
      .fill(true)
      .fill(false, processingOffsetMinutes, processingOffsetMinutes + processingDurationMinutes),
  );
  return [...serviceMask, ...services.flatMap(({ bufferMinutes }) => Array(bufferMinutes).fill(true))];
}

function createHoursMask(day, hours) {
  return day.minutes.map(({ time }) => hours.some(({ start, end }) => start <= time && time < end));
}

function selectWeekday(day, weeklyHours) {
  return weeklyHours.filter(({ weekday }) => weekday === day.weekday);
}

function containsInstant(intervals, epochMs) {
  return intervals.some(({ startMs, endMs }) => startMs <= epochMs && epochMs < endMs);
}
