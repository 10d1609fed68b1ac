import { runInNewContext } from 'node:vm';
import { toEpochMs, toLocalDate } from '@salon/domain/amsterdam-time';
import { SECOND_MS } from '@salon/domain/duration';
import type { Interval } from '@salon/domain/intervals';
import { addDays } from '@salon/domain/local-date';
import ICAL from 'ical.js';
import { getEpochMs } from './time-zones';

const RECURRENCE_HORIZON_DAYS = 366;
/** Covers another time zone, and a change that moves all following occurrences. */
const MARGIN_DAYS = 31;
const MAX_OCCURRENCE_COUNT = 1000;
const EXPANSION_TIMEOUT_MS = 2 * SECOND_MS;

/** Lists the occurrences of `event` that are not cancelled and end after `now`. Throws if they cannot be determined. */
export function listEventIntervals(event: ICAL.Event, now: Date): Interval[] {
  // A changed occurrence can carry a copy of its series' rule.
  const isSeries = event.isRecurring() && !event.isRecurrenceException();
  if (!isSeries) return isUpcoming(event, toInterval(event), now) ? [toInterval(event)] : [];

  // ical.js never returns from a rule that no date satisfies, and only `vm` can interrupt synchronous code.
  const sandbox = { expand: () => expandRecurrence(event, now) };
  return runInNewContext('expand()', sandbox, { timeout: EXPANSION_TIMEOUT_MS }) as Interval[];
}

function expandRecurrence(event: ICAL.Event, now: Date): Interval[] {
  // Without an RRULE, ical.js leaves out the event's own start.
  if (!event.component.hasProperty('rrule')) event.component.addPropertyWithValue('rdate', event.startDate);
  if (!event.startDate.isDate) convertUntilToUtc(event);
  const excludedTimesMs = new Set(listExcludedTimes(event).map(getEpochMs));
  // ical.js overlooks an EXDATE that follows a repeated or outdated one, so `isExcluded` applies them instead.
  event.component.removeAllProperties('exdate');

  const intervalsByStart = new Map<number, Interval>();
  const iterator = event.iterator();
  // A series can have years of past occurrences. Comparing their dates as text spares a zone conversion for each.
  const firstDate = addDays(toLocalDate(now.getTime() - event.duration.toSeconds() * SECOND_MS), -MARGIN_DAYS);
  const endDate = addDays(toLocalDate(now), RECURRENCE_HORIZON_DAYS);
  for (let time = iterator.next(); time && time.toString() < endDate; time = iterator.next()) {
    if (time.toString() < firstDate || isExcluded(time, excludedTimesMs)) continue;

    const details = event.getOccurrenceDetails(time);
    const interval = toInterval(details);
    if (isUpcoming(details.item, interval, now)) intervalsByStart.set(interval.startMs, interval);
    if (intervalsByStart.size > MAX_OCCURRENCE_COUNT) {
      throw new RangeError(`event has more than ${MAX_OCCURRENCE_COUNT} occurrences`);
    }
  }
  return [...intervalsByStart.values()];
}

/** ical.js reads an UNTIL date as 00:00 UTC, which would leave out the occurrence on that date. */
function convertUntilToUtc({ component }: ICAL.Event): void {
  const rule = component.getFirstPropertyValue('rrule');
  if (!(rule instanceof ICAL.Recur) || !rule.until) return;

  const untilMs = rule.until.isDate ? toEpochMs(rule.until.toString(), '23:59') : getEpochMs(rule.until);
  rule.until = ICAL.Time.fromJSDate(new Date(untilMs), true);
}

/** Lists the original starts of deleted and changed occurrences. A changed one is an event of its own in the file. */
function listExcludedTimes({ component, exceptions }: ICAL.Event): ICAL.Time[] {
  const deletedTimes = component.getAllProperties('exdate').flatMap((property) => property.getValues() as ICAL.Time[]);
  return [...deletedTimes, ...Object.values(exceptions).map(({ recurrenceId }) => recurrenceId)];
}

/** Some exporters identify an occurrence by its date, or by midnight on that date. */
function isExcluded(time: ICAL.Time, excludedTimesMs: Set<number>): boolean {
  const startMs = getEpochMs(time);
  return excludedTimesMs.has(startMs) || excludedTimesMs.has(toEpochMs(toLocalDate(startMs), '00:00'));
}

function isUpcoming({ component }: ICAL.Event, { endMs }: Interval, now: Date): boolean {
  const status = String(component.getFirstPropertyValue('status'));
  return endMs > now.getTime() && status.toUpperCase() !== 'CANCELLED';
}

function toInterval({ startDate, endDate }: Pick<ICAL.Event, 'startDate' | 'endDate'>): Interval {
  return { startMs: getEpochMs(startDate), endMs: getEpochMs(endDate) };
}
