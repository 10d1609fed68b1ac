import { randomUUID } from 'node:crypto';
import { createTestStaffMember, createTestTimeBlock } from '../../support/factories';
import type { RouteSamples } from '../route-samples';

async function createTimeBlockFields(business) {
  const { id: staffId } = await createTestStaffMember(business);
  return { staffId, start: '2027-06-08T12:00', end: '2027-06-08T13:00', reason: 'Lunch' };
}

async function createTimeBlockRequest(business) {
  const { id } = await createTestTimeBlock(business);
  return { params: { id } };
}

export const samples: RouteSamples = {
  'POST /api/time-blocks': async (business) => ({
    body: { id: randomUUID(), ...(await createTimeBlockFields(business)) },
  }),
  'GET /api/time-blocks/:id': createTimeBlockRequest,
  'PATCH /api/time-blocks/:id': async (business) => ({
    ...(await createTimeBlockRequest(business)),
    body: await createTimeBlockFields(business),
  }),
  'DELETE /api/time-blocks/:id': createTimeBlockRequest,
};
