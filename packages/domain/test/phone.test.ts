import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, parsePhone } from '../src/phone';
import { assertProperty } from './assert-property';

test.each([
  '0612345678',
  '06-12 34 56 78',
  '06.1234.5678',
  '612345678',
  '+31 6 12345678',
  '+31 (0)6 12345678',
  '0031612345678',
  '31612345678',
  '\u202a+31\u00a06\u201112345678\u202c',
])('parses %j as a Dutch mobile number', (text) => {
  expect(parsePhone(text)).toBe('+31612345678');
});

test.each(['+32 470 12 34 56', '0032470123456', '32470123456'])('parses "%s" as a Belgian number', (text) => {
  expect(parsePhone(text)).toBe('+32470123456');
});

test.each(['', '06123456', '1234567890123456', '06 1234 567a', '06+12345678'])('refuses "%s"', (text) => {
  expect(parsePhone(text)).toBeNull();
});

test('leaves every parsed number unchanged when it is parsed again', () => {
  assertProperty(
    fc.property(fc.stringMatching(/^\+?(0|00|31|0031)?\d{9,11}$/), (text) => {
      const phone = parsePhone(text);

      expect(parsePhone(phone)).toBe(phone);
    }),
    2000,
  );
});

test.each([
  ['+31612345678', '06 12345678'],
  ['+32470123456', '+32 470 12 34 56'],
  ['+999123456789', '+999123456789'],
])('formats %s as "%s"', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
