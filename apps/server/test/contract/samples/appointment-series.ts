import { createTestClient, createTestSeries, createTestStaffMember } from '../../support/factories';
import type { RouteSamples } from '../route-samples';

export const samples: RouteSamples = {
  'POST /api/appointment-series': async (business) => ({
    body: {
      serviceIds: [business.service.id],
      start: '2027-06-08T10:00',
      clientId: (await createTestClient(business)).id,
      staffId: (await createTestStaffMember(business)).id,
      notes: 'Kort',
      intervalWeeks: 4,
      occurrenceCount: 3,
    },
  }),
  'GET /api/appointment-series/:id': async (business) => {
    const { id } = await createTestSeries(business);
    return { params: { id } };
  },
  'POST /api/appointments/:id/cancel-following': async (business) => {
    const { appointments } = await createTestSeries(business);
    return { params: { id: appointments[1].id }, body: { reason: 'by_client' } };
  },
};
