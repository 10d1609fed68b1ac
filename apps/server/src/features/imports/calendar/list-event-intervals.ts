import { runInNewContext } from 'node:vm';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { SECOND_MS } from '@salon/domain/duration';
import type { Interval } from '@salon/domain/intervals';
import { addDays } from '@salon/domain/local-date';
import type ICAL from 'ical.js';
import { getEpochMs } from './time-zones';

const RECURRENCE_HORIZON_DAYS = 366;
/** Covers another time zone, and a change that moves all following occurrences. */
const MARGIN_DAYS = 31;
const MAX_OCCURRENCE_COUNT = 1000;
const EXPANSION_TIMEOUT_MS = 2 * SECOND_MS;

/** Lists the occurrences of `event` that are not cancelled and end after `now`. Throws if they cannot be determined. */
export function listEventIntervals(event: ICAL.Event, now: Date): Interval[] {
  if (!event.isRecurring()) return isUpcoming(event, toInterval(event), now) ? [toInterval(event)] : [];

  // ical.js never returns from a rule that no date satisfies, and only `vm` can interrupt synchronous code.
  const sandbox = { expand: () => expandRecurrence(event, now) };
  return runInNewContext('expand()', sandbox, { timeout: EXPANSION_TIMEOUT_MS }) as Interval[];
}

function expandRecurrence(event: ICAL.Event, now: Date): Interval[] {
  // Without an RRULE, ical.js leaves out the event's own start.
  if (!event.component.hasProperty('rrule')) event.component.addPropertyWithValue('rdate', event.startDate);

  const intervalsByStart = new Map<number, Interval>();
  const iterator = event.iterator();
  // A series can have years of past occurrences. Comparing their dates as text spares a zone conversion for each.
  const firstDate = addDays(toLocalDate(now.getTime() - event.duration.toSeconds() * SECOND_MS), -MARGIN_DAYS);
  const endDate = addDays(toLocalDate(now), RECURRENCE_HORIZON_DAYS);
  for (let time = iterator.next(); time && time.toString() < endDate; time = iterator.next()) {
    if (time.toString() < firstDate) continue;

    const details = event.getOccurrenceDetails(time);
    // A changed occurrence is an event of its own in the file.
    if (details.item.isRecurrenceException() && details.item.recurrenceId.compare(time) === 0) continue;

    const interval = toInterval(details);
    if (isUpcoming(details.item, interval, now)) intervalsByStart.set(interval.startMs, interval);
    if (intervalsByStart.size > MAX_OCCURRENCE_COUNT) {
      throw new RangeError(`event has more than ${MAX_OCCURRENCE_COUNT} occurrences`);
    }
  }
  return [...intervalsByStart.values()];
}

function isUpcoming({ component }: ICAL.Event, { endMs }: Interval, now: Date): boolean {
  const status = String(component.getFirstPropertyValue('status'));
  return endMs > now.getTime() && status.toUpperCase() !== 'CANCELLED';
}

function toInterval({ startDate, endDate }: Pick<ICAL.Event, 'startDate' | 'endDate'>): Interval {
  return { startMs: getEpochMs(startDate), endMs: getEpochMs(endDate) };
}
