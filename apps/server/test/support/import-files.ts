/** Returns a UTF-8 file with one line per argument. */
export function createTextFile(...lines) {
  return new Uint8Array(Buffer.from(lines.join('\r\n')));
}

/** Returns the lines of a VEVENT. `start` and `end` are Amsterdam times on 8 June 2027. */
export function createEventLines(title, { start = '1000', end = '1030', properties = [] } = {}) {
  return [
    `UID:${title}`,
    `SUMMARY:${title}`,
    `DTSTART;TZID=Europe/Amsterdam:20270608T${start}00`,
    `DTEND;TZID=Europe/Amsterdam:20270608T${end}00`,
    ...properties,
  ];
}

/** Returns an iCalendar file with one VEVENT per list of lines. */
export function createCalendarFile(...events) {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return createTextFile('BEGIN:VCALENDAR', 'VERSION:2.0', ...eventLines, 'END:VCALENDAR');
}

export async function listClientDetails(business) {
  const { items } = await business.api.request('GET /api/clients', { query: {} });
  return items.map(({ name, phone, email, notes }) => ({ name, phone, email, notes }));
}
