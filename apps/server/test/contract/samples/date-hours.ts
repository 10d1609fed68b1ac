import { setTestDateHours } from '../../support/factories';
import type { RouteSamples } from '../route-samples';

export const samples: RouteSamples = {
  'POST /api/date-hours': () => ({ body: { date: '2027-06-08', hours: [{ start: '10:00', end: '14:00' }] } }),
  'DELETE /api/date-hours/:date': async (business) => {
    await setTestDateHours(business, '2027-06-08', []);
    return { params: { date: '2027-06-08' } };
  },
  'GET /api/holidays': () => ({}),
};
