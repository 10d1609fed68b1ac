import { omitSupersededWrites } from '../../src/offline/superseded-writes';

const EDIT_CLIENT = 'PATCH /api/clients/:id';
const FIRST_EDIT = { previousNotes: 'Short', notes: 'Short, colour 6.1' };
const SECOND_EDIT = { previousNotes: 'Short, colour 6.1', notes: 'Short, colour 6.1, allergic to PPD' };

function createPendingWrite(routeKey, body = {}, id = 'record') {
  return { request: { routeKey, params: { id }, body }, patches: {}, rejection: null };
}

function createRejectedWrite(routeKey, body = {}, code = 'not_found') {
  return { ...createPendingWrite(routeKey, body), rejection: { code } };
}

describe.each([EDIT_CLIENT, 'PATCH /api/appointments/:id'])('a note edit by %s', (routeKey) => {
  const rejectedWrite = createRejectedWrite(routeKey, FIRST_EDIT, 'notes_conflict');

  test('is superseded by an edit that started from its text', () => {
    const laterWrite = createPendingWrite(routeKey, SECOND_EDIT);

    expect(omitSupersededWrites([rejectedWrite, laterWrite])).toEqual([laterWrite]);
  });

  test("is kept after an edit that started from the server's text", () => {
    const writes = [rejectedWrite, createPendingWrite(routeKey, { previousNotes: 'Tea', notes: 'Green tea' })];

    expect(omitSupersededWrites(writes)).toEqual(writes);
  });

  test('is kept after an edit of another record', () => {
    const writes = [rejectedWrite, createPendingWrite(routeKey, SECOND_EDIT, 'other')];

    expect(omitSupersededWrites(writes)).toEqual(writes);
  });

  test('is kept while it is pending', () => {
    const writes = [createPendingWrite(routeKey, FIRST_EDIT), createPendingWrite(routeKey, SECOND_EDIT)];

    expect(omitSupersededWrites(writes)).toEqual(writes);
  });
});

test('a rejected client edit keeps only the fields that no later edit sets', () => {
  const [remainingWrite] = omitSupersededWrites([
    createRejectedWrite(EDIT_CLIENT, { name: 'Fleur', email: 'fleur@example.com' }),
    createPendingWrite(EDIT_CLIENT, { email: null }),
  ]);

  expect(remainingWrite).toEqual(createRejectedWrite(EDIT_CLIENT, { name: 'Fleur' }));
});

test('the other fields of a client edit are pending again once its conflicting notes are superseded', () => {
  const [remainingWrite] = omitSupersededWrites([
    createRejectedWrite(EDIT_CLIENT, { ...FIRST_EDIT, name: 'Fleur' }, 'notes_conflict'),
    createPendingWrite(EDIT_CLIENT, SECOND_EDIT),
  ]);

  expect(remainingWrite).toEqual({
    ...createPendingWrite(EDIT_CLIENT, { name: 'Fleur' }),
    patches: { clients: { record: { name: 'Fleur' } } },
  });
});

test.each([
  ['POST /api/appointments/:id/cancel', 'POST /api/appointments/:id/cancel-following'],
  ['POST /api/appointments/:id/no-show', 'POST /api/appointments/:id/no-show'],
  ['POST /api/appointments/:id/reopen', 'POST /api/appointments/:id/complete'],
  ['PATCH /api/time-blocks/:id', 'PATCH /api/time-blocks/:id'],
  ['PATCH /api/time-blocks/:id', 'DELETE /api/time-blocks/:id'],
])('a rejected %s is superseded by %s', (routeKey, laterRouteKey) => {
  const laterWrite = createPendingWrite(laterRouteKey);

  expect(omitSupersededWrites([createRejectedWrite(routeKey), laterWrite])).toEqual([laterWrite]);
});

test.each([
  ['POST /api/appointments/:id/cancel-following', 'POST /api/appointments/:id/cancel'],
  ['POST /api/clients/:id/adjust-stamps', 'POST /api/clients/:id/adjust-stamps'],
  [EDIT_CLIENT, 'DELETE /api/clients/:id'],
])('a rejected %s is kept after %s', (routeKey, laterRouteKey) => {
  const writes = [createRejectedWrite(routeKey), createPendingWrite(laterRouteKey)];

  expect(omitSupersededWrites(writes)).toEqual(writes);
});
