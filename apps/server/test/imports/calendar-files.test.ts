import { parseDateTime, toDateTimeString } from '@salon/domain/amsterdam-time';
import { expect, test } from 'vitest';
import { parseCalendarFile } from '../../src/features/imports/calendar/parse-calendar-file';
import { createCalendarFile, createEventLines, createTextFile } from '../support/import-files';

const now = parseDateTime('2027-06-01T08:00');

function listStarts(file) {
  const { events } = parseCalendarFile({ file, now });
  return events.flatMap(({ occurrences }) => occurrences.map(({ startMs }) => toDateTimeString(startMs).slice(0, 16)));
}

test.each([
  ['UTC', 'DTSTART:20270608T080000Z'],
  ['no zone', 'DTSTART:20270608T100000'],
  ['an IANA zone that the file does not define', 'DTSTART;TZID=Europe/London:20270608T090000'],
])('reads a time in %s', (_description, startLine) => {
  expect(listStarts(createCalendarFile([startLine, 'DURATION:PT30M']))).toEqual(['2027-06-08T10:00']);
});

test('reads a time in a zone that the file defines', () => {
  const file = createTextFile(
    'BEGIN:VCALENDAR\nBEGIN:VTIMEZONE\nTZID:Turkey Standard Time\nBEGIN:STANDARD\nDTSTART:16010101T000000',
    'TZOFFSETFROM:+0300\nTZOFFSETTO:+0300\nEND:STANDARD\nEND:VTIMEZONE',
    'BEGIN:VEVENT\nDTSTART;TZID=Turkey Standard Time:20270608T110000\nDURATION:PT30M\nEND:VEVENT\nEND:VCALENDAR',
  );

  expect(listStarts(file)).toEqual(['2027-06-08T10:00']);
});

test.each(['\n', '\r', '  \r\n'])('reads a file whose lines end in %j', (lineEnding) => {
  const text = Buffer.from(createCalendarFile(createEventLines('Bram'))).toString();

  expect(listStarts(createTextFile(text.replaceAll('\r\n', lineEnding)))).toEqual(['2027-06-08T10:00']);
});

test('leaves out past and cancelled events', () => {
  const pastEvent = ['DTSTART:20270531T100000', 'DURATION:PT30M'];
  const cancelledEvent = createEventLines('Bram', { properties: ['STATUS:CANCELLED'] });

  expect(listStarts(createCalendarFile(pastEvent, cancelledEvent))).toEqual([]);
});

test('keeps the wall-clock time of a recurrence across the end of summer time', () => {
  const event = createEventLines('Bram', { properties: ['RRULE:FREQ=MONTHLY;INTERVAL=6;COUNT=2'] });

  expect(listStarts(createCalendarFile(event))).toEqual(['2027-06-08T10:00', '2027-12-08T10:00']);
});

test('expands an endless recurrence for a year', () => {
  const event = createEventLines('Bram', { properties: ['RRULE:FREQ=MONTHLY'] });

  expect(listStarts(createCalendarFile(event)).at(-1)).toBe('2028-05-08T10:00');
});

test('applies excluded, moved and cancelled occurrences', () => {
  const file = createCalendarFile(
    createEventLines('Bram', { properties: ['RRULE:FREQ=WEEKLY;COUNT=4', 'EXDATE:20270615T080000Z'] }),
    ['UID:Bram', 'RECURRENCE-ID;TZID=Europe/Amsterdam:20270622T100000', 'DTSTART:20270623T140000', 'DURATION:PT1H'],
    ['UID:Bram', 'RECURRENCE-ID:20270629T080000Z', 'DTSTART:20270629T100000', 'DURATION:PT1H', 'STATUS:CANCELLED'],
  );

  expect(listStarts(file)).toEqual(['2027-06-08T10:00', '2027-06-23T14:00']);
});

test('includes the start of an event that only has extra dates', () => {
  const event = createEventLines('Bram', { properties: ['RDATE:20270610T080000Z'] });

  expect(listStarts(createCalendarFile(event))).toEqual(['2027-06-08T10:00', '2027-06-10T10:00']);
});

test.each([
  ['invalid_time', ['DTSTART:20270608T100000']],
  ['invalid_time', ['DTSTART:20270631T100000', 'DURATION:PT30M']],
  ['invalid_time', ['DTSTART:morgen', 'DURATION:PT30M']],
  ['unknown_time_zone', ['DTSTART;TZID=Salon:20270608T100000', 'DURATION:PT30M']],
  ['unsupported_recurrence', ['DTSTART:20270608T100000Z', 'DURATION:PT30M', 'RRULE:FREQ=SECONDLY']],
  [
    'unsupported_recurrence',
    ['DTSTART:20270608T100000Z', 'DURATION:PT30M', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'],
  ],
])('warns about %s for %j, and reads the next event', (reason, lines) => {
  const file = createCalendarFile(['SUMMARY:Bram', ...lines], createEventLines('Chloë'));

  expect(parseCalendarFile({ file, now })).toMatchObject({
    warnings: [{ eventNumber: 1, title: 'Bram', reason }],
    events: [{ title: 'Chloë' }],
  });
});

test.each(['', 'Naam;Telefoon', 'BEGIN:VCARD\nEND:VCARD', 'BEGIN:VCALENDAR\nBEGIN:VEVENT'])('refuses %j', (text) => {
  expect(() => listStarts(createTextFile(text))).toThrow(expect.objectContaining({ code: 'invalid_calendar_file' }));
});
