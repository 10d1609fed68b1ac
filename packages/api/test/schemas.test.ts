import { type } from 'arktype';
import { expect, test } from 'vitest';
import { emailSchema, nameSchema } from '../src/schemas/contact';
import { allowBlank } from '../src/schemas/text';
import { dateRangeSchema, dateTimeSchema } from '../src/schemas/time';

test.each([
  [' Sanne@Example.COM ', 'sanne@example.com'],
  ["o'brien+salon@example.com", "o'brien+salon@example.com"],
])('parses the e-mail address %j', (text, expected) => {
  expect(emailSchema(text)).toBe(expected);
});

test.each(['sanne', 'sanne@example', 'sanne@example..com', 'a@example.com, b@example.com', 'a@example.com\nBcc: b'])(
  'refuses the e-mail address %j',
  (text) => {
    expect(emailSchema(text)).toBeInstanceOf(type.errors);
  },
);

test('accepts accents and emoji in a name', () => {
  expect(nameSchema(' Renée 💇 ')).toBe('Renée 💇');
});

test('refuses a name of only white space', () => {
  expect(nameSchema('  ')).toBeInstanceOf(type.errors);
});

test.each(['', '  ', null])('parses the optional value %j as null', (text) => {
  expect(allowBlank(emailSchema)(text)).toBeNull();
});

test.each(['2027-02-30T10:00', '2027-06-08T24:00', '2027-06-08', '1999-12-31T10:00', '2027-06-08T10:00+25:00'])(
  'refuses the date-time %s',
  (text) => {
    expect(dateTimeSchema(text)).toBeInstanceOf(type.errors);
  },
);

test.each([
  ['2026-12-31', false],
  ['2027-01-01', true],
  ['2028-01-01', true],
  ['2028-01-02', false],
])('a date range from 2027-01-01 to %s is valid: %s', (to, expected) => {
  expect(dateRangeSchema.allows({ from: '2027-01-01', to })).toBe(expected);
});
