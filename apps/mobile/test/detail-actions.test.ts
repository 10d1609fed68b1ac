import { getPrimaryAction, listSecondaryActions } from '../src/features/appointment-detail/detail-actions';

const appointment = { status: 'confirmed', start: '2027-06-08T10:00:00+02:00' };

test.each([
  ['2027-06-08T09:59:00+02:00', 'move'],
  ['2027-06-08T10:00:00+02:00', 'complete'],
])('at %s, the primary action of an appointment at 10:00 is %s', (now, expectedAction) => {
  expect(getPrimaryAction(appointment, new Date(now))).toBe(expectedAction);
});

test('offers completing as the last action before the start, for a client who arrives early', () => {
  expect(listSecondaryActions(appointment, new Date('2027-06-08T09:59:00+02:00'))).toEqual(['cancel', 'complete']);
});
