import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { parseDateTime, toDateTimeString, toEpochMs, toInstantRange, toLocalDate } from '../src/amsterdam-time';
import { HOUR_MS } from '../src/duration';
import { assertProperty } from './assert-property';

const instantArbitrary = fc
  .integer({ min: Date.UTC(2000, 0) / 1000, max: Date.UTC(2100, 0) / 1000 })
  .map((epochSeconds) => new Date(epochSeconds * 1000));

function listIanaTransitions() {
  const transitions = [];
  let transition = Temporal.ZonedDateTime.from('2000-01-01[Europe/Amsterdam]').getTimeZoneTransition('next');
  while (transition.year < 2100) {
    transitions.push(transition);
    transition = transition.getTimeZoneTransition('next');
  }
  return transitions;
}

test.each([
  ['winter time', '2027-01-12', '10:00', '2027-01-12T09:00Z'],
  ['summer time', '2027-06-08', '08:30', '2027-06-08T06:30Z'],
  ['24:00', '2027-06-08', '24:00', '2027-06-08T22:00Z'],
  ['the skipped hour in March', '2027-03-28', '02:30', '2027-03-28T01:30Z'],
  ['the repeated hour in October', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
])('converts %s to an instant', (_description, date, time, expected) => {
  expect(new Date(toEpochMs(date, time))).toEqual(new Date(expected));
});

test.each(['2027-06-08T10:00', '2027-06-08T10:00:00+02:00', '2027-06-08T08:00Z', '2027-06-08T01:00-07:00'])(
  'parses %s as 08:00 UTC',
  (text) => {
    expect(parseDateTime(text)).toEqual(new Date('2027-06-08T08:00Z'));
  },
);

test('distinguishes the two occurrences of the repeated hour by their offset', () => {
  expect(toDateTimeString(new Date('2027-10-31T00:30Z'))).toBe('2027-10-31T02:30:00+02:00');
  expect(toDateTimeString(new Date('2027-10-31T01:30Z'))).toBe('2027-10-31T02:30:00+01:00');
});

test('starts a date at midnight in Amsterdam', () => {
  expect(toLocalDate(new Date('2027-06-08T21:59Z'))).toBe('2027-06-08');
  expect(toLocalDate(new Date('2027-06-08T22:00Z'))).toBe('2027-06-09');
});

test.each([
  ['2027-03-28', 23],
  ['2027-06-08', 24],
  ['2027-10-31', 25],
])('%s lasts %i hours', (date, hourCount) => {
  const { start, end } = toInstantRange({ from: date, to: date });

  expect(end.getTime() - start.getTime()).toBe(hourCount * HOUR_MS);
});

test('parses every formatted instant back to itself', () => {
  assertProperty(
    fc.property(instantArbitrary, (instant) => {
      expect(parseDateTime(toDateTimeString(instant))).toEqual(instant);
    }),
  );
});

test('formats the same wall-clock time as Intl', () => {
  assertProperty(
    fc.property(instantArbitrary, (instant) => {
      const expected = instant.toLocaleString('sv-SE', { timeZone: 'Europe/Amsterdam' }).replace(' ', 'T');
      expect(toDateTimeString(instant).slice(0, 19)).toBe(expected);
    }),
  );
});

test('changes the offset at each transition of the IANA database from 2000 to 2099', () => {
  for (const transition of listIanaTransitions()) {
    for (const time of [transition.subtract({ seconds: 1 }), transition]) {
      expect(toDateTimeString(time.epochMilliseconds)).toBe(time.toString({ timeZoneName: 'never' }));
    }
  }
});

test.each(['01:59', '02:00', '02:59', '03:00'])('resolves %s on each transition date as Temporal does', (time) => {
  for (const transition of listIanaTransitions()) {
    const date = transition.toPlainDate().toString();
    const expected = Temporal.ZonedDateTime.from(`${date}T${time}[Europe/Amsterdam]`);
    expect(toEpochMs(date, time)).toBe(expected.epochMilliseconds);
  }
});

test('rejects text that is not a date-time', () => {
  expect(() => parseDateTime('2027-13-01T10:00')).toThrow('wallClock (2027-13-01T10:00) is not an ISO 8601 date-time');
});
