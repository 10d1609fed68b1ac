import { expect, test } from 'vitest';
import { selectLocale } from '../src/locale';

test('selects the first supported language', () => {
  expect(selectLocale(['de-DE', 'EN-us', 'nl'])).toBe('en');
});

test('falls back to Dutch', () => {
  expect(selectLocale(['fr'])).toBe('nl');
});
