import { parseDateTime, toDateTimeString } from '@salon/domain/amsterdam-time';
import { expect, test } from 'vitest';
import { parseCalendarFile } from '../../src/features/imports/calendar/parse-calendar-file';
import { readEventComponents } from '../../src/features/imports/calendar/read-event-components';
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
  ['a Windows zone that the file does not define', 'DTSTART;TZID=W. Europe Standard Time:20270608T100000'],
  ["Outlook's name for Amsterdam time", 'DTSTART;TZID="(UTC+01:00) Amsterdam, Berlijn":20270608T100000'],
  ['UTC as a named zone', 'DTSTART;TZID=UTC:20270608T080000'],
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

test("ignores a file's incomplete definition of an IANA zone", () => {
  const file = createTextFile(
    'BEGIN:VCALENDAR\nBEGIN:VTIMEZONE\nTZID:Europe/Amsterdam\nEND:VTIMEZONE\nBEGIN:VEVENT',
    ...createEventLines('Bram'),
    'END:VEVENT\nEND:VCALENDAR',
  );

  expect(listStarts(file)).toEqual(['2027-06-08T10:00']);
});

test('keeps the events out of the component that ical.js scans for the zone of each time', () => {
  const [event] = readEventComponents(createCalendarFile(createEventLines('Bram'), createEventLines('Chloë')));

  expect(event.parent.getAllSubcomponents()).toEqual([]);
});

test.each(['DTSTART;VALUE=DATE:20270608', 'DTSTART:20270608'])('starts %s at midnight in Amsterdam', (startLine) => {
  expect(listStarts(createCalendarFile([startLine]))).toEqual(['2027-06-08T00:00']);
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

test('keeps the wall-clock time on both sides of a transition within a month', () => {
  const event = ['DTSTART:20271030T100000', 'DURATION:PT30M', 'RRULE:FREQ=DAILY;COUNT=2'];

  expect(listStarts(createCalendarFile(event))).toEqual(['2027-10-30T10:00', '2027-10-31T10:00']);
});

test.each(['20270615', '20270615T080000Z', '20270615T100000'])('includes the occurrence at UNTIL=%s', (until) => {
  const event = ['DTSTART:20270608T100000', 'DURATION:PT30M', `RRULE:FREQ=WEEKLY;UNTIL=${until}`];

  expect(listStarts(createCalendarFile(event))).toEqual(['2027-06-08T10:00', '2027-06-15T10:00']);
});

test.each([
  ['a date', 'EXDATE;VALUE=DATE:20270615'],
  ['a time without a zone', 'EXDATE:20270615T100000'],
  ['a time that follows an outdated one', 'EXDATE:20270610T080000Z,20270615T080000Z'],
])('leaves out an occurrence that is excluded by %s', (_description, exclusionLine) => {
  const event = createEventLines('Bram', { properties: ['RRULE:FREQ=WEEKLY;COUNT=2', exclusionLine] });

  expect(listStarts(createCalendarFile(event))).toEqual(['2027-06-08T10:00']);
});

test.each([
  'RECURRENCE-ID:20270615T100000',
  'RECURRENCE-ID;VALUE=DATE:20270615',
  'RECURRENCE-ID;TZID=Europe/London:20270615T090000',
  'RECURRENCE-ID;TZID=Europe/Amsterdam:20270615T000000',
])('moves the occurrence with %s', (recurrenceIdLine) => {
  const file = createCalendarFile(createEventLines('Bram', { properties: ['RRULE:FREQ=WEEKLY;COUNT=2'] }), [
    'UID:Bram',
    recurrenceIdLine,
    'DTSTART:20270616T140000',
    'DURATION:PT30M',
  ]);

  expect(listStarts(file)).toEqual(['2027-06-08T10:00', '2027-06-16T14:00']);
});

test("does not repeat a moved occurrence that carries its series' rule", () => {
  const properties = ['RECURRENCE-ID:20270607T080000Z', 'RRULE:FREQ=WEEKLY'];

  expect(listStarts(createCalendarFile(createEventLines('Bram', { properties })))).toEqual(['2027-06-08T10:00']);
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
  ['invalid_time', ['DTSTART:20270608T250000', 'DURATION:PT30M']],
  ['invalid_time', ['DTSTART:20270630T100000', 'DTEND:20270631T100000']],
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

test('refuses a time with a UTC offset, and names its line', () => {
  const file = createCalendarFile(['SUMMARY:Bram', 'DTSTART:20270608T100000+0000', 'DURATION:PT30M']);

  expect(() => listStarts(file)).toThrow('line 5 of file has a time with an offset: DTSTART:20270608T100000+0000');
});

test.each([
  'SUMMARY;ENCODING=QUOTED-PRINTABLE:Chlo=EB',
  'SUMMARY;CHARSET=UTF-8;quoted-printable:Chlo=C3=AB',
  'DESCRIPTION;ENCODING=QUOTED-PRINTABLE:Graag=0D=0A=\r\nkort',
])('refuses the quoted-printable text %j', (line) => {
  const file = createCalendarFile([line, 'DTSTART:20270608T100000', 'DURATION:PT30M']);

  expect(() => listStarts(file)).toThrow(expect.objectContaining({ code: 'unsupported_calendar_encoding' }));
});

test('accepts quoted-printable text in a property that is not imported', () => {
  const event = createEventLines('Bram', { properties: ['LOCATION;ENCODING=QUOTED-PRINTABLE:Caf=E9'] });

  expect(listStarts(createCalendarFile(event))).toEqual(['2027-06-08T10:00']);
});

test.each(['graag kort', 'DTSTART;TZID="Europe/Amsterdam:20270608T100000', 'RRULE:FREQ=SOMS'])(
  'names the line number of the malformed line %j',
  (line) => {
    const file = createTextFile('BEGIN:VCALENDAR', 'BEGIN:VEVENT', line, 'END:VEVENT', 'END:VCALENDAR');

    expect(() => listStarts(file)).toThrow(`line 3 of file is malformed: ${line}`);
  },
);

test('counts blank and folded lines in the line number', () => {
  const file = createTextFile('', 'BEGIN:VCALENDAR', 'PRODID:Mijn', ' agenda', '', 'graag kort', 'END:VCALENDAR');

  expect(() => listStarts(file)).toThrow('line 6 of file');
});

test('names no line of a file in another format', () => {
  expect(() => listStarts(createTextFile('Naam;Telefoon'))).toThrow('file has no VCALENDAR component');
});
