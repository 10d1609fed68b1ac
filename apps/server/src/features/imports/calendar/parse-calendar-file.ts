import { createHash } from 'node:crypto';
import { ApiError } from '@salon/api/errors';
import type { EventWarning } from '@salon/api/routes/imports';
import { MAX_NOTES_LENGTH } from '@salon/api/schemas/text';
import { MINUTE_MS } from '@salon/domain/duration';
import { containsInterval, type Interval } from '@salon/domain/intervals';
import ICAL from 'ical.js';
import { assertRowLimit } from '../assert-row-limit';
import { cleanText, truncateText } from '../file-text';
import { listEventIntervals } from './list-event-intervals';
import { readEventComponents } from './read-event-components';
import { resolveTimeZones } from './time-zones';

/** The limit of a time block's reason. */
const MAX_TITLE_LENGTH = 100;
export const SUPPORTED_YEARS: Interval = { startMs: Date.UTC(2000, 0), endMs: Date.UTC(2100, 0) };

export interface Occurrence extends Interval {
  /** The same in every file that contains this occurrence. */
  key: string;
}

export interface CalendarEvent {
  eventNumber: number;
  title: string;
  /** The whole title and the description. */
  notes: string;
  isAllDay: boolean;
  isTransparent: boolean;
  occurrences: Occurrence[];
}

export interface CalendarFileInput {
  file: Uint8Array;
  now: Date;
}

export interface CalendarFile {
  /** The events that have an upcoming occurrence. */
  events: CalendarEvent[];
  warnings: EventWarning[];
}

export function parseCalendarFile({ file, now }: CalendarFileInput): CalendarFile {
  try {
    return parseEvents(readEventComponents(file), now);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const cause = truncateText((error as Error).message, MAX_TITLE_LENGTH);
    throw new ApiError('invalid_calendar_file', `file is not valid iCalendar: ${cause}`);
  }
}

function parseEvents(components: ICAL.Component[], now: Date): CalendarFile {
  assertRowLimit(components.length, 'events');
  const unknownZoneComponents = new Set(components.filter((component) => !resolveTimeZones(component)));
  const exceptionsByUid = groupExceptionsByUid(components);

  const calendarFile: CalendarFile = { events: [], warnings: [] };
  let occurrenceCount = 0;
  for (const [index, component] of components.entries()) {
    const [uid, summary] = [getText(component, 'uid'), getText(component, 'summary')];
    const identity = { eventNumber: index + 1, title: truncateText(summary.replace(/\s+/g, ' '), MAX_TITLE_LENGTH) };
    const result: IntervalsResult = unknownZoneComponents.has(component)
      ? { reason: 'unknown_time_zone' }
      : readIntervals(component, exceptionsByUid.get(uid) ?? [], now);

    if ('reason' in result) {
      calendarFile.warnings.push({ ...identity, reason: result.reason });
    } else if (result.intervals.length > 0) {
      occurrenceCount += result.intervals.length;
      assertRowLimit(occurrenceCount, 'occurrences');
      calendarFile.events.push({
        ...identity,
        notes: truncateText(`${summary}\n${getText(component, 'description')}`.trim(), MAX_NOTES_LENGTH),
        isAllDay: result.isAllDay,
        isTransparent: getText(component, 'transp').toUpperCase() === 'TRANSPARENT',
        occurrences: result.intervals.map((interval) => ({ ...interval, key: createKey(uid || summary, interval) })),
      });
    }
  }
  return calendarFile;
}

function groupExceptionsByUid(components: ICAL.Component[]): Map<string, ICAL.Component[]> {
  const exceptionsByUid = new Map<string, ICAL.Component[]>();
  for (const exception of components.filter((component) => component.hasProperty('recurrence-id'))) {
    const uid = getText(exception, 'uid');
    const exceptions = exceptionsByUid.get(uid) ?? [];
    exceptions.push(exception);
    exceptionsByUid.set(uid, exceptions);
  }
  return exceptionsByUid;
}

type IntervalsResult = { intervals: Interval[]; isAllDay: boolean } | Pick<EventWarning, 'reason'>;

function readIntervals(component: ICAL.Component, exceptions: ICAL.Component[], now: Date): IntervalsResult {
  // ical.js parses a value, and throws for a malformed one, only when it is read.
  try {
    const event = new ICAL.Event(component, { exceptions: component.hasProperty('recurrence-id') ? [] : exceptions });
    const intervals = listEventIntervals(event, now);
    const isValid = hasExistingTimes(component) && intervals.every(isSupportedInterval);
    return isValid ? { intervals, isAllDay: event.startDate.isDate } : { reason: 'invalid_time' };
  } catch {
    return { reason: component.hasProperty('rrule') ? 'unsupported_recurrence' : 'invalid_time' };
  }
}

/** ical.js would read 31 June as 1 July, and 25:00 as 01:00. */
function hasExistingTimes(component: ICAL.Component): boolean {
  return [...component.getAllProperties('dtstart'), ...component.getAllProperties('dtend')].every((property) => {
    const [, , , writtenValue] = property.toJSON() as unknown[];
    return String(property.getFirstValue()).startsWith(String(writtenValue));
  });
}

function isSupportedInterval(interval: Interval): boolean {
  return interval.endMs - interval.startMs >= MINUTE_MS && containsInterval(SUPPORTED_YEARS, interval);
}

function getText(component: ICAL.Component, propertyName: string): string {
  return cleanText(String(component.getFirstPropertyValue(propertyName) ?? ''));
}

function createKey(eventId: string, { startMs }: Interval): string {
  return createHash('sha256').update(`${eventId}\n${startMs}`).digest('base64url').slice(0, 22);
}
