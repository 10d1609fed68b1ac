import { createTestBusiness, createTestStaffMember } from '@salon/server/test/factories';
import { server } from './server';

/** Creates a business whose second staff member is Noor. */
export async function createTeam() {
  const business = await createTestBusiness(server);
  return { business, noor: await createTestStaffMember(business, { name: 'Noor' }) };
}
