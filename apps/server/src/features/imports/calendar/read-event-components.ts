import { createCalendarLineError } from '@salon/api/calendar-line-error';
import { ApiError } from '@salon/api/errors';
import ICAL from 'ical.js';
import { decodeText, truncateText, unifyLineEndings } from '../file-text';
import { listCustomTimeZones } from './time-zones';

// Accepts an all-day event that lacks `VALUE=DATE`.
ICAL.design.strict = false;

// iCalendar forbids a time such as `20270608T100000+0000`, and ical.js would ignore its offset.
const TIME_WITH_OFFSET_PATTERN = /^(DTSTART|DTEND|EXDATE|RDATE|RECURRENCE-ID)\b.{0,200}T\d{6}[+-]\d+/im;
// vCalendar 1.0 and old versions of Outlook write such text, and ical.js would not decode it.
const QUOTED_PRINTABLE_PATTERN = /^(SUMMARY|DESCRIPTION);[^:\n]*QUOTED-PRINTABLE/im;
// A line with its folded continuations, which start with a space or a tab.
const CONTENT_LINE_PATTERN = /\S[^\n]*(\n[ \t][^\n]*)*/g;
const MAX_QUOTED_LENGTH = 100;

/** Returns the VEVENT components of an iCalendar file. */
export function readEventComponents(file: Uint8Array): ICAL.Component[] {
  // A space before a folded line belongs to the value, so it stays.
  const text = unifyLineEndings(decodeText(file)).replace(/ +\n(?![ \t])/g, '\n');
  if (!/^BEGIN:VCALENDAR$/im.test(text.trim())) {
    throw new ApiError('invalid_calendar_file', 'file has no VCALENDAR component');
  }
  if (QUOTED_PRINTABLE_PATTERN.test(text)) {
    throw new ApiError('unsupported_calendar_encoding', 'file has a quoted-printable SUMMARY or DESCRIPTION');
  }
  const offsetMatch = TIME_WITH_OFFSET_PATTERN.exec(text);
  if (offsetMatch) throw createMatchError(offsetMatch, 'has a time with an offset');

  const calendars = parseComponents(text).filter(({ name }) => name === 'vcalendar');
  return calendars.flatMap(extractEvents);
}

/**
 * Returns the events with a parent that holds only time zones. To find the zone of a time, ical.js scans every
 * subcomponent of the event's parent, which takes quadratic time if those include the events.
 */
function extractEvents(calendar: ICAL.Component): ICAL.Component[] {
  const parent = new ICAL.Component('vcalendar');
  for (const timeZone of listCustomTimeZones(calendar)) parent.addSubcomponent(timeZone);
  return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Component(event.toJSON() as unknown[], parent));
}

function parseComponents(text: string): ICAL.Component[] {
  try {
    // The result is one component, which starts with its name, or a list of them.
    const result = ICAL.parse(text.trim()) as unknown[];
    const roots = typeof result[0] === 'string' ? [result] : (result as unknown[][]);
    return roots.map((root) => new ICAL.Component(root));
  } catch (error) {
    // The errors of ical.js have no line number.
    assertValidProperties(text);
    throw error;
  }
}

function assertValidProperties(text: string): void {
  for (const match of text.matchAll(CONTENT_LINE_PATTERN)) {
    const line = match[0].replace(/\n[ \t]/g, '');
    if (/^(BEGIN|END):/i.test(line)) continue;
    try {
      ICAL.parse.property(line);
    } catch {
      throw createMatchError(match, 'is malformed');
    }
  }
}

function createMatchError(match: RegExpExecArray, problem: string): ApiError {
  const lineNumber = match.input.slice(0, match.index).split('\n').length;
  return createCalendarLineError(lineNumber, `${problem}: ${truncateText(match[0], MAX_QUOTED_LENGTH)}`);
}
