import { createTestBooking } from '../../support/factories';
import type { RouteSamples } from '../route-samples';

export const samples: RouteSamples = {
  'GET /api/calendar': async (business) => {
    await createTestBooking(business, { start: '2027-06-08T10:00' });
    return { query: { from: '2027-06-07', to: '2027-06-13' } };
  },
};
