import { parseDateTime } from '@salon/domain/amsterdam-time';
import { SECOND_MS } from '@salon/domain/duration';
import { memoize } from '@salon/domain/memoize';
import ICAL from 'ical.js';
import { Temporal } from 'temporal-polyfill';

/** ical.js has no zone data of its own, and many files name an IANA zone without defining it. */
class IanaTimeZone extends ICAL.Timezone {
  // ical.js asks for the offset of one time repeatedly.
  private readonly getOffsetSeconds = memoize(
    (wallClock: string) => Temporal.PlainDateTime.from(wallClock).toZonedDateTime(this.tzid).offsetNanoseconds / 1e9,
  );

  override utcOffset(time: ICAL.Time): number {
    return this.getOffsetSeconds(time.toString().replace(/Z$/, ''));
  }
}

/** Makes the zones that `event` names known to ical.js. Returns false if one is neither in the file nor an IANA zone. */
export function registerTimeZones(event: ICAL.Component): boolean {
  return event.getAllProperties().every((property) => {
    const tzid = property.getFirstParameter('tzid');
    if (!tzid || event.getTimeZoneByID(tzid) || ICAL.TimezoneService.has(tzid)) return true;
    if (!isIanaTimeZone(tzid)) return false;

    ICAL.TimezoneService.register(new IanaTimeZone({ tzid }));
    return true;
  });
}

/** A date, and a time without a zone, mean Amsterdam time. */
export function getEpochMs(time: ICAL.Time): number {
  const hasZone = !time.isDate && time.zone !== ICAL.Timezone.localTimezone;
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
