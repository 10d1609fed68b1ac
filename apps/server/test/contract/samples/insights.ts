import { createCompletedAppointment } from '../../support/appointment-actions';
import { createTestClient } from '../../support/factories';
import type { RouteSamples } from '../route-samples';

export const samples: RouteSamples = {
  'GET /api/insights': async (business) => {
    await createCompletedAppointment(business);
    return { query: { period: 'week', date: '2027-06-01' } };
  },
  'GET /api/insights/overdue-clients': async (business) => {
    const { id: clientId } = await createTestClient(business);
    for (const date of ['2027-01-05', '2027-02-02', '2027-03-02']) {
      await createCompletedAppointment(business, { clientId, start: `${date}T10:00` });
    }
    return {};
  },
};
