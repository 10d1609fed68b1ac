/** Open on Tuesdays from 09:00 to 17:00, with one staff member, `noor`. */
export function createCalendarSchedule(overrides = {}) {
  return {
    openingHours: [{ weekday: 2, start: '09:00', end: '17:00' }],
    dateHours: [],
    minNoticeMinutes: 60,
    staff: [{ id: 'noor', workingHours: null }],
    timeBlocks: [],
    ...overrides,
  };
}

/** Creates the times of an appointment or time block, by default Noor's on Tuesday 8 June 2027. */
export function createPeriod(startTime, endTime, { date = '2027-06-08', staffId = 'noor' } = {}) {
  return { staffId, start: `${date}T${startTime}`, end: `${date}T${endTime}` };
}
