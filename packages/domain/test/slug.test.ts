import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findSlugError, suggestSlug } from '../src/slug';
import { assertProperty } from './assert-property';

test.each(['abc', 'knip-studio', '030', 'a'.repeat(30)])('accepts "%s"', (slug) => {
  expect(findSlugError(slug)).toBeNull();
});

test.each(['ab', 'a'.repeat(31), '-knip', 'knip-', 'Knip', 'knip studio', 'knip.nl', 'café', 'xn--abc'])(
  'refuses "%s" as invalid',
  (slug) => {
    expect(findSlugError(slug)).toBe('invalid_slug');
  },
);

test.each(['www', 'app', 'api', 'admin'])('refuses "%s" as reserved', (slug) => {
  expect(findSlugError(slug)).toBe('reserved_slug');
});

test.each([
  ['Knip Studio', 'knip-studio'],
  ['Renée’s Haar & Zo!', 'renees-haar-zo'],
  ["'t Kappertje", 't-kappertje'],
])('suggests for "%s" the slug %s', (businessName, expected) => {
  expect(suggestSlug(businessName)).toBe(expected);
});

test('suggests a valid slug for every name that starts with a word', () => {
  assertProperty(
    fc.property(fc.string({ size: 'medium' }), (suffix) => {
      expect(findSlugError(suggestSlug(`Salon ${suffix}`))).toBeNull();
    }),
  );
});
