import { expect, test } from 'vitest';
import { findMatchingClient } from '../src/client-matching';

const BOOKING = { name: 'Renée Smit', phone: '+31612345678', email: 'renee@example.com' };

function createClient(overrides) {
  return { name: 'Other Name', phone: null, email: null, ...overrides };
}

test('prefers a match by e-mail to a match by phone and name', () => {
  const clients = [createClient({ phone: BOOKING.phone, name: BOOKING.name }), createClient({ email: BOOKING.email })];

  expect(findMatchingClient(clients, BOOKING)).toBe(clients[1]);
});

test('prefers the same name among several matches, ignoring case, accents and spacing', () => {
  const clients = [createClient({ phone: BOOKING.phone }), createClient({ phone: BOOKING.phone, name: 'renee  SMIT' })];

  expect(findMatchingClient(clients, BOOKING)).toBe(clients[1]);
});

test('falls back to the oldest match', () => {
  const clients = [createClient({ phone: BOOKING.phone }), createClient({ phone: BOOKING.phone })];

  expect(findMatchingClient(clients, BOOKING)).toBe(clients[0]);
});

test('does not match by name alone', () => {
  expect(findMatchingClient([createClient({ name: BOOKING.name })], BOOKING)).toBeUndefined();
});

test('matches an attendee by name under the same contact details', () => {
  const clients = [createClient(BOOKING), createClient({ phone: BOOKING.phone, name: 'Noor Smit' })];

  expect(findMatchingClient(clients, { ...BOOKING, attendeeName: 'Noor Smit' })).toBe(clients[1]);
});

test('does not match an attendee to the record of the person who books', () => {
  expect(findMatchingClient([createClient(BOOKING)], { ...BOOKING, attendeeName: 'Noor Smit' })).toBeUndefined();
});
