import { describe, expect, test } from 'vitest';
import { createTestAppointment, createTestBusiness, createTestClient } from './support/factories';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

describe.each([
  { path: '/api/clients/:id', createRecord: createTestClient },
  { path: '/api/appointments/:id', createRecord: createTestAppointment },
])('notes of $path', ({ path, createRecord }) => {
  async function createRecordWithNotes(notes) {
    const business = await createTestBusiness(server);
    const params = { id: (await createRecord(business, { notes })).id };
    return {
      editNotes: (body, idempotencyKey?) => business.api.request(`PATCH ${path}`, { params, body, idempotencyKey }),
      getNotes: async () => (await business.api.request(`GET ${path}`, { params })).notes,
    };
  }

  test.each([
    { situation: 'started from the stored notes', edit: { notes: 'Colour 7.0', previousNotes: 'Colour 6.1' } },
    { situation: 'has no previousNotes', edit: { notes: 'Colour 7.0' } },
    { situation: 'equals the stored notes', edit: { notes: 'Colour 6.1', previousNotes: '' } },
    { situation: 'started from untrimmed text', edit: { notes: '', previousNotes: 'Colour 6.1 \n' } },
  ])('accepts an edit that $situation', async ({ edit }) => {
    const { editNotes, getNotes } = await createRecordWithNotes('Colour 6.1');

    await editNotes(edit);

    expect(await getNotes()).toBe(edit.notes);
  });

  test("keeps another device's edit and answers notes_conflict", async () => {
    const { editNotes, getNotes } = await createRecordWithNotes('Colour 6.1');
    await editNotes({ notes: 'Allergic to PPD', previousNotes: 'Colour 6.1' });

    const request = editNotes({ notes: 'Colour 7.0', previousNotes: 'Colour 6.1' });

    await expect(request).rejects.toMatchObject({ status: 409, code: 'notes_conflict' });
    expect(await getNotes()).toBe('Allergic to PPD');
  });

  test('does not apply a queued edit again after its response was lost', async () => {
    const { editNotes, getNotes } = await createRecordWithNotes('Colour 6.1');
    const queuedEdit = { notes: 'Colour 7.0', previousNotes: 'Colour 6.1' };
    await editNotes(queuedEdit, 'queued-edit-key');
    await editNotes({ notes: 'Colour 8.0' });

    await editNotes(queuedEdit, 'queued-edit-key');

    expect(await getNotes()).toBe('Colour 8.0');
  });
});
