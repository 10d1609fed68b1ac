import { expect, test } from 'vitest';
import { APPOINTMENT_STATUSES, isActionAllowed } from '../src/appointment-status';

test.each([
  ['move', ['confirmed']],
  ['cancel', ['pending_payment', 'confirmed']],
  ['complete', ['confirmed']],
  ['no_show', ['confirmed']],
  ['reopen', ['completed', 'no_show']],
] as const)('allows %s only from %j', (action, expected) => {
  expect(APPOINTMENT_STATUSES.filter((status) => isActionAllowed(action, status))).toEqual(expected);
});
