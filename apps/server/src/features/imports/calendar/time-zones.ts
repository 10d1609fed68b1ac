import { parseDateTime, TIME_ZONE, toEpochMs } from '@salon/domain/amsterdam-time';
import { SECOND_MS } from '@salon/domain/duration';
import { memoize } from '@salon/domain/memoize';
import ICAL from 'ical.js';
import { Temporal } from 'temporal-polyfill';

const TIME_PROPERTY_NAMES = ['dtstart', 'dtend', 'exdate', 'rdate', 'recurrence-id'];
/** The names that Windows, Outlook and Thunderbird give to the time of Amsterdam and Brussels. */
const AMSTERDAM_ALIAS_PATTERN = /Amsterdam|^(W\. Europe|Romance) Standard Time$/i;

/** ical.js has no zone data of its own. */
class IanaTimeZone extends ICAL.Timezone {
  private readonly getOffsetSeconds = memoize(
    (wallClock: string) => Temporal.PlainDateTime.from(wallClock).toZonedDateTime(this.tzid).offsetNanoseconds / 1e9,
  );

  private readonly hasTransition = memoize((month: string) => {
    const nextMonth = Temporal.PlainYearMonth.from(month).add({ months: 1 }).toString();
    return this.getOffsetSeconds(`${month}-01`) !== this.getOffsetSeconds(`${nextMonth}-01`);
  });

  // ical.js calls this for every past occurrence of a series too, so most months share one conversion.
  override utcOffset(time: ICAL.Time): number {
    const wallClock = time.toString().replace(/Z$/, '');
    const month = wallClock.slice(0, 'YYYY-MM'.length);
    return this.getOffsetSeconds(this.hasTransition(month) ? wallClock : `${month}-01`);
  }
}

/** Leaves out IANA zones: a file's own definition of one can be empty or end too early, which would shift its events. */
export function listCustomTimeZones(calendar: ICAL.Component): ICAL.Component[] {
  return calendar
    .getAllSubcomponents('vtimezone')
    .filter((definition) => !isIanaTimeZone(String(definition.getFirstPropertyValue('tzid'))));
}

/** Gives each time of `event` a zone that ical.js knows. Returns false if a zone is unknown. */
export function resolveTimeZones(event: ICAL.Component): boolean {
  return TIME_PROPERTY_NAMES.flatMap((name) => event.getAllProperties(name)).every((property) => {
    const zoneName = property.getFirstParameter('tzid') || TIME_ZONE;
    if (event.getTimeZoneByID(zoneName)) return true;

    const tzid = AMSTERDAM_ALIAS_PATTERN.test(zoneName) ? TIME_ZONE : zoneName;
    property.setParameter('tzid', tzid);
    if (ICAL.TimezoneService.has(tzid)) return true;
    if (!isIanaTimeZone(tzid)) return false;

    ICAL.TimezoneService.register(new IanaTimeZone({ tzid }));
    return true;
  });
}

/** A date, and a time without a zone, mean Amsterdam time. */
export function getEpochMs(time: ICAL.Time): number {
  if (time.isDate) return toEpochMs(time.toString(), '00:00');
  const hasZone = time.zone !== ICAL.Timezone.localTimezone;
  return hasZone ? time.toUnixTime() * SECOND_MS : parseDateTime(time.toString()).getTime();
}

function isIanaTimeZone(timeZone: string): boolean {
  try {
    new Temporal.ZonedDateTime(0n, timeZone);
    return true;
  } catch {
    return false;
  }
}
