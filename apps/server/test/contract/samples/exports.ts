import { createTestBooking, createTestClient } from '../../support/factories';
import { connectPayouts, createPaidBooking } from '../../support/payment-factories';
import type { RouteSamples } from '../route-samples';

const query = { from: '2027-06-01', to: '2027-06-30' };

async function enableFeed(business) {
  await business.api.request('POST /api/calendar-feed', {});
  return {};
}

export const samples: RouteSamples = {
  'GET /api/exports/clients': async (business) => {
    await createTestClient(business);
    return {};
  },
  'GET /api/exports/appointments': async (business) => {
    await createTestBooking(business);
    return { query };
  },
  'GET /api/exports/payments': async (business) => {
    await connectPayouts(business);
    await createPaidBooking(business, { paymentOption: 'full' });
    return { query };
  },
  'GET /api/calendar-feed': enableFeed,
  'POST /api/calendar-feed': enableFeed,
  'DELETE /api/calendar-feed': enableFeed,
};
