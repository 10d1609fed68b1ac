import { createTestAppointment, createTestStaffMember } from '../../support/factories';
import type { RouteSamples } from '../route-samples';

function createStaffFields(business) {
  return {
    name: 'Noor',
    color: '#15803d',
    serviceIds: [business.service.id],
    workingHours: [{ weekday: 2, start: '09:00', end: '13:00' }],
  };
}

async function createStaffRequest(business) {
  const { id } = await createTestStaffMember(business);
  await createTestAppointment(business, { staffId: id });
  return { params: { id } };
}

export const samples: RouteSamples = {
  'GET /api/staff': () => ({}),
  'POST /api/staff': (business) => ({ body: createStaffFields(business) }),
  'PATCH /api/staff/:id': async (business) => ({
    ...(await createStaffRequest(business)),
    body: createStaffFields(business),
  }),
  'DELETE /api/staff/:id': createStaffRequest,
  'GET /api/staff/:id/upcoming-appointments': createStaffRequest,
  'GET /api/staff/:id/upcoming-time-blocks': createStaffRequest,
};
