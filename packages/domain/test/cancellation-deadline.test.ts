import { expect, test } from 'vitest';
import { parseDateTime } from '../src/amsterdam-time';
import { calculateCancellationDeadline, calculateDeadlineAfterOwnerMove } from '../src/cancellation';

test('counts the cutoff in elapsed hours across a daylight-saving change', () => {
  const deadline = calculateCancellationDeadline(parseDateTime('2027-03-28T13:00'), 24);

  expect(deadline).toEqual(parseDateTime('2027-03-27T12:00'));
});

test("keeps the cutoff when the owner's move is exactly at the new deadline", () => {
  const now = parseDateTime('2027-06-07T10:00');

  expect(calculateDeadlineAfterOwnerMove(parseDateTime('2027-06-08T10:00'), 24, now)).toEqual(now);
});

test("uses the start time when the owner's move passes the deadline", () => {
  const start = parseDateTime('2027-06-08T10:00');

  expect(calculateDeadlineAfterOwnerMove(start, 24, parseDateTime('2027-06-07T10:01'))).toEqual(start);
});
