import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestBusiness, createTestStaffMember, createTestTimeBlock, listSlotTimes } from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

async function listTimeBlocks(business, date) {
  const { timeBlocks } = await business.api.request('GET /api/calendar', { query: { from: date, to: date } });
  return timeBlocks;
}

function updateTimeBlock(business, { id }, body) {
  return business.api.request('PATCH /api/time-blocks/:id', { params: { id }, body });
}

test('blocks every slot from the start to the end of a block of several days', async () => {
  const business = await createTestBusiness(server);

  await createTestTimeBlock(business, { start: '2027-06-08T09:45', end: '2027-06-10T16:15' });

  expect(await listSlotTimes(business, '2027-06-08')).toEqual(['09:00', '09:15']);
  expect(await listSlotTimes(business, '2027-06-09')).toEqual([]);
  expect(await listSlotTimes(business, '2027-06-10')).toEqual(['16:15', '16:30']);
});

test('shows a block on a day between its start and its end', async () => {
  const business = await createTestBusiness(server);
  const timeBlock = await createTestTimeBlock(business, { start: '2027-06-08T00:00', end: '2027-06-11T00:00' });

  expect(await listTimeBlocks(business, '2027-06-09')).toEqual([timeBlock]);
});

test('does not show a block that ends at midnight on the next day', async () => {
  const business = await createTestBusiness(server);
  await createTestTimeBlock(business, { start: '2027-06-08T00:00', end: '2027-06-11T00:00' });

  expect(await listTimeBlocks(business, '2027-06-11')).toEqual([]);
});

test("keeps colleagues bookable during one staff member's block", async () => {
  const business = await createTestBusiness(server);
  const { id: staffId } = await createTestStaffMember(business);

  await createTestTimeBlock(business, { staffId, start: '2027-06-08T12:00', end: '2027-06-08T13:00' });

  expect(await listSlotTimes(business, '2027-06-08', { staffId })).not.toContain('12:00');
  expect(await listSlotTimes(business, '2027-06-08')).toContain('12:00');
});

test('blocks all staff members once staffId is cleared', async () => {
  const business = await createTestBusiness(server);
  const { id: staffId } = await createTestStaffMember(business);
  const timeBlock = await createTestTimeBlock(business, { staffId, start: '2027-06-08T12:00' });

  await updateTimeBlock(business, timeBlock, { staffId: null });

  expect(await listSlotTimes(business, '2027-06-08')).not.toContain('12:00');
});

test('keeps the fields that an edit leaves out', async () => {
  const business = await createTestBusiness(server);
  const timeBlock = await createTestTimeBlock(business, { reason: 'Lunch' });

  const edited = await updateTimeBlock(business, timeBlock, { end: '2027-06-08T14:00' });

  expect(edited).toEqual({ ...timeBlock, reason: 'Lunch', end: '2027-06-08T14:00:00+02:00' });
});

test('refuses a block that ends at its start', async () => {
  const business = await createTestBusiness(server);

  const request = createTestTimeBlock(business, { start: '2027-06-08T13:00', end: '2027-06-08T13:00' });

  await expect(request).rejects.toMatchObject({ fields: { end: 'must be a range that ends after its start' } });
});

test('refuses an edit that puts the start after the stored end', async () => {
  const business = await createTestBusiness(server);
  const timeBlock = await createTestTimeBlock(business, { end: '2027-06-08T13:00' });

  const request = updateTimeBlock(business, timeBlock, { start: '2027-06-08T14:00' });

  await expect(request).rejects.toMatchObject({ fields: { end: 'must be a range that ends after its start' } });
});

test('deletes a block by the id that the phone chose', async () => {
  const business = await createTestBusiness(server);
  const id = randomUUID();
  await createTestTimeBlock(business, { id, start: '2027-06-08T12:00' });

  await business.api.request('DELETE /api/time-blocks/:id', { params: { id } });

  expect(await listTimeBlocks(business, '2027-06-08')).toEqual([]);
});

test("refuses the id of another business's block", async () => {
  const business = await createTestBusiness(server);
  const { id } = await createTestTimeBlock(await createTestBusiness(server));

  await expect(createTestTimeBlock(business, { id })).rejects.toMatchObject({ status: 409, code: 'id_taken' });
});
