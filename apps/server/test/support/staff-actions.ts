import { createTestBusiness, createTestStaffMember } from './factories';

export async function createTeam(server, staffCount) {
  const business = await createTestBusiness(server);
  await Promise.all(Array.from({ length: staffCount - 1 }, () => createTestStaffMember(business)));
  const { items } = await business.api.request('GET /api/staff', {});
  return { business, staffIds: items.map(({ id }) => id) };
}

export function updateStaffMember(business, staffId, body) {
  return business.api.request('PATCH /api/staff/:id', { params: { id: staffId }, body });
}

export function archiveStaffMember(business, staffId) {
  return business.api.request('DELETE /api/staff/:id', { params: { id: staffId } });
}
